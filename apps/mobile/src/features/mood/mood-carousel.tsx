import { MOODS, type Mood } from '@wellness/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { playHaptic } from '../../ui/haptics';
import { MoodCharacter } from '../../ui/mood-character';
import { PressableScale } from '../../ui/pressable-scale';
import { layout } from '../../ui/tokens';

const ADJACENT_CHARACTER_SIZE = 68;
/** Longer than that of the edge swipe, which therefore activates first. */
const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 32;

function getAdjacentMood(mood: Mood, offset: -1 | 1): Mood {
  return MOODS.at((MOODS.indexOf(mood) + offset) % MOODS.length) ?? mood;
}

interface MoodChoiceProps {
  mood: Mood;
  onChange: (mood: Mood) => void;
}

function AdjacentMoodButton({ mood, onChange, style }: MoodChoiceProps & { style: ViewStyle }) {
  const { t } = useTranslation(['mood', 'common']);
  return (
    <PressableScale
      label={t('changeMood', { mood: t(`common:moods.${mood}`) })}
      haptic="soft"
      onPress={() => onChange(mood)}
      style={[styles.adjacentMood, style]}
    >
      <MoodCharacter mood={mood} size={ADJACENT_CHARACTER_SIZE} isAnimated={false} />
    </PressableScale>
  );
}

/** Shows children between the moods that are adjacent to mood. A tap or a swipe selects one of them. */
export function MoodCarousel({ mood, onChange, children }: MoodChoiceProps & { children: ReactNode }) {
  const previousMood = getAdjacentMood(mood, -1);
  const nextMood = getAdjacentMood(mood, 1);
  const swipeGesture = usePanGesture({
    testID: 'mood-swipe',
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || Math.abs(translationX) < SWIPE_DISTANCE) return;
      playHaptic('soft');
      onChange(translationX < 0 ? nextMood : previousMood);
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.carousel}>
        {children}
        <AdjacentMoodButton mood={previousMood} onChange={onChange} style={styles.previousMood} />
        <AdjacentMoodButton mood={nextMood} onChange={onChange} style={styles.nextMood} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  carousel: { alignItems: 'center', justifyContent: 'center' },
  adjacentMood: { position: 'absolute', width: layout.minTouchTarget, overflow: 'hidden' },
  previousMood: { left: 0, alignItems: 'flex-end' },
  nextMood: { right: 0 },
});
