import {
  createScreeningResult,
  getAnswerSeverity,
  getScreeningSeverity,
  listAskedItemIndexes,
  setScreeningAnswer,
  type ScreeningTool,
} from '@wellness/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAccountServices } from '../../data/services-context';
import { defineScreeningDraft, type ScreeningDraft } from './screening-draft';
import { useRiskReport } from './use-risk-report';

export interface QuestionnaireOptions {
  tool: ScreeningTool;
  initialDraft: ScreeningDraft;
  onReturnToIntroduction: () => void;
}

export function useQuestionnaire({ tool, initialDraft, onReturnToIntroduction }: QuestionnaireOptions) {
  const { accountValues, recordStore } = useAccountServices();
  const [draft, setDraft] = useState(initialDraft);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const { answers, itemIndex, resultId } = draft;
  const answer = answers[itemIndex] ?? null;
  const askedIndexes = listAskedItemIndexes(tool, answers);
  const previousIndex = askedIndexes.findLast((index) => index < itemIndex);
  const nextIndex = askedIndexes.find((index) => index > itemIndex);
  const isRestored = answer !== null && answer === initialDraft.answers[itemIndex];
  const severity = getAnswerSeverity(tool, itemIndex, answer);
  const { reportRisk, markCompleted } = useRiskReport(tool, { severity, isRestored });

  /** A failed write must block neither the questionnaire nor help. */
  function attemptWrite(write: () => void) {
    try {
      write();
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
    }
  }

  function updateDraft(change: Partial<ScreeningDraft>) {
    const updatedDraft = { ...draft, ...change };
    setDraft(updatedDraft);
    attemptWrite(() => accountValues.setValue(defineScreeningDraft(tool), updatedDraft));
  }

  function saveResult() {
    recordStore.saveRecord({ type: 'screening_result', id: resultId, data: createScreeningResult(tool, answers) });
    accountValues.removeValue(defineScreeningDraft(tool));
    markCompleted();
    router.replace(`/screenings/results/${resultId}`);
  }

  function selectAnswer(value: number) {
    updateDraft({ answers: setScreeningAnswer(tool, answers, itemIndex, value) });
  }

  function showPreviousItem() {
    if (previousIndex === undefined) onReturnToIntroduction();
    else updateDraft({ itemIndex: previousIndex });
    if (!isRestored) reportRisk();
  }

  function confirmAnswer() {
    if (nextIndex === undefined) attemptWrite(saveResult);
    else updateDraft({ itemIndex: nextIndex });
    reportRisk();
  }

  return {
    itemIndex,
    answer,
    questionNumber: askedIndexes.indexOf(itemIndex) + 1,
    // An unanswered C-SSRS item 6 may still add the three-month question.
    isLastItem: answer === null ? itemIndex === answers.length - 1 : nextIndex === undefined,
    hasRiskAnswer: getScreeningSeverity(tool, answers) !== null,
    hasSaveFailed,
    selectAnswer,
    showPreviousItem,
    confirmAnswer,
  };
}
