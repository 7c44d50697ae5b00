import { findExercise } from '@wellness/domain';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createAccessibleName } from '../../ui/accessible-name';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Illustration } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { getExerciseArtwork } from './exercise-artwork';
import { openExercise } from './open-exercise';
import { useExerciseText } from './use-exercise-text';

/** A card for use inside other content, such as a chat. It renders nothing for an unknown exerciseId. */
export function ExerciseCard({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation('exercises');
  const { isLargeText } = useTheme();
  const title = useExerciseText(exerciseId)('title');
  const exercise = findExercise(exerciseId);
  if (exercise === undefined) return null;

  const { category, minutes } = exercise;
  return (
    <Card color={category} style={styles.card}>
      <Column gap="xs" align="flex-start" style={styles.text}>
        <Text variant="caption">
          {t('categoryAndMinutes', { category: t(`categories.${category}.title`), minutes })}
        </Text>
        <Text variant="heading">{title}</Text>
        <Button
          size="small"
          icon={PlayIcon}
          iconWeight="fill"
          label={t('start')}
          aria-label={createAccessibleName(t('start'), title)}
          onPress={() => openExercise(exerciseId)}
        />
      </Column>
      {!isLargeText && <Illustration artwork={getExerciseArtwork(exercise)} width="44%" style={styles.artwork} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1 },
  artwork: { alignSelf: 'flex-end', marginRight: -spacing.sm, marginBottom: -spacing.lg },
});
