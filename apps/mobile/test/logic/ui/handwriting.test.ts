import { describe, expect, it } from 'vitest';
import { detectPrimaryScript, getHandwritingStyle, splitScriptRuns } from '../../../src/ui/handwriting';

describe('splitScriptRuns', () => {
  it('starts a run at each change of script', () => {
    expect(splitScriptRuns('Today आज இன்று')).toEqual([
      { script: 'latin', text: 'Today ' },
      { script: 'devanagari', text: 'आज ' },
      { script: 'tamil', text: 'இன்று' },
    ]);
  });

  it('joins leading digits and punctuation to the first run', () => {
    expect(splitScriptRuns('1. আজ')).toEqual([{ script: 'bengali', text: '1. আজ' }]);
  });

  it('keeps a zero-width joiner inside its run', () => {
    expect(splitScriptRuns('र्\u200Dय')).toHaveLength(1);
  });

  it('treats text without letters as Latin', () => {
    expect(splitScriptRuns('42 🙂')).toEqual([{ script: 'latin', text: '42 🙂' }]);
  });

  it('returns no run for empty text', () => {
    expect(splitScriptRuns('')).toEqual([]);
  });
});

describe('detectPrimaryScript', () => {
  it('prefers an Indic script to Latin', () => {
    expect(detectPrimaryScript('exam tomorrow ఈరోజు')).toBe('telugu');
  });
});

describe('getHandwritingStyle', () => {
  it('ignores the Latin font choice for an Indic script', () => {
    expect(getHandwritingStyle('tamil', 'marker', 1).fontFamily).toBe('Kavivanar_400Regular');
  });

  it('scales fontSize and lineHeight together', () => {
    expect(getHandwritingStyle('latin', 'quick', 2)).toMatchObject({ fontSize: 48, lineHeight: 64 });
  });
});
