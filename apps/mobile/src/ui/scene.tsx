import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SCENE_ASSETS, SCENE_WIDTH, type SceneName } from './scene-assets';
import { SceneLayers } from './scene-layers';
import { ThemeOverride, useTheme } from './theme';

const SKY_GRADIENT_LOCATIONS = [0, 0.25, 0.5, 0.75] as const;
/** In viewBox units, from the bottom edge to the top of the hills. */
const FOREGROUND_HEIGHT = 106;
const CONTENT_EDGE_HEIGHT = 20;
const CONTENT_EDGE_PATH = 'M0 5Q100 19 200 11T390 3V20H0Z';

interface SceneProps {
  name: SceneName;
  /** Crops or extends the sky. By default the scene keeps its aspect ratio and grows with children. */
  height?: number;
  /** Ends the scene with a curve in the theme background. */
  hasContentEdge?: boolean;
  isAnimated?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the sky, in the color scheme that contrasts with it. */
  children?: ReactNode;
}

export function Scene({ name, height, hasContentEdge = true, isAnimated = true, style, children }: SceneProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const assets = SCENE_ASSETS[name];
  const scale = width / SCENE_WIDTH;
  const artworkHeight = assets.height * scale;

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[
        styles.scene,
        height === undefined ? { minHeight: artworkHeight, paddingBottom: FOREGROUND_HEIGHT * scale } : { height },
        style,
      ]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.artwork]}>
        <LinearGradient
          colors={assets.skyGradient}
          locations={SKY_GRADIENT_LOCATIONS}
          style={[styles.bottomAligned, { height: '100%', minHeight: artworkHeight }]}
        />
        <View style={[styles.bottomAligned, { height: artworkHeight }]}>
          <SceneLayers assets={assets} scale={scale} isAnimated={isAnimated} />
        </View>
        {hasContentEdge && (
          <Svg
            width="100%"
            height={CONTENT_EDGE_HEIGHT * scale}
            viewBox={`0 0 ${SCENE_WIDTH} ${CONTENT_EDGE_HEIGHT}`}
            preserveAspectRatio="none"
            style={styles.contentEdge}
          >
            <Path d={CONTENT_EDGE_PATH} fill={colors.background} />
          </Svg>
        )}
      </View>
      <ThemeOverride colorScheme={name === 'night' ? 'dark' : 'light'}>{children}</ThemeOverride>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  artwork: { pointerEvents: 'none' },
  bottomAligned: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // The overlap hides the seam that a fractional height leaves.
  contentEdge: { position: 'absolute', bottom: -1 },
});
