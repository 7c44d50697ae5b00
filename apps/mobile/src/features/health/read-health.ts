import {
  countMindfulMinutes,
  getInstantOfLocalTime,
  getLocalDate,
  getSleepInterval,
  getSleepMinutesByDate,
  type LocalDateRange,
  type SleepMinutesByDate,
} from '@wellness/domain';
import type { HealthStore } from '../../ports/health-ports';

/** A value is null when nothing is recorded or its type may not be read. */
export interface DailyHealth {
  sleepMinutes: number | null;
  stepCount: number | null;
  heartRate: number | null;
  mindfulMinutes: number | null;
}

export async function readSleepMinutes(
  healthStore: HealthStore,
  range: LocalDateRange,
  timeZone: string,
): Promise<SleepMinutesByDate> {
  const samples = await healthStore.listSleepSamples(getSleepInterval(range, timeZone));
  return getSleepMinutesByDate(samples, range, timeZone);
}

export async function readDailyHealth(healthStore: HealthStore, now: Date, timeZone: string): Promise<DailyHealth> {
  const today = getLocalDate(now, timeZone);
  const interval = { startMs: getInstantOfLocalTime(today, timeZone).getTime(), endMs: now.getTime() };
  const [sleepMinutesByDate, stepCount, heartRate, mindfulSessions] = await Promise.all([
    readSleepMinutes(healthStore, { from: today, to: today }, timeZone),
    healthStore.getStepCount(interval),
    healthStore.getLatestHeartRate(interval),
    healthStore.listMindfulSessions(interval),
  ]);
  return {
    sleepMinutes: sleepMinutesByDate[today] ?? null,
    stepCount,
    heartRate,
    mindfulMinutes: countMindfulMinutes(mindfulSessions, interval),
  };
}
