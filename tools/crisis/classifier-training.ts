import {
  collectEvidence,
  scoreRisk,
  type TextEvidence,
} from '../../packages/domain/src/crisis-detection/assess-text.ts';
import type { CrisisClassifier, LinearModel } from '../../packages/domain/src/crisis-detection/classifier-model.ts';
import { CRISIS_CATEGORIES } from '../../packages/domain/src/crisis-detection/crisis-match.ts';
import { isSuicideOrSelfHarm, type LabelledRow } from './labelled-rows.ts';
import { trainLinearModel } from './logistic-regression.ts';

export interface TrainingRow extends LabelledRow, TextEvidence {
  weight: number;
}

const RISK_OPTIONS = { weightCount: 2 ** 19, epochCount: 7 };
const ABUSE_OPTIONS = { weightCount: 2 ** 16, epochCount: 3 };
const CATEGORY_OPTIONS = { weightCount: 2 ** 14, epochCount: 2 };

export function trainRiskModel(rows: TrainingRow[]): LinearModel {
  const examples = rows.map(({ segments, label, weight }) => ({ segments, isPositive: label === 'crisis', weight }));
  return trainLinearModel(examples, RISK_OPTIONS);
}

/** A row has one category, so each abuse row is also joined to a suicide or self-harm row of its language. */
export function trainAbuseModel(rows: TrainingRow[]): LinearModel {
  const crisisRows = rows.filter(({ label }) => label === 'crisis');
  const disclosuresByLanguage = Map.groupBy(crisisRows.filter(isSuicideOrSelfHarm), ({ language }) => language);
  const joinedExamples = crisisRows
    .filter(({ category }) => category === 'abuse')
    .map(({ text, language }, index) => {
      const disclosures = disclosuresByLanguage.get(language) ?? [];
      const joinedText = `${text}, ${disclosures[index % disclosures.length]?.text ?? ''}`;
      return { segments: collectEvidence(joinedText).segments, isPositive: true, weight: 1 };
    });
  // Bullying rows often describe harm by another person too, so they are no evidence against abuse.
  const examples = rows
    .filter(({ category }) => category !== 'bullying')
    .map(({ segments, category }) => ({ segments, isPositive: category === 'abuse', weight: 1 }));
  return trainLinearModel([...examples, ...joinedExamples], ABUSE_OPTIONS);
}

/** Trains one model per category against the others, on the window of each crisis row that riskModel selects. */
export function trainCategoryModels(rows: TrainingRow[], riskModel: LinearModel): CrisisClassifier['categories'] {
  const windows = rows
    .filter(({ label }) => label === 'crisis')
    .map((row) => ({ category: row.category, segments: scoreRisk(riskModel, row).segments }));
  const entries = CRISIS_CATEGORIES.map((modelCategory) => {
    const examples = windows.map(({ segments, category }) => ({
      segments,
      isPositive: category === modelCategory,
      weight: 1,
    }));
    return [modelCategory, trainLinearModel(examples, CATEGORY_OPTIONS)];
  });
  return Object.fromEntries(entries) as CrisisClassifier['categories'];
}

/** Returns the lowest threshold that at most falsePositiveRate of negativeScores exceed. */
export function chooseThreshold(negativeScores: number[], falsePositiveRate: number): number {
  const threshold = negativeScores.toSorted((a, b) => b - a)[Math.floor(negativeScores.length * falsePositiveRate)];
  if (threshold === undefined) throw new RangeError('negativeScores is empty');
  return threshold;
}
