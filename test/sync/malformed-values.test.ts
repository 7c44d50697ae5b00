import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { createDevices, createServerBackup, failOffline, syncInOrder } from './test-device.ts';

const server = await createTestServer();
afterAll(server.close);

let phone, tablet, id;

beforeEach(async () => {
  [phone, tablet] = await createDevices(server, 2);
  id = phone.saveEntry('original');
  await phone.runSync();
});

function corruptValue(keyPart) {
  const storageKey = phone.storage.listKeys().find((key) => key.includes(keyPart));
  phone.storage.setString(storageKey, '{"truncated');
  return storageKey;
}

function corruptAndReadEntry() {
  corruptValue(id);
  expect(() => phone.listTexts()).toThrow('malformed value');
}

describe('a malformed synced record', () => {
  it("is replaced with the server's copy", async () => {
    corruptAndReadEntry();
    await phone.runSync();
    expect(phone.listTexts()).toEqual(['original']);
  });

  it('returns after a lost connection and a restart during its replacement', async () => {
    corruptAndReadEntry();
    await phone.syncWithInterceptors(undefined, failOffline);
    phone.restartApp();
    await phone.runSync();
    expect(phone.listTexts()).toEqual(['original']);
  });

  it('does not stop the requeue after a server restore', async () => {
    const restoreBackup = await createServerBackup(server, phone.client.userId);
    phone.saveEntry('after the backup');
    await phone.runSync();
    await restoreBackup();
    corruptValue(id);
    await syncInOrder(phone, tablet);
    expect(tablet.listTexts().sort()).toEqual(['after the backup', 'original']);
  });
});

describe('a malformed unsynced record', () => {
  beforeEach(() => void phone.saveEntry('edited', { id }));

  it('stays in storage until the user discards it', async () => {
    const storageKey = corruptValue(id);
    await phone.runSync();
    expect(phone.storage.getString(storageKey)).toBe('{"truncated');
  });

  it('is counted after a sync', async () => {
    corruptValue(id);
    await phone.runSync();
    expect(phone.store.repair.countUnsynced()).toBe(1);
  });

  it("is replaced with the server's copy once discarded", async () => {
    corruptAndReadEntry();
    phone.store.repair.discardUnsynced();
    await phone.runSync();
    expect(phone.listTexts()).toEqual(['original']);
  });
});

describe('a malformed checkpoint', () => {
  it('does not stop a pull', async () => {
    tablet.saveEntry('from the tablet');
    corruptValue('sync/checkpoint');
    await syncInOrder(tablet, phone);
    expect(phone.listTexts().sort()).toEqual(['from the tablet', 'original']);
  });
});
