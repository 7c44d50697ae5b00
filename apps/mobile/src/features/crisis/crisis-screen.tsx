export function CrisisScreen() {
  return null;
}
