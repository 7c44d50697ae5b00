import { describe, expect, it } from 'vitest';
import { groupNotifications } from '../../src/index.ts';

function listGroupedIds(kind, subjectIds) {
  const items = subjectIds.map((subjectId, index) => ({ id: String(index), kind, subjectId }));
  return groupNotifications(items).map(({ itemIds }) => itemIds);
}

describe('groupNotifications', () => {
  it('puts different notes in one group', () => {
    expect(listGroupedIds('parent_note', ['a', 'b'])).toEqual([['0', '1']]);
  });

  it('keeps a group for each book', () => {
    expect(listGroupedIds('shared_entry', ['a', 'b', 'a'])).toEqual([['0', '2'], ['1']]);
  });
});
