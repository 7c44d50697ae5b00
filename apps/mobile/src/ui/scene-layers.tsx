import { Image } from 'expo-image';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useAnimatedStyle } from 'react-native-reanimated';
import { useReduceMotion } from './reduce-motion';
import type { SceneAssets } from './scene-assets';
import { ScrollOffsetContext } from './screen-scroll-view';
import { useIsScreenVisible } from './screen-visibility';

const PARALLAX_FACTOR = 0.3;

function Layer({ source }: { source: number }) {
  return <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}

interface SceneLayersProps {
  assets: SceneAssets;
  /** Points per viewBox unit. */
  scale: number;
  isAnimated: boolean;
}

export function SceneLayers({ assets: { background, clouds, kite, foreground }, scale, isAnimated }: SceneLayersProps) {
  const hasMotion = !useReduceMotion() && isAnimated;
  const playState = { animationPlayState: useIsScreenVisible() ? 'running' : 'paused' } as const;
  const scrollOffset = use(ScrollOffsetContext);
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hasMotion && scrollOffset ? Math.max(0, scrollOffset.get()) * PARALLAX_FACTOR : 0 }],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, parallaxStyle]}>
        <Layer source={background} />
        <Animated.View style={[StyleSheet.absoluteFill, hasMotion && [animations.clouds, playState]]}>
          <Layer source={clouds} />
        </Animated.View>
        {kite && (
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { transformOrigin: [kite.origin[0] * scale, kite.origin[1] * scale, 0] },
              hasMotion && [animations.kite, playState],
            ]}
          >
            <Layer source={kite.source} />
          </Animated.View>
        )}
      </Animated.View>
      <Layer source={foreground} />
    </>
  );
}

const LOOP = {
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
  animationTimingFunction: 'ease-in-out',
} as const;

const animations = css.create({
  kite: {
    ...LOOP,
    animationDuration: '3s',
    animationName: { from: { transform: [{ rotate: '-4deg' }] }, to: { transform: [{ rotate: '4deg' }] } },
  },
  // The scale keeps the cropped edges of the layer outside the scene while it moves.
  clouds: {
    ...LOOP,
    animationDuration: '20s',
    animationName: {
      from: { transform: [{ translateX: -6 }, { scaleX: 1.04 }] },
      to: { transform: [{ translateX: 6 }, { scaleX: 1.04 }] },
    },
  },
});
