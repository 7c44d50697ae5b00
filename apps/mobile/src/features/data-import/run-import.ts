import {
  createImportRecords,
  fitsCheckInNote,
  getImportRecordId,
  ImportFileError,
  type ImportEntry,
  type ImportMoodMapping,
  type ImportRecord,
  type PhotoAttachment,
} from '@wellness/domain';
import type { RecordStore } from '../../data/records/record-store';
import type { TaskControl } from '../../data/task-control';
import { yieldToEventLoop } from '../../data/yield-to-event-loop';
import type { PhotoPicker, PreparedPhoto } from '../../ports/attachments-ports';
import type { DataImportPorts } from '../../ports/data-import-ports';
import { storeAttachmentFile, type AttachmentDependencies } from '../attachments/attachment-files';
import { queueAttachmentUploads } from '../attachments/file-index';
import { BATCH_ENTRY_COUNT, hasRecord, LAST_IMPORT_SOURCE_KEYS, LAST_IMPORT_TIME } from './last-import';
import type { ImportFile } from './read-import-file';
import { readZipEntry } from './zip-reader';

/** A photo fills as much of a batch as this many entries, so that progress is still reported every few seconds. */
const PHOTO_BATCH_WEIGHT = 20;

type ImportDependencies = AttachmentDependencies & DataImportPorts & { photoPicker: PhotoPicker };

export interface ImportRequest {
  file: ImportFile;
  moodMapping: ImportMoodMapping;
}

/** The four entry counts sum to the number of entries in the file. */
export interface ImportReport {
  addedCount: number;
  presentCount: number;
  skippedCount: number;
  /** Above 0 when the import was stopped. */
  remainingCount: number;
  missingPhotoCount: number;
}

function isImported(recordStore: RecordStore, entry: ImportEntry): boolean {
  if (hasRecord(recordStore, getImportRecordId(entry.sourceKey, 'journal_entry'))) return true;
  return hasRecord(recordStore, getImportRecordId(entry.sourceKey, 'check_in')) && fitsCheckInNote(entry);
}

/** An entry that two journals of one archive hold is listed once. */
export function listNewEntries(recordStore: RecordStore, entries: readonly ImportEntry[]): ImportEntry[] {
  const newEntries = entries.filter((entry) => !isImported(recordStore, entry));
  return [...new Map(newEntries.map((entry) => [entry.sourceKey, entry])).values()];
}

/** Resolves to null when the photo is absent, damaged or not an image. */
async function extractPhoto(
  dependencies: ImportDependencies,
  file: ImportFile,
  name: string,
): Promise<PreparedPhoto | null> {
  const { documentPicker, photoPicker, random } = dependencies;
  const zipEntry = file.photoByName.get(name);
  if (zipEntry === undefined) return null;
  const bytes = await readZipEntry(file.document, zipEntry).catch((error: unknown) => {
    if (error instanceof ImportFileError) return null;
    throw error;
  });
  if (bytes === null) return null;
  const uri = await documentPicker.writeTemporaryPhoto(`${random.generateId()}.jpg`, bytes);
  const photo = await photoPicker.preparePhoto(uri).catch(() => null);
  photoPicker.releasePhoto(uri);
  return photo;
}

async function storePhotos(
  dependencies: ImportDependencies,
  file: ImportFile,
  entry: ImportEntry,
): Promise<PhotoAttachment[]> {
  const photos: PhotoAttachment[] = [];
  for (const name of entry.photoNames) {
    const photo = await extractPhoto(dependencies, file, name);
    if (photo === null) continue;
    const storedFile = await storeAttachmentFile(
      dependencies,
      getImportRecordId(entry.sourceKey, 'journal_entry'),
      photo.bytes,
    );
    photos.push({ ...storedFile, kind: 'photo', width: photo.width, height: photo.height, caption: '' });
  }
  return photos;
}

function splitIntoBatches(entries: readonly ImportEntry[]): ImportEntry[][] {
  const batches: ImportEntry[][] = [];
  let remainingCapacity = 0;
  for (const entry of entries) {
    if (remainingCapacity <= 0) {
      batches.push([]);
      remainingCapacity = BATCH_ENTRY_COUNT;
    }
    batches.at(-1)?.push(entry);
    remainingCapacity -= 1 + entry.photoNames.length * PHOTO_BATCH_WEIGHT;
  }
  return batches;
}

/** Resolves to null, and saves no record, when signal aborts. The sync step then collects the stored photos. */
async function importBatch(
  dependencies: ImportDependencies,
  { file, moodMapping }: ImportRequest,
  entries: readonly ImportEntry[],
  signal: AbortSignal,
): Promise<{ missingPhotoCount: number } | null> {
  const { recordStore, accountValues, clock } = dependencies;
  const timeZone = clock.getTimeZone();
  const records: ImportRecord[] = [];
  const storedPhotos: PhotoAttachment[] = [];
  for (const entry of entries) {
    const photos = await storePhotos(dependencies, file, entry);
    if (signal.aborted) return null;
    const mood = moodMapping.get(entry.moodLabel) ?? null;
    // An entry's first record marks it as imported, so that record is written last.
    records.push(...createImportRecords(entry, { mood, photos, timeZone }).reverse());
    storedPhotos.push(...photos);
  }

  queueAttachmentUploads(accountValues, storedPhotos);
  recordStore.saveRecords(records);
  accountValues.setValue(LAST_IMPORT_TIME, clock.getCurrentTime().toISOString());
  return { missingPhotoCount: entries.flatMap(({ photoNames }) => photoNames).length - storedPhotos.length };
}

/** Writes straight to the record store. Imported text is never checked for a crisis: it can be years old. */
export async function runImport(
  dependencies: ImportDependencies,
  request: ImportRequest,
  { signal, reportProgress }: TaskControl,
): Promise<ImportReport> {
  const { entries, skippedRows } = request.file;
  const newEntries = listNewEntries(dependencies.recordStore, entries);
  const sourceKeys = newEntries.map(({ sourceKey }) => sourceKey);
  if (sourceKeys.length > 0) dependencies.accountValues.setValue(LAST_IMPORT_SOURCE_KEYS, sourceKeys);
  let addedCount = 0;
  let missingPhotoCount = 0;

  for (const batch of splitIntoBatches(newEntries)) {
    const result = await importBatch(dependencies, request, batch, signal);
    if (result === null) break;
    addedCount += batch.length;
    missingPhotoCount += result.missingPhotoCount;
    reportProgress(addedCount / newEntries.length);
    await yieldToEventLoop();
  }

  return {
    addedCount,
    presentCount: entries.length - newEntries.length,
    skippedCount: skippedRows.length,
    remainingCount: newEntries.length - addedCount,
    missingPhotoCount,
  };
}
