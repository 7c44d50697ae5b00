import { getScoreBand, type LocalDate, type ScoreBand, type ScoredScreeningTool } from '@wellness/domain';
import type { LocalRecord } from '../../data/records/record-reader';

export type ResultRecord = LocalRecord<'screening_result'>;

export interface ScoredResult {
  tool: ScoredScreeningTool;
  localDate: LocalDate;
  score: number;
  band: ScoreBand;
}

/** Returns null for the C-SSRS, which has no total. */
export function toScoredResult({ localDate, data: { tool, score } }: ResultRecord): ScoredResult | null {
  return tool === 'cssrs' || score === null ? null : { tool, localDate, score, band: getScoreBand(tool, score) };
}

/** Returns the scores of record's tool, oldest first, up to and including record. */
export function listScoresUntil(records: readonly ResultRecord[], record: ResultRecord): ScoredResult[] {
  return records
    .filter(({ data, createdAt }) => data.tool === record.data.tool && createdAt <= record.createdAt)
    .flatMap((earlierRecord) => toScoredResult(earlierRecord) ?? []);
}
