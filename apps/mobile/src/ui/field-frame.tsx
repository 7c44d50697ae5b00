import { useEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from './announce';
import { playHaptic } from './haptics';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, motion, radii } from './tokens';

interface FieldFrameProps extends ViewProps {
  isFocused?: boolean;
  hasError: boolean;
}

/** The border is a separate layer, so a change of its width does not move the content. */
export function FieldFrame({ isFocused = false, hasError, style, children, ...viewProps }: FieldFrameProps) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.focusRing : colors.borderStrong;
  return (
    <View {...viewProps} style={[styles.frame, { backgroundColor: colors.surfaceRaised }, style]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          { borderWidth: isFocused || hasError ? 2 : 1, borderColor: hasError ? colors.error : validBorderColor },
          { transitionProperty: 'borderColor', transitionDuration: motion.durationMs.fast },
        ]}
      />
      {children}
    </View>
  );
}

export function FieldError({ message, align }: { message: string; align?: 'center' }) {
  useAnnouncement(message);
  useEffect(() => playHaptic('warning'), [message]);
  return (
    <Animated.View entering={FadeIn.duration(motion.durationMs.fast)}>
      <Text role="alert" variant="bodySmall" color="error" align={align}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: layout.inputHeight, borderRadius: radii.md },
  border: { borderRadius: radii.md, pointerEvents: 'none' },
});
