import { TRASH_RETENTION_DAY_COUNT, type LocalDate } from '@wellness/domain';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-current-time';
import { useFormatters } from '../../../i18n/use-formatters';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { DatePickerSheet } from '../../../ui/date-picker-sheet';
import { List, ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { openRecordEditor } from '../journal-navigation';
import { getRecordEntry, toggleFavorite, type JournalRecord } from '../journal-records';
import { useJournalRecord, useJournalWrite } from '../use-journal-records';

export function PageActionsSheet({ recordId, onClose }: { recordId: string; onClose: () => void }) {
  const { data: record } = useJournalRecord(recordId);
  return record ? <RecordActionsSheet record={record} onClose={onClose} /> : null;
}

function RecordActionsSheet({ record, onClose }: { record: JournalRecord; onClose: () => void }) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const writeJournal = useJournalWrite();
  const [innerSheet, setInnerSheet] = useState<'date' | 'delete' | null>(null);
  const { id, type, data, version } = record;
  const { kind, isFavorite } = getRecordEntry(record);
  const subject = type === 'check_in' ? 'checkIn' : 'page';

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

  function handleDelete() {
    onClose();
    writeJournal((store) => store.trashRecord(id), {
      message: t('actions.trashed'),
      action: { label: t('actions.undo'), onPress: () => writeJournal((store) => store.restoreFromTrash(id)) },
    });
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
          onPress={handleFavorite}
        />
        <ListRow
          icon={CalendarBlankIcon}
          tint="study"
          title={t('actions.changeDate')}
          description={formatLocalDate(record.localDate, 'dayMonthYear')}
          onPress={() => setInnerSheet('date')}
        />
        <ListRow
          icon={TrashIcon}
          tint="relaxation"
          title={t('actions.moveToTrash')}
          onPress={() => setInnerSheet('delete')}
        />
      </List>
      <DatePickerSheet
        isVisible={innerSheet === 'date'}
        onClose={() => setInnerSheet(null)}
        title={t('actions.changeDate')}
        value={record.localDate}
        today={today}
        maxDate={today}
        onChange={handleDateChange}
      />
      <ConfirmSheet
        isVisible={innerSheet === 'delete'}
        onClose={() => setInnerSheet(null)}
        title={t(`actions.${subject}.deleteTitle`)}
        message={t('actions.deleteMessage', { count: TRASH_RETENTION_DAY_COUNT })}
        isDestructive
        confirmIcon={TrashIcon}
        confirmLabel={t(`actions.${subject}.delete`)}
        cancelLabel={t('keepIt')}
        onConfirm={handleDelete}
      />
    </Sheet>
  );
}
