import type { Exercise } from '@wellness/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PressableCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headings';
import { Illustration } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { UnfinishedExercises } from './catalogue/unfinished-exercises';
import { ExamDateRow } from './exam-dates/exam-date-row';
import { getExerciseArtwork } from './exercise-artwork';
import { openExercise } from './open-exercise';
import { useExerciseText } from './use-exercise-text';
import { useSuggestions } from './use-suggestions';

const TILE_WIDTH = 152;

function SuggestionTile({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('exercises');
  const { fontScale } = useTheme();
  const getText = useExerciseText(exercise.id);
  return (
    <PressableCard
      label={null}
      color={exercise.category}
      onPress={() => openExercise(exercise.id)}
      style={[styles.tile, { width: TILE_WIDTH * Math.max(1, fontScale) }]}
    >
      <Illustration artwork={getExerciseArtwork(exercise)} height={68} style={styles.artwork} />
      <Text variant="label" weight="bold">
        {getText('title')}
      </Text>
      <Text variant="caption">{t('minutes', { count: exercise.minutes })}</Text>
    </PressableCard>
  );
}

export function ExerciseSuggestions() {
  const { t } = useTranslation(['exercises', 'common']);
  const { timeOfDay, exercises, upcomingExamDate } = useSuggestions();
  return (
    <Column gap="md">
      <SectionHeader
        title={t(`suggestions.${timeOfDay}`)}
        action={{ label: t('common:actions.seeAll'), onPress: () => router.navigate('/exercises') }}
      />
      <UnfinishedExercises player="timer" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        {exercises.map((exercise) => (
          <SuggestionTile key={exercise.id} exercise={exercise} />
        ))}
      </ScrollView>
      {upcomingExamDate && <ExamDateRow examDate={upcomingExamDate} onPress={() => router.push('/exam-dates')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -layout.screenPadding },
  tiles: { gap: spacing.sm, paddingHorizontal: layout.screenPadding },
  tile: { justifyContent: 'space-between', gap: 42, paddingVertical: spacing.md, paddingHorizontal: 14 },
  artwork: { position: 'absolute', right: spacing.xs, bottom: 0 },
});
