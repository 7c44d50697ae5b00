import {
  countGraphemes,
  getFocusResult,
  listFocusTransitions,
  resumeStopwatch,
  ZERO_STOPWATCH,
  type TimerExercise,
} from '@wellness/domain';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/services-context';
import { useOnForeground } from '../../../data/use-on-foreground';
import { useAccountValue } from '../../../data/values/use-stored-value';
import { useFormatters } from '../../../i18n/use-formatters';
import { IconLine } from '../../../ui/icon-line';
import { TextField } from '../../../ui/text-field';
import { IntroductionView } from '../player/introduction-view';
import { LabelledSegments, MinuteSegments } from '../player/option-segments';
import type { PlayerProps } from '../player/player-props';
import { useExerciseNotifications } from '../player/use-exercise-notifications';
import { useLocalWrite } from '../use-local-write';
import { defineTimerValue, SUBJECT_MAX_GRAPHEME_COUNT, type StoredTimer } from './stored-timer';
import { TimerSession } from './timer-session';

/** The running timer is a stored value, so it survives leaving the screen and restarting the app. */
export function TimerPlayer({ exercise, onComplete }: PlayerProps<TimerExercise>) {
  const { t } = useTranslation('exercises');
  const { formatNumber } = useFormatters();
  const { clock } = useServices();
  const runWrite = useLocalWrite();
  const { replaceNotifications, notificationFailure } = useExerciseNotifications(exercise.id);
  const [timer, setTimer, removeTimer] = useAccountValue(defineTimerValue(exercise.id));
  const [subject, setSubject] = useState('');
  const [focusMinutes, setFocusMinutes] = useState(exercise.minutes);
  const [roundCount, setRoundCount] = useState(exercise.maxRoundCount);
  const isSubjectTooLong = countGraphemes(subject) > SUBJECT_MAX_GRAPHEME_COUNT;

  useEffect(() => {
    if (timer !== null) replaceNotifications(listFocusTransitions(timer, clock.getCurrentTime()));
  }, [clock, replaceNotifications, timer]);
  // The user may return from the system settings with notifications allowed.
  useOnForeground(() => {
    if (timer !== null && notificationFailure !== null)
      replaceNotifications(listFocusTransitions(timer, clock.getCurrentTime()));
  });

  function startTimer() {
    const stopwatch = resumeStopwatch(ZERO_STOPWATCH, clock.getCurrentTime());
    runWrite(() => setTimer({ subject: subject.trim(), focusMinutes, roundCount, stopwatch, skippedMs: 0 }));
  }

  function finishTimer(finishedTimer: StoredTimer) {
    if (!runWrite(removeTimer)) return;
    replaceNotifications([]);
    onComplete(getFocusResult(finishedTimer, clock.getCurrentTime()));
  }

  if (timer !== null) {
    return (
      <TimerSession
        exercise={exercise}
        timer={timer}
        notificationFailure={notificationFailure}
        onChange={(change) => runWrite(() => setTimer({ ...timer, ...change }))}
        onFinish={() => finishTimer(timer)}
      />
    );
  }

  const roundOptions = Array.from({ length: exercise.maxRoundCount }, (_, index) => ({
    value: index + 1,
    label: formatNumber(index + 1),
  }));
  return (
    <IntroductionView
      exercise={{ ...exercise, minutes: focusMinutes }}
      canStart={!isSubjectTooLong}
      onStart={startTimer}
    >
      <TextField
        label={t('timer.subject')}
        hint={t('timer.subjectHint')}
        value={subject}
        onChangeText={setSubject}
        error={isSubjectTooLong ? t('worksheet.tooLong') : undefined}
      />
      <MinuteSegments
        label={t('timer.length')}
        minuteOptions={exercise.focusMinuteOptions}
        value={focusMinutes}
        onChange={setFocusMinutes}
      />
      {roundOptions.length > 1 && (
        <LabelledSegments
          label={t('timer.rounds')}
          options={roundOptions}
          value={roundCount}
          onChange={setRoundCount}
        />
      )}
      <IconLine icon={LockSimpleIcon}>{t('timer.keepsRunning')}</IconLine>
    </IntroductionView>
  );
}
