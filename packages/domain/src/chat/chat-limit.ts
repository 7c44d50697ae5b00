import { addDaysToLocalDate, getInstantOfLocalTime, getLocalDate, type Instant } from '../time/index.ts';

export const FREE_CHAT_MESSAGE_COUNT = 20;

export interface ChatQuota {
  remainingCount: number;
  resetsAt: Instant;
}

/** The first midnight after now in timeZone. */
export function getChatLimitResetTime(now: Date, timeZone: string): Date {
  return getInstantOfLocalTime(addDaysToLocalDate(getLocalDate(now, timeZone), 1), timeZone);
}
