import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroupItem } from '../../components/common/ListGroup';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { ScreenScrollView } from '../../components/common/Screen';
import { ListSkeleton } from '../../components/common/Skeleton';
import { Spinner } from '../../components/common/Spinner';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { RefreshErrorBanner } from '../../components/connections/RefreshErrorBanner';
import type { FolderListing } from '../../hooks/useFolderListing';
import { spacing } from '../../theme/tokens';
import type { StorageEntry } from '../../types/storage';
import { formatPlural } from '../../utils/formatNumber';
import { EntryRow } from './EntryRow';
import { StorageErrorState } from './StorageErrorState';
import { useCanBrowse } from './useCanBrowse';

/** In screen heights from the end of the list. */
const NEXT_PAGE_THRESHOLD = 3;

interface EntryListProps {
  listing: FolderListing;
  isBucketRoot: boolean;
  searchText: string;
  onClearSearch: () => void;
  onOpen: (entry: StorageEntry) => void;
}

function EmptyListing({ listing, isBucketRoot, searchText, onClearSearch }: EntryListProps) {
  if (listing.error) {
    return <StorageErrorState subject="files" error={listing.error} onRetry={listing.refresh} />;
  }
  if (listing.isFetching || !listing.isLoaded) {
    return <ListSkeleton label="Loading files" />;
  }
  if (searchText.trim() !== '') {
    return (
      <EmptyState
        icon="magnify"
        tone="secondaryText"
        title="No names match"
        action={{ label: 'Show all', onPress: onClearSearch }}
      />
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      tone="warning"
      title={isBucketRoot ? 'This bucket is empty' : 'This folder is empty'}
      message="Files appear here once they are uploaded."
    />
  );
}

function ListFooter({ listing }: { listing: FolderListing }) {
  const { entries, error, hasNextPage, isFetching, isNextPageError, loadNextPage } = listing;
  return (
    <View style={styles.footer}>
      {isNextPageError && (
        <RefreshErrorBanner title="Could not load more" error={error} onRetry={loadNextPage} />
      )}
      {isFetching ? (
        <Spinner />
      ) : (
        <AppText variant="caption" color="secondaryText" style={styles.count}>
          {formatPlural(entries.length, 'item') + (hasNextPage ? ' so far' : '')}
        </AppText>
      )}
    </View>
  );
}

export function EntryList(props: EntryListProps) {
  const { listing, onOpen } = props;
  const { entries, error, isNextPageError, refresh } = listing;
  const canBrowse = useCanBrowse();
  const refreshControl = <PullToRefresh onRefresh={refresh} disabled={!canBrowse} />;
  return (
    <>
      <View style={styles.banners}>
        <ConnectionBanner style={styles.banner} />
        {listing.isSearchPartial && (
          <Banner
            tone="blue"
            icon="information-outline"
            title="Large folder"
            message="To search all of it, type the start of the name, with the same capitals."
            style={styles.banner}
          />
        )}
        {entries.length > 0 && !isNextPageError && (
          <RefreshErrorBanner error={error} onRetry={refresh} style={styles.banner} />
        )}
      </View>
      {entries.length === 0 ? (
        <ScreenScrollView refreshControl={refreshControl}>
          <EmptyListing {...props} />
        </ScreenScrollView>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={entry => entry.key}
          renderItem={({ item, index }) => (
            <ListGroupItem index={index} count={entries.length}>
              <EntryRow entry={item} disabled={!canBrowse} onOpen={onOpen} />
            </ListGroupItem>
          )}
          ListFooterComponent={<ListFooter listing={listing} />}
          onEndReached={listing.loadNextPage}
          onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
          // Keeping the first visible row in position would scroll a new order or search result out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: spacing.lg },
  banner: { marginBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md, paddingVertical: spacing.lg },
  count: { textAlign: 'center' },
});
