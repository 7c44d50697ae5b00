import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HandwritingText } from '../../ui/handwriting-text';
import { PressableScale } from '../../ui/pressable-scale';
import { StickyNote } from '../../ui/sticky-note';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useParentNotes } from './use-parent-notes';

/** The newest note, which opens the history. Renders nothing without a note or while notes are muted. */
export function ParentNoteCard() {
  const { t } = useTranslation('parents');
  const { data: page } = useParentNotes();
  const note = page?.isMuted ? undefined : page?.notes[0];
  if (note === undefined) return null;
  return (
    <PressableScale label={null} onPress={() => router.push('/parent-notes')}>
      <StickyNote seed={note.id} tapeAlign="right" style={styles.note}>
        <Text variant="caption" color="textSecondary">
          {t('notes.homeCaption', { name: note.authorName })}
        </Text>
        <HandwritingText color="textPrimary" numberOfLines={3}>
          {note.text}
        </HandwritingText>
      </StickyNote>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // The tape extends above the note.
  note: { marginTop: spacing.sm },
});
