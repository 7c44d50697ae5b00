import { FEATURE_GROUP_VALUES, type Segment } from '../../packages/domain/src/crisis-detection/classifier-features.ts';
import {
  getWeightIndex,
  ZERO_WEIGHT_CODE,
  type LinearModel,
} from '../../packages/domain/src/crisis-detection/classifier-model.ts';
import { countWords, findHighestWindow } from '../../packages/domain/src/crisis-detection/classifier-windows.ts';

export interface Example {
  segments: Segment[];
  isPositive: boolean;
  weight: number;
}

interface TrainingOptions {
  /** A power of 2. */
  weightCount: number;
  epochCount: number;
}

const LEARNING_RATE = 0.3;
const BIAS_LEARNING_RATE = 0.01;
const L2_PENALTY = 0.03;
const INITIAL_SQUARED_GRADIENT = 0.1;
const AVERAGING_INTERVAL = 1500;
const NEGLIGIBLE_ERROR = 0.003;
/** Above this length, most of a positive text is neutral. */
const MAX_SHORT_TEXT_WORD_COUNT = 32;
/** Keeps every character of an encoded model printable ASCII. */
const MAX_WEIGHT_LEVEL = 45;

/**
 * Each update sees one of these sets of feature group indexes: all, the spelling features, or the lexicon classes.
 * The spelling weights then learn to work where the lexicon has no match, which is where they are needed.
 */
const FEATURE_VIEWS = [
  [0, 1, 2, 3],
  [0, 1, 2, 3],
  [0, 1],
  [2, 3],
];

/** A seeded linear congruential generator: the same examples always give the same weights. */
function createRandomGenerator(): () => number {
  let state = 1;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

function shuffleExamples(examples: Example[], getRandomNumber: () => number): Example[] {
  return examples
    .map((example) => ({ example, sortKey: getRandomNumber() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ example }) => example);
}

/** Gives a higher rate to features that are frequent in one class only (their naive Bayes log-count ratio). */
function getLearningRates(examples: Example[], weightCount: number): Float32Array {
  const positiveCounts = new Float32Array(weightCount);
  const negativeCounts = new Float32Array(weightCount);
  for (const { segments, isPositive } of examples) {
    const counts = isPositive ? positiveCounts : negativeCounts;
    for (const hashes of segments.flatMap(({ featureGroups }) => featureGroups)) {
      for (const hash of hashes) {
        const index = getWeightIndex(hash, weightCount);
        counts[index] = (counts[index] ?? 0) + 1;
      }
    }
  }
  const sumCounts = (counts: Float32Array): number => counts.reduce((sum, count) => sum + count, 1);
  const classRatio = sumCounts(negativeCounts) / sumCounts(positiveCounts);
  return positiveCounts.map((positiveCount, index) => {
    const logRatio = Math.log((positiveCount * classRatio + 1) / ((negativeCounts[index] ?? 0) + 1));
    return LEARNING_RATE * (0.3 + Math.abs(logRatio));
  });
}

function encodeModel(weights: Float32Array, bias: number): LinearModel {
  const weightStep = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0.001) / MAX_WEIGHT_LEVEL ** 2;
  const getLevel = (weight: number): number => Math.sign(weight) * Math.round(Math.sqrt(Math.abs(weight) / weightStep));
  const codes = Uint8Array.from(weights.map((weight) => ZERO_WEIGHT_CODE + getLevel(weight)));
  return { bias, weightStep, encodedWeights: Buffer.from(codes).toString('latin1') };
}

/**
 * Trains by AdaGrad. A label belongs to a whole text, so each update goes to the window that scores highest, as in
 * multiple-instance learning. The first epoch uses short texts only, where that window is certain.
 */
export function trainLinearModel(examples: Example[], { weightCount, epochCount }: TrainingOptions): LinearModel {
  const getRandomNumber = createRandomGenerator();
  const shortExamples = examples.filter(({ segments }) => countWords(segments) <= MAX_SHORT_TEXT_WORD_COUNT);
  const learningRates = getLearningRates(shortExamples, weightCount);
  const weights = new Float32Array(weightCount);
  const squaredGradients = new Float32Array(weightCount).fill(INITIAL_SQUARED_GRADIENT);
  let bias = -1;

  function sumWeights(hashes: number[]): number {
    let sum = 0;
    for (const hash of hashes) sum += weights[getWeightIndex(hash, weightCount)] ?? 0;
    return sum;
  }

  function updateWeights(hashes: number[], gradient: number): void {
    for (const hash of hashes) {
      const index = getWeightIndex(hash, weightCount);
      const weight = weights[index] ?? 0;
      const squaredGradient = (squaredGradients[index] ?? 0) + gradient * gradient;
      const rate = (learningRates[index] ?? 0) / Math.sqrt(squaredGradient);
      squaredGradients[index] = squaredGradient;
      weights[index] = weight - rate * (gradient + L2_PENALTY * weight);
    }
  }

  function learnExample({ segments, isPositive, weight }: Example): void {
    const view = FEATURE_VIEWS[Math.floor(getRandomNumber() * FEATURE_VIEWS.length)] ?? [];
    const visibleSegments = segments.map((segment) => ({
      ...segment,
      featureGroups: segment.featureGroups.map((hashes, index) => (view.includes(index) ? hashes : [])),
    }));
    const { score, scale, segments: windowSegments } = findHighestWindow(visibleSegments, sumWeights);
    const error = (1 / (1 + Math.exp(-score - bias)) - Number(isPositive)) * weight;
    if (Math.abs(error) < NEGLIGIBLE_ERROR) return;
    bias -= BIAS_LEARNING_RATE * error;
    for (const { featureGroups } of windowSegments) {
      featureGroups.forEach((hashes, index) =>
        updateWeights(hashes, error * scale * (FEATURE_GROUP_VALUES[index] ?? 0)),
      );
    }
  }

  // The last weights depend on the last few examples. Their mean over many steps keeps the threshold transferable.
  const weightSums = new Float32Array(weightCount);
  const biases: number[] = [];
  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    shuffleExamples(epoch === 0 ? shortExamples : examples, getRandomNumber).forEach((example, exampleIndex) => {
      learnExample(example);
      if (epoch >= Math.floor(epochCount / 2) && exampleIndex % AVERAGING_INTERVAL === 0) {
        weights.forEach((weight, index) => (weightSums[index] = (weightSums[index] ?? 0) + weight));
        biases.push(bias);
      }
    });
  }
  const meanWeights = weightSums.map((sum) => sum / biases.length);
  return encodeModel(meanWeights, biases.reduce((sum, value) => sum + value, 0) / biases.length);
}
