import { describe, expect, it } from 'vitest';
import {
  getFocusResult,
  getStopwatchElapsedMs,
  listFocusTransitions,
  pauseStopwatch,
  resumeStopwatch,
  skipFocusPhase,
  ZERO_STOPWATCH,
} from '../../src/index.ts';

const parseTime = (time) => new Date(`2027-01-08T${time}:00Z`);
const stopwatch = resumeStopwatch(ZERO_STOPWATCH, parseTime('10:00'));
const timer = { focusMinutes: 25, roundCount: 2, stopwatch, skippedMs: 0 };

describe('the stopwatch', () => {
  it('excludes paused time', () => {
    const resumedStopwatch = resumeStopwatch(pauseStopwatch(stopwatch, parseTime('10:01')), parseTime('10:30'));
    expect(getStopwatchElapsedMs(resumedStopwatch, parseTime('10:31'))).toBe(120_000);
  });

  it('is never negative after the clock is set back', () => {
    expect(getStopwatchElapsedMs(stopwatch, parseTime('09:00'))).toBe(0);
  });
});

describe('the focus timer', () => {
  it('lists only future transitions, with no break after the last round', () => {
    expect(listFocusTransitions(timer, parseTime('10:25'))).toEqual([
      { time: parseTime('10:30'), next: 'focus' },
      { time: parseTime('10:55'), next: 'end' },
    ]);
  });

  it('has no transitions while paused', () => {
    const pausedTimer = { ...timer, stopwatch: pauseStopwatch(stopwatch, parseTime('10:05')) };
    expect(listFocusTransitions(pausedTimer, parseTime('10:06'))).toEqual([]);
  });

  it('starts a whole break after a skip', () => {
    const now = parseTime('10:10');
    expect(listFocusTransitions(skipFocusPhase(timer, now), now)[0].time).toEqual(parseTime('10:15'));
  });

  it('does not count skipped time', () => {
    expect(getFocusResult(skipFocusPhase(timer, parseTime('10:10')), parseTime('10:12')).durationMs).toBe(720_000);
  });

  it('completes at the end of its last round when reopened hours later', () => {
    expect(getFocusResult(timer, parseTime('18:00'))).toEqual({
      durationMs: 3_300_000,
      completedAt: parseTime('10:55'),
    });
  });
});
