import { NATIVE_NAME_BY_LANGUAGE } from '@wellness/domain';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../data/values/use-locale';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { LANGUAGE_OPTIONS } from './language-options';

export function LanguageRow() {
  const { t } = useTranslation('account');
  const [language, setLanguage] = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={t('language')}
        value={NATIVE_NAME_BY_LANGUAGE[language]}
        icon={TranslateIcon}
        tint="relaxation"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
    </>
  );
}
