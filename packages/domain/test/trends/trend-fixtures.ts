import { addDaysToLocalDate } from '../../src/index.ts';

/** A Friday. */
export const TODAY = '2027-01-08';

export const getPastDate = (daysAgo) => addDaysToLocalDate(TODAY, -daysAgo);

export function createTrendCheckIn(daysAgo, mood, { time = '09:00', tags = [] } = {}) {
  const localDate = getPastDate(daysAgo);
  return { localDate, createdAt: new Date(`${localDate}T${time}+05:30`).toISOString(), mood, tags };
}
