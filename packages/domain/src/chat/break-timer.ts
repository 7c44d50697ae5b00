import { HOUR_MS, MINUTE_MS } from '../time/index.ts';

/** A pause of this length between two messages counts as a break. */
const MIN_BREAK_MS = 30 * MINUTE_MS;

interface BreakTimer {
  breakTimerStartedAt: Date;
  hasBreakReminder: boolean;
}

/** Returns the timer of a message sent at now. A reminder is due after each hour of chat without a break. */
export function advanceBreakTimer(
  previousMessage: { createdAt: Date; breakTimerStartedAt: Date } | undefined,
  now: Date,
): BreakTimer {
  if (previousMessage === undefined || now.getTime() - previousMessage.createdAt.getTime() >= MIN_BREAK_MS) {
    return { breakTimerStartedAt: now, hasBreakReminder: false };
  }
  const hasBreakReminder = now.getTime() - previousMessage.breakTimerStartedAt.getTime() >= HOUR_MS;
  return { breakTimerStartedAt: hasBreakReminder ? now : previousMessage.breakTimerStartedAt, hasBreakReminder };
}
