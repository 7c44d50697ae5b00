import type { SupporterNoteSummary } from '@wellness/domain';
import { router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../ui/headings';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StickyNote } from '../../ui/sticky-note';
import { DeleteNoteSheet } from './delete-note-sheet';

export function WaitingNotes({ notes }: { notes: SupporterNoteSummary[] }) {
  const { t } = useTranslation('supporters');
  const [noteToDelete, setNoteToDelete] = useState<SupporterNoteSummary | null>(null);
  return (
    <>
      {notes.length > 0 && (
        <Column gap="xl">
          <SectionHeader title={t('waiting.title')} />
          {notes.map((note) => (
            <StickyNote key={note.id} seed={note.id} variant="paper" tapeColor="mint">
              <Row gap="xs">
                <View style={styles.link}>
                  <ListRow
                    icon={EnvelopeSimpleIcon}
                    tint="cbt"
                    title={t('waiting.noteFrom', { name: note.authorName })}
                    description={t('waiting.hint')}
                    trailing={false}
                    onPress={() => router.push({ pathname: '/notes/[noteId]', params: { noteId: note.id } })}
                  />
                </View>
                <IconButton
                  variant="plain"
                  iconWeight="regular"
                  icon={TrashIcon}
                  label={t('waiting.deleteUnread', { name: note.authorName })}
                  onPress={() => setNoteToDelete(note)}
                />
              </Row>
            </StickyNote>
          ))}
        </Column>
      )}
      {noteToDelete && <DeleteNoteSheet note={noteToDelete} onClose={() => setNoteToDelete(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
