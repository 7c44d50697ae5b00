import type { DeviceSession } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { DEMO_ACCOUNTS } from '../src/seed/demo-accounts.ts';
import { startDevServer } from '../src/start-dev-server.ts';

const options = { databaseNamePrefix: `${process.env.TEST_DATABASE_PREFIX}dev`, shouldSeed: true };
let devServer = await startDevServer(options);
afterAll(() => devServer.stop({ shouldDropDatabases: true }));

async function postJson(url: string, body: object) {
  const headers = { 'content-type': 'application/json' };
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}

const createAccount = (body = {}): Promise<DeviceSession> => postJson(`${devServer.inboxUrl}/api/accounts`, body);
const createSession = (email: string): Promise<DeviceSession> =>
  postJson(`${devServer.inboxUrl}/api/sessions`, { email });
const readInbox = async (path: string) => (await fetch(devServer.inboxUrl + path)).text();

async function requestCode(email: string) {
  await postJson(`${devServer.apiUrlByRegion.in}/v1/auth/code`, { email, language: 'en' });
  const [message] = JSON.parse(await readInbox(`/api/messages?to=${email}`));
  return /\d{6}/.exec(message.text)?.[0];
}

/** Resolves to the aria-checked value of the account's Premium switch on the resulting page. */
async function changePremium(email: string, operation: string) {
  const body = new URLSearchParams({ email, name: 'premium', operation });
  const page = await fetch(`${devServer.inboxUrl}/accounts/entitlements`, { method: 'POST', body });
  return new RegExp(`aria-label="${email}".*?aria-checked="(\\w+)"`, 's').exec(await page.text())?.[1];
}

describe('dev server', () => {
  it.each(Object.values(DEMO_ACCOUNTS))('signs $email in with a code that arrives over SMTP', async ({ email }) => {
    const body = { email, code: await requestCode(email), deviceName: 'Phone' };
    const result = await postJson(`${devServer.apiUrlByRegion.in}/v1/auth/sign-in`, body);
    expect(result).toMatchObject({ status: 'signed_in', account: { email, state: 'active' } });
  });

  it('allows the preview to read a refusal across origins', async () => {
    const response = await fetch(`${devServer.apiUrlByRegion.eu}/v1/account`, {
      headers: { origin: 'http://localhost' },
    });
    expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([401, '*']);
  });

  it('accepts a session only in the region of its country', async () => {
    const { tokens } = await createAccount({ countryCode: 'DE' });
    const headers = { authorization: `Bearer ${tokens.accessToken}` };
    const getStatus = async (apiUrl: string) => (await fetch(`${apiUrl}/v1/account`, { headers })).status;
    const { eu, us } = devServer.apiUrlByRegion;
    expect({ eu: await getStatus(eu), us: await getStatus(us) }).toEqual({ eu: 200, us: 401 });
  });

  it('keeps accounts across a restart', async () => {
    const { account } = await createSession('student@example.test');
    await devServer.stop();
    devServer = await startDevServer(options);
    expect(await createSession('student@example.test')).toMatchObject({ account });
  });
});

describe('dev inbox', () => {
  it('creates Meera, active and in India, by default', async () => {
    const { account } = await createAccount();
    expect(account).toMatchObject({ displayName: 'Meera', role: 'youth', state: 'active', countryCode: 'IN' });
  });

  it('shows a sign-in code on its page', async () => {
    const code = await requestCode('reader@example.test');
    expect(await readInbox('/')).toContain(`<span class="badge">${code}</span>`);
  });

  it('shows markup in a name as text', async () => {
    await createAccount({ displayName: '<b>Ravi</b>' });
    expect(await readInbox('/accounts')).toContain('&lt;b&gt;Ravi&lt;/b&gt;');
  });

  it('grants an entitlement', async () => {
    const { account } = await createAccount();
    expect(await changePremium(account.email, 'grant')).toBe('true');
  });

  it('revokes an entitlement', async () => {
    const { account } = await createAccount({ entitlements: ['premium'] });
    expect(await changePremium(account.email, 'revoke')).toBe('false');
  });
});
