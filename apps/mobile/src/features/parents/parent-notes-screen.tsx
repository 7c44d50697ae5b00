import type { ParentNote } from '@wellness/domain';
import { router } from 'expo-router';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { Switch } from '../../ui/switch';
import { spacing } from '../../ui/tokens';
import { useHasArtworkSpace } from '../auth/step-illustration';
import { MissingListView } from '../contacts/list-states';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { useClearNotifications } from '../notifications/use-notifications';
import { ParentNoteItem } from './parent-note-item';
import { useDeleteParentNote, useMuteParentNotes, useOlderParentNotes, useParentNotes } from './use-parent-notes';

function MuteSection({ isMuted }: { isMuted: boolean }) {
  const { t } = useTranslation('parents');
  const getErrorMessage = useErrorMessage();
  const { mutate: setIsMuted, isPending, variables: requestedValue, error } = useMuteParentNotes();
  return (
    <Card style={styles.muteCard}>
      <Switch
        label={t('notes.mute')}
        description={t('notes.muteDescription')}
        value={isPending ? requestedValue : isMuted}
        onChange={(value) => setIsMuted(value)}
      />
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      <IconLine icon={EyeSlashIcon}>{t('notes.privacy')}</IconLine>
    </Card>
  );
}

function HotlinesRow() {
  const { t } = useTranslation('parents');
  return (
    <ListRow
      icon={LifebuoyIcon}
      tint="breathing"
      title={t('notes.unsafe')}
      description={t('notes.unsafeDescription')}
      onPress={() => router.push('/help/hotlines')}
    />
  );
}

interface NoteListProps {
  query: ReturnType<typeof useParentNotes>;
  onDelete: (note: ParentNote) => void;
}

function NoteList({ query, onDelete }: NoteListProps) {
  const { t } = useTranslation('parents');
  const getErrorMessage = useErrorMessage();
  const olderQuery = useOlderParentNotes(query.data?.nextCursor ?? null);
  const refreshProps = usePullToRefresh();
  const hasArtworkSpace = useHasArtworkSpace();
  const [isRevealed, setIsRevealed] = useState(false);
  const pages = query.data ? [query.data, ...(olderQuery.data?.pages ?? [])] : [];
  const notes = pages.flatMap((page) => page.notes);
  const hasOlderNotes = typeof pages.at(-1)?.nextCursor === 'number';
  const isEmpty = query.data !== undefined && notes.length === 0 && !hasOlderNotes;
  const isHidden = query.data?.isMuted === true && !isRevealed;

  function renderEmptyState() {
    if (isEmpty) {
      return (
        <StateView
          kind="empty"
          artwork={artworks.mail}
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
        />
      );
    }
    if (!isHidden) return null;
    return (
      <StateView
        kind="empty"
        isCompact={!hasArtworkSpace}
        artwork={artworks.emptyPermission}
        title={t('notes.mutedTitle')}
        message={t('notes.mutedMessage')}
        secondaryAction={{ label: t('notes.showMuted'), onPress: () => setIsRevealed(true) }}
      />
    );
  }

  return (
    <ScreenList
      data={isHidden ? [] : notes}
      renderItem={({ item, index }) => <ParentNoteItem note={item} index={index} onDelete={onDelete} />}
      ListHeaderComponent={
        query.data ? (
          <MuteSection isMuted={query.data.isMuted} />
        ) : (
          <SkeletonGroup>
            <Skeleton height={100} />
            <Skeleton height={104} radius={4} />
            <Skeleton height={104} radius={4} />
          </SkeletonGroup>
        )
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        <Column gap="xl">
          {hasOlderNotes && !isHidden && (
            <>
              {olderQuery.error && <Notice kind="error" message={getErrorMessage(olderQuery.error)} />}
              <Button
                variant="secondary"
                label={t('notes.showOlder')}
                loading={olderQuery.isFetching}
                onPress={() => void olderQuery.fetchNextPage()}
              />
            </>
          )}
          <HotlinesRow />
        </Column>
      }
      {...refreshProps}
    />
  );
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

  if (query.isLoadingError) {
    return (
      <Screen title={t('notes.title')}>
        <MissingListView isFullScreen query={query} errorTitle={t('notes.loadFailed')} />
        <HotlinesRow />
      </Screen>
    );
  }

  return (
    <Screen title={t('notes.title')} isScrollable={false} isPadded={false}>
      <NoteList query={query} onDelete={openDeleteSheet} />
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

const styles = StyleSheet.create({
  muteCard: { gap: spacing.xs, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.xl },
});
