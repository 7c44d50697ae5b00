import type { ExportSection } from '@wellness/domain';
import type { Database, Executor } from '../../database/database.ts';
import type { Caller } from '../../http/route-access.ts';
import { listDevices } from '../app-lock/device-routes.ts';
import { listAlerts } from '../contacts/alert-repository.ts';
import { listContacts } from '../contacts/contact-repository.ts';
import { listCrisisEvents } from '../crisis/crisis-repository.ts';
import { listChildren } from '../parents/children-service.ts';
import { listGrants } from '../premium/entitlements.ts';
import { getBookOverview } from '../shared-books/overview-service.ts';
import { listSupporterNotes } from '../supporters/supporter-note-repository.ts';
import * as repository from './export-repository.ts';
import { readChatPage, readParentNotePage, readRecordPage, type SectionReader } from './paged-sections.ts';

interface SectionDefinition {
  /** A test compares these with the database catalogue. */
  tableNames: (keyof Database)[];
  readPage: SectionReader;
}

/** listItems must filter by caller.userId: it runs without row-level security, which hides a parent's own actions. */
function defineSection(
  tableNames: (keyof Database)[],
  listItems: (executor: Executor, caller: Caller) => Promise<unknown[]>,
): SectionDefinition {
  return {
    tableNames,
    readPage: async ({ database }, caller) => ({ items: await listItems(database, caller), nextCursor: null }),
  };
}

export const SECTION_DEFINITIONS: Record<ExportSection, SectionDefinition> = {
  account: defineSection(['users', 'alertPauses', 'parentNoteMutes'], repository.listAccountDetails),
  // Records name their attachments, which the phone downloads one by one.
  records: { tableNames: ['syncRecords', 'attachments'], readPage: readRecordPage },
  'chat-messages': { tableNames: ['chatMessages'], readPage: readChatPage },
  'chat-reports': defineSection(['chatReports'], repository.listChatReports),
  'chat-usage': defineSection(['chatUsage'], repository.listChatUsage),
  'crisis-events': defineSection(['crisisEvents'], listCrisisEvents),
  'emergency-contacts': defineSection(['emergencyContacts'], listContacts),
  'contact-alerts': defineSection(['contactAlerts'], listAlerts),
  'consent-requests': defineSection(['consentLinks'], repository.listConsentRequests),
  'consent-decisions': defineSection(['consentDecisions'], repository.listConsentDecisions),
  'notes-from-home': { tableNames: ['parentNotes'], readPage: readParentNotePage },
  children: {
    tableNames: ['contactOffers'],
    readPage: async (context, caller) => ({ items: await listChildren(context, caller), nextCursor: null }),
  },
  'sent-notes': defineSection(['parentNotes'], repository.listSentNotes),
  invites: defineSection(['invites'], repository.listAllInvites),
  'supporter-notes': defineSection(['supporterNotes'], listSupporterNotes),
  'shared-journals': {
    tableNames: ['books', 'bookDetails', 'bookMembers', 'bookJoinRequests', 'userBlocks'],
    readPage: async (context, caller) => ({ items: [await getBookOverview(context, caller)], nextCursor: null }),
  },
  'shared-journal-reports': defineSection(['bookReports'], repository.listOwnBookReports),
  entitlements: defineSection(['entitlements'], (executor, { userId }) => listGrants(executor, userId)),
  subscriptions: defineSection(['subscriptions'], repository.listSubscriptions),
  notifications: defineSection(['notifications'], repository.listUnreadNotifications),
  devices: defineSection(['deviceSessions'], listDevices),
};
