import { createJournalEntry } from '@wellness/domain';
import { describe, expect, it, vi } from 'vitest';
import { createRecordStore } from '../../../src/data/records/record-store';
import { createSessionManager } from '../../../src/data/session/session-manager';
import { createSyncEngine } from '../../../src/data/sync/sync-engine';
import { createValueStore, defineValue } from '../../../src/data/values/value-store';
import { createFakeCorePorts } from '../../fakes/core-fakes';
import { createErrorResponse, FAKE_API_URLS } from '../../fakes/fake-api';
import { createSession } from '../../support/create-session';

const ACCOUNT_STORAGE_NAME = `account-${createSession().account.id}`;
const OTHER_USER_ID = '0b8f3c1a-52de-4f6b-8a77-91c4d2e6f305';

async function launchApp(ports = createFakeCorePorts()) {
  const manager = createSessionManager({
    ports,
    apiUrlByRegion: FAKE_API_URLS,
    deviceStorage: ports.storageProvider.openStorage('device'),
    onSessionClosed: async () => {},
    removeAccountFiles: async () => {},
    createAccountServices(base) {
      const recordStore = createRecordStore({ ...ports, ...base });
      const syncEngine = createSyncEngine({
        ...ports,
        ...base,
        recordStore,
        stepsBeforeRecords: [],
        stepsAfterRecords: [],
      });
      return { ...base, recordStore, syncEngine, accountValues: createValueStore(base.storage) };
    },
  });
  await manager.restoreSession();
  const getState = () => manager.store.getState();
  return {
    ports,
    manager,
    getState,
    saveEntry: () =>
      getState().accountServices.recordStore.saveRecord({ type: 'journal_entry', data: createJournalEntry('text') }),
    countEntries: () => getState().accountServices.recordStore.listRecords('journal_entry').length,
  };
}

async function launchSignedInApp() {
  const app = await launchApp();
  await app.manager.signIn(createSession());
  return app;
}

async function endSessionOnServer(app, code = 'session_ended') {
  app.ports.api.setHandler('GET /v1/account', () => createErrorResponse(code));
  await app.manager.refreshAccount().catch(() => undefined);
  await vi.waitUntil(() => !app.ports.secretStore.secretByName.has('session'));
}

function expireAccessToken({ ports: { api } }) {
  api.setHandler('POST /v1/auth/refresh', () => ({ accessToken: 'access-2', refreshToken: 'refresh-2' }));
  api.setHandler('GET /v1/account', ({ headers }) =>
    headers.authorization === 'Bearer access-2' ? createSession().account : createErrorResponse('access_token_invalid'),
  );
}

describe('restoreSession', () => {
  it('opens the stored session offline', async () => {
    const { ports } = await launchSignedInApp();
    expect((await launchApp(ports)).getState().status).toBe('signed_in');
  });

  it('discards a keychain session after a reinstallation', async () => {
    const { ports } = await launchSignedInApp();
    ports.storageProvider.storageByName.clear();
    expect((await launchApp(ports)).getState().status).toBe('signed_out');
  });

  it('reports storage_failed when the encryption key is missing', async () => {
    const { ports } = await launchSignedInApp();
    await ports.secretStore.deleteSecret('storageKeys');
    expect((await launchApp(ports)).getState().status).toBe('storage_failed');
  });

  it('creates no replacement for a missing encryption key', async () => {
    const { ports } = await launchSignedInApp();
    await ports.secretStore.deleteSecret('storageKeys');
    await launchApp(ports);
    expect(await ports.secretStore.getSecret('storageKeys')).toBeNull();
  });

  it('signs in again after a sign-out when the encryption key is malformed', async () => {
    const { ports } = await launchSignedInApp();
    await ports.secretStore.setSecret('storageKeys', '{');
    const { manager, getState } = await launchApp(ports);
    await manager.signOut();
    await manager.signIn(createSession());
    expect(getState().status).toBe('signed_in');
  });

  it('has all 200 entries on the launch after a failed read', async () => {
    const app = await launchSignedInApp();
    for (let index = 0; index < 200; index += 1) app.saveEntry();
    vi.spyOn(app.ports.secretStore, 'getSecret').mockRejectedValueOnce(new Error('Keystore unavailable'));
    await launchApp(app.ports);
    expect((await launchApp(app.ports)).countEntries()).toBe(200);
  });
});

describe('token refresh', () => {
  it('sends one refresh request for concurrent requests', async () => {
    const app = await launchSignedInApp();
    expireAccessToken(app);
    await Promise.all([app.manager.refreshAccount(), app.manager.refreshAccount(), app.manager.refreshAccount()]);
    expect(app.ports.api.listRequests('POST /v1/auth/refresh')).toHaveLength(1);
  });

  it('stores the rotated refresh token', async () => {
    const app = await launchSignedInApp();
    expireAccessToken(app);
    await app.manager.refreshAccount();
    expect(await app.ports.secretStore.getSecret('session')).toContain('refresh-2');
  });

  it('stays signed in when the refresh fails during an outage', async () => {
    const app = await launchSignedInApp();
    expireAccessToken(app);
    app.ports.api.setHandler('POST /v1/auth/refresh', () => new Response('Bad gateway', { status: 502 }));
    await app.manager.refreshAccount().catch(() => undefined);
    expect(app.getState().status).toBe('signed_in');
  });
});

describe('signOut', () => {
  it("removes the account's storage", async () => {
    const app = await launchSignedInApp();
    app.saveEntry();
    await app.manager.signOut();
    expect(app.ports.storageProvider.hasStorage(ACCOUNT_STORAGE_NAME)).toBe(false);
  });
});

describe('a session that the server ended', () => {
  it('keeps unsynced writing for the same user', async () => {
    const app = await launchSignedInApp();
    app.saveEntry();
    await endSessionOnServer(app);
    await app.manager.signIn(createSession());
    expect(app.getState().accountServices.syncEngine.countUnsynced()).toBe(1);
  });

  it('keeps a draft for the same user', async () => {
    const app = await launchSignedInApp();
    const draft = defineValue('draft/chat', '');
    app.getState().accountServices.accountValues.setValue(draft, 'unsent');
    await endSessionOnServer(app);
    await app.manager.signIn(createSession());
    expect(app.getState().accountServices.accountValues.getValue(draft)).toBe('unsent');
  });

  it('shows no writing to another user', async () => {
    const app = await launchSignedInApp();
    app.saveEntry();
    await endSessionOnServer(app);
    await app.manager.signIn(createSession({ id: OTHER_USER_ID }));
    expect(app.countEntries()).toBe(0);
  });

  it('keeps a storage with nothing unsynced when a restored backup lacks the session', async () => {
    const app = await launchSignedInApp();
    await endSessionOnServer(app, 'session_lost');
    expect(app.ports.storageProvider.hasStorage(ACCOUNT_STORAGE_NAME)).toBe(true);
  });

  it('removes a storage that holds nothing unsynced', async () => {
    const app = await launchSignedInApp();
    await endSessionOnServer(app);
    await expect.poll(() => app.ports.storageProvider.hasStorage(ACCOUNT_STORAGE_NAME)).toBe(false);
  });
});
