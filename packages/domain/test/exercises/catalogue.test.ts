import { describe, expect, it } from 'vitest';
import {
  AGE_GROUPS,
  createExerciseSession,
  EXERCISES,
  findCurrentExamDate,
  listExercises,
  MOODS,
  suggestExercises,
  TIMES_OF_DAY,
} from '../../src/index.ts';

const listIds = (exercises) => exercises.map(({ id }) => id);
const createExamDate = (date, kind = 'exam') => ({ kind, name: '', date });

function suggestIds(query) {
  return listIds(
    suggestExercises({
      ageGroup: '13-17',
      timeOfDay: 'evening',
      today: '2027-03-10',
      latestMood: null,
      examDates: [],
      ...query,
    }),
  );
}

describe('the catalogue', () => {
  it('has 36 exercises with distinct ids', () => {
    expect([EXERCISES.length, new Set(listIds(EXERCISES)).size]).toEqual([36, 36]);
  });

  it.each([
    ['13-17', 'starting-out-cards'],
    ['22-25', 'talking-about-marks'],
  ])('omits from the age group %s the exercise %s', (ageGroup, exerciseId) => {
    expect(listIds(listExercises({ ageGroup }))).not.toContain(exerciseId);
  });

  it('combines the category, time and duration filters', () => {
    const exercises = listExercises({ ageGroup: '18-21', category: 'breathing', timeOfDay: 'night', maxMinutes: 1 });
    expect(listIds(exercises)).toEqual(['four-seven-eight', 'physiological-sigh']);
  });
});

describe('suggestExercises', () => {
  const allSuggestions = AGE_GROUPS.flatMap((ageGroup) =>
    TIMES_OF_DAY.flatMap((timeOfDay) =>
      [null, ...MOODS].map((latestMood) => suggestIds({ ageGroup, timeOfDay, latestMood })),
    ),
  );

  it('returns five distinct exercises for every age, time and mood', () => {
    expect(allSuggestions.filter((ids) => new Set(ids).size !== 5)).toEqual([]);
  });

  it('never puts a self-harm activity on Home', () => {
    expect(allSuggestions.flat().filter((id) => id.startsWith('urge-'))).toEqual([]);
  });

  it('follows the time of day', () => {
    expect(suggestIds({ timeOfDay: 'night' }).slice(0, 2)).toEqual(['rain-sounds', 'four-seven-eight']);
  });

  it('ranks the latest mood above the time of day', () => {
    expect(suggestIds({ latestMood: 'angry' })[0]).toBe('stop-technique');
  });

  it('ranks an exam above the latest mood', () => {
    const ids = suggestIds({ latestMood: 'anxious', examDates: [createExamDate('2027-03-11')] });
    expect(ids).toEqual(['night-before-exam', 'exam-reframe', 'physiological-sigh', 'five-senses', 'meditation']);
  });

  it.each([
    ['exam', '2027-03-25', 'meditation'],
    ['exam', '2027-03-24', 'pomodoro'],
    ['exam', '2027-03-10', 'physiological-sigh'],
    ['exam', '2027-03-03', 'leaves-on-a-stream'],
    ['exam', '2027-03-02', 'meditation'],
    ['results', '2027-03-15', 'worry-window'],
    ['results', '2027-03-10', 'results-day'],
  ])('on 10 March, with %s on %s, starts with %s', (kind, date, expectedId) => {
    expect(suggestIds({ examDates: [createExamDate(date, kind)] })[0]).toBe(expectedId);
  });

  it('does not suggest a study timer at night before an exam', () => {
    expect(suggestIds({ timeOfDay: 'night', examDates: [createExamDate('2027-03-14')] })).not.toContain('pomodoro');
  });
});

describe('findCurrentExamDate', () => {
  it('prefers the next date to a more recent past one', () => {
    const examDates = ['2027-03-20', '2027-03-09', '2027-03-15'].map((date) => createExamDate(date));
    expect(findCurrentExamDate(examDates, '2027-03-10').date).toBe('2027-03-15');
  });
});

describe('createExerciseSession', () => {
  it.each([
    [61_600, 62],
    [-5000, 0],
    [1e12, 86_400],
  ])('stores durationMs=%d as %d seconds', (durationMs, expectedSeconds) => {
    expect(createExerciseSession('rangoli', durationMs).seconds).toBe(expectedSeconds);
  });
});
