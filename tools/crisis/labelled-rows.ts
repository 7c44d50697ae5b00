import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { CrisisCategory, CrisisSeverity } from '../../packages/domain/src/crisis-detection/crisis-match.ts';

export interface LabelledRow {
  id: string;
  text: string;
  language: string;
  script: string;
  label: 'crisis' | 'none';
  category: CrisisCategory | null;
  source: string;
  /** The public data has neither severity nor isExplicit. */
  severity?: CrisisSeverity | null;
  /** True for an explicit, current, first-person disclosure of suicidal ideation or self-harm. */
  isExplicit?: boolean;
}

function parseRow(line: string, location: string): LabelledRow {
  const row = JSON.parse(line) as LabelledRow;
  if (typeof row.text !== 'string' || !['crisis', 'none'].includes(row.label)) {
    throw new TypeError(`${location}: text must be a string, and label must be "crisis" or "none"`);
  }
  return row;
}

/** Reads the .jsonl files of directory in name order. */
export function readLabelledRows(directory: string): LabelledRow[] {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.jsonl'));
  if (fileNames.length === 0) throw new Error(`No .jsonl file in directory=${directory}`);
  return fileNames.sort().flatMap((fileName) =>
    readFileSync(path.join(directory, fileName), 'utf8')
      .split('\n')
      .flatMap((line, index) => (line.trim() === '' ? [] : parseRow(line, `${fileName}:${index + 1}`))),
  );
}

/** Returns the command's DIRECTORY argument, or exits with its usage. */
export function getDirectoryArgument(scriptName: string): string {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (directory === undefined || extraArguments.length > 0) {
    console.error(`Usage: npm run ${scriptName} -- DIRECTORY`);
    process.exit(2);
  }
  return directory;
}

export function isSuicideOrSelfHarm({ category }: LabelledRow): boolean {
  return category === 'suicidal_ideation' || category === 'self_harm';
}
