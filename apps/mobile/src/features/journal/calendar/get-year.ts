import type { LocalDate } from '@wellness/domain';

export function getYear(localDate: LocalDate): string {
  return localDate.slice(0, 4);
}
