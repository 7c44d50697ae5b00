import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayStore } from './overlay-store';
import { layout, spacing } from './tokens';

/** The row below the top inset. It leaves the areas of the root help button and banner free. */
export function HeaderRow({ children }: { children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const helpButtonWidth = useOverlayStore((state) => state.helpButtonWidth);
  const marginBottom = useOverlayStore((state) => state.bannerHeight);
  const marginRight = insets.right + layout.helpButton.right + helpButtonWidth + spacing.sm;
  return (
    <View
      style={[
        styles.row,
        { marginTop: insets.top, marginLeft: insets.left + layout.screenPadding, marginRight, marginBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: layout.headerHeight,
    pointerEvents: 'box-none',
  },
});
