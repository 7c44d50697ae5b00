import { randomUUID } from 'node:crypto';
import { ATTACHMENT_QUOTA_BYTE_COUNT, DAY_MS, MINUTE_MS } from '@wellness/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../apps/mobile/src/data/api/api-client.ts';
import { createTransport } from '../../apps/mobile/src/data/api/transport.ts';
import { createSyncEngine } from '../../apps/mobile/src/data/sync/sync-engine.ts';
import { readAttachmentBytes } from '../../apps/mobile/src/features/attachments/attachment-files.ts';
import { createAttachmentSyncStep } from '../../apps/mobile/src/features/attachments/attachment-sync-step.ts';
import { JPEG_BYTES } from '../../apps/mobile/test/fakes/attachments-fakes.ts';
import {
  createPhone,
  listEntries,
  openEditor,
  restartPhone,
} from '../../apps/mobile/test/logic/journal-editor/editor-fixtures.ts';
import { createSharedBook } from '../../apps/server/test/attachments/attachment-fixtures.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

function startSync(phone) {
  const engine = createSyncEngine({
    ...phone,
    stepsBeforeRecords: [],
    stepsAfterRecords: [createAttachmentSyncStep(phone)],
  });
  return { ...phone, engine };
}

function connectPhone(client) {
  const network = { isUploadBlocked: false };
  async function injectRequest(url, { method, headers, body }) {
    if (method === 'PUT' && network.isUploadBlocked) throw new Error('The test dropped the connection');
    const response = await client.inject({ method, url, headers, body: body && Buffer.from(body) });
    return new Response(response.statusCode === 204 ? null : response.rawPayload, { status: response.statusCode });
  }
  const clock = { getCurrentTime: () => server.clock.getCurrentTime(), getTimeZone: () => 'Asia/Kolkata' };
  const apiClient = createApiClient(createTransport('', injectRequest));
  return startSync(createPhone({ userId: client.userId, clock, apiClient, network }));
}

async function savePageWithPhoto(phone, request) {
  const editor = openEditor(phone, request);
  await editor.addPhotos('a.jpg');
  await editor.saveEntry();
  return phone.recordStore.getRecord('journal_entry', editor.owner.id);
}

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.engine.syncNow();
}

const readPhoto = (phone, record) => readAttachmentBytes(phone, record, record.data.attachments[0]);
const countFiles = (phone) => phone.privateFiles.bytesByPath.size;
const corruptFiles = (phone) => phone.privateFiles.bytesByPath.forEach((bytes) => (bytes[20] ^= 1));

let user, phone, secondPhone, record;
beforeEach(async () => {
  user = await server.createUser();
  [phone, secondPhone] = [connectPhone(user), connectPhone(user)];
  record = await savePageWithPhoto(phone);
});

describe('transfer', () => {
  it('downloads nothing until a page is opened', async () => {
    await syncInOrder(phone, secondPhone);
    expect([listEntries(secondPhone).length, countFiles(secondPhone)]).toEqual([1, 0]);
  });

  it('delivers the text while the upload fails', async () => {
    phone.network.isUploadBlocked = true;
    await syncInOrder(phone, secondPhone);
    expect([listEntries(secondPhone).length, phone.engine.countUnsynced()]).toEqual([1, 1]);
  });

  it('retries a failed upload after a restart', async () => {
    phone.network.isUploadBlocked = true;
    await syncInOrder(phone);
    phone.network.isUploadBlocked = false;
    await syncInOrder(startSync(restartPhone(phone)));
    expect(await readPhoto(secondPhone, record)).toEqual(JPEG_BYTES);
  });

  it('uploads a file that was over the quota once there is room', async () => {
    const row = { userId: user.userId, id: randomUUID(), byteCount: ATTACHMENT_QUOTA_BYTE_COUNT, isStored: true };
    await server.database.insertInto('attachments').values(row).execute();
    await syncInOrder(phone);
    await expect(readPhoto(secondPhone, record)).rejects.toMatchObject({ code: 'attachment_not_found' });

    await server.database.deleteFrom('attachments').where('id', '=', row.id).execute();
    await syncInOrder(startSync(restartPhone(phone)));
    expect(await readPhoto(secondPhone, record)).toEqual(JPEG_BYTES);
  });

  it('uploads again a file that the server has lost', async () => {
    await syncInOrder(phone);
    await server.database.deleteFrom('attachments').where('userId', '=', user.userId).execute();
    await syncInOrder(startSync(restartPhone(phone)));
    expect(await readPhoto(secondPhone, record)).toEqual(JPEG_BYTES);
  });

  it('keeps the photo of writing that moves from a book to the personal journal', async () => {
    const { bookId } = await createSharedBook(server, user);
    await syncInOrder(phone);
    await savePageWithPhoto(phone, { bookId });
    await server.database.deleteFrom('bookMembers').where('userId', '=', user.userId).execute();
    await syncInOrder(phone, phone, secondPhone);
    const movedRecord = listEntries(secondPhone).find(({ id }) => id.startsWith('moved.'));
    expect(await readPhoto(secondPhone, movedRecord)).toEqual(JPEG_BYTES);
  });
});

it('uploads the files of other records while one record is unreadable', async () => {
  await syncInOrder(phone);
  phone.storage.setString(
    phone.storage.listKeys().find((key) => key.includes(`/${record.id}/`)),
    '{',
  );
  const restartedPhone = startSync(restartPhone(phone));
  const laterRecord = await savePageWithPhoto(restartedPhone);
  await syncInOrder(restartedPhone);
  expect(await readPhoto(secondPhone, laterRecord)).toEqual(JPEG_BYTES);
});

describe('a corrupt file', () => {
  it('is replaced from the server', async () => {
    await syncInOrder(phone);
    corruptFiles(phone);
    expect(await readPhoto(phone, record)).toEqual(JPEG_BYTES);
  });

  it('is reported when it was the only copy', async () => {
    corruptFiles(phone);
    await expect(readPhoto(phone, record)).rejects.toMatchObject({ name: 'CorruptAttachmentError' });
  });

  it('blocks no later upload', async () => {
    corruptFiles(phone);
    const laterRecord = await savePageWithPhoto(phone);
    await syncInOrder(phone);
    expect(await readPhoto(secondPhone, laterRecord)).toEqual(JPEG_BYTES);
  });

  it('is detected by its hash after a download', async () => {
    await syncInOrder(phone);
    const photo = { ...record.data.attachments[0], sha256: '0'.repeat(64) };
    await expect(readAttachmentBytes(secondPhone, record, photo)).rejects.toThrow('does not match its sha256');
  });
});

describe('collection on the phone', () => {
  beforeEach(() => syncInOrder(phone, secondPhone));

  it('deletes the files of an entry that another device deleted', async () => {
    secondPhone.recordStore.deleteForever(record.id);
    await syncInOrder(secondPhone, phone);
    expect(countFiles(phone)).toBe(0);
  });

  it('keeps the files of a trashed entry', async () => {
    phone.recordStore.trashRecord(record.id);
    await syncInOrder(startSync(restartPhone(phone)));
    expect(countFiles(phone)).toBe(1);
  });

  it('keeps the files of a draft for as long as it waits', async () => {
    await openEditor(secondPhone).addPhotos('a.jpg');
    server.clock.advanceTime(10 * DAY_MS);
    await syncInOrder(startSync(restartPhone(secondPhone)));
    expect(countFiles(secondPhone)).toBe(1);
  });

  it('keeps the files of the version that lost a conflict', async () => {
    const editor = openEditor(secondPhone, { entryId: record.id });
    await savePageWithPhoto(phone, { entryId: record.id });
    server.clock.advanceTime(MINUTE_MS);
    editor.typeText('no photos');
    editor.updateAttachments(() => []);
    await editor.saveEntry();
    await syncInOrder(secondPhone, phone, secondPhone);
    const [revision] = secondPhone.recordStore.listRevisions('journal_entry', record.id);
    expect(await readAttachmentBytes(secondPhone, revision, revision.data.attachments[1])).toEqual(JPEG_BYTES);
  });

  it('keeps an image when another entry with the same image is deleted', async () => {
    phone.recordStore.deleteForever((await savePageWithPhoto(phone)).id);
    await syncInOrder(phone);
    expect([...phone.privateFiles.bytesByPath.keys()]).toEqual([`${user.userId}/${record.data.attachments[0].id}`]);
  });
});
