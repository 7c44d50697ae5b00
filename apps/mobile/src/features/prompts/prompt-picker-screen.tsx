import {
  isPromptForAgeGroup,
  JOURNAL_PROMPTS,
  PROMPT_THEMES,
  type JournalPrompt,
  type PromptTheme,
} from '@wellness/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { ShuffleIcon } from 'phosphor-react-native/src/icons/Shuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { ContentColumn } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { spacing } from '../../ui/tokens';
import { PromptCard } from './prompt-card';
import { useAgeGroup } from './use-age-group';

const CARD_ROTATION_DEGREES = 0.8;

export function PromptPickerScreen() {
  const { t } = useTranslation('prompts');
  const { bookId } = useLocalSearchParams<{ bookId?: string }>();
  const { random } = useServices();
  const ageGroup = useAgeGroup();
  const [theme, setTheme] = useState<PromptTheme | 'all'>('all');
  const themePrompts = JOURNAL_PROMPTS.filter((prompt) => theme === 'all' || prompt.theme === theme);
  const suitedPrompts = themePrompts.filter((prompt) => isPromptForAgeGroup(prompt, ageGroup));
  const otherPrompts = themePrompts.filter((prompt) => !isPromptForAgeGroup(prompt, ageGroup));

  function openEditor({ id }: JournalPrompt) {
    router.replace({ pathname: '/write', params: { promptId: id, bookId } });
  }

  function pickRandomPrompt() {
    const [randomByte = 0] = random.generateBytes(1);
    const prompt = suitedPrompts[randomByte % suitedPrompts.length];
    if (prompt) openEditor(prompt);
  }

  return (
    <Screen
      title={t('picker.title', { count: themePrompts.length })}
      navigation="close"
      isScrollable={false}
      isPadded={false}
      footer={
        <Button variant="secondary" icon={ShuffleIcon} label={t('picker.pickForMe')} onPress={pickRandomPrompt} />
      }
    >
      <ContentColumn style={styles.themes}>
        <ChipGroup<PromptTheme | 'all'>
          isScrollable
          label={t('picker.themeFilter')}
          options={[
            { value: 'all', label: t('picker.allThemes') },
            ...PROMPT_THEMES.map((value) => ({ value, label: t(`themes.${value}`) })),
          ]}
          value={theme}
          onChange={setTheme}
        />
      </ContentColumn>
      <ScreenList
        key={theme}
        data={[...suitedPrompts, ...otherPrompts]}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <PromptCard
            prompt={item}
            ageGroup={ageGroup}
            rotationDegrees={index % 2 === 0 ? -CARD_ROTATION_DEGREES : CARD_ROTATION_DEGREES}
            onPress={() => openEditor(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  themes: { paddingVertical: spacing.sm },
  list: { paddingTop: 0 },
});
