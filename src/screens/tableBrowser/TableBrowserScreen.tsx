import { GridSkeleton } from '../../components/grid/GridSkeleton';
import { RelationLoader } from '../../components/tables/RelationLoader';
import type { TablesScreenProps } from '../../types/routes/tables';
import { TableBrowser } from './TableBrowser';

export function TableBrowserScreen({ route: { params } }: TablesScreenProps<'TableBrowser'>) {
  return (
    // A link to another table replaces the parameters of this screen, and must not inherit its view.
    <RelationLoader
      key={JSON.stringify([params.schema, params.table])}
      relationName={{ schema: params.schema, name: params.table }}
      skeleton={<GridSkeleton />}
    >
      {relation => <TableBrowser relation={relation} />}
    </RelationLoader>
  );
}

export function RelatedRowsScreen({ route: { params } }: TablesScreenProps<'RelatedRows'>) {
  return (
    <RelationLoader relationName={params.relationName} skeleton={<GridSkeleton />}>
      {relation => <TableBrowser relation={relation} linkFilters={params.filters} />}
    </RelationLoader>
  );
}
