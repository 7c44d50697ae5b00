import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/services-context';
import { PressableCard } from '../../ui/card';
import { ChipGroup } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';

const RECIPIENTS = ['friend', 'family', 'teacher', 'doctor'] as const;
const OPENERS = [
  { name: 'gentle', tint: 'study' },
  { name: 'direct', tint: 'cbt' },
  { name: 'request', tint: 'relaxation' },
] as const;

export function ConversationOpeners() {
  const { t } = useTranslation('screenings');
  const { clipboard } = useServices();
  const { colors, iconScale } = useTheme();
  const [recipient, setRecipient] = useState<(typeof RECIPIENTS)[number]>('friend');

  async function copyOpener(text: string) {
    if ((await clipboard.copyText(text)) === 'copied') showToast({ message: t('talk.copied') });
    else showToast({ kind: 'error', message: t('talk.copyFailed') });
  }

  return (
    <Column>
      <ChipGroup
        isScrollable
        label={t('talk.recipientLabel')}
        options={RECIPIENTS.map((value) => ({ value, label: t(`talk.recipients.${value}.name`) }))}
        value={recipient}
        onChange={setRecipient}
      />
      {OPENERS.map(({ name, tint }) => {
        const text = t(`talk.recipients.${recipient}.${name}`);
        return (
          <PressableCard
            key={name}
            label={t('talk.copy', { text })}
            color={tint}
            onPress={() => void copyOpener(text)}
            style={styles.opener}
          >
            <Text weight="medium" style={styles.text}>
              {text}
            </Text>
            <CopyIcon size={20 * iconScale} color={colors.textPrimary} />
          </PressableCard>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  opener: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
