import { addDaysToLocalDate, type LocalDate } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';

export function useDayLabel(): (localDate: LocalDate) => string {
  const { t } = useTranslation('mood');
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  return (localDate) => {
    if (localDate === today) return t('time.today');
    if (localDate === addDaysToLocalDate(today, -1)) return t('time.yesterday');
    const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
    return formatLocalDate(localDate, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear');
  };
}
