import { SCREENING_FORMATS } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressScreen } from '../../ui/progress-screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { HotlineCallButton } from '../hotlines/hotline-call-button';
import { HotlineCard } from '../hotlines/hotline-card';
import { Question } from './question';
import { useIsHeightLimited } from './use-is-height-limited';
import { useQuestionnaire, type QuestionnaireOptions } from './use-questionnaire';

const RISK_CATEGORIES = ['suicidal_ideation'] as const;

/** With limited height, the helpline is pinned, because it would otherwise be scrolled out of view. */
export function Questionnaire(props: QuestionnaireOptions) {
  const { t } = useTranslation(['screenings', 'common']);
  const isHeightLimited = useIsHeightLimited();
  const { tool } = props;
  const { itemIndex, questionNumber, answer, isLastItem, hasRiskAnswer, hasSaveFailed, ...actions } =
    useQuestionnaire(props);
  useAnnouncement(hasRiskAnswer ? t('question.helpTitle') : null);

  const footer = (
    <>
      {hasSaveFailed && <Notice kind="error" message={t('question.saveFailed')} />}
      {hasRiskAnswer && isHeightLimited && <HotlineCallButton categories={RISK_CATEGORIES} />}
      <Row align="stretch">
        <Button
          variant="secondary"
          label={t('common:actions.back')}
          onPress={actions.showPreviousItem}
          style={styles.backButton}
        />
        <Button
          label={t(isLastItem ? 'question.finish' : 'common:actions.next')}
          disabled={answer === null}
          onPress={actions.confirmAnswer}
          style={styles.nextButton}
        />
      </Row>
      {!isHeightLimited && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('question.footnote')}
        </Text>
      )}
    </>
  );

  return (
    <ProgressScreen
      title={t(`tools.${tool}.title`)}
      progress={tool === 'cssrs' ? undefined : { step: questionNumber, stepCount: SCREENING_FORMATS[tool].itemCount }}
      isCompact={isHeightLimited}
      navigation="close"
      footer={footer}
      scrollResetKey={itemIndex}
      contentStyle={styles.content}
    >
      <Question
        key={itemIndex}
        tool={tool}
        itemIndex={itemIndex}
        questionNumber={questionNumber}
        answer={answer}
        onAnswer={actions.selectAnswer}
      />
      {hasRiskAnswer && !isHeightLimited && (
        <HotlineCard title={t('question.helpTitle')} categories={RISK_CATEGORIES} link={null} />
      )}
    </ProgressScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  headerProgress: { flex: 1 },
  backButton: { minWidth: '30%' },
  nextButton: { flex: 1 },
});
