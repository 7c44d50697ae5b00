import { expect, it } from 'vitest';
import packageCredits from '../../packages/domain/src/legal/package-credits.json' with { type: 'json' };
import { collectPackageCredits } from './package-credits.ts';

it('credits every dependency of the phone app (run `npm run generate:credits` after changing one)', () => {
  expect(packageCredits).toEqual(collectPackageCredits());
});
