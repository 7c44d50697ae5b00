import { computeMoodTrends, getRecentDateRange, shouldOfferTrendSupport, type TrendDayCount } from '@wellness/domain';
import { router } from 'expo-router';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../data/services-context';
import { artworks } from '../../ui/artworks';
import { Notice } from '../../ui/notice';
import { StateView } from '../../ui/state-view';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { InsightList } from './insight-list';
import { MoodCalendar } from './mood-calendar';
import { MoodChart } from './mood-chart';
import { MoodCounts } from './mood-counts';
import { TimeOfDayMoods } from './time-of-day-moods';
import { TrendHeadline } from './trend-headline';
import type { TrendHistory } from './trend-history';

const MIN_TWO_COLUMN_WINDOW_WIDTH = 360;

export function TrendCharts({ history, dayCount }: { history: TrendHistory; dayCount: TrendDayCount }) {
  const { t } = useTranslation('trends');
  const { isLargeText, script } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const timeZone = useServices().clock.getTimeZone();
  const trends = useMemo(
    () => computeMoodTrends(history.checkIns, getRecentDateRange(history.today, dayCount), timeZone),
    [history, dayCount, timeZone],
  );

  if (trends.checkInCount === 0) {
    return (
      <StateView
        kind="empty"
        artwork={artworks.emptyTrends}
        title={t('empty.title')}
        message={t('empty.message', { dayCount })}
        action={{ label: t('empty.action'), onPress: () => router.push('/check-in') }}
      />
    );
  }

  // The counts column is narrower than one word of some Indic headings.
  const hasTwoColumns =
    dayCount === 30 && script === 'latin' && !isLargeText && windowWidth >= MIN_TWO_COLUMN_WINDOW_WIDTH;
  return (
    <>
      <TrendHeadline distribution={trends} />
      <MoodChart trends={trends} dayCount={dayCount} />
      {shouldOfferTrendSupport(history.checkIns, history.today) && (
        <Notice
          kind="success"
          icon={ChatsCircleIcon}
          title={t('support.title')}
          message={t('support.message')}
          action={{ label: t('support.action'), onPress: () => router.push('/talk-to-someone') }}
        />
      )}
      <View style={[styles.sections, hasTwoColumns && styles.twoColumns]}>
        <View style={hasTwoColumns && styles.calendarColumn}>
          <MoodCalendar trends={trends} dayCount={dayCount} checkInRecords={history.checkInRecords} />
        </View>
        <View style={hasTwoColumns && styles.countsColumn}>
          <MoodCounts distribution={trends} isCompact={hasTwoColumns} />
        </View>
      </View>
      <TimeOfDayMoods timesOfDay={trends.timesOfDay} />
      <InsightList history={history} />
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  twoColumns: { flexDirection: 'row' },
  calendarColumn: { flex: 9 },
  countsColumn: { flex: 4 },
});
