import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListGroupItem } from '../../components/common/ListGroup';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { spacing } from '../../theme/tokens';

interface CatalogListProps<Item>
  extends Pick<FlashListProps<Item>, 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  onRefresh: () => unknown;
}

/** A virtualised card of schemas or relations. */
export function CatalogList<Item extends { name: string }>({
  items,
  renderRow,
  onRefresh,
  ...listProps
}: CatalogListProps<Item>) {
  const canRunQueries = useCanRunQueries();
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.name}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={items.length}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      // By default the list follows its first visible row when a search changes the items.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} disabled={!canRunQueries} />}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl } });
