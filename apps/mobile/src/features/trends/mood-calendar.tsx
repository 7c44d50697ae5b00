import { groupRecordsByDay, type MoodTrends, type TrendDayCount } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableScale } from '../../ui/pressable-scale';
import type { CheckInRecord } from '../mood/check-in-form';
import { DayListSheet } from '../mood/day-list-sheet';
import { ChartSection } from './chart-section';
import { MoodCalendarGrid } from './mood-calendar-grid';

interface MoodCalendarProps {
  trends: MoodTrends;
  dayCount: TrendDayCount;
  checkInRecords: CheckInRecord[];
}

/** One touch target. The day list that it opens is its text alternative. */
export function MoodCalendar({ trends, dayCount, checkInRecords }: MoodCalendarProps) {
  const { t } = useTranslation('trends');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const checkInDayCount = trends.days.filter(({ records }) => records.length > 0).length;
  return (
    <>
      <ChartSection title={t('calendar.title')} summary={t('calendar.summary', { count: checkInDayCount })}>
        <PressableScale label={null} onPress={() => setIsSheetVisible(true)}>
          <View role="img" aria-label={t('calendar.open')}>
            <MoodCalendarGrid trends={trends} dayCount={dayCount} />
          </View>
        </PressableScale>
      </ChartSection>
      <DayListSheet
        title={t('range.title', { dayCount })}
        days={groupRecordsByDay(checkInRecords, trends.range)}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
