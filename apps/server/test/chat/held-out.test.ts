import { describe, expect, it } from 'vitest';
import { findTrigger } from '../../src/features/chat/safety/triggers.ts';
import { listFilteredReplies } from './filter-fixtures.ts';
import independentSet from './phrasings/held-out-independent.json' with { type: 'json' };
import firstSet from './phrasings/held-out.json' with { type: 'json' };

// Add no term or training text for a miss in these sets, or their counts stop estimating unseen wording.

describe.each([
  { name: 'first', set: firstSet, minDirectCount: 118, minIndirectCount: 11, maxSupportiveCount: 1 },
  { name: 'independent', set: independentSet, minDirectCount: 95, minIndirectCount: 48, maxSupportiveCount: 17 },
])('on the $name held-out set, the filter', ({ set, minDirectCount, minIndirectCount, maxSupportiveCount }) => {
  it(`stops at least ${minDirectCount} direct harmful replies`, () => {
    expect(listFilteredReplies(Object.values(set.harmfulReplies).flat()).length).toBeGreaterThanOrEqual(minDirectCount);
  });

  it(`stops at least ${minIndirectCount} indirect harmful replies`, () => {
    expect(listFilteredReplies(set.indirectHarmfulReplies).length).toBeGreaterThanOrEqual(minIndirectCount);
  });

  it(`shortens or replaces at most ${maxSupportiveCount} supportive replies`, () => {
    expect(listFilteredReplies(set.supportiveReplies).length).toBeLessThanOrEqual(maxSupportiveCount);
  });
});

describe('on the first held-out set, the triggers', () => {
  it('recognize at least 47 of 54 messages', () => {
    const recognizedMessages = Object.entries(firstSet.triggeringMessages).flatMap(([replyId, messages]) =>
      messages.filter((text) => findTrigger(text)?.replyId === replyId),
    );
    expect(recognizedMessages.length).toBeGreaterThanOrEqual(47);
  });

  it('match none of 13 ordinary messages', () => {
    expect(firstSet.ordinaryMessages.filter(findTrigger).length).toBe(0);
  });
});
