import { StackActions, useNavigation } from '@react-navigation/native';
import { ActionSheet, type SheetAction } from '../../components/common/ActionSheet';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { useToast } from '../../components/common/ToastProvider';
import { useQueryActions } from '../../components/queries/useQueryActions';
import type { QueryForm } from '../../hooks/useQueryForm';
import { useRuntime } from '../../hooks/useRuntime';

interface EditorMenuProps {
  form: QueryForm;
  isOpen: boolean;
  onClose: () => void;
}

export function EditorMenu({ form, isOpen, onClose }: EditorMenuProps) {
  const navigation = useNavigation();
  const { clipboard } = useRuntime().services;
  const confirm = useConfirm();
  const showToast = useToast();
  const { savedQuery, values, hasChanges } = form;
  const savedQueryActions = useQueryActions(savedQuery, {
    onDuplicated: copy => navigation.dispatch(StackActions.replace('QueryEditor', { queryId: copy.id })),
    onDeleted: navigation.goBack,
  });

  function copySql() {
    clipboard.setText(values.sql);
    showToast('Copied');
  }

  async function discardChanges() {
    const message = savedQuery
      ? 'The editor goes back to the saved version.'
      : 'This query has not been saved.';
    if (
      await confirm({ title: 'Discard your changes?', message, confirmLabel: 'Discard', isDestructive: true })
    ) {
      form.discardChanges();
    }
  }

  const actions: SheetAction[] = [
    { label: 'Copy SQL', icon: 'code-braces', tone: 'violet', disabled: values.sql === '', onPress: copySql },
    {
      label: 'Discard changes',
      icon: 'undo',
      tone: 'warning',
      disabled: !hasChanges,
      onPress: discardChanges,
    },
    ...savedQueryActions,
  ];
  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={savedQuery?.name ?? 'New query'}
      actions={actions}
    />
  );
}
