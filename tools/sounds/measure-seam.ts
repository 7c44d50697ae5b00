import { calculateRms, SAMPLE_RATE, type Signal } from './signal.ts';

interface SeamMeasurement {
  /** The container's duration minus the decoded length. Any other value than 0 is a gap or a cut. */
  paddingSampleCount: number;
  /** The step from the last sample to the first, divided by the RMS step between neighboring samples. */
  stepRatio: number;
}

export function measureSeam({
  signal,
  containerSeconds,
}: {
  signal: Signal;
  containerSeconds: number;
}): SeamMeasurement {
  const steps = signal.map((sample, index) => sample - (signal.at(index - 1) ?? 0));
  return {
    paddingSampleCount: Math.round(containerSeconds * SAMPLE_RATE) - signal.length,
    stepRatio: Math.abs(steps[0] ?? 0) / calculateRms(steps),
  };
}
