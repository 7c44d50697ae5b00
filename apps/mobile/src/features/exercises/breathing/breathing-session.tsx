import { getTimelineDurationMs, listPhaseEndsMs, type BreathingExercise, type BreathPhase } from '@wellness/domain';
import { DeviceMobileSlashIcon } from 'phosphor-react-native/src/icons/DeviceMobileSlash';
import { VibrateIcon } from 'phosphor-react-native/src/icons/Vibrate';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { interpolate, useDerivedValue } from 'react-native-reanimated';
import { useDeviceValue } from '../../../data/values/use-stored-value';
import { defineValue } from '../../../data/values/value-store';
import { IconButton } from '../../../ui/icon-button';
import { Illustration } from '../../../ui/illustration';
import { Column } from '../../../ui/layout';
import { useIsWindowShort } from '../../../ui/progress-screen';
import { useReduceMotion } from '../../../ui/reduce-motion';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { getTypeStyle } from '../../../ui/typography';
import backdropSource from '../artwork/breathing-backdrop.svg';
import { BreathingShape } from '../player/breathing-shape';
import { KiteTrack, useTrackSize } from '../player/kite-track';
import { PlayerControls } from '../player/player-controls';
import type { PlayerProps } from '../player/player-props';
import { useCueHaptics } from '../player/use-cue-haptics';
import { formatRemainingTime } from '../player/use-elapsed-time';
import { useGuidedTimeline } from '../player/use-guided-timeline';
import { useSpokenCue, type Voice } from '../player/use-voice';
import { VoiceButton, VoiceFailureNotice } from '../player/voice-controls';
import { useExerciseText } from '../use-exercise-text';
import { useLocalWrite } from '../use-local-write';
import { PhaseLabels } from './phase-labels';

const VIBRATION_SETTING = defineValue('exercises/isVibrationEnabled', true);
const BACKDROP = { source: backdropSource, aspectRatio: 390 / 844 };
const RESERVED_HEIGHT = { fixed: 212, text: 128 };
const SHAPE_TO_TRACK_RATIO = 0.8;

interface BreathingSessionProps extends PlayerProps<BreathingExercise> {
  cycle: BreathPhase[];
  cycleCount: number;
  voice: Voice;
}

function CueText({ title, hint }: { title: string; hint: string }) {
  const { fontScale, isLargeText, script } = useTheme();
  const isWindowShort = useIsWindowShort();
  // Only some hints wrap with large text, which would move the shape between phases.
  const hintHeight = getTypeStyle('body', script, fontScale).lineHeight * (isLargeText ? 2 : 1);
  return (
    <Column gap="xs">
      <Text role="heading" variant={isWindowShort ? 'display' : 'displayLarge'} align="center">
        {title}
      </Text>
      <Text align="center" style={{ minHeight: hintHeight }}>
        {hint}
      </Text>
    </Column>
  );
}

export function BreathingSession({ exercise, cycle, cycleCount, voice, onComplete }: BreathingSessionProps) {
  const { t } = useTranslation('exercises');
  const getText = useExerciseText(exercise.id);
  const runWrite = useLocalWrite();
  const trackSize = useTrackSize(RESERVED_HEIGHT, voice.hasFailed);
  const isWindowShort = useIsWindowShort();
  const isReduceMotionEnabled = useReduceMotion();
  const [hasVibration, setHasVibration] = useDeviceValue(VIBRATION_SETTING);

  const phases = Array.from({ length: cycleCount }, () => cycle).flat();
  const timeline = useGuidedTimeline(phases, () => onComplete({ durationMs: getTimelineDurationMs(phases) }));
  const { position, isRunning, animatedElapsedMs } = timeline;
  const { action } = position.phase;
  useSpokenCue(isRunning ? t(`cues.${action}.title`) : null, voice);
  useCueHaptics(isRunning && hasVibration ? action : null);

  const phaseCount = cycle.length;
  const phaseIndex = position.index % phaseCount;
  const cycleMs = getTimelineDurationMs(cycle);
  const markerTimesMs = [0, ...listPhaseEndsMs(cycle)];
  const markerFractions = markerTimesMs.map((_, index) => index / phaseCount);
  const kiteFraction = useDerivedValue(() =>
    isReduceMotionEnabled
      ? phaseIndex / phaseCount
      : interpolate(animatedElapsedMs.get() % cycleMs, markerTimesMs, markerFractions),
  );

  return (
    <Screen
      title={isWindowShort ? undefined : getText('title')}
      navigation="close"
      colorScheme="dark"
      backdrop={<Illustration artwork={BACKDROP} width="100%" height="100%" contentFit="cover" />}
      contentStyle={[styles.content, isWindowShort && styles.compactContent]}
      footer={
        <PlayerControls
          isRunning={isRunning}
          onTogglePause={timeline.togglePause}
          leading={<VoiceButton voice={voice} />}
          trailing={
            <IconButton
              icon={hasVibration ? VibrateIcon : DeviceMobileSlashIcon}
              label={t(hasVibration ? 'controls.vibrationOff' : 'controls.vibrationOn')}
              onPress={() => runWrite(() => setHasVibration(!hasVibration))}
            />
          }
          caption={t('breathing.status', {
            round: Math.floor(position.index / phaseCount) + 1,
            roundCount: cycleCount,
            time: formatRemainingTime(timeline.remainingMs),
          })}
        />
      }
    >
      <VoiceFailureNotice voice={voice} />
      <KiteTrack size={trackSize} fraction={kiteFraction} phaseCount={phaseCount}>
        <BreathingShape size={trackSize * SHAPE_TO_TRACK_RATIO} phases={phases} timeline={timeline} />
      </KiteTrack>
      <CueText
        title={t(isRunning ? `cues.${action}.title` : 'controls.paused')}
        hint={t(isRunning ? `cues.${action}.hint` : 'controls.pausedHint')}
      />
      <PhaseLabels cycle={cycle} currentIndex={phaseIndex} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  compactContent: { gap: spacing.md },
});
