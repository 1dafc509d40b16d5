import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RelationName } from '../catalog';
import type { Filter } from '../filter';
import type { RecordReference } from '../tableView';

export type TablesStackParams = {
  Schemas: undefined;
  Relations: { schema: string };
  TableBrowser: { schema: string; table: string };
  /** The rows that reference a record. */
  RelatedRows: { relationName: RelationName; filters: Filter[] };
  TableStructure: RelationName;
  RecordDetail: RecordReference;
};

export type TablesNavigation = NativeStackNavigationProp<TablesStackParams>;

export type TablesScreenProps<Name extends keyof TablesStackParams> = NativeStackScreenProps<
  TablesStackParams,
  Name
>;
