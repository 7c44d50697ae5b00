import { defineValue, type ValueStore } from '../../data/values/value-store';

/** 'draft': no saved record names the file yet. 'rejected': it is damaged, or the server refused its type or size. */
export type UploadStatus = 'draft' | 'pending' | 'uploaded' | 'over_quota' | 'rejected';

/** An attachment file on this phone. A file is indexed before it is written, so none goes untracked. */
export interface IndexedFile {
  id: string;
  /** The record last seen to name the file. Looking there first avoids reading every record. */
  recordId: string;
  status: UploadStatus;
  storedAtMs: number;
}

/** Each file has its own key, so the cost of a change does not depend on the file count. */
const FILE_KEY_PREFIX = 'attachments/file/';

/** Listing keys scans the whole storage, so it is done once per store. */
const fileIdsByStore = new WeakMap<ValueStore, Set<string>>();

const defineFileValue = (id: string) => defineValue<IndexedFile | null>(FILE_KEY_PREFIX + id, null);

function getFileIds(accountValues: ValueStore): Set<string> {
  const ids =
    fileIdsByStore.get(accountValues) ??
    new Set(accountValues.listKeys(FILE_KEY_PREFIX).map((key) => key.slice(FILE_KEY_PREFIX.length)));
  fileIdsByStore.set(accountValues, ids);
  return ids;
}

export function findIndexedFile(accountValues: ValueStore, id: string): IndexedFile | null {
  return accountValues.getValue(defineFileValue(id));
}

export function listAllIndexedFiles(accountValues: ValueStore): IndexedFile[] {
  return [...getFileIds(accountValues)].flatMap((id) => findIndexedFile(accountValues, id) ?? []);
}

export function listIndexedFiles(accountValues: ValueStore, ...statuses: UploadStatus[]): IndexedFile[] {
  return listAllIndexedFiles(accountValues).filter(({ status }) => statuses.includes(status));
}

/** True for a file of a saved record that exists only on this phone. */
export function isFileUnsynced(file: IndexedFile | null): boolean {
  return file !== null && file.status !== 'draft' && file.status !== 'uploaded';
}

export function addIndexedFile(accountValues: ValueStore, file: IndexedFile): void {
  getFileIds(accountValues).add(file.id);
  accountValues.setValue(defineFileValue(file.id), file);
}

/** Skips a file that has been removed since it was listed. */
export function updateIndexedFiles(
  accountValues: ValueStore,
  files: readonly Pick<IndexedFile, 'id'>[],
  change: Partial<IndexedFile>,
): void {
  for (const { id } of files) {
    const file = findIndexedFile(accountValues, id);
    if (file !== null) accountValues.setValue(defineFileValue(id), { ...file, ...change });
  }
}

export function removeIndexedFile(accountValues: ValueStore, id: string): void {
  accountValues.removeValue(defineFileValue(id));
  getFileIds(accountValues).delete(id);
}

/** Call it just before saving the record that names attachments. */
export function queueAttachmentUploads(accountValues: ValueStore, attachments: readonly { id: string }[]): void {
  const newFiles = attachments.filter(({ id }) => findIndexedFile(accountValues, id)?.status === 'draft');
  updateIndexedFiles(accountValues, newFiles, { status: 'pending' });
}
