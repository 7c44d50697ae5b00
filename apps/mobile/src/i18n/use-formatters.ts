import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';

/** The phone's own clock setting. */
export function useIs24HourClock(): boolean {
  return useCalendars()[0].uses24hourClock ?? false;
}

export function useFormatters(): Formatters {
  const locale = useTranslation().i18n.language;
  const hourCycle = useIs24HourClock() ? 'h23' : 'h12';
  return useMemo(() => createFormatters(locale, hourCycle), [locale, hourCycle]);
}
