import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../components/common/ActionSheet';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { useRuntime } from '../../hooks/useRuntime';
import type { WidgetEntry } from '../../hooks/useWidgets';

interface WidgetMenuProps {
  widget: WidgetEntry;
  isOpen: boolean;
  onClose: () => void;
  onEdit: () => void;
}

export function WidgetMenu({ widget: { config, snapshot }, isOpen, onClose, onEdit }: WidgetMenuProps) {
  const navigation = useNavigation();
  const { stores } = useRuntime();
  const confirm = useConfirm();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this widget?',
      message: 'If it is on your home screen, it shows “Reconfigure” until you remove it or choose another.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      stores.widgets.removeRecord(config.id);
    }
  }

  return (
    <ActionSheet
      title={snapshot.title}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        { label: 'Edit widget', icon: 'pencil-outline', onPress: onEdit },
        {
          label: 'Place on home screen',
          icon: 'cellphone-arrow-down',
          tone: 'blue',
          onPress: () => navigation.navigate('WidgetPlacement', { widgetId: config.id }),
        },
        { label: 'Delete widget', icon: 'trash-can-outline', tone: 'danger', onPress: confirmAndDelete },
      ]}
    />
  );
}
