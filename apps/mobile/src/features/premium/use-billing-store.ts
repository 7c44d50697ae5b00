import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useEntitlementStatus } from './use-entitlements';

/** Describes the store of this phone. It is enabled when the server can verify its purchases. */
export function useBillingStore() {
  const { t } = useTranslation('premium');
  const { storeName } = useServices().billing;
  const { data: status } = useEntitlementStatus();
  return { storeLabel: t(`stores.${storeName}`), isStoreEnabled: status?.stores.includes(storeName) ?? false };
}
