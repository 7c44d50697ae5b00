import { validateWorksheetField, type WorksheetExercise, type WorksheetField } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../ui/announce';
import { HandwritingText } from '../../../ui/handwriting-text';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { useIsWindowShort } from '../../../ui/progress-screen';
import { StickyNote } from '../../../ui/sticky-note';
import { Text } from '../../../ui/text';
import { TintedPlayerScreen } from '../player/tinted-player-screen';
import { useExerciseText } from '../use-exercise-text';
import { FieldInput } from './field-input';
import type { WorksheetDraftState } from './use-worksheet-draft';
import { WorksheetFooter } from './worksheet-footer';

interface FieldViewProps {
  exercise: WorksheetExercise;
  field: WorksheetField;
  draftState: WorksheetDraftState;
  onFieldIndexChange: (fieldIndex: number) => void;
}

export function FieldView({ exercise, field, draftState, onFieldIndexChange }: FieldViewProps) {
  const { t } = useTranslation(['exercises', 'common']);
  const getText = useExerciseText(exercise.id);
  const isWindowShort = useIsWindowShort();
  const [refusedFieldId, setRefusedFieldId] = useState<string | null>(null);
  const { answers, fieldIndex } = draftState.draft;
  const title = getText(`fields.${field.id}.title`);
  useAnnouncement(title);

  const errorCode = validateWorksheetField(field, answers);
  const isErrorVisible = errorCode === 'tooLong' || (errorCode === 'empty' && refusedFieldId === field.id);
  const [firstAnswer = ''] = Object.values(answers.textByFieldId);
  const showsFirstAnswer = fieldIndex > 0 && field.kind !== 'sort' && field.kind !== 'schedule';

  function handleNext() {
    if (errorCode === null) onFieldIndexChange(fieldIndex + 1);
    else setRefusedFieldId(field.id);
  }

  return (
    <TintedPlayerScreen
      exercise={exercise}
      progress={{ step: fieldIndex + 1, stepCount: exercise.fields.length }}
      footer={
        <WorksheetFooter
          nextLabel={t('common:actions.next')}
          onNext={handleNext}
          onBack={fieldIndex > 0 ? () => onFieldIndexChange(fieldIndex - 1) : null}
        />
      }
    >
      <Column>
        <Text role="heading" variant={isWindowShort ? 'title' : 'display'}>
          {title}
        </Text>
        <Text>{getText(`fields.${field.id}.hint`)}</Text>
      </Column>
      {draftState.hasWriteFailed && <Notice kind="error" message={t('worksheet.draftFailed')} />}
      <FieldInput
        key={field.id}
        exerciseId={exercise.id}
        field={field}
        draftState={draftState}
        error={isErrorVisible ? t(`worksheet.${errorCode}`) : undefined}
      />
      {showsFirstAnswer && (
        <StickyNote seed={exercise.id} tapeColor="mint" tapeAlign="right">
          <Text variant="caption">{t('worksheet.youWrote')}</Text>
          <HandwritingText color="textPrimary">{firstAnswer.trim()}</HandwritingText>
        </StickyNote>
      )}
    </TintedPlayerScreen>
  );
}
