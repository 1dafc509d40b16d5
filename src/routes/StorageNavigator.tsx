export function StorageNavigator() {
  return null;
}
