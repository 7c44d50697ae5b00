import { randomBytes, randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { createContentCipher } from '../../src/database/content-cipher.ts';
import { runUserTransaction } from '../../src/database/user-transaction.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
const { database, contentCipher, rateLimiter, entitlements, notifier } = server.context;
afterAll(server.close);

const createDataKey = (ownerId = randomUUID()) => contentCipher.createDataKey(database, ownerId);

describe('ContentCipher', () => {
  it('decrypts on another replica after a master key version is added', async () => {
    const ownerId = randomUUID();
    const encrypted = (await createDataKey(ownerId)).encryptJson('row', { text: 'नमस्ते 🙂' });
    const masterKeyByVersion = new Map([...server.config.masterKeyByVersion, [2, randomBytes(32)]]);
    const dataKey = await createContentCipher({ ...server.config, masterKeyByVersion }).loadDataKey(database, ownerId);
    expect(dataKey.decryptJson('row', encrypted)).toEqual({ text: 'नमस्ते 🙂' });
  });

  it('encrypts equal texts differently', async () => {
    const dataKey = await createDataKey();
    expect(dataKey.encryptText('row', 'sad')).not.toEqual(dataKey.encryptText('row', 'sad'));
  });

  it('refuses a value that was copied from another row', async () => {
    const dataKey = await createDataKey();
    expect(() => dataKey.decryptText('other row', dataKey.encryptText('row', 'text'))).toThrow('authenticate');
  });

  it('refuses a value of another owner', async () => {
    const [dataKey, otherDataKey] = await Promise.all([createDataKey(), createDataKey()]);
    expect(() => otherDataKey.decryptText('row', dataKey.encryptText('row', 'text'))).toThrow('authenticate');
  });

  it('loses a key that it loaded earlier once its user is deleted', async () => {
    const { userId } = await server.createUser();
    await contentCipher.loadDataKey(database, userId);
    await database.deleteFrom('users').where('id', '=', userId).execute();
    await expect(contentCipher.loadDataKey(database, userId)).rejects.toThrow('No data key');
  });
});

describe('RateLimiter', () => {
  const limit = { name: 'example', maxCount: 3, windowMs: MINUTE_MS };

  async function countAdmitted(key: string, requestCount: number) {
    const requests = Array.from({ length: requestCount }, () => rateLimiter.consumeQuota(database, limit, key));
    return (await Promise.allSettled(requests)).filter(({ status }) => status === 'fulfilled').length;
  }

  it('admits exactly maxCount of concurrent requests for each key', async () => {
    expect(await Promise.all([countAdmitted('a', 10), countAdmitted('b', 10)])).toEqual([3, 3]);
  });

  it('admits maxCount again in the next window', async () => {
    await countAdmitted('c', 5);
    server.clock.advanceTime(MINUTE_MS);
    expect(await countAdmitted('c', 5)).toBe(3);
  });

  it('reports the time left in the window', async () => {
    await countAdmitted('d', 3);
    server.clock.advanceTime(20_000);
    const request = runUserTransaction(database, randomUUID(), (transaction) =>
      rateLimiter.consumeQuota(transaction, limit, 'd'),
    );
    await expect(request).rejects.toMatchObject({ code: 'rate_limited', retryAfterSeconds: 40 });
  });
});

describe('Entitlements', () => {
  async function grantPremium(overrides = {}) {
    const { userId } = await server.createUser();
    const expiresAt = new Date(server.clock.getCurrentTime().getTime() + MINUTE_MS);
    const grant = { userId, name: 'premium', source: 'school', sourceId: randomUUID(), ...overrides, expiresAt };
    await entitlements.grantEntitlement(database, grant);
    return grant;
  }

  it.each([
    ['premium', true],
    ['shared_journals', false],
  ])('after a grant of premium, reports %s as %s', async (name, expected) => {
    expect(await entitlements.hasEntitlement(database, (await grantPremium()).userId, name)).toBe(expected);
  });

  it('ends a grant at expiresAt', async () => {
    const { userId } = await grantPremium();
    server.clock.advanceTime(MINUTE_MS);
    expect(await entitlements.hasEntitlement(database, userId, 'premium')).toBe(false);
  });

  it('renews a grant that is repeated', async () => {
    const grant = await grantPremium();
    server.clock.advanceTime(MINUTE_MS);
    await grantPremium(grant);
    expect(await entitlements.hasEntitlement(database, grant.userId, 'premium')).toBe(true);
  });

  it('revokes the grants of one sourceId only', async () => {
    const grants = [await grantPremium(), await grantPremium()];
    await entitlements.revokeEntitlement(database, { source: 'school', sourceId: grants[0].sourceId });
    const results = grants.map(({ userId }) => entitlements.hasEntitlement(database, userId, 'premium'));
    expect(await Promise.all(results)).toEqual([false, true]);
  });
});

describe('Notifier', () => {
  it("stores an item from the sender's transaction that only the recipient can read", async () => {
    const [sender, recipient] = await Promise.all([server.createUser(), server.createUser()]);
    await runUserTransaction(database, sender.userId, (transaction) =>
      notifier.notifyUser(transaction, { userId: recipient.userId, kind: 'parent_note', subjectId: randomUUID() }),
    );
    const listItems = ({ userId }) =>
      runUserTransaction(database, userId, (transaction) =>
        transaction.selectFrom('notifications').select('kind').execute(),
      );
    expect([await listItems(recipient), await listItems(sender)]).toEqual([[{ kind: 'parent_note' }], []]);
  });
});

describe('health checks', () => {
  it.each(['/health/live', '/health/ready'])('answer %s without a session', async (url) => {
    expect((await server.app.inject(url)).json()).toEqual({ status: 'ok' });
  });
});
