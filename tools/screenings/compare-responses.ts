import { scoreScreening, type ScoreBandName, type ScreeningTool } from '../../packages/domain/src/index.ts';

/** The study gives a PHQ-9 total of 0 its own label; the published band is 0 to 4. */
const BAND_BY_STUDY_LABEL: Record<string, ScoreBandName> = {
  'No Depression': 'minimal',
  'Minimal Depression': 'minimal',
  'Mild Depression': 'mild',
  'Moderate Depression': 'moderate',
  'Moderately Severe Depression': 'moderately_severe',
  'Severe Depression': 'severe',
  'Minimal Anxiety': 'minimal',
  'Mild Anxiety': 'mild',
  'Moderate Anxiety': 'moderate',
  'Severe Anxiety': 'severe',
  'Low Stress': 'low',
  'Moderate Stress': 'moderate',
  'High Perceived Stress': 'high',
};

interface Comparison {
  rowCount: number;
  mismatches: string[];
}

function describeMismatch(tool: ScreeningTool, row: string): string | null {
  const cells = row.split(',');
  const answers = cells.slice(0, -2).map((cell) => (cell === '' ? null : Number(cell)));
  const [expectedTotal, expectedLabel = ''] = cells.slice(-2);
  try {
    const { score, band } = scoreScreening(tool, answers);
    if (String(score) === expectedTotal && band === BAND_BY_STUDY_LABEL[expectedLabel]) return null;
    return `expected ${expectedTotal} (${expectedLabel}), received ${score} (${band})`;
  } catch (error) {
    return String(error);
  }
}

/** csvText has a header, then the unquoted columns item_1 to item_N, expected_total and expected_band. */
export function compareResponses(tool: ScreeningTool, csvText: string): Comparison {
  const rows = csvText.trim().split(/\r?\n/).slice(1);
  const mismatches = rows.flatMap((row, rowIndex) => {
    const mismatch = describeMismatch(tool, row);
    return mismatch === null ? [] : [`line ${rowIndex + 2}: ${mismatch}`];
  });
  return { rowCount: rows.length, mismatches };
}
