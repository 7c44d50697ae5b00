import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { UmbrellaIcon } from 'phosphor-react-native/src/icons/Umbrella';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list-row';
import { Switch } from '../../../ui/switch';
import { getPartAvailability, MOOD_DAY_COUNT, type SummaryPart, type SummaryRecords } from './read-summary';

const PARTS = [
  { part: 'moods', icon: SmileyIcon, tint: 'study' },
  { part: 'screenings', icon: ClipboardTextIcon, tint: 'breathing' },
  { part: 'safetyCheck', icon: UmbrellaIcon, tint: 'relaxation' },
  { part: 'safetyPlan', icon: ShieldCheckIcon, tint: 'grounding' },
  { part: 'name', icon: UserIcon, tint: 'cbt' },
] as const;

interface SummaryPartListProps {
  records: SummaryRecords;
  parts: readonly SummaryPart[];
  onChange: (parts: SummaryPart[]) => void;
}

export function SummaryPartList({ records, parts, onChange }: SummaryPartListProps) {
  const { t } = useTranslation('data-export');
  const isAvailableByPart = getPartAvailability(records);
  return (
    <Column gap="xxs">
      <SectionHeader title={t('summary.partsTitle')} />
      <List>
        {PARTS.map(({ part, icon, tint }) => (
          <Switch
            key={part}
            icon={icon}
            tint={tint}
            label={t(`summary.parts.${part}.label`)}
            description={
              isAvailableByPart[part]
                ? t(`summary.parts.${part}.description`, { dayCount: MOOD_DAY_COUNT })
                : t('summary.unavailable')
            }
            disabled={!isAvailableByPart[part]}
            value={parts.includes(part)}
            onChange={(isSelected) => onChange(isSelected ? [...parts, part] : parts.filter((other) => other !== part))}
          />
        ))}
      </List>
    </Column>
  );
}
