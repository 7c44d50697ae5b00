import { RECORD_ID_PATTERN, type ExportPage, type SyncRecord } from '@wellness/domain';
import Joi from 'joi';
import { sql } from 'kysely';
import type { DataKey } from '../../database/data-key.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import { uuidSchema } from '../../http/schemas.ts';
import { validateInput } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { decryptMessage, listMessageRows } from '../chat/message-repository.ts';
import { getParentNotePage } from '../parents/parent-note-repository.ts';
import { decryptRecord } from '../sync/record-encryption.ts';

const PAGE_MAX_ROW_COUNT = 500;
/** A page ends with the record that passes this size. */
const PAGE_TARGET_BYTE_COUNT = 2 * 1024 ** 2;

const sequenceCursorSchema = Joi.string().pattern(/^\d{1,15}$/);
const recordIdSchema = Joi.string().pattern(RECORD_ID_PATTERN);

export type SectionReader = (context: ServerContext, caller: Caller, cursor: string | null) => Promise<ExportPage>;

function parseSequenceCursor(cursor: string | null): number | undefined {
  return cursor === null ? undefined : Number(validateInput(sequenceCursorSchema, cursor));
}

/** Bypasses row-level security, which hides the user's own entries in a book that they have left. */
export const readRecordPage: SectionReader = async ({ database, contentCipher }, caller, cursor) => {
  let query = database
    .selectFrom('syncRecords')
    .selectAll()
    .select(sql<number>`sum(octet_length(encrypted_content)) over (order by scope_id, id)`.as('endByteOffset'))
    .where('authorId', '=', caller.userId)
    .where('state', '<>', 'deleted')
    .orderBy('scopeId')
    .orderBy('id')
    .limit(PAGE_MAX_ROW_COUNT);
  if (cursor !== null) {
    const [scopeId = '', id = ''] = cursor.split('/');
    query = query.where(
      sql<boolean>`(scope_id, id) > (${validateInput(uuidSchema, scopeId)}, ${validateInput(recordIdSchema, id)})`,
    );
  }
  const rows = await database
    .selectFrom(query.as('page'))
    .selectAll()
    .where(sql<boolean>`end_byte_offset - octet_length(encrypted_content) < ${PAGE_TARGET_BYTE_COUNT}`)
    .orderBy('scopeId')
    .orderBy('id')
    .execute();

  const dataKeyByScopeId = new Map<string, DataKey>([[caller.userId, caller.dataKey]]);
  const items: SyncRecord[] = [];
  for (const row of rows) {
    const dataKey = dataKeyByScopeId.get(row.scopeId) ?? (await contentCipher.loadDataKey(database, row.scopeId));
    dataKeyByScopeId.set(row.scopeId, dataKey);
    items.push(decryptRecord(dataKey, row));
  }
  const lastRow = rows.at(-1);
  return { items, nextCursor: lastRow ? `${lastRow.scopeId}/${lastRow.id}` : null };
};

export const readChatPage: SectionReader = async ({ database }, caller, cursor) => {
  const options = { beforeSequence: parseSequenceCursor(cursor), maxCount: PAGE_MAX_ROW_COUNT };
  const rows = await runUserTransaction(database, caller.userId, (transaction) =>
    listMessageRows(transaction, caller.userId, options),
  );
  return {
    items: rows.map((row) => decryptMessage(caller, row)),
    nextCursor: rows[PAGE_MAX_ROW_COUNT - 1]?.sequence.toString() ?? null,
  };
};

export const readParentNotePage: SectionReader = async ({ database }, caller, cursor) => {
  const { notes, nextCursor } = await runUserTransaction(database, caller.userId, (transaction) =>
    getParentNotePage(transaction, caller, parseSequenceCursor(cursor)),
  );
  return { items: notes, nextCursor: nextCursor?.toString() ?? null };
};
