import { SCREENING_FORMATS, type ScreeningTool } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createAccessibleName } from '../../ui/accessible-name';
import { useAnnouncement } from '../../ui/announce';
import { Card } from '../../ui/card';
import { RadioGroup } from '../../ui/choice';
import { Column } from '../../ui/layout';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { INSTRUMENTS } from './instruments';
import { useItemText } from './use-item-text';

const SHORT_QUESTION_MAX_LENGTH = 60;
const MAX_FULL_SIZE_ANSWER_COUNT = 4;

interface QuestionProps {
  tool: ScreeningTool;
  itemIndex: number;
  questionNumber: number;
  isHeightLimited: boolean;
  answer: number | null;
  onAnswer: (answer: number) => void;
}

/** Shrinks to keep every answer in view, because a hidden answer is chosen less often and biases the score. */
export function Question({ tool, itemIndex, questionNumber, isHeightLimited, answer, onAnswer }: QuestionProps) {
  const { t } = useTranslation('screenings');
  const { isLargeText } = useTheme();
  const isWindowShort = useIsWindowShort();
  const { getInstructionText, getQuestionText, getAnswerText } = useItemText(tool);
  const { itemCount, answerValues } = SCREENING_FORMATS[tool];
  const instruction = getInstructionText(itemIndex);
  const question = getQuestionText(itemIndex);
  const isLong = question.wording.length > SHORT_QUESTION_MAX_LENGTH;
  const isYesOrNo = answerValues.length === 2;
  const hasManyAnswers = answerValues.length > MAX_FULL_SIZE_ANSWER_COUNT;
  const isTextTall = isLong || isLargeText || (isWindowShort && question.readingAid !== undefined);
  const isCompact = isHeightLimited || isLong || isYesOrNo;
  const isDense = isHeightLimited && !isYesOrNo && (isTextTall || hasManyAnswers);
  const compactVariant = isDense ? 'heading' : 'title';
  const position = t(tool === 'cssrs' ? 'question.openPosition' : 'question.position', {
    number: questionNumber,
    itemCount,
    instrument: INSTRUMENTS[tool].name,
  });
  const options = answerValues.map((value) => {
    const { wording, readingAid } = getAnswerText(value);
    return { value, label: wording, description: readingAid, script: 'latin' as const };
  });
  useAnnouncement(createAccessibleName(position, question.wording, question.readingAid));

  return (
    <Column gap={isDense ? 'md' : 'lg'}>
      <Column gap={isDense ? 'xs' : 'sm'} style={!isCompact && styles.prompt}>
        {!isDense && (
          <Text variant="label" weight="bold" color="link">
            {position}
          </Text>
        )}
        <Text
          script="latin"
          accessibilityLanguage="en"
          variant={isHeightLimited ? 'bodySmall' : 'body'}
          color="textSecondary"
        >
          {isDense && (
            <Text script="latin" variant="bodySmall" weight="bold" color="link">
              {`${questionNumber} / ${itemCount} · `}
            </Text>
          )}
          {instruction.wording}
        </Text>
        <Text role="heading" script="latin" accessibilityLanguage="en" variant={isCompact ? compactVariant : 'display'}>
          {question.wording}
        </Text>
        {question.readingAid !== undefined && (
          <Card color="accentContainer" style={styles.readingAid}>
            <Text variant="caption" weight="bold">
              {t('question.readingAid')}
            </Text>
            <Text variant={isDense ? 'caption' : 'bodySmall'} weight="regular">
              {instruction.readingAid}
            </Text>
            <Text variant={isDense ? 'label' : 'bodyStrong'}>{question.readingAid}</Text>
          </Card>
        )}
      </Column>
      <RadioGroup
        label={question.wording}
        options={options}
        value={answer}
        onChange={onAnswer}
        isCompact={hasManyAnswers || (isCompact && !isYesOrNo)}
        isDense={isDense && (isWindowShort || hasManyAnswers)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The answers keep their position from one short question to the next.
  prompt: { minHeight: 176 },
  readingAid: { gap: spacing.xxs, marginTop: spacing.xs, paddingHorizontal: 14, paddingVertical: 10 },
});
