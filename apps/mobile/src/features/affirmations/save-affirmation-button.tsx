import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import type { Affirmation } from './use-daily-affirmation';
import { useIsAffirmationSaved } from './use-is-affirmation-saved';

export function SaveAffirmationButton({
  affirmation,
  style,
}: {
  affirmation: Affirmation;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('affirmations');
  const { isSaved, setIsSaved } = useIsAffirmationSaved(affirmation);
  return (
    <IconButton
      variant="plain"
      icon={HeartIcon}
      iconWeight={isSaved ? 'fill' : 'regular'}
      label={t(isSaved ? 'remove' : 'save')}
      onPress={() => setIsSaved(!isSaved)}
      style={style}
    />
  );
}
