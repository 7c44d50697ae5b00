import { describe, expect, it } from 'vitest';
import { countGraphemes, normalizeCode, parseEmail } from '../../src/index.ts';

describe('normalizeCode', () => {
  it.each(['482 913', '482-913', '४८२९१३', '৪৮২–৯১৩', '௪௮௨௯௧௩', '\u200e482913\n'])('reads %j as 482913', (text) => {
    expect(normalizeCode(text)).toBe('482913');
  });
});

describe('parseEmail', () => {
  it('ignores letter case and spaces', () => {
    expect(parseEmail(' Meera @Example. com ')).toBe('meera@example.com');
  });

  it.each(['meera', 'meera@example', 'a@example.com,b@example.com', 'Meera <m@example.com>'])('rejects %j', (text) => {
    expect(parseEmail(text)).toBeNull();
  });
});

describe('countGraphemes', () => {
  it.each(['👩‍👩‍👧', 'कि', '🇮🇳'])('counts %s as one', (text) => {
    expect(countGraphemes(text)).toBe(1);
  });
});
