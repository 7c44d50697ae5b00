import { router } from 'expo-router';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useParentLink } from './use-parent-link';
import { useParentNotes } from './use-parent-notes';

/** False for a user who has no linked parent and no earlier note. */
export function useHasParentNotesRow(): boolean {
  const { data: link } = useParentLink();
  const { data: page } = useParentNotes();
  return Boolean(link?.parent) || Boolean(page?.notes.length);
}

export function ParentNotesRow() {
  const { t } = useTranslation('parents');
  const { data: page } = useParentNotes();
  return (
    <ListRow
      title={t('notes.title')}
      value={page?.isMuted ? t('notes.muted') : undefined}
      icon={NoteIcon}
      tint="study"
      onPress={() => router.push('/parent-notes')}
    />
  );
}
