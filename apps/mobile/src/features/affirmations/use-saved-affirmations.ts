import type { AffirmationCategory } from '@wellness/domain';
import { useRecords } from '../../data/records/use-records';
import { useBundledAffirmationText, type Affirmation } from './use-daily-affirmation';

export function useSavedAffirmations() {
  const getBundledText = useBundledAffirmationText();
  const { data: records = [], isError, retry } = useRecords('saved_item');

  const savedAffirmations: Affirmation[] = records
    .filter(({ data }) => data.kind === 'affirmation')
    .map(({ data: { itemId, text } }) => ({
      id: itemId,
      category: itemId.split('.')[0] as AffirmationCategory,
      text: text ?? getBundledText(itemId),
      isAiGenerated: text !== null,
    }))
    .reverse();

  return { savedAffirmations, isError, retry };
}
