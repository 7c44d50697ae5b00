import type { Page } from '@playwright/test';
import { enterCode, fillProfile, requestCode, signIn, submitDataConsent, submitProfile } from '../e2e/support/auth.ts';
import { callApi } from '../support/dev-api.ts';
import { setAirplaneMode } from '../support/device.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { clickToShow } from './state-helpers.ts';

const waitForHeading = (page: Page, name: string) => page.getByRole('heading', { name }).waitFor();

function createSignedOutState(path: string, prepare: (page: Page) => Promise<unknown>): ScreenState {
  return { isSignedOut: true, path, prepare: ({ page }) => prepare(page) };
}

async function openEmailStep(page: Page) {
  await submitProfile(page, { age: 19 });
  await submitDataConsent(page);
  await page.getByRole('textbox', { name: 'Your email' }).waitFor();
}

async function openCodeStep(page: Page, email: string) {
  await openEmailStep(page);
  return requestCode(page, email);
}

async function submitEmail(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Your email' }).fill(text);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('alert').waitFor();
}

export const screens: ScreenDefinition[] = [
  {
    name: 'welcome',
    route: '(signed-out)/welcome',
    states: {
      default: createSignedOutState('/', (page) => waitForHeading(page, 'Room for every kind of day.')),
      language: createSignedOutState('/', (page) => clickToShow(page, 'button', 'English', 'Language')),
      'session-ended': {
        path: ({ session }) => callApi(session, 'POST /v1/auth/sign-out').then(() => '/'),
        prepare: ({ page }) => waitForHeading(page, 'You’ve been signed out'),
      },
    },
  },
  {
    name: 'sign-up',
    route: '(signed-out)/sign-up',
    // The language chips name each language in that language.
    allowedFaults: /^untranslated: English$/,
    states: {
      filled: createSignedOutState('/sign-up', (page) => fillProfile(page, { age: 16 })),
      empty: createSignedOutState('/sign-up', (page) => waitForHeading(page, 'First, a little about you')),
      invalid: createSignedOutState('/sign-up', async (page) => {
        await page.getByRole('radio', { name: 'United States' }).click();
        await page.getByRole('button', { name: 'Continue' }).click();
        await page.getByText('Pick your state.').waitFor();
      }),
      'member-state': createSignedOutState('/sign-up', async (page) => {
        await page.getByRole('radio', { name: 'European Union' }).click();
        await page.getByRole('button', { name: 'Which country?' }).click();
        await page.getByRole('radio', { name: 'Austria' }).waitFor();
      }),
    },
  },
  {
    name: 'data-consent',
    route: '(signed-out)/data-consent',
    states: {
      default: createSignedOutState('/', async (page) => {
        await submitProfile(page, { age: 19 });
        await waitForHeading(page, 'What we keep');
      }),
      agreed: createSignedOutState('/', async (page) => {
        await submitProfile(page, { age: 19 });
        await page.getByRole('checkbox').click();
      }),
    },
  },
  {
    name: 'email',
    route: '(signed-out)/email',
    states: {
      default: createSignedOutState('/', openEmailStep),
      invalid: createSignedOutState('/', (page) => openEmailStep(page).then(() => submitEmail(page, 'meera@example'))),
    },
  },
  {
    name: 'code',
    route: '(signed-out)/code',
    states: {
      typing: createSignedOutState('/', (page) =>
        openCodeStep(page, 'meera@example.test').then(() => enterCode(page, '482')),
      ),
      wrong: createSignedOutState('/', async (page) => {
        await enterCode(page, (await openCodeStep(page, 'meera.r@example.test')) === '482913' ? '482914' : '482913');
        await page.getByRole('alert').waitFor();
      }),
      offline: createSignedOutState('/', async (page) => {
        const code = await openCodeStep(page, 'meera.k@example.test');
        await setAirplaneMode(page, true);
        await enterCode(page, code);
        await page.getByRole('alert').waitFor();
      }),
      resend: {
        ...createSignedOutState('/', async (page) => {
          await openCodeStep(page, 'meera.s@example.test');
          await page.clock.setSystemTime(await page.evaluate(() => Date.now() + 60_000));
          await page.getByRole('button', { name: 'Send a new code' }).waitFor();
        }),
        time: '18:10',
      },
    },
  },
  {
    name: 'sign-in',
    route: '(signed-out)/sign-in',
    states: {
      default: { ...createSignedOutState('/sign-in', (page) => waitForHeading(page, 'Welcome back')), time: '18:10' },
      offline: {
        ...createSignedOutState('/sign-in', (page) => submitEmail(page, 'meera@example.test')),
        settings: { isAirplaneMode: true },
      },
    },
  },
  {
    name: 'no-account',
    route: '(signed-out)/no-account',
    states: {
      default: createSignedOutState('/', async (page) => {
        await signIn(page, 'meera.ramachandran@example.test');
        await waitForHeading(page, 'No account here yet');
      }),
    },
  },
  {
    name: 'child-helplines',
    route: '(signed-out)/child-helplines',
    states: {
      default: createSignedOutState('/', async (page) => {
        await submitProfile(page, { age: 11 });
        await waitForHeading(page, 'Someone will listen');
      }),
    },
  },
];
