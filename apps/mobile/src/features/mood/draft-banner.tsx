import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

/** One row, unlike a Notice, so that the recovered note stays in view below it. */
export function DraftBanner({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation('mood');
  const { isLargeText } = useTheme();
  return (
    <Card color="accentContainer" style={[styles.banner, isLargeText ? styles.column : styles.row]}>
      <Text variant="bodySmall" style={!isLargeText && styles.message}>
        {t('draft.message')}
      </Text>
      <Button variant="link" size="small" label={t('draft.discard')} onPress={onDiscard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  column: { alignItems: 'flex-start', gap: 0, paddingBottom: spacing.sm },
  message: { flex: 1, paddingVertical: spacing.sm },
});
