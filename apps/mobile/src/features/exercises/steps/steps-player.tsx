import {
  createSenseSteps,
  GROUNDING_SENSES,
  isTimedStep,
  type GroundingSense,
  type GuidedStep,
  type StepsExercise,
} from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChipGroup } from '../../../ui/chip';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { IntroductionView } from '../player/introduction-view';
import type { PlayerProps } from '../player/player-props';
import { useActiveDuration } from '../player/use-active-duration';
import { useVoice, type Voice } from '../player/use-voice';
import { VoiceSwitch } from '../player/voice-controls';
import { InteractiveStepView } from './interactive-step-view';
import { TimedStepView } from './timed-step-view';

interface StepSequenceProps extends PlayerProps<StepsExercise> {
  steps: readonly GuidedStep[];
  voice: Voice;
}

function StepSequence({ exercise, steps, voice, onComplete }: StepSequenceProps) {
  const getDurationMs = useActiveDuration();
  const [stepIndex, setStepIndex] = useState(0);
  const [firstRating, setFirstRating] = useState<number>();
  const step = steps[stepIndex];
  if (step === undefined) throw new RangeError(`No step at stepIndex=${stepIndex}`);

  function handleNext() {
    if (stepIndex + 1 < steps.length) setStepIndex(stepIndex + 1);
    else onComplete({ durationMs: getDurationMs() });
  }

  const stepProps = { exercise, voice, progress: { step: stepIndex + 1, stepCount: steps.length }, onNext: handleNext };
  if (isTimedStep(step)) return <TimedStepView key={stepIndex} {...stepProps} step={step} />;
  return (
    <InteractiveStepView {...stepProps} step={step} firstRating={firstRating} onFirstRatingChange={setFirstRating} />
  );
}

/** Reads no account data, because the crisis screen offers it to people who are signed out. */
export function StepsPlayer({ exercise, onComplete }: PlayerProps<StepsExercise>) {
  const { t } = useTranslation('exercises');
  const voice = useVoice(exercise);
  const [senses, setSenses] = useState<readonly GroundingSense[]>(GROUNDING_SENSES);
  const [hasStarted, setHasStarted] = useState(false);

  if (hasStarted) {
    const steps = exercise.hasSenseChoice ? createSenseSteps(senses) : exercise.steps;
    return <StepSequence exercise={exercise} steps={steps} voice={voice} onComplete={onComplete} />;
  }

  return (
    <IntroductionView exercise={exercise} canStart={senses.length > 0} onStart={() => setHasStarted(true)}>
      {exercise.hasSenseChoice && (
        <Column gap="xs">
          <Text variant="label">{t('steps.sensesLabel')}</Text>
          <MultiChipGroup
            label={t('steps.sensesLabel')}
            options={GROUNDING_SENSES.map((value) => ({ value, label: t(`steps.senses.${value}`) }))}
            values={senses}
            onChange={setSenses}
          />
          {senses.length === 0 && <Notice isAnnounced message={t('steps.sensesEmpty')} />}
        </Column>
      )}
      <VoiceSwitch voice={voice} />
    </IntroductionView>
  );
}
