import { SECOND_MS } from '../time/index.ts';
import type { TimelinePhase } from './timeline.ts';

export const GROUNDING_SENSES = ['see', 'touch', 'hear', 'smell', 'taste'] as const;
export type GroundingSense = (typeof GROUNDING_SENSES)[number];

export type TapSymbol = GroundingSense | 'breath' | 'idea';

/** Waits for the user. */
export type InteractiveStep = { id: string } & (
  | { kind: 'tap'; count: number; symbol: TapSymbol }
  | { kind: 'choice' | 'checklist'; optionIds: readonly string[] }
  | { kind: 'rating' }
  | { kind: 'rangoli' }
  | { kind: 'countdown'; start: number; decrement: number }
  | { kind: 'leaves' }
);

/** Advances by the clock. */
export type TimedStep = {
  id: string;
  /** Set when the step sends the user to another activity, which may be in another app. */
  continuesWhenHidden?: boolean;
} & (
  { kind: 'narration'; seconds: number; lineCount: number } | { kind: 'breaths'; count: number } | { kind: 'muscle' }
);

export type GuidedStep = InteractiveStep | TimedStep;

export interface StepPhase extends TimelinePhase {
  /** A number selects that line of the step's own text, from 1. */
  cue: number | 'inhale' | 'exhale' | 'tense' | 'release';
  endExpansion: number;
}

const INSTRUCTION_MS = 8 * SECOND_MS;
const BREATH_PHASES: StepPhase[] = [
  { cue: 'inhale', durationMs: 4 * SECOND_MS, endExpansion: 1 },
  { cue: 'exhale', durationMs: 6 * SECOND_MS, endExpansion: 0 },
];
const MUSCLE_PHASES: StepPhase[] = [
  { cue: 1, durationMs: INSTRUCTION_MS, endExpansion: 1 },
  { cue: 'tense', durationMs: 6 * SECOND_MS, endExpansion: 0 },
  { cue: 'release', durationMs: 20 * SECOND_MS, endExpansion: 1 },
];

export function isTimedStep(step: GuidedStep): step is TimedStep {
  return step.kind === 'narration' || step.kind === 'breaths' || step.kind === 'muscle';
}

export function listStepPhases(step: TimedStep): StepPhase[] {
  switch (step.kind) {
    case 'muscle':
      return MUSCLE_PHASES;
    case 'breaths':
      return [
        { cue: 1, durationMs: INSTRUCTION_MS, endExpansion: 0 },
        ...Array.from({ length: step.count }, () => BREATH_PHASES).flat(),
      ];
    case 'narration': {
      const durationMs = Math.round(step.seconds / step.lineCount) * SECOND_MS;
      return Array.from({ length: step.lineCount }, (_, index) => ({ cue: index + 1, durationMs, endExpansion: 1 }));
    }
  }
}

/** Always counts from 5 to 1. With fewer than five senses, the chosen ones repeat. */
export function createSenseSteps(senses: readonly GroundingSense[]): GuidedStep[] {
  const orderedSenses = GROUNDING_SENSES.filter((sense) => senses.includes(sense));
  return GROUNDING_SENSES.map((_, index) => {
    const sense = orderedSenses[index % orderedSenses.length];
    if (sense === undefined) throw new RangeError('senses.length must be at least 1, received 0');
    return { id: sense, kind: 'tap', count: GROUNDING_SENSES.length - index, symbol: sense };
  });
}

export const MAX_STRENGTH_RATING = 5;
const STRONG_URGE_RATING = 4;

/** Every outcome except 'eased' offers a helpline. */
export function getUrgeOutcome(firstRating: number | undefined, rating: number): 'eased' | 'present' | 'strong' {
  if (rating >= STRONG_URGE_RATING) return 'strong';
  return firstRating !== undefined && rating < firstRating ? 'eased' : 'present';
}
