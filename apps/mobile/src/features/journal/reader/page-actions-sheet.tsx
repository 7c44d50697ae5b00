import { TRASH_RETENTION_DAY_COUNT, type LocalDate } from '@wellness/domain';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../../data/services-context';
import { useToday } from '../../../data/use-current-time';
import { useFormatters } from '../../../i18n/use-formatters';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list-row';
import { MonthCalendar } from '../../../ui/month-calendar';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { useSafetyPlan } from '../../safety-plan/use-safety-plan';
import { MemberSheet } from '../../shared-books/member-sheet';
import { useIsBookReadOnly } from '../../shared-books/use-books';
import { openRecordEditor } from '../journal-navigation';
import { getRecordEntry, toggleFavorite, type JournalRecord } from '../journal-records';
import { useJournalRecord, useJournalWrite } from '../use-journal-records';

export function PageActionsSheet({ recordId, onClose }: { recordId: string; onClose: () => void }) {
  const { data: record } = useJournalRecord(recordId);
  const { userId } = useAccountServices();
  if (!record) return null;
  if (record.bookId !== null && record.authorId !== userId) {
    return <MemberSheet bookId={record.bookId} userId={record.authorId} entryId={record.id} onClose={onClose} />;
  }
  return <RecordActionsSheet record={record} onClose={onClose} />;
}

function RecordActionsSheet({ record, onClose }: { record: JournalRecord; onClose: () => void }) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const writeJournal = useJournalWrite();
  const { plan, saveItem, removeItem } = useSafetyPlan();
  // Deleting is the only change that a read-only book accepts.
  const [step, setStep] = useState<'menu' | 'date' | 'delete'>(useIsBookReadOnly(record.bookId) ? 'delete' : 'menu');
  const { id, type, data, version } = record;
  const { kind, isFavorite } = getRecordEntry(record);
  const subject = type === 'check_in' ? 'checkIn' : 'page';
  const pinnedItem = plan.reasonsForLiving.find((item) => item.id === id);

  function handleEdit() {
    onClose();
    openRecordEditor(record);
  }

  function handleFavorite() {
    onClose();
    writeJournal((store) => toggleFavorite(store, record), {
      message: t(isFavorite ? 'actions.favoriteRemoved' : 'actions.favoriteAdded'),
    });
  }

  function handleDateChange(localDate: LocalDate) {
    onClose();
    if (localDate === record.localDate) return;
    writeJournal((store) => store.saveRecord({ id, type, data, localDate, baseVersion: version }), {
      message: t('actions.moved', { date: formatLocalDate(localDate, 'dayMonthYear') }),
    });
  }

  function undoDelete() {
    writeJournal((store) => store.restoreFromTrash(id));
    if (pinnedItem) saveItem('reasonsForLiving', pinnedItem);
  }

  function handleDelete() {
    onClose();
    if (pinnedItem) removeItem('reasonsForLiving', id);
    writeJournal((store) => store.trashRecord(id), {
      message: t('actions.trashed'),
      action: { label: t('actions.undo'), onPress: undoDelete },
    });
  }

  // Every step returns a Sheet at the root, so that one native modal stays open from step to step.
  if (step === 'date') {
    return (
      <Sheet isVisible onClose={onClose} title={t('actions.changeDate')}>
        <MonthCalendar value={record.localDate} today={today} maxDate={today} onChange={handleDateChange} />
      </Sheet>
    );
  }
  if (step === 'delete') {
    return (
      <Sheet
        isVisible
        onClose={onClose}
        title={t(`actions.${subject}.deleteTitle`)}
        message={t('actions.deleteMessage', { count: TRASH_RETENTION_DAY_COUNT })}
      >
        {pinnedItem && <Notice message={t('actions.unpinMessage')} />}
        <Column>
          <Button
            variant="destructive"
            icon={TrashIcon}
            label={t(`actions.${subject}.delete`)}
            onPress={handleDelete}
          />
          <Button variant="secondary" label={t('keepIt')} onPress={onClose} />
        </Column>
      </Sheet>
    );
  }
  return (
    <Sheet isVisible onClose={onClose} title={t(`actions.${subject}.title`)}>
      <List>
        {kind !== 'supporter' && (
          <ListRow icon={PencilSimpleIcon} title={t('common:actions.edit')} onPress={handleEdit} />
        )}
        <ListRow
          icon={HeartIcon}
          tint="cbt"
          title={t(isFavorite ? 'actions.removeFavorite' : 'actions.addFavorite')}
          trailing={null}
          onPress={handleFavorite}
        />
        <ListRow
          icon={CalendarBlankIcon}
          tint="study"
          title={t('actions.changeDate')}
          description={formatLocalDate(record.localDate, 'dayMonthYear')}
          onPress={() => setStep('date')}
        />
        <ListRow
          icon={TrashIcon}
          tint="relaxation"
          title={t('actions.moveToTrash')}
          onPress={() => setStep('delete')}
        />
      </List>
    </Sheet>
  );
}
