export const WAVEFORM_BAR_COUNT = 32;
export const WAVEFORM_MAX_LEVEL = 100;

/** Reduces microphone levels from 0 to 1 to WAVEFORM_BAR_COUNT integers, each the mean of its interval. */
export function summarizeWaveform(levels: readonly number[]): number[] {
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
    const endIndex = Math.max(startIndex + 1, Math.floor(((barIndex + 1) * levels.length) / WAVEFORM_BAR_COUNT));
    const sum = levels.slice(startIndex, endIndex).reduce((total, level) => total + level, 0);
    return Math.round((sum / (endIndex - startIndex)) * WAVEFORM_MAX_LEVEL);
  });
}
