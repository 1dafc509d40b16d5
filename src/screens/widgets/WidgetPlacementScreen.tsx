export function WidgetPlacementScreen() {
  return null;
}
