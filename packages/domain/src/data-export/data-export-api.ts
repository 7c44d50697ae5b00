import type { PinConfirmation } from '../app-lock/index.ts';

/** Increase it when a field is removed or changes its meaning, and update docs/export-and-import.md. */
export const EXPORT_FORMAT_VERSION = 1;

/** What the server holds about a user. Each section is one JSON file of the archive. */
export const EXPORT_SECTIONS = [
  'account',
  'records',
  'chat-messages',
  'chat-reports',
  'chat-usage',
  'crisis-events',
  'emergency-contacts',
  'contact-alerts',
  'consent-requests',
  'consent-decisions',
  'notes-from-home',
  'children',
  'sent-notes',
  'invites',
  'supporter-notes',
  'shared-journals',
  'shared-journal-reports',
  'entitlements',
  'subscriptions',
  'notifications',
  'devices',
] as const;
export type ExportSection = (typeof EXPORT_SECTIONS)[number];

export interface ExportPage {
  items: unknown[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export interface DataExportApi {
  /** The token proves the PIN for the pages of one export. */
  'POST /v1/exports': { body: PinConfirmation; response: { exportToken: string } };
  'POST /v1/exports/pages': {
    body: { exportToken: string; section: ExportSection; cursor: string | null };
    response: ExportPage;
  };
}

export const DATA_EXPORT_ERROR_STATUS = { export_expired: 403 } as const;
