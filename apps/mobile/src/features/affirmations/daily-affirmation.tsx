import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createAccessibleName } from '../../ui/accessible-name';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { layout, spacing } from '../../ui/tokens';
import { SaveAffirmationButton } from './save-affirmation-button';
import { useDailyAffirmation } from './use-daily-affirmation';

/** Larger text would reach the rooftops of the scene. */
const MAX_TEXT_SCALE = 1.5;

/** For the sky of a Scene. Its width leaves the kite free. */
export function DailyAffirmation({ isLink = true }: { isLink?: boolean }) {
  const { t } = useTranslation('affirmations');
  const affirmation = useDailyAffirmation();
  const text = (
    <Text variant="title" maxScale={MAX_TEXT_SCALE}>
      {affirmation.text}
    </Text>
  );
  return (
    <View style={styles.affirmation}>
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
        <Text variant="caption" maxScale={MAX_TEXT_SCALE} style={styles.caption}>
          {t(affirmation.isAiGenerated ? 'todayGenerated' : 'today')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  affirmation: { width: '78%' },
  link: { minHeight: layout.minTouchTarget, justifyContent: 'center' },
  captionRow: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm, marginBottom: -spacing.md },
  saveButton: { marginLeft: -spacing.md, marginRight: -6 },
  caption: { flexShrink: 1 },
});
