import { describe, expect, it } from 'vitest';
import { getPinDelayMs, isAcceptablePin } from '../../src/app-lock/pin.ts';

describe('getPinDelayMs', () => {
  it.each([
    [4, 0],
    [5, 30_000],
    [6, 60_000],
    [7, 300_000],
    [8, 900_000],
    [9, 3_600_000],
    [500, 3_600_000],
  ])('delays the attempt after %i failures by %i ms', (failureCount, expected) => {
    expect(getPinDelayMs(failureCount)).toBe(expected);
  });
});

describe('isAcceptablePin', () => {
  it('accepts six digits without a pattern', () => {
    expect(isAcceptablePin('048291')).toBe(true);
  });

  it.each(['000000', '121212', '482482', '123456', '987654', '48291', '4829135', '48291a'])('rejects %s', (pin) => {
    expect(isAcceptablePin(pin)).toBe(false);
  });
});
