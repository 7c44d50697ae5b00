import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getSleepMinutesByDate, MINUTE_MS } from '../../src/index.ts';

const RANGE = { from: '2027-01-07', to: '2027-01-08' };

/** start and end are DDTHH:MM in January 2027, India time. */
function createSample(start, end, isAsleep = true) {
  return { startMs: Date.parse(`2027-01-${start}+05:30`), endMs: Date.parse(`2027-01-${end}+05:30`), isAsleep };
}

const getMinutes = (...samples) => getSleepMinutesByDate(samples, RANGE, 'Asia/Kolkata');

describe('getSleepMinutesByDate', () => {
  it('assigns a night across midnight to the date of waking', () => {
    expect(getMinutes(createSample('07T23:00', '08T06:20'))).toEqual({ '2027-01-08': 440 });
  });

  it('assigns a stage that ends before midnight to the next date', () => {
    expect(getMinutes(createSample('07T22:00', '07T23:30'))).toEqual({ '2027-01-08': 90 });
  });

  it('counts the overlap of a watch and a phone once', () => {
    const samples = [createSample('07T23:30', '08T07:00'), createSample('07T23:00', '08T06:00')];
    expect(getMinutes(...samples)).toEqual({ '2027-01-08': 480 });
  });

  it('subtracts only the awake time that overlaps sleep', () => {
    const samples = [createSample('07T23:00', '08T07:00'), createSample('08T06:30', '08T08:00', false)];
    expect(getMinutes(...samples)).toEqual({ '2027-01-08': 450 });
  });

  it('adds an afternoon nap to the night before it', () => {
    const samples = [createSample('07T23:00', '08T05:00'), createSample('08T15:00', '08T15:40')];
    expect(getMinutes(...samples)).toEqual({ '2027-01-08': 400 });
  });

  it('splits sleep at 18:00', () => {
    expect(getMinutes(createSample('07T17:00', '07T18:30'))).toEqual({ '2027-01-07': 60, '2027-01-08': 30 });
  });

  it('ignores a sample that ends before it starts', () => {
    expect(getMinutes(createSample('08T06:00', '08T01:00'))).toEqual({});
  });

  it('counts elapsed time in the night when daylight saving time starts', () => {
    const sample = {
      startMs: Date.parse('2027-03-27T23:00+00:00'),
      endMs: Date.parse('2027-03-28T07:00+01:00'),
      isAsleep: true,
    };
    const range = { from: '2027-03-28', to: '2027-03-28' };
    expect(getSleepMinutesByDate([sample], range, 'Europe/London')).toEqual({ '2027-03-28': 420 });
  });

  it('equals a minute-by-minute count for any samples', () => {
    const originMs = Date.parse('2027-01-07T18:00+05:30');
    const sampleArbitrary = fc
      .tuple(fc.integer({ min: -300, max: 1600 }), fc.nat(600), fc.boolean())
      .map(([startMinute, minuteCount, isAsleep]) => ({
        startMs: originMs + startMinute * MINUTE_MS,
        endMs: originMs + (startMinute + minuteCount) * MINUTE_MS,
        isAsleep,
      }));
    const minuteStarts = Array.from({ length: 1440 }, (_, index) => originMs + index * MINUTE_MS);
    fc.assert(
      fc.property(fc.array(sampleArbitrary), (samples) => {
        const asleepMinutes = minuteStarts.filter((timeMs) => {
          const activeSamples = samples.filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
          return activeSamples.length > 0 && activeSamples.every(({ isAsleep }) => isAsleep);
        });
        expect(getMinutes(...samples)['2027-01-08'] ?? 0).toBe(asleepMinutes.length);
      }),
      { seed: 1 },
    );
  });
});
