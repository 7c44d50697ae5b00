import { addDaysToLocalDate, type BookPage, type LocalDate } from '@wellness/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../data/records/use-records';
import { useToday } from '../../../data/use-current-time';
import { getMonthStart } from '../../../ui/calendar-grid';
import { ChipGroup } from '../../../ui/chip';
import { Column } from '../../../ui/layout';
import { MonthCalendar } from '../../../ui/month-calendar';
import { Notice } from '../../../ui/notice';
import { getYear } from './get-year';
import { MoodDay } from './mood-day';

interface JournalCalendarProps {
  bookId: string | null;
  pages: readonly BookPage[];
  value: LocalDate;
  onChange: (localDate: LocalDate) => void;
}

/** Marks every date that has a page, and reads the check-ins of the visible month only. */
export function JournalCalendar({ bookId, pages, value, onChange }: JournalCalendarProps) {
  const { t } = useTranslation(['journal', 'common']);
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const monthEnd = addDaysToLocalDate(getMonthStart(monthStart, 1), -1);
  const checkIns = useRecords('check_in', { bookId, range: { from: monthStart, to: monthEnd } });
  const markedDates = useMemo(() => new Set(pages.map(({ localDate }) => localDate)), [pages]);
  const years = useMemo(() => [...new Set([...markedDates].map(getYear))].reverse(), [markedDates]);
  // After travel to the west, the last page can be dated tomorrow.
  const lastPageDate = pages.at(-1)?.localDate ?? today;

  function showYear(year: string) {
    setMonthStart(getMonthStart(pages.findLast(({ localDate }) => getYear(localDate) === year)?.localDate ?? today));
  }

  function listMoods(localDate: LocalDate) {
    const records = checkIns.data?.filter((record) => record.localDate === localDate) ?? [];
    return records.map(({ data }) => data.moodEntry.mood);
  }

  return (
    <Column gap="md">
      {years.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('calendar.year')}
          options={years.map((year) => ({ value: year, label: year }))}
          value={getYear(monthStart)}
          onChange={showYear}
        />
      )}
      <MonthCalendar
        value={value}
        onChange={onChange}
        today={today}
        maxDate={lastPageDate > today ? lastPageDate : today}
        month={monthStart}
        onMonthChange={setMonthStart}
        markedDates={markedDates}
        markedLabel={t('calendar.hasPages')}
        renderDay={(localDate, dayProps) => <MoodDay {...dayProps} moods={listMoods(localDate)} />}
      />
      {checkIns.isError && (
        <Notice
          kind="error"
          message={t('calendar.readError')}
          action={{ label: t('common:actions.retry'), onPress: checkIns.retry }}
        />
      )}
    </Column>
  );
}
