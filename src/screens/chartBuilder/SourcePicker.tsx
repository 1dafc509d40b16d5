import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { ListGroupItem } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SearchField } from '../../components/common/SearchField';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ListSkeleton } from '../../components/common/Skeleton';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { PromoteSheet } from '../../components/queryCharts/PromoteSheet';
import { STARTERS } from '../../domain/queryCharts/starters';
import { spacing } from '../../theme/tokens';
import { searchByName } from '../../utils/search';
import { SchemaPicker } from './SchemaPicker';
import { StarterCard } from './StarterCard';
import { useReturnHome } from './useAddChart';
import { useQueryRows, useTableRows } from './useSourceRows';

const SOURCE_OPTIONS = [
  { value: 'tables', label: 'From a table' },
  { value: 'queries', label: 'From a query' },
] as const;

export function SourcePicker() {
  const navigation = useNavigation();
  const returnHome = useReturnHome();
  const [source, setSource] = useState<'tables' | 'queries'>('tables');
  const [schema, setSchema] = useState('public');
  const [searchText, setSearchText] = useState('');
  const [queryId, setQueryId] = useState<string>();
  const tables = useTableRows(schema);
  const queryRows = useQueryRows(setQueryId);
  const allRows = source === 'tables' ? tables.rows : queryRows;
  const rows = searchByName(allRows ?? [], searchText);

  function renderEmptyState() {
    if (!allRows) {
      return tables.isLoading ? (
        <ListSkeleton label="Loading tables" />
      ) : (
        <LoadErrorState subject="tables" error={tables.error} onRetry={tables.refetch} />
      );
    }
    if (allRows.length > 0) {
      const action = { label: 'Clear search', onPress: () => setSearchText('') };
      return <EmptyState icon="magnify" tone="secondaryText" title={`No ${source} match`} action={action} />;
    }
    return source === 'tables' ? (
      <EmptyState icon="table" tone="violet" title="No tables" message="Pick another schema above." />
    ) : (
      <EmptyState
        icon="code-braces"
        tone="blue"
        title="No queries to chart"
        message="Any saved query that only reads can become a chart."
        action={{ label: 'Write a query', onPress: () => navigation.navigate('QueryEditor') }}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <SectionLabel>Add in one tap</SectionLabel>
      <View style={styles.starters}>
        {STARTERS.map(starter => (
          <StarterCard key={starter.title} starter={starter} />
        ))}
      </View>
      <SectionLabel>Build your own</SectionLabel>
      <SegmentedControl label="Source" options={SOURCE_OPTIONS} value={source} onChange={setSource} />
      <View style={styles.searchRow}>
        <SearchField
          label={`Search ${source}`}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        {source === 'tables' && (
          <View style={styles.schema}>
            <SchemaPicker schema={schema} onChange={setSchema} />
          </View>
        )}
      </View>
    </View>
  );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={row => row.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item: { name, subtitle, icon, tone, onPress }, index }) => (
          <ListGroupItem index={index} count={rows.length}>
            <ListRow
              aria-label={`Chart ${name}`}
              title={name}
              hasChevron
              {...{ subtitle, icon, tone, onPress }}
            />
          </ListGroupItem>
        )}
      />
      <PromoteSheet
        isOpen={queryId !== undefined}
        savedQueryId={queryId}
        onClose={() => setQueryId(undefined)}
        onSaved={returnHome}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  starters: { flexDirection: 'row', gap: spacing.md },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  schema: { maxWidth: '45%' },
});
