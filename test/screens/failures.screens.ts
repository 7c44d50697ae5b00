import { corruptStoredValue } from '../e2e/support/crisis.ts';
import type { ScreenDefinition } from './screen-definition.ts';

export const screens: ScreenDefinition[] = [
  {
    name: 'not-found',
    route: '[...unmatched]',
    states: {
      default: {
        path: '/unknown-path',
        prepare: ({ page }) => page.getByRole('heading', { name: 'That link leads nowhere' }).waitFor(),
      },
    },
  },
  {
    name: 'storage-failure',
    route: 'storage-failure',
    states: {
      default: {
        path: '/',
        async prepare({ page }) {
          await corruptStoredValue(page, 'secret/storageKeys');
          await page.getByText('We couldn’t open your things').waitFor();
        },
      },
      'sign-out': {
        path: '/',
        async prepare({ page }) {
          await corruptStoredValue(page, 'secret/storageKeys');
          await page.getByRole('button', { name: 'Try again' }).click();
          await page.getByRole('button', { name: 'Start again from my backup' }).click();
          await page.getByRole('dialog').waitFor();
        },
      },
    },
  },
  {
    name: 'crash',
    route: null,
    states: {
      default: {
        path: '/',
        async prepare({ page }) {
          await corruptStoredValue(page, 'storage/device/theme');
          await page.getByText('That got stuck').waitFor();
        },
      },
      help: {
        path: '/',
        async prepare({ page }) {
          await corruptStoredValue(page, 'storage/device/theme');
          await page.getByRole('button', { name: 'Get help now' }).click();
        },
      },
    },
  },
];
