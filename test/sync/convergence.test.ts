import { DAY_MS, getPlainText, MINUTE_MS } from '@wellness/domain';
import * as fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { createDevices, createServerBackup, failOffline, PUSH_ROUTE, syncInOrder } from './test-device.ts';

const ENTRY_IDS = ['entry-1', 'entry-2'];

const server = await createTestServer();
afterAll(server.close);

/** What the user can open: an entry, live or in the trash, and its revisions. */
function listReachableRecords({ store }, id) {
  const entry = store.getRecord('journal_entry', id);
  return entry ? [entry, ...store.listRevisions('journal_entry', id)] : [];
}

function listReachableTexts(device, ids = ENTRY_IDS) {
  return ids.flatMap((id) => listReachableRecords(device, id)).map(({ data }) => getPlainText(data.body));
}

/** A text stays expected until a user who has it on screen replaces or deletes it. */
function saveEdit({ run, device, id }, loadedEntry = device.store.getRecord('journal_entry', id)) {
  const text = `text ${(run.textCount += 1)}`;
  device.saveEntry(text, {
    id,
    localDate: `2027-08-0${1 + (run.textCount % 3)}`,
    baseVersion: loadedEntry?.version ?? {},
  });
  if (loadedEntry) run.expectedTexts.delete(getPlainText(loadedEntry.data.body));
  run.expectedTexts.add(text);
}

const ACTIONS = {
  saveEdit,
  runSync: ({ device }) => device.runSync(),
  async editAcrossSync(step) {
    const loadedEntry = step.device.store.getRecord('journal_entry', step.id);
    await step.device.runSync();
    saveEdit(step, loadedEntry);
  },
  editDuringRequest: (step) => step.device.syncWithInterceptors(() => saveEdit(step)),
  toggleTrash({ device: { store }, id }) {
    const state = store.findKey(id)?.state;
    if (state === 'live') store.trashRecord(id);
    if (state === 'trashed') store.restoreFromTrash(id);
  },
  deleteForever({ run, device, id }) {
    for (const text of listReachableTexts(device, [id])) run.expectedTexts.delete(text);
    device.store.deleteForever(id);
  },
  restoreRevision({ device, id }) {
    const [, revision] = listReachableRecords(device, id);
    if (revision) device.store.restoreRevision(revision.id);
  },
  loseFirstResponse: ({ device }) => device.syncWithInterceptors(failOffline),
  loseSecondResponse: ({ device }) => device.syncWithInterceptors(undefined, failOffline),
  async repeatOldPush({ device, amount }) {
    const push = device.exchanges.filter(({ route }) => route === PUSH_ROUTE).at(-1 - amount);
    if (push) await device.client.request(PUSH_ROUTE, push.input);
  },
  async crashDuringSync({ device, amount }) {
    device.storage.remainingWriteCount = amount;
    await device.syncWithInterceptors();
    device.restartApp();
  },
  restartApp: ({ device }) => device.restartApp(),
  skewClock: ({ device, amount }) => void (device.clockOffsetMs = (amount - 2) * DAY_MS),
  async backUpServer({ run, device }) {
    run.restoreBackup = await createServerBackup(server, device.client.userId);
  },
  restoreServer: ({ run }) => run.restoreBackup?.(),
};

const stepArbitrary = fc.record({
  action: fc.oneof(fc.constantFrom('saveEdit', 'runSync'), {
    arbitrary: fc.constantFrom(...Object.keys(ACTIONS)),
    weight: 2,
  }),
  deviceIndex: fc.integer({ min: 0, max: 2 }),
  id: fc.constantFrom(...ENTRY_IDS),
  amount: fc.integer({ min: 0, max: 4 }),
});

async function runSteps(steps) {
  const devices = await createDevices(server, 3);
  const run = { textCount: 0, expectedTexts: new Set() };
  for (const step of steps) {
    server.clock.advanceTime(MINUTE_MS);
    await ACTIONS[step.action]({ ...step, run, device: devices[step.deviceIndex] });
  }
  await syncInOrder(...devices, ...devices);
  return { devices, expectedTexts: [...run.expectedTexts] };
}

function listAllRecords({ store }) {
  return ['live', 'trashed', 'revision'].flatMap((state) => store.listRecords('journal_entry', { state }));
}

it('converges on three devices without losing a saved text', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
    const { devices, expectedTexts } = await runSteps(steps);
    const [firstRecords, ...otherRecords] = devices.map(listAllRecords);
    expect(otherRecords).toEqual([firstRecords, firstRecords]);
    expect(listReachableTexts(devices[0])).toEqual(expect.arrayContaining(expectedTexts));
  });
  await fc.assert(property, { seed: 20_270_108, numRuns: 30 });
});
