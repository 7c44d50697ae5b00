import { FREE_CHAT_MESSAGE_COUNT } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

/** In a narrower window, at a font scale of 1, the ticks would wrap the label. */
const MIN_WINDOW_WIDTH_FOR_TICKS = 360;

export function QuotaMeter({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation('chat');
  const { colors, fontScale, isLargeText } = useTheme();
  const hasTicks = useWindowDimensions().width / fontScale >= MIN_WINDOW_WIDTH_FOR_TICKS;
  return (
    <Row style={styles.meter}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {isLargeText
          ? t('composer.remainingShort', { remainingCount, total: FREE_CHAT_MESSAGE_COUNT })
          : t('composer.remaining', { count: remainingCount, total: FREE_CHAT_MESSAGE_COUNT })}
      </Text>
      {hasTicks && (
        <Row aria-hidden gap="xxs">
          {Array.from({ length: FREE_CHAT_MESSAGE_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.tick, { backgroundColor: index < remainingCount ? colors.link : colors.border }]}
            />
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: spacing.xs },
  label: { flex: 1 },
  tick: { width: 3, height: 10, borderRadius: radii.full },
});
