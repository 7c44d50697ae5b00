import type { Mood } from '../mood/index.ts';
import type { LocalDate } from '../time/index.ts';
import type { TrendCheckIn } from './mood-trends.ts';
import { getRecentDateRange, groupRecordsByDay } from './record-days.ts';

const DISTRESS_MOODS: readonly Mood[] = ['anxious', 'sad', 'angry'];
const RECENT_DAY_COUNT = 7;
const MIN_DISTRESS_DAY_COUNT = 4;

/** True when the charts would show a mostly distressing week, which must not appear without a way to get support. */
export function shouldOfferTrendSupport(checkIns: readonly TrendCheckIn[], today: LocalDate): boolean {
  const days = groupRecordsByDay(checkIns, getRecentDateRange(today, RECENT_DAY_COUNT));
  const distressDays = days.filter(({ records }) => records.some(({ mood }) => DISTRESS_MOODS.includes(mood)));
  return distressDays.length >= MIN_DISTRESS_DAY_COUNT;
}
