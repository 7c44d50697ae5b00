import type { Page } from '@playwright/test';
import { setPin, waitForCode } from '../e2e/support/app-lock.ts';
import { getTestUrls } from '../support/test-urls.ts';
import type { ScreenDefinition, StateContext } from './screen-definition.ts';
import { clickToShow, selectPageLanguage, waitForText } from './state-helpers.ts';

const getDeletionPageUrl = () => Promise.resolve(`${getTestUrls().apiUrlByRegion.in}/delete-account`);

async function confirmDeletion(page: Page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my account' }).click();
}

async function openCodeStep({ page, session }: StateContext) {
  await page.getByRole('textbox').fill(session.account.email);
  await clickToShow(page, 'button', 'Send me a code', 'Check your inbox');
}

async function openConfirmationStep({ page, session }: StateContext) {
  await openCodeStep({ page, session });
  await page.getByRole('textbox').fill(await waitForCode(session));
  await clickToShow(page, 'button', 'Continue', 'Before you go');
}

export const screens: ScreenDefinition[] = [
  {
    name: 'delete-account',
    route: '(account)/delete-account',
    states: {
      default: { path: '/delete-account', prepare: waitForText('What else happens') },
      confirmation: {
        path: '/delete-account',
        prepare: ({ page }) => clickToShow(page, 'button', 'Delete my account', 'Delete your account?'),
      },
      deleted: {
        path: '/delete-account',
        async prepare({ page }) {
          await confirmDeletion(page);
          await page.getByText('Account deleted.').waitFor();
        },
      },
      offline: {
        account: { age: 15, state: 'pending_consent' },
        path: '/delete-account',
        settings: { isAirplaneMode: true },
        async prepare({ page }) {
          await confirmDeletion(page);
          await page.getByText('We couldn’t connect').waitFor();
        },
      },
    },
  },
  {
    name: 'restore',
    route: '(deleted)/restore',
    states: {
      default: { account: { state: 'deleted' }, path: '/restore', prepare: waitForText('Your pages are still here') },
      erase: {
        account: { state: 'deleted' },
        path: '/restore',
        prepare: ({ page }) => clickToShow(page, 'button', 'Erase everything now', 'This can’t be undone'),
      },
    },
  },
  {
    name: 'deletion-page',
    route: null,
    showVariant: selectPageLanguage,
    states: {
      default: { path: getDeletionPageUrl, prepare: waitForText('Send me a code') },
      code: { account: { email: 'meera.d@example.test' }, path: getDeletionPageUrl, prepare: openCodeStep },
      confirmation: { path: ({ session }) => setPin(session).then(getDeletionPageUrl), prepare: openConfirmationStep },
      deleted: {
        path: getDeletionPageUrl,
        async prepare(context) {
          await openConfirmationStep(context);
          await clickToShow(context.page, 'button', 'Delete my account', 'Your account is deleted');
        },
      },
    },
  },
];
