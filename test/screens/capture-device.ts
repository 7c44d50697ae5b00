import type { Browser, Page } from '@playwright/test';
import { createDevice } from '../support/device.ts';
import { collectUncaughtErrors } from '../support/fixtures.ts';
import { applyVariant, type VariantName } from './variants.ts';

export interface CaptureDevice {
  page: Page;
  uncaughtErrors: string[];
  /** Switches without a reload, so the screen keeps its state. */
  switchVariant: (name: VariantName) => Promise<void>;
}

export async function createCaptureDevice(browser: Browser): Promise<CaptureDevice> {
  const page = await createDevice(browser);
  const devTools = await page.context().newCDPSession(page);
  return {
    page,
    uncaughtErrors: collectUncaughtErrors(page),
    switchVariant: (name) => applyVariant(page, devTools, name),
  };
}
