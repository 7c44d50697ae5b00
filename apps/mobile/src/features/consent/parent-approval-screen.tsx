export function ParentApprovalScreen() {
  return null;
}
