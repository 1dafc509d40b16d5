import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import type { IconName } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { RelativeTime } from '../../components/common/RelativeTime';
import { SwipeableRow } from '../../components/common/SwipeableRow';
import { useQueryActions } from '../../components/queries/useQueryActions';
import { describeLastRun } from '../../domain/queries/queryList';
import { toggleFavorite } from '../../domain/queries/savedQueries';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { useRequireEntitlement } from '../../hooks/useEntitlement';
import { useRuntime, useRuntimeSelector } from '../../hooks/useRuntime';
import { classifySql } from '../../sql/userSql/classification';
import type { QueryChart } from '../../store/records/queryCharts';
import type { SavedQuery } from '../../store/records/savedQueries';
import type { Tone } from '../../theme/colors';

const CHART_ICONS: Record<QueryChart['kind'], IconName> = {
  line: 'chart-line',
  bar: 'chart-bar',
  number: 'numeric',
};

interface QueryRowProps {
  query: SavedQuery;
  chart: QueryChart | undefined;
  onLongPress: (query: SavedQuery) => void;
}

function getIcon(
  query: SavedQuery,
  chart: QueryChart | undefined,
  isRead: boolean,
): { icon: IconName; tone: Tone } {
  if (query.lastError !== null) {
    return { icon: 'alert-circle-outline', tone: 'danger' };
  }
  if (!isRead) {
    return { icon: 'pencil-outline', tone: 'warning' };
  }
  return chart ? { icon: CHART_ICONS[chart.kind], tone: chart.color } : { icon: 'code-braces', tone: 'blue' };
}

export const QueryRow = memo(function SavedQueryRow({ query, chart, onLongPress }: QueryRowProps) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const canRun = useCanRunQueries();
  const requireEntitlement = useRequireEntitlement();
  const swipeActions = useQueryActions(query);
  const hasDraft = useRuntimeSelector(({ stores }) => stores.queryDrafts.getRecord(query.id) !== undefined);
  const isRead = useMemo(() => classifySql(query.sql).isRead, [query.sql]);

  async function runQuery() {
    if (await requireEntitlement('runQuery')) {
      navigation.navigate('QueryEditor', { queryId: query.id, shouldRun: true });
    }
  }

  const subtitle = (
    <>
      {hasDraft && 'Unsaved changes · '}
      {describeLastRun(query, isRead)}
      {query.lastRunAt !== null && <RelativeTime timeMs={query.lastRunAt} prefix=" · " />}
    </>
  );
  const buttons = (
    <>
      <IconButton
        variant="plain"
        icon={query.isFavorite ? 'star' : 'star-outline'}
        color={query.isFavorite ? 'warning' : 'secondaryText'}
        label={query.isFavorite ? `Remove ${query.name} from favourites` : `Add ${query.name} to favourites`}
        onPress={() => toggleFavorite(runtime, query.id)}
      />
      <IconButton
        variant="raised"
        icon="play"
        color="accent"
        label={`Run ${query.name}`}
        disabled={!canRun}
        onPress={runQuery}
      />
    </>
  );

  // The key keeps a recycled cell from showing another query's row swiped open.
  return (
    <SwipeableRow key={query.id} actions={swipeActions}>
      {accessibilityProps => (
        <ListRow
          {...accessibilityProps}
          {...getIcon(query, chart, isRead)}
          title={query.name}
          subtitle={subtitle}
          subtitleColor={query.lastError === null ? 'secondaryText' : 'danger'}
          actions={buttons}
          onPress={() => navigation.navigate('QueryEditor', { queryId: query.id })}
          onLongPress={() => onLongPress(query)}
        />
      )}
    </SwipeableRow>
  );
});
