import {
  EXERCISE_CATEGORIES,
  listExercises,
  type Exercise,
  type ExerciseCategory,
  type TimeOfDay,
} from '@wellness/domain';
import { router } from 'expo-router';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createAccessibleName } from '../../../ui/accessible-name';
import { Button } from '../../../ui/button';
import { PressableCard } from '../../../ui/card';
import { Illustration } from '../../../ui/illustration';
import { Column, Grid } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { layout, spacing } from '../../../ui/tokens';
import { ARTWORK_BY_CATEGORY } from '../exercise-artwork';
import { openExercise } from '../open-exercise';
import { useCurrentFilter } from '../use-current-filter';
import { useExerciseText } from '../use-exercise-text';

const FEATURED_CATEGORY_BY_TIME_OF_DAY: Record<TimeOfDay, ExerciseCategory> = {
  morning: 'breathing',
  afternoon: 'study',
  evening: 'grounding',
  night: 'relaxation',
};

function openCategory(category: ExerciseCategory): void {
  router.push(`/exercise-category/${category}`);
}

function FeaturedCard({ exercise, timeOfDay }: { exercise: Exercise; timeOfDay: TimeOfDay }) {
  const { t } = useTranslation('exercises');
  const { isLargeText } = useTheme();
  const getText = useExerciseText(exercise.id);
  const { category } = exercise;
  // With large text a button has no icon, so the label must name the action.
  const playLabel = isLargeText ? t('start') : t('minutes', { count: exercise.minutes });
  return (
    <View>
      <PressableCard
        label={null}
        color={category}
        onPress={() => openCategory(category)}
        style={[styles.featuredCard, isLargeText && styles.largeTextFeaturedCard]}
      >
        <Illustration
          artwork={ARTWORK_BY_CATEGORY[category]}
          width={isLargeText ? 130 : '54%'}
          style={styles.featuredArtwork}
        />
        <Column gap="xxs" style={!isLargeText && styles.featuredText}>
          <Text variant="caption">{t(`goodFor.${timeOfDay}`)}</Text>
          <Text variant="title">{t(`categories.${category}.title`)}</Text>
          <Text variant="bodySmall">{t(`categories.${category}.tagline`)}</Text>
        </Column>
      </PressableCard>
      <Button
        size="small"
        icon={PlayIcon}
        iconWeight="fill"
        label={playLabel}
        aria-label={createAccessibleName(getText('title'), playLabel)}
        onPress={() => openExercise(exercise.id)}
        style={styles.playButton}
      />
    </View>
  );
}

export function CategoryCards() {
  const { t } = useTranslation('exercises');
  const filter = useCurrentFilter();
  const featuredCategory = FEATURED_CATEGORY_BY_TIME_OF_DAY[filter.timeOfDay];
  const [featuredExercise] = listExercises({ ...filter, category: featuredCategory });
  return (
    <Column gap="md">
      {featuredExercise && <FeaturedCard exercise={featuredExercise} timeOfDay={filter.timeOfDay} />}
      <Grid columnCount={2} gap="md">
        {EXERCISE_CATEGORIES.filter((category) => category !== featuredCategory).map((category) => (
          <PressableCard
            key={category}
            label={null}
            color={category}
            onPress={() => openCategory(category)}
            style={styles.tile}
          >
            <View>
              <Text variant="heading">{t(`categories.${category}.title`)}</Text>
              <Text variant="caption">{t(`categories.${category}.tagline`)}</Text>
            </View>
            <Illustration
              artwork={ARTWORK_BY_CATEGORY[category]}
              width="112%"
              height={116}
              contentPosition="bottom"
              style={styles.tileArtwork}
            />
          </PressableCard>
        ))}
      </Grid>
    </Column>
  );
}

const styles = StyleSheet.create({
  featuredCard: { minHeight: 180, paddingBottom: layout.minTouchTarget + spacing.xxl },
  largeTextFeaturedCard: { paddingBottom: 112 },
  featuredText: { width: '48%' },
  featuredArtwork: { position: 'absolute', right: 0, bottom: 0, maxWidth: 190 },
  playButton: { position: 'absolute', left: spacing.lg, bottom: spacing.lg },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: 14,
    paddingHorizontal: 14,
    paddingBottom: 0,
  },
  tileArtwork: { alignSelf: 'center' },
});
