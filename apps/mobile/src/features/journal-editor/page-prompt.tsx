import { findJournalPrompt, getPromptOfDay } from '@wellness/domain';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/use-current-time';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { TINT_BY_PROMPT_THEME } from '../prompts/prompt-tints';
import { useAgeGroup } from '../prompts/use-age-group';
import { usePromptText } from '../prompts/use-prompt-text';

interface PagePromptProps {
  promptId: number | null;
  /** Leaves more room for writing while the keyboard is open. */
  isCompact: boolean;
  onRemove: () => void;
}

export function PagePrompt({ promptId, isCompact, onRemove }: PagePromptProps) {
  const { t } = useTranslation('journal-editor');
  const getPromptText = usePromptText();
  const prompt = findJournalPrompt(promptId);
  if (!prompt) return null;
  return (
    <Card color={TINT_BY_PROMPT_THEME[prompt.theme]} style={styles.card}>
      <View style={[styles.text, { paddingVertical: isCompact ? spacing.sm : spacing.md }]}>
        {!isCompact && <Text variant="caption">{t('prompt.number', { number: promptId })}</Text>}
        <Text variant={isCompact ? 'label' : 'heading'}>{getPromptText(prompt.id)}</Text>
      </View>
      <IconButton icon={XIcon} iconWeight="regular" variant="plain" label={t('prompt.remove')} onPress={onRemove} />
    </Card>
  );
}

/** Offers the prompt of the day on a blank page. */
export function PromptSuggestion({ onPress }: { onPress: (promptId: number) => void }) {
  const { t } = useTranslation('journal-editor');
  const prompt = getPromptOfDay(useToday(), useAgeGroup(), 0);
  return (
    <View style={styles.suggestion}>
      <Chip icon={LightbulbIcon} label={t('prompt.suggest')} onPress={() => onPress(prompt.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'center', marginBottom: spacing.md },
  card: { flexDirection: 'row', gap: 0, padding: 0, paddingLeft: spacing.lg },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
});
