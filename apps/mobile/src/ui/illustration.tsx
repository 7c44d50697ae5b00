import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

export interface Artwork {
  /** An imported .svg file. */
  source: number;
  /** Replaces source in dark mode. */
  darkSource?: number;
  aspectRatio: number;
}

interface IllustrationProps {
  artwork: Artwork;
  /** With only one of width and height, the other follows artwork.aspectRatio. */
  width?: DimensionValue;
  height?: DimensionValue;
  contentFit?: ImageProps['contentFit'];
  contentPosition?: ImageProps['contentPosition'];
  style?: StyleProp<ViewStyle>;
}

/** Decorative. The SVG is an asset outside the JavaScript bundle, and is drawn in one native view. */
export function Illustration({
  artwork,
  width,
  height,
  contentFit = 'contain',
  contentPosition,
  style,
}: IllustrationProps) {
  const { colorScheme } = useTheme();
  const source = colorScheme === 'dark' ? (artwork.darkSource ?? artwork.source) : artwork.source;
  const aspectRatio = width === undefined || height === undefined ? artwork.aspectRatio : undefined;
  return (
    <View aria-hidden style={[styles.frame, { width, height, aspectRatio }, style]}>
      <Image
        source={source}
        accessibilityLabel=""
        contentFit={contentFit}
        contentPosition={contentPosition}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
