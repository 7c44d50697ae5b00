import type { Region } from '../../packages/domain/src/index.ts';

interface TestUrls {
  previewUrl: string;
  inboxUrl: string;
  apiUrlByRegion: Record<Region, string>;
}

/** Playwright's workers are child processes, so the global setup passes the addresses in the environment. */
export function setTestUrls(urls: TestUrls): void {
  process.env.TEST_URLS = JSON.stringify(urls);
}

export function getTestUrls(): TestUrls {
  if (process.env.TEST_URLS === undefined) throw new Error('TEST_URLS is not set: the global setup has not run');
  return JSON.parse(process.env.TEST_URLS) as TestUrls;
}
