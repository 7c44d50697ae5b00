import { describe, expect, it } from 'vitest';
import { getAlertPanelState } from '../../../src/features/contacts/alert-panel-state';

const NOW = '2027-01-08T12:00:00.000Z';
const REPORT = { categories: ['self_harm'], severity: 'high', isOwnRisk: true, canAlert: true, createdAt: NOW };

function getQueuedAlert(overrides) {
  const contacts = [
    { id: 'amma', autoNotify: true },
    { id: 'kabir', autoNotify: false },
  ];
  return getAlertPanelState({
    contactList: { contacts, areAlertsPaused: false },
    currentAlerts: [],
    queuedReports: [REPORT],
    phoneTime: new Date(NOW),
    serverTime: new Date(NOW),
    ...overrides,
  }).queuedAlert;
}

describe('getAlertPanelState', () => {
  it('announces a queued alert for the contacts with autoNotify', () => {
    expect(getQueuedAlert({}).recipients).toMatchObject([{ id: 'amma' }]);
  });

  it.each([
    [
      'a queued report discloses abuse',
      { queuedReports: [REPORT, { ...REPORT, categories: ['abuse'], severity: 'low' }] },
    ],
    ['the report is 6 hours old', { phoneTime: new Date('2027-01-08T18:00:00.000Z') }],
    ['the contact was just alerted', { currentAlerts: [{ contactId: 'amma', isAutomatic: true, status: 'sent' }] }],
  ])('announces no alert when %s', (_name, overrides) => {
    expect(getQueuedAlert(overrides)).toBeNull();
  });
});
