import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { ReminderSheet } from './reminder-sheet';
import { useReminders } from './use-reminders';

export function ReminderRow() {
  const { t } = useTranslation('reminders');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const state = useReminders();

  function getSummary(): string {
    const enabledReminders = state.reminders.filter(({ isEnabled }) => isEnabled);
    if (enabledReminders.length === 0) return t('summary.off');
    if (state.isBlocked) return t('summary.blocked');
    if (state.hasScheduleFailed) return t('summary.failed');
    return enabledReminders.map(({ timeText }) => timeText).join(', ');
  }

  return (
    <>
      <ListRow
        icon={BellIcon}
        tint="study"
        title={t('title')}
        value={getSummary()}
        onPress={() => setIsSheetVisible(true)}
      />
      <ReminderSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} state={state} />
    </>
  );
}
