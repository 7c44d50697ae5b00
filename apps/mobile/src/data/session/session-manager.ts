import type { Account, AccountChanges, DeviceSession, Region } from '@wellness/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CorePorts } from '../../ports/core-ports';
import type { KeyValueStorage } from '../../ports/key-value-storage';
import { createApiClient, type ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-error';
import { createAuthenticatedTransport } from '../api/authenticated-transport';
import { createTransport } from '../api/transport';
import { clearSecretsOnFirstLaunch, deleteAccountStorage, openAccountStorage } from './account-storage';
import { countLocalOnlyItems, type AccountServices, type SessionState } from './session-state';

interface Dependencies {
  ports: CorePorts;
  apiUrlByRegion: Record<Region, string>;
  deviceStorage: KeyValueStorage;
  createAccountServices: (base: Pick<AccountServices, 'userId' | 'storage' | 'apiClient'>) => AccountServices;
  /** Runs whenever a session closes, whether or not the account's data stays on the phone. */
  onSessionClosed: () => Promise<void>;
  removeAccountFiles: (userId: string) => Promise<void>;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Opens the stored session without the network. After a failed read it writes nothing and can be called again. */
  restoreSession(): Promise<void>;
  signIn(session: DeviceSession): Promise<void>;
  /** Removes the account's data from this phone, unsynced writing included. The caller warns first. */
  signOut(): Promise<void>;
  /** Stores an account that a request returned. */
  saveAccount(account: Account): Promise<void>;
  /** Fetches the account, after applying any changes on the server. */
  refreshAccount(changes?: AccountChanges): Promise<void>;
}

export function createSessionManager(dependencies: Dependencies): SessionManager {
  const { ports, apiUrlByRegion, deviceStorage } = dependencies;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  // Each callback compares its own session with this one, so a late response cannot affect the next user.
  let currentSession: DeviceSession | null = null;

  async function updateSession(session: DeviceSession | null, changes: Partial<DeviceSession>): Promise<void> {
    if (session === null) return;
    Object.assign(session, changes);
    const state = store.getState();
    if (session !== currentSession || state.status !== 'signed_in') return;
    if (JSON.stringify(state.account) !== JSON.stringify(session.account)) {
      store.setState({ ...state, account: session.account }, true);
    }
    await ports.secretStore.setSecret('session', JSON.stringify(session));
  }

  async function closeSession(reason: 'sign_out' | 'session_ended' | 'session_lost'): Promise<void> {
    const userId = currentSession?.account.id;
    const state = store.getState();
    const accountServices = state.status === 'signed_in' ? state.accountServices : null;
    const wasEndedByServer = reason !== 'sign_out';
    const hasLocalOnlyItems = () => accountServices === null || countLocalOnlyItems(accountServices) > 0;
    const shouldKeepData = reason === 'session_lost' || (wasEndedByServer && hasLocalOnlyItems());

    currentSession = null;
    accountServices?.syncEngine.stop();
    store.setState({ status: 'signed_out', wasEndedByServer }, true);
    await ports.secretStore.deleteSecret('session');
    if (userId !== undefined && !shouldKeepData) {
      await deleteAccountStorage(ports, userId);
      await dependencies.removeAccountFiles(userId);
    }
    await dependencies.onSessionClosed();
  }

  function handleRequestError(session: DeviceSession, error: unknown): void {
    if (session !== currentSession) return;
    if (hasErrorCode(error, 'session_ended')) void closeSession('session_ended');
    if (hasErrorCode(error, 'session_lost')) void closeSession('session_lost');
    const isStateOutdated =
      hasErrorCode(error, 'consent_required', 'account_deleted') && session.account.state === 'active';
    // A PIN can be refused because another phone has set or changed it.
    if (isStateOutdated || hasErrorCode(error, 'pin_required', 'pin_wrong')) {
      // After a failure, the next refused request repeats the refresh.
      refreshAccount().catch(() => undefined);
    }
  }

  function createSessionApiClient(session: DeviceSession): ApiClient {
    const transport = createAuthenticatedTransport({
      transport: createTransport(apiUrlByRegion[session.account.region], ports.fetch),
      getTokens: () => session.tokens,
      saveTokens: (tokens) => updateSession(session, { tokens }),
      onError: (error) => handleRequestError(session, error),
    });
    return createApiClient(transport);
  }

  async function restoreSession(): Promise<void> {
    try {
      await clearSecretsOnFirstLaunch(ports, deviceStorage);
      const sessionJson = await ports.secretStore.getSecret('session');
      if (sessionJson === null) return store.setState({ status: 'signed_out', wasEndedByServer: false }, true);

      const session = JSON.parse(sessionJson) as DeviceSession;
      currentSession = session;
      const accountServices = dependencies.createAccountServices({
        userId: session.account.id,
        storage: await openAccountStorage(ports, session.account.id),
        apiClient: createSessionApiClient(session),
      });
      store.setState({ status: 'signed_in', account: session.account, accountServices }, true);
    } catch {
      store.setState({ status: 'storage_failed' }, true);
    }
  }

  async function refreshAccount(changes?: AccountChanges): Promise<void> {
    const session = currentSession;
    const state = store.getState();
    if (state.status !== 'signed_in') return;
    const { apiClient } = state.accountServices;
    const account = await (changes === undefined
      ? apiClient.request('GET /v1/account')
      : apiClient.request('PATCH /v1/account', { body: changes }));
    await updateSession(session, { account });
  }

  return {
    store,
    restoreSession,
    refreshAccount,
    saveAccount: (account) => updateSession(currentSession, { account }),

    async signIn({ tokens, account }) {
      await ports.secretStore.setSecret('session', JSON.stringify({ tokens, account }));
      await restoreSession();
    },

    async signOut() {
      const state = store.getState();
      if (state.status === 'signed_in') {
        // Sign-out must work offline. The tokens are deleted either way, and the server's session then expires.
        state.accountServices.apiClient.request('POST /v1/auth/sign-out').catch(() => undefined);
      }
      await closeSession('sign_out');
    },
  };
}
