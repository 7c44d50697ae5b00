import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  createJournalEntry,
  type AlertList,
  type Attachment,
  type ChatMessageUpdate,
  type PullResponse,
  type PushResponse,
  type SyncRecord,
} from '@wellness/domain';
import { createReport, generatePhoneNumber } from '../../../apps/server/test/contacts/alert-samples.ts';
import type { RequestBody } from './http-client.ts';

export interface RemoteUser {
  userId: string;
  request<Result = unknown>(route: string, body?: RequestBody): Promise<Result>;
}

export const PHOTO_BYTES = Buffer.concat([Buffer.of(0xff, 0xd8, 0xff), randomBytes(200_000)]);
const PHOTO_FIELDS = {
  kind: 'photo',
  byteCount: PHOTO_BYTES.length,
  sha256: createHash('sha256').update(PHOTO_BYTES).digest('hex'),
  width: 1600,
  height: 1200,
  caption: '',
} as const;

export function createEntryRecord(authorId: string, text = 'Dear diary', attachments: Attachment[] = []): SyncRecord {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    type: 'journal_entry',
    bookId: null,
    authorId,
    state: 'live',
    revisionOf: null,
    localDate: createdAt.slice(0, 10),
    createdAt,
    updatedAt: createdAt,
    version: { a1b2c3d4: 1 },
    data: createJournalEntry(text, { attachments }),
  };
}

export function assertAccepted({ results }: PushResponse) {
  const failure = results.find(({ status }) => status !== 'accepted');
  if (failure) throw new Error(`A pushed record has result=${JSON.stringify(failure)}`);
}

export async function pushRecords(user: RemoteUser, records: SyncRecord[]) {
  assertAccepted(await user.request<PushResponse>('POST /v1/sync/push', { records }));
}

export async function pullAllRecords(user: RemoteUser, cursor = {}): Promise<SyncRecord[]> {
  const page = await user.request<PullResponse>('POST /v1/sync/pull', { cursor });
  return page.hasMore ? [...page.records, ...(await pullAllRecords(user, page.cursor))] : page.records;
}

export async function pushEntryWithPhoto(user: RemoteUser) {
  const id = randomUUID();
  await pushRecords(user, [createEntryRecord(user.userId, 'A photo', [{ ...PHOTO_FIELDS, id }])]);
  return {
    uploadPhoto: () => user.request(`PUT /v1/attachments/${id}`, PHOTO_BYTES),
    downloadPhoto: () => user.request<Buffer>(`GET /v1/attachments/${id}?authorId=${user.userId}`),
  };
}

/** Resolves to the last event of the stream. */
export async function sendChatMessage(user: RemoteUser, text = 'physics is on monday', id: string = randomUUID()) {
  const stream = await user.request<Buffer>('POST /v1/chat/messages', { id, text });
  return JSON.parse(stream.toString().trim().split('\n').at(-1) ?? '') as ChatMessageUpdate;
}

/** A second call for user replaces the contact. */
export async function addContact(user: RemoteUser, { autoNotify = true } = {}) {
  const [contactId, phoneNumber] = [user.userId, generatePhoneNumber()];
  await user.request(`PUT /v1/contacts/${contactId}`, { name: 'Amma', phoneNumber, language: 'en', autoNotify });
  return {
    phoneNumber,
    sendAlert: (id = randomUUID()) => user.request<AlertList>('POST /v1/alerts', { id, contactId }),
  };
}

export function reportCrisisEvent(user: RemoteUser) {
  const report = createReport(new Date());
  return user.request<AlertList>('POST /v1/crisis-events', { reports: [report], sentAt: report.createdAt });
}

export async function listAlertStatuses(user: RemoteUser) {
  return (await user.request<AlertList>('GET /v1/alerts')).alerts.map(({ status }) => status);
}
