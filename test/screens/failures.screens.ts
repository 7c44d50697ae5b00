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
];
