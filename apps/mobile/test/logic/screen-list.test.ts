import { globSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { loadScreenDefinitions } from '../../../../test/screens/screen-definition.ts';

const screens = await loadScreenDefinitions();
const listedRoutes = screens.flatMap(({ route }) => route ?? []);
const appRoutes = globSync('**/*.tsx', { cwd: path.join(import.meta.dirname, '../../src/app') })
  .map((filePath) => filePath.replace(/\.tsx$/, ''))
  .filter((route) => !route.endsWith('_layout'));

describe('the screen list', () => {
  it('has every route of the app', () => {
    expect(appRoutes.filter((route) => !listedRoutes.includes(route))).toEqual([]);
  });

  it('names no route that the app lacks', () => {
    expect(listedRoutes.filter((route) => !appRoutes.includes(route))).toEqual([]);
  });

  it('uses each screen name once', () => {
    const names = screens.map(({ name }) => name);
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });
});
