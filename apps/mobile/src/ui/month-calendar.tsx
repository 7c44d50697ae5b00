import type { LocalDate } from '@wellness/domain';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { Fragment, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/use-formatters';
import { announceMessage } from './announce';
import { CalendarDay } from './calendar-day';
import { getMonthStart, listCalendarWeeks } from './calendar-grid';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { layout } from './tokens';
import { useFirstWeekday } from './use-first-weekday';

export interface MonthCalendarProps {
  value: LocalDate | null;
  onChange: (localDate: LocalDate) => void;
  today: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  markedDates?: ReadonlySet<LocalDate>;
  /** What a screen reader says after a date in markedDates. */
  markedLabel?: string;
  /** The first date of the visible month. Without it, the calendar keeps the month itself. */
  month?: LocalDate;
  onMonthChange?: (monthStart: LocalDate) => void;
  renderDay?: (localDate: LocalDate, dayProps: ComponentProps<typeof CalendarDay>) => ReactNode;
}

export function MonthCalendar({
  value,
  onChange,
  today,
  minDate = '1900-01-01',
  maxDate = '9999-12-31',
  markedDates,
  markedLabel,
  month,
  onMonthChange,
  renderDay = (_localDate, dayProps) => <CalendarDay {...dayProps} />,
}: MonthCalendarProps) {
  const { t } = useTranslation('ui');
  const { formatLocalDate } = useFormatters();
  const [uncontrolledMonth, setUncontrolledMonth] = useState(getMonthStart(value ?? today));
  const monthStart = month ?? uncontrolledMonth;
  const monthTitle = formatLocalDate(monthStart, 'monthYear');
  const weeks = listCalendarWeeks(monthStart, useFirstWeekday());

  function changeMonth(monthOffset: number) {
    const newMonthStart = getMonthStart(monthStart, monthOffset);
    setUncontrolledMonth(newMonthStart);
    announceMessage(formatLocalDate(newMonthStart, 'monthYear'));
    onMonthChange?.(newMonthStart);
  }

  function renderCell(localDate: LocalDate) {
    if (getMonthStart(localDate) !== monthStart) return <View key={localDate} style={styles.fill} />;
    const isMarked = markedDates?.has(localDate) ?? false;
    const label = formatLocalDate(localDate, 'weekdayDayMonthYear');
    const day = renderDay(localDate, {
      label: isMarked && markedLabel ? t('field.labelWithValue', { label, value: markedLabel }) : label,
      dayText: formatLocalDate(localDate, 'day'),
      isSelected: localDate === value,
      isToday: localDate === today,
      isMarked,
      disabled: localDate < minDate || localDate > maxDate,
      onPress: () => onChange(localDate),
    });
    return <Fragment key={localDate}>{day}</Fragment>;
  }

  return (
    <Column>
      <Row>
        <IconButton
          icon={CaretLeftIcon}
          label={t('calendar.previousMonth')}
          disabled={monthStart <= minDate}
          onPress={() => changeMonth(-1)}
        />
        <Text role="heading" variant="heading" align="center" maxScale={1.4} style={styles.fill}>
          {monthTitle}
        </Text>
        <IconButton
          icon={CaretRightIcon}
          label={t('calendar.nextMonth')}
          disabled={getMonthStart(monthStart, 1) > maxDate}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <Column gap="xxs" role="radiogroup" aria-label={monthTitle} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((localDate) => (
            <Text
              key={localDate}
              variant="caption"
              color="textSecondary"
              align="center"
              maxScale={1.3}
              style={styles.fill}
            >
              {formatLocalDate(localDate, 'narrowWeekday')}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderCell)}
          </View>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On a 320-point screen, seven touch targets extend into the screen padding.
  grid: { alignSelf: 'center', width: '100%', minWidth: 7 * layout.minTouchTarget },
  week: { flexDirection: 'row' },
});
