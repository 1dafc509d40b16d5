export function UpdateTokenScreen() {
  return null;
}
