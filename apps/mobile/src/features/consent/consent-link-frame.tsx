import type { Language } from '@wellness/domain';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { OptionSheet } from '../../ui/option-sheet';
import { Screen } from '../../ui/screen';
import { LANGUAGE_OPTIONS } from '../account/language-options';

export interface LanguageChoice {
  language: Language;
  onLanguageChange: (language: Language) => void;
}

interface ConsentLinkFrameProps extends LanguageChoice {
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a language button, for a parent whose child chose the wrong one. */
export function ConsentLinkFrame({ language, onLanguageChange, footer, children }: ConsentLinkFrameProps) {
  const { t } = useTranslation('consent-message');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Screen
      navigation="close"
      headerLeading={
        <IconButton icon={TranslateIcon} label={t('approval.language')} onPress={() => setIsSheetVisible(true)} />
      }
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('approval.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={onLanguageChange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
