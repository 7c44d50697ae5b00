import {
  listWorksheetLines,
  WORKSHEET_FIELD_MAX_GRAPHEME_COUNT,
  type WorksheetAnswers,
  type WorksheetField,
} from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { MultiChipGroup } from '../../../ui/chip';
import { HandwritingText } from '../../../ui/handwriting-text';
import { Column } from '../../../ui/layout';
import { Segments } from '../../../ui/segments';
import { TextField } from '../../../ui/text-field';
import { RatingScale } from '../player/rating-scale';
import { useExerciseText } from '../use-exercise-text';
import { ScheduleField } from './schedule-field';
import type { WorksheetDraftState } from './use-worksheet-draft';

interface FieldInputProps {
  exerciseId: string;
  field: WorksheetField;
  draftState: WorksheetDraftState;
  error: string | undefined;
}

export function FieldInput({ exerciseId, field, draftState: { draft, updateDraft }, error }: FieldInputProps) {
  const { t } = useTranslation('exercises');
  const getText = useExerciseText(exerciseId);
  const getFieldText = (keyPath: string) => getText(`fields.${field.id}.${keyPath}`);
  const listOptions = (ids: readonly string[]) =>
    ids.map((id) => ({ value: id, label: getFieldText(`options.${id}`) }));
  const { answers } = draft;
  const { textByFieldId, optionIdsByFieldId, ratingByFieldId, sortedLines } = answers;
  const updateAnswers = (change: Partial<WorksheetAnswers>) => updateDraft({ answers: { ...answers, ...change } });

  switch (field.kind) {
    case 'text':
      return (
        <Card color="background">
          <TextField
            multiline
            handwritingFont="quick"
            label={getFieldText('label')}
            placeholder={t('worksheet.example', { example: getFieldText('example') })}
            value={textByFieldId[field.id] ?? ''}
            onChangeText={(text) => updateAnswers({ textByFieldId: { ...textByFieldId, [field.id]: text } })}
            maxGraphemeCount={WORKSHEET_FIELD_MAX_GRAPHEME_COUNT}
            error={error}
          />
        </Card>
      );
    case 'choices':
      return (
        <Card color="background">
          <MultiChipGroup
            label={getFieldText('title')}
            options={listOptions(field.optionIds)}
            values={optionIdsByFieldId[field.id] ?? []}
            onChange={(ids) => updateAnswers({ optionIdsByFieldId: { ...optionIdsByFieldId, [field.id]: ids } })}
          />
        </Card>
      );
    case 'rating':
      return (
        <RatingScale
          label={getFieldText('title')}
          value={ratingByFieldId[field.id]}
          onChange={(rating) => updateAnswers({ ratingByFieldId: { ...ratingByFieldId, [field.id]: rating } })}
        />
      );
    case 'sort':
      return (
        <Column>
          {listWorksheetLines(answers, field.sourceId).map(({ line, optionId }) => (
            <Card key={line} color="background">
              <HandwritingText color="textPrimary">{line}</HandwritingText>
              <Segments
                label={line}
                options={listOptions(field.optionIds)}
                value={optionId}
                onChange={(id) =>
                  updateAnswers({
                    sortedLines: [...sortedLines.filter((item) => item.line !== line), { line, optionId: id }],
                  })
                }
              />
            </Card>
          ))}
        </Column>
      );
    case 'schedule':
      return (
        <ScheduleField
          exerciseId={exerciseId}
          scheduledAt={draft.scheduledAt}
          onSchedule={(scheduledAt) => updateDraft({ scheduledAt })}
        />
      );
  }
}
