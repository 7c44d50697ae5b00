import { EXERCISES, type Exercise } from '@wellness/domain';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccountValue } from '../../../data/values/use-stored-value';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { spacing } from '../../../ui/tokens';
import { openExercise } from '../open-exercise';
import { defineTimerValue } from '../timer/stored-timer';
import { useExerciseText } from '../use-exercise-text';
import { defineDraftValue } from '../worksheet/worksheet-draft';

function UnfinishedCard({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('exercises');
  const getText = useExerciseText(exercise.id);
  const isTimer = exercise.player === 'timer';
  const [storedValue] = useAccountValue<unknown>(
    isTimer ? defineTimerValue(exercise.id) : defineDraftValue(exercise.id),
  );
  if (storedValue === null) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isTimer ? TimerIcon : NotePencilIcon}
        tint={exercise.category}
        title={getText('title')}
        description={t(isTimer ? 'unfinished.timer' : 'unfinished.worksheet')}
        onPress={() => openExercise(exercise.id)}
      />
    </Card>
  );
}

/** Renders one card for each started timer, or for each worksheet draft. */
export function UnfinishedExercises({ player }: { player: 'timer' | 'worksheet' }) {
  return EXERCISES.filter((exercise) => exercise.player === player).map((exercise) => (
    <UnfinishedCard key={exercise.id} exercise={exercise} />
  ));
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
