import { router, useFocusEffect } from 'expo-router';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useWaitingNotes } from './use-supporter-notes';

export function NotesRow() {
  const { t } = useTranslation('supporters');
  const { data: notes = [], refetch } = useWaitingNotes();
  const [firstNote] = notes;
  // A tab stays mounted, so its query would otherwise miss a note that arrived while the app was open.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const waitingTitle =
    notes.length === 1
      ? t('waiting.noteFrom', { name: firstNote?.authorName })
      : t('waiting.count', { count: notes.length });
  return (
    <ListRow
      icon={NoteIcon}
      tint="study"
      title={firstNote ? waitingTitle : t('title')}
      description={t(firstNote ? 'waiting.hint' : 'shelf.description')}
      onPress={() => router.push('/notes')}
    />
  );
}
