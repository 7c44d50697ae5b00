import { SCREENING_FORMATS } from '@wellness/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressScreen } from '../../ui/progress-screen';
import type { ScreenScrollHandle } from '../../ui/screen-scroll-view';
import { spacing } from '../../ui/tokens';
import { HotlineCallButton } from '../hotlines/hotline-call-button';
import { HotlineCard } from '../hotlines/hotline-card';
import { InlineFootnote } from './inline-footnote';
import { RISK_CATEGORIES } from './instruments';
import { Question } from './question';
import { CompactQuestionFooter, QuestionFooter } from './question-footer';
import { useIsHeightLimited } from './use-is-height-limited';
import { useQuestionnaire, type QuestionnaireOptions } from './use-questionnaire';

/** With limited height, the helpline is pinned, because it would otherwise be scrolled out of view. */
export function Questionnaire(props: QuestionnaireOptions) {
  const { t } = useTranslation(['screenings', 'common']);
  const { tool } = props;
  const { itemIndex, questionNumber, answer, isLastItem, hasRiskAnswer, hasSaveFailed, ...actions } =
    useQuestionnaire(props);
  const isHeightLimited = useIsHeightLimited();
  const isFooterCompact = isHeightLimited || hasSaveFailed;
  const isHelplinePinned = hasRiskAnswer && isFooterCompact;
  const scrollViewRef = useRef<ScreenScrollHandle>(null);
  const [isEndVisible, setIsEndVisible] = useState(true);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd();
  useAnnouncement(hasRiskAnswer ? t('question.helpTitle') : null);

  const nextAction = {
    label: t(isLastItem ? 'question.finish' : 'common:actions.next'),
    disabled: answer === null,
    onPress: actions.confirmAnswer,
  };
  const footer = (
    <>
      {hasSaveFailed && (
        <Notice kind="error" message={t(isLastItem ? 'question.saveFailed' : 'question.draftFailed')} />
      )}
      {isHelplinePinned && (
        // The button covers the last answers when it appears, or follows them in a footer that large text unpinned.
        <Column onLayout={answer === null ? undefined : scrollToEnd}>
          <HotlineCallButton categories={RISK_CATEGORIES} />
        </Column>
      )}
      {isFooterCompact ? (
        <CompactQuestionFooter
          onBack={actions.showPreviousItem}
          nextAction={nextAction}
          onShowMoreAnswers={isEndVisible ? null : scrollToEnd}
        />
      ) : (
        <QuestionFooter onBack={actions.showPreviousItem} nextAction={nextAction} />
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
      scrollViewRef={scrollViewRef}
      onEndVisibleChange={setIsEndVisible}
      contentStyle={[styles.content, isHelplinePinned && styles.contentAboveHelpline]}
    >
      <View style={styles.question}>
        <Question
          key={itemIndex}
          tool={tool}
          itemIndex={itemIndex}
          questionNumber={questionNumber}
          isHeightLimited={isHeightLimited}
          answer={answer}
          onAnswer={actions.selectAnswer}
        />
        {isFooterCompact && <InlineFootnote />}
      </View>
      {hasRiskAnswer && !isHelplinePinned && (
        <Column justify="flex-end" style={styles.helpline}>
          <HotlineCard title={t('question.helpTitle')} categories={RISK_CATEGORIES} link={null} />
        </Column>
      )}
    </ProgressScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  contentAboveHelpline: { paddingBottom: spacing.sm },
  question: { flexGrow: 1 },
  helpline: { flexGrow: 1 },
});
