import {
  FOCUS_BREAK_MINUTES,
  getTimelineDurationMs,
  getTimelinePosition,
  isStopwatchRunning,
  listFocusPhases,
  skipFocusPhase,
  toggleStopwatch,
  type FocusTimer,
  type TimerExercise,
} from '@wellness/domain';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/services-context';
import { useAnnouncement } from '../../../ui/announce';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Column } from '../../../ui/layout';
import { navigateBack } from '../../../ui/navigate-back';
import { useIsScreenVisible } from '../../../ui/screen-visibility';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { CountdownTrack } from '../player/countdown-track';
import { useTrackSize } from '../player/kite-track';
import { NotificationNotice } from '../player/notification-notice';
import { PlayerControls } from '../player/player-controls';
import { TintedPlayerScreen } from '../player/tinted-player-screen';
import { useElapsedMs, useOnEnd } from '../player/use-elapsed-time';
import type { NotificationFailure } from '../player/use-exercise-notifications';
import { FocusSoundButton } from './focus-sound-button';
import type { StoredTimer } from './stored-timer';

const RESERVED_HEIGHT = { fixed: 210, text: 86 };
const RESERVED_HEIGHT_WITH_NOTICE = { fixed: 290, text: 170 };

interface TimerSessionProps {
  exercise: TimerExercise;
  timer: StoredTimer;
  notificationFailure: NotificationFailure;
  onChange: (change: Partial<FocusTimer>) => void;
  onFinish: () => void;
}

export function TimerSession({ exercise, timer, notificationFailure, onChange, onFinish }: TimerSessionProps) {
  const { t } = useTranslation('exercises');
  const { clock } = useServices();
  const trackSize = useTrackSize(notificationFailure === null ? RESERVED_HEIGHT : RESERVED_HEIGHT_WITH_NOTICE);
  const elapsedMs = useElapsedMs(timer.stopwatch);
  const [isLeaveSheetVisible, setIsLeaveSheetVisible] = useState(false);

  const phases = listFocusPhases(timer);
  const totalRemainingMs = getTimelineDurationMs(phases) - elapsedMs;
  const { phase, remainingMs } = getTimelinePosition(phases, elapsedMs);
  const isRunning = isStopwatchRunning(timer.stopwatch);
  const isBreak = phase.kind === 'break';
  const phaseTitle = isBreak
    ? t('timer.break')
    : t('timer.round', { round: phase.round, roundCount: timer.roundCount });
  const detail = isBreak ? t('timer.breakHint') : timer.subject;
  useAnnouncement(useIsScreenVisible() ? phaseTitle : null);
  useOnEnd(totalRemainingMs <= 0, onFinish);

  function getNextPhaseText(): string {
    if (isBreak) return t('timer.nextRound', { round: phase.round + 1 });
    return phase.round === timer.roundCount
      ? t('timer.nextEnd')
      : t('timer.nextBreak', { minutes: FOCUS_BREAK_MINUTES });
  }

  function leaveRunning() {
    setIsLeaveSheetVisible(false);
    navigateBack();
  }

  return (
    <TintedPlayerScreen
      exercise={exercise}
      onClose={() => setIsLeaveSheetVisible(true)}
      footer={
        <PlayerControls
          isRunning={isRunning}
          onTogglePause={() => onChange({ stopwatch: toggleStopwatch(timer.stopwatch, clock.getCurrentTime()) })}
          leading={<FocusSoundButton remainingMs={totalRemainingMs} />}
          trailing={
            <IconButton
              icon={SkipForwardIcon}
              label={t('controls.skip')}
              onPress={() => onChange(skipFocusPhase(timer, clock.getCurrentTime()))}
            />
          }
          caption={getNextPhaseText()}
        />
      }
    >
      <Column gap="xs" align="center">
        <CountdownTrack size={trackSize} remainingMs={remainingMs} durationMs={phase.durationMs} />
        <Text role="heading" variant="title" align="center">
          {isRunning ? phaseTitle : t('controls.paused')}
        </Text>
        {detail !== '' && <Text align="center">{detail}</Text>}
      </Column>
      <NotificationNotice failure={notificationFailure} />
      <Sheet
        isVisible={isLeaveSheetVisible}
        onClose={() => setIsLeaveSheetVisible(false)}
        title={t('timer.leaveTitle')}
        message={t('timer.leaveMessage')}
        footer={
          <>
            <Button label={t('timer.keep')} onPress={leaveRunning} />
            <Button variant="secondary" label={t('timer.finish')} onPress={onFinish} />
          </>
        }
      />
    </TintedPlayerScreen>
  );
}
