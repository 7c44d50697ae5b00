import { findExercise } from '@wellness/domain';
import type { HistoryRecord } from './history-record.ts';

const ROWS: [exerciseId: string, hour: number, daysAgoList: number[]][] = [
  ['gentle-start', 7, [86, 79, 64, 6]],
  ['box-breathing', 8, [72, 38, 27, 24, 21, 17, 14, 2]],
  ['three-good-things', 22, [74, 52, 7]],
  ['assertive-communication', 16, [53]],
  ['brain-dump', 19, [36, 25]],
  ['pomodoro', 11, [33, 32, 30, 28, 26, 23, 19, 16]],
  ['night-before-exam', 21, [25, 18]],
  ['physiological-sigh', 15, [21, 3]],
  ['thought-reframing', 18, [43, 21]],
  ['rain-sounds', 23, [66, 34, 28, 22, 15, 4]],
  ['worry-window', 17, [3]],
  ['wind-down', 23, [1]],
];

export function listExerciseSessions(): HistoryRecord[] {
  return ROWS.flatMap(([exerciseId, hour, daysAgoList]) => {
    const exercise = findExercise(exerciseId);
    if (!exercise) throw new Error(`The catalogue has no exercise with exerciseId=${exerciseId}`);
    const data = { exerciseId, seconds: exercise.minutes * 60 };
    return daysAgoList.map((daysAgo): HistoryRecord => ({ type: 'exercise_session', daysAgo, hour, data }));
  });
}
