import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { DeviceSession } from '../../packages/domain/src/index.ts';
import { getTestUrls } from './test-urls.ts';

const APP_START_TIMEOUT_MS = 60_000;

export const DEVICE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

interface AppOptions {
  /** Without a session the app starts signed out. */
  session?: DeviceSession;
  path?: string;
  /** Values for readPreviewSetting, which selects the stand-ins' behaviour. */
  settings?: Record<string, unknown>;
}

/** Playwright starts intercepting file choosers asynchronously, so a listener added just before a click can miss one. */
const keepFileChooserIntercepted = () => undefined;

/** Installs the app on page's device and opens it. page.reload() then acts as a restart of the process. */
export async function openApp(page: Page, { session, path = '/', settings = {} }: AppOptions = {}): Promise<void> {
  const { previewUrl, apiUrlByRegion } = getTestUrls();
  const items = Object.entries({ ...settings, apiUrlByRegion }).map(([name, value]) => [`preview/${name}`, value]);
  if (session !== undefined) items.push(['secret/session', session], ['storage/device/storageFormatVersion', 1]);

  page.off('filechooser', keepFileChooserIntercepted).on('filechooser', keepFileChooserIntercepted);
  const initScript = await page.addInitScript(
    ({ origin, initialItems }) => {
      if (location.origin !== origin || window !== top) return;
      localStorage.clear();
      for (const [key, value] of initialItems) localStorage.setItem(key, JSON.stringify(value));
    },
    { origin: previewUrl, initialItems: items },
  );
  await openPath(page, path);
  await initScript.dispose();
}

/** Restarts an installed app at path, as a deep link does. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.goto(getTestUrls().previewUrl + path);
  await page.getByRole('button').first().waitFor({ timeout: APP_START_TIMEOUT_MS });
}

export async function createDevice(browser: Browser): Promise<Page> {
  return (await browser.newContext(DEVICE_OPTIONS)).newPage();
}

/** Cuts off the API while the app's own files still load, as on a phone. The state survives a restart. */
export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  await setPreviewSetting(page, 'isAirplaneMode', isEnabled);
  await page.evaluate((type) => window.dispatchEvent(new Event(type)), isEnabled ? 'offline' : 'online');
}

export async function setPreviewSetting(page: Page, name: string, value: unknown): Promise<void> {
  await page.evaluate(([key, json]) => localStorage.setItem(key, json), [`preview/${name}`, JSON.stringify(value)]);
}

/** Changes settings of the running app, such as `{ theme: 'dark' }`. Does nothing on a web page. */
export async function setDeviceValues(page: Page, values: Record<string, unknown>): Promise<void> {
  await page.evaluate((entries) => {
    for (const [key, value] of entries) window.previewServices?.deviceValues.setValue({ key }, value);
  }, Object.entries(values));
}

/** Returns the detail of each recordPreviewEvent call with this name since the app started. */
export function listPreviewEvents(page: Page, name: string): Promise<unknown[]> {
  return page.evaluate(
    (eventName) => window.previewEvents.filter((event) => event.name === eventName).map((event) => event.detail),
    name,
  );
}
