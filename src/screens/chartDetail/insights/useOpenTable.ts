import { useNavigation } from '@react-navigation/native';

import type { RelationName } from '../../../types/catalog';
import type { RootNavigation } from '../../../types/routes/root';

/** Returns a function that leaves Chart Detail for a table's rows in the Tables tab. */
export function useOpenTable(): (table: RelationName) => void {
  const navigation = useNavigation<RootNavigation>();
  return ({ schema, name }) =>
    navigation.popTo('Main', {
      screen: 'Tables',
      params: { screen: 'TableBrowser', params: { schema, table: name }, initial: false },
    });
}
