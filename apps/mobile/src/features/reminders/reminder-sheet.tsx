import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { FieldButton } from '../../ui/field-button';
import { List } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Switch } from '../../ui/switch';
import { TimePicker, type ClockTime } from '../../ui/time-picker';
import { spacing } from '../../ui/tokens';
import { NotificationPreview } from './notification-preview';
import type { ReminderName } from './reminder-settings';
import type { RemindersState } from './use-reminders';

const APPEARANCE_BY_NAME = {
  morning: { icon: SunHorizonIcon, tint: 'study' },
  evening: { icon: MoonStarsIcon, tint: 'relaxation' },
} as const;

interface ReminderSheetProps {
  isVisible: boolean;
  onClose: () => void;
  state: RemindersState;
}

export function ReminderSheet({ isVisible, onClose, state }: ReminderSheetProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const { deviceSystem } = useServices();
  const [timeDraft, setTimeDraft] = useState<{ name: ReminderName; time: ClockTime } | null>(null);
  const { reminders, isBlocked, hasScheduleFailed, hasUpdateFailed, updateReminder, retrySchedule } = state;

  function describeReminder({ isEnabled, nextDay, timeText }: RemindersState['reminders'][number]): string {
    if (!isEnabled) return t('summary.off');
    if (isBlocked) return t('summary.blocked');
    if (hasScheduleFailed) return t('summary.failed');
    return t(`next.${nextDay}`, { time: timeText });
  }

  function saveTime(name: ReminderName, time: ClockTime) {
    updateReminder({ name, ...time });
    setTimeDraft(null);
  }

  // Both branches render Sheet at the same position, so one modal stays open while its content changes.
  if (timeDraft !== null) {
    const { name, time } = timeDraft;
    return (
      <Sheet
        isVisible={isVisible}
        onClose={() => setTimeDraft(null)}
        title={t(`${name}.time`)}
        footer={<Button label={t('common:actions.done')} onPress={() => saveTime(name, time)} />}
      >
        <TimePicker value={time} onChange={(newTime) => setTimeDraft({ name, time: newTime })} />
      </Sheet>
    );
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('title')} message={t('message')}>
      {isBlocked && (
        <Notice
          isAnnounced
          icon={BellSlashIcon}
          title={t('denied.title')}
          message={t('denied.message')}
          action={{ label: t('common:actions.openSettings'), onPress: () => void deviceSystem.openAppSettings() }}
        />
      )}
      {hasScheduleFailed && (
        <Notice
          kind="error"
          message={t('scheduleFailed')}
          action={{ label: t('common:actions.retry'), onPress: retrySchedule }}
        />
      )}
      {hasUpdateFailed && <Notice kind="error" message={t('saveFailed')} />}
      <List>
        {reminders.map((reminder) => {
          const { name, isEnabled, hour, minute } = reminder;
          return (
            <View key={name} style={isEnabled && styles.enabledReminder}>
              <Switch
                {...APPEARANCE_BY_NAME[name]}
                label={t(`${name}.label`)}
                description={describeReminder(reminder)}
                value={isEnabled}
                onChange={(value) => updateReminder({ name, isEnabled: value })}
              />
              {isEnabled && (
                <FieldButton
                  icon={ClockIcon}
                  label={t(`${name}.time`)}
                  valueText={reminder.timeText}
                  onPress={() => setTimeDraft({ name, time: { hour, minute } })}
                />
              )}
            </View>
          );
        })}
      </List>
      <NotificationPreview name={reminders.find(({ isEnabled }) => isEnabled)?.name ?? 'morning'} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  enabledReminder: { gap: spacing.xs, paddingBottom: spacing.md },
});
