import { APP_NAME, type Language } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { useTranslationIn } from '../../i18n/use-translation-in';

/** The exact text that the server sends. It is in the interface's language for as long as language is loading. */
export function useAlertMessage(language: Language): string {
  const { t: translateInInterfaceLanguage } = useTranslation('alert-message');
  const t = useTranslationIn(language, 'alert-message') ?? translateInInterfaceLanguage;
  return t('text', { appName: APP_NAME, name: useAccount().displayName });
}

/** Hermes has no Intl.ListFormat. */
export function useFormatNames(): (names: string[]) => string {
  const { t } = useTranslation('contacts');
  return (names) =>
    names.length > 1 ? t('nameList', { names: names.slice(0, -1).join(', '), lastName: names.at(-1) }) : names.join('');
}
