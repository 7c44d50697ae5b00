import { expect, it } from 'vitest';
import { listMutableExports } from './mutable-exports.ts';

it('lists an export that a function assigns', () => {
  expect(listMutableExports('export let proxy;\nfunction install() { proxy = {}; }')).toEqual(['proxy']);
});

it('ignores an export that is only initialized', () => {
  expect(listMutableExports('export var proxy = {};')).toEqual([]);
});

it('ignores a compiled TypeScript enum', () => {
  expect(listMutableExports('export var Mode;\n(function (Mode) {})(Mode || (Mode = {}));')).toEqual([]);
});
