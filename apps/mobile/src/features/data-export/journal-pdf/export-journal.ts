import { splitJournalVolumes, type JournalVolumeEntry, type LocalDateRange } from '@wellness/domain';
import { throwIfAborted, type TaskControl } from '../../../data/task-control';
import type { Bytes } from '../../../ports/attachments-ports';
import type { ExportDirectory } from '../../../ports/data-export-ports';
import type { AttachmentDependencies } from '../../attachments/attachment-files';
import {
  getRecordEntry,
  getWrittenText,
  JOURNAL_RECORD_TYPES,
  readJournalRecord,
  type JournalRecord,
} from '../../journal/journal-records';
import { visitInTimeSlices } from '../../journal/search/time-slices';
import type { DocumentContext } from '../documents/render-document';
import type { ExportResult } from '../export-result';
import { findAttachmentBytes } from '../find-attachment-bytes';
import { renderJournalHtml } from './journal-html';

interface JournalRequest {
  directory: ExportDirectory;
  documentContext: DocumentContext;
  /** Default: every date. */
  range?: LocalDateRange;
}

function listImages(record: JournalRecord) {
  return getRecordEntry(record).attachments.filter(({ kind }) => kind !== 'voice');
}

function measureRecord(record: JournalRecord): JournalVolumeEntry {
  const imageByteCount = listImages(record).reduce((sum, { byteCount }) => sum + byteCount, 0);
  return { id: record.id, localDate: record.localDate, textLength: getWrittenText(record).length, imageByteCount };
}

/** Prints the personal journal as one PDF per volume. Only one volume is in memory at a time. */
export async function exportJournal(
  dependencies: AttachmentDependencies,
  { directory, documentContext, range }: JournalRequest,
  control: TaskControl,
): Promise<ExportResult> {
  const { recordStore } = dependencies;
  const result: ExportResult = { files: [], missingSections: [], missingAttachmentIds: [], unreadableRecordIds: [] };
  const entries: JournalVolumeEntry[] = [];
  await visitInTimeSlices(recordStore.listKeys(JOURNAL_RECORD_TYPES, { range }), control.signal, ({ id }) => {
    try {
      const record = readJournalRecord(recordStore, id);
      if (record !== null) entries.push(measureRecord(record));
    } catch {
      result.unreadableRecordIds.push(id);
    }
  });

  if (entries.length === 0) throw new Error('No record in range is readable');
  const volumes = splitJournalVolumes(entries);
  for (const [index, { from, to, recordIds }] of volumes.entries()) {
    const records = recordIds.flatMap((id) => readJournalRecord(recordStore, id) ?? []);
    const images = records.flatMap((record) => listImages(record).map((image) => ({ record, image })));
    const bytesByAttachmentId = new Map<string, Bytes>();
    for (const { record, image } of images) {
      throwIfAborted(control);
      const bytes = await findAttachmentBytes(dependencies, record, image);
      if (bytes === null) result.missingAttachmentIds.push(image.id);
      else bytesByAttachmentId.set(image.id, bytes);
    }

    const html = await renderJournalHtml(documentContext, { range: { from, to }, records, bytesByAttachmentId });
    throwIfAborted(control);
    control.reportProgress((index + 0.5) / volumes.length);
    const fileName = `journal-${volumes.length > 1 ? `part-${index + 1}-` : ''}${from}-to-${to}.pdf`;
    await directory.printPdf(fileName, html);
    result.files.push({ fileName, range: { from, to } });
    control.reportProgress((index + 1) / volumes.length);
  }
  return result;
}
