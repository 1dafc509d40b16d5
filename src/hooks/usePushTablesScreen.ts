import { StackActions, useNavigation } from '@react-navigation/native';
import type { TablesStackParams } from '../types/routes/tables';

/** Returns a function that pushes a screen of the Tables stack, also one of the same name as the current screen. */
export function usePushTablesScreen() {
  const navigation = useNavigation();
  return <Name extends keyof TablesStackParams>(name: Name, params: TablesStackParams[Name]): void => {
    // The second tap of a double tap arrives after the first has moved the focus.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
}
