import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalRecord } from '../../../data/records/record-reader';
import { useRecords } from '../../../data/records/use-records';
import { useToday } from '../../../data/use-current-time';
import { Button } from '../../../ui/button';
import { SectionHeader } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { StateView } from '../../../ui/state-view';
import { ArtworkBanner } from '../artwork-banner';
import { CALENDAR_ARTWORK } from '../exercise-artwork';
import { ExamDateRow } from './exam-date-row';
import { ExamDateSheet } from './exam-date-sheet';

export function ExamDatesScreen() {
  const { t } = useTranslation(['exercises', 'common']);
  const today = useToday();
  const { data, isError, retry } = useRecords('exam_date');
  const [isAdding, setIsAdding] = useState(false);
  const [editedRecord, setEditedRecord] = useState<LocalRecord<'exam_date'> | null>(null);

  if (isError) {
    return (
      <Screen title={t('examDates.title')}>
        <StateView
          kind="error"
          title={t('examDates.errorTitle')}
          message={t('examDates.errorMessage')}
          action={{ label: t('common:actions.retry'), onPress: retry }}
        />
      </Screen>
    );
  }

  const records = [...data].sort((first, second) => first.data.date.localeCompare(second.data.date));
  const sections = [
    { title: t('examDates.upcoming'), records: records.filter((record) => record.data.date >= today) },
    { title: t('examDates.past'), records: records.filter((record) => record.data.date < today).reverse() },
  ].filter((section) => section.records.length > 0);
  const introduction = { title: t('examDates.heading'), message: t('examDates.message'), artwork: CALENDAR_ARTWORK };

  return (
    <Screen
      title={t('examDates.title')}
      footer={<Button label={t('examDates.add')} icon={PlusIcon} onPress={() => setIsAdding(true)} />}
    >
      {records.length === 0 ? (
        <StateView kind="empty" {...introduction} />
      ) : (
        <ArtworkBanner tint="study" {...introduction} />
      )}
      {sections.map((section) => (
        <Column key={section.title} gap="xs">
          <SectionHeader title={section.title} />
          <List>
            {section.records.map((record) => (
              <ExamDateRow key={record.id} examDate={record.data} onPress={() => setEditedRecord(record)} />
            ))}
          </List>
        </Column>
      ))}
      <ExamDateSheet record={null} isVisible={isAdding} onClose={() => setIsAdding(false)} />
      {editedRecord && <ExamDateSheet record={editedRecord} isVisible onClose={() => setEditedRecord(null)} />}
    </Screen>
  );
}
