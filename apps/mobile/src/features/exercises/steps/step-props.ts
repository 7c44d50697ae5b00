import type { GuidedStep, StepsExercise } from '@wellness/domain';
import type { Voice } from '../player/use-voice';

export interface StepProps<Step extends GuidedStep> {
  exercise: StepsExercise;
  step: Step;
  progress: { step: number; stepCount: number };
  voice: Voice;
  onNext: () => void;
}
