import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { useActiveConnection } from '../../hooks/useConnections';
import { describeError } from '../../networking/describeError';
import { hasFailureKind } from '../../networking/errors';

const KEY_STATE = { icon: 'key-outline', tone: 'warning', title: 'Storage needs the project’s key' } as const;

interface StorageErrorStateProps {
  subject: string;
  error: unknown;
  onRetry: () => void;
}

/** LoadErrorState, plus the ways in which the service key can be unavailable. */
export function StorageErrorState({ subject, error, onRetry }: StorageErrorStateProps) {
  const navigation = useNavigation();
  const connectionId = useActiveConnection().id;
  const retryAction = { label: 'Try again', onPress: onRetry };

  if (hasFailureKind(error, 'forbidden')) {
    return (
      <EmptyState
        {...KEY_STATE}
        message={`${describeError(error)} The rest of Rowlight works without it.`}
        action={{
          label: 'Update token',
          onPress: () => navigation.navigate('UpdateToken', { connectionId }),
        }}
        secondaryAction={retryAction}
      />
    );
  }
  if (hasFailureKind(error, 'serviceKeyMissing', 'serviceKeyRejected')) {
    return <EmptyState {...KEY_STATE} message={describeError(error)} action={retryAction} />;
  }
  return <LoadErrorState subject={subject} error={error} onRetry={onRetry} />;
}
