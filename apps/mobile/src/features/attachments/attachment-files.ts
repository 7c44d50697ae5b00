import { MINUTE_MS, type AttachmentFile, type RecordMetadata } from '@wellness/domain';
import { ApiError, hasErrorCode } from '../../data/api/api-error';
import type { SyncStepDependencies } from '../../data/session/sync-step-dependencies';
import { defineValue } from '../../data/values/value-store';
import type { Bytes } from '../../ports/attachments-ports';
import { addIndexedFile, findIndexedFile, removeIndexedFile, type IndexedFile } from './file-index';

/** Enough for the largest file at 35 KB/s. */
export const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

/** The account's storage is itself encrypted, with a key in the keychain or keystore. */
const FILE_KEY = defineValue<number[] | null>('attachments/key', null);
const FILE_KEY_BYTE_COUNT = 32;

export type AttachmentDependencies = Pick<
  SyncStepDependencies,
  'userId' | 'accountValues' | 'recordStore' | 'apiClient' | 'privateFiles' | 'fileCipher' | 'random' | 'clock'
>;

/** The record or draft that names an attachment. */
export type AttachmentOwner = Pick<RecordMetadata, 'id' | 'authorId'>;

export class CorruptAttachmentError extends Error {
  override readonly name = 'CorruptAttachmentError';
}

function getOrCreateFileKey({ accountValues, random }: AttachmentDependencies): Bytes {
  const key = accountValues.getValue(FILE_KEY) ?? [...random.generateBytes(FILE_KEY_BYTE_COUNT)];
  accountValues.setValue(FILE_KEY, key);
  return new Uint8Array(key);
}

async function computeSha256({ fileCipher }: AttachmentDependencies, bytes: Bytes): Promise<string> {
  const digest = new Uint8Array(await fileCipher.computeDigest(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function deleteLocalFile(dependencies: AttachmentDependencies, id: string): Promise<void> {
  await dependencies.privateFiles.deleteFile(dependencies.userId, id);
  removeIndexedFile(dependencies.accountValues, id);
}

async function writeLocalFile(
  dependencies: AttachmentDependencies,
  file: Omit<IndexedFile, 'storedAtMs'>,
  bytes: Bytes,
): Promise<void> {
  const { userId, accountValues, privateFiles, fileCipher, clock } = dependencies;
  const encryptedBytes = await fileCipher.encryptBytes(getOrCreateFileKey(dependencies), file.id, bytes);
  addIndexedFile(accountValues, { ...file, storedAtMs: clock.getCurrentTime().getTime() });
  try {
    await privateFiles.writeFile(userId, file.id, encryptedBytes);
  } catch (error) {
    await deleteLocalFile(dependencies, file.id);
    throw error;
  }
}

/** Resolves to null when the file is absent or fails authentication. */
export async function readLocalFile(dependencies: AttachmentDependencies, id: string): Promise<Bytes | null> {
  const encryptedBytes = await dependencies.privateFiles.readFile(dependencies.userId, id);
  if (encryptedBytes === null) return null;
  return dependencies.fileCipher.decryptBytes(getOrCreateFileKey(dependencies), id, encryptedBytes).catch(() => null);
}

/** Every call makes a new file, also for equal bytes, so deleting one entry never affects another. */
export async function storeAttachmentFile(
  dependencies: AttachmentDependencies,
  recordId: string,
  bytes: Bytes,
): Promise<AttachmentFile> {
  const id = dependencies.random.generateId();
  await writeLocalFile(dependencies, { id, recordId, status: 'draft' }, bytes);
  return { id, byteCount: bytes.length, sha256: await computeSha256(dependencies, bytes) };
}

async function downloadFile({ apiClient }: AttachmentDependencies, authorId: string, id: string): Promise<Bytes> {
  const path = `/v1/attachments/${id}?authorId=${authorId}`;
  const response = await apiClient.sendRawRequest({ method: 'GET', path, timeoutMs: TRANSFER_TIMEOUT_MS });
  const buffer = await response.arrayBuffer().catch(() => {
    throw new ApiError('network_unavailable', `The download of id=${id} is incomplete`);
  });
  return new Uint8Array(buffer);
}

/** Reads this phone's copy, or else downloads and keeps one. Rejects with an ApiError or a CorruptAttachmentError. */
export async function readAttachmentBytes(
  dependencies: AttachmentDependencies,
  owner: AttachmentOwner,
  { id, sha256 }: AttachmentFile,
): Promise<Bytes> {
  const localBytes = await readLocalFile(dependencies, id);
  if (localBytes !== null) return localBytes;

  const bytes = await downloadFile(dependencies, owner.authorId, id).catch((error: unknown) => {
    const wasOnlyCopy = hasErrorCode(error, 'attachment_not_found') && findIndexedFile(dependencies.accountValues, id);
    throw wasOnlyCopy ? new CorruptAttachmentError(`The only copy of id=${id} is unreadable`) : error;
  });
  if ((await computeSha256(dependencies, bytes)) !== sha256) {
    throw new CorruptAttachmentError(`The download of id=${id} does not match its sha256`);
  }
  // On a full disk the attachment is still shown, and is downloaded again next time.
  await Promise.allSettled([writeLocalFile(dependencies, { id, recordId: owner.id, status: 'uploaded' }, bytes)]);
  return bytes;
}
