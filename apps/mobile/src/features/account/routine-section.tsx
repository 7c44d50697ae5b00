import { router } from 'expo-router';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { HealthSyncRow, MindfulMinutesRow, useHealthRowVisibility } from '../health/health-rows';
import { ParentNotesRow, useHasParentNotesRow } from '../parents/parent-notes-row';
import { ReminderRow } from '../reminders/reminder-row';
import { ListSection } from './list-section';

export function RoutineSection() {
  const { t } = useTranslation(['account', 'affirmations']);
  const hasParentNotesRow = useHasParentNotesRow();
  const { hasHealthSyncRow, hasMindfulMinutesRow } = useHealthRowVisibility();
  return (
    <ListSection title={t('care.routineTitle')}>
      <ReminderRow />
      <ListRow
        title={t('affirmations:title')}
        icon={HeartIcon}
        tint="cbt"
        onPress={() => router.push('/affirmations')}
      />
      {hasParentNotesRow && <ParentNotesRow />}
      <ListRow
        title={t('care.examDates')}
        icon={CalendarDotsIcon}
        tint="relaxation"
        onPress={() => router.push('/exam-dates')}
      />
      <ListRow
        title={t('care.exerciseHistory')}
        icon={WindIcon}
        tint="breathing"
        onPress={() => router.push('/exercise-history')}
      />
      {hasHealthSyncRow && <HealthSyncRow />}
      {hasMindfulMinutesRow && <MindfulMinutesRow />}
    </ListSection>
  );
}
