import { router } from 'expo-router';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { useTranslation } from 'react-i18next';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { HotlineCard } from '../hotlines/hotline-card';
import { getBandGuidance } from './band-guidance';
import { RISK_CATEGORIES } from './instruments';
import { NextSteps } from './next-steps';
import { ScoreCard } from './score-card';
import { ScoreChart } from './score-chart';
import type { ScoredResult } from './score-history';

interface ScoredResultViewProps {
  result: ScoredResult;
  history: ScoredResult[];
  hasRiskAnswer: boolean;
  hasCallButton: boolean;
}

export function ScoredResultView({ result, history, hasRiskAnswer, hasCallButton }: ScoredResultViewProps) {
  const { t } = useTranslation('screenings');
  const { tool, band } = result;
  const { kind, textKey } = getBandGuidance(tool, band.name, hasRiskAnswer);
  const historyAction = {
    label: t('chart.allResults'),
    onPress: () => router.dismissTo(`/screenings/history?tool=${tool}`),
  };
  const hasTrend = history.length > 1;
  const chart = hasTrend && <ScoreChart results={history} action={historyAction} />;

  if (kind === 'explanation') {
    return (
      <>
        <ScoreCard result={result} explanation={t(`explanations.${textKey}`)} />
        {chart}
        <NextSteps stepNames={[tool, 'talk']} />
        {!hasTrend && <Notice icon={ChartLineIcon} message={t('chart.first')} action={historyAction} />}
      </>
    );
  }

  return (
    <>
      <PageHeading title={t(`support.${textKey}.headline`)} message={t(`support.${textKey}.message`)} />
      <Column gap="md">
        <HotlineCard
          title={t('result.supportTitle')}
          message={t('result.supportMessage')}
          categories={hasRiskAnswer ? RISK_CATEGORIES : []}
          hasCallButton={hasCallButton}
          link={null}
        />
        <ScoreCard result={result} />
      </Column>
      <NextSteps stepNames={['talk', hasRiskAnswer ? 'safetyPlan' : tool]} />
      {chart}
    </>
  );
}
