import { describe, expect, it } from 'vitest';
import { getChangedSentences, normalizeTextForMatching } from '../../src/crisis-detection/index.ts';

describe('getChangedSentences', () => {
  it('returns every sentence of a new entry', () => {
    expect(getChangedSentences('', 'Bad day. I feel alone')).toBe('Bad day.\nI feel alone');
  });

  it('leaves out a sentence that was already there', () => {
    expect(getChangedSentences('I want to die.', 'I want to die. Today was better.')).toBe('Today was better.');
  });

  it('returns the whole sentence when one word is removed', () => {
    expect(getChangedSentences("Hi. I don't want to die.", 'Hi. I want to die.')).toBe('I want to die.');
  });

  it('ignores a period added to the last sentence', () => {
    expect(getChangedSentences('I want to die', 'I want to die. Slept well')).toBe('Slept well');
  });

  it('ignores a change of order', () => {
    expect(getChangedSentences('It rained. We left.', 'We left. It rained.')).toBe('');
  });

  it('returns a sentence that is written a second time', () => {
    expect(getChangedSentences('I want to die.', 'I want to die.\nI want to die.')).toBe('I want to die.');
  });

  it('ends a sentence at a danda', () => {
    expect(getChangedSentences('आज बारिश हुई।', 'आज बारिश हुई। मन उदास है।')).toBe('मन उदास है।');
  });

  it('puts a blank line between sentences that were not adjacent', () => {
    expect(getChangedSentences('pizza', 'I want to\npizza\ndie hard')).toBe('I want to\n\ndie hard');
  });
});

describe('normalizeTextForMatching', () => {
  it.each(['K1LL', 'k*ll', 'k.i.l.l', 'kíll', 'k\u200bill'])('restores %j', (text) => {
    expect(normalizeTextForMatching(text)).toBe('kill');
  });

  it('keeps numbers and punctuation', () => {
    expect(normalizeTextForMatching('Take 50mg at 3pm, call 988!')).toBe('take 50mg at 3pm, call 988!');
  });
});
