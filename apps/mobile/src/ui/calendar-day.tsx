import { StyleSheet } from 'react-native';
import { Diamond } from './diamond';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { layout } from './tokens';

interface CalendarDayProps {
  label: string;
  dayText: string;
  isSelected: boolean;
  isToday: boolean;
  isMarked: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function CalendarDay({ label, dayText, isSelected, isToday, isMarked, disabled, onPress }: CalendarDayProps) {
  return (
    <PressableScale
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={disabled}
      haptic="selection"
      onPress={onPress}
      style={styles.day}
    >
      {isSelected && <Diamond size={layout.minTouchTarget} color="accent" style={styles.highlight} />}
      {!isSelected && isToday && (
        <Diamond size={layout.minTouchTarget} borderColor="borderStrong" style={styles.highlight} />
      )}
      <Text
        weight={isSelected || isMarked ? 'bold' : 'medium'}
        color={isSelected ? 'onAccent' : 'textPrimary'}
        maxScale={1.3}
        style={disabled && styles.disabled}
      >
        {dayText}
      </Text>
      {isMarked && <Diamond size={6} color={isSelected ? 'onAccent' : 'link'} style={styles.marker} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, height: layout.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
  highlight: { position: 'absolute' },
  marker: { position: 'absolute', bottom: 5 },
  disabled: { opacity: 0.35 },
});
