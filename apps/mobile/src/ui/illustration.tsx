import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

export interface Artwork {
  /** An imported .svg file. */
  source: number;
  aspectRatio: number;
}

interface IllustrationProps {
  artwork: Artwork;
  /** With only one of width and height, the other follows artwork.aspectRatio. */
  width?: DimensionValue;
  height?: DimensionValue;
  contentFit?: ImageProps['contentFit'];
  style?: StyleProp<ViewStyle>;
}

/** Decorative. The SVG is an asset outside the JavaScript bundle, and is drawn in one native view. */
export function Illustration({ artwork, width, height, contentFit = 'contain', style }: IllustrationProps) {
  const aspectRatio = width === undefined || height === undefined ? artwork.aspectRatio : undefined;
  return (
    <View aria-hidden style={[styles.frame, { width, height, aspectRatio }, style]}>
      <Image source={artwork.source} accessibilityLabel="" contentFit={contentFit} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
