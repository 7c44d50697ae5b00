export function ParentDashboardScreen() {
  return null;
}
