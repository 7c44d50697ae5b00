import type { Page } from '@playwright/test';
import type { DeviceSession, Language } from '../../packages/domain/src/index.ts';
import {
  answerRequest,
  approveInApp,
  approveInBrowser,
  createFamily,
  expireLinks,
  PENDING_CHILD,
  requestConsent,
  revokeConsent,
} from '../e2e/support/families.ts';
import { TAMIL_CHILD_NAME, TAMIL_CONSENT_TEXT } from '../e2e/support/tamil-text.ts';
import { callApi, createAccount, generateEmail } from '../support/dev-api.ts';
import { setAirplaneMode } from '../support/device.ts';
import { expectCallButtonInView } from './call-button.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import {
  clickToShow,
  createMailScreen,
  createRequestStates,
  seedBeforePath,
  selectLanguageWithButton,
  selectPageLanguage,
  UNKNOWN_LINK_TOKEN,
  waitForText,
} from './state-helpers.ts';

const account = PENDING_CHILD;
const TAMIL_CHILD = { ...PENDING_CHILD, displayName: TAMIL_CHILD_NAME };
const PARENT = { role: 'parent', email: 'lata@example.test' } as const;
const requestFromAnita = (child: DeviceSession) => requestConsent(child, 'anita@example.test');

function createPendingState(seedData: (child: DeviceSession) => Promise<unknown>, title: string): ScreenState {
  return { account, path: seedBeforePath('/parent-approval', seedData), prepare: waitForText(title) };
}

async function submitParentEmail(page: Page, email: string, expectedText: string) {
  await page.getByRole('textbox', { name: 'Parent’s email' }).fill(email);
  await clickToShow(page, 'button', 'See the message', expectedText);
}

async function sendRequestMail(language: Language) {
  const parentEmail = generateEmail();
  await requestConsent(await createAccount(account), parentEmail, language);
  return parentEmail;
}

async function sendCodeMail(language: Language) {
  const session = await createAccount();
  const { email } = session.account;
  await callApi(session, 'POST /v1/auth/code', { email, language });
  return email;
}

function createLinkStates({ isInApp }: { isInApp: boolean }): Record<string, ScreenState> {
  const part = isInApp ? 'pathname' : 'href';
  const tamilPath: ScreenState['path'] = async ({ session }) => (await requestConsent(session, undefined, 'ta'))[part];

  function createState(
    prepare: ScreenState['prepare'],
    changeLink?: (link: URL, child: DeviceSession) => unknown,
  ): ScreenState {
    return {
      account,
      isSignedOut: true,
      prepare,
      async path({ session }) {
        const link = await requestConsent(session);
        await changeLink?.(link, session);
        return link[part];
      },
    };
  }

  return {
    open: createState(waitForText('is asking for your permission')),
    tamil: {
      account: TAMIL_CHILD,
      path: tamilPath,
      prepare: ({ page }) => page.getByRole('heading', { name: TAMIL_CHILD_NAME }).waitFor(),
    },
    'tamil-incomplete': {
      account: TAMIL_CHILD,
      path: tamilPath,
      async prepare({ page }) {
        const { approval, errors } = TAMIL_CONSENT_TEXT;
        if (isInApp) await page.getByRole('button', { name: approval.approve }).click();
        await clickToShow(
          page,
          'button',
          isInApp ? approval.confirm : approval.approve,
          errors.adult_confirmation_required,
        );
      },
    },
    incomplete: createState(async ({ page }) => {
      await page.getByRole('button', { name: 'Approve' }).click();
      if (isInApp) await page.getByRole('button', { name: 'Confirm and approve' }).click();
      await page.getByText('please tick the box').waitFor();
    }),
    approved: createState(async ({ page }) => {
      await (isInApp ? approveInApp(page) : approveInBrowser(page));
      await page.getByRole('heading', { name: 'Meera can start now' }).waitFor();
    }),
    declined: createState(({ page }) => clickToShow(page, 'button', 'Decline', 'You said no for now')),
    expired: createState(waitForText('This link has expired'), (_link, child) => expireLinks(child)),
    used: createState(waitForText('already answered'), (link) => answerRequest(link, 'approved')),
    revoked: createState(waitForText('no longer open'), (_link, child) => requestConsent(child)),
    invalid: createState(waitForText('don’t recognise this link'), (link) => (link.pathname = '/consent/in-123')),
    ...(isInApp && {
      'tamil-help': {
        account: TAMIL_CHILD,
        path: tamilPath,
        prepare: ({ page }) => clickToShow(page, 'button', 'உடனே உதவி', 'Tele-MANAS'),
      },
    }),
    ...(!isInApp && {
      'other-region': createState(
        waitForText('another country'),
        (link) => (link.pathname = link.pathname.replace('/in-', '/eu-')),
      ),
    }),
  };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'parent-approval',
    route: '(pending)/parent-approval',
    showVariant: expectCallButtonInView,
    states: {
      waiting: createPendingState(requestFromAnita, 'One yes to go'),
      'not-asked': { account, path: '/parent-approval', prepare: waitForText('One more step') },
      'account-options': {
        account,
        path: '/parent-approval',
        async prepare({ page }) {
          await page.getByText('If nobody approves').waitFor();
          await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
        },
      },
      expired: createPendingState((child) => requestFromAnita(child).then(() => expireLinks(child)), 'No answer yet'),
      declined: createPendingState(
        async (child) => answerRequest(await requestConsent(child, 'suresh@example.test'), 'declined'),
        'It’s a no for now',
      ),
      revoked: createPendingState(
        async (child) => revokeConsent(await createFamily({ child, parent: await createAccount(PARENT) })),
        'Your account is paused',
      ),
      ...createRequestStates({ account, path: '/parent-approval' }, '**/v1/consent'),
    },
  },
  {
    name: 'ask-parent',
    route: '(pending)/ask-parent',
    // The language chips name each language in that language.
    allowedFaults: /^untranslated: English$/,
    states: {
      empty: { account, path: '/ask-parent', prepare: waitForText('Who should we ask?') },
      'own-address': {
        account: { ...account, email: 'meera.n@example.test' },
        path: '/ask-parent',
        prepare: ({ page, session }) =>
          submitParentEmail(page, session.account.email.replace('@', '+mum@'), 'That’s your own address'),
      },
      preview: {
        account,
        path: '/ask-parent',
        prepare: ({ page }) => submitParentEmail(page, 'anita@example.test', 'This is all they’ll get'),
      },
      'send-failed': {
        account,
        path: '/ask-parent',
        async prepare({ page }) {
          await submitParentEmail(page, 'anita@example.test', 'This is all they’ll get');
          await setAirplaneMode(page, true);
          await clickToShow(page, 'button', 'Send it', 'We couldn’t connect');
        },
      },
      readdress: {
        account,
        path: seedBeforePath('/parent-approval', requestFromAnita),
        async prepare({ page }) {
          await page.getByRole('button', { name: 'Change email' }).click();
          await page.getByRole('textbox', { name: 'Parent’s email' }).fill('suresh@example.test');
        },
      },
    },
  },
  {
    name: 'consent-link',
    route: 'consent/[token]',
    showVariant: selectLanguageWithButton,
    states: {
      ...createLinkStates({ isInApp: true }),
      ...createRequestStates({ isSignedOut: true, path: `/consent/${UNKNOWN_LINK_TOKEN}` }, '**/v1/consent-links/*'),
    },
  },
  { name: 'consent-page', route: null, showVariant: selectPageLanguage, states: createLinkStates({ isInApp: false }) },
  createMailScreen('consent-mail', sendRequestMail),
  createMailScreen('sign-in-mail', sendCodeMail),
];
