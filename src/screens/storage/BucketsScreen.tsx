import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { ListSkeleton } from '../../components/common/Skeleton';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { RefreshErrorBanner } from '../../components/connections/RefreshErrorBanner';
import { ProjectHeader } from '../../components/connections/ProjectHeader';
import { DEFAULT_SORT } from '../../domain/buckets/listing';
import { useBuckets } from '../../hooks/useBuckets';
import type { StorageScreenProps } from '../../types/routes/storage';
import { BucketList } from './BucketList';
import { StorageErrorState } from './StorageErrorState';
import { useCanBrowse } from './useCanBrowse';

export function BucketsScreen({ navigation }: StorageScreenProps<'Buckets'>) {
  const { data: buckets, error, isFetching, refetch } = useBuckets();
  const canBrowse = useCanBrowse();
  const refresh = () => refetch();

  function renderContent() {
    if (!buckets) {
      return error && !isFetching ? (
        <StorageErrorState subject="buckets" error={error} onRetry={refresh} />
      ) : (
        <ListSkeleton rowCount={4} label="Loading buckets" />
      );
    }
    if (buckets.length === 0) {
      return (
        <EmptyState
          icon="bucket-outline"
          title="No buckets yet"
          message="Create a bucket in Supabase, and its files appear here."
        />
      );
    }
    return (
      <BucketList
        buckets={buckets}
        disabled={!canBrowse}
        onOpen={bucket => navigation.navigate('Folder', { bucket, folderKey: '', sort: DEFAULT_SORT })}
      />
    );
  }

  return (
    <Screen>
      <ProjectHeader
        title="Storage"
        actions={
          <IconButton
            icon="refresh"
            label="Refresh"
            isLoading={isFetching && buckets !== undefined}
            disabled={!canBrowse}
            onPress={refresh}
          />
        }
      />
      <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refresh} disabled={!canBrowse} />}>
        <ConnectionBanner />
        {buckets && <RefreshErrorBanner error={error} onRetry={refresh} />}
        {renderContent()}
      </ScreenScrollView>
    </Screen>
  );
}
