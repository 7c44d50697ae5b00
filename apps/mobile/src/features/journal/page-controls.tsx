import { getPlainText } from '@wellness/domain';
import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountServices } from '../../data/services-context';
import { useFormatters } from '../../i18n/use-formatters';
import { Chip } from '../../ui/chip';
import { artworkColors, colorsByScheme, paperColors } from '../../ui/colors';
import { IconButton } from '../../ui/icon-button';
import { PressableScale } from '../../ui/pressable-scale';
import { useTheme } from '../../ui/theme';
import { layout, radii, spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { PinNoteButton } from '../safety-plan/pin-note-button';
import { useIsBookReadOnly } from '../shared-books/use-books';
import { RecordSyncLabel } from '../sync/record-sync-label';
import { openRecordEditor } from './journal-navigation';
import { getRecordEntry, toggleFavorite, type Book, type JournalRecord } from './journal-records';
import { useJournalWrite } from './use-journal-records';

interface PageActions extends Pick<Book, 'revisedRecordIds'> {
  openActions: (recordId: string) => void;
}

/** Without a provider, pages are read-only. */
export const PageActionsContext = createContext<PageActions | null>(null);

/** Returns null on a read-only page, and for a record by another author. */
function usePageActions(record: JournalRecord): PageActions | null {
  const { userId } = useAccountServices();
  const actions = use(PageActionsContext);
  return record.authorId === userId ? actions : null;
}

export function RecordButtons({ record }: { record: JournalRecord }) {
  const { t } = useTranslation('journal');
  const time = useFormatters().formatTime(record.createdAt);
  const { isLargeText } = useTheme();
  const isCompact = useIsNarrowWindow() || isLargeText;
  const actions = use(PageActionsContext);
  const isReadOnly = useIsBookReadOnly(record.bookId);
  const canEdit = usePageActions(record) !== null && !isReadOnly;
  if (actions === null) return null;

  const isCheckIn = record.type === 'check_in';
  // The actions sheet also opens the editor.
  const hasEditButton = !isCompact && getRecordEntry(record).kind !== 'supporter';
  return (
    <View style={styles.buttons}>
      {canEdit && !isCheckIn && <FavoriteToggle record={record} />}
      {canEdit && hasEditButton && (
        <IconButton
          variant="plain"
          iconWeight="regular"
          icon={PencilSimpleIcon}
          label={isCheckIn ? t('checkIns.edit', { time }) : t('page.edit')}
          onPress={() => openRecordEditor(record)}
        />
      )}
      <IconButton
        variant="plain"
        icon={DotsThreeIcon}
        label={isCheckIn ? t('checkIns.more', { time }) : t('page.more')}
        onPress={() => actions.openActions(record.id)}
      />
    </View>
  );
}

function FavoriteToggle({ record }: { record: JournalRecord }) {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const writeJournal = useJournalWrite();
  const { isFavorite } = getRecordEntry(record);
  return (
    <PressableScale
      role="checkbox"
      label={t('page.favorite')}
      aria-checked={isFavorite}
      haptic="selection"
      onPress={() => writeJournal((store) => toggleFavorite(store, record))}
      style={styles.favorite}
    >
      <HeartIcon
        size={20}
        weight={isFavorite ? 'fill' : 'regular'}
        color={isFavorite ? artworkColors.coral : colors.textPrimary}
      />
    </PressableScale>
  );
}

export function RevisionsLink({ record }: { record: JournalRecord }) {
  const { t } = useTranslation('journal');
  if (!usePageActions(record)?.revisedRecordIds.has(record.id)) return null;
  return (
    <View style={styles.revisionsLink}>
      <Chip
        icon={ClockCounterClockwiseIcon}
        label={t('revisions.open')}
        onPress={() => router.push({ pathname: '/revisions', params: { entryId: record.id } })}
      />
    </View>
  );
}

export function PagePinButton({ record }: { record: JournalRecord }) {
  const { body, supporterName } = getRecordEntry(record);
  if (usePageActions(record) === null) return null;
  return (
    <PinNoteButton
      noteId={record.id}
      text={getPlainText(body)}
      authorName={supporterName ?? ''}
      style={styles.pinButton}
    />
  );
}

/** Has its own background, because the label's colors lack contrast on kraft paper. */
export function PageSyncLabel({ record }: { record: JournalRecord }) {
  if (usePageActions(record) === null) return null;
  return (
    <View style={styles.syncLabel}>
      <RecordSyncLabel recordId={record.id} attachments={getRecordEntry(record).attachments} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.sm },
  favorite: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  revisionsLink: { alignItems: 'flex-start' },
  pinButton: { borderColor: paperColors.textSecondary },
  syncLabel: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    marginTop: 'auto',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colorsByScheme.light.surface,
  },
});
