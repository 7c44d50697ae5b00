import { convertDigitsToAscii, type Instant, type LocalDate } from '@wellness/domain';
import { NO_BREAK_SPACE } from '../ui/line-breaks';

const DATE_STYLES = {
  weekdayDayMonthYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDay: { weekday: 'long', day: 'numeric' },
  day: { day: 'numeric' },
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

/** Every result has ASCII digits, as translations and helpline numbers do. Intl's Marathi and Bengali digits differ. */
export interface Formatters {
  /** formatLocalDate and formatClockTime do not depend on the device's time zone. */
  formatLocalDate: (localDate: LocalDate, style: DateStyle) => string;
  formatClockTime: (hour: number, minute: number) => string;
  /** formatDate and formatTime use the device's time zone. */
  formatDate: (time: Date | Instant, style: DateStyle) => string;
  formatTime: (time: Date | Instant) => string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
}

// Constructing a format is slow on Hermes, and lists format many dates.
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

function formatWithOptions(date: Date, locale: string, options: Intl.DateTimeFormatOptions): string {
  // A cached format keeps its time zone, so the offset is part of the key.
  const cacheKey = JSON.stringify([locale, options, date.getTimezoneOffset()]);
  const format = dateFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateFormatCache.set(cacheKey, format);
  return convertDigitsToAscii(format.format(date));
}

/** Keeps the day's number with the word after it, or else with the word before it. */
function joinDayNumber(dateText: string): string {
  const pattern = /\b\d{1,2} /.test(dateText) ? /\b\d{1,2} / : / \d{1,2}\b/;
  return dateText.replace(pattern, (match) => match.replace(' ', NO_BREAK_SPACE));
}

/** Without hourCycle, times use the default clock of locale. */
export function createFormatters(locale: string, hourCycle?: 'h12' | 'h23'): Formatters {
  function formatTimeInZone(date: Date, timeZone?: string): string {
    const text = formatWithOptions(date, locale, { hour: 'numeric', minute: '2-digit', hourCycle, timeZone });
    return text.replace(/\s/g, NO_BREAK_SPACE);
  }

  return {
    formatLocalDate: (localDate, style) =>
      joinDayNumber(formatWithOptions(new Date(localDate), locale, { ...DATE_STYLES[style], timeZone: 'UTC' })),
    formatClockTime: (hour, minute) => formatTimeInZone(new Date(Date.UTC(2000, 0, 1, hour, minute)), 'UTC'),
    formatDate: (time, style) => joinDayNumber(formatWithOptions(new Date(time), locale, DATE_STYLES[style])),
    formatTime: (time) => formatTimeInZone(new Date(time)),
    formatNumber: (value, options) => convertDigitsToAscii(value.toLocaleString(locale, options)),
  };
}
