import { describe, expect, it } from 'vitest';
import {
  BREATHING_PACES,
  countBreathingCycles,
  createBreathingCycle,
  createSenseSteps,
  findExercise,
  getTimelinePosition,
  getUrgeOutcome,
  listStepPhases,
} from '../../src/index.ts';

function createCycle(exerciseId, options = {}) {
  return createBreathingCycle(findExercise(exerciseId).pattern, { pace: 'steady', hasHolds: true, ...options });
}

const formatCycle = (cycle) => cycle.map(({ action, durationMs }) => `${action} ${durationMs / 1000}`).join(', ');

describe('breathing', () => {
  it.each([
    ['box-breathing', {}, 'inhale 4, hold 4, exhale 4, hold 4'],
    ['box-breathing', { pace: 'quicker' }, 'inhale 3, hold 3, exhale 3, hold 3'],
    ['box-breathing', { pace: 'slower', hasHolds: false }, 'inhale 5, exhale 5'],
    ['four-seven-eight', {}, 'inhale 4, hold 7, exhale 8'],
    ['physiological-sigh', {}, 'inhale 2, topUp 1, exhale 6'],
  ])('paces %s with %j as %s', (exerciseId, options, expectedCycle) => {
    expect(formatCycle(createCycle(exerciseId, options))).toBe(expectedCycle);
  });

  it('keeps the shape still during holds', () => {
    expect(createCycle('box-breathing').map(({ endExpansion }) => endExpansion)).toEqual([1, 1, 0, 0]);
  });

  it.each(BREATHING_PACES)('limits 4-7-8 to four cycles at the pace %s', (pace) => {
    const { fixedCycleCount } = findExercise('four-seven-eight');
    expect(countBreathingCycles(createCycle('four-seven-eight', { pace }), 5, fixedCycleCount)).toBe(4);
  });

  it('fits whole cycles within the chosen minutes', () => {
    expect(countBreathingCycles(createCycle('box-breathing'), 5)).toBe(18);
  });

  it.each([
    [0, 0, 4000],
    [3999, 0, 1],
    [4000, 1, 7000],
    [99_000, 2, 0],
  ])('at elapsedMs=%d is in phase %d with remainingMs=%d', (elapsedMs, index, remainingMs) => {
    expect(getTimelinePosition(createCycle('four-seven-eight'), elapsedMs)).toMatchObject({ index, remainingMs });
  });
});

describe('guided steps', () => {
  it('counts from 5 to 1 with only the chosen senses', () => {
    const steps = createSenseSteps(['hear', 'touch']).map(({ count, symbol }) => `${count} ${symbol}`);
    expect(steps).toEqual(['5 touch', '4 hear', '3 touch', '2 hear', '1 touch']);
  });

  it('refuses an empty choice of senses', () => {
    expect(() => createSenseSteps([])).toThrow('senses.length must be at least 1');
  });

  it('tenses a muscle for 6 seconds and releases it for 20', () => {
    expect(listStepPhases({ id: 'hands', kind: 'muscle' }).slice(1)).toMatchObject([
      { cue: 'tense', durationMs: 6000 },
      { cue: 'release', durationMs: 20_000 },
    ]);
  });

  it.each([
    [4, 2, 'eased'],
    [3, 3, 'present'],
    [undefined, 1, 'present'],
    [5, 4, 'strong'],
  ])('rates an urge that went from %s to %s as %s', (firstRating, rating, expectedOutcome) => {
    expect(getUrgeOutcome(firstRating, rating)).toBe(expectedOutcome);
  });
});
