import type { Language } from '@wellness/domain';
import type { FlatNamespace, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useLoadedLanguage } from './use-loaded-language';

/** Translates into a language other than the interface's, to preview a message. Returns null while it loads. */
export function useTranslationIn<Namespace extends FlatNamespace>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> | null {
  const { i18n } = useTranslation();
  return useLoadedLanguage(language) === language ? i18n.getFixedT(language, namespace) : null;
}
