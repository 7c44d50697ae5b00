import { screen, waitFor } from 'expo-router/testing-library';
import { renderApp } from '../support/render-app';

const ACCOUNTS_BY_START_PATH = [
  ['/welcome', null],
  ['/parent-approval', { state: 'pending_consent' }],
  ['/restore', { state: 'deleted', deletedAt: '2027-01-02T00:00:00.000Z' }],
  ['/parent', { role: 'parent' }],
  ['/supporter', { role: 'supporter' }],
] as const;

describe('route guards', () => {
  it.each(ACCOUNTS_BY_START_PATH)('redirects a journal link to %s for account %j', async (startPath, account) => {
    const app = await renderApp('/journal', { account });
    await waitFor(() => expect(app.getPathname()).toBe(startPath));
  });

  it.each(ACCOUNTS_BY_START_PATH)('opens help for the account that starts at %s', async (_startPath, account) => {
    const app = await renderApp('/help', { account });
    expect(app.getPathname()).toBe('/help');
  });

  it('shows the help button on an unknown path', async () => {
    await renderApp('/unknown-path');
    expect(screen.getByRole('button', { name: 'Get help now' })).toBeOnTheScreen();
  });
});
