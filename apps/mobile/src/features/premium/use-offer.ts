import type { EntitlementName } from '@wellness/domain';
import { useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useIsInCrisisWindow } from '../crisis/use-crisis-window';
import { getOffer, type Offer } from './offer';
import { useEntitlementStatus } from './use-entitlements';

export function useOffer(name: EntitlementName): Offer {
  const { storeName } = useServices().billing;
  const { data: status } = useEntitlementStatus();
  const isInCrisisWindow = useIsInCrisisWindow();
  const now = useCurrentTime();
  return getOffer({ name, status, storeName, isInCrisisWindow, now });
}
