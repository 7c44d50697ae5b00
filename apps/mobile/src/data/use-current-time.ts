import { getLocalDate, MINUTE_MS, type LocalDate } from '@wellness/domain';
import { useEffect, useState } from 'react';
import { useServices } from './services-context';
import { useOnForeground } from './use-on-foreground';

/** Renders again every intervalMs, and when the app returns to the foreground. */
export function useCurrentTime(intervalMs: number = MINUTE_MS): Date {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useOnForeground(() => setCurrentTime(clock.getCurrentTime()));
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(clock.getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return currentTime;
}

export function useToday(): LocalDate {
  return getLocalDate(useCurrentTime(), useServices().clock.getTimeZone());
}
