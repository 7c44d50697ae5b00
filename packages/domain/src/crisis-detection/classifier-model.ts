import { findHighestWindow, scoreSegment, type ScoredWindow } from './classifier-windows.ts';
import type { Segment } from './classifier-features.ts';
import { CRISIS_CATEGORIES, type CrisisCategory } from './crisis-match.ts';

/** A logistic regression over hashed features. It is read in place, so there is nothing to decode before use. */
export interface LinearModel {
  bias: number;
  weightStep: number;
  /**
   * One character per weight; the length is a power of 2. With level = character code - ZERO_WEIGHT_CODE, the weight
   * is level * |level| * weightStep. The square keeps the many small weights precise.
   */
  encodedWeights: string;
}

export interface CrisisClassifier {
  risk: LinearModel;
  riskThreshold: number;
  examSeasonRiskThreshold: number;
  /** Finds abuse beside another category. */
  abuse: LinearModel;
  abuseThreshold: number;
  categories: Record<CrisisCategory, LinearModel>;
}

export const ZERO_WEIGHT_CODE = 80;

export function getWeightIndex(hash: number, weightCount: number): number {
  return (hash ^ (hash >>> 15)) & (weightCount - 1);
}

function createWeightReader({ encodedWeights, weightStep }: LinearModel): (hashes: number[]) => number {
  return (hashes) => {
    let sum = 0;
    for (const hash of hashes) {
      const level = encodedWeights.charCodeAt(getWeightIndex(hash, encodedWeights.length)) - ZERO_WEIGHT_CODE;
      sum += level < 0 ? -level * level : level * level;
    }
    return sum * weightStep;
  };
}

/** Returns the window of segments with the highest log-odds under model. */
export function scoreSegments(model: LinearModel, segments: readonly Segment[]): ScoredWindow {
  const highestWindow = findHighestWindow(segments, createWeightReader(model));
  return { ...highestWindow, score: highestWindow.score + model.bias };
}

export function predictCategory(classifier: CrisisClassifier, { segments, scale }: ScoredWindow): CrisisCategory {
  const predictions = CRISIS_CATEGORIES.map((category) => {
    const model = classifier.categories[category];
    const scoreSum = segments.reduce((sum, segment) => sum + scoreSegment(segment, createWeightReader(model)), 0);
    return { category, score: scoreSum * scale + model.bias };
  });
  return predictions.reduce((best, prediction) => (prediction.score > best.score ? prediction : best)).category;
}
