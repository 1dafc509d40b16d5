export function AddConnectionScreen() {
  return null;
}
