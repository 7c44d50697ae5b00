import type { MoodTrends } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colorsByScheme } from '../../ui/colors';
import { Diamond } from '../../ui/diamond';
import { Column, Grid } from '../../ui/layout';
import { Scene } from '../../ui/scene';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, shapes, spacing } from '../../ui/tokens';
import { ChartSection } from './chart-section';
import { MoodCluster } from './mood-cluster';

const CHARACTER_WIDTH_FRACTION = 0.105;
/** The diamond separates a warm-colored character from a warm sky. */
const DIAMOND_SCALE = 1.35;

type TimeOfDayDistribution = MoodTrends['timesOfDay'][number];

function useTileText({ timeOfDay, topMoods, maxCount, checkInCount }: TimeOfDayDistribution) {
  const { t } = useTranslation(['trends', 'common']);
  const name = t(`common:timesOfDay.${timeOfDay}`);
  const moods = topMoods.map((mood) => t(`common:moods.${mood}`)).join(', ');
  const values = { timeOfDay: name, moodCount: maxCount, total: checkInCount };

  if (topMoods.length === 0) {
    return { name, title: t('timeOfDay.none'), detail: null, description: t('timeOfDay.emptyDescription', values) };
  }
  if (topMoods.length === 1) {
    const description = t('timeOfDay.description', { ...values, mood: moods });
    return { name, title: moods, detail: t('proportion', values), description };
  }
  return {
    name,
    title: t('timeOfDay.mixed'),
    detail: t('timeOfDay.checkInCount', { count: checkInCount }),
    description: t('timeOfDay.mixedDescription', { ...values, moods }),
  };
}

function TimeOfDayTile({ distribution, isWide }: { distribution: TimeOfDayDistribution; isWide: boolean }) {
  const { colors } = useTheme();
  const size = Math.min(useWindowDimensions().width, layout.maxContentWidth) * CHARACTER_WIDTH_FRACTION;
  const { name, title, detail, description } = useTileText(distribution);
  return (
    <Column accessible role="img" aria-label={description} gap="xs">
      <View style={[styles.shape, styles.picture, isWide && styles.widePicture]}>
        <Scene
          name={distribution.timeOfDay}
          hasContentEdge={false}
          isAnimated={false}
          style={[styles.scene, isWide && styles.wideScene]}
        />
        <View style={[StyleSheet.absoluteFill, styles.shape, styles.outline, { borderColor: colors.divider }]} />
        {distribution.topMoods.length > 0 && (
          <Diamond size={size * DIAMOND_SCALE} color={colorsByScheme.light.background}>
            <MoodCluster moods={distribution.topMoods} size={size} />
          </Diamond>
        )}
      </View>
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {name}
        </Text>
        <Text variant="label" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {detail}
        </Text>
      </View>
    </Column>
  );
}

export function TimeOfDayMoods({ timesOfDay }: { timesOfDay: TimeOfDayDistribution[] }) {
  const { t } = useTranslation('trends');
  const { isLargeText, script } = useTheme();
  // The longest Tamil mood name is wider than a quarter of the row.
  const isWide = isLargeText || script === 'tamil';
  const maxCheckInCount = Math.max(...timesOfDay.map(({ checkInCount }) => checkInCount));
  const [mostFrequent, ...ties] = timesOfDay.filter(({ checkInCount }) => checkInCount === maxCheckInCount);
  const summaryKey = mostFrequent && ties.length === 0 ? mostFrequent.timeOfDay : 'mixed';
  return (
    <ChartSection title={t('timeOfDay.title')} summary={t(`timeOfDay.summary.${summaryKey}`)}>
      <Grid columnCount={isWide ? 2 : 4} largeTextColumnCount={2} gap={isWide ? 'md' : 'sm'}>
        {timesOfDay.map((distribution) => (
          <TimeOfDayTile key={distribution.timeOfDay} distribution={distribution} isWide={isWide} />
        ))}
      </Grid>
    </ChartSection>
  );
}

const styles = StyleSheet.create({
  shape: { ...shapes.card, borderRadius: 16 },
  // Separates a cream house at the edge of the crop from the screen's background.
  outline: { borderWidth: 1 },
  picture: { aspectRatio: 1, alignItems: 'center', paddingTop: spacing.xs, overflow: 'hidden' },
  widePicture: { aspectRatio: 2 },
  // Crops the scene to a few houses under the sky.
  scene: { position: 'absolute', left: '-70%', bottom: '-34%', width: '280%' },
  wideScene: { left: '-4%', width: '132%' },
});
