import { defineValue, type ValueStore } from '../../data/values/value-store';

/** 'draft': no saved record names the file yet. 'rejected': it is damaged, or the server refused its type or size. */
export type UploadStatus = 'draft' | 'pending' | 'uploaded' | 'over_quota' | 'rejected';

export interface IndexedFile {
  id: string;
  /** The record last seen to name the file. Looking there first avoids reading every record. */
  recordId: string;
  status: UploadStatus;
  storedAtMs: number;
}

/** Every attachment file on this phone. A file is indexed before it is written, so none goes untracked. */
export const FILE_INDEX = defineValue<IndexedFile[]>('attachments/index', []);

export function findIndexedFile(accountValues: ValueStore, id: string): IndexedFile | undefined {
  return accountValues.getValue(FILE_INDEX).find((file) => file.id === id);
}

export function listIndexedFiles(accountValues: ValueStore, ...statuses: UploadStatus[]): IndexedFile[] {
  return accountValues.getValue(FILE_INDEX).filter(({ status }) => statuses.includes(status));
}

/** The files of saved records that exist only on this phone. */
export function listUnsyncedFiles(accountValues: ValueStore): IndexedFile[] {
  return listIndexedFiles(accountValues, 'pending', 'over_quota', 'rejected');
}

export function addIndexedFile(accountValues: ValueStore, newFile: IndexedFile): void {
  const otherFiles = accountValues.getValue(FILE_INDEX).filter(({ id }) => id !== newFile.id);
  accountValues.setValue(FILE_INDEX, [...otherFiles, newFile]);
}

export function updateIndexedFiles(
  accountValues: ValueStore,
  files: readonly Pick<IndexedFile, 'id'>[],
  change: Partial<IndexedFile>,
): void {
  if (files.length === 0) return;
  const ids = new Set(files.map(({ id }) => id));
  const index = accountValues.getValue(FILE_INDEX).map((file) => (ids.has(file.id) ? { ...file, ...change } : file));
  accountValues.setValue(FILE_INDEX, index);
}

export function removeIndexedFile(accountValues: ValueStore, id: string): void {
  const otherFiles = accountValues.getValue(FILE_INDEX).filter((file) => file.id !== id);
  accountValues.setValue(FILE_INDEX, otherFiles);
}

/** Call it just before saving the record that names attachments. */
export function queueAttachmentUploads(accountValues: ValueStore, attachments: readonly { id: string }[]): void {
  const newFiles = attachments.filter(({ id }) => findIndexedFile(accountValues, id)?.status === 'draft');
  updateIndexedFiles(accountValues, newFiles, { status: 'pending' });
}
