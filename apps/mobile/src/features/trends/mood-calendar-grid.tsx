import { listLocalDates, type LocalDate, type MoodTrends, type TrendDayCount } from '@wellness/domain';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { getMonthStart, listWeeksOfRange } from '../../ui/calendar-grid';
import { Diamond } from '../../ui/diamond';
import { Illustration } from '../../ui/illustration';
import { MOOD_ASSETS } from '../../ui/mood-assets';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useFirstWeekday } from '../../ui/use-first-weekday';

const LABEL_PROPS = { variant: 'caption', color: 'textSecondary', maxScale: 1.2, numberOfLines: 1 } as const;
const MIN_LABELLED_WEEK_COUNT = 2;

function DayCell({ localDate, trends }: { localDate: LocalDate; trends: MoodTrends }) {
  const { colors } = useTheme();
  const records = trends.days.find((day) => day.localDate === localDate)?.records;
  const mood = records?.at(-1)?.mood;
  return (
    <View style={styles.column}>
      <View style={[styles.cell, localDate === trends.range.to && { borderColor: colors.primary }]}>
        {mood && <Illustration artwork={{ source: MOOD_ASSETS[mood].image, aspectRatio: 1 }} width="88%" />}
        {records?.length === 0 && <Diamond size={10} color="borderStrong" style={styles.emptyDay} />}
      </View>
    </View>
  );
}

function WeekdayLabel({ localDate }: { localDate: LocalDate }) {
  return (
    <Text {...LABEL_PROPS} align="center" style={styles.labelColumn}>
      {useFormatters().formatLocalDate(localDate, 'narrowWeekday')}
    </Text>
  );
}

interface WeekGridProps {
  weeks: LocalDate[][];
  trends: MoodTrends;
}

function WeekRows({ weeks, trends }: WeekGridProps) {
  return (
    <>
      <View style={[styles.row, styles.header]}>
        {weeks[0]?.map((localDate) => (
          <WeekdayLabel key={localDate} localDate={localDate} />
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((localDate) => (
            <DayCell key={localDate} localDate={localDate} trends={trends} />
          ))}
        </View>
      ))}
    </>
  );
}

function WeekColumns({ weeks, trends }: WeekGridProps) {
  const { formatLocalDate } = useFormatters();
  const listDatesOfWeekday = (weekdayIndex: number) => weeks.flatMap((week) => week.at(weekdayIndex) ?? []);
  const monthOfEachWeek = listDatesOfWeekday(-1).map((localDate) => getMonthStart(localDate));
  return (
    <>
      <View style={[styles.row, styles.header]}>
        <View style={styles.labelColumn} />
        {[...new Set(monthOfEachWeek)].map((month) => {
          const weekCount = monthOfEachWeek.filter((weekMonth) => weekMonth === month).length;
          return (
            <Text key={month} {...LABEL_PROPS} style={{ flex: weekCount }}>
              {weekCount >= MIN_LABELLED_WEEK_COUNT && formatLocalDate(month, 'shortMonth')}
            </Text>
          );
        })}
      </View>
      {weeks[0]?.map((firstDate, weekdayIndex) => (
        <View key={firstDate} style={styles.row}>
          <WeekdayLabel localDate={firstDate} />
          {listDatesOfWeekday(weekdayIndex).map((localDate) => (
            <DayCell key={localDate} localDate={localDate} trends={trends} />
          ))}
        </View>
      ))}
    </>
  );
}

/** Decorative. 7 days are one row, 30 days have a row per week, and 90 days have a column per week. */
export function MoodCalendarGrid({ trends, dayCount }: { trends: MoodTrends; dayCount: TrendDayCount }) {
  const firstWeekday = useFirstWeekday();
  const weeks = dayCount === 7 ? [listLocalDates(trends.range)] : listWeeksOfRange(trends.range, firstWeekday);
  const WeekGrid = dayCount === 90 ? WeekColumns : WeekRows;
  return <WeekGrid weeks={weeks} trends={trends} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { marginBottom: spacing.xs },
  emptyDay: { opacity: 0.55 },
  column: { flex: 1 },
  labelColumn: { flex: 1, minWidth: 28 },
  cell: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: 10,
  },
});
