import { isPromptForAgeGroup, type AgeGroup, type JournalPrompt } from '@wellness/domain';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { TINT_BY_PROMPT_THEME } from './prompt-tints';

interface PromptCardProps {
  prompt: JournalPrompt;
  /** The user's age group. A prompt for another one says so. */
  ageGroup: AgeGroup;
  rotationDegrees: number;
  onPress: () => void;
}

/** Joins the last two words of text with a no-break space when both are short, so that neither is alone on a line. */
function joinLastWords(text: string): string {
  return text.replace(/( \S{1,8}) (\S{1,8})$/, '$1\u00A0$2');
}

export function PromptCard({ prompt, ageGroup, rotationDegrees, onPress }: PromptCardProps) {
  const { t } = useTranslation('prompts');
  const { colors, iconScale, isLargeText } = useTheme();
  const text = t(`texts.${prompt.name}`);
  const theme = t(`themes.${prompt.theme}`);
  const otherAgeCaption = t(ageGroup === '13-17' ? 'picker.forOlder' : 'picker.forYounger', { theme });
  return (
    <PressableScale label={null} onPress={onPress} style={styles.target}>
      <Card
        color={TINT_BY_PROMPT_THEME[prompt.theme]}
        style={[styles.card, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}
      >
        <Row>
          <Text variant="caption" style={styles.caption}>
            {isPromptForAgeGroup(prompt, ageGroup) ? theme : otherAgeCaption}
          </Text>
          <ArrowUpRightIcon size={18 * iconScale} weight="bold" color={colors.textPrimary} />
        </Row>
        <Text variant="title">{isLargeText ? text : joinLastWords(text)}</Text>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 5 },
  card: { gap: 6, padding: spacing.xl },
  caption: { flex: 1 },
});
