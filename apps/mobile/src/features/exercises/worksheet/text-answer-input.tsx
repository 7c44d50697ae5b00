import { WORKSHEET_FIELD_MAX_GRAPHEME_COUNT } from '@wellness/domain';
import { StyleSheet, View } from 'react-native';
import { paperColors } from '../../../ui/colors';
import { FieldError } from '../../../ui/field-frame';
import { GraphemeCounter } from '../../../ui/grapheme-counter';
import { HANDWRITING_LINE_HEIGHT } from '../../../ui/handwriting';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { TextInput } from '../../../ui/text-input';
import { useTheme } from '../../../ui/theme';
import { WorksheetPaper } from './worksheet-paper';

const MIN_LINE_COUNT = 3;

interface TextAnswerInputProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

export function TextAnswerInput({ error, ...inputProps }: TextAnswerInputProps) {
  const { colorScheme, fontScale } = useTheme();
  return (
    <WorksheetPaper gap="xxs">
      <Text aria-hidden variant="caption" color={paperColors.textSecondary}>
        {inputProps.label}
      </Text>
      <TextInput
        {...inputProps}
        multiline
        // In handwriting, the placeholder would look like an answer.
        handwritingFont={inputProps.value === '' ? undefined : 'quick'}
        // The paper is always light, but the keyboard follows the app's theme.
        keyboardAppearance={colorScheme}
        accessibilityHint={error}
        style={{ minHeight: MIN_LINE_COUNT * HANDWRITING_LINE_HEIGHT * fontScale }}
      />
      <Row wrap justify="flex-end">
        <View style={styles.error}>{error !== undefined && <FieldError message={error} />}</View>
        <GraphemeCounter text={inputProps.value} limit={WORKSHEET_FIELD_MAX_GRAPHEME_COUNT} />
      </Row>
    </WorksheetPaper>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1, maxWidth: '100%' },
});
