import type { ParentNote } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { HandwritingText } from '../../ui/handwriting-text';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { StickyNote } from '../../ui/sticky-note';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface ParentNoteItemProps {
  note: ParentNote;
  index: number;
  onDelete: (note: ParentNote) => void;
}

export function ParentNoteItem({ note, index, onDelete }: ParentNoteItemProps) {
  const { t } = useTranslation('parents');
  const date = useFormatters().formatDate(note.createdAt, 'dayMonthYear');
  return (
    <View style={styles.item}>
      <StickyNote seed={note.id} tapeColor={index % 2 === 0 ? 'pink' : 'mint'} style={styles.note}>
        <HandwritingText color="textPrimary">{note.text}</HandwritingText>
        <Row>
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {t('notes.caption', { name: note.authorName, date })}
          </Text>
          <IconButton
            variant="plain"
            icon={TrashIcon}
            label={t('notes.delete', { date })}
            onPress={() => onDelete(note)}
            style={styles.deleteButton}
          />
        </Row>
      </StickyNote>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
  note: { paddingTop: spacing.xl, paddingBottom: spacing.xxs },
  caption: { flex: 1 },
  deleteButton: { marginRight: -spacing.md },
});
