import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { OptionGrid } from './option-grid';
import { Segments } from './segments';
import { Text } from './text';

const NOON_HOUR = 12;
const MINUTE_STEP = 5;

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
  const { t, i18n } = useTranslation('ui');
  const is24HourClock = useCalendars()[0].uses24hourClock ?? false;
  const periodStartHour = is24HourClock || hour < NOON_HOUR ? 0 : NOON_HOUR;
  const timeFormat = new Intl.DateTimeFormat(i18n.language, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: is24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const hourFormat = new Intl.NumberFormat(i18n.language);
  const minuteFormat = new Intl.NumberFormat(i18n.language, { minimumIntegerDigits: 2 });
  const hourOptions = Array.from({ length: is24HourClock ? 24 : 12 }, (_, index) => ({
    value: periodStartHour + index,
    label: hourFormat.format(index === 0 && !is24HourClock ? 12 : index),
  }));
  const minuteOptions = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => ({
    value: index * MINUTE_STEP,
    label: minuteFormat.format(index * MINUTE_STEP),
  }));

  return (
    <>
      <Text variant="displayLarge" align="center" aria-live="polite">
        {timeFormat.format(Date.UTC(2000, 0, 1, hour, minute))}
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
