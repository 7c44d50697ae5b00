import { readdir } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { DeviceSession, Language } from '../../packages/domain/src/index.ts';
import type { AccountOptions } from '../support/dev-api.ts';

const FILE_SUFFIX = '.screens.ts';

export interface StateContext {
  page: Page;
  /** The account that was created for this state. A signed-out state has one too, for preparing links. */
  session: DeviceSession;
}

export interface ScreenState {
  account?: AccountOptions;
  isSignedOut?: boolean;
  /** Where the app starts. A function can prepare server data first. An absolute URL opens a server page. */
  path: string | ((context: StateContext) => Promise<string>);
  /** Values for readPreviewSetting, such as `{ isAirplaneMode: true }`. */
  settings?: Record<string, unknown>;
  /** The device's local time today, as HH:MM. A state that uses page.clock must set it. */
  time?: string;
  /** Turns Reduce Motion off. */
  hasMotion?: boolean;
  /** Brings the screen into the state, in English, and waits until it shows. */
  prepare: (context: StateContext) => Promise<unknown>;
  /** English text whose element is scrolled to the top in every variant. */
  anchorText?: string;
  /** English text whose element is scrolled into view only in the variants that would hide it. */
  visibleText?: string;
}

export interface ScreenDefinition {
  name: string;
  /** The file in apps/mobile/src/app, without its extension. Null for a web page, an e-mail or the crash screen. */
  route: string | null;
  /** Every state is captured in light and dark. The first is also captured small, with large text and translated. */
  states: Record<string, ScreenState>;
  /** Runs for each variant, for a screen that does not follow a change of the app's settings. */
  showVariant?: (context: StateContext, language: Language) => Promise<unknown>;
  /** Matches the audits' findings that are intended on this screen. A comment gives the reason. */
  allowedFaults?: RegExp;
}

/** Loads `screens` from each <feature>.screens.ts, or only from those of featureNames. */
export async function loadScreenDefinitions(featureNames?: string[]): Promise<ScreenDefinition[]> {
  const fileNames = featureNames?.map((name) => name + FILE_SUFFIX) ?? (await readdir(import.meta.dirname));
  const modules = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith(FILE_SUFFIX))
      .map((fileName) => import(`./${fileName}`) as Promise<{ screens: ScreenDefinition[] }>),
  );
  return modules.flatMap(({ screens }) => screens);
}
