import { detectCrisis } from '../../packages/domain/src/crisis-detection/detect-crisis.ts';
import { formatEvaluationReport } from './evaluation-report.ts';
import { getDirectoryArgument, readLabelledRows } from './labelled-rows.ts';

const rows = readLabelledRows(getDirectoryArgument('evaluate:crisis'));
const predictions = rows.map((row) => ({ ...row, match: detectCrisis(row.text, { isExamSeason: false }) }));
console.log(formatEvaluationReport(predictions));
