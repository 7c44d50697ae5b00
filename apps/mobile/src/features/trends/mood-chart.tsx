import { addDaysToLocalDate, MOODS, type MoodTrends, type TrendDayCount } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { moodColors } from '../../ui/colors';
import { LaneChart } from '../../ui/lane-chart';
import { useTheme } from '../../ui/theme';

const LANE_HEIGHT = 20;
/** The fraction of the width on each side that keeps markers off the lanes' rounded ends. */
const X_INSET = 0.02;

function getMarkerSize(pointCount: number): number {
  if (pointCount <= 14) return 14;
  return pointCount <= 35 ? 11 : 7;
}

/** The 7-day chart has room for every check-in. Longer ranges plot the last one of each day. */
export function MoodChart({ trends, dayCount }: { trends: MoodTrends; dayCount: TrendDayCount }) {
  const { t } = useTranslation(['trends', 'common']);
  const { colorScheme } = useTheme();
  const { formatLocalDate } = useFormatters();
  const middleDate = addDaysToLocalDate(trends.range.from, Math.floor(dayCount / 2));

  const plottedCheckIns = trends.days.flatMap(({ records }, dayIndex) => {
    const checkIns = dayCount === 7 ? records : records.slice(-1);
    return checkIns.map((checkIn, index) => ({
      ...checkIn,
      x: (dayIndex + (index + 0.5) / checkIns.length) / dayCount,
    }));
  });
  const pointDescriptions = plottedCheckIns.map(({ localDate, mood }) =>
    t('chart.point', { date: formatLocalDate(localDate, 'dayMonth'), mood: t(`common:moods.${mood}`) }),
  );

  return (
    <LaneChart
      description={t('chart.description', { dayCount, points: pointDescriptions.join(' ') })}
      height={MOODS.length * LANE_HEIGHT}
      markerSize={getMarkerSize(plottedCheckIns.length)}
      lineColor="borderStrong"
      lineWidth={dayCount === 90 ? 0.4 : 1}
      lanes={MOODS.map((mood) => ({
        label: t(`common:moods.${mood}`),
        weight: 1,
        color: moodColors[mood].container[colorScheme],
      }))}
      points={plottedCheckIns.map(({ x, mood }) => ({
        x: X_INSET + x * (1 - 2 * X_INSET),
        y: 1 - (MOODS.indexOf(mood) + 0.5) / MOODS.length,
        color: moodColors[mood].fill,
        borderColor: moodColors[mood].stroke,
      }))}
      xLabels={[
        { text: formatLocalDate(trends.range.from, 'dayShortMonth'), align: 'left' },
        { text: formatLocalDate(middleDate, 'dayShortMonth'), align: 'center' },
        { text: t('chart.today'), align: 'right' },
      ]}
    />
  );
}
