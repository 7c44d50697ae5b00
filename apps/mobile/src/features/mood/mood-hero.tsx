import { type Mood } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { cubicBezier } from 'react-native-reanimated';
import { moodColors } from '../../ui/colors';
import { Diamond } from '../../ui/diamond';
import { HeaderRow } from '../../ui/header-row';
import { ContentColumn } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { useIsWindowShort } from '../../ui/progress-screen';
import { useReduceMotion } from '../../ui/reduce-motion';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { motion, radii, spacing } from '../../ui/tokens';
import { MoodCarousel } from './mood-carousel';

/** The character stops growing at this window height. */
const MAX_WINDOW_HEIGHT = 840;
const CHARACTER_WINDOW_FRACTION = 0.21;
const COMPACT_CHARACTER_WINDOW_FRACTION = 0.17;
/** Relative to the character. */
const RING_SCALES = [3.1, 2.2, 1.4];

const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: motion.durationMs.reducedMotionFade,
};

function createScaleAnimation(initialScale: number) {
  return {
    animationName: { from: { transform: [{ scale: initialScale }] }, to: { transform: [{ scale: 1 }] } },
    animationDuration: motion.durationMs.slow,
    animationTimingFunction: cubicBezier(...motion.easing.standard),
  };
}

const CHARACTER_ANIMATION = createScaleAnimation(0.48);
const STILL_IMAGE_ANIMATION = {
  animationName: { from: { opacity: 1 }, '85%': { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: motion.durationMs.slow,
};
const LOOP_ANIMATION = {
  animationName: { from: { opacity: 0 }, '70%': { opacity: 0 }, '85%': { opacity: 1 }, to: { opacity: 1 } },
  animationDuration: motion.durationMs.slow,
};
const BACKGROUND_ANIMATION = createScaleAnimation(0.08);

export function useHeroCharacterSize(isCompact: boolean): number {
  const windowFraction = isCompact ? COMPACT_CHARACTER_WINDOW_FRACTION : CHARACTER_WINDOW_FRACTION;
  return Math.floor(Math.min(MAX_WINDOW_HEIGHT, useWindowDimensions().height) * windowFraction);
}

/** Grows from behind the character until its color fills the hero. */
function MoodBackground({ mood, characterSize }: { mood: Mood; characterSize: number }) {
  const { colorScheme } = useTheme();
  const { width, height } = useWindowDimensions();
  const diameter = 1.5 * Math.max(width, height);
  const { container, fill } = moodColors[mood];
  return (
    <Animated.View
      style={[
        styles.background,
        { width: diameter, height: diameter, backgroundColor: container[colorScheme] },
        useReduceMotion() ? FADE_ANIMATION : BACKGROUND_ANIMATION,
      ]}
    >
      {RING_SCALES.map((scale) => (
        <Diamond key={scale} size={characterSize * scale} color={fill} style={styles.ring} />
      ))}
    </Animated.View>
  );
}

/** A still image grows, then the loop replaces it: a Lottie view that mounts scaled down can keep that resolution. */
function GrowingCharacter(character: { mood: Mood; size: number }) {
  const isReduceMotionEnabled = useReduceMotion();
  return (
    <View>
      {!isReduceMotionEnabled && (
        <Animated.View style={[styles.stillImage, STILL_IMAGE_ANIMATION]}>
          <Animated.View style={CHARACTER_ANIMATION}>
            <MoodCharacter {...character} isAnimated={false} />
          </Animated.View>
        </Animated.View>
      )}
      <Animated.View style={isReduceMotionEnabled ? FADE_ANIMATION : LOOP_ANIMATION}>
        <MoodCharacter {...character} />
      </Animated.View>
    </View>
  );
}

interface MoodHeroProps {
  mood: Mood;
  characterSize: number;
  onChange: (mood: Mood) => void;
}

export function MoodHero({ mood, characterSize, onChange }: MoodHeroProps) {
  const { t } = useTranslation(['mood', 'common']);
  const { colors } = useTheme();
  const isWindowShort = useIsWindowShort();

  return (
    <View style={styles.hero}>
      <HeaderRow />
      <MoodCarousel mood={mood} onChange={onChange}>
        <View key={mood} style={styles.character}>
          <MoodBackground mood={mood} characterSize={characterSize} />
          <GrowingCharacter mood={mood} size={characterSize} />
        </View>
      </MoodCarousel>
      <ContentColumn style={styles.caption}>
        <Text role="heading" aria-live="polite" variant={isWindowShort ? 'display' : 'displayLarge'} align="center">
          {t(`common:moods.${mood}`)}
        </Text>
        <Text variant={isWindowShort ? 'bodySmall' : 'body'} align="center">
          {t(`responses.${mood}`)}
        </Text>
      </ContentColumn>
      <View style={[styles.panelEdge, { backgroundColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
  character: { alignItems: 'center', justifyContent: 'center' },
  background: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    pointerEvents: 'none',
  },
  stillImage: { position: 'absolute', opacity: 0 },
  ring: { position: 'absolute', opacity: 0.09 },
  caption: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  // Only the upper part shows: the form below continues the panel.
  panelEdge: { height: 2 * radii.lg, marginBottom: -radii.lg, borderRadius: radii.lg },
});
