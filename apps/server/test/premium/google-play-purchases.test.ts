import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createPurchaseVerifier } from '../../src/adapters/purchase-verifier/create-purchase-verifier.ts';
import { REFRESH_QUEUE } from '../../src/features/premium/subscription-service.ts';
import { createTestServer } from '../support/test-server.ts';
import { startGooglePlayMock } from './google-play-mock.ts';
import { createPremiumFixtures } from './premium-fixtures.ts';

const PENDING = { state: 'PENDING', expiryTime: undefined };

const googlePlay = await startGooglePlayMock();
const server = await createTestServer({ ports: { purchaseVerifier: createPurchaseVerifier(googlePlay.environment) } });
const { getTimeInDays, submitPurchase, hasEntitlement, listUserGrants, pollAfterDays, deleteSubscriptions } =
  createPremiumFixtures(server);
afterEach(deleteSubscriptions);
afterAll(() => Promise.all([server.close(), googlePlay.stop()]));

async function createSubscriber(fields = {}, accountOptions = {}) {
  const user = await server.createUser(accountOptions);
  const purchase = googlePlay.createPurchase({ accountId: user.userId, expiryTime: getTimeInDays(30), ...fields });
  return { user, ...purchase, response: await submitPurchase(user, purchase.proof) };
}

describe('Google Play verification', () => {
  it.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
    ['PENDING_PURCHASE_CANCELED', false],
  ])('in state %s, reports Premium as %s', async (state, expected) => {
    expect(await hasEntitlement((await createSubscriber({ state })).user)).toBe(expected);
  });

  it('grants the add-on to a parent', async () => {
    const { user } = await createSubscriber({ productId: 'shared_journals_monthly' }, { role: 'parent' });
    expect(await listUserGrants(user)).toMatchObject([{ name: 'shared_journals' }]);
  });

  it.each(['altered-token', '..', 'a/../b?c', '\ud800'])('refuses the token %j', async (purchaseToken) => {
    const request = submitPurchase(await server.createUser(), { store: 'google_play', purchaseToken });
    await expect(request).rejects.toMatchObject({ code: 'purchase_invalid' });
  });

  it('refuses a token of another app', async () => {
    await expect(createSubscriber({ packageName: 'test.example.other' })).rejects.toMatchObject({
      code: 'purchase_invalid',
    });
  });

  it('refuses a token that another account replays', async () => {
    const { proof } = await createSubscriber();
    await expect(submitPurchase(await server.createUser(), proof)).rejects.toMatchObject({
      code: 'purchase_owned_by_another_account',
    });
  });

  it('reports an unpaid purchase as pending', async () => {
    expect((await createSubscriber(PENDING)).response.state).toBe('pending');
  });

  it('ends the grant of a replaced subscription', async () => {
    const { user, proof, subscription } = await createSubscriber();
    const replacement = { ...subscription, productId: 'premium_annual', linkedPurchaseToken: proof.purchaseToken };
    await submitPurchase(user, googlePlay.createPurchase(replacement).proof);
    expect(await listUserGrants(user)).toMatchObject([{ subscription: { productId: 'premium_annual' } }]);
  });
});

describe('Google Play jobs', () => {
  it('acknowledges a granted purchase', async () => {
    const { subscription } = await createSubscriber();
    await server.runDueJobs(REFRESH_QUEUE);
    expect(subscription.isAcknowledged).toBe(true);
  });

  it('does not acknowledge a pending purchase', async () => {
    const { subscription } = await createSubscriber(PENDING);
    await pollAfterDays(1);
    expect(subscription.isAcknowledged).toBe(false);
  });

  it('delivers a pending purchase that is paid while the app is closed', async () => {
    const { user, subscription } = await createSubscriber(PENDING);
    await pollAfterDays(1);
    Object.assign(subscription, { state: 'ACTIVE', expiryTime: getTimeInDays(30) });
    await pollAfterDays(1);
    expect([await hasEntitlement(user), subscription.isAcknowledged]).toEqual([true, true]);
  });

  it('ends the grant after a refund with revocation', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.state = 'EXPIRED';
    await pollAfterDays(1);
    expect(await hasEntitlement(user)).toBe(false);
  });

  it('keeps a paid grant when the store stops recognizing its token', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.httpStatus = 404;
    await pollAfterDays(1);
    expect(await hasEntitlement(user)).toBe(true);
  });
});
