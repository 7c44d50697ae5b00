import { countImportMoodLabels, type ImportEntry, type ImportMoodMapping, type Mood } from '@wellness/domain';
import { QuestionMarkIcon } from 'phosphor-react-native/src/icons/QuestionMark';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { IconDiamond } from '../../ui/diamond';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { MoodCharacter } from '../../ui/mood-character';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { MoodPicker } from '../mood/mood-picker';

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

  const closeSheet = () => setSheet({ ...sheet, isVisible: false });

  function selectMood(mood: Mood | null): void {
    closeSheet();
    onChange(new Map(mapping).set(sheet.label, mood));
  }

  return (
    <Column gap="xs">
      <SectionHeader title={t('moods.title')} />
      <Text color="textSecondary">{t('moods.message')}</Text>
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
      <Sheet isVisible={sheet.isVisible} onClose={closeSheet} title={t('moods.question', { label: sheet.label })}>
        <MoodPicker onSelect={selectMood} />
        <Column>
          <Button variant="secondary" label={t('moods.none')} onPress={() => selectMood(null)} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('moods.noneDescription')}
          </Text>
        </Column>
      </Sheet>
    </Column>
  );
}
