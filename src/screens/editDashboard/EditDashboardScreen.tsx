export function EditDashboardScreen() {
  return null;
}
