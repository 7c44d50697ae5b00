import { getLocalDate, getNextInstantOfLocalTime, type Instant } from '@wellness/domain';
import { BellSimpleIcon } from 'phosphor-react-native/src/icons/BellSimple';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../data/services-context';
import { useCurrentTime, useToday } from '../../../data/use-current-time';
import { useAccountValue } from '../../../data/values/use-stored-value';
import { defineValue } from '../../../data/values/value-store';
import { useFormatters } from '../../../i18n/use-formatters';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FieldButton } from '../../../ui/field-button';
import { navigateBack } from '../../../ui/navigate-back';
import { Notice } from '../../../ui/notice';
import { TimePickerSheet } from '../../../ui/time-picker-sheet';
import { spacing } from '../../../ui/tokens';
import { NotificationNotice } from '../player/notification-notice';
import { PlayerCaption } from '../player/player-controls';
import { useExerciseNotifications } from '../player/use-exercise-notifications';
import { useLocalWrite } from '../use-local-write';

const DEFAULT_TIME = { hour: 18, minute: 0 };

interface ScheduleFieldProps {
  exerciseId: string;
  scheduledAt: Instant | null;
  onSchedule: (scheduledAt: Instant) => void;
}

export function ScheduleField({ exerciseId, scheduledAt, onSchedule }: ScheduleFieldProps) {
  const { t } = useTranslation('exercises');
  const { formatTime } = useFormatters();
  const { clock } = useServices();
  const now = useCurrentTime();
  const today = useToday();
  const { replaceNotifications, notificationFailure } = useExerciseNotifications(exerciseId);
  const runWrite = useLocalWrite();
  const [clockTime, setClockTime] = useAccountValue(defineValue(`exercises/scheduledTime/${exerciseId}`, DEFAULT_TIME));
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isScheduled = scheduledAt !== null && new Date(scheduledAt) > now;
  const windowTime = isScheduled
    ? new Date(scheduledAt)
    : getNextInstantOfLocalTime(clockTime, now, clock.getTimeZone());
  const isToday = getLocalDate(windowTime, clock.getTimeZone()) === today;
  const time = formatTime(windowTime);

  function scheduleWindow(nextClockTime: typeof DEFAULT_TIME) {
    const nextTime = getNextInstantOfLocalTime(nextClockTime, clock.getCurrentTime(), clock.getTimeZone());
    onSchedule(nextTime.toISOString());
    replaceNotifications([{ time: nextTime, next: 'window' }]);
  }

  function handleTimeChange(nextClockTime: typeof DEFAULT_TIME) {
    runWrite(() => setClockTime(nextClockTime));
    if (isScheduled) scheduleWindow(nextClockTime);
  }

  return (
    <Card color="surfaceRaised" style={styles.card}>
      <FieldButton
        label={t('schedule.time')}
        icon={ClockIcon}
        valueText={time}
        onPress={() => setIsPickerVisible(true)}
      />
      {isScheduled ? (
        <>
          <Notice
            kind="success"
            isAnnounced
            message={t(isToday ? 'schedule.parkedToday' : 'schedule.parkedTomorrow', { time })}
          />
          <NotificationNotice failure={notificationFailure} />
          <Button variant="secondary" label={t('schedule.leave')} onPress={navigateBack} />
        </>
      ) : (
        <Button
          variant="secondary"
          icon={BellSimpleIcon}
          label={t('schedule.park', { time })}
          onPress={() => scheduleWindow(clockTime)}
        />
      )}
      <PlayerCaption>{t('schedule.orNow')}</PlayerCaption>
      <TimePickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('schedule.time')}
        value={clockTime}
        onChange={handleTimeChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
