import type { Instant, LocalDate } from '@wellness/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const DATE_STYLES = {
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDay: { weekday: 'long', day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayShortMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** Formats a calendar date. The result does not depend on the device's time zone. */
  formatLocalDate: (localDate: LocalDate, style: DateStyle) => string;
  /** formatDate and formatTime use the device's time zone. */
  formatDate: (time: Date | Instant, style: DateStyle) => string;
  formatTime: (time: Date | Instant) => string;
  formatNumber: (value: number) => string;
}

// Constructing a format is slow on Hermes, and lists format many dates.
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

function formatWithOptions(time: Date | string, locale: string, options: Intl.DateTimeFormatOptions): string {
  const date = new Date(time);
  // A cached format keeps its time zone, so the offset is part of the key.
  const cacheKey = JSON.stringify([locale, options, date.getTimezoneOffset()]);
  const format = dateFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateFormatCache.set(cacheKey, format);
  return format.format(date);
}

export function createFormatters(locale: string): Formatters {
  return {
    formatLocalDate: (localDate, style) =>
      formatWithOptions(localDate, locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
    formatDate: (time, style) => formatWithOptions(time, locale, DATE_STYLES[style]),
    formatTime: (time) => formatWithOptions(time, locale, { hour: 'numeric', minute: '2-digit' }),
    formatNumber: (value) => value.toLocaleString(locale),
  };
}

export function useFormatters(): Formatters {
  const locale = useTranslation().i18n.language;
  return useMemo(() => createFormatters(locale), [locale]);
}
