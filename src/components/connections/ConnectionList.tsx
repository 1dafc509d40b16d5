import { useState } from 'react';
import { useActiveConnection, useConnections } from '../../hooks/useConnections';
import { useIsFeatureLocked } from '../../hooks/useEntitlement';
import type { Connection } from '../../store/records/connections';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { Badge } from '../common/Badge';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ConnectionRow } from './ConnectionRow';
import { LabelForm } from './LabelForm';
import { useConnectionActions } from './useConnectionActions';

/** The projects on this phone, for the switcher and for Settings. `onLeave` lets the switcher close. */
export function ConnectionList({ onLeave }: { onLeave?: () => void }) {
  const connections = useConnections();
  const activeConnection = useActiveConnection();
  const isSwitchingLocked = useIsFeatureLocked('switchConnection');
  const isAddingLocked = useIsFeatureLocked('addConnection');
  const actions = useConnectionActions(onLeave);
  const [menuConnection, setMenuConnection] = useState<Connection | null>(null);
  const [renamedConnection, setRenamedConnection] = useState<Connection | null>(null);

  function listMenuActions(connection: Connection): SheetAction[] {
    return [
      {
        label: 'Edit label',
        icon: 'pencil-outline',
        tone: 'blue',
        onPress: () => setRenamedConnection(connection),
      },
      {
        label: 'Update token',
        icon: 'key-outline',
        tone: 'violet',
        onPress: () => actions.openUpdateToken(connection),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        tone: 'danger',
        onPress: () => actions.confirmDeletion(connection),
      },
    ];
  }

  return (
    <>
      <ListGroup>
        {connections.map(connection => (
          <ConnectionRow
            key={connection.id}
            connection={connection}
            isActive={connection.id === activeConnection.id}
            isLocked={isSwitchingLocked && connection.id !== activeConnection.id}
            onPress={() => actions.switchConnection(connection)}
            onOpenMenu={() => setMenuConnection(connection)}
            onRename={() => setRenamedConnection(connection)}
            onDelete={() => actions.confirmDeletion(connection)}
          />
        ))}
        <ListRow
          aria-label="Add project"
          title="Add project"
          titleColor="accent"
          icon="plus"
          trailing={isAddingLocked && <Badge label="Pro" icon="lock" />}
          onPress={actions.openAddConnection}
        />
      </ListGroup>
      <ActionSheet
        title={menuConnection?.label ?? ''}
        subtitle={menuConnection?.apiUrl}
        isOpen={menuConnection !== null}
        onClose={() => setMenuConnection(null)}
        actions={menuConnection ? listMenuActions(menuConnection) : []}
      />
      <Sheet
        title="Edit label"
        isOpen={renamedConnection !== null}
        onClose={() => setRenamedConnection(null)}
      >
        {renamedConnection && (
          <LabelForm connection={renamedConnection} onSaved={() => setRenamedConnection(null)} />
        )}
      </Sheet>
    </>
  );
}
