import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalRecord } from '../../../data/records/record-reader';
import { useRecords } from '../../../data/records/use-records';
import { useToday } from '../../../data/use-current-time';
import { Button } from '../../../ui/button';
import { SectionHeader } from '../../../ui/headings';
import { ListDivider } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { ScreenList } from '../../../ui/screen-list';
import { StateView } from '../../../ui/state-view';
import { spacing } from '../../../ui/tokens';
import { usePullToRefresh } from '../../sync/use-pull-to-refresh';
import { ArtworkBanner } from '../artwork-banner';
import { CALENDAR_ARTWORK, EMPTY_CALENDAR_ARTWORK } from '../exercise-artwork';
import { ExamDateRow } from './exam-date-row';
import { ExamDateSheet } from './exam-date-sheet';

export function ExamDatesScreen() {
  const { t } = useTranslation(['exercises', 'common']);
  const today = useToday();
  const { data, isError, retry } = useRecords('exam_date');
  const refreshProps = usePullToRefresh();
  const [isAdding, setIsAdding] = useState(false);
  const [editedRecord, setEditedRecord] = useState<LocalRecord<'exam_date'> | null>(null);

  if (isError) {
    return (
      <Screen title={t('examDates.title')}>
        <StateView
          kind="error"
          title={t('examDates.errorTitle')}
          message={t('examDates.errorMessage')}
          action={{ label: t('common:actions.retry'), icon: ArrowClockwiseIcon, onPress: retry }}
        />
      </Screen>
    );
  }

  const records = [...data].sort((first, second) => first.data.date.localeCompare(second.data.date));
  const upcomingRecords = records.filter((record) => record.data.date >= today);
  const pastRecords = records.filter((record) => record.data.date < today).reverse();
  const isEmpty = records.length === 0;

  function renderRow({ item: record, index }: { item: LocalRecord<'exam_date'>; index: number }) {
    const startsSection = index === 0 || index === upcomingRecords.length;
    return (
      <>
        {startsSection ? (
          <View style={styles.sectionHeader}>
            <SectionHeader title={t(index < upcomingRecords.length ? 'examDates.upcoming' : 'examDates.past')} />
          </View>
        ) : (
          <ListDivider />
        )}
        <ExamDateRow examDate={record.data} onPress={() => setEditedRecord(record)} />
      </>
    );
  }

  return (
    <Screen
      title={t('examDates.title')}
      isScrollable={isEmpty}
      isPadded={isEmpty}
      footer={<Button label={t('examDates.add')} icon={PlusIcon} onPress={() => setIsAdding(true)} />}
    >
      {isEmpty ? (
        <StateView
          kind="empty"
          title={t('examDates.heading')}
          message={t('examDates.emptyMessage')}
          artwork={EMPTY_CALENDAR_ARTWORK}
        />
      ) : (
        <ScreenList
          {...refreshProps}
          data={[...upcomingRecords, ...pastRecords]}
          renderItem={renderRow}
          ListHeaderComponent={
            <ArtworkBanner
              tint="study"
              title={t('examDates.heading')}
              message={t('examDates.message')}
              artwork={CALENDAR_ARTWORK}
            />
          }
        />
      )}
      <ExamDateSheet record={null} isVisible={isAdding} onClose={() => setIsAdding(false)} />
      {editedRecord && <ExamDateSheet record={editedRecord} isVisible onClose={() => setEditedRecord(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
