import type { PullResponse, SyncCursor } from '@wellness/domain';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { decryptRecord } from './record-encryption.ts';
import { getSyncPosition, listRemovedBookRecords, readRecordPage } from './record-read-repository.ts';

/** Returns the next page of one scope that has changed since requestedCursor. */
export function pullRecords(
  { database, contentCipher }: Pick<ServerContext, 'database' | 'contentCipher'>,
  { userId, dataKey: personalKey }: Caller,
  requestedCursor: SyncCursor,
): Promise<PullResponse> {
  return runUserTransaction(database, userId, async (transaction) => {
    const { syncEpoch, lastSequenceByScope } = await getSyncPosition(transaction, userId);
    const scopes = Object.entries(lastSequenceByScope).map(([scopeId, toSequence]) => ({
      scopeId,
      fromSequence: Math.min(requestedCursor[scopeId] ?? 0, toSequence),
      toSequence,
    }));
    const cursor = Object.fromEntries(scopes.map(({ scopeId, fromSequence }) => [scopeId, fromSequence]));
    const [scope, ...otherChangedScopes] = scopes.filter(({ fromSequence, toSequence }) => fromSequence < toSequence);
    if (scope === undefined) return { syncEpoch, records: [], removedRecords: [], cursor, hasMore: false };

    const { scopeId, fromSequence, toSequence } = scope;
    const isBook = scopeId !== userId;
    const dataKey = isBook ? await contentCipher.loadDataKey(transaction, scopeId) : personalKey;
    const { rows, endSequence } = await readRecordPage(transaction, { userId, ...scope });
    const pageRange = { fromSequence, toSequence: endSequence };
    return {
      syncEpoch,
      records: rows.map((row) => decryptRecord(dataKey, row)),
      removedRecords: isBook ? await listRemovedBookRecords(transaction, scopeId, pageRange) : [],
      cursor: { ...cursor, [scopeId]: endSequence },
      hasMore: endSequence < toSequence || otherChangedScopes.length > 0,
    };
  });
}
