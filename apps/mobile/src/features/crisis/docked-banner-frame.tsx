import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Column } from '../../ui/layout';
import { useOverlayStore } from '../../ui/overlay-store';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

function reserveHeight(bannerHeight: number): void {
  useOverlayStore.setState({ bannerHeight });
}

/** Screens leave the height of children free, so the banner covers nothing. */
export function DockedBannerFrame({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const { isLargeText } = useTheme();

  useEffect(() => () => reserveHeight(0), []);

  return (
    <Column
      style={[{ paddingTop: isLargeText ? spacing.md : spacing.xs }, style]}
      onLayout={(event) => reserveHeight(event.nativeEvent.layout.height + spacing.sm)}
    >
      {children}
    </Column>
  );
}
