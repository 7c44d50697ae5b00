import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createPurchaseVerifier } from '../../src/adapters/purchase-verifier/create-purchase-verifier.ts';
import { createTestServer } from '../support/test-server.ts';
import { startAppStoreMock } from './app-store-mock.ts';
import { createPremiumFixtures } from './premium-fixtures.ts';

const FAMILY_SHARED = {
  productId: 'shared_journals_monthly',
  inAppOwnershipType: 'FAMILY_SHARED',
  appAccountToken: undefined,
};
const OWNERSHIP_ERROR = { code: 'purchase_owned_by_another_account' };

const appStore = await startAppStoreMock();
const server = await createTestServer({ ports: { purchaseVerifier: createPurchaseVerifier(appStore.environment) } });
const { getTimeInDays, submitPurchase, hasEntitlement, listUserGrants, pollAfterDays, deleteSubscriptions } =
  createPremiumFixtures(server);
afterEach(deleteSubscriptions);
afterAll(() => Promise.all([server.close(), appStore.stop()]));

async function createPurchase(fields = {}) {
  const user = await server.createUser();
  const defaults = { appAccountToken: user.userId.toUpperCase(), expiresDate: getTimeInDays(30).getTime() };
  return { user, ...(await appStore.createPurchase({ ...defaults, ...fields })) };
}

async function createSubscriber(fields = {}) {
  const purchase = await createPurchase(fields);
  await submitPurchase(purchase.user, purchase.proof);
  return purchase;
}

describe('App Store verification', () => {
  it('grants Premium for a valid transaction', async () => {
    expect(await hasEntitlement((await createSubscriber()).user)).toBe(true);
  });

  it('refuses a tampered transaction', async () => {
    const { user, proof, subscription } = await createPurchase();
    const payload = Buffer.from(
      JSON.stringify({ ...subscription, signedDate: Date.parse('2027-08-10'), productId: 'premium_annual' }),
    );
    const purchaseToken = proof.purchaseToken.split('.').with(1, payload.toString('base64url')).join('.');
    await expect(submitPurchase(user, { ...proof, purchaseToken })).rejects.toMatchObject({ code: 'purchase_invalid' });
  });

  it.each([
    ['another app', { bundleId: 'test.example.other' }],
    ['an unknown product', { productId: 'coins' }],
    ['the sandbox, which is not configured', { environment: 'Sandbox' }],
  ])('refuses a transaction of %s', async (_description, fields) => {
    await expect(createSubscriber(fields)).rejects.toMatchObject({ code: 'purchase_invalid' });
  });

  it('accepts a sandbox transaction when APP_STORE_SANDBOX_API_URL is set', async () => {
    const { proof } = await createPurchase({ environment: 'Sandbox' });
    const environment = { ...appStore.environment, APP_STORE_SANDBOX_API_URL: appStore.environment.APP_STORE_API_URL };
    expect((await createPurchaseVerifier(environment).app_store.verifyPurchase(proof.purchaseToken)).state).toBe(
      'active',
    );
  });

  it.each([
    ['expired', { status: 2 }],
    ['in billing retry', { status: 3 }],
    ['refunded', { status: 5, revocationDate: 1 }],
  ])('grants nothing for a validly signed transaction that is now %s', async (_description, changes) => {
    const { user, proof, subscription } = await createPurchase();
    Object.assign(subscription, changes);
    expect(await submitPurchase(user, proof)).toMatchObject({ state: 'inactive', entitlementStatus: { grants: [] } });
  });

  it('grants Premium during a billing grace period', async () => {
    const dates = { expiresDate: getTimeInDays(-10).getTime(), gracePeriodExpiresDate: getTimeInDays(6).getTime() };
    expect(await hasEntitlement((await createSubscriber({ status: 4, ...dates })).user)).toBe(true);
  });

  it('grants the add-on for a family-shared transaction', async () => {
    const { user } = await createSubscriber(FAMILY_SHARED);
    expect(await listUserGrants(user)).toMatchObject([
      { name: 'shared_journals', subscription: { isFamilyShared: true } },
    ]);
  });

  it.each([401, 429, 500])('reports status %i as store_unavailable', async (httpStatus) => {
    await expect(createSubscriber({ httpStatus })).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});

describe('ownership', () => {
  it('keeps one grant when the purchaser submits a transaction again', async () => {
    const { user, proof } = await createSubscriber();
    expect((await submitPurchase(user, proof)).entitlementStatus.grants).toHaveLength(1);
  });

  it('refuses a transaction that another account replays', async () => {
    const { proof } = await createSubscriber();
    await expect(submitPurchase(await server.createUser(), proof)).rejects.toMatchObject(OWNERSHIP_ERROR);
  });

  it('refuses a transaction whose purchaser is not in this region', async () => {
    await expect(createSubscriber({ appAccountToken: randomUUID() })).rejects.toMatchObject(OWNERSHIP_ERROR);
  });

  it('gives a family-shared transaction to one of several concurrent accounts', async () => {
    const { proof } = await createPurchase(FAMILY_SHARED);
    const users = await Promise.all([server.createUser(), server.createUser(), server.createUser()]);
    const results = await Promise.allSettled(users.map((user) => submitPurchase(user, proof)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('moves the grant when another account subscribes with the same Apple Account', async () => {
    const { user, proof, subscription } = await createSubscriber();
    const nextUser = await server.createUser();
    subscription.appAccountToken = nextUser.userId;
    await submitPurchase(nextUser, proof);
    expect([await hasEntitlement(user), await hasEntitlement(nextUser)]).toEqual([false, true]);
  });

  it('lets a new account restore the subscription of a purged account', async () => {
    const { user, proof } = await createSubscriber();
    await server.database.deleteFrom('users').where('id', '=', user.userId).execute();
    await pollAfterDays(1);
    const nextUser = await server.createUser();
    await submitPurchase(nextUser, proof);
    await pollAfterDays(1);
    expect(await hasEntitlement(nextUser)).toBe(true);
  });
});

describe('polling', () => {
  it('extends the grant after a renewal', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.expiresDate = getTimeInDays(60).getTime();
    await pollAfterDays(40);
    expect(await hasEntitlement(user)).toBe(true);
  });

  it.each([
    ['a refund', {}, { status: 5, revocationDate: 1 }],
    ['Family Sharing is revoked', FAMILY_SHARED, { status: 5, revocationDate: 1 }],
    ['an account of another region subscribes again', {}, { appAccountToken: randomUUID() }],
  ])('ends the grant after %s', async (_description, fields, changes) => {
    const { user, subscription } = await createSubscriber(fields);
    Object.assign(subscription, changes);
    await pollAfterDays(0.25);
    expect(await listUserGrants(user)).toEqual([]);
  });

  it.each([
    [29, true],
    [30, false],
  ])('on day %i of a cancelled 30-day subscription, reports Premium as %s', async (dayCount, expected) => {
    const { user, subscription } = await createSubscriber();
    subscription.autoRenewStatus = 0;
    await pollAfterDays(dayCount);
    expect(await hasEntitlement(user)).toBe(expected);
  });

  it('keeps a renewing grant through a store outage on the renewal date', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.httpStatus = 500;
    await pollAfterDays(31);
    expect(await hasEntitlement(user)).toBe(true);
  });

  it('deletes a subscription 100 days after it expired', async () => {
    (await createSubscriber()).subscription.status = 2;
    await pollAfterDays(131);
    expect(await server.database.selectFrom('subscriptions').select('id').execute()).toEqual([]);
  });
});

describe('configuration', () => {
  it('has no store without variables', () => {
    expect(createPurchaseVerifier({ APP_STORE_API_URL: '' })).toEqual({});
  });

  it.each([undefined, 'not a certificate'])('names APP_STORE_ROOT_CERTIFICATE when it is %s', (value) => {
    const environment = { ...appStore.environment, APP_STORE_ROOT_CERTIFICATE: value };
    expect(() => createPurchaseVerifier(environment)).toThrow('APP_STORE_ROOT_CERTIFICATE');
  });

  it('lists only the configured store', async () => {
    expect((await (await server.createUser()).request('GET /v1/entitlements')).stores).toEqual(['app_store']);
  });

  it('refuses a purchase of a store that is not configured', async () => {
    const proof = { store: 'google_play', purchaseToken: 'token' };
    await expect(submitPurchase(await server.createUser(), proof)).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});
