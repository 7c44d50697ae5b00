import { MOOD_NOTE_MAX_GRAPHEME_COUNT, MOOD_TAGS } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MultiChipGroup } from '../../ui/chip';
import { HANDWRITING_LINE_HEIGHT } from '../../ui/handwriting';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import type { CheckInForm } from './check-in-form';

interface CheckInFieldsProps {
  form: CheckInForm;
  onChange: (changes: Partial<CheckInForm>) => void;
}

export function CheckInFields({ form, onChange }: CheckInFieldsProps) {
  const { t } = useTranslation(['mood', 'common']);
  return (
    <Column gap="md">
      <Column>
        <SectionHeader title={t('form.title')} detail={t('form.optional')} />
        <MultiChipGroup
          label={t('form.title')}
          options={MOOD_TAGS.map((tag) => ({ value: tag, label: t(`common:moodTags.${tag}`) }))}
          values={form.tags}
          onChange={(tags) => onChange({ tags })}
        />
      </Column>
      <TextField
        label={t('form.note')}
        isLabelHidden
        placeholder={t('form.notePlaceholder')}
        value={form.note}
        onChangeText={(note) => onChange({ note })}
        maxGraphemeCount={MOOD_NOTE_MAX_GRAPHEME_COUNT}
        handwritingFont="quick"
        multiline
        style={styles.note}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 2 * HANDWRITING_LINE_HEIGHT },
});
