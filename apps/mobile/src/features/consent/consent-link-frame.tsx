import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../ui/screen';
import { LanguageButton } from '../account/language-button';
import type { LanguageChoice } from '../invites/use-link-language';

interface ConsentLinkFrameProps extends LanguageChoice {
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a language button, for a parent whose child chose the wrong one. */
export function ConsentLinkFrame({ language, onLanguageChange, footer, children }: ConsentLinkFrameProps) {
  const { t } = useTranslation('consent-message');
  return (
    <Screen
      navigation="close"
      headerLeading={<LanguageButton label={t('approval.language')} value={language} onChange={onLanguageChange} />}
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
