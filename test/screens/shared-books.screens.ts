import { randomUUID } from 'node:crypto';
import type { DeviceSession, Language } from '../../packages/domain/src/index.ts';
import { fillProfile } from '../e2e/support/auth.ts';
import {
  BOOK_OWNER,
  createBook,
  createFriendsBook,
  createInvite,
  createWaitingNote,
  writeBookEntry,
} from '../e2e/support/sharing.ts';
import { callApi, createAccount } from '../support/dev-api.ts';
import { setAirplaneMode } from '../support/device.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import {
  clickToShow,
  createRequestStates,
  seedBeforePath,
  selectLanguageWithButton,
  selectPageLanguage,
  UNKNOWN_LINK_TOKEN,
  waitForText,
} from './state-helpers.ts';

async function createFamilyBook(owner: DeviceSession) {
  const member = await createAccount({ displayName: 'Appa', role: 'supporter', age: 52 });
  const book = await createBook(owner);
  await book.addMember(member);
  await book.addEntry(member, 'The jasmine has flowered.');
  return book;
}

async function seedSharing(session: DeviceSession) {
  await createFamilyBook(session);
  await createFriendsBook(session);
  await createWaitingNote(session);
}

function createJoinPath(target: 'path' | 'url', language: Language = 'en'): ScreenState['path'] {
  return async () => {
    const owner = await createAccount({ ...BOOK_OWNER, displayName: 'Riya' });
    const { bookId } = await createBook(owner, { title: 'Sunday letters', cover: 'moon' });
    return (await createInvite(owner, { bookId, language }))[target];
  };
}

const LIST_PATH = '/journal/shared-books';
const account = BOOK_OWNER;
const SUPPORTER = { role: 'supporter', displayName: 'Paati', age: 71 } as const;

/** Opens the owner's sheet for the member Appa, then runs prepareSheet. */
function createMemberState(prepareSheet: ScreenState['prepare']): ScreenState {
  return {
    account,
    path: async ({ session }) => (await createFamilyBook(session)).path,
    async prepare(context) {
      await context.page.getByRole('button', { name: 'Appa' }).click();
      await prepareSheet(context);
    },
  };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'shared-books',
    route: '(youth)/(tabs)/journal/shared-books',
    states: {
      books: { account, path: seedBeforePath(LIST_PATH, seedSharing), prepare: waitForText('Riya wrote a page') },
      empty: { path: LIST_PATH, prepare: waitForText('See the add-on') },
      create: {
        account,
        path: LIST_PATH,
        prepare: ({ page }) => clickToShow(page, 'button', 'Start a shared book', 'Start the book'),
      },
      'requested-and-blocked': {
        account,
        path: seedBeforePath(LIST_PATH, async (session) => {
          const { owner } = await createFriendsBook(session);
          await callApi(session, `PUT /v1/blocks/${owner.account.id}`);
          const requestedBook = await createBook(await createAccount({ ...BOOK_OWNER, displayName: 'Appa' }));
          await requestedBook.addRequest(session);
        }),
        prepare: waitForText('Unblock'),
      },
      'moved-writing': {
        path: LIST_PATH,
        async prepare({ page, session }) {
          const { owner, bookId } = await createFriendsBook(session);
          await page.reload();
          await page.getByRole('button', { name: /^Back benchers.*1 page/ }).click();
          await setAirplaneMode(page, true);
          await writeBookEntry(page, 'Back benchers', 'Written on the train.');
          await callApi(owner, `DELETE /v1/books/${bookId}/members/${session.account.id}`);
          await setAirplaneMode(page, false);
          await clickToShow(page, 'button', 'See my shared books', 'A page moved to your own journal');
          await page.getByText('Page saved').waitFor({ state: 'detached' });
        },
      },
      ...createRequestStates({ path: LIST_PATH }, '**/v1/books'),
    },
  },
  {
    name: 'shared-books-for-adult',
    route: '(active)/shared-books/index',
    states: {
      books: {
        account: SUPPORTER,
        path: seedBeforePath('/shared-books', createFriendsBook),
        prepare: waitForText('Riya wrote a page'),
      },
    },
  },
  {
    name: 'shared-book',
    route: '(active)/shared-books/[bookId]',
    states: {
      'join-request': {
        account,
        async path({ session }) {
          const book = await createFamilyBook(session);
          await book.addRequest(await createAccount({ displayName: 'Paati' }));
          return book.path;
        },
        prepare: waitForText('2 people · 1 page'),
      },
      member: createMemberState(waitForText('Report Appa')),
      block: createMemberState(({ page }) => clickToShow(page, 'button', 'Block Appa', 'Their pages disappear')),
      remove: createMemberState(({ page }) => clickToShow(page, 'button', 'Remove from this book', 'Remove Appa?')),
      lapsed: {
        async path({ session }) {
          const { owner, bookId, path } = await createFriendsBook(session);
          await callApi(owner, `DELETE /v1/books/${bookId}/members/${owner.account.id}`);
          return path;
        },
        prepare: waitForText('read-only for now'),
      },
      leave: {
        path: async ({ session }) => (await createFriendsBook(session)).path,
        prepare: ({ page }) => clickToShow(page, 'button', 'Leave this book', 'Keep a copy'),
      },
      report: {
        path: seedBeforePath(LIST_PATH, createFriendsBook),
        async prepare({ page }) {
          await page.getByRole('button', { name: 'Riya wrote a page' }).click();
          await page.getByRole('button', { name: /^More/ }).click();
          await clickToShow(page, 'button', 'Report this page', 'Bullying or threats');
        },
      },
      removed: { path: `/shared-books/${randomUUID()}`, prepare: waitForText('You’re not in this book') },
      ...createRequestStates({ path: `/shared-books/${randomUUID()}` }, '**/v1/books'),
    },
  },
  {
    name: 'shared-shelf',
    route: '(youth)/(tabs)/journal/index',
    states: {
      spines: {
        account: { ...account, hasHistory: true },
        path: seedBeforePath('/journal', seedSharing),
        prepare: waitForText('Back benchers'),
      },
    },
  },
  {
    name: 'join-link',
    route: 'join/[token]',
    showVariant: selectLanguageWithButton,
    states: {
      'signed-out': { isSignedOut: true, path: createJoinPath('path'), prepare: waitForText('Create a free account') },
      tamil: { isSignedOut: true, path: createJoinPath('path', 'ta'), prepare: waitForText('Sunday letters') },
      'signed-in': { path: createJoinPath('path'), prepare: waitForText('will see your name') },
      asked: {
        path: createJoinPath('path'),
        prepare: ({ page }) => clickToShow(page, 'button', 'Ask to join', 'You asked to join'),
      },
      'other-region': {
        account: { countryCode: 'GB' },
        path: createJoinPath('path'),
        prepare: waitForText('kept in another region'),
      },
      ...createRequestStates({ isSignedOut: true, path: `/join/${UNKNOWN_LINK_TOKEN}` }, '**/v1/join-links/*'),
    },
  },
  {
    name: 'join-page',
    route: null,
    showVariant: selectPageLanguage,
    states: {
      open: { path: createJoinPath('url'), prepare: waitForText('How to join') },
      tamil: { path: createJoinPath('url', 'ta'), prepare: waitForText('Sunday letters') },
    },
  },
  {
    name: 'role',
    route: '(signed-out)/role',
    states: {
      selected: {
        isSignedOut: true,
        path: createJoinPath('path'),
        async prepare({ page }) {
          await page.getByRole('button', { name: 'Create a free account' }).click();
          await fillProfile(page, { age: 52 });
          await page.getByRole('button', { name: 'Continue' }).click();
          await page.getByRole('radio', { name: 'I’m here for someone else' }).click();
        },
      },
    },
  },
  {
    name: 'supporter-home',
    route: '(supporter)/supporter',
    states: {
      books: {
        account: SUPPORTER,
        path: seedBeforePath('/supporter', createFriendsBook),
        prepare: waitForText('Riya wrote a page'),
      },
      empty: { account: SUPPORTER, path: '/supporter', prepare: waitForText('One book, many hands') },
      error: createRequestStates({ account: SUPPORTER, path: '/supporter' }, '**/v1/books').error,
    },
  },
  {
    name: 'visibility',
    route: '(youth)/visibility',
    states: {
      people: { account, path: seedBeforePath('/visibility', seedSharing), prepare: waitForText('Appa') },
      nobody: { path: '/visibility', prepare: waitForText('You aren’t sharing a book.') },
      ...createRequestStates({ path: '/visibility' }, '**/v1/books'),
    },
  },
];
