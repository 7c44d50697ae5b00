import { router } from 'expo-router';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { HealthSyncRow, MindfulMinutesRow, useHealthRowVisibility } from '../health/health-rows';
import { ParentNotesRow, useHasParentNotesRow } from '../parents/parent-notes-row';
import { ReminderRow } from '../reminders/reminder-row';
import { ListSection } from './list-section';

export function CareSection() {
  const { t } = useTranslation(['account', 'affirmations', 'data-export']);
  const hasParentNotesRow = useHasParentNotesRow();
  const { hasHealthSyncRow, hasMindfulMinutesRow } = useHealthRowVisibility();
  return (
    <ListSection title={t('care.title')}>
      <ListRow
        title={t('care.screenings')}
        icon={ClipboardTextIcon}
        tint="breathing"
        onPress={() => router.push('/screenings')}
      />
      <ListRow title={t('care.contacts')} icon={UsersIcon} tint="cbt" onPress={() => router.push('/contacts')} />
      <ListRow
        title={t('care.safetyPlan')}
        icon={ShieldCheckIcon}
        tint="grounding"
        onPress={() => router.push('/help/safety-plan')}
      />
      <ListRow
        title={t('data-export:summary.row')}
        icon={FileTextIcon}
        tint="relaxation"
        onPress={() => router.push('/summary')}
      />
      <ReminderRow />
      {hasHealthSyncRow && <HealthSyncRow />}
      {hasMindfulMinutesRow && <MindfulMinutesRow />}
      <ListRow
        title={t('affirmations:title')}
        icon={HeartIcon}
        tint="cbt"
        onPress={() => router.push('/affirmations')}
      />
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
      {hasParentNotesRow && <ParentNotesRow />}
    </ListSection>
  );
}
