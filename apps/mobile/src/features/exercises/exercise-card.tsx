import { findExercise } from '@wellness/domain';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';
import { createAccessibleName } from '../../ui/accessible-name';
import { ArtworkBanner } from './artwork-banner';
import { getExerciseArtwork } from './exercise-artwork';
import { openExercise } from './open-exercise';
import { useExerciseText } from './use-exercise-text';

/** A card for use inside other content, such as a chat. It renders nothing for an unknown exerciseId. */
export function ExerciseCard({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation('exercises');
  const title = useExerciseText(exerciseId)('title');
  const exercise = findExercise(exerciseId);
  if (exercise === undefined) return null;

  const { category, minutes } = exercise;
  return (
    <ArtworkBanner
      tint={category}
      artwork={getExerciseArtwork(exercise)}
      caption={t('categoryAndMinutes', { category: t(`categories.${category}.title`), minutes })}
      title={title}
      action={{
        icon: PlayIcon,
        iconWeight: 'fill',
        label: t('start'),
        'aria-label': createAccessibleName(t('start'), title),
        onPress: () => openExercise(exerciseId),
      }}
    />
  );
}
