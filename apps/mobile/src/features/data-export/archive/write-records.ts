import { getPlainText } from '@wellness/domain';
import { isRecordKey, parseRecordId, type RecordKey } from '../../../data/records/record-key';
import type { LocalRecord } from '../../../data/records/record-reader';
import { throwIfAborted, type TaskControl } from '../../../data/task-control';
import { yieldToEventLoop } from '../../../data/yield-to-event-loop';
import type { AttachmentDependencies } from '../../attachments/attachment-files';
import { getRecordEntry, type JournalRecord } from '../../journal/journal-records';
import type { ServerExport } from './server-export';
import { indexAttachments, type AttachmentIndex } from './write-attachments';
import type { JsonArrayWriter, ZipWriter } from './zip-writer';

const BATCH_RECORD_COUNT = 200;

function isJournalRecord(record: LocalRecord): record is JournalRecord {
  return record.type === 'journal_entry' || record.type === 'check_in';
}

/** In every book and state. Reads no value. */
function listAllRecordKeys({ accountValues, recordStore }: AttachmentDependencies): RecordKey[] {
  const ids = new Set(accountValues.listKeys('').filter(isRecordKey).map(parseRecordId));
  return [...ids].flatMap((id) => recordStore.findKey(id) ?? []);
}

/** Writes the backed-up records and the unsynced ones to separate files. */
export async function writeRecords(
  dependencies: AttachmentDependencies,
  zip: ZipWriter,
  server: ServerExport,
  control: TaskControl,
): Promise<{ attachmentIndex: AttachmentIndex; unreadableRecordIds: string[] }> {
  const { recordStore, userId } = dependencies;
  const keys = listAllRecordKeys(dependencies);
  const attachmentIndex: AttachmentIndex = new Map();
  const writtenIds = new Set<string>();
  const unreadableRecordIds: string[] = [];

  function readRecord({ type, id }: RecordKey): LocalRecord | null {
    try {
      return recordStore.getRecord(type, id);
    } catch {
      unreadableRecordIds.push(id);
      return null;
    }
  }

  async function appendRecords(file: JsonArrayWriter, records: readonly LocalRecord[]): Promise<void> {
    throwIfAborted(control);
    for (const record of records) {
      writtenIds.add(record.id);
      if (isJournalRecord(record)) indexAttachments(attachmentIndex, record, getRecordEntry(record).attachments);
    }
    await file.appendItems(
      records.map((record) =>
        isJournalRecord(record) ? { ...record, text: getPlainText(getRecordEntry(record).body) } : record,
      ),
    );
    control.reportProgress(Math.min(1, writtenIds.size / Math.max(1, keys.length)));
    await yieldToEventLoop();
  }

  async function appendLocalRecords(file: JsonArrayWriter, selectedKeys: readonly RecordKey[]): Promise<void> {
    for (let offset = 0; offset < selectedKeys.length; offset += BATCH_RECORD_COUNT) {
      const records = selectedKeys.slice(offset, offset + BATCH_RECORD_COUNT).flatMap((key) => readRecord(key) ?? []);
      await appendRecords(
        file,
        records.filter(({ authorId }) => authorId === userId),
      );
    }
  }

  const syncedFile = zip.startJsonArray('records.json');
  await server.readSection('records', (items) => appendRecords(syncedFile, items as LocalRecord[]));
  // The phone's copies replace the records that the server did not send.
  await appendLocalRecords(
    syncedFile,
    keys.filter(({ id, syncStatus }) => syncStatus === 'synced' && !writtenIds.has(id)),
  );
  await syncedFile.endArray();

  const unsyncedFile = zip.startJsonArray('unsynced-records.json');
  await appendLocalRecords(
    unsyncedFile,
    keys.filter(({ syncStatus }) => syncStatus !== 'synced'),
  );
  await unsyncedFile.endArray();
  return { attachmentIndex, unreadableRecordIds };
}
