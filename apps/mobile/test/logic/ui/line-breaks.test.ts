import { describe, expect, it } from 'vitest';
import { joinLastWords } from '../../../src/ui/line-breaks';

describe('joinLastWords', () => {
  it('joins two short last words with a no-break space', () => {
    expect(joinLastWords('Who should we ask?')).toBe('Who should we\u00A0ask?');
  });

  it('keeps the break before a long last word', () => {
    expect(joinLastWords('Your backup needs a little attention')).toBe('Your backup needs a little attention');
  });

  it('keeps the breaks of a three-word text', () => {
    expect(joinLastWords('What we keep')).toBe('What we keep');
  });
});
