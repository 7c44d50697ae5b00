import type { LocalDate } from '@wellness/domain';
import { MonthCalendar, type MonthCalendarProps } from './month-calendar';
import { Sheet, type BaseSheetProps } from './sheet';

export function DatePickerSheet({
  isVisible,
  onClose,
  title,
  onChange,
  ...calendarProps
}: BaseSheetProps & MonthCalendarProps) {
  function handleChange(localDate: LocalDate) {
    onClose();
    onChange(localDate);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <MonthCalendar {...calendarProps} onChange={handleChange} />
    </Sheet>
  );
}
