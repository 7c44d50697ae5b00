import { listExercises, type Exercise, type ExerciseFilter } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PressableCard } from '../../../ui/card';
import { SectionHeader } from '../../../ui/headings';
import { Illustration } from '../../../ui/illustration';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { getExerciseArtwork } from '../exercise-artwork';
import { openExercise } from '../open-exercise';
import { useCurrentFilter } from '../use-current-filter';
import { useExerciseText } from '../use-exercise-text';

function ExerciseRow({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('exercises');
  const { colors, isLargeText } = useTheme();
  const getText = useExerciseText(exercise.id);
  return (
    <PressableCard label={null} onPress={() => openExercise(exercise.id)} style={styles.row}>
      {!isLargeText && (
        <View style={[styles.thumbnail, { backgroundColor: colors[exercise.category] }]}>
          <Illustration artwork={getExerciseArtwork(exercise)} width="100%" />
        </View>
      )}
      <Column gap="xxs" justify="center" style={styles.text}>
        <Text variant="heading">{getText('title')}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {getText('summary')}
        </Text>
        <Text variant="caption" weight="bold" color="link">
          {t('minutes', { count: exercise.minutes })}
        </Text>
      </Column>
    </PressableCard>
  );
}

/** Lists the exercises for the user's age, with those for the current time of day first. */
export function ExerciseSections(filter: Pick<ExerciseFilter, 'category' | 'maxMinutes'>) {
  const { t } = useTranslation('exercises');
  const { ageGroup, timeOfDay } = useCurrentFilter();
  const currentExercises = listExercises({ ...filter, ageGroup, timeOfDay });
  const otherExercises = listExercises({ ...filter, ageGroup }).filter(
    (exercise) => !currentExercises.includes(exercise),
  );
  const sections = [
    { title: t(`goodFor.${timeOfDay}`), exercises: currentExercises },
    { title: t('catalogue.otherTimes'), exercises: otherExercises },
  ];

  return sections
    .filter(({ exercises }) => exercises.length > 0)
    .map(({ title, exercises }) => (
      <Column key={title}>
        <SectionHeader variant="caption" title={title} />
        {exercises.map((exercise) => (
          <ExerciseRow key={exercise.id} exercise={exercise} />
        ))}
      </Column>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, minHeight: 96, padding: 0 },
  thumbnail: { width: '30%', maxWidth: 108, justifyContent: 'flex-end', paddingHorizontal: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.md, paddingHorizontal: 14 },
});
