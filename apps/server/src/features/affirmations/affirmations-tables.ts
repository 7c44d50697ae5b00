import type { AffirmationCategory, Language, LocalDate } from '@wellness/domain';

/** Generated for everyone, from no user's data. */
interface AffirmationTable {
  language: Language;
  date: LocalDate;
  category: AffirmationCategory;
  text: string;
}

export interface AffirmationsTables {
  affirmations: AffirmationTable;
}
