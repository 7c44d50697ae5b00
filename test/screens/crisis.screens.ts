import type { DeviceSession } from '../../packages/domain/src/index.ts';
import {
  addContact,
  CRISIS_HEADING,
  reportCrisisEvent,
  saveMoodNote,
  SUICIDAL_TEXT,
  waitForStoredContacts,
} from '../e2e/support/crisis.ts';
import { setAirplaneMode } from '../support/device.ts';
import { getTestUrls } from '../support/test-urls.ts';
import { expectCallButtonInView } from './call-button.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { selectPageLanguage } from './state-helpers.ts';

const waitForHeading: ScreenState['prepare'] = ({ page }) =>
  page.getByRole('heading', { name: CRISIS_HEADING }).waitFor();
const waitForDirectory: ScreenState['prepare'] = ({ page }) => page.getByText('Someone to talk to').waitFor();

async function prepareCheckIn({ session }: { session: DeviceSession }) {
  await addContact(session);
  return '/check-in';
}

export const screens: ScreenDefinition[] = [
  {
    name: 'help',
    route: 'help/index',
    showVariant: expectCallButtonInView,
    states: {
      default: { path: '/help', prepare: waitForHeading },
      'signed-out': { path: '/help', isSignedOut: true, prepare: waitForHeading },
      'long-number': {
        path: '/help',
        account: { countryCode: 'DE', age: 15, state: 'pending_consent' },
        prepare: waitForHeading,
      },
      'all-closed': { path: '/help', account: { countryCode: 'HR' }, time: '07:00', prepare: waitForHeading },
      'no-dialer': {
        path: '/help',
        settings: { launchResult: 'unavailable' },
        async prepare({ page }) {
          await page.getByRole('button', { name: 'No answer?' }).click();
          await page.getByRole('button', { name: 'Call now' }).click();
          await page.getByRole('button', { name: 'Copy' }).waitFor();
        },
      },
      country: { path: '/help', prepare: ({ page }) => page.getByRole('button', { name: 'Change country' }).click() },
    },
  },
  {
    name: 'help-alert',
    route: 'help/index',
    showVariant: expectCallButtonInView,
    states: {
      countdown: {
        path: prepareCheckIn,
        hasMotion: true,
        async prepare({ page }) {
          await saveMoodNote(page, SUICIDAL_TEXT);
          await page.getByRole('button', { name: 'Send now' }).waitFor();
        },
      },
      results: {
        async path({ session }) {
          await addContact(session);
          await addContact(session, { name: 'Kabir', phoneNumber: '+919876540000' });
          await reportCrisisEvent(session);
          return '/help';
        },
        async prepare({ page }) {
          await page.getByRole('button', { name: 'Send now' }).click();
          await page.getByText('Sent to Amma').waitFor();
          await page.getByText('Didn’t reach Kabir').waitFor();
        },
      },
      offline: {
        path: prepareCheckIn,
        async prepare({ page }) {
          await waitForStoredContacts(page);
          await setAirplaneMode(page, true);
          await saveMoodNote(page, SUICIDAL_TEXT);
          await page.getByText('Amma can’t be alerted yet').waitFor();
        },
      },
      'medical-emergency': {
        path: prepareCheckIn,
        async prepare({ page }) {
          await saveMoodNote(page, 'I took an overdose');
          await page.getByText('Emergency services · India').waitFor();
          await page.getByRole('button', { name: 'Send now' }).waitFor();
        },
      },
      paused: {
        path: prepareCheckIn,
        async prepare({ page }) {
          await saveMoodNote(page, 'my dad hits me and I want to die');
          await page.getByRole('button', { name: 'Choose someone' }).waitFor();
        },
      },
    },
  },
  {
    name: 'crisis-banner',
    route: '(youth)/(tabs)/index',
    states: {
      low: {
        path: '/check-in',
        async prepare({ page }) {
          await saveMoodNote(page, 'I feel so hopeless');
          await page.getByRole('button', { name: 'More ways to get help' }).waitFor();
          await page.getByText('Saved to your journal').waitFor();
          await page.getByText('Saved to your journal').waitFor({ state: 'detached' });
        },
      },
      'next-screen': {
        path: '/check-in',
        time: '21:40',
        async prepare({ page }) {
          await saveMoodNote(page, 'I feel so hopeless');
          await page.getByRole('tablist').waitFor();
          await page.getByRole('button', { name: 'More ways to get help' }).waitFor();
          await page.clock.runFor(2000);
          await page.getByRole('tab', { name: 'Journal' }).click();
          await page.getByText('Someone to talk to').waitFor();
        },
      },
      editor: {
        path: '/check-in',
        async prepare({ page }) {
          await saveMoodNote(page, 'I feel so hopeless');
          await page.getByRole('button', { name: 'Write about this' }).click();
          await page.getByText('Someone to talk to').waitFor();
        },
      },
      'old-alert': {
        async path({ session }) {
          await addContact(session);
          await reportCrisisEvent(session, { createdAt: new Date(Date.now() - 7 * 3_600_000).toISOString() });
          return '/';
        },
        prepare: ({ page }) => page.getByText('Should we still ask Amma').waitFor(),
      },
    },
  },
  {
    name: 'hotlines',
    route: 'help/hotlines',
    states: {
      india: { path: '/help/hotlines', account: { age: 16 }, prepare: waitForDirectory },
      'all-closed': {
        path: '/help/hotlines',
        account: { countryCode: 'LU', age: 16 },
        time: '10:00',
        prepare: waitForDirectory,
      },
    },
  },
  {
    name: 'help-page',
    route: null,
    showVariant: (context, language) =>
      selectPageLanguage(context, language).then(() => expectCallButtonInView(context)),
    states: { default: { path: async () => `${getTestUrls().apiUrlByRegion.in}/help`, prepare: waitForHeading } },
  },
];
