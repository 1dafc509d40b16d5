import { IconButton } from '../../components/common/IconButton';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { FieldsSkeleton } from '../../components/tables/FieldsSkeleton';
import { LoadNotices } from '../../components/tables/LoadNotices';
import { MissingRelationState } from '../../components/tables/MissingRelationState';
import { RelationLoader } from '../../components/tables/RelationLoader';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { useRelationRefresh, useRelationStructure } from '../../hooks/useCatalog';
import type { RelationDetails } from '../../types/catalog';
import type { TablesScreenProps } from '../../types/routes/tables';
import { StructureSections } from './StructureSections';

const SKELETON_ROW_COUNT = 8;

function TableStructure({ relation }: { relation: RelationDetails }) {
  const { data: structure, error, isFetching } = useRelationStructure(relation);
  const refresh = useRelationRefresh(relation);
  const canRunQueries = useCanRunQueries();

  function renderBody() {
    if (structure) {
      return <StructureSections relation={relation} structure={structure} />;
    }
    if (structure === null) {
      return <MissingRelationState schema={relation.schema} name={relation.name} />;
    }
    return error ? (
      <LoadErrorState subject="the structure" error={error} onRetry={refresh} />
    ) : (
      <FieldsSkeleton rowCount={SKELETON_ROW_COUNT} />
    );
  }

  return (
    <>
      <ScreenHeader
        title={relation.name}
        subtitle={`${relation.schema} · Structure`}
        actions={
          <IconButton
            icon="refresh"
            label="Refresh"
            disabled={!canRunQueries}
            isLoading={isFetching && structure !== undefined}
            onPress={refresh}
          />
        }
      />
      <LoadNotices refreshError={structure && error} onRetry={refresh} />
      <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refresh} disabled={!canRunQueries} />}>
        {renderBody()}
      </ScreenScrollView>
    </>
  );
}

export function TableStructureScreen({ route }: TablesScreenProps<'TableStructure'>) {
  return (
    <RelationLoader
      relationName={route.params}
      skeleton={
        <ScreenScrollView>
          <FieldsSkeleton rowCount={SKELETON_ROW_COUNT} />
        </ScreenScrollView>
      }
    >
      {relation => <TableStructure relation={relation} />}
    </RelationLoader>
  );
}
