import { getTestUrls } from '../support/test-urls.ts';
import type { ScreenDefinition } from './screen-definition.ts';
import { clickToShow, selectPageLanguage, waitForText } from './state-helpers.ts';

const getPageUrl = (name: string) => () => Promise.resolve(`${getTestUrls().apiUrlByRegion.in}/legal/${name}`);

export const screens: ScreenDefinition[] = [
  {
    name: 'legal',
    route: 'legal/[name]',
    states: {
      privacy: { isSignedOut: true, path: '/legal/privacy', prepare: waitForText('The short version') },
      terms: { path: '/legal/terms', prepare: waitForText('The short version') },
      'crisis-protocol': { path: '/legal/crisis-protocol', prepare: waitForText('The short version') },
      licenses: { path: '/legal/licenses', prepare: waitForText('Full licence texts') },
      credits: {
        path: '/legal/licenses',
        prepare: ({ page }) => clickToShow(page, 'button', 'Self-check questions', 'PHQ-9'),
      },
    },
  },
  {
    name: 'legal-page',
    route: null,
    showVariant: selectPageLanguage,
    states: {
      'crisis-protocol': { path: getPageUrl('crisis-protocol'), prepare: waitForText('The short version') },
      privacy: { path: getPageUrl('privacy'), prepare: waitForText('The short version') },
      'language-menu': { path: getPageUrl('terms'), prepare: ({ page }) => page.getByAltText('Language').click() },
      licenses: {
        path: getPageUrl('licenses'),
        prepare: ({ page }) => page.getByText('Icons', { exact: true }).click(),
      },
    },
  },
];
