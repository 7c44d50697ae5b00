import { useTranslation } from 'react-i18next';
import { useAccount, useServices } from '../../../data/services-context';
import { useLanguage } from '../../../data/values/use-locale';
import { useFormatters } from '../../../i18n/use-formatters';
import { artworks } from '../../../ui/artworks';
import { getFontAssetId } from '../../../ui/font-assets';
import { MOOD_ASSETS } from '../../../ui/mood-assets';
import { usePromptText } from '../../prompts/use-prompt-text';
import { DOCUMENT_NAMESPACES, type DocumentContext } from './render-document';

export function useDocumentContext(): DocumentContext {
  const { loadAssetUrl } = useServices();
  const [language] = useLanguage();
  return {
    ...useFormatters(),
    t: useTranslation(DOCUMENT_NAMESPACES).t,
    language,
    displayName: useAccount().displayName,
    getPromptText: usePromptText(),
    loadFontUrl: (fontFamily) => loadAssetUrl(getFontAssetId(fontFamily)),
    loadArtworkUrl: (name) =>
      loadAssetUrl(name === 'journalCover' ? artworks.journalCover.source : MOOD_ASSETS[name].image),
  };
}
