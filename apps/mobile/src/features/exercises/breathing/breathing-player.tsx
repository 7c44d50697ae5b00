import {
  BREATHING_PACES,
  countBreathingCycles,
  createBreathingCycle,
  type BreathingExercise,
  type BreathingOptions,
} from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccountValue } from '../../../data/values/use-stored-value';
import { defineValue } from '../../../data/values/value-store';
import { Switch } from '../../../ui/switch';
import { useTheme } from '../../../ui/theme';
import { useIsNarrowWindow } from '../../../ui/use-is-narrow-window';
import { IntroductionView } from '../player/introduction-view';
import { LabelledSegments, MinuteSegments } from '../player/option-segments';
import type { PlayerProps } from '../player/player-props';
import { useVoice } from '../player/use-voice';
import { VoiceSwitch } from '../player/voice-controls';
import { useLocalWrite } from '../use-local-write';
import { BreathingSession } from './breathing-session';

const MINUTE_OPTIONS = [1, 3, 5];
/** An account value, because skipping holds can imply a health condition. */
const OPTIONS_SETTING = defineValue<BreathingOptions>('exercises/breathingOptions', { pace: 'steady', hasHolds: true });

export function BreathingPlayer({ exercise, onComplete }: PlayerProps<BreathingExercise>) {
  const { t } = useTranslation('exercises');
  const voice = useVoice(exercise);
  const runWrite = useLocalWrite();
  const [options, setOptions] = useAccountValue(OPTIONS_SETTING);
  const [minutes, setMinutes] = useState(exercise.minutes);
  const [hasStarted, setHasStarted] = useState(false);
  const { fontScale, script } = useTheme();
  const isLabelInline = !useIsNarrowWindow() && script === 'latin' && fontScale <= 1;
  const updateOptions = (change: Partial<BreathingOptions>) => runWrite(() => setOptions({ ...options, ...change }));

  if (hasStarted) {
    const cycle = createBreathingCycle(exercise.pattern, options);
    const cycleCount = countBreathingCycles(cycle, minutes, exercise.fixedCycleCount);
    return (
      <BreathingSession
        exercise={exercise}
        cycle={cycle}
        cycleCount={cycleCount}
        voice={voice}
        onComplete={onComplete}
      />
    );
  }

  return (
    <IntroductionView exercise={{ ...exercise, minutes }} onStart={() => setHasStarted(true)}>
      <View>
        <VoiceSwitch voice={voice} />
        {exercise.pattern.some(({ action }) => action === 'hold') && (
          <Switch
            label={t('breathing.noHolds')}
            description={t('breathing.noHoldsDescription')}
            value={!options.hasHolds}
            onChange={(skipsHolds) => updateOptions({ hasHolds: !skipsHolds })}
          />
        )}
      </View>
      {exercise.fixedCycleCount === undefined && (
        <MinuteSegments
          label={t('breathing.length')}
          isLabelInline={isLabelInline}
          hasEqualWidths
          minuteOptions={MINUTE_OPTIONS}
          value={minutes}
          onChange={setMinutes}
        />
      )}
      <LabelledSegments
        label={t('breathing.pace')}
        isLabelInline={isLabelInline}
        hasEqualWidths
        options={BREATHING_PACES.map((value) => ({ value, label: t(`breathing.paces.${value}`) }))}
        value={options.pace}
        onChange={(pace) => updateOptions({ pace })}
      />
    </IntroductionView>
  );
}
