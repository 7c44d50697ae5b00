import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { Grid, Row } from '../../ui/layout';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { HEALTH_ICONS } from './health-icons';
import type { DailyHealth } from './read-health';

const MIN_SINGLE_ROW_WINDOW_WIDTH = 390;
const TILE_HEIGHT = 62;
const TILE_RADIUS = 16;
/** Smaller than a heading, so that a three-digit heart rate fits a quarter of the row. */
const NARROW_VALUE_FONT_SIZE = 16;
const EMPTY_VALUE_TEXT = '–';

function useIsSingleRow(): boolean {
  const { script, fontScale } = useTheme();
  return useWindowDimensions().width / fontScale >= MIN_SINGLE_ROW_WINDOW_WIDTH && script === 'latin';
}

function TileGrid({ children }: { children: ReactNode }) {
  const isSingleRow = useIsSingleRow();
  return (
    <Grid columnCount={isSingleRow ? 4 : 2} gap={isSingleRow ? 'xs' : 'sm'}>
      {children}
    </Grid>
  );
}

interface HealthTileProps {
  metric: keyof typeof HEALTH_ICONS;
  value: number | null;
  formatValue: (value: number) => { text: string; description: string };
}

function HealthTile({ metric, value, formatValue }: HealthTileProps) {
  const { t } = useTranslation('health');
  const { colors, fontScale, iconScale } = useTheme();
  const isNarrow = useIsSingleRow();
  const MetricIcon = HEALTH_ICONS[metric];
  const name = t(`tiles.${metric}`);
  const { text, description } =
    value === null
      ? { text: EMPTY_VALUE_TEXT, description: t('tiles.emptyDescription', { name }) }
      : formatValue(value);
  return (
    <Card accessible role="img" aria-label={description} style={[styles.tile, isNarrow && styles.narrowTile]}>
      <Row gap="xs">
        <MetricIcon size={14 * iconScale} weight="fill" color={colors.link} />
        <Text variant="caption" color="textSecondary" style={styles.name}>
          {name}
        </Text>
      </Row>
      <Text
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isNarrow && { fontSize: NARROW_VALUE_FONT_SIZE * fontScale }}
      >
        {text}
      </Text>
    </Card>
  );
}

export function HealthTiles({ values }: { values: DailyHealth }) {
  const { t } = useTranslation('health');
  const { formatNumber } = useFormatters();

  function formatSleep(minutes: number) {
    const duration = { hours: formatNumber(Math.floor(minutes / 60)), minutes: formatNumber(minutes % 60) };
    return { text: t('tiles.sleepValue', duration), description: t('tiles.sleepDescription', duration) };
  }

  function formatSteps(stepCount: number) {
    const value = formatNumber(stepCount);
    return { text: value, description: t('tiles.stepsDescription', { value }) };
  }

  function formatWithUnit(metric: 'heart' | 'mindful', amount: number) {
    const value = formatNumber(amount);
    return { text: t(`tiles.${metric}Value`, { value }), description: t(`tiles.${metric}Description`, { value }) };
  }

  return (
    <TileGrid>
      <HealthTile metric="sleep" value={values.sleepMinutes} formatValue={formatSleep} />
      <HealthTile metric="steps" value={values.stepCount} formatValue={formatSteps} />
      <HealthTile metric="heart" value={values.heartRate} formatValue={(rate) => formatWithUnit('heart', rate)} />
      <HealthTile
        metric="mindful"
        value={values.mindfulMinutes}
        formatValue={(minutes) => formatWithUnit('mindful', minutes)}
      />
    </TileGrid>
  );
}

export function HealthTilesSkeleton() {
  return (
    <SkeletonGroup>
      <TileGrid>
        {Object.keys(HEALTH_ICONS).map((metric) => (
          <Skeleton key={metric} height={TILE_HEIGHT} radius={TILE_RADIUS} />
        ))}
      </TileGrid>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 0,
    minHeight: TILE_HEIGHT,
    padding: spacing.md,
    paddingRight: spacing.xxs,
    borderRadius: TILE_RADIUS,
  },
  narrowTile: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  name: { flexShrink: 1 },
});
