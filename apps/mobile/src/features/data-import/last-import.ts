import { getImportRecordId, type Instant } from '@wellness/domain';
import type { RecordStore } from '../../data/records/record-store';
import { defineValue, type ValueStore } from '../../data/values/value-store';
import { yieldToEventLoop } from '../../data/yield-to-event-loop';
import { readJournalRecord } from '../journal/journal-records';

/** Entries per notification of the record store's subscribers. */
export const BATCH_ENTRY_COUNT = 200;

export const LAST_IMPORT_SOURCE_KEYS = defineValue<string[]>('import/source-keys', []);

/** The time of the last import's latest write, or null when there is nothing to undo. */
export const LAST_IMPORT_TIME = defineValue<Instant | null>('import/time', null);

/** Counts a record in the trash, and reads no value. */
export function hasRecord(recordStore: RecordStore, id: string): boolean {
  return (recordStore.findKey(id)?.state ?? 'deleted') !== 'deleted';
}

function listImportedRecordIds(recordStore: RecordStore, sourceKey: string): string[] {
  const ids = [getImportRecordId(sourceKey, 'check_in')];
  for (
    let pageIndex = 0;
    recordStore.findKey(getImportRecordId(sourceKey, 'journal_entry', pageIndex));
    pageIndex += 1
  ) {
    ids.push(getImportRecordId(sourceKey, 'journal_entry', pageIndex));
  }
  return ids.filter((id) => hasRecord(recordStore, id));
}

function isEdited(recordStore: RecordStore, id: string, importTime: Instant): boolean {
  const record = readJournalRecord(recordStore, id);
  return record !== null && record.updatedAt > importTime;
}

/** Deletes what the last import added, except entries that the user has changed since. */
export async function undoLastImport({
  recordStore,
  accountValues,
}: {
  recordStore: RecordStore;
  accountValues: ValueStore;
}): Promise<{ keptCount: number }> {
  const importTime = accountValues.getValue(LAST_IMPORT_TIME) ?? '';
  const sourceKeys = accountValues.getValue(LAST_IMPORT_SOURCE_KEYS);
  let keptCount = 0;
  for (let offset = 0; offset < sourceKeys.length; offset += BATCH_ENTRY_COUNT) {
    const idGroups = sourceKeys
      .slice(offset, offset + BATCH_ENTRY_COUNT)
      .map((key) => listImportedRecordIds(recordStore, key));
    const uneditedGroups = idGroups.filter((ids) => !ids.some((id) => isEdited(recordStore, id, importTime)));
    keptCount += idGroups.length - uneditedGroups.length;
    recordStore.deleteRecordsForever(uneditedGroups.flat());
    await yieldToEventLoop();
  }
  accountValues.removeValue(LAST_IMPORT_TIME);
  accountValues.removeValue(LAST_IMPORT_SOURCE_KEYS);
  return { keptCount };
}
