import type { DeviceSession } from '../../packages/domain/src/index.ts';
import { fillProfile } from '../e2e/support/auth.ts';
import { BOOK_OWNER, createBook, createFriendsBook, createInvite, createWaitingNote } from '../e2e/support/sharing.ts';
import { callApi, createAccount } from '../support/dev-api.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { clickToShow, createRequestStates, seedBeforePath, waitForText } from './state-helpers.ts';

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

function createJoinPath(target: 'path' | 'url'): ScreenState['path'] {
  return async () => {
    const owner = await createAccount({ ...BOOK_OWNER, displayName: 'Riya' });
    const { bookId } = await createBook(owner, { title: 'Sunday letters', cover: 'moon' });
    return (await createInvite(owner, { bookId }))[target];
  };
}

const account = BOOK_OWNER;

export const screens: ScreenDefinition[] = [
  {
    name: 'shared-books',
    route: '(active)/shared-books/index',
    states: {
      books: { account, path: seedBeforePath('/shared-books', seedSharing), prepare: waitForText('Riya wrote a page') },
      empty: { path: '/shared-books', prepare: waitForText('See the add-on') },
      create: {
        account,
        path: '/shared-books',
        prepare: ({ page }) => clickToShow(page, 'button', 'Start a shared book', 'Start the book'),
      },
      error: createRequestStates({ path: '/shared-books' }, '**/v1/books').error,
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
        path: seedBeforePath('/shared-books', createFriendsBook),
        async prepare({ page }) {
          await page.getByRole('button', { name: 'Riya wrote a page' }).click();
          await page.getByRole('button', { name: /^More/ }).click();
          await clickToShow(page, 'button', 'Report this page', 'Bullying or threats');
        },
      },
    },
  },
  {
    name: 'shared-shelf',
    route: '(youth)/(tabs)/journal',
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
    states: {
      'signed-out': { isSignedOut: true, path: createJoinPath('path'), prepare: waitForText('Create a free account') },
      'other-region': {
        account: { countryCode: 'GB' },
        path: createJoinPath('path'),
        prepare: waitForText('kept in another region'),
      },
    },
  },
  {
    name: 'join-page',
    route: null,
    states: { open: { path: createJoinPath('url'), prepare: waitForText('How to join') } },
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
        account: { role: 'supporter', displayName: 'Paati', age: 71 },
        path: seedBeforePath('/supporter', createFriendsBook),
        prepare: waitForText('Riya wrote a page'),
      },
    },
  },
  {
    name: 'visibility',
    route: '(youth)/visibility',
    states: {
      people: { account, path: seedBeforePath('/visibility', seedSharing), prepare: waitForText('Appa') },
      nobody: { path: '/visibility', prepare: waitForText('You share no book with anyone.') },
      loading: createRequestStates({ path: '/visibility' }, '**/v1/books').loading,
    },
  },
];
