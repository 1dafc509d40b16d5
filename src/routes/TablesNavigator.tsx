export function TablesNavigator() {
  return null;
}
