import type { Page } from '@playwright/test';
import type { DeviceSession } from '../../packages/domain/src/index.ts';
import { waitForMessage } from '../support/dev-api.ts';
import type { ScreenState } from './screen-definition.ts';

/** Well-formed, so the app requests its preview. */
export const UNKNOWN_LINK_TOKEN = `in-${'0'.repeat(40)}`;

/** Returns a path that first prepares the server's data for the state's account. */
export function seedBeforePath(
  path: string,
  seedData: (session: DeviceSession) => Promise<unknown>,
): ScreenState['path'] {
  return ({ session }) => seedData(session).then(() => path);
}

export function waitForText(text: string): ScreenState['prepare'] {
  return ({ page }) => page.getByText(text).first().waitFor();
}

/** Clicks a control, then scrolls to the text that the click shows. */
export async function clickToShow(
  page: Page,
  role: 'button' | 'link' | 'switch',
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole(role, { name }).first().click();
  await page.getByText(text).first().scrollIntoViewIfNeeded();
}

/** The states of a screen whose first request to apiPattern is pending, fails, or has no connection. */
export function createRequestStates(
  { path, ...state }: Pick<ScreenState, 'account' | 'isSignedOut'> & { path: string },
  apiPattern: string,
): Record<'loading' | 'error' | 'offline', ScreenState> {
  const failure = { status: 500, json: { code: 'internal_error' }, headers: { 'access-control-allow-origin': '*' } };
  return {
    loading: {
      ...state,
      path: ({ page }) => page.route(apiPattern, () => undefined).then(() => path),
      prepare: ({ page }) => page.getByRole('progressbar', { name: 'Loading' }).waitFor(),
    },
    error: {
      ...state,
      path: ({ page }) => page.route(apiPattern, (route) => route.fulfill(failure)).then(() => path),
      prepare: waitForText('Something went wrong on our side'),
    },
    offline: { ...state, path, settings: { isAirplaneMode: true }, prepare: waitForText('We couldn’t connect') },
  };
}

/** Shows the HTML part of the message that sendMail causes. sendMail resolves to its recipient. */
export function createMailState(
  sendMail: (session: DeviceSession) => Promise<string>,
  account?: ScreenState['account'],
): ScreenState {
  return {
    account,
    path: 'about:blank',
    prepare: async ({ page, session }) => page.setContent((await waitForMessage(await sendMail(session))).html),
  };
}
