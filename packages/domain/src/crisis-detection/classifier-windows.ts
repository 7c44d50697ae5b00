import { FEATURE_GROUP_VALUES, type Segment } from './classifier-features.ts';

/** Consecutive segments that are scored together. */
export interface ScoredWindow {
  segments: Segment[];
  /** The factor that makes the scores of short and long windows comparable. */
  scale: number;
  score: number;
}

/** A short sentence is scored with its neighbors, which often explain it: "I'm done. Last exam was today." */
const MIN_WINDOW_WORD_COUNT = 16;
const MAX_WINDOW_WORD_COUNT = 32;
/** Added to a window's word count, so that one word alone does not outweigh a sentence. */
const WORD_COUNT_SMOOTHING = 4;
/** A long text has more windows that can score high by chance. Its score drops by this times the log of their count. */
const LENGTH_PENALTY = 0.8;

export function countWords(segments: readonly Segment[]): number {
  return segments.reduce((sum, { wordCount }) => sum + wordCount, 0);
}

export function scoreSegment({ featureGroups }: Segment, sumWeights: (hashes: number[]) => number): number {
  return featureGroups.reduce((sum, hashes, index) => sum + sumWeights(hashes) * (FEATURE_GROUP_VALUES[index] ?? 0), 0);
}

/** A text scores as its highest window does, so the sentences around a disclosure do not dilute it. */
export function findHighestWindow(
  segments: readonly Segment[],
  sumWeights: (hashes: number[]) => number,
): ScoredWindow {
  const segmentScores = segments.map((segment) => scoreSegment(segment, sumWeights));
  const totalWordCount = countWords(segments);
  const minWordCount = Math.min(MIN_WINDOW_WORD_COUNT, totalWordCount);
  const penalty = LENGTH_PENALTY * Math.log(Math.max(1, totalWordCount / MAX_WINDOW_WORD_COUNT));
  let highestWindow: ScoredWindow = { segments: [], scale: 0, score: -Infinity };
  for (let start = 0; start < segments.length; start += 1) {
    let scoreSum = 0;
    let wordCount = 0;
    // In a long entry the neighbors are often about something else, and must not cancel a lexicon match.
    const isScoredAlone = totalWordCount > MAX_WINDOW_WORD_COUNT && segments[start]?.hasLexiconMatch === true;
    for (let index = start; index < segments.length; index += 1) {
      scoreSum += segmentScores[index] ?? 0;
      wordCount += segments[index]?.wordCount ?? 0;
      if (wordCount > MAX_WINDOW_WORD_COUNT) break;
      const scale = 1 / Math.sqrt(wordCount + WORD_COUNT_SMOOTHING);
      const score = scoreSum * scale - penalty;
      if ((isScoredAlone || wordCount >= minWordCount) && score > highestWindow.score) {
        highestWindow = { segments: segments.slice(start, index + 1), scale, score };
      }
    }
  }
  return highestWindow;
}
