import { addDaysToLocalDate, type Hotline, type HotlineOpeningPeriod } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { NO_BREAK_SPACE } from '../../ui/line-breaks';
import { findWeekdayRange } from './weekday-range';

/** Any Sunday. Weekday names and clock times are formatted from dates that follow it. */
const REFERENCE_SUNDAY = '2024-01-07';
const MIN_DAY_COUNT_FOR_RANGE = 3;

/** Prevents a line break after a number, and before a number that ends text. */
function joinNumbersToWords(text: string): string {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`).replace(/ (\d+)$/, `${NO_BREAK_SPACE}$1`);
}

export function useHotlineText() {
  const { t } = useTranslation('hotlines');
  const { formatLocalDate, formatClockTime } = useFormatters();

  function formatWeekday(weekday: number): string {
    return formatLocalDate(addDaysToLocalDate(REFERENCE_SUNDAY, weekday), 'shortWeekday');
  }

  function formatWeekdays(weekdays: number[]): string {
    const range = findWeekdayRange(weekdays);
    return range && weekdays.length >= MIN_DAY_COUNT_FOR_RANGE
      ? t('hours.dayRange', { firstDay: formatWeekday(range.first), lastDay: formatWeekday(range.last) })
      : weekdays.map(formatWeekday).join(', ');
  }

  function formatOpeningTime(time: string): string {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    return formatClockTime(hour, minute);
  }

  function formatPeriod({ weekdays, from, to }: HotlineOpeningPeriod): string {
    const times = { from: formatOpeningTime(from), to: formatOpeningTime(to) };
    return weekdays ? t('hours.onDays', { days: formatWeekdays(weekdays), ...times }) : t('hours.daily', times);
  }

  function formatAges({ minAge, maxAge }: Hotline): string | undefined {
    if (minAge === undefined) return maxAge === undefined ? undefined : t('ages.upTo', { maxAge });
    return maxAge === undefined ? t('ages.from', { minAge }) : t('ages.range', { minAge, maxAge });
  }

  function formatName({ name, topics }: Hotline): string {
    return name ?? t(`names.${topics[0]}`);
  }

  function formatAddress({ channel, phoneNumber, smsKeyword }: Hotline): string {
    if (phoneNumber === null) return t('addresses.webChat');
    if (channel === 'chat') return t('addresses.whatsApp', { number: joinNumbersToWords(phoneNumber) });
    return smsKeyword ? t('addresses.textWithKeyword', { keyword: smsKeyword, number: phoneNumber }) : phoneNumber;
  }

  /** The topic, cost, hours, age limits and languages. */
  function formatDetails(hotline: Hotline): string {
    const { name, topics, isFree, openingHours, languages, languageCount } = hotline;
    return [
      name !== undefined && topics[0] !== 'crisis' && t(`names.${topics[0]}`),
      isFree && t('free'),
      ...(typeof openingHours === 'string' ? [t(`hours.${openingHours}`)] : openingHours.map(formatPeriod)),
      formatAges(hotline),
      languageCount && t('languageCount', { languageCount }),
      languages?.map((language) => t(`languages.${language}`)).join(', '),
    ]
      .filter((detail) => typeof detail === 'string')
      .map(joinNumbersToWords)
      .join(typeof openingHours === 'string' ? `${NO_BREAK_SPACE}· ` : '\n');
  }

  return { formatName, formatAddress, formatDetails };
}
