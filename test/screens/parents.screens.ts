import type { Page } from '@playwright/test';
import type { Language } from '../../packages/domain/src/index.ts';
import { setPin } from '../e2e/support/app-lock.ts';
import {
  createFamily,
  expireLinks,
  offerContact,
  requestParentPageLink,
  revokeConsent,
  sendNote,
  type Family,
} from '../e2e/support/families.ts';
import { TAMIL_CHILD_NAME, TAMIL_CONSENT_TEXT, TAMIL_NOTE_TEXT, TAMIL_PARENT_NAME } from '../e2e/support/tamil-text.ts';
import { callApi, callInbox, createAccount, type AccountOptions } from '../support/dev-api.ts';
import { setAirplaneMode } from '../support/device.ts';
import { getTestUrls } from '../support/test-urls.ts';
import { scrollBelowHeader } from './capture-device.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import {
  clickToShow,
  createMailScreen,
  createRequestStates,
  seedBeforePath,
  selectPageLanguage,
  waitForText,
} from './state-helpers.ts';

const PARENT: AccountOptions = { role: 'parent', displayName: 'Anita' };
const TAMIL_PARENT: AccountOptions = { role: 'parent', displayName: TAMIL_PARENT_NAME, language: 'ta' };
const CHILD: AccountOptions = { age: 15 };
const NOTES = [TAMIL_NOTE_TEXT, 'Lights off soon, kanna. Dosa at eight!', 'Proud of you, whatever the marks say.'];

type Prepare = ScreenState['prepare'];
type SeedFamily = (family: Family) => Promise<unknown>;

function createDashboardState(prepare: Prepare, seedFamily?: SeedFamily): ScreenState {
  const path = seedBeforePath('/parent', (parent) => createFamily({ parent }).then(seedFamily));
  return { account: PARENT, path, prepare };
}

function createChildState(path: string, seedFamily: SeedFamily, prepare: Prepare): ScreenState {
  return {
    account: CHILD,
    time: '07:41',
    path: seedBeforePath(path, (child) => createFamily({ child }).then(seedFamily)),
    prepare,
  };
}

function createPageState(prepare: Prepare, seedFamily?: SeedFamily): ScreenState {
  return {
    account: PARENT,
    prepare,
    async path({ session: parent }) {
      const family = await createFamily({ parent });
      const { href } = await requestParentPageLink(parent);
      await seedFamily?.(family);
      return href;
    },
  };
}

function createTamilPageState(prepare: Prepare): ScreenState {
  return {
    account: TAMIL_PARENT,
    prepare,
    async path({ session: parent }) {
      await createFamily({ parent, child: await createAccount({ ...CHILD, displayName: TAMIL_CHILD_NAME }) });
      return (await requestParentPageLink(parent)).href;
    },
  };
}

async function sendPageMail(language: Language) {
  const parent = await createAccount({ ...PARENT, language });
  await requestParentPageLink(parent);
  return parent.account.email;
}

async function addSibling({ parent }: Family) {
  await createFamily({ parent, child: await createAccount({ age: 13, displayName: 'Rohan' }) });
}

async function sendNotes(family: Family) {
  for (const text of NOTES) await sendNote(family, text);
}

async function addParentAsContact(family: Family) {
  await offerContact(family);
  await callApi(family.child, 'POST /v1/parent-link/contact');
}

function typeNote(page: Page, text = 'Proud of you, whatever the marks say. Chai break at five?') {
  return page.getByRole('textbox', { name: 'Your note' }).fill(text);
}

async function submitNote(page: Page, expectedText: string, text?: string) {
  await typeNote(page, text);
  await clickToShow(page, 'button', 'Send to Meera', expectedText);
}

async function openGuide(page: Page, title: string) {
  const summary = page.getByText(title);
  await summary.click();
  await scrollBelowHeader(page, await summary.evaluateHandle((element) => element));
}

const submitLongNote: Prepare = ({ page }) =>
  submitNote(page, 'Please shorten it', 'Thinking of you today. '.repeat(23));

export const screens: ScreenDefinition[] = [
  {
    name: 'parent-dashboard',
    route: '(parent)/parent',
    states: {
      writing: { ...createDashboardState(({ page }) => typeNote(page)), visibleText: '57 / 500' },
      'two-children': createDashboardState(waitForText('Rohan'), (family) =>
        Promise.all([addSibling(family), offerContact(family)]),
      ),
      sent: createDashboardState(({ page }) => submitNote(page, 'Sent.')),
      'too-long': createDashboardState(submitLongNote),
      'send-failed': createDashboardState(async ({ page }) => {
        await typeNote(page);
        await setAirplaneMode(page, true);
        await submitNote(page, 'We couldn’t connect.');
      }),
      'withdraw-consent': createDashboardState(({ page }) =>
        clickToShow(page, 'switch', 'Consent', 'Withdraw your consent?'),
      ),
      revoked: createDashboardState(waitForText('Paused'), revokeConsent),
      'restore-consent': createDashboardState(
        ({ page }) => clickToShow(page, 'switch', 'Consent', 'Give your consent again?'),
        revokeConsent,
      ),
      offer: createDashboardState(async ({ page }) => {
        await page.getByRole('switch', { name: 'Offer' }).click();
        await page.getByRole('textbox', { name: 'Your mobile number' }).fill('98765');
        await clickToShow(page, 'button', 'Send offer', 'Please check the digits');
      }),
      'withdraw-offer': createDashboardState(
        ({ page }) => clickToShow(page, 'switch', 'Offer', 'Withdraw your offer?'),
        offerContact,
      ),
      empty: { account: PARENT, path: '/parent', prepare: waitForText('No one is linked') },
      ...createRequestStates({ account: PARENT, path: '/parent' }, '**/v1/children'),
    },
  },
  {
    name: 'alert-guide',
    route: '(parent)/alert-guide',
    states: { default: { account: PARENT, path: '/alert-guide', prepare: waitForText('Reach them now') } },
  },
  {
    name: 'parent-notes',
    route: '(youth)/parent-notes',
    states: {
      history: createChildState('/parent-notes', sendNotes, waitForText('Dosa at eight')),
      delete: createChildState('/parent-notes', sendNotes, ({ page }) =>
        clickToShow(page, 'button', 'Delete the note', 'Delete this note?'),
      ),
      muted: createChildState('/parent-notes', sendNotes, ({ page }) =>
        clickToShow(page, 'switch', 'Mute notes', 'tucked away'),
      ),
      empty: { account: CHILD, path: '/parent-notes', prepare: waitForText('No notes here') },
      ...createRequestStates({ account: CHILD, path: '/parent-notes' }, '**/v1/parent-notes'),
    },
  },
  {
    name: 'home-with-parent',
    route: '(youth)/(tabs)/index',
    states: {
      note: {
        ...createChildState(
          '/',
          (family) => sendNotes(family).then(() => offerContact(family)),
          waitForText('Note from home · Amma'),
        ),
        visibleText: 'Proud of you',
      },
      'turned-18': createChildState(
        '/',
        async (family) => {
          await addParentAsContact(family);
          await callInbox('POST /api/families/turn-adult', { email: family.child.account.email });
        },
        waitForText('Keep Amma as an emergency contact?'),
      ),
    },
  },
  {
    name: 'contacts-with-parent',
    route: '(youth)/contacts',
    states: {
      offer: createChildState('/contacts', offerContact, waitForText('Amma offered to be one of your people')),
    },
  },
  {
    name: 'parent-page',
    route: null,
    showVariant: selectPageLanguage,
    states: {
      default: createPageState(waitForText('Rohan'), addSibling),
      writing: createPageState(({ page }) => typeNote(page)),
      'language-changed': createPageState(async (context) => {
        await typeNote(context.page);
        await selectPageLanguage(context, 'hi');
      }),
      sent: createPageState(({ page }) => submitNote(page, 'Sent.')),
      'too-long': createPageState(submitLongNote),
      guide: createPageState(({ page }) => openGuide(page, 'If you get a check-in alert')),
      'withdraw-consent': createPageState(({ page }) =>
        clickToShow(page, 'link', 'Withdraw consent', 'Withdraw your consent?'),
      ),
      'pin-required': createPageState(
        async ({ page }) => {
          await page.getByRole('link', { name: 'Withdraw consent' }).click();
          await clickToShow(page, 'button', 'Withdraw consent', 'Please enter your PIN');
        },
        ({ parent }) => setPin(parent),
      ),
      tamil: createTamilPageState(({ page }) => page.getByRole('textbox').fill(TAMIL_NOTE_TEXT)),
      'tamil-guide': createTamilPageState(({ page }) => openGuide(page, TAMIL_CONSENT_TEXT.guide.title)),
      'tamil-withdraw-consent': createTamilPageState(({ page }) => {
        const { confirm, title } = TAMIL_CONSENT_TEXT.consentChange.withdraw;
        return clickToShow(page, 'link', confirm, title);
      }),
      revoked: createPageState(waitForText('Paused'), revokeConsent),
      empty: {
        account: PARENT,
        path: async ({ session }) => (await requestParentPageLink(session)).href,
        prepare: waitForText('No one is linked'),
      },
      expired: createPageState(waitForText('This link has expired'), ({ parent }) => expireLinks(parent)),
      renewed: createPageState(
        ({ page }) => clickToShow(page, 'button', 'Email me a new link', 'Check your inbox'),
        ({ parent }) => expireLinks(parent),
      ),
      'request-link': {
        path: async () => `${getTestUrls().apiUrlByRegion.in}/parent`,
        prepare: ({ page }) => clickToShow(page, 'button', 'Email me a new link', 'Please enter your email'),
      },
    },
  },
  createMailScreen('parent-mail', sendPageMail),
];
