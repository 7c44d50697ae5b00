import { getMaxScreeningScore } from '@wellness/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { ListRow } from '../../ui/list-row';
import { toScoredResult, type ResultRecord } from './score-history';

export function HistoryRow({ record }: { record: ResultRecord }) {
  const { t } = useTranslation('screenings');
  const { formatLocalDate } = useFormatters();
  const title = formatLocalDate(record.localDate, 'dayMonthYear');
  const openResult = () => router.push(`/screenings/results/${record.id}`);
  const result = toScoredResult(record);
  if (result === null) return <ListRow title={title} description={t('history.unscored')} onPress={openResult} />;

  const { name, minScore, maxScore } = result.band;
  return (
    <ListRow
      title={title}
      description={t('history.summary', {
        score: result.score,
        toolMaxScore: getMaxScreeningScore(result.tool),
        band: t(`bands.${name}`),
        minScore,
        maxScore,
      })}
      onPress={openResult}
    />
  );
}
