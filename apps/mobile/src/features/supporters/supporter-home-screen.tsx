export function SupporterHomeScreen() {
  return null;
}
