import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { resetAuthFlow, useAuthFlow } from '../../src/features/auth/auth-flow';
import { createFakePorts } from '../fakes/create-fake-ports';
import { createErrorResponse } from '../fakes/fake-api';
import { createSession } from '../support/create-session';
import { renderApp } from '../support/render-app';

const expiresAt = '2099-01-01T00:00:00.000Z';
const LINK_TOKEN = `in-${'0'.repeat(40)}`;
const INVITE = {
  id: 'i1',
  name: 'Paati',
  language: 'en',
  bookId: null,
  url: 'https://in.test/invite/1',
  status: 'open',
  expiresAt,
};
const BOOK = {
  id: 'b1',
  title: 'Back benchers',
  type: 'friends',
  cover: 'chatter',
  ownerId: 'u2',
  isWritable: true,
  members: [{ id: 'u2', name: 'Riya' }],
  formerAuthors: [],
  joinRequests: [],
};
const OVERVIEW = { books: [BOOK], requestedBooks: [], blockedPeople: [] };
const RESPONSE_BY_ROUTE = {
  'GET /v1/parent-link': {
    parent: { id: 'u1', name: 'Amma', offeredPhoneNumber: null },
    formerParentContactName: null,
  },
  'GET /v1/invites': { invites: [INVITE] },
  'GET /v1/supporter-notes': { notes: [{ id: 'n1', authorName: 'Kabir', createdAt: '2027-01-01T00:00:00.000Z' }] },
  'GET /v1/books': OVERVIEW,
  'GET /v1/contacts': { contacts: [{ id: 'c1', name: 'Anna', autoNotify: true }], areAlertsPaused: false },
  'GET /v1/entitlements': {
    stores: [],
    grants: [{ name: 'premium', source: 'school', expiresAt, schoolName: 'Oak School', subscription: null }],
  },
};

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function renderWithResponses(path, overrides = {}) {
  const ports = createFakePorts();
  for (const [route, response] of Object.entries({ ...RESPONSE_BY_ROUTE, ...overrides }))
    ports.api.setHandler(route, () => response);
  return renderApp(path, { account: {}, ports });
}

describe('Who can see what', () => {
  it('lists the parent, supporter, member, contact and school', async () => {
    await renderWithResponses('/visibility');
    for (const name of ['Amma', 'Paati', 'Riya', 'Anna', 'Oak School'])
      expect(await screen.findByText(name)).toBeOnTheScreen();
  });

  it('does not call a group empty when it failed to load', async () => {
    await renderWithResponses('/visibility', { 'GET /v1/books': createErrorResponse('internal_error') });
    await screen.findByText('Your list of people didn’t load');
    expect(screen.queryByText(/You aren’t sharing a book/)).toBeNull();
  });
});

describe('notes', () => {
  it('deletes a note without fetching its text', async () => {
    const { ports } = await renderWithResponses('/notes', { 'DELETE /v1/supporter-notes/n1': {} });
    await pressButton(/without reading it/);
    await pressButton('Delete note');
    await waitFor(() => expect(ports.api.listRequests('DELETE /v1/supporter-notes/n1')).toHaveLength(1));
    expect(ports.api.listRequests('GET /v1/supporter-notes/n1')).toEqual([]);
  });

  it('hands the link of an open invite to the share sheet', async () => {
    const { ports } = await renderWithResponses('/notes');
    await fireEvent.press(await screen.findByText('Paati'));
    await pressButton('Share the link');
    await waitFor(() => expect(ports.linkSharer.sharedTexts).toEqual([expect.stringContaining(INVITE.url)]));
  });

  it('copies the full URL of an invite whose preview is abbreviated', async () => {
    const { ports } = await renderWithResponses('/notes');
    await fireEvent.press(await screen.findByText('Paati'));
    await screen.findByText('in.test/invite/…');
    await pressButton('Copy message');
    await waitFor(() => expect(ports.clipboard.text).toContain('https://in.test/invite/1'));
  });

  it('offers to copy a note whose link was revoked while it was written', async () => {
    const { ports } = await renderWithResponses(`/invite/${LINK_TOKEN}`, {
      [`GET /v1/note-links/${LINK_TOKEN}`]: { errorCode: null, language: 'en', region: 'in', inviterName: 'Riya' },
      [`POST /v1/note-links/${LINK_TOKEN}`]: createErrorResponse('link_revoked'),
    });
    await fireEvent.changeText(await screen.findByLabelText('Your note'), 'Well done.');
    await pressButton('Send note');
    await pressButton('Copy my note');
    await waitFor(() => expect(ports.clipboard.text).toBe('Well done.'));
  });
});

describe('shared book', () => {
  it('reopens the link from which a young person signed up, once consent arrives', async () => {
    useAuthFlow.setState({ joinToken: 'in-1' });
    const { services, getPathname } = await renderApp('/parent-approval', { account: { state: 'pending_consent' } });
    await act(resetAuthFlow);
    await act(() => services.sessionManager.saveAccount(createSession().account));
    await waitFor(() => expect(getPathname()).toBe('/join/in-1'));
  });

  it('offers no writing while its add-on has lapsed', async () => {
    await renderWithResponses('/shared-books/b1', {
      'GET /v1/books': { ...OVERVIEW, books: [{ ...BOOK, isWritable: false }] },
    });
    await screen.findByText('This book is read-only for now');
    expect(screen.queryByRole('button', { name: 'Write' })).toBeNull();
  });
});
