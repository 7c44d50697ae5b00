export function StorageFailureScreen() {
  return null;
}
