import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import type { Affirmation } from './use-daily-affirmation';
import { useSavedAffirmations } from './use-saved-affirmations';

export function SaveAffirmationButton({
  affirmation,
  style,
}: {
  affirmation: Affirmation;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('affirmations');
  const { savedAffirmations, setIsSaved } = useSavedAffirmations();
  const isSaved = savedAffirmations.some(({ id }) => id === affirmation.id);
  return (
    <IconButton
      variant="plain"
      icon={HeartIcon}
      iconWeight={isSaved ? 'fill' : 'regular'}
      label={t(isSaved ? 'remove' : 'save')}
      onPress={() => setIsSaved(affirmation, !isSaved)}
      style={style}
    />
  );
}
