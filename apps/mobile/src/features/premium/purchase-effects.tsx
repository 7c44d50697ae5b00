export function PurchaseEffects() {
  return null;
}
