import type { ParentNote, ParentNotePage } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { HandwritingText } from '../../ui/handwriting-text';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { StickyNote } from '../../ui/sticky-note';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useOlderParentNotes } from './use-parent-notes';

interface DeleteProps {
  onDelete: (note: ParentNote) => void;
}

function NoteItem({ note, index, onDelete }: DeleteProps & { note: ParentNote; index: number }) {
  const { t } = useTranslation('parents');
  const date = useFormatters().formatDate(note.createdAt, 'dayMonthYear');
  return (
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
  );
}

/** A button that is replaced by the page at cursor. */
function OlderNotes({ cursor, onDelete }: DeleteProps & { cursor: number }) {
  const { t } = useTranslation('parents');
  const getErrorMessage = useErrorMessage();
  const { data: page, error, isFetching, refetch } = useOlderParentNotes(cursor);
  if (page) return <ParentNoteList page={page} onDelete={onDelete} />;
  return (
    <>
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      <Button variant="secondary" label={t('notes.showOlder')} loading={isFetching} onPress={() => void refetch()} />
    </>
  );
}

export function ParentNoteList({ page, onDelete }: DeleteProps & { page: ParentNotePage }) {
  return (
    <>
      {page.notes.map((note, index) => (
        <NoteItem key={note.id} note={note} index={index} onDelete={onDelete} />
      ))}
      {page.nextCursor !== null && <OlderNotes cursor={page.nextCursor} onDelete={onDelete} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.xxs },
  caption: { flex: 1 },
  deleteButton: { marginRight: -spacing.md },
});
