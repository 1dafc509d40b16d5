export function ChartBuilderScreen() {
  return null;
}
