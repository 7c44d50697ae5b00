import { StyleSheet, View } from 'react-native';
import { createAccessibleName } from '../../ui/accessible-name';
import { ChoiceMark } from '../../ui/choice';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { shapes, spacing } from '../../ui/tokens';

interface PlanCardProps {
  name: string;
  price?: string;
  detail: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** Young Serif has no rupee sign, so the currency is set in the interface font. */
function Price({ price }: { price: string }) {
  const [, prefix, amount, suffix] = /^(\D*)(.*?)(\D*)$/.exec(price) ?? [];
  return (
    <Text variant="title" weight="semibold">
      {prefix}
      <Text variant="title">{amount}</Text>
      {suffix}
    </Text>
  );
}

export function PlanCard({ name, price, detail, isSelected, onSelect }: PlanCardProps) {
  const { colors, isLargeText } = useTheme();
  const isMarkCentered = price === undefined && !isLargeText;
  return (
    <PressableScale
      role="radio"
      label={createAccessibleName(name, price, detail)}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onSelect}
      style={[
        styles.card,
        isSelected
          ? { backgroundColor: colors.surfaceRaised, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.surface },
      ]}
    >
      <Text variant="label" style={styles.besideMark}>
        {name}
      </Text>
      {price !== undefined && <Price price={price} />}
      <Text variant="caption" color="textSecondary" style={price === undefined && styles.besideMark}>
        {detail}
      </Text>
      <View style={[styles.mark, isMarkCentered && styles.centeredMark]}>
        <ChoiceMark isSelected={isSelected} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shapes.card,
    flexGrow: 1,
    gap: spacing.xxs,
    borderWidth: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  besideMark: { marginRight: spacing.xxxl },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  centeredMark: { bottom: spacing.sm, justifyContent: 'center' },
});
