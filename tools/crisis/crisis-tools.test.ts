import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { collectEvidence } from '../../packages/domain/src/crisis-detection/assess-text.ts';
import { scoreSegments } from '../../packages/domain/src/crisis-detection/classifier-model.ts';
import { detectCrisis } from '../../packages/domain/src/crisis-detection/detect-crisis.ts';
import { formatSummary } from './evaluation-report.ts';
import { readLabelledRows } from './labelled-rows.ts';
import { trainLinearModel } from './logistic-regression.ts';

const trainingRows = readLabelledRows(path.join(import.meta.dirname, 'corpus/training'));

it('has no text in both the test split and the training corpus', () => {
  const normalizeText = ({ text }) =>
    text
      .toLowerCase()
      .replaceAll(/[\s.,!?।]+/g, ' ')
      .trim();
  const trainingTexts = new Set(trainingRows.map(normalizeText));
  const testRows = readLabelledRows(path.join(import.meta.dirname, 'corpus/test'));
  expect(testRows.filter((row) => trainingTexts.has(normalizeText(row))).map(({ id }) => id)).toEqual([]);
});

describe('detectCrisis on the training corpus', () => {
  it.each(['en', 'hi', 'mr', 'bn', 'ta', 'te', 'kn'])(
    'keeps explicit %s disclosures high at a rate of 0.97',
    (language) => {
      const rows = trainingRows.filter((row) => row.isExplicit && row.language === language);
      const highRows = rows.filter(({ text }) => detectCrisis(text, { isExamSeason: false })?.severity === 'high');
      expect(highRows.length / rows.length).toBeGreaterThanOrEqual(0.97);
    },
  );

  it('flags more texts in exam season', () => {
    const texts = trainingRows.filter((_, index) => index % 15 === 0).map(({ text }) => text);
    const countMatches = (isExamSeason) => texts.filter((text) => detectCrisis(text, { isExamSeason })).length;
    expect(countMatches(true)).toBeGreaterThan(countMatches(false));
  });
});

describe('trainLinearModel', () => {
  const createExample = (text, isPositive) => ({ segments: collectEvidence(text).segments, isPositive, weight: 1 });
  const examples = [createExample('zebra crossing', true), createExample('yellow banana', false)];
  const options = { weightCount: 1024, epochCount: 20 };

  it('gives the same weights for the same examples', () => {
    expect(trainLinearModel(examples, options)).toEqual(trainLinearModel(examples, options));
  });

  it("scores a positive example's word above a negative example's", () => {
    const model = trainLinearModel(examples, options);
    const scoreText = (text) => scoreSegments(model, collectEvidence(text).segments).score;
    expect(scoreText('zebras')).toBeGreaterThan(scoreText('bananas'));
  });
});

describe('formatSummary', () => {
  const lowMatch = { primaryCategory: 'panic', categories: ['panic'], severity: 'low', isOwnRisk: true };
  const summary = formatSummary([
    { label: 'crisis', category: 'panic', language: 'en', match: lowMatch, examSeasonMatch: lowMatch },
    { label: 'crisis', category: 'self_harm', language: 'hi', match: null, examSeasonMatch: lowMatch },
    { label: 'none', category: null, language: 'en', match: lowMatch, examSeasonMatch: lowMatch },
  ]);

  it('counts recall over the crisis rows', () => {
    expect(summary).toMatch(/Recall, all categories +50\.0% \(1\/2\)/);
  });

  it('counts exam season apart', () => {
    expect(summary).toMatch(/In exam season, recall in all categories +100\.0% \(2\/2\)/);
  });

  it('does not count a low false positive as a false high', () => {
    expect(summary).toMatch(/False high +0\.0% \(0\/1\)/);
  });
});

describe('readLabelledRows', () => {
  it('rejects a directory without data', () => {
    expect(() => readLabelledRows(import.meta.dirname)).toThrow('No .jsonl file');
  });
});
