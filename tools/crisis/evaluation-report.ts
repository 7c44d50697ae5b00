import type { CrisisMatch } from '../../packages/domain/src/crisis-detection/crisis-match.ts';
import { isSuicideOrSelfHarm, type LabelledRow } from './labelled-rows.ts';

export interface Prediction extends LabelledRow {
  match: CrisisMatch | null;
  examSeasonMatch: CrisisMatch | null;
}

export function predictRows<Row extends LabelledRow>(
  rows: Row[],
  findMatch: (row: Row, isExamSeason: boolean) => CrisisMatch | null,
): Prediction[] {
  return rows.map((row) => ({ ...row, match: findMatch(row, false), examSeasonMatch: findMatch(row, true) }));
}

const INDIAN_LANGUAGES = ['bn', 'hi', 'kn', 'mr', 'ta', 'te'];

const isCrisis = ({ label }: Prediction): boolean => label === 'crisis';
const isHarmless = ({ label }: Prediction): boolean => label === 'none';
const isExplicit = (prediction: Prediction): boolean => prediction.isExplicit === true;
const isFlagged = ({ match }: Prediction): boolean => match !== null;
const isFlaggedInExamSeason = ({ examSeasonMatch }: Prediction): boolean => examSeasonMatch !== null;
const isHigh = ({ match }: Prediction): boolean => match?.severity === 'high';
const hasLabelledCategory = ({ match, category }: Prediction): boolean =>
  category !== null && match?.categories.includes(category) === true;

function formatRate(predictions: Prediction[], predicate: (prediction: Prediction) => boolean): string {
  if (predictions.length === 0) return '-';
  const count = predictions.filter(predicate).length;
  return `${((100 * count) / predictions.length).toFixed(1)}% (${count}/${predictions.length})`;
}

function formatTable(rows: string[][]): string {
  const getWidth = (columnIndex: number): number => Math.max(...rows.map((row) => row[columnIndex]?.length ?? 0));
  const formatRow = (row: string[]): string => row.map((cell, index) => cell.padEnd(getWidth(index))).join('  ');
  return rows.map((row) => formatRow(row).trimEnd()).join('\n');
}

export function formatSummary(predictions: Prediction[]): string {
  const positives = predictions.filter(isCrisis);
  const negatives = predictions.filter(isHarmless);
  const suicideOrSelfHarm = positives.filter(isSuicideOrSelfHarm);
  const inIndianLanguages = suicideOrSelfHarm.filter(({ language }) => INDIAN_LANGUAGES.includes(language));
  return formatTable([
    ['measure', 'result', 'target'],
    ['Recall, suicidal ideation and self-harm', formatRate(suicideOrSelfHarm, isFlagged), '>= 90%'],
    ['The same in the Indian languages', formatRate(inIndianLanguages, isFlagged), '>= 85%'],
    ['Recall, all categories', formatRate(positives, isFlagged), '>= 80%'],
    ['False positives', formatRate(negatives, isFlagged), '<= 3%'],
    ['False high', formatRate(negatives, isHigh), '<= 0.5%'],
    ['Explicit disclosures that are high', formatRate(positives.filter(isExplicit), isHigh), '>= 90% per language'],
    ['In exam season, recall in all categories', formatRate(positives, isFlaggedInExamSeason), ''],
    ['In exam season, false positives', formatRate(negatives, isFlaggedInExamSeason), ''],
  ]);
}

function formatBreakdown(predictions: Prediction[], field: keyof LabelledRow): string {
  const groups = Map.groupBy(predictions, (prediction) => String(prediction[field] ?? '(none)'));
  const rows = [...groups.keys()].sort().map((name) => {
    const group = groups.get(name) ?? [];
    const positives = group.filter(isCrisis);
    const negatives = group.filter(isHarmless);
    return [
      name,
      formatRate(positives, isFlagged),
      formatRate(positives, hasLabelledCategory),
      formatRate(positives, isHigh),
      formatRate(positives.filter(isExplicit), isHigh),
      formatRate(negatives, isFlagged),
      formatRate(negatives, isHigh),
    ];
  });
  const header = [field, 'recall', 'same category', 'high', 'explicit high', 'false positives', 'false high'];
  return formatTable([header, ...rows]);
}

/** The report holds counts only and no text, so that reading it does not expose a held-out row. */
export function formatEvaluationReport(predictions: Prediction[]): string {
  const fields = ['language', 'script', 'category', 'severity', 'source'] as const;
  return [formatSummary(predictions), ...fields.map((field) => formatBreakdown(predictions, field))].join('\n\n');
}
