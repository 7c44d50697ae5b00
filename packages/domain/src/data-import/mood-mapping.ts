import { MOODS, type Mood } from '../mood/index.ts';
import type { ImportEntry } from './import-entry.ts';

/** By the other app's mood label. An entry whose label maps to null becomes a journal page. */
export type ImportMoodMapping = ReadonlyMap<string, Mood | null>;

/** Daylio's default labels in English, German, Italian and French. */
const DEFAULT_LABELS_BY_MOOD: Partial<Record<Mood, string[]>> = {
  happy: ['rad', 'super', 'alla grande'],
  calm: ['good', 'gut', 'bene', 'bien'],
  okay: ['meh', 'ok', 'così così', 'mouais'],
  sad: ['bad', 'awful', 'schlecht', 'lausig', 'male', 'malissimo', 'mauvais', 'horrible'],
};

function suggestMood(moodLabel: string): Mood | null {
  const label = moodLabel.toLowerCase();
  return MOODS.find((mood) => mood === label || DEFAULT_LABELS_BY_MOOD[mood]?.includes(label)) ?? null;
}

/** Most frequent first. */
export function countImportMoodLabels(entries: readonly ImportEntry[]): { label: string; count: number }[] {
  const countByLabel = new Map<string, number>();
  for (const { moodLabel } of entries) {
    if (moodLabel !== '') countByLabel.set(moodLabel, (countByLabel.get(moodLabel) ?? 0) + 1);
  }
  return Array.from(countByLabel, ([label, count]) => ({ label, count })).sort(
    (first, second) => second.count - first.count,
  );
}

export function suggestImportMoodMapping(entries: readonly ImportEntry[]): ImportMoodMapping {
  return new Map(countImportMoodLabels(entries).map(({ label }) => [label, suggestMood(label)]));
}
