import { StackActions, useNavigation } from '@react-navigation/native';
import { ActionSheet, type SheetAction } from '../../components/common/ActionSheet';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { useCopyText } from '../../components/common/useCopyText';
import { useQueryActions } from '../../components/queries/useQueryActions';
import type { QueryForm } from '../../hooks/useQueryForm';

interface EditorMenuProps {
  form: QueryForm;
  isOpen: boolean;
  onClose: () => void;
}

export function EditorMenu({ form, isOpen, onClose }: EditorMenuProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const { savedQuery, values, hasChanges } = form;
  const savedQueryActions = useQueryActions(savedQuery, {
    onDuplicated: copy => navigation.dispatch(StackActions.replace('QueryEditor', { queryId: copy.id })),
    onDeleted: navigation.goBack,
  });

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
    {
      label: 'Copy SQL',
      icon: 'code-braces',
      tone: 'violet',
      disabled: values.sql === '',
      onPress: () => copyText(values.sql),
    },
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
