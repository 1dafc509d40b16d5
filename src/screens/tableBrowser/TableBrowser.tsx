import { EmptyState } from '../../components/common/EmptyState';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { GridSkeleton } from '../../components/grid/GridSkeleton';
import { LoadNotices } from '../../components/tables/LoadNotices';
import { TrailBreadcrumb } from '../../components/tables/TrailBreadcrumb';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { useRelationRefresh } from '../../hooks/useCatalog';
import { useTableBrowser } from '../../hooks/useTableBrowser';
import type { RelationDetails } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import { PageFooter } from './PageFooter';
import { PageGrid } from './PageGrid';
import { TableHeader } from './TableHeader';
import { ViewToolbar } from './ViewToolbar';

interface TableBrowserProps {
  relation: RelationDetails;
  /** Set when the screen lists the rows that reference a record. */
  linkFilters?: Filter[];
}

export function TableBrowser({ relation, linkFilters }: TableBrowserProps) {
  const { view, setView, page, position, total, error, isFetching, viewProblem } = useTableBrowser(
    relation,
    linkFilters,
  );
  const refresh = useRelationRefresh(relation);
  const disabled = !useCanRunQueries();

  function renderBody() {
    if (!relation.isPopulated) {
      return (
        <EmptyState
          icon="table-refresh"
          tone="pink"
          title="Not populated yet"
          message={`This materialized view has no data until REFRESH MATERIALIZED VIEW is run on ${relation.name}.`}
          action={{ label: 'Check again', disabled, onPress: refresh }}
        />
      );
    }
    if (viewProblem) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={viewProblem.title}
          message={viewProblem.message}
          action={{ label: viewProblem.actionLabel, onPress: () => setView(viewProblem.correctedView) }}
        />
      );
    }
    if (page) {
      return <PageGrid page={page} view={view} disabled={disabled} onChange={setView} onRefresh={refresh} />;
    }
    return error ? <LoadErrorState subject="rows" error={error} onRetry={refresh} /> : <GridSkeleton />;
  }

  return (
    <>
      <TableHeader relation={relation} view={view} total={total} onChange={setView} onRefresh={refresh} />
      {linkFilters && <TrailBreadcrumb />}
      {relation.isPopulated && (
        <ViewToolbar columns={relation.columns} view={view} disabled={disabled} onChange={setView} />
      )}
      <LoadNotices refreshError={page && !viewProblem && !isFetching ? error : null} onRetry={refresh} />
      {renderBody()}
      {(position || view.page > 0) && !viewProblem && (
        <PageFooter
          pageIndex={view.page}
          position={position}
          isLoading={isFetching}
          disabled={disabled}
          onChange={pageIndex => setView({ ...view, page: pageIndex })}
        />
      )}
    </>
  );
}
