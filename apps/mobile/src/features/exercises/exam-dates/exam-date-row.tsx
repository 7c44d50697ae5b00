import { countDaysBetween, type ExamDate } from '@wellness/domain';
import { EnvelopeOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeOpen';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-current-time';
import { useFormatters } from '../../../i18n/use-formatters';
import { ListRow } from '../../../ui/list-row';

export function ExamDateRow({ examDate, onPress }: { examDate: ExamDate; onPress: () => void }) {
  const { t } = useTranslation('exercises');
  const { formatLocalDate } = useFormatters();
  const dayCount = countDaysBetween(useToday(), examDate.date);
  const kind = t(`examDates.kinds.${examDate.kind}`);
  const date = formatLocalDate(examDate.date, 'dayMonth');

  function formatDayCount(): string {
    if (dayCount < 0) return t('examDates.daysAgo', { count: -dayCount });
    if (dayCount === 0) return t('examDates.today');
    return dayCount === 1 ? t('examDates.tomorrow') : t('examDates.inDays', { count: dayCount });
  }

  return (
    <ListRow
      icon={examDate.kind === 'exam' ? GraduationCapIcon : EnvelopeOpenIcon}
      tint={examDate.kind === 'exam' ? 'study' : 'cbt'}
      title={examDate.name || kind}
      description={examDate.name ? t('examDates.kindAndDate', { kind, date }) : date}
      value={formatDayCount()}
      onPress={onPress}
    />
  );
}
