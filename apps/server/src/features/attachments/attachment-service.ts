import { ATTACHMENT_QUOTA_BYTE_COUNT, HOUR_MS } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import type { AttachmentKey } from '../../ports/attachment-store.ts';
import type { ServerContext } from '../../server-context.ts';
import {
  hasReadableRecord,
  isAttachmentStored,
  reserveAttachment,
  setAttachmentStored,
} from './attachment-repository.ts';
import { isSupportedFile } from './file-type.ts';

/** Leaves room for an export, or a new upload, of a full quota of typical files. */
const TRANSFER_LIMIT = { name: 'attachment-transfer', maxCount: 10_000, windowMs: HOUR_MS };

type Dependencies = Pick<ServerContext, 'database' | 'contentCipher' | 'attachmentStore' | 'rateLimiter'>;

/** One error for an absent and a forbidden file, so that a caller cannot test whether attachmentId exists. */
function createNotFoundError({ attachmentId }: AttachmentKey): AppError {
  return new AppError('attachment_not_found', `No accessible attachment with attachmentId=${attachmentId}`);
}

/** A record of the caller must name attachmentId already. A repeated upload changes nothing. */
export async function uploadAttachment(
  { database, attachmentStore, rateLimiter }: Dependencies,
  { userId, dataKey }: Caller,
  attachmentId: string,
  bytes: Buffer,
): Promise<void> {
  const key = { userId, attachmentId };
  await rateLimiter.consumeQuota(database, TRANSFER_LIMIT, userId);
  if (!isSupportedFile(bytes)) {
    throw new AppError('attachment_type_unsupported', 'The body is not a JPEG image, MP4 audio or a drawing');
  }

  const isStored = await runUserTransaction(database, userId, async (transaction) => {
    if (!(await hasReadableRecord(transaction, userId, key))) throw createNotFoundError(key);
    if (await isAttachmentStored(transaction, key)) return true;
    if ((await reserveAttachment(transaction, key, bytes.length)) > ATTACHMENT_QUOTA_BYTE_COUNT) {
      throw new AppError('attachment_quota_exceeded', `The quota is ${ATTACHMENT_QUOTA_BYTE_COUNT} bytes`);
    }
    return false;
  });
  if (isStored) return;

  // The uploader's key is used for book entries too, so an entry that leaves a book keeps its files.
  await attachmentStore.putObject(key, dataKey.encryptBytes(attachmentId, bytes));
  await runUserTransaction(database, userId, (transaction) => setAttachmentStored(transaction, key, true));
}

export async function downloadAttachment(
  { database, contentCipher, attachmentStore, rateLimiter }: Dependencies,
  { userId: readerId, account }: Caller,
  key: AttachmentKey,
): Promise<Buffer> {
  if (account.state !== 'active' && key.userId !== readerId) throw createNotFoundError(key);
  await rateLimiter.consumeQuota(database, TRANSFER_LIMIT, readerId);
  const isAvailable = await runUserTransaction(database, readerId, async (transaction) => {
    return (await hasReadableRecord(transaction, readerId, key)) && isAttachmentStored(transaction, key);
  });
  if (!isAvailable) throw createNotFoundError(key);

  const encryptedBytes = await attachmentStore.getObject(key);
  if (encryptedBytes === null) {
    // The file is then listed as missing, and a phone that holds it uploads it again.
    await setAttachmentStored(database, key, false);
    throw createNotFoundError(key);
  }
  const dataKey = await contentCipher.loadDataKey(database, key.userId);
  return dataKey.decryptBytes(key.attachmentId, encryptedBytes);
}
