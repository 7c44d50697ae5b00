import { detectCrisis } from '../../packages/domain/src/crisis-detection/detect-crisis.ts';
import { formatEvaluationReport, predictRows } from './evaluation-report.ts';
import { getDirectoryArgument, readLabelledRows } from './labelled-rows.ts';

const rows = readLabelledRows(getDirectoryArgument('evaluate:crisis'));
const predictions = predictRows(rows, ({ text }, isExamSeason) => detectCrisis(text, { isExamSeason }));
console.log(formatEvaluationReport(predictions));
