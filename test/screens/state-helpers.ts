import type { Page } from '@playwright/test';
import { NATIVE_NAME_BY_LANGUAGE, type DeviceSession, type Language } from '../../packages/domain/src/index.ts';
import { waitForMessage } from '../support/dev-api.ts';
import { openPath } from '../support/device.ts';
import type { ScreenDefinition, ScreenState, StateContext } from './screen-definition.ts';

/** Well-formed, so the app requests its preview. */
export const UNKNOWN_LINK_TOKEN = `in-${'0'.repeat(40)}`;

export const TOAST_DURATION_MS = 4000;

const LANGUAGE_BUTTON_PATTERN = /^(Language|भाषा|மொழி|భాష|ಭಾಷೆ|ভাষা)$/;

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

/** Restarts the app without its timers of delayMs, so that a temporary state lasts through every variant. */
export async function disableTimers(page: Page, delayMs: number): Promise<void> {
  await page.addInitScript((disabledDelayMs) => {
    const startTimer = window.setTimeout;
    window.setTimeout = (handler, timeoutMs, ...args) =>
      timeoutMs === disabledDelayMs ? 0 : startTimer(handler, timeoutMs, ...args);
  }, delayMs);
  await openPath(page, '/');
}

/** Clicks a control, then scrolls to the text that the click shows. */
export async function clickToShow(
  page: Page,
  role: 'button' | 'link' | 'switch',
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole(role, { name }).first().click();
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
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
      prepare: waitForText('on our side'),
    },
    offline: { ...state, path, settings: { isAirplaneMode: true }, prepare: waitForText('We couldn’t connect') },
  };
}

/** Uses the screen's own language button, in the states that show it. */
export async function selectLanguageWithButton({ page }: StateContext, language: Language): Promise<void> {
  const button = page.getByRole('button', { name: LANGUAGE_BUTTON_PATTERN });
  if (language === 'en' || !(await button.isVisible()) || (await page.getByRole('dialog').isVisible())) return;
  await button.click();
  const option = page.getByRole('radio', { name: NATIVE_NAME_BY_LANGUAGE[language] });
  await option.click();
  await option.waitFor({ state: 'hidden' });
}

/** Follows a web page's own link to language. The response to a form has no such link, and stays as it is. */
export async function selectPageLanguage({ page }: StateContext, language: Language): Promise<void> {
  const menuButton = page.locator('.language-menu summary');
  if (language === 'en' || !(await menuButton.isVisible())) return;
  await menuButton.click();
  await page.locator('.language-menu nav').getByText(NATIVE_NAME_BY_LANGUAGE[language]).click();
  await page.locator(`html[lang=${language}]`).waitFor();
}

/** Shows the HTML part of the message that sendMail causes. sendMail resolves to its recipient. */
export function createMailScreen(name: string, sendMail: (language: Language) => Promise<string>): ScreenDefinition {
  return {
    name,
    route: null,
    states: { default: { path: 'about:blank', prepare: ({ page }) => page.waitForLoadState() } },
    showVariant: async ({ page }, language) => page.setContent((await waitForMessage(await sendMail(language))).html),
    // An e-mail loads no font, so that opening it makes no request.
    allowedFaults: /^fallback font/,
  };
}
