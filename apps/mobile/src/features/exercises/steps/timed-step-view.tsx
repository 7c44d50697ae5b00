import { getTimelineDurationMs, listStepPhases, type TimedStep } from '@wellness/domain';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { IconButton } from '../../../ui/icon-button';
import { Illustration } from '../../../ui/illustration';
import { Column } from '../../../ui/layout';
import { useIsWindowShort } from '../../../ui/progress-screen';
import { useReduceMotion } from '../../../ui/reduce-motion';
import { Text } from '../../../ui/text';
import { getExerciseArtwork } from '../exercise-artwork';
import { BreathingShape } from '../player/breathing-shape';
import { KiteTrack, useTrackSize } from '../player/kite-track';
import { PlayerControls } from '../player/player-controls';
import { TintedPlayerScreen } from '../player/tinted-player-screen';
import { useCueHaptics } from '../player/use-cue-haptics';
import { formatRemainingTime } from '../player/use-elapsed-time';
import { useGuidedTimeline } from '../player/use-guided-timeline';
import { useSpokenCue } from '../player/use-voice';
import { VoiceButton, VoiceFailureNotice } from '../player/voice-controls';
import { useExerciseText } from '../use-exercise-text';
import type { StepProps } from './step-props';

const RESERVED_HEIGHT = { fixed: 320, text: 120 };
/** In a short window the kite line is in the header. */
const COMPACT_RESERVED_HEIGHT = { fixed: 220, text: 140 };
const SHAPE_TO_TRACK_RATIO = 0.8;
const ARTWORK_TO_TRACK_RATIO = 0.6;

export function TimedStepView({ exercise, step, progress, voice, onNext }: StepProps<TimedStep>) {
  const { t } = useTranslation('exercises');
  const getText = useExerciseText(exercise.id);
  const trackSize = useTrackSize(useIsWindowShort() ? COMPACT_RESERVED_HEIGHT : RESERVED_HEIGHT, voice.hasFailed);
  const isReduceMotionEnabled = useReduceMotion();
  const phases = listStepPhases(step);
  const timeline = useGuidedTimeline(phases, onNext, { continuesWhenHidden: step.continuesWhenHidden });
  const { position, remainingMs, isRunning, animatedElapsedMs } = timeline;
  const durationMs = getTimelineDurationMs(phases);
  const kiteFraction = useDerivedValue(() =>
    isReduceMotionEnabled ? 1 - remainingMs / durationMs : animatedElapsedMs.get() / durationMs,
  );

  const { cue } = position.phase;
  const isLine = typeof cue === 'number';
  const title = isLine ? getText(`steps.${step.id}.title`) : t(`cues.${cue}.title`);
  const caption = isLine ? getText(`steps.${step.id}.lines.${cue}`) : t(`cues.${cue}.hint`);
  const spokenText = isLine ? caption : title;
  useSpokenCue(isRunning ? spokenText : null, voice);
  useCueHaptics(isRunning && !isLine ? cue : null);

  return (
    <TintedPlayerScreen
      exercise={exercise}
      progress={progress}
      hasArtwork={false}
      footer={
        <PlayerControls
          isRunning={isRunning}
          onTogglePause={timeline.togglePause}
          leading={<VoiceButton voice={voice} />}
          trailing={<IconButton icon={SkipForwardIcon} label={t('controls.skip')} onPress={onNext} />}
          caption={t('steps.timeLeft', { time: formatRemainingTime(remainingMs) })}
        />
      }
    >
      <VoiceFailureNotice voice={voice} />
      <Column style={styles.captions}>
        <Text role="heading" variant="display" align="center">
          {isRunning ? title : t('controls.paused')}
        </Text>
        <Text align="center">{caption}</Text>
      </Column>
      <Column align="center" justify="center" style={styles.content}>
        <KiteTrack size={trackSize} fraction={kiteFraction}>
          {step.kind === 'narration' ? (
            <Illustration
              artwork={getExerciseArtwork(exercise)}
              width={trackSize * ARTWORK_TO_TRACK_RATIO}
              style={styles.artwork}
            />
          ) : (
            <BreathingShape size={trackSize * SHAPE_TO_TRACK_RATIO} phases={phases} timeline={timeline} />
          )}
        </KiteTrack>
      </Column>
    </TintedPlayerScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  artwork: { marginBottom: '12%' },
  // Reserves three lines, so that the track does not move when the caption changes.
  captions: { minHeight: 120 },
});
