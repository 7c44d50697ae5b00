import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { HotlineCard } from '../hotlines/hotline-card';
import { getBandGuidance } from './band-guidance';
import { NextSteps } from './next-steps';
import { ScoreCard } from './score-card';
import { ScoreChart } from './score-chart';
import type { ScoredResult } from './score-history';

interface ScoredResultViewProps {
  result: ScoredResult;
  history: ScoredResult[];
  hasRiskAnswer: boolean;
}

export function ScoredResultView({ result, history, hasRiskAnswer }: ScoredResultViewProps) {
  const { t } = useTranslation('screenings');
  const { tool, band } = result;
  const { kind, textKey } = getBandGuidance(tool, band.name, hasRiskAnswer);
  const chart = (
    <ScoreChart
      results={history}
      action={{ label: t('chart.allResults'), onPress: () => router.dismissTo(`/screenings/history?tool=${tool}`) }}
    />
  );

  if (kind === 'explanation') {
    const hasTrend = history.length > 1;
    return (
      <>
        <ScoreCard result={result} explanation={t(`explanations.${textKey}`)} />
        {hasTrend && chart}
        <NextSteps stepNames={[tool, 'talk']} />
        {!hasTrend && chart}
      </>
    );
  }

  return (
    <>
      <PageHeading title={t(`support.${textKey}.headline`)} message={t(`support.${textKey}.message`)} />
      <Column gap="md">
        {!hasRiskAnswer && <ScoreCard result={result} />}
        <HotlineCard
          title={t('result.supportTitle')}
          message={t('result.supportMessage')}
          categories={hasRiskAnswer ? ['suicidal_ideation'] : []}
          link={null}
        />
        {hasRiskAnswer && <ScoreCard result={result} />}
      </Column>
      <NextSteps stepNames={['talk', hasRiskAnswer ? 'safetyPlan' : tool]} />
      {chart}
    </>
  );
}
