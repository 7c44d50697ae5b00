import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { createAccessibleName } from './accessible-name';
import type { Tint } from './colors';
import type { Icon } from './icon';
import { ListRow } from './list-row';
import { PressableScale } from './pressable-scale';
import { useTheme } from './theme';
import { motion, radii } from './tokens';

const THUMB_TRANSLATION = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: Icon;
  tint?: Tint;
  disabled?: boolean;
}

/** A list row that is one touch target. */
export function Switch({ label, value, onChange, description, icon, tint, disabled = false }: SwitchProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRANSLATION : 0, motion.spring.press) }],
  }));

  const track = (
    <View
      style={[
        styles.track,
        value ? { backgroundColor: colors.primary, borderColor: colors.primary } : { borderColor: colors.borderStrong },
        disabled && styles.disabled,
      ]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.borderStrong }, thumbStyle]}
      >
        {value && <CheckIcon size={14} weight="bold" color={colors.primary} />}
      </Animated.View>
    </View>
  );

  return (
    <PressableScale
      role="switch"
      label={createAccessibleName(label, description)}
      aria-checked={value}
      disabled={disabled}
      haptic="selection"
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} description={description} icon={icon} tint={tint} disabled={disabled} trailing={track} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: radii.full },
  thumb: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: 0.4 },
});
