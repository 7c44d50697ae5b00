export function YouScreen() {
  return null;
}
