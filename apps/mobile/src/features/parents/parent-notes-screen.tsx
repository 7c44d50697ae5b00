import type { ParentNote, ParentNotePage } from '@wellness/domain';
import { router } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { artworks } from '../../ui/artworks';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { Switch } from '../../ui/switch';
import { MissingListView } from '../contacts/list-states';
import { useClearNotifications } from '../notifications/use-notifications';
import { ParentNoteList } from './parent-note-list';
import { useDeleteParentNote, useMuteParentNotes, useParentNotes } from './use-parent-notes';

function MuteSection({ isMuted }: { isMuted: boolean }) {
  const { t } = useTranslation('parents');
  const getErrorMessage = useErrorMessage();
  const { mutate: setIsMuted, isPending, variables: requestedValue, error } = useMuteParentNotes();
  return (
    <Column>
      <Switch
        icon={BellSlashIcon}
        tint="relaxation"
        label={t('notes.mute')}
        description={t('notes.muteDescription')}
        value={isPending ? requestedValue : isMuted}
        onChange={(value) => setIsMuted(value)}
      />
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      <IconLine icon={EyeSlashIcon}>{t('notes.privacy')}</IconLine>
    </Column>
  );
}

function NotesSection({ page, onDelete }: { page: ParentNotePage; onDelete: (note: ParentNote) => void }) {
  const { t } = useTranslation('parents');
  const [isRevealed, setIsRevealed] = useState(false);

  if (page.notes.length === 0 && page.nextCursor === null) {
    return (
      <StateView kind="empty" artwork={artworks.mail} title={t('notes.emptyTitle')} message={t('notes.emptyMessage')} />
    );
  }
  if (page.isMuted && !isRevealed) {
    return (
      <StateView
        kind="empty"
        artwork={artworks.emptyPermission}
        title={t('notes.mutedTitle')}
        message={t('notes.mutedMessage')}
        secondaryAction={{ label: t('notes.showMuted'), onPress: () => setIsRevealed(true) }}
      />
    );
  }
  return <ParentNoteList page={page} onDelete={onDelete} />;
}

export function ParentNotesScreen() {
  const { t } = useTranslation('parents');
  const getErrorMessage = useErrorMessage();
  const query = useParentNotes();
  const deletion = useDeleteParentNote();
  // selectedNote outlives isSheetVisible, so the sheet keeps its text while it closes.
  const [selectedNote, setSelectedNote] = useState<ParentNote | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  useClearNotifications('parent_note');

  function openDeleteSheet(note: ParentNote): void {
    deletion.reset();
    setSelectedNote(note);
    setIsSheetVisible(true);
  }

  return (
    <Screen title={t('notes.title')}>
      {query.data ? (
        <>
          <MuteSection isMuted={query.data.isMuted} />
          <NotesSection page={query.data} onDelete={openDeleteSheet} />
        </>
      ) : (
        <MissingListView query={query} errorTitle={t('notes.loadFailed')} />
      )}
      <ListRow
        icon={LifebuoyIcon}
        tint="breathing"
        title={t('notes.unsafe')}
        description={t('notes.unsafeDescription')}
        onPress={() => router.push('/help/hotlines')}
      />
      {selectedNote && (
        <ConfirmSheet
          isDestructive
          isVisible={isSheetVisible}
          onClose={closeSheet}
          title={t('notes.deleteTitle')}
          message={t('notes.deleteMessage', { name: selectedNote.authorName })}
          confirmLabel={t('notes.deleteConfirm')}
          confirmIcon={TrashIcon}
          cancelLabel={t('notes.deleteCancel')}
          loading={deletion.isPending}
          error={deletion.error && getErrorMessage(deletion.error)}
          onConfirm={() => deletion.mutate(selectedNote.id, { onSuccess: closeSheet })}
        />
      )}
    </Screen>
  );
}
