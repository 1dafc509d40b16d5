import { AppText } from '../../components/common/AppText';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { ListRow } from '../../components/common/ListRow';
import { useToast } from '../../components/common/ToastProvider';
import { useCache } from '../../hooks/useCache';
import { formatBytes } from '../../utils/formatNumber';

export function ClearCacheRow() {
  const confirm = useConfirm();
  const showToast = useToast();
  const { sizeBytes, clearing } = useCache();

  async function confirmClearing() {
    const isConfirmed = await confirm({
      title: 'Clear the cache?',
      message:
        'Cached pages, results and downloads are removed. Projects, queries, charts, history and widgets stay.',
      confirmLabel: 'Clear',
    });
    if (isConfirmed) {
      clearing.mutate(undefined, {
        onSuccess: () => showToast('Cache cleared'),
        onError: () => showToast('Some downloads could not be removed. Try again.', { isError: true }),
      });
    }
  }

  return (
    <ListRow
      icon="broom"
      tone="blue"
      title="Clear cache"
      subtitle="Pages, results and downloads"
      trailing={sizeBytes !== undefined && <AppText color="secondaryText">{formatBytes(sizeBytes)}</AppText>}
      disabled={clearing.isPending}
      onPress={confirmClearing}
    />
  );
}
