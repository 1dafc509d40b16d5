import { useConfirm } from '../../components/common/ConfirmProvider';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { EncryptionKeyLostError } from '../../store/openKeyValueStore';

export function LaunchFailedScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const confirm = useConfirm();
  const keyLostError = error instanceof EncryptionKeyLostError ? error : null;

  async function confirmAndErase() {
    const isConfirmed = await confirm({
      title: 'Erase Rowlight’s data?',
      message:
        'Your connections, saved queries and charts are removed from this phone. Your Supabase projects are not changed.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) {
      keyLostError?.eraseStoredData();
      onRetry();
    }
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="shield-lock-outline"
          tone="warning"
          title="Rowlight could not open its data"
          message={
            keyLostError
              ? 'The key that protects it is no longer in this phone’s secure storage.'
              : 'The secure storage on this phone did not answer. Nothing was lost. Unlock the phone and retry.'
          }
          action={{ label: 'Retry', onPress: onRetry }}
          secondaryAction={keyLostError ? { label: 'Start again', onPress: confirmAndErase } : undefined}
        />
      </ScreenScrollView>
    </Screen>
  );
}
