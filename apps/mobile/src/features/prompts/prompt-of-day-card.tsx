import { getPromptOfDay, JOURNAL_PROMPTS } from '@wellness/domain';
import { router } from 'expo-router';
import { ShuffleIcon } from 'phosphor-react-native/src/icons/Shuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../data/use-current-time';
import { useAnnouncement } from '../../ui/announce';
import { Card } from '../../ui/card';
import { Illustration } from '../../ui/illustration';
import { Row } from '../../ui/layout';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import darkLeaves from './leaves-dark.svg';
import lightLeaves from './leaves.svg';
import { TINT_BY_PROMPT_THEME } from './prompt-tints';
import { useAgeGroup } from './use-age-group';

export function PromptOfDayCard() {
  const { t } = useTranslation('prompts');
  const { colors, colorScheme, iconScale } = useTheme();
  const leaves = colorScheme === 'dark' ? darkLeaves : lightLeaves;
  const leavesWidth = useIsNarrowWindow() ? 60 : 76;
  const today = useToday();
  const [skipped, setSkipped] = useState({ localDate: today, count: 0 });
  const skipCount = skipped.localDate === today ? skipped.count : 0;
  const prompt = getPromptOfDay(today, useAgeGroup(), skipCount);
  const text = t(`texts.${prompt.name}`);
  useAnnouncement(skipCount > 0 ? text : null);

  return (
    <Card color={TINT_BY_PROMPT_THEME[prompt.theme]} style={styles.card}>
      <Illustration artwork={{ source: leaves, aspectRatio: 84 / 74 }} width={leavesWidth} style={styles.leaves} />
      <Text variant="caption">
        {skipCount === 0 ? t('card.today') : t('card.position', { number: prompt.id, total: JOURNAL_PROMPTS.length })}
      </Text>
      <Text variant="heading" style={styles.question}>
        {text}
      </Text>
      <Row wrap gap="lg" style={styles.actions}>
        <PressableScale
          label={t('card.write')}
          onPress={() => router.push({ pathname: '/write', params: { promptId: prompt.id } })}
          style={styles.action}
        >
          <Text variant="label" style={styles.link}>
            {t('card.write')}
          </Text>
        </PressableScale>
        <PressableScale
          label={t('card.anotherLabel')}
          haptic="selection"
          onPress={() => setSkipped({ localDate: today, count: skipCount + 1 })}
          style={styles.action}
        >
          <ShuffleIcon size={16 * iconScale} weight="bold" color={colors.textPrimary} />
          <Text variant="label">{t('card.another')}</Text>
        </PressableScale>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingTop: 14, paddingBottom: spacing.xs },
  leaves: { position: 'absolute', right: 0, bottom: 0 },
  question: { paddingRight: spacing.xl },
  actions: { rowGap: 0, paddingRight: 56 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: layout.minTouchTarget,
  },
  link: { textDecorationLine: 'underline' },
});
