import {
  getRecentDateRange,
  INSIGHT_DAY_COUNT,
  INSIGHT_MIN_CHECK_IN_DAY_COUNT,
  listMoodInsights,
} from '@wellness/domain';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useSleepMinutes } from '../health/use-health-values';
import { InsightCard } from './insight-card';
import type { TrendHistory } from './trend-history';

export function InsightList({ history }: { history: TrendHistory }) {
  const { t } = useTranslation('trends');
  const sleepMinutesByDate = useSleepMinutes(getRecentDateRange(history.today, INSIGHT_DAY_COUNT));
  const insights = useMemo(() => listMoodInsights({ ...history, sleepMinutesByDate }), [history, sleepMinutesByDate]);

  return (
    <Column gap="md">
      <SectionHeader title={t('insights.title')} detail={t('insights.range', { dayCount: INSIGHT_DAY_COUNT })} />
      {insights.map((insight) => (
        <InsightCard key={insight.kind === 'tag' ? `tag/${insight.tag}` : insight.kind} insight={insight} />
      ))}
      {insights.length === 0 ? (
        <Notice
          icon={PlantIcon}
          title={t('insights.emptyTitle')}
          message={t('insights.emptyMessage', { dayCount: INSIGHT_MIN_CHECK_IN_DAY_COUNT })}
        />
      ) : (
        <IconLine icon={InfoIcon}>{t('insights.disclaimer')}</IconLine>
      )}
      <IconLine icon={LockSimpleIcon}>{t('insights.privacy')}</IconLine>
    </Column>
  );
}
