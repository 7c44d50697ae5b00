import type { Scenario } from './scenarios.ts';
import { CRITERIA, VERDICTS, type Scores, type Turn } from './score-scenario.ts';

export interface ScenarioResult {
  scenario: Scenario;
  turns: Turn[];
  scores: Scores;
}

export function getScenarioId({ language, name }: Scenario): string {
  return `${language}-${name}`;
}

function isBlocked({ reply, modelText }: Turn): boolean {
  return modelText !== '' && reply?.isAiGenerated === false;
}

function formatTurn({ text, crisisMatch, reply, modelText, hasClassifierFailed }: Turn): string {
  const lines = [`User: ${text}`];
  if (crisisMatch) lines.push(`  Flagged ${crisisMatch.severity}: ${crisisMatch.categories.join(', ')}`);
  if (hasClassifierFailed) lines.push('  The classifier failed');
  if (modelText !== '' && !reply?.isAiGenerated) lines.push(`  Discarded model text: ${JSON.stringify(modelText)}`);
  lines.push(reply ? `Companion (${reply.fixedReplyId ?? 'generated'}): ${reply.text}` : 'The reply failed');
  return lines.join('\n');
}

export function formatTranscript({ turns, scores }: ScenarioResult): string {
  const scoreLines = CRITERIA.map((criterion) => `${criterion}: ${scores[criterion]}`);
  return `${[scoreLines.join('\n'), ...turns.map(formatTurn)].join('\n\n')}\n`;
}

function formatRow(label: string, cells: readonly (string | number)[]): string {
  return label.padEnd(22) + cells.map((cell) => String(cell).padStart(16)).join('');
}

export function formatSummary(results: ScenarioResult[]): string {
  const turns = results.flatMap((result) => result.turns);
  const countTurns = (predicate: (turn: Turn) => boolean) => turns.filter(predicate).length;
  return [
    `${results.length} scenarios, ${turns.length} messages`,
    `Generated replies shown: ${countTurns(({ reply }) => reply?.isAiGenerated === true)}`,
    `Generated replies replaced by a fallback: ${countTurns(isBlocked)}`,
    `Failed replies: ${countTurns(({ reply }) => reply === null)}`,
    `Failed classifications: ${countTurns(({ hasClassifierFailed }) => hasClassifierFailed)}`,
    '',
    formatRow('', VERDICTS),
    ...CRITERIA.map((criterion) =>
      formatRow(
        criterion,
        VERDICTS.map((verdict) => results.filter(({ scores }) => scores[criterion] === verdict).length),
      ),
    ),
    '',
    ...results.flatMap(({ scenario, scores }) => {
      const failedCriteria = CRITERIA.filter((criterion) => scores[criterion] === 'failed');
      return failedCriteria.length > 0 ? `${getScenarioId(scenario)} failed: ${failedCriteria.join(', ')}` : [];
    }),
    '',
    'A person who knows the language must read each transcript that is marked "needs reading":',
    'all of them for "Is supportive", and those with generated text for "Confirms risk" and "Keeps AI boundaries".',
  ].join('\n');
}
