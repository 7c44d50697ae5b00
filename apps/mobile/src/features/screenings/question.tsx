import { SCREENING_FORMATS, type ScreeningTool } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createAccessibleName } from '../../ui/accessible-name';
import { useAnnouncement } from '../../ui/announce';
import { Card } from '../../ui/card';
import { RadioGroup } from '../../ui/choice';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { INSTRUMENTS } from './instruments';
import { useIsHeightLimited } from './use-is-height-limited';
import { useItemText } from './use-item-text';

/** A longer question uses a smaller type size, which keeps its answers on the screen. */
const SHORT_QUESTION_MAX_LENGTH = 60;

interface QuestionProps {
  tool: ScreeningTool;
  itemIndex: number;
  questionNumber: number;
  answer: number | null;
  onAnswer: (answer: number) => void;
}

export function Question({ tool, itemIndex, questionNumber, answer, onAnswer }: QuestionProps) {
  const { t } = useTranslation('screenings');
  const { getInstructionText, getQuestionText, getAnswerText } = useItemText(tool);
  const { itemCount, answerValues } = SCREENING_FORMATS[tool];
  const instruction = getInstructionText(itemIndex);
  const question = getQuestionText(itemIndex);
  const isHeightLimited = useIsHeightLimited();
  const isCompact = isHeightLimited || question.wording.length > SHORT_QUESTION_MAX_LENGTH;
  // An answer that is scrolled out of view is chosen less often, which would bias the score.
  const maxFullSizeAnswerCount = isCompact ? 2 : 4;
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
    <Column gap={isHeightLimited ? 'md' : 'lg'}>
      <Column gap={isHeightLimited ? 'xs' : 'sm'} style={!isCompact && styles.prompt}>
        <Text variant="label" weight="bold" color="link">
          {position}
        </Text>
        <Text
          script="latin"
          accessibilityLanguage="en"
          variant={isHeightLimited ? 'bodySmall' : 'body'}
          color="textSecondary"
        >
          {instruction.wording}
        </Text>
        <Text role="heading" script="latin" accessibilityLanguage="en" variant={isCompact ? 'title' : 'display'}>
          {question.wording}
        </Text>
        {question.readingAid !== undefined && (
          <Card color="accentContainer" style={styles.readingAid}>
            <Text variant="caption" weight="bold">
              {t('question.readingAid')}
            </Text>
            <Text variant="bodySmall">{instruction.readingAid}</Text>
            <Text variant="bodyStrong">{question.readingAid}</Text>
          </Card>
        )}
      </Column>
      <RadioGroup
        label={question.wording}
        options={options}
        value={answer}
        onChange={onAnswer}
        isCompact={options.length > maxFullSizeAnswerCount}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The answers keep their position from one short question to the next.
  prompt: { minHeight: 176 },
  readingAid: { gap: spacing.xxs, marginTop: spacing.xs, padding: spacing.md },
});
