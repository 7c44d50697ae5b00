import { useQuery } from '@tanstack/react-query';
import type { LocalDateRange, SleepMinutesByDate } from '@wellness/domain';
import { useServices } from '../../data/services-context';
import { useToday } from '../../data/use-current-time';
import { HEALTH_QUERY_KEY } from './health-settings';
import { readDailyHealth, readSleepMinutes } from './read-health';
import { useHealthSync } from './use-health-sync';

const NO_SLEEP_DATA: SleepMinutesByDate = {};

/** Checks the access on every read, because the user can revoke it outside the app. */
export function useDailyHealth() {
  const { healthStore, clock } = useServices();
  return useQuery({
    queryKey: [...HEALTH_QUERY_KEY, 'daily', useToday()],
    async queryFn() {
      const access = await healthStore.getReadAccess();
      if (access !== 'granted') return { access };
      return { access, values: await readDailyHealth(healthStore, clock.getCurrentTime(), clock.getTimeZone()) };
    },
  });
}

/** Empty while health sync is off, and while the read is pending or has failed. */
export function useSleepMinutes(range: LocalDateRange): SleepMinutesByDate {
  const { healthStore, clock } = useServices();
  const { isSyncOn, hasPremium } = useHealthSync();
  const canRead = isSyncOn && hasPremium;
  const { data, isSuccess } = useQuery({
    queryKey: [...HEALTH_QUERY_KEY, 'sleep', range],
    queryFn: () => readSleepMinutes(healthStore, range, clock.getTimeZone()),
    enabled: canRead,
  });
  return canRead && isSuccess ? data : NO_SLEEP_DATA;
}
