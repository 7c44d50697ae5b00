import { getMaxScreeningScore, SCORE_BANDS } from '@wellness/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import type { ButtonProps } from '../../ui/button';
import { SectionHeader } from '../../ui/headings';
import { LaneChart } from '../../ui/lane-chart';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { INSTRUMENTS } from './instruments';
import type { ScoredResult } from './score-history';

const MAX_POINT_COUNT = 5;
const NARROW_MAX_POINT_COUNT = 4;
const MARKER_SIZE = 30;
const LANE_HEIGHT = 34;
const MIN_CHART_HEIGHT = 112;
/** Keeps the marker of an extreme score clear of the text above and below the chart. */
const EDGE_FRACTION = 0.08;

function getHeightFraction({ tool, score }: ScoredResult): number {
  const fraction = (score + 0.5) / (getMaxScreeningScore(tool) + 1);
  return Math.min(1 - EDGE_FRACTION, Math.max(EDGE_FRACTION, fraction));
}

function describeChange(t: TFunction<'screenings'>, latest: ScoredResult, previous: ScoredResult | undefined): string {
  if (previous === undefined) return t('chart.first');
  const difference = latest.score - previous.score;
  if (difference === 0) return t('chart.same');
  return t(difference < 0 ? 'chart.lower' : 'chart.higher', { count: Math.abs(difference) });
}

/** results belong to one tool, oldest first. */
export function ScoreChart({ results, action }: { results: ScoredResult[]; action?: ButtonProps }) {
  const { t } = useTranslation('screenings');
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const { isLargeText, script } = useTheme();
  const hasWideLabels = isLargeText || script !== 'latin';
  const maxPointCount = useIsNarrowWindow() || hasWideLabels ? NARROW_MAX_POINT_COUNT : MAX_POINT_COUNT;
  const latest = results.at(-1);
  if (latest === undefined) return null;

  const recentResults = results.slice(-maxPointCount);
  const bands = SCORE_BANDS[latest.tool];
  const pointDescriptions = recentResults.map(({ localDate, score, band }) =>
    t('chart.point', { date: formatLocalDate(localDate, 'dayMonth'), score, band: t(`bands.${band.name}`) }),
  );

  return (
    <Column gap="md">
      <SectionHeader title={t('chart.title')} action={action} />
      <LaneChart
        description={t('chart.description', {
          instrument: INSTRUMENTS[latest.tool].name,
          points: pointDescriptions.join(' '),
        })}
        height={Math.max(MIN_CHART_HEIGHT, bands.length * LANE_HEIGHT)}
        markerSize={MARKER_SIZE}
        lineColor="link"
        lanes={bands.toReversed().map(({ name, minScore, maxScore }) => ({
          label: t(`bands.${name}`),
          weight: maxScore - minScore + 1,
          color: 'surface',
        }))}
        points={recentResults.map((result, index) => ({
          x: (index + 0.5) / recentResults.length,
          y: getHeightFraction(result),
          label: String(result.score),
          color: result === latest ? 'accent' : 'link',
          labelColor: result === latest ? 'onAccent' : 'onPrimary',
        }))}
        xLabels={recentResults.map(({ localDate }) => ({
          text: localDate === today ? t('chart.today') : formatLocalDate(localDate, 'dayShortMonth'),
          align: 'center',
        }))}
      />
      <Text variant="bodySmall" color="textSecondary">
        {describeChange(t, latest, results.at(-2))}
      </Text>
    </Column>
  );
}
