import type { Billing, PremiumPorts } from '../../src/ports/premium-ports';

export function createFakePremiumPorts() {
  const billing: jest.Mocked<Billing> = {
    storeName: 'app_store',
    listProducts: jest.fn().mockResolvedValue([
      { productId: 'premium_monthly', displayPrice: '₹149' },
      { productId: 'premium_annual', displayPrice: '₹1,199' },
      { productId: 'shared_journals_monthly', displayPrice: '₹49' },
    ]),
    requestPurchase: jest.fn().mockResolvedValue('cancelled'),
    listUnfinishedPurchases: jest.fn().mockResolvedValue([]),
    restorePurchases: jest.fn().mockResolvedValue([]),
    subscribeToPurchases: jest.fn().mockReturnValue(() => undefined),
    openSubscriptionSettings: jest.fn().mockResolvedValue(undefined),
  };
  return { billing } satisfies PremiumPorts;
}
