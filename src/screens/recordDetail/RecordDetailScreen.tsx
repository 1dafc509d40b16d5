import { ScreenScrollView } from '../../components/common/Screen';
import { FieldsSkeleton } from '../../components/tables/FieldsSkeleton';
import { RelationLoader } from '../../components/tables/RelationLoader';
import type { TablesScreenProps } from '../../types/routes/tables';
import { RecordDetail } from './RecordDetail';

export function RecordDetailScreen({ route: { params: reference } }: TablesScreenProps<'RecordDetail'>) {
  return (
    <RelationLoader
      relationName={reference.relationName}
      skeleton={
        <ScreenScrollView>
          <FieldsSkeleton rowCount={6} />
        </ScreenScrollView>
      }
    >
      {relation => <RecordDetail relation={relation} reference={reference} />}
    </RelationLoader>
  );
}
