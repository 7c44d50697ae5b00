import type { BreathAction } from '@wellness/domain';
import { useEffect } from 'react';
import { playHaptic, type Haptic } from '../../../ui/haptics';

type Cue = BreathAction | 'tense' | 'release';

interface HapticPattern {
  haptic: Haptic;
  delaysMs: number[];
}

// The patterns differ in rhythm as well as strength, because a simple motor plays every strength alike.
const QUICK_PULSES: HapticPattern = { haptic: 'light', delaysMs: [0, 130, 260] };
const SLOW_PULSES: HapticPattern = { haptic: 'soft', delaysMs: [0, 600] };

const PATTERN_BY_CUE: Record<Cue, HapticPattern> = {
  inhale: QUICK_PULSES,
  topUp: QUICK_PULSES,
  tense: QUICK_PULSES,
  hold: { haptic: 'selection', delaysMs: [0] },
  exhale: SLOW_PULSES,
  hum: SLOW_PULSES,
  release: SLOW_PULSES,
};

/** Plays the pattern of cue whenever it changes. */
export function useCueHaptics(cue: Cue | null): void {
  useEffect(() => {
    if (cue === null) return;
    const { haptic, delaysMs } = PATTERN_BY_CUE[cue];
    const timers = delaysMs.map((delayMs) => setTimeout(() => playHaptic(haptic), delayMs));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [cue]);
}
