import type { AgeGroup } from '../account/index.ts';
import { countDaysBetween, type LocalDate } from '../time/index.ts';
import { JOURNAL_PROMPTS, type JournalPrompt } from './journal-prompts.ts';

export function findJournalPrompt(promptId: number | null): JournalPrompt | undefined {
  return JOURNAL_PROMPTS.find(({ id }) => id === promptId);
}

export function isPromptForAgeGroup({ ageGroups }: JournalPrompt, ageGroup: AgeGroup): boolean {
  return ageGroups.some((promptAgeGroup) => promptAgeGroup === ageGroup);
}

/** Every prompt of ageGroup appears once before any repeats. offset skips that many prompts. */
export function getPromptOfDay(localDate: LocalDate, ageGroup: AgeGroup, offset = 0): JournalPrompt {
  const prompts = JOURNAL_PROMPTS.filter((prompt) => isPromptForAgeGroup(prompt, ageGroup));
  const dayNumber = countDaysBetween('1970-01-01', localDate);
  return prompts[(dayNumber + offset) % prompts.length] ?? JOURNAL_PROMPTS[0];
}
