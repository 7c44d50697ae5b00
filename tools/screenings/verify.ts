import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { compareResponses } from './compare-responses.ts';

const [dataDirectory] = process.argv.slice(2);
if (dataDirectory === undefined) {
  console.error('Usage: npm run verify:screenings -- DIRECTORY\nDIRECTORY holds phq9.csv, gad7.csv and pss10.csv.');
  process.exit(2);
}

for (const tool of ['phq9', 'gad7', 'pss10'] as const) {
  const csvText = await readFile(path.join(dataDirectory, `${tool}.csv`), 'utf8');
  const { rowCount, mismatches } = compareResponses(tool, csvText);
  for (const mismatch of mismatches) console.error(`${tool}.csv ${mismatch}`);
  console.log(`${tool}: ${rowCount - mismatches.length} of ${rowCount} responses match in score and band`);
  if (rowCount === 0 || mismatches.length > 0) process.exitCode = 1;
}
