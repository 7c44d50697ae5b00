import { DAY_MS, type EntitlementName } from '@wellness/domain';
import { useCurrentTime } from '../../data/use-current-time';
import { useAccountValue } from '../../data/values/use-stored-value';
import { defineValue } from '../../data/values/value-store';

/** An Ask to Buy request expires after this time. The store reports neither its expiry nor a refusal. */
const APPROVAL_TIMEOUT_MS = DAY_MS;

export const PENDING_PURCHASE = defineValue<{ name: EntitlementName; requestedAtMs: number } | null>(
  'pendingPurchase',
  null,
);

export function useIsPurchasePending(name: EntitlementName): boolean {
  const [pendingPurchase] = useAccountValue(PENDING_PURCHASE);
  const now = useCurrentTime();
  return pendingPurchase?.name === name && now.getTime() < pendingPurchase.requestedAtMs + APPROVAL_TIMEOUT_MS;
}
