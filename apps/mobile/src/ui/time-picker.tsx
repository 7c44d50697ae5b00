import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters, useIs24HourClock } from '../i18n/use-formatters';
import { OptionGrid } from './option-grid';
import { Segments } from './segments';
import { Text } from './text';
import { spacing } from './tokens';

const NOON_HOUR = 12;
const MINUTE_STEP = 5;
/** In a shorter window, the time and its period share a row, so that every minute is in view. */
const MIN_WINDOW_HEIGHT_FOR_COLUMN = 640;

export interface ClockTime {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

export interface TimePickerProps {
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}

/** The content of a Sheet. */
export function TimePicker({ value: { hour, minute }, onChange }: TimePickerProps) {
  const { t } = useTranslation('ui');
  const { formatClockTime } = useFormatters();
  const is24HourClock = useIs24HourClock();
  const isRow = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_COLUMN;
  const periodStartHour = is24HourClock || hour < NOON_HOUR ? 0 : NOON_HOUR;
  const hourOptions = Array.from({ length: is24HourClock ? 24 : 12 }, (_, index) => ({
    value: periodStartHour + index,
    label: String(index === 0 && !is24HourClock ? 12 : index),
  }));
  const minuteOptions = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => ({
    value: index * MINUTE_STEP,
    label: String(index * MINUTE_STEP).padStart(2, '0'),
  }));

  return (
    <>
      <View style={isRow ? styles.row : styles.column}>
        <Text variant={isRow ? 'display' : 'displayLarge'} align="center" aria-live="polite">
          {formatClockTime(hour, minute)}
        </Text>
        {!is24HourClock && (
          <Segments<number>
            label={t('time.period')}
            options={[
              { value: 0, label: t('time.am') },
              { value: NOON_HOUR, label: t('time.pm') },
            ]}
            value={periodStartHour}
            onChange={(startHour) => onChange({ hour: startHour + (hour % NOON_HOUR), minute })}
          />
        )}
      </View>
      <OptionGrid
        label={t('time.hour')}
        options={hourOptions}
        value={hour}
        onChange={(newHour) => onChange({ hour: newHour, minute })}
      />
      <OptionGrid
        label={t('time.minute')}
        options={minuteOptions}
        value={minute}
        onChange={(newMinute) => onChange({ hour, minute: newMinute })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
