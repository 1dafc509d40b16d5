import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RecordDetailScreen } from '../screens/recordDetail/RecordDetailScreen';
import { RelationsScreen } from '../screens/schemas/RelationsScreen';
import { SchemasScreen } from '../screens/schemas/SchemasScreen';
import { RelatedRowsScreen, TableBrowserScreen } from '../screens/tableBrowser/TableBrowserScreen';
import { TableStructureScreen } from '../screens/tableStructure/TableStructureScreen';
import type { TablesStackParams } from '../types/routes/tables';

const Stack = createNativeStackNavigator<TablesStackParams>();

export function TablesNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Schemas" component={SchemasScreen} />
      <Stack.Screen name="Relations" component={RelationsScreen} />
      <Stack.Screen name="TableBrowser" component={TableBrowserScreen} />
      <Stack.Screen name="RelatedRows" component={RelatedRowsScreen} />
      <Stack.Screen name="TableStructure" component={TableStructureScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
    </Stack.Navigator>
  );
}
