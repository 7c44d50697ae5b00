import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { resolveColor, type Color } from '../../ui/colors';
import type { Icon } from '../../ui/icon';
import { PressableScale } from '../../ui/pressable-scale';
import { SelectionDiamond } from '../../ui/selection-diamond';
import { useTheme } from '../../ui/theme';
import { layout, radii, shadows, spacing } from '../../ui/tokens';

const TOOLBAR_HEIGHT = 52;
const TOOLBAR_PADDING = spacing.xs;

export function countFittingToolbarItems(availableWidth: number): number {
  return Math.floor((availableWidth - 2 * TOOLBAR_PADDING) / layout.minTouchTarget);
}

interface ToolbarProps {
  /** The accessible name. */
  label: string;
  color: Color;
  children: ReactNode;
}

/** A floating row of tools. It scrolls on a screen too narrow for all of them. */
export function Toolbar({ label, color, children }: ToolbarProps) {
  const backgroundColor = resolveColor(color, useTheme().colors);
  return (
    <View role="toolbar" aria-label={label} style={[styles.toolbar, { backgroundColor }]}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.items}
      >
        {children}
      </ScrollView>
    </View>
  );
}

type ToolbarItemProps = ComponentProps<typeof PressableScale>;

export function ToolbarItem(props: ToolbarItemProps) {
  return <PressableScale haptic="selection" {...props} style={styles.item} />;
}

interface ToolbarButtonProps extends ToolbarItemProps {
  icon: Icon;
  isSelected?: boolean;
}

export function ToolbarButton({ icon: ToolIcon, isSelected = false, ...itemProps }: ToolbarButtonProps) {
  const { colors } = useTheme();
  return (
    <ToolbarItem {...itemProps}>
      <View style={itemProps.disabled && styles.disabled}>
        <SelectionDiamond size={40} isSelected={isSelected}>
          <ToolIcon size={22} color={isSelected ? colors.onAccent : colors.textPrimary} />
        </SelectionDiamond>
      </View>
    </ToolbarItem>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...shadows.paper,
    alignSelf: 'center',
    maxWidth: '100%',
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: TOOLBAR_PADDING,
    borderRadius: radii.full,
  },
  items: { borderRadius: radii.full },
  item: { width: layout.minTouchTarget, height: TOOLBAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
