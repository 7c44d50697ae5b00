import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createAccessibleName } from '../../ui/accessible-name';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { SaveAffirmationButton } from './save-affirmation-button';
import { useDailyAffirmation } from './use-daily-affirmation';

/** For the sky of a Scene. It stays beside the kite, or above it where a word would not fit. */
export function DailyAffirmation({ isLink = true }: { isLink?: boolean }) {
  const { t } = useTranslation('affirmations');
  const affirmation = useDailyAffirmation();
  const { isLargeText, script } = useTheme();
  const isFullWidth = (useIsNarrowWindow() && script !== 'latin') || isLargeText;
  const text = <Text variant="title">{affirmation.text}</Text>;
  return (
    <View style={isFullWidth ? styles.aboveKite : styles.besideKite}>
      {isLink ? (
        <PressableScale
          label={createAccessibleName(affirmation.text, t('open'))}
          onPress={() => router.push('/affirmations')}
          style={styles.link}
        >
          {text}
        </PressableScale>
      ) : (
        text
      )}
      <View style={styles.captionRow}>
        <SaveAffirmationButton affirmation={affirmation} style={styles.saveButton} />
        <Text variant="caption" style={styles.caption}>
          {t(affirmation.isAiGenerated ? 'todayGenerated' : 'today')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  besideKite: { width: '78%' },
  aboveKite: { marginBottom: 64 },
  link: { minHeight: layout.minTouchTarget, justifyContent: 'center' },
  captionRow: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm, marginBottom: -spacing.md },
  saveButton: { marginLeft: -spacing.md, marginRight: -6 },
  caption: { flexShrink: 1 },
});
