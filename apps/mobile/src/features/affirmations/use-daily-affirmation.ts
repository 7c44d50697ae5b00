import { HOUR_MS, selectDailyAffirmation, type AffirmationCategory, type Preference } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { usePreference } from '../../data/records/use-preference';
import { useAccountServices } from '../../data/services-context';
import { useToday } from '../../data/use-current-time';
import { useLanguage } from '../../data/values/use-locale';

export interface Affirmation {
  /** Starts with the category and a dot. For a bundled text it is the key in affirmation-texts.json. */
  id: string;
  category: AffirmationCategory;
  text: string;
  isAiGenerated: boolean;
}

/** An empty list means every category. */
export const CATEGORIES_PREFERENCE: Preference<AffirmationCategory[]> = {
  name: 'affirmations.categories',
  defaultValue: [],
};

export function useBundledAffirmationText(): (id: string) => string {
  const { t } = useTranslation('affirmation-texts');
  return (id) => t(id, { defaultValue: '' });
}

/** Today's generated affirmation, or a bundled one when the phone has none. */
export function useDailyAffirmation(): Affirmation {
  const { apiClient } = useAccountServices();
  const [language] = useLanguage();
  const today = useToday();
  const getBundledText = useBundledAffirmationText();
  const { category, bundledId } = selectDailyAffirmation(today, usePreference(CATEGORIES_PREFERENCE).value);
  const { data } = useCachedQuery({
    queryKey: ['affirmations', language],
    staleTime: HOUR_MS,
    queryFn: () => apiClient.request('GET /v1/affirmations', { query: { language } }),
  });
  const generatedAffirmation = data?.affirmations.find((item) => item.date === today && item.category === category);
  return generatedAffirmation ?? { id: bundledId, category, text: getBundledText(bundledId), isAiGenerated: false };
}
