import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/common/EmptyState';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { FieldsSkeleton } from '../../components/tables/FieldsSkeleton';
import { LoadNotices } from '../../components/tables/LoadNotices';
import { TrailBreadcrumb } from '../../components/tables/TrailBreadcrumb';
import { formatFilter } from '../../domain/tables/filters';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { useRelationRefresh } from '../../hooks/useCatalog';
import { useRecordDetail } from '../../hooks/useRecordDetail';
import type { RelationDetails } from '../../types/catalog';
import type { RecordReference } from '../../types/tableView';
import { IncomingLinks } from './IncomingLinks';
import { RecordFields } from './RecordFields';
import { RecordHeader } from './RecordHeader';

const MAX_SKELETON_ROW_COUNT = 10;

interface RecordDetailProps {
  relation: RelationDetails;
  reference: RecordReference;
}

function MissingRecordState({ relation, reference: { locator, gridRow } }: RecordDetailProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="link-variant-off"
      tone="warning"
      title={gridRow ? 'Record not found' : 'Referenced record not found'}
      message={
        locator.kind === 'key'
          ? `${relation.name} has no row with ${locator.filters.map(formatFilter).join(' and ')}.`
          : `The columns of ${relation.name} have changed. Open the row again.`
      }
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}

export function RecordDetail({ relation, reference }: RecordDetailProps) {
  const { cells, error, incomingLinks, linkTotals, linkTotalsError } = useRecordDetail(relation, reference);
  const refresh = useRelationRefresh(relation);
  const canRunQueries = useCanRunQueries();

  function renderBody() {
    if (cells) {
      return (
        <>
          <RecordFields relation={relation} cells={cells} />
          {incomingLinks.length > 0 && (
            <IncomingLinks
              links={incomingLinks}
              totals={linkTotals}
              error={linkTotalsError}
              onRetry={refresh}
            />
          )}
        </>
      );
    }
    if (cells === null) {
      return <MissingRecordState relation={relation} reference={reference} />;
    }
    return error ? (
      <LoadErrorState subject="this record" error={error} onRetry={refresh} />
    ) : (
      <FieldsSkeleton rowCount={Math.min(relation.columns.length, MAX_SKELETON_ROW_COUNT)} />
    );
  }

  return (
    <>
      {cells ? (
        <RecordHeader relation={relation} cells={cells} onRefresh={refresh} />
      ) : (
        <ScreenHeader title={relation.name} subtitle={relation.schema} />
      )}
      <TrailBreadcrumb />
      <LoadNotices refreshError={cells && error} onRetry={refresh} />
      <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refresh} disabled={!canRunQueries} />}>
        {renderBody()}
      </ScreenScrollView>
    </>
  );
}
