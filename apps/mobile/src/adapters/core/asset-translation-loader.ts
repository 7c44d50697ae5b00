import type { ResourceLanguage } from 'i18next';
// metro.config.js generates these assets from the locale files.
import bn from '../../../assets/translations/bn.translations';
import hi from '../../../assets/translations/hi.translations';
import kn from '../../../assets/translations/kn.translations';
import mr from '../../../assets/translations/mr.translations';
import ta from '../../../assets/translations/ta.translations';
import te from '../../../assets/translations/te.translations';
import type { TranslatedLanguage } from '../../ports/translation-loader';
import { loadAssetFile } from './asset-file';

const ASSET_ID_BY_LANGUAGE: Record<TranslatedLanguage, number> = { bn, hi, kn, mr, ta, te };

export async function loadTranslationAsset(language: TranslatedLanguage): Promise<ResourceLanguage> {
  const file = await loadAssetFile(ASSET_ID_BY_LANGUAGE[language]);
  return JSON.parse(await file.text()) as ResourceLanguage;
}
