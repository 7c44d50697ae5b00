import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createFakePorts } from '../fakes/create-fake-ports';
import { renderApp } from '../support/render-app';

const FREE_STATUS = { stores: ['app_store'], grants: [] };
const GRANT = {
  name: 'premium',
  source: 'subscription',
  expiresAt: '2099-01-01T00:00:00.000Z',
  schoolName: null,
  subscription: null,
};
const ACTIVE_RESPONSE = { state: 'active', entitlementStatus: { ...FREE_STATUS, grants: [GRANT] } };

const createPurchase = () => ({ purchaseToken: 'token', finishPurchase: jest.fn().mockResolvedValue(undefined) });

async function buyMonthlyPlan(storeResult, serverResponse?) {
  const ports = createFakePorts();
  ports.api.setHandler('GET /v1/entitlements', () => FREE_STATUS);
  if (serverResponse) ports.api.setHandler('POST /v1/purchases', () => serverResponse);
  ports.billing.requestPurchase.mockResolvedValue(storeResult);
  await renderApp('/premium', { ports });
  await fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await fireEvent.press(screen.getByRole('button', { name: 'Subscribe for ₹149 a month' }));
  return ports;
}

it('does not offer unlimited chat where chat is restricted', async () => {
  await renderApp('/premium', { account: { countryCode: 'US', subdivisionCode: 'US-IL' } });
  await screen.findByText('Chat is off where you live, with or without Premium.');
  expect(screen.queryByText('Unlimited chat')).toBeNull();
});

describe('checkout', () => {
  it('finishes a purchase that the server verified', async () => {
    const purchase = createPurchase();
    await buyMonthlyPlan(purchase, ACTIVE_RESPONSE);
    await screen.findByText('Premium is on');
    expect(purchase.finishPurchase).toHaveBeenCalledTimes(1);
  });

  it('does not finish a purchase while the server is unreachable', async () => {
    const purchase = createPurchase();
    await buyMonthlyPlan(purchase);
    await screen.findByText(/couldn’t confirm your purchase/);
    expect(purchase.finishPurchase).not.toHaveBeenCalled();
  });

  it('does not finish a purchase whose payment is pending', async () => {
    const purchase = createPurchase();
    await buyMonthlyPlan(purchase, { state: 'pending', entitlementStatus: FREE_STATUS });
    await screen.findByText('Waiting for approval');
    expect(purchase.finishPurchase).not.toHaveBeenCalled();
  });

  it('turns Premium on when a parent approves an Ask to Buy request', async () => {
    const { billing } = await buyMonthlyPlan('awaiting_approval', ACTIVE_RESPONSE);
    await screen.findByText('Waiting for approval');
    const [listener] = billing.subscribeToPurchases.mock.lastCall;
    await act(() => listener(createPurchase()));
    expect(await screen.findByText('Premium is on')).toBeOnTheScreen();
  });
});
