import { EXPORT_FORMAT_VERSION, EXPORT_SECTIONS, getLocalDate } from '@wellness/domain';
import { throwIfAborted, type TaskControl } from '../../../data/task-control';
import { defineValue, DRAFT_KEY_PREFIX, type ValueStore } from '../../../data/values/value-store';
import type { ExportDirectory } from '../../../ports/data-export-ports';
import type { AttachmentDependencies } from '../../attachments/attachment-files';
import { listDrafts } from '../../journal-editor/entry-draft';
import type { ExportResult } from '../export-result';
import { startServerExport, type ServerExport } from './server-export';
import { indexAttachments, writeAttachments } from './write-attachments';
import { writeRecords } from './write-records';
import { createZipWriter, type ZipWriter } from './zip-writer';

/** An allow-list, so that encryption keys, the PIN verifier and health values can never be exported. */
const PHONE_VALUE_KEY_PREFIXES = [DRAFT_KEY_PREFIX, 'screening-draft/', 'crisis/outbox', 'reminders'];

interface ArchiveRequest {
  directory: ExportDirectory;
  pin: string | null;
  /** Explains the files in the user's language. */
  readmeText: string;
}

/** Maps the progress of one step onto its part of the whole task. */
function scaleProgress({ signal, reportProgress }: TaskControl, start: number, end: number): TaskControl {
  return { signal, reportProgress: (fraction) => reportProgress(start + fraction * (end - start)) };
}

function readPhoneValues(accountValues: ValueStore): Record<string, unknown> {
  const keys = PHONE_VALUE_KEY_PREFIXES.flatMap((prefix) => accountValues.listKeys(prefix));
  return Object.fromEntries(keys.map((key) => [key, accountValues.getValue(defineValue<unknown>(key, null))]));
}

async function writeOtherSections(zip: ZipWriter, server: ServerExport, control: TaskControl): Promise<void> {
  const sections = EXPORT_SECTIONS.filter((section) => section !== 'records');
  for (const [index, section] of sections.entries()) {
    throwIfAborted(control);
    control.reportProgress(index / sections.length);
    const file = zip.startJsonArray(`${section}.json`);
    await server.readSection(section, (items) => file.appendItems(items));
    await file.endArray();
  }
}

/** Streams everything held about the user into one ZIP file. docs/export-and-import.md describes the format. */
export async function exportArchive(
  dependencies: AttachmentDependencies,
  { directory, pin, readmeText }: ArchiveRequest,
  control: TaskControl,
): Promise<ExportResult> {
  const { apiClient, accountValues, clock, userId } = dependencies;
  const exportedAt = clock.getCurrentTime();
  const server = await startServerExport(apiClient, pin);
  const fileName = `wellness-data-${getLocalDate(exportedAt, clock.getTimeZone())}.zip`;
  const output = directory.createFile(fileName);
  try {
    const zip = createZipWriter(output);
    await zip.addFile('README.txt', readmeText);
    await writeOtherSections(zip, server, scaleProgress(control, 0, 0.25));
    const { attachmentIndex, unreadableRecordIds } = await writeRecords(
      dependencies,
      zip,
      server,
      scaleProgress(control, 0.25, 0.5),
    );
    await zip.addFile('phone.json', JSON.stringify(readPhoneValues(accountValues), null, 2));
    for (const { entryId, entry } of listDrafts(accountValues)) {
      indexAttachments(attachmentIndex, { id: entryId, authorId: userId }, entry.attachments);
    }
    const missingAttachmentIds = await writeAttachments(
      dependencies,
      zip,
      attachmentIndex,
      scaleProgress(control, 0.5, 1),
    );

    const omissions = { missingSections: server.missingSections, missingAttachmentIds, unreadableRecordIds };
    const manifest = { formatVersion: EXPORT_FORMAT_VERSION, exportedAt, userId, ...omissions };
    await zip.addFile('manifest.json', JSON.stringify(manifest, null, 2));
    await zip.endArchive();
    return { files: [{ fileName }], ...omissions };
  } finally {
    output.close();
  }
}
