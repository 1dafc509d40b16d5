export function WidgetSetupScreen() {
  return null;
}
