import { EXERCISES } from '@wellness/domain';
import { describe, expect, it } from 'vitest';
import content from '../../../src/locales/en/exercise-content.json';

function listKeyPaths(value) {
  return Object.entries(value).flatMap(([key, child]) =>
    typeof child === 'string'
      ? [key.replace(/_(one|other)$/, '')]
      : listKeyPaths(child).map((path) => `${key}.${path}`),
  );
}

function listStepPaths({ id, kind, lineCount = 1, optionIds = [] }) {
  return [
    'title',
    ...Array.from({ length: lineCount }, (_, index) => `lines.${index + 1}`),
    ...optionIds.map((optionId) => `options.${optionId}.label`),
    ...(kind === 'choice' ? optionIds.map((optionId) => `options.${optionId}.reply`) : []),
  ].map((path) => `steps.${id}.${path}`);
}

function listFieldPaths({ id, kind, optionIds = [] }) {
  const pathsByKind = { text: ['label', 'example'], choices: ['label'], rating: ['label'], sort: [], schedule: [] };
  return ['title', 'hint', ...pathsByKind[kind], ...optionIds.map((optionId) => `options.${optionId}`)].map(
    (path) => `fields.${id}.${path}`,
  );
}

describe('exercise-content.json', () => {
  it.each(EXERCISES)('has exactly the text that $id uses', ({ id, steps = [], fields = [], cardIds = [] }) => {
    const expectedPaths = [
      'title',
      'summary',
      'introduction',
      ...steps.flatMap(listStepPaths),
      ...fields.flatMap(listFieldPaths),
      ...cardIds.flatMap((cardId) => [`cards.${cardId}.thought`, `cards.${cardId}.reframe`]),
    ];
    expect(new Set(listKeyPaths(content[id]))).toEqual(new Set(expectedPaths));
  });

  it('suggests no pain as a substitute for self-harm', () => {
    expect(JSON.stringify(content)).not.toMatch(/\b(ice|rubber band|elastic|pinch|snap|chilli|cold shower|red pen)\b/i);
  });
});
