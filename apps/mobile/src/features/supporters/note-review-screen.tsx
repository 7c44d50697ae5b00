import type { SupporterNote } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useFormatters } from '../../i18n/use-formatters';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { paperColors } from '../../ui/colors';
import { playHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, radii, spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { MissingListView } from '../contacts/list-states';
import { OpenBookScreen } from '../journal/book-frame';
import { pagePadding } from '../journal/page-layout';
import { StickyNotePage } from '../journal/sticky-note-page';
import { PinNoteButton } from '../safety-plan/pin-note-button';
import { DeleteNoteSheet } from './delete-note-sheet';
import { NoteOptionsSheet } from './note-options-sheet';
import { NoteSkeleton } from './note-skeleton';
import { useKeepNote, useSupporterNote } from './use-supporter-notes';

const SHORT_NOTE_MAX_LENGTH = 140;

function StatusBadge({ isKept }: { isKept: boolean }) {
  const { t } = useTranslation('supporters');
  const { isLargeText } = useTheme();
  const StatusIcon = isKept ? CheckIcon : HourglassMediumIcon;
  return (
    <Row gap="xs" style={styles.badge}>
      {!isLargeText && <StatusIcon size={16} weight="bold" color={paperColors.textSecondary} />}
      <Text variant="label" style={styles.badgeText}>
        {t(isKept ? 'review.kept' : 'waiting.title')}
      </Text>
    </Row>
  );
}

function NoteReview({ note }: { note: SupporterNote }) {
  const { t } = useTranslation(['supporters', 'common']);
  const { formatDate, formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { mutate: keepNote, isPending, isSuccess: isKept, error } = useKeepNote(note.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const { id, text, authorName: name, createdAt } = note;
  const { isLargeText, script } = useTheme();
  const isNoteTall = isLargeText || text.length > SHORT_NOTE_MAX_LENGTH;
  // On a page that scrolls, the buttons would be out of view.
  const areButtonsPinned = useIsNarrowWindow() || isNoteTall || script !== 'latin';
  const outlineStyle = !areButtonsPinned && styles.outlineOnPaper;
  useAnnouncement(isKept ? t('review.keptTitle') : null);

  const buttons = (
    <>
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      {isKept ? (
        <>
          <PinNoteButton noteId={id} text={text} authorName={name} size="regular" style={outlineStyle} />
          <Button label={t('common:actions.done')} onPress={navigateBack} />
        </>
      ) : (
        <ButtonRow>
          <Button
            icon={PushPinIcon}
            label={t('review.keep')}
            loading={isPending}
            onPress={() => keepNote(undefined, { onSuccess: () => playHaptic('soft') })}
          />
          <Button
            variant="secondary"
            label={t('review.remove')}
            disabled={isPending}
            onPress={() => setIsDeleting(true)}
            style={outlineStyle}
          />
        </ButtonRow>
      )}
    </>
  );
  const senderRow = (
    <Row style={styles.senderRow}>
      <View style={styles.sender}>
        <Text variant="label">{t('review.from', { name })}</Text>
        <Text variant="caption" color={areButtonsPinned ? 'textPrimary' : 'textSecondary'}>
          {t('review.receivedAt', { date: formatDate(createdAt, 'dayMonth'), time: formatTime(createdAt) })}
        </Text>
      </View>
      {!isKept && (
        <IconButton icon={DotsThreeIcon} label={t('options.title')} onPress={() => setAreOptionsVisible(true)} />
      )}
    </Row>
  );
  const decision = (
    <Column>
      <Text role="heading" variant="heading">
        {t(isKept ? 'review.keptTitle' : 'review.question')}
      </Text>
      <Text variant="bodySmall">{isKept ? t('review.keptMessage') : t('review.privacy', { name })}</Text>
      <Column style={styles.buttons}>{areButtonsPinned ? senderRow : buttons}</Column>
    </Column>
  );

  return (
    <>
      <OpenBookScreen title={t('review.title')} footer={areButtonsPinned ? buttons : senderRow}>
        <StickyNotePage
          seed={id}
          text={text}
          signature={name}
          // Scaling a tall note would make it overlap the badge and the question.
          isRaised={!isKept && !isNoteTall}
          header={<StatusBadge isKept={isKept} />}
          footer={decision}
        />
      </OpenBookScreen>
      <NoteOptionsSheet authorName={name} isVisible={areOptionsVisible} onClose={() => setAreOptionsVisible(false)} />
      {isDeleting && <DeleteNoteSheet note={note} onClose={() => setIsDeleting(false)} onDeleted={navigateBack} />}
    </>
  );
}

export function NoteReviewScreen() {
  const { t } = useTranslation('supporters');
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const query = useSupporterNote(noteId);
  if (query.data) return <NoteReview key={noteId} note={query.data} />;
  return (
    <Screen title={t('review.title')}>
      <MissingListView isFullScreen query={query} errorTitle={t('review.loadFailed')} skeleton={<NoteSkeleton />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
    marginLeft: pagePadding.paddingLeft,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.lg,
    backgroundColor: paperColors.lined,
  },
  outlineOnPaper: { borderColor: paperColors.textSecondary },
  buttons: { paddingVertical: spacing.xs },
  // The height of the options button, so that the book keeps its size when the button is removed.
  senderRow: { minHeight: layout.minTouchTarget },
  sender: { flex: 1 },
  badgeText: { flexShrink: 1 },
});
