export function QueryEditorScreen() {
  return null;
}
