import { NATIVE_NAME_BY_LANGUAGE, SCRIPT_BY_LANGUAGE } from '@wellness/domain';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useLanguage } from '../../data/values/use-locale';
import { Chip } from '../../ui/chip';

export function LanguageChip({ onPress }: { onPress: () => void }) {
  const [language] = useLanguage();
  return (
    <Chip
      variant="suggestion"
      icon={TranslateIcon}
      label={NATIVE_NAME_BY_LANGUAGE[language]}
      script={SCRIPT_BY_LANGUAGE[language]}
      onPress={onPress}
    />
  );
}
