import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/index.ts';

export const PIN_LENGTH = 6;
export const PIN_RESET_DELAY_HOURS = 72;

const UNDELAYED_FAILURE_COUNT = 4;
const GROWING_DELAYS_MS = [30 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS];
/** Bounds how long someone else's guesses can keep the owner out. */
const MAX_DELAY_MS = HOUR_MS;

/** The wait before the next attempt, after failureCount consecutive wrong PINs. */
export function getPinDelayMs(failureCount: number): number {
  if (failureCount <= UNDELAYED_FAILURE_COUNT) return 0;
  return GROWING_DELAYS_MS[failureCount - UNDELAYED_FAILURE_COUNT - 1] ?? MAX_DELAY_MS;
}

/** Requires PIN_LENGTH digits that are neither a repeated group (121212) nor a sequence (123456). */
export function isAcceptablePin(pin: string): boolean {
  const isRepetition = /^(\d{1,3})\1+$/.test(pin);
  const isSequence = '01234567890'.includes(pin) || '09876543210'.includes(pin);
  return pin.length === PIN_LENGTH && /^\d+$/.test(pin) && !isRepetition && !isSequence;
}
