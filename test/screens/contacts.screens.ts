import { randomUUID } from 'node:crypto';
import type { DeviceSession } from '../../packages/domain/src/index.ts';
import { addContact, reportCrisisEvent, waitForStoredContacts } from '../e2e/support/crisis.ts';
import { callApi } from '../support/dev-api.ts';
import { setAirplaneMode } from '../support/device.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { createRequestStates, seedBeforePath } from './state-helpers.ts';

async function addSampleContacts(session: DeviceSession) {
  return [
    await addContact(session),
    await addContact(session, { name: 'Kabir', phoneNumber: '+919876540000', autoNotify: false }),
  ];
}

function createFilledState(path: string, prepare: ScreenState['prepare']): ScreenState {
  return { path: seedBeforePath(path, addSampleContacts), prepare };
}

function createOfflineState(path: string) {
  return createFilledState(path, ({ page }) => waitForStoredContacts(page).then(() => setAirplaneMode(page, true)));
}

export const screens: ScreenDefinition[] = [
  {
    name: 'contacts',
    route: '(youth)/contacts',
    states: {
      default: createFilledState('/contacts', ({ page }) => page.getByText('Kabir').waitFor()),
      empty: { path: '/contacts', prepare: ({ page }) => page.getByText('Start with one person').waitFor() },
      'offline-cached': createOfflineState('/contacts'),
      paused: {
        async path({ session }) {
          await addSampleContacts(session);
          await reportCrisisEvent(session, { primaryCategory: 'abuse', categories: ['abuse'] });
          return '/contacts';
        },
        prepare: ({ page }) => page.getByText('Automatic alerts are paused').waitFor(),
      },
      'auto-alert': createFilledState('/contacts', ({ page }) => page.getByRole('switch', { checked: false }).click()),
      edit: createFilledState('/contacts', ({ page }) => page.getByRole('button', { name: 'Edit Kabir' }).click()),
      remove: createFilledState('/contacts', async ({ page }) => {
        await page.getByRole('button', { name: 'Edit Kabir' }).click();
        await page.getByRole('button', { name: 'Remove this person' }).click();
      }),
      'invalid-number': createFilledState('/contacts', async ({ page }) => {
        await page.getByRole('button', { name: 'Add a person' }).click();
        await page.getByRole('textbox', { name: 'Name' }).fill('Zoya');
        await page.getByRole('textbox', { name: 'Mobile number' }).fill('98765');
        await page.getByRole('button', { name: 'Save' }).click();
        await page.getByText('Please check the digits').waitFor();
      }),
      ...createRequestStates({ path: '/contacts' }, '**/v1/contacts'),
    },
  },
  {
    name: 'notify',
    route: 'help/notify',
    states: {
      sent: createFilledState('/help/notify', async ({ page }) => {
        await page.getByRole('button', { name: 'Send alert to Amma' }).click();
        await page.getByText('Sent to Amma').waitFor();
      }),
      'offline-cached': createOfflineState('/help/notify'),
      empty: { path: '/help/notify', prepare: ({ page }) => page.getByText('Start with one person').waitFor() },
      ...createRequestStates({ path: '/help/notify' }, '**/v1/contacts'),
    },
  },
  {
    name: 'alert-history',
    route: '(youth)/alert-history',
    states: {
      default: {
        async path({ session }) {
          const contactIds = await addSampleContacts(session);
          await reportCrisisEvent(session);
          await callApi(session, 'POST /v1/alerts/cancel');
          for (const contactId of contactIds)
            await callApi(session, 'POST /v1/alerts', { id: randomUUID(), contactId });
          return '/alert-history';
        },
        prepare: ({ page }) => page.getByText('Didn’t reach Kabir').waitFor(),
      },
      empty: { path: '/alert-history', prepare: ({ page }) => page.getByText('No alerts so far').waitFor() },
      ...createRequestStates({ path: '/alert-history' }, '**/v1/alerts'),
    },
  },
];
