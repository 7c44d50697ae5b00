import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useAnnouncement } from '../../../ui/announce';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { artworkColors } from '../../../ui/colors';
import { Illustration } from '../../../ui/illustration';
import { Column } from '../../../ui/layout';
import { useIsWindowShort } from '../../../ui/progress-screen';
import { useReduceMotion } from '../../../ui/reduce-motion';
import { spacing } from '../../../ui/tokens';
import streamSource from '../artwork/stream-scene.svg';
import { PlayerCaption } from '../player/player-controls';

const STREAM = { source: streamSource, aspectRatio: 350 / 260 };
const COMPACT_STREAM_HEIGHT = 150;
const LEAF_COLORS = [artworkColors.marigold, artworkColors.coral, artworkColors.pink];
const LEAF_WIDTH = 76;
const DRIFT_DURATION_MS = 9000;
const MAX_VISIBLE_LEAF_COUNT = 12;

function DriftingLeaf({ index, streamWidth }: { index: number; streamWidth: number }) {
  const isReduceMotionEnabled = useReduceMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DRIFT_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [progress]);

  const driftStyle = useAnimatedStyle(() => {
    // With Reduce Motion the leaf stays at one point of its path and only fades.
    const fraction = isReduceMotionEnabled ? 0.1 + 0.28 * (index % 3) : progress.get();
    const swayAngle = 2 * Math.PI * fraction + index;
    return {
      opacity: interpolate(progress.get(), [0, 0.02, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: fraction * streamWidth },
        { translateY: 22 * Math.sin(swayAngle) },
        { rotate: `${24 * Math.cos(swayAngle)}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.leaf, driftStyle]}>
      <Svg width={LEAF_WIDTH} height={LEAF_WIDTH / 2} viewBox="0 0 64 32">
        <Path d="M8 16C20-2 46 0 63 16 46 32 20 34 8 16Z" fill={LEAF_COLORS[index % LEAF_COLORS.length]} />
        <Path
          d="M2 16H48M30 9L22 16L30 23M41 11L35 16L41 21"
          fill="none"
          stroke={artworkColors.darkGreen}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}

export function LeafStream() {
  const { t } = useTranslation('exercises');
  const isWindowShort = useIsWindowShort();
  const [streamWidth, setStreamWidth] = useState(0);
  const [leafCount, setLeafCount] = useState(0);
  const leafIndexes = Array.from({ length: leafCount }, (_, index) => index).slice(-MAX_VISIBLE_LEAF_COUNT);
  const countText = leafCount === 0 ? null : t('steps.leafCount', { count: leafCount });
  useAnnouncement(countText);

  return (
    <Card color="surfaceRaised" style={styles.card}>
      <View aria-hidden onLayout={(event) => setStreamWidth(event.nativeEvent.layout.width)} style={styles.stream}>
        <Illustration
          artwork={STREAM}
          width="100%"
          height={isWindowShort ? COMPACT_STREAM_HEIGHT : undefined}
          contentFit="cover"
        />
        {leafIndexes.map((index) => (
          <DriftingLeaf key={index} index={index} streamWidth={streamWidth} />
        ))}
      </View>
      <Column style={styles.controls}>
        <Button
          variant="secondary"
          icon={LeafIcon}
          label={t('steps.releaseLeaf')}
          onPress={() => setLeafCount(leafCount + 1)}
        />
        <PlayerCaption>{countText ?? t('steps.noLeaves')}</PlayerCaption>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  stream: { justifyContent: 'center' },
  leaf: { position: 'absolute', left: 0 },
  controls: { padding: spacing.lg },
});
