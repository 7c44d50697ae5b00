import { SCRIPT_BY_LANGUAGE, type Language } from '@wellness/domain';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { ThemeOverride } from '../ui/theme';
import { useLoadedLanguage } from './use-loaded-language';

/** Shows children in language, for a reader who is not the phone's owner. The app's own language does not change. */
export function LanguageOverride({ language, children }: { language: Language; children: ReactNode }) {
  const { i18n } = useTranslation();
  const loadedLanguage = useLoadedLanguage(language);
  const scopedI18n = useMemo(() => i18n.cloneInstance({ lng: loadedLanguage }), [i18n, loadedLanguage]);

  return (
    <I18nextProvider i18n={scopedI18n}>
      <ThemeOverride script={SCRIPT_BY_LANGUAGE[loadedLanguage]}>{children}</ThemeOverride>
    </I18nextProvider>
  );
}
