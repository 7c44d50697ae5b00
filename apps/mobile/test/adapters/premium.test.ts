import * as Iap from 'expo-iap';
import { createNativeBilling } from '../../src/adapters/premium/native-billing';

jest.mock('expo-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    AlreadyOwned: 'already-owned',
  },
  isUserCancelledError: (error) => error.code === 'user-cancelled',
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove() {} })),
  purchaseErrorListener: jest.fn(() => ({ remove() {} })),
}));

const PURCHASE = { productId: 'premium_monthly', purchaseToken: 'token' };
const billing = createNativeBilling();

function emitEvent(addListener, event) {
  jest.mocked(addListener).mock.calls.forEach(([listener]) => listener(event));
}

function requestPurchaseWithEvent(addListener, event) {
  jest.mocked(Iap.requestPurchase).mockImplementationOnce(async () => emitEvent(addListener, event));
  return billing.requestPurchase('premium_monthly', 'user-id');
}

function createPlayOffer(offerTokenAndroid, prices) {
  return {
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })) },
  };
}

beforeEach(() => jest.clearAllMocks());

describe('native billing', () => {
  it('lists the base plan price in place of an introductory price', async () => {
    const subscriptionOffers = [createPlayOffer('introductory', ['₹9', '₹149']), createPlayOffer('base', ['₹149'])];
    jest
      .mocked(Iap.fetchProducts)
      .mockResolvedValueOnce([{ id: 'premium_monthly', displayPrice: '₹9', subscriptionOffers }]);
    expect(await billing.listProducts()).toEqual([{ productId: 'premium_monthly', displayPrice: '₹149' }]);
  });

  it('attaches the user id to a purchase', async () => {
    await requestPurchaseWithEvent(Iap.purchaseUpdatedListener, PURCHASE);
    expect(jest.mocked(Iap.requestPurchase).mock.lastCall[0].request).toMatchObject({
      apple: { appAccountToken: 'user-id' },
      google: { obfuscatedAccountId: 'user-id' },
    });
  });

  it('does not finish a purchase by itself', async () => {
    await requestPurchaseWithEvent(Iap.purchaseUpdatedListener, PURCHASE);
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('does not report a requested purchase to a subscriber as well', async () => {
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);
    await requestPurchaseWithEvent(Iap.purchaseUpdatedListener, PURCHASE);
    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'awaiting_approval'],
    ['already-owned', 'already_owned'],
  ])('resolves the error %s to %s', async (code, expected) => {
    expect(await requestPurchaseWithEvent(Iap.purchaseErrorListener, { code })).toBe(expected);
  });

  it('rejects for any other error', async () => {
    await expect(requestPurchaseWithEvent(Iap.purchaseErrorListener, { code: 'network-error' })).rejects.toThrow(
      'code=network-error',
    );
  });

  it('lists only unfinished purchases', async () => {
    jest.mocked(Iap.getPendingTransactionsIOS).mockResolvedValue([PURCHASE]);
    jest
      .mocked(Iap.getAvailablePurchases)
      .mockResolvedValue([PURCHASE, { purchaseToken: 'finished', isAcknowledgedAndroid: true }]);
    expect(await billing.listUnfinishedPurchases()).toMatchObject([{ purchaseToken: 'token' }]);
  });

  it("reports a dismissal of the store's sign-in prompt as cancelled", async () => {
    jest.mocked(Iap.restorePurchases).mockRejectedValueOnce({ code: 'user-cancelled' });
    expect(await billing.restorePurchases()).toBe('cancelled');
  });
});
