import type { ScreenDefinition } from './screen-definition.ts';

export const screens: ScreenDefinition[] = [
  {
    name: 'prompts',
    route: '(active)/prompts',
    states: {
      default: {
        path: '/prompts',
        prepare: ({ page }) => page.getByRole('heading', { name: '47 prompts' }).waitFor(),
      },
      theme: {
        path: '/prompts',
        prepare: ({ page }) => page.getByRole('radio', { name: 'Pressure' }).click(),
      },
    },
  },
];
