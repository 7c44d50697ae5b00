import { ApiError } from '../../apps/mobile/src/data/api/api-error.ts';
import { createSyncEngine } from '../../apps/mobile/src/data/sync/sync-engine.ts';
import {
  listEntryTexts,
  ObservedStorage,
  openStore,
  saveEntry,
} from '../../apps/mobile/test/logic/records/record-fixtures.ts';

export const PUSH_ROUTE = 'POST /v1/sync/push';

export function failOffline() {
  throw new ApiError('network_unavailable', 'The test dropped the connection');
}

/** The phone's real record store and sync engine, connected to the real server through inject. */
export class TestDevice {
  storage = new ObservedStorage();
  clockOffsetMs = 0;
  exchanges = [];

  constructor(server, client) {
    this.client = client;
    this.clock = {
      getCurrentTime: () => new Date(server.clock.getCurrentTime().getTime() + this.clockOffsetMs),
      getTimeZone: () => 'Asia/Kolkata',
    };
    this.restartApp();
  }

  restartApp() {
    this.storage.remainingWriteCount = Infinity;
    this.store = openStore(this.storage, this.clock, this.client.userId);
    this.engine = createSyncEngine({
      recordStore: this.store,
      storage: this.storage,
      apiClient: { request: (route, input) => this.sendRequest(route, input) },
      stepsBeforeRecords: [],
      stepsAfterRecords: [],
    });
  }

  async sendRequest(route, input) {
    const response = await this.client.request(route, input).catch((error) => {
      throw new ApiError(error.code, error.message);
    });
    this.exchanges.push({ route, input, response });
    const interceptResponse = this.responseInterceptors.shift();
    await interceptResponse?.();
    return response;
  }

  /** The nth interceptor runs after the server has handled the nth request, before the phone sees the response. */
  async syncWithInterceptors(...responseInterceptors) {
    this.responseInterceptors = responseInterceptors;
    await this.engine.syncNow();
  }

  async runSync() {
    await this.syncWithInterceptors();
    const { errorCode } = this.engine.activity.getState();
    if (errorCode !== null) throw new Error(`Sync failed with errorCode=${errorCode}`);
  }

  saveEntry(text, fields) {
    return saveEntry(this.store, text, fields).id;
  }

  listTexts(filter) {
    return listEntryTexts(this.store, filter);
  }
}

export async function createDevices(server, deviceCount) {
  const client = await server.createUser();
  return Array.from({ length: deviceCount }, () => new TestDevice(server, client));
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

/** Returns a function that restores the user's rows to their present state, as an operator restores a backup. */
export async function createServerBackup(server, userId) {
  const { database } = server;
  const rows = await database.selectFrom('syncRecords').selectAll().where('scopeId', '=', userId).execute();
  const lastSequence = Math.max(0, ...rows.map(({ sequence }) => sequence));
  return async () => {
    await database.deleteFrom('syncRecords').where('scopeId', '=', userId).execute();
    for (const { scopeId, ...row } of rows) await database.insertInto('syncRecords').values(row).execute();
    await database.updateTable('syncCounters').set({ lastSequence }).where('scopeId', '=', userId).execute();
    await server.runAdminCommand('finish-restore');
  };
}
