import type { LocalDate } from '../time/index.ts';

export const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;

export const AGE_GROUPS = ['13-17', '18-21', '22-25'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export interface BirthDate {
  birthYear: number;
  /** 1 to 12. */
  birthMonth: number;
}

/** The day of birth is unknown, so the age increases on the first day after birthMonth. */
export function calculateAge({ birthYear, birthMonth }: BirthDate, today: LocalDate): number {
  const date = new Date(today);
  const hasBirthMonthEnded = date.getUTCMonth() + 1 > birthMonth;
  return date.getUTCFullYear() - birthYear - (hasBirthMonthEnded ? 0 : 1);
}

/** An age over 25 uses the 22-25 content. */
export function getAgeGroup(age: number): AgeGroup {
  if (age < ADULT_AGE) return '13-17';
  return age <= 21 ? '18-21' : '22-25';
}
