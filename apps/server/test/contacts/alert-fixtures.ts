import { randomUUID } from 'node:crypto';
import type { ContactInput, CrisisReport } from '@wellness/domain';
import { ALERT_QUEUE } from '../../src/features/contacts/alert-queue.ts';
import type { TestServer } from '../support/test-server.ts';
import { createReport, generatePhoneNumber } from './alert-samples.ts';

export async function advanceAlertQueue(server: TestServer, durationMs = 30_000) {
  server.clock.advanceTime(durationMs);
  await server.runDueJobs(ALERT_QUEUE);
}

/** Creates Meera, whose one contact has autoNotify on. */
export async function createUserWithContact(server: TestServer, overrides: Partial<ContactInput> = {}) {
  const user = await server.createUser();
  const contactId = randomUUID();
  const contact = { name: 'Amma', phoneNumber: generatePhoneNumber(), language: 'en', autoNotify: true, ...overrides };
  const saveContact = (changes: Partial<ContactInput> = {}, id = contactId) =>
    user.request('PUT /v1/contacts/:contactId', { params: { contactId: id }, body: { ...contact, ...changes } });
  await saveContact();

  function sendReports(reportOverrides: Partial<CrisisReport>[], sentAt = server.clock.getCurrentTime()) {
    const reports = reportOverrides.map((report) => createReport(sentAt, report));
    return user.request('POST /v1/crisis-events', { body: { reports, sentAt: sentAt.toISOString() } });
  }

  return {
    ...user,
    contactId,
    owner: {
      userId: user.userId,
      dataKey: await server.context.contentCipher.loadDataKey(server.database, user.userId),
    },
    saveContact,
    sendReports,
    sendReport: (report: Partial<CrisisReport> = {}) => sendReports([report]),
    sendManualAlert: (id = randomUUID()) => user.request('POST /v1/alerts', { body: { id, contactId } }),
    sendNow: (alertId: string) => user.request('POST /v1/alerts/send-now', { body: { alertIds: [alertId] } }),
    listAlerts: async () => (await user.request('GET /v1/alerts')).alerts,
    listEvents: async () => (await user.request('GET /v1/crisis-events')).events,
    listTexts: () => server.inbox.listMessages(contact.phoneNumber).map((message) => message.text),
  };
}
