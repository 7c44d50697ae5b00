import { getScreeningSeverity } from '@wellness/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecords } from '../../data/records/use-records';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { useTheme } from '../../ui/theme';
import { HotlineCallButton } from '../hotlines/hotline-call-button';
import { AnswersRow } from './answers-row';
import { getBandGuidance } from './band-guidance';
import { CssrsResultView } from './cssrs-result-view';
import { DeleteResultRow } from './delete-result-row';
import { InstrumentNotice } from './instrument-notice';
import { RISK_CATEGORIES } from './instruments';
import { ResultsErrorView } from './results-error-view';
import { listScoresUntil, toScoredResult, type ResultRecord } from './score-history';
import { ScoredResultView } from './scored-result-view';

/** In a shorter window, an Indic headline and message push the helpline card out of view. */
const INDIC_RESULT_MIN_HEIGHT = 620;

function ResultDetails({ record }: { record: ResultRecord }) {
  const { t } = useTranslation(['screenings', 'common']);
  const { isLargeText, script } = useTheme();
  const isWindowShort = useIsWindowShort(INDIC_RESULT_MIN_HEIGHT);
  const [isFooterInline, setIsFooterInline] = useState(false);
  // An unreadable earlier result hides the chart, but not this result and its advice.
  const { data: records = [] } = useRecords('screening_result');
  const { tool, answers } = record.data;
  const result = toScoredResult(record);
  const hasRiskAnswer = getScreeningSeverity(tool, answers) !== null;
  const hasHelpline =
    result === null || getBandGuidance(result.tool, result.band.name, hasRiskAnswer).kind === 'support';
  const isHelplineCardHidden = isLargeText || (isWindowShort && script !== 'latin');
  const isCallPinned = hasHelpline && isHelplineCardHidden;
  // With large text, Screen may move the footer to the end of the content, and the card then needs its own button.
  const hasCallInCard = !isCallPinned || isFooterInline;
  const hotlineCategories = tool === 'cssrs' || hasRiskAnswer ? RISK_CATEGORIES : [];

  const nextAction =
    tool === 'phq9' && hasRiskAnswer ? (
      <Button label={t('result.offerSafetyCheck')} onPress={() => router.push('/screenings/cssrs')} />
    ) : (
      <Button variant={hasHelpline ? 'secondary' : 'primary'} label={t('common:actions.done')} onPress={navigateBack} />
    );

  return (
    <Screen
      title={t('result.title')}
      hasPageHeading={hasHelpline}
      navigation="close"
      footer={isCallPinned ? <HotlineCallButton categories={hotlineCategories} /> : nextAction}
      onFooterInlineChange={setIsFooterInline}
    >
      {result === null ? (
        <CssrsResultView record={record} hasCallButton={hasCallInCard} />
      ) : (
        <ScoredResultView
          result={result}
          history={listScoresUntil(records, record)}
          hasRiskAnswer={hasRiskAnswer}
          hasCallButton={hasCallInCard}
        />
      )}
      {isCallPinned && nextAction}
      <Column gap="xxs">
        <SectionHeader title={t('result.detailsTitle')} />
        <List>
          <AnswersRow result={record.data} />
          <DeleteResultRow resultId={record.id} />
        </List>
      </Column>
      <InstrumentNotice tool={tool} />
    </Screen>
  );
}

export function ResultScreen() {
  const { t } = useTranslation('screenings');
  const { resultId } = useLocalSearchParams<{ resultId: string }>();
  const { data: record, isError, retry } = useRecord('screening_result', resultId);
  if (record) return <ResultDetails record={record} />;

  return (
    <Screen title={t('result.title')} navigation="close">
      {isError ? (
        <ResultsErrorView onRetry={retry} />
      ) : (
        <StateView
          kind="empty"
          artwork={artworks.emptyTrends}
          title={t('result.missingTitle')}
          message={t('result.missingMessage')}
          action={{ label: t('history.title'), onPress: () => router.dismissTo('/screenings/history') }}
        />
      )}
    </Screen>
  );
}
