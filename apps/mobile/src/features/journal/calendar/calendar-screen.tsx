import type { LocalDate } from '@wellness/domain';
import { router } from 'expo-router';
import { PencilSimpleLineIcon } from 'phosphor-react-native/src/icons/PencilSimpleLine';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordKeys } from '../../../data/records/use-records';
import { useToday } from '../../../data/use-current-time';
import { useFormatters } from '../../../i18n/use-formatters';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { SectionHeader } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { usePullToRefresh } from '../../sync/use-pull-to-refresh';
import { openBookAtRecord } from '../journal-navigation';
import { JOURNAL_RECORD_TYPES } from '../journal-records';
import { ReadErrorView } from '../read-error-view';
import { RecordCard } from '../record-card';
import { useBook } from '../use-journal-records';
import { JournalCalendar } from './journal-calendar';

export function CalendarScreen() {
  const { t } = useTranslation('journal');
  const refreshProps = usePullToRefresh();
  const book = useBook(null);
  const [selectedDate, setSelectedDate] = useState(useToday());
  return (
    <Screen title={t('calendar.title')} {...refreshProps}>
      {book.isError ? (
        <ReadErrorView onRetry={book.retry} />
      ) : (
        <>
          <JournalCalendar bookId={null} pages={book.data.pages} value={selectedDate} onChange={setSelectedDate} />
          <DayRecords date={selectedDate} />
        </>
      )}
    </Screen>
  );
}

function DayRecords({ date }: { date: LocalDate }) {
  const { t } = useTranslation('journal');
  const { formatLocalDate } = useFormatters();
  const { data: keys } = useRecordKeys(JOURNAL_RECORD_TYPES, { range: { from: date, to: date } });
  return (
    <Column gap="md">
      <SectionHeader title={formatLocalDate(date, 'weekdayDayMonth')} />
      {keys?.length === 0 && <Text color="textSecondary">{t('calendar.emptyDay')}</Text>}
      {keys?.map(({ id }) => (
        <RecordCard key={id} recordId={id} hasDate={false} onPress={openBookAtRecord} />
      ))}
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          icon={PencilSimpleLineIcon}
          label={t('calendar.addPage')}
          onPress={() => router.push({ pathname: '/write', params: { date } })}
        />
        <Button
          variant="secondary"
          size="small"
          icon={SmileyIcon}
          label={t('calendar.addCheckIn')}
          onPress={() => router.push({ pathname: '/check-in', params: { date } })}
        />
      </ButtonRow>
    </Column>
  );
}
