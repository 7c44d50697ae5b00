import {
  changeCheckInTime,
  getCheckInClockTime,
  getCurrentCheckInTime,
  type CheckInTime,
  type CheckInTimeChanges,
} from '@wellness/domain';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { Chip } from '../../ui/chip';
import { DatePickerSheet } from '../../ui/date-picker-sheet';
import { Row } from '../../ui/layout';
import { TimePickerSheet } from '../../ui/time-picker-sheet';
import { useDayLabel } from './use-day-label';

type SheetName = 'date' | 'time';

interface CheckInTimeChipsProps {
  /** Null shows the current time. */
  value: CheckInTime | null;
  onChange: (value: CheckInTime) => void;
}

export function CheckInTimeChips({ value, onChange }: CheckInTimeChipsProps) {
  const { t } = useTranslation('mood');
  const { clock } = useServices();
  const { formatTime } = useFormatters();
  const getDayLabel = useDayLabel();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const timeZone = clock.getTimeZone();
  const currentTime = getCurrentCheckInTime(useCurrentTime(), timeZone);
  const time = value ?? currentTime;

  function openSheet(sheetName: SheetName) {
    Keyboard.dismiss();
    setVisibleSheet(sheetName);
  }

  function applyChanges(changes: CheckInTimeChanges) {
    onChange(changeCheckInTime(time, changes, clock.getCurrentTime(), timeZone));
  }

  return (
    <Row wrap style={styles.chips}>
      <Chip
        variant="suggestion"
        icon={CalendarBlankIcon}
        label={getDayLabel(time.localDate)}
        onPress={() => openSheet('date')}
      />
      <Chip
        variant="suggestion"
        icon={ClockIcon}
        label={formatTime(time.createdAt)}
        onPress={() => openSheet('time')}
      />
      <DatePickerSheet
        isVisible={visibleSheet === 'date'}
        onClose={() => setVisibleSheet(null)}
        title={t('time.dateTitle')}
        value={time.localDate}
        today={currentTime.localDate}
        maxDate={currentTime.localDate}
        onChange={(localDate) => applyChanges({ localDate })}
      />
      <TimePickerSheet
        isVisible={visibleSheet === 'time'}
        onClose={() => setVisibleSheet(null)}
        title={t('time.timeTitle')}
        value={getCheckInClockTime(time, timeZone)}
        onChange={applyChanges}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
});
