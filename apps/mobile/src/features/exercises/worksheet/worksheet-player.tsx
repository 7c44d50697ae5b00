import type { WorksheetExercise } from '@wellness/domain';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/services-context';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { IconLine } from '../../../ui/icon-line';
import { Notice } from '../../../ui/notice';
import { IntroductionView } from '../player/introduction-view';
import type { ExerciseResult, PlayerProps } from '../player/player-props';
import { useExerciseNotifications } from '../player/use-exercise-notifications';
import { useWorksheetDraft } from './use-worksheet-draft';
import { EMPTY_DRAFT, type WorksheetDraft } from './worksheet-draft';
import { WorksheetForm } from './worksheet-form';

/** A postponed worksheet reopens at its first field until its time, and after the schedule field from then on. */
function getResumePoint(
  { fields }: WorksheetExercise,
  { scheduledAt }: WorksheetDraft,
  now: Date,
): Partial<WorksheetDraft> {
  if (scheduledAt === null) return {};
  if (new Date(scheduledAt) > now) return { fieldIndex: 0 };
  return { fieldIndex: fields.findIndex(({ kind }) => kind === 'schedule') + 1, scheduledAt: null };
}

export function WorksheetPlayer({ exercise, onComplete }: PlayerProps<WorksheetExercise>) {
  const { t } = useTranslation(['exercises', 'common']);
  const { clock } = useServices();
  const { replaceNotifications } = useExerciseNotifications(exercise.id);
  const draftState = useWorksheetDraft(exercise.id);
  const { draft, hasText, updateDraft, checkDraft } = draftState;
  const [hasStarted, setHasStarted] = useState(false);
  const [isDiscardSheetVisible, setIsDiscardSheetVisible] = useState(false);

  function handleStart() {
    setHasStarted(true);
    // Unchecked text at this point is a recovered draft, which shows help but sends no automatic alert.
    checkDraft({ ...getResumePoint(exercise, draft, clock.getCurrentTime()), canAlert: false });
  }

  function clearDraft() {
    if (draft.scheduledAt !== null) replaceNotifications([]);
    updateDraft(EMPTY_DRAFT);
    setIsDiscardSheetVisible(false);
  }

  function handleComplete(result: ExerciseResult) {
    clearDraft();
    onComplete(result);
  }

  if (hasStarted) return <WorksheetForm exercise={exercise} draftState={draftState} onComplete={handleComplete} />;
  return (
    <IntroductionView
      exercise={exercise}
      startLabel={hasText ? t('common:actions.continue') : undefined}
      onStart={handleStart}
    >
      {hasText ? (
        <Notice
          kind="success"
          message={t('worksheet.draftFound')}
          action={{ label: t('worksheet.discard'), onPress: () => setIsDiscardSheetVisible(true) }}
        />
      ) : (
        <IconLine icon={NotePencilIcon}>{t('worksheet.draftKept')}</IconLine>
      )}
      <ConfirmSheet
        isVisible={isDiscardSheetVisible}
        onClose={() => setIsDiscardSheetVisible(false)}
        title={t('worksheet.discardTitle')}
        message={t('worksheet.discardMessage')}
        confirmLabel={t('worksheet.discardConfirm')}
        isDestructive
        onConfirm={clearDraft}
      />
    </IntroductionView>
  );
}
