import { useNavigation } from '@react-navigation/native';
import { activateConnection, getActiveConnection } from '../../domain/connections/connections';
import { deleteConnection } from '../../domain/connections/deleteConnection';
import { useRequireEntitlement } from '../../hooks/useEntitlement';
import { useRuntime } from '../../hooks/useRuntime';
import type { Connection } from '../../store/records/connections';
import { useConfirm } from '../common/ConfirmProvider';
import { useToast } from '../common/ToastProvider';

/** The actions of the connection list. `onLeave` is called before one of them shows another screen. */
export function useConnectionActions(onLeave?: () => void) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const requireEntitlement = useRequireEntitlement();
  const confirm = useConfirm();
  const showToast = useToast();

  async function openAddConnection() {
    onLeave?.();
    if (await requireEntitlement('addConnection')) {
      navigation.navigate('AddConnection');
    }
  }

  function openUpdateToken(connection: Connection) {
    onLeave?.();
    navigation.navigate('UpdateToken', { connectionId: connection.id });
  }

  async function switchConnection(connection: Connection) {
    onLeave?.();
    const isActive = getActiveConnection(runtime)?.id === connection.id;
    if (!isActive && (await requireEntitlement('switchConnection'))) {
      activateConnection(runtime, connection.id);
    }
  }

  async function confirmDeletion(connection: Connection) {
    const isConfirmed = await confirm({
      title: `Delete ${connection.label}?`,
      message:
        'Its token, saved queries, charts, history and widgets are removed from this phone. Nothing changes on Supabase.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteConnection(runtime, connection);
      showToast('Project deleted from this phone');
    } catch {
      showToast('Some of its data could not be removed. Rowlight tries again when it next starts.', {
        isError: true,
      });
    }
  }

  return { openAddConnection, openUpdateToken, switchConnection, confirmDeletion };
}
