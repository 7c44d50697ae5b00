import type { WorksheetExercise } from '@wellness/domain';
import { useEffect, useEffectEvent } from 'react';
import type { PlayerProps } from '../player/player-props';
import { useActiveDuration } from '../player/use-active-duration';
import { FieldView } from './field-view';
import type { WorksheetDraftState } from './use-worksheet-draft';
import { WorksheetSummary } from './worksheet-summary';

interface WorksheetFormProps extends PlayerProps<WorksheetExercise> {
  draftState: WorksheetDraftState;
}

/** The crisis check runs when the user leaves a field or the worksheet, and never while they type. */
export function WorksheetForm({ exercise, draftState, onComplete }: WorksheetFormProps) {
  const { draft, hasUncheckedText, checkDraft } = draftState;
  const getDurationMs = useActiveDuration();
  const field = exercise.fields[draft.fieldIndex];
  const openField = (fieldIndex: number) => checkDraft({ fieldIndex, canAlert: true });

  const handleUnmount = useEffectEvent(() => {
    if (hasUncheckedText) checkDraft({ canAlert: true });
  });
  useEffect(() => () => handleUnmount(), []);

  if (field === undefined) {
    return (
      <WorksheetSummary
        exercise={exercise}
        answers={draft.answers}
        onBack={() => openField(exercise.fields.length - 1)}
        onFinish={() => onComplete({ durationMs: getDurationMs() })}
      />
    );
  }
  return <FieldView exercise={exercise} field={field} draftState={draftState} onFieldIndexChange={openField} />;
}
