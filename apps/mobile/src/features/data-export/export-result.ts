import type { ExportSection, LocalDateRange } from '@wellness/domain';

export interface ExportResult {
  /** range is set for a journal PDF. */
  files: { fileName: string; range?: LocalDateRange }[];
  /** The sections that the server did not send, or sent only in part. */
  missingSections: ExportSection[];
  missingAttachmentIds: string[];
  /** The records that are damaged on this phone, and were left out. */
  unreadableRecordIds: string[];
}
