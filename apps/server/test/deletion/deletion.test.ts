import { DAY_MS } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { createUserWithPin, getLatestCode, PIN, WRONG_PIN } from '../app-lock/pin-fixtures.ts';
import { advanceAlertQueue, createUserWithContact } from '../contacts/alert-fixtures.ts';
import { createAuthFlow, generateEmail } from '../support/auth-flow.ts';
import { createFamilyFlow, getAccountState } from '../support/family-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
const { signInByEmail } = createAuthFlow(server);
const { createFamily, createPendingChild } = createFamilyFlow(server);
afterAll(server.close);

const deleteInApp = (user, mode = 'delete') => user.request('POST /v1/account/deletion', { body: { mode, pin: null } });

async function restoreAccount({ account }) {
  return (await server.signIn(account)).request('POST /v1/account/restoration', { body: { pin: null } });
}

async function submitStep(step, fields) {
  return (await server.signedOutClient.submitForm(`/delete-account/${step}`, { language: 'en', ...fields })).body;
}

async function submitEmailAndCode(email) {
  await submitStep('email', { email });
  return submitStep('code', { email, code: getLatestCode(server, email) });
}

async function deleteOnWeb({ account }, fields = {}) {
  const token = /name="token" value="(.+?)"/.exec(await submitEmailAndCode(account.email))[1];
  return submitStep('confirmation', { token, mode: 'delete', ...fields });
}

describe.each([
  ['in the app', deleteInApp],
  ['on the web', deleteOnWeb],
])('deleting %s', (_name, deleteAccount) => {
  it('signs out every device', async () => {
    const user = await server.createUser();
    const otherDevice = await server.signIn(user.account);
    await deleteAccount(user);
    await expect(otherDevice.request('GET /v1/account')).rejects.toMatchObject({ code: 'session_ended' });
  });

  it('cancels a scheduled alert, even if the account is restored before it is due', async () => {
    const user = await createUserWithContact(server);
    await user.sendReport();
    await deleteAccount(user);
    await restoreAccount(user);
    await advanceAlertQueue(server);
    expect(user.listTexts()).toEqual([]);
  });

  it("returns a parent's child to pending_consent", async () => {
    const { parent, child } = await createFamily();
    await deleteAccount(parent);
    expect(await getAccountState(child)).toBe('pending_consent');
  });

  it('works while consent is pending', async () => {
    const child = await createPendingChild();
    await deleteAccount(child);
    expect((await signInByEmail(child.account.email)).account.state).toBe('deleted');
  });
});

describe('an account with a PIN', () => {
  it.each(['delete', 'erase'])('needs it for mode=%s', async (mode) => {
    await expect(deleteInApp(await createUserWithPin(server), mode)).rejects.toMatchObject({ code: 'pin_required' });
  });

  it.each([{}, { pin: WRONG_PIN }])('stays active after a web deletion with %j', async (fields) => {
    const user = await createUserWithPin(server);
    await deleteOnWeb(user, fields);
    expect(await getAccountState(user)).toBe('active');
  });

  it('needs it to restore', async () => {
    const user = await createUserWithPin(server);
    await deleteOnWeb(user, { pin: PIN });
    await expect(restoreAccount(user)).rejects.toMatchObject({ code: 'pin_required' });
  });

  it('is erased on the web with it', async () => {
    const user = await createUserWithPin(server);
    await deleteOnWeb(user, { pin: PIN, mode: 'erase' });
    expect((await signInByEmail(user.account.email)).status).toBe('no_account');
  });
});

describe('a deleted account', () => {
  it('is restored on day 29', async () => {
    const user = await server.createUser({ state: 'deleted' });
    server.clock.advanceTime(29 * DAY_MS);
    expect((await restoreAccount(user)).state).toBe('active');
  });

  it('is not restored on day 30', async () => {
    const user = await server.createUser({ state: 'deleted' });
    server.clock.advanceTime(30 * DAY_MS);
    await expect(restoreAccount(user)).rejects.toMatchObject({ code: 'restore_deadline_passed' });
  });

  it('is gone at sign-in on day 30, before the purge job runs', async () => {
    const user = await server.createUser({ state: 'deleted' });
    server.clock.advanceTime(30 * DAY_MS);
    expect((await signInByEmail(user.account.email)).status).toBe('no_account');
  });

  it('keeps its deadline when it is deleted again', async () => {
    const user = await server.createUser({ state: 'deleted' });
    server.clock.advanceTime(DAY_MS);
    await deleteOnWeb(user);
    expect((await signInByEmail(user.account.email)).account.deletedAt).toBe(user.account.deletedAt);
  });

  it('gains no parental consent by being restored', async () => {
    const child = await createPendingChild();
    await deleteInApp(child);
    expect((await restoreAccount(child)).state).toBe('pending_consent');
  });
});

describe('the deletion page', () => {
  it('does not reveal whether an address has an account before its code', async () => {
    expect(await submitStep('email', { email: generateEmail() })).toContain('Check your inbox');
  });

  it('says so after the code when there is no account', async () => {
    expect(await submitEmailAndCode(generateEmail())).toContain('No account here');
  });

  it('refuses a wrong code', async () => {
    const { account } = await server.createUser();
    expect(await submitStep('code', { email: account.email, code: '482913' })).toContain('That code doesn’t match');
  });

  it('keeps an invalid address in the field as text', async () => {
    expect(await submitStep('email', { email: '<b>meera' })).toContain('value="&lt;b&gt;meera"');
  });
});
