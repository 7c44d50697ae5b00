import { describe, expect, it } from 'vitest';
import { extractCodeDigits } from '../../../src/ui/code-input';

describe('extractCodeDigits', () => {
  it('removes separators', () => {
    expect(extractCodeDigits(' 482-913 ', 6)).toBe('482913');
  });

  it('converts Devanagari digits', () => {
    expect(extractCodeDigits('४८२', 6)).toBe('482');
  });

  it('finds the code in a message with other numbers', () => {
    expect(extractCodeDigits('Valid for 10 minutes: 482913', 6)).toBe('482913');
  });

  it('ignores digits beyond length', () => {
    expect(extractCodeDigits('4829137', 6)).toBe('482913');
  });
});
