import { addDaysToLocalDate, SCREENING_TOOLS, type LocalDate } from '@wellness/domain';
import type { RecordReader } from '../../../data/records/record-reader';
import { INSTRUMENTS } from '../../screenings/instruments';
import type { SummaryContent } from './summary-html';

export const SUMMARY_RECORD_TYPES = ['check_in', 'screening_result', 'safety_plan'] as const;
export const MOOD_DAY_COUNT = 30;

export type SummaryPart = 'moods' | 'screenings' | 'safetyCheck' | 'safetyPlan' | 'name';
export type SummaryRecords = Pick<SummaryContent, 'checkIns' | 'screenings' | 'safetyPlan'>;

export function readSummaryRecords(store: RecordReader, today: LocalDate): SummaryRecords {
  const range = { from: addDaysToLocalDate(today, 1 - MOOD_DAY_COUNT), to: today };
  const moods = store.listRecords('check_in', { range }).map(({ data }) => data.moodEntry.mood);
  const allResults = store.listRecords('screening_result');
  const plan = store.getRecord('safety_plan', 'safety_plan')?.data;
  return {
    checkIns: moods.length > 0 ? { range, moods } : null,
    screenings: SCREENING_TOOLS.map((tool) => ({
      tool,
      instrumentName: INSTRUMENTS[tool].name,
      results: allResults.filter(({ data }) => data.tool === tool),
    })).filter(({ results }) => results.length > 0),
    safetyPlan: plan && Object.values(plan).some((items) => items.length > 0) ? plan : null,
  };
}

export function getPartAvailability({
  checkIns,
  screenings,
  safetyPlan,
}: SummaryRecords): Record<SummaryPart, boolean> {
  return {
    moods: checkIns !== null,
    screenings: screenings.some(({ tool }) => tool !== 'cssrs'),
    safetyCheck: screenings.some(({ tool }) => tool === 'cssrs'),
    safetyPlan: safetyPlan !== null,
    name: true,
  };
}

export function selectSummaryRecords(records: SummaryRecords, parts: readonly SummaryPart[]): SummaryRecords {
  return {
    checkIns: parts.includes('moods') ? records.checkIns : null,
    screenings: records.screenings.filter(({ tool }) =>
      parts.includes(tool === 'cssrs' ? 'safetyCheck' : 'screenings'),
    ),
    safetyPlan: parts.includes('safetyPlan') ? records.safetyPlan : null,
  };
}
