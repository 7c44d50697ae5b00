import type { CountryCode } from '../account/countries.ts';

/** Both bounds are MM-DD and inclusive. A window recurs each year and does not cross 31 December. */
interface ExamWindow {
  from: string;
  to: string;
  description: string;
}

/** Approximate periods of secondary-school exams and their results. Exact dates move by days each year. */
export const EXAM_WINDOWS: Record<CountryCode, ExamWindow[]> = {
  IN: [
    { from: '01-01', to: '01-31', description: 'Pre-boards, JEE Main session 1' },
    { from: '02-01', to: '03-31', description: 'Board exams' },
    { from: '04-01', to: '04-30', description: 'JEE Main session 2, state entrance exams' },
    { from: '05-01', to: '06-20', description: 'NEET, CUET, JEE Advanced, board and entrance results' },
  ],
  US: [
    { from: '05-01', to: '06-20', description: 'AP exams, spring finals' },
    { from: '12-05', to: '12-22', description: 'Fall finals' },
  ],
  GB: [
    { from: '04-22', to: '06-28', description: 'GCSE, A level, Scottish National Qualifications' },
    { from: '08-02', to: '08-28', description: 'Results' },
  ],
  CA: [
    { from: '01-10', to: '01-31', description: 'First-semester exams' },
    { from: '06-01', to: '06-28', description: 'Final and provincial exams' },
  ],
  AU: [
    { from: '10-08', to: '11-22', description: 'Year 12 exams' },
    { from: '12-08', to: '12-23', description: 'ATAR results' },
  ],
  AT: [{ from: '05-01', to: '06-30', description: 'Matura' }],
  BE: [
    { from: '06-01', to: '06-30', description: 'June exams' },
    { from: '12-01', to: '12-22', description: 'December exams' },
  ],
  BG: [{ from: '05-12', to: '06-25', description: 'Matura, national external assessment' }],
  HR: [{ from: '05-28', to: '07-15', description: 'Državna matura and results' }],
  CY: [{ from: '05-12', to: '07-10', description: 'Pancyprian exams and results' }],
  CZ: [{ from: '04-01', to: '06-10', description: 'Entrance exams, maturita' }],
  DK: [{ from: '05-01', to: '06-28', description: 'School-leaving exams, studentereksamen' }],
  EE: [{ from: '04-15', to: '06-20', description: 'Riigieksamid' }],
  FI: [
    { from: '03-08', to: '04-05', description: 'Spring matriculation exam' },
    { from: '09-10', to: '10-05', description: 'Autumn matriculation exam' },
  ],
  FR: [{ from: '06-01', to: '07-12', description: 'Baccalauréat, brevet and results' }],
  DE: [{ from: '04-10', to: '07-05', description: 'Abitur, mittlerer Schulabschluss' }],
  GR: [{ from: '05-20', to: '07-02', description: 'Panhellenic exams and results' }],
  HU: [{ from: '05-01', to: '07-03', description: 'Érettségi' }],
  IE: [
    { from: '05-28', to: '06-28', description: 'Leaving Certificate, Junior Cycle' },
    { from: '08-15', to: '09-02', description: 'Results and college offers' },
  ],
  IT: [{ from: '06-08', to: '07-15', description: 'Maturità' }],
  LV: [{ from: '05-05', to: '07-05', description: 'Centralized exams and results' }],
  LT: [{ from: '05-28', to: '07-15', description: 'Brandos egzaminai and results' }],
  LU: [{ from: '05-10', to: '06-30', description: 'Secondary leaving exams' }],
  MT: [{ from: '04-20', to: '07-18', description: 'MATSEC exams and results' }],
  NL: [{ from: '05-06', to: '07-03', description: 'Eindexamens, results and resits' }],
  PL: [
    { from: '05-01', to: '05-28', description: 'Matura, eighth-grade exam' },
    { from: '07-01', to: '07-12', description: 'Results' },
  ],
  PT: [{ from: '06-10', to: '07-28', description: 'Exames nacionais and results' }],
  RO: [{ from: '06-05', to: '07-12', description: 'Bacalaureat, evaluarea națională' }],
  SK: [
    { from: '03-08', to: '03-20', description: 'Written maturita' },
    { from: '05-12', to: '06-10', description: 'Oral maturita' },
  ],
  SI: [{ from: '05-02', to: '07-15', description: 'Matura and results' }],
  ES: [{ from: '05-10', to: '07-10', description: 'Bachillerato finals, university entrance exam' }],
  SE: [{ from: '03-10', to: '05-31', description: 'Nationella prov' }],
};
