import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/use-formatters';
import { Button } from '../../../ui/button';
import { ChipGroup } from '../../../ui/chip';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { navigateBack } from '../../../ui/navigate-back';
import { Text } from '../../../ui/text';
import { layout } from '../../../ui/tokens';
import { OpenBookScreen } from '../book-frame';
import type { JournalRecord } from '../journal-records';
import { PageContent } from '../page-content';
import { useJournalWrite } from '../use-journal-records';

interface RevisionViewerProps {
  current: JournalRecord;
  /** Oldest first. */
  revisions: readonly JournalRecord[];
}

export function RevisionViewer({ current, revisions }: RevisionViewerProps) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatDate, formatTime } = useFormatters();
  const writeJournal = useJournalWrite();
  const [selectedId, setSelectedId] = useState(revisions.at(-1)?.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const selected = revisions.find(({ id }) => id === selectedId) ?? current;
  const savedAt = { date: formatDate(selected.updatedAt, 'dayShortMonth'), time: formatTime(selected.updatedAt) };
  // The initial selection is first, so that it is visible without scrolling.
  const options = [
    ...revisions
      .map(({ id }, index) => ({
        value: id,
        label: revisions.length === 1 ? t('revisions.other') : t('revisions.numbered', { number: index + 1 }),
      }))
      .reverse(),
    { value: current.id, label: t('revisions.current') },
  ];

  function restoreRevision() {
    writeJournal((store) => store.restoreRevision(selected.id), { message: t('revisions.restored') });
  }

  function deleteRevision() {
    setIsConfirmingDelete(false);
    writeJournal((store) => store.deleteForever(selected.id), { message: t('trash.deleted') });
  }

  const footer = (
    <>
      <Text variant="caption" color="textSecondary">
        {t('revisions.explanation', savedAt)}
      </Text>
      <ChipGroup
        variant="suggestion"
        isScrollable={revisions.length > 1}
        label={t('revisions.title')}
        options={options}
        value={selected.id}
        onChange={setSelectedId}
      />
      {selected === current ? (
        <Button variant="secondary" label={t('common:actions.done')} onPress={navigateBack} />
      ) : (
        <Row>
          <Button label={t('revisions.restore')} onPress={restoreRevision} style={styles.restoreButton} />
          <IconButton
            icon={TrashIcon}
            iconWeight="regular"
            size={layout.buttonHeight}
            label={t('revisions.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Row>
      )}
    </>
  );

  return (
    <>
      <OpenBookScreen title={t('revisions.title')} footer={footer}>
        <PageContent key={selected.id} records={[selected]} />
      </OpenBookScreen>
      <ConfirmSheet
        // Sync can remove the selected revision, and the confirmation must not then apply to the current version.
        isVisible={isConfirmingDelete && selected !== current}
        onClose={() => setIsConfirmingDelete(false)}
        title={t('revisions.deleteTitle')}
        message={t('revisions.deleteMessage')}
        isDestructive
        confirmIcon={TrashIcon}
        confirmLabel={t('revisions.delete')}
        cancelLabel={t('keepIt')}
        onConfirm={deleteRevision}
      />
    </>
  );
}

const styles = StyleSheet.create({ restoreButton: { flex: 1 } });
