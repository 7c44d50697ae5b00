import type { Exercise } from '@wellness/domain';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../ui/illustration';
import { ProgressScreen, useIsWindowShort } from '../../../ui/progress-screen';
import type { ScreenScrollHandle } from '../../../ui/screen-scroll-view';
import { spacing } from '../../../ui/tokens';
import { getExerciseArtwork } from '../exercise-artwork';
import { useExerciseText } from '../use-exercise-text';

const MIN_ARTWORK_HEIGHT = 90;
const MAX_ARTWORK_HEIGHT = 250;

interface TintedPlayerScreenProps {
  exercise: Exercise;
  footer: ReactNode;
  hasArtwork?: boolean;
  /** Draws the kite line, and scrolls to the top when step changes. */
  progress?: { step: number; stepCount: number };
  onClose?: () => void;
  scrollViewRef?: Ref<ScreenScrollHandle>;
  children: ReactNode;
}

/** The artwork stands on the footer panel, in whatever height children leave free. */
export function TintedPlayerScreen({
  exercise,
  footer,
  hasArtwork = true,
  progress,
  onClose,
  scrollViewRef,
  children,
}: TintedPlayerScreenProps) {
  const getText = useExerciseText(exercise.id);
  const [freeHeight, setFreeHeight] = useState(0);
  const isWindowShort = useIsWindowShort();
  return (
    <ProgressScreen
      progress={progress}
      isCompact={isWindowShort}
      title={isWindowShort ? undefined : getText('title')}
      navigation="close"
      onBack={onClose}
      backgroundColor={exercise.category}
      hasFooterPanel
      scrollResetKey={progress?.step}
      scrollViewRef={scrollViewRef}
      footer={footer}
      contentStyle={[hasArtwork && styles.content, isWindowShort && styles.compactContent]}
    >
      {children}
      {hasArtwork && (
        <View onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)} style={styles.freeArea}>
          {freeHeight >= MIN_ARTWORK_HEIGHT && (
            <Illustration
              artwork={getExerciseArtwork(exercise)}
              height={Math.min(freeHeight, MAX_ARTWORK_HEIGHT)}
              style={styles.artwork}
            />
          )}
        </View>
      )}
    </ProgressScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  compactContent: { gap: spacing.md },
  freeArea: { flexGrow: 1 },
  artwork: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
