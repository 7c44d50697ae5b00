import { DAY_MS, listRecordAttachmentIds } from '@wellness/domain';
import { parseRecordId } from '../../data/records/record-key';
import type { RecordStore } from '../../data/records/record-store';
import { listDrafts } from '../journal-editor/entry-draft';
import { deleteLocalFile, type AttachmentDependencies } from './attachment-files';
import { updateIndexedFiles, type IndexedFile } from './file-index';

/** A new file is not in a stored draft yet while it is being attached, or while the disk is full. */
const DRAFT_FILE_GRACE_PERIOD_MS = DAY_MS;

const RECORD_TYPES_WITH_ATTACHMENTS = ['journal_entry', 'check_in'];

function readAttachmentIds(recordStore: RecordStore, recordId: string): string[] {
  const key = recordStore.findKey(recordId);
  const record = key && recordStore.getRecord(key.type, recordId);
  return record ? listRecordAttachmentIds(record) : [];
}

/** Reads every entry of every book, including trash and revisions. */
function mapAttachmentIdsToRecordIds({ accountValues, recordStore }: AttachmentDependencies): Map<string, string> {
  const recordIds = RECORD_TYPES_WITH_ATTACHMENTS.flatMap((type) => accountValues.listKeys(`${type}/`)).map(
    parseRecordId,
  );
  return new Map(recordIds.flatMap((recordId) => readAttachmentIds(recordStore, recordId).map((id) => [id, recordId])));
}

/** Deletes those of files that no record or draft names. A failed read rejects before anything is deleted. */
export async function collectFiles(dependencies: AttachmentDependencies, files: readonly IndexedFile[]): Promise<void> {
  const { accountValues, recordStore, clock } = dependencies;
  const graceStartMs = clock.getCurrentTime().getTime() - DRAFT_FILE_GRACE_PERIOD_MS;
  const detachedFiles = files
    .filter(({ status, storedAtMs }) => status !== 'draft' || storedAtMs < graceStartMs)
    .filter(({ id, recordId }) => !readAttachmentIds(recordStore, recordId).includes(id));
  if (detachedFiles.length === 0) return;

  const draftFileIds = listDrafts(accountValues).flatMap(({ entry }) => entry.attachments.map(({ id }) => id));
  const candidateFiles = detachedFiles.filter(({ id }) => !draftFileIds.includes(id));
  if (candidateFiles.length === 0) return;

  const recordIdByAttachmentId = mapAttachmentIdsToRecordIds(dependencies);
  for (const file of candidateFiles) {
    // A revision, or an entry that moved out of a book, names the file under another record id.
    const recordId = recordIdByAttachmentId.get(file.id);
    if (recordId === undefined) await deleteLocalFile(dependencies, file.id);
    else updateIndexedFiles(accountValues, [file], { recordId });
  }
}
