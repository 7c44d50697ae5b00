import { countImportMoodLabels, MOODS, type ImportEntry, type ImportMoodMapping, type Mood } from '@wellness/domain';
import { QuestionMarkIcon } from 'phosphor-react-native/src/icons/QuestionMark';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDiamond } from '../../ui/diamond';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { MoodCharacter } from '../../ui/mood-character';
import type { Option } from '../../ui/option';
import { OptionSheet } from '../../ui/option-sheet';

/** The most frequent labels are listed. The others keep their suggested mood. */
const MAX_LABEL_COUNT = 100;

interface MoodMappingListProps {
  entries: readonly ImportEntry[];
  mapping: ImportMoodMapping;
  onChange: (mapping: ImportMoodMapping) => void;
}

export function MoodMappingList({ entries, mapping, onChange }: MoodMappingListProps) {
  const { t } = useTranslation(['data-import', 'common']);
  const labels = useMemo(() => countImportMoodLabels(entries).slice(0, MAX_LABEL_COUNT), [entries]);
  const [sheet, setSheet] = useState({ isVisible: false, label: '' });
  if (labels.length === 0) return null;

  const options: Option<Mood | 'none'>[] = [
    ...MOODS.map((mood) => ({ value: mood, label: t(`common:moods.${mood}`) })),
    { value: 'none', label: t('moods.none'), description: t('moods.noneDescription') },
  ];
  return (
    <Column gap="xs">
      <PageHeading variant="title" title={t('moods.title')} message={t('moods.message')} />
      <List>
        {labels.map(({ label, count }) => {
          const mood = mapping.get(label);
          return (
            <ListRow
              key={label}
              title={label}
              description={t('moods.count', { count })}
              value={mood ? t(`common:moods.${mood}`) : t('moods.choose')}
              leading={
                mood ? (
                  <MoodCharacter mood={mood} size={40} isAnimated={false} />
                ) : (
                  <IconDiamond icon={QuestionMarkIcon} tint="study" />
                )
              }
              onPress={() => setSheet({ isVisible: true, label })}
            />
          );
        })}
      </List>
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
        title={t('moods.question', { label: sheet.label })}
        options={options}
        value={mapping.get(sheet.label) ?? 'none'}
        onChange={(value) => onChange(new Map(mapping).set(sheet.label, value === 'none' ? null : value))}
      />
    </Column>
  );
}
