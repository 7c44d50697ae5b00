import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../ui/announce';
import { Diamond } from '../../ui/diamond';
import { Row } from '../../ui/layout';
import { useReduceMotion } from '../../ui/reduce-motion';
import { Text } from '../../ui/text';
import { motion } from '../../ui/tokens';

const STATIC_OPACITIES = [1, 0.6, 0.3];
const PULSE_ANIMATION = {
  animationName: { '0%': { opacity: 0.3 }, '30%': { opacity: 1 }, '100%': { opacity: 0.3 } },
  animationDuration: motion.durationMs.skeletonPulse,
  animationIterationCount: 'infinite',
} as const;

export function GeneratingIndicator() {
  const { t } = useTranslation('chat');
  const isReduceMotionEnabled = useReduceMotion();
  useAnnouncement(t('message.generating'));
  return (
    <Row role="status">
      <Row aria-hidden gap="xs">
        {STATIC_OPACITIES.map((opacity, index) => (
          <Animated.View
            key={index}
            style={[
              { opacity },
              !isReduceMotionEnabled && { ...PULSE_ANIMATION, animationDelay: index * motion.durationMs.fast },
            ]}
          >
            <Diamond size={10} color="link" />
          </Animated.View>
        ))}
      </Row>
      <Text variant="bodySmall" color="textSecondary" style={styles.label}>
        {t('message.generating')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingVertical: 2 },
});
