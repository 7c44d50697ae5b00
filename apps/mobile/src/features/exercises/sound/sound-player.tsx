import { isStopwatchRunning, MINUTE_MS, type SoundExercise } from '@wellness/domain';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../ui/icon-button';
import { IconLine } from '../../../ui/icon-line';
import { Illustration } from '../../../ui/illustration';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { OptionSheet } from '../../../ui/option-sheet';
import { useIsWindowShort } from '../../../ui/progress-screen';
import { Screen } from '../../../ui/screen';
import { spacing } from '../../../ui/tokens';
import backdropSource from '../artwork/sound-backdrop.svg';
import { CountdownTrack } from '../player/countdown-track';
import { IntroductionView } from '../player/introduction-view';
import { useTrackSize } from '../player/kite-track';
import { MinuteSegments } from '../player/option-segments';
import { PlayerCaption, PlayerControls } from '../player/player-controls';
import type { PlayerProps } from '../player/player-props';
import { useElapsedMs, useOnEnd } from '../player/use-elapsed-time';
import { useExerciseText } from '../use-exercise-text';
import { MixerControls } from './mixer-controls';
import type { SoundMixer } from './sound-mixer';
import { useSoundMixer } from './use-sound-mixer';

const BACKDROP = { source: backdropSource, aspectRatio: 390 / 844 };
const SLEEP_TIMER_MINUTE_OPTIONS = [5, 15, 30, 60];
/** Sounds have no natural end, so closing the player after this long also completes the session. */
const MIN_RECORDED_MS = MINUTE_MS;
const RESERVED_HEIGHT = { fixed: 420, text: 66 };

interface SoundSessionProps extends PlayerProps<SoundExercise> {
  mixer: SoundMixer;
  minutes: number;
  onMinutesChange: (minutes: number) => void;
}

function SoundSession({ exercise, mixer, minutes, onMinutesChange, onComplete }: SoundSessionProps) {
  const { t } = useTranslation(['exercises', 'common']);
  const getText = useExerciseText(exercise.id);
  const trackSize = useTrackSize(RESERVED_HEIGHT);
  const isWindowShort = useIsWindowShort();
  const { mix, stopwatch, endMs, hasFailed } = useStore(mixer.store);
  const elapsedMs = useElapsedMs(stopwatch);
  const [isTimerSheetVisible, setIsTimerSheetVisible] = useState(false);
  const isRunning = isStopwatchRunning(stopwatch);
  const finishSession = () => onComplete({ durationMs: Math.min(elapsedMs, endMs) });
  useOnEnd(elapsedMs >= endMs, finishSession);

  return (
    <Screen
      title={isWindowShort ? undefined : getText('title')}
      navigation="close"
      onBack={elapsedMs >= MIN_RECORDED_MS ? finishSession : undefined}
      colorScheme="dark"
      hasFooterPanel
      contentStyle={styles.content}
      backdrop={<Illustration artwork={BACKDROP} width="100%" height="100%" contentFit="cover" />}
      footer={
        <PlayerControls
          isRunning={isRunning}
          onTogglePause={isRunning ? mixer.pause : mixer.play}
          leading={
            <IconButton icon={TimerIcon} label={t('sound.sleepTimer')} onPress={() => setIsTimerSheetVisible(true)} />
          }
          trailing={<IconButton icon={CheckIcon} label={t('controls.finish')} onPress={finishSession} />}
        />
      }
    >
      <Column gap="xxs" align="center" style={styles.countdown}>
        <CountdownTrack size={trackSize} remainingMs={endMs - elapsedMs} durationMs={endMs} />
        <PlayerCaption>{t(isRunning ? 'sound.untilFade' : 'controls.paused')}</PlayerCaption>
      </Column>
      {hasFailed && (
        <Notice
          kind="error"
          message={t('sound.failed')}
          action={{ label: t('common:actions.retry'), onPress: mixer.play }}
        />
      )}
      <MixerControls mix={mix} onLevelChange={mixer.setLevel} />
      <OptionSheet
        isVisible={isTimerSheetVisible}
        onClose={() => setIsTimerSheetVisible(false)}
        title={t('sound.sleepTimer')}
        options={SLEEP_TIMER_MINUTE_OPTIONS.map((count) => ({ value: count, label: t('minutes', { count }) }))}
        value={minutes}
        onChange={onMinutesChange}
      />
    </Screen>
  );
}

export function SoundPlayer({ exercise, onComplete }: PlayerProps<SoundExercise>) {
  const { t } = useTranslation('exercises');
  const mixer = useSoundMixer(exercise.mix, exercise.minutes * MINUTE_MS);
  const [minutes, setMinutes] = useState(exercise.minutes);
  const [hasStarted, setHasStarted] = useState(false);

  function setSleepTimer(nextMinutes: number) {
    setMinutes(nextMinutes);
    mixer.setSleepTimer(nextMinutes * MINUTE_MS);
  }

  function handleStart() {
    setSleepTimer(minutes);
    mixer.play();
    setHasStarted(true);
  }

  if (hasStarted) {
    return (
      <SoundSession
        exercise={exercise}
        mixer={mixer}
        minutes={minutes}
        onMinutesChange={setSleepTimer}
        onComplete={onComplete}
      />
    );
  }
  return (
    <IntroductionView exercise={{ ...exercise, minutes }} onStart={handleStart}>
      <MinuteSegments
        label={t('sound.sleepTimer')}
        minuteOptions={SLEEP_TIMER_MINUTE_OPTIONS}
        value={minutes}
        onChange={setMinutes}
      />
      <IconLine icon={LockSimpleIcon}>{t('sound.keepsPlaying')}</IconLine>
    </IntroductionView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  countdown: { marginTop: spacing.xs },
});
