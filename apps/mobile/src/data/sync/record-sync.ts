import type { PushResponse, RecordRejectionReason, SyncRecord } from '@wellness/domain';
import type { KeyValueStorage } from '../../ports/key-value-storage';
import type { ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-error';
import type { RecordRepair } from '../records/record-repair';
import type { RecordReplica } from '../records/record-replica';
import { readOutboxBatches } from './outbox-batches';
import { readCheckpoint, saveCheckpoint } from './sync-checkpoint';

interface SyncContext {
  replica: RecordReplica;
  repair: RecordRepair;
  storage: KeyValueStorage;
  apiClient: Pick<ApiClient, 'request'>;
  /** Called after each response: a sign-out during the request has cleared storage, which must stay empty. */
  throwIfStopped: () => void;
}

/** Returns true when the server was restored from a backup since the last response. */
function applySyncEpoch({ replica, storage }: SyncContext, syncEpoch: string): boolean {
  const knownEpoch = readCheckpoint(storage).syncEpoch;
  if (knownEpoch === null || knownEpoch === syncEpoch) return false;
  // The epoch is saved last, so that a crash repeats the requeue.
  replica.requeueOwnRecords();
  saveCheckpoint(storage, { syncEpoch, cursor: {} });
  return true;
}

function applyPushResponse(context: SyncContext, records: SyncRecord[], response: PushResponse): void {
  const { syncEpoch, results, cursorAdvances } = response;
  applySyncEpoch(context, syncEpoch);
  const { cursor } = readCheckpoint(context.storage);
  for (const { scopeId, fromSequence, toSequence } of cursorAdvances) {
    if ((cursor[scopeId] ?? 0) === fromSequence) cursor[scopeId] = toSequence;
  }
  records.forEach(({ bookId }, index) => {
    // A refused edit leaves the phone's copy of the book, so the book's own version must be pulled again.
    if (bookId !== null && results[index]?.status === 'refused_by_book') cursor[bookId] = 0;
  });
  saveCheckpoint(context.storage, { syncEpoch, cursor });
  context.replica.applyPushResults(records, results);
}

/** Returns null for a failure that the request's content did not cause. */
function getRejectionReason(error: unknown): RecordRejectionReason | null {
  if (hasErrorCode(error, 'request_too_large')) return 'too_large';
  return hasErrorCode(error, 'request_invalid', 'request_malformed') ? 'invalid' : null;
}

async function pushBatch(context: SyncContext, records: SyncRecord[]): Promise<void> {
  try {
    const response = await context.apiClient.request('POST /v1/sync/push', { body: { records } });
    context.throwIfStopped();
    applyPushResponse(context, records, response);
  } catch (error) {
    context.throwIfStopped();
    const reason = getRejectionReason(error);
    if (reason === null) throw error;
    if (records.length === 1) return context.replica.applyPushResults(records, [{ status: 'rejected', reason }]);
    // The whole request was refused. Bisection finds the record that caused it.
    const middleIndex = Math.ceil(records.length / 2);
    await pushBatch(context, records.slice(0, middleIndex));
    await pushBatch(context, records.slice(middleIndex));
  }
}

/** Returns true when another page follows. */
async function pullPage(context: SyncContext): Promise<boolean> {
  const { replica, storage, apiClient } = context;
  // Listed before the request: the response cannot know a book that is joined while it is in transit.
  const bookIds = replica.listBookIds();
  const page = await apiClient.request('POST /v1/sync/pull', { body: { cursor: readCheckpoint(storage).cursor } });
  context.throwIfStopped();
  if (applySyncEpoch(context, page.syncEpoch)) return true;
  // The epoch is stored before any record of it, and the cursor after all of them.
  saveCheckpoint(storage, { syncEpoch: page.syncEpoch, cursor: readCheckpoint(storage).cursor });
  replica.applyPulledPage(page);
  saveCheckpoint(storage, { syncEpoch: page.syncEpoch, cursor: page.cursor });
  for (const bookId of bookIds) {
    if (!(bookId in page.cursor)) replica.dropBook(bookId);
  }
  return page.hasMore;
}

async function pullAllPages(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(context);
}

async function replaceMalformedRecords(context: SyncContext): Promise<void> {
  const { repair, storage } = context;
  if (!repair.hasReplaceableRecords()) return;
  // In this order, the records return with a later pull after a crash or a lost connection.
  saveCheckpoint(storage, { ...readCheckpoint(storage), cursor: {} });
  repair.removeReplaceableRecords();
  await pullAllPages(context);
}

/** Pushes and pulls until the outbox is empty. An edit, a refusal or a new epoch can refill it during a round. */
export async function syncRecords(context: SyncContext): Promise<void> {
  do {
    const readErrors: unknown[] = [];
    for (const batch of readOutboxBatches(context.replica, (error) => readErrors.push(error))) {
      await pushBatch(context, batch);
    }
    await pullAllPages(context);
    await replaceMalformedRecords(context);
    if (readErrors.length > 0) throw readErrors[0];
  } while (context.replica.listPendingIds().length > 0);
}
