import type { SafetyPlanItem, SafetyPlanSection } from '@wellness/domain';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/chip';
import { SectionHeader } from '../../ui/headings';
import { Column, Row } from '../../ui/layout';
import { useContacts } from '../contacts/use-contacts';
import { useSafetyPlan } from './use-safety-plan';

const SUGGESTION_KEYS = ['first', 'second', 'third', 'fourth'] as const;

/** One tap adds an item, for a user who cannot think of one or has no energy to type. */
export function ItemSuggestions({ section }: { section: SafetyPlanSection }) {
  const { t } = useTranslation('safety-plan');
  const { plan, saveItem } = useSafetyPlan();
  const contacts = useContacts().data?.contacts ?? [];
  const contactItems = contacts.map(({ id, name, phoneNumber }) => ({ id, text: name, phoneNumber }));
  const suggestions: SafetyPlanItem[] = [
    ...(section === 'supportPeople' ? contactItems : []),
    ...SUGGESTION_KEYS.map((key) => ({ id: `suggestion.${key}`, text: t(`sections.${section}.suggestions.${key}`) })),
  ].filter((suggestion) => !plan[section].some(({ id }) => id === suggestion.id));
  if (suggestions.length === 0) return null;

  return (
    <Column>
      <SectionHeader variant="caption" title={t('suggestions')} />
      <Row wrap>
        {suggestions.map((item) => (
          <Chip
            key={item.id}
            variant="suggestion"
            icon={PlusIcon}
            label={item.text}
            onPress={() => saveItem(section, item)}
          />
        ))}
      </Row>
    </Column>
  );
}
