import type { Page } from '@playwright/test';
import messages from '../../apps/mobile/src/locales/en/screenings.json' with { type: 'json' };
import {
  createScreeningResult,
  type ScreeningAnswers,
  type ScreeningTool,
} from '../../packages/domain/src/screenings/index.ts';
import { addContact } from '../e2e/support/crisis.ts';
import { answerQuestions, startScreening } from '../e2e/support/screenings.ts';
import { corruptRecord } from '../support/journal.ts';
import { saveRecords } from '../support/records.ts';
import { failStorage } from '../support/storage-failure.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { seedBeforePath, waitForText } from './state-helpers.ts';

const PUBLISHED_WORDINGS = Object.values(messages.instruments).flatMap(({ instruction, items, answers }) => [
  instruction,
  ...Object.values(items),
  ...Object.values(answers),
]);
/** Every language shows an instrument's published English wording, because only that wording is validated. */
const PUBLISHED_WORDING_FAULTS = new RegExp(
  `^untranslated: (${PUBLISHED_WORDINGS.map((wording) => wording.replace(/[.?]/g, '\\$&')).join('|')})$`,
);

const RESPONSES_BY_STATE: Record<string, [ScreeningTool, ScreeningAnswers]> = {
  'gad7-mild': ['gad7', [1, 1, 1, 1, 1, 1, 0]],
  'gad7-minimal': ['gad7', [0, 0, 0, 0, 0, 0, 0]],
  'gad7-moderate': ['gad7', [2, 2, 2, 2, 2, 1, 1]],
  'gad7-severe': ['gad7', [3, 3, 3, 3, 3, 3, 3]],
  'phq9-minimal': ['phq9', [1, 0, 1, 0, 0, 0, 0, 0, 0]],
  'phq9-mild': ['phq9', [1, 1, 1, 1, 1, 1, 1, 0, 0]],
  'phq9-moderate': ['phq9', [2, 2, 2, 2, 1, 1, 1, 1, 0]],
  'phq9-moderately-severe': ['phq9', [3, 3, 2, 2, 2, 2, 2, 2, 0]],
  'phq9-severe': ['phq9', [3, 3, 3, 3, 3, 3, 3, 2, 0]],
  'pss10-low': ['pss10', [1, 1, 1, 3, 3, 1, 3, 3, 1, 1]],
  'pss10-moderate': ['pss10', [2, 2, 2, 2, 2, 2, 2, 2, 2, 2]],
  'pss10-high': ['pss10', [3, 3, 3, 1, 1, 3, 1, 1, 3, 3]],
  'who5-low': ['who5', [2, 2, 1, 1, 2]],
  'who5-adequate': ['who5', [5, 5, 5, 5, 5]],
  'cssrs-none': ['cssrs', [0, 0, null, null, null, 0, null]],
  'cssrs-low': ['cssrs', [1, 0, null, null, null, 0, null]],
  'cssrs-moderate': ['cssrs', [1, 1, 1, 0, 0, 0, null]],
  'cssrs-high': ['cssrs', [1, 1, 1, 1, 0, 0, null]],
};

function createStaticState(path: string, text: string, options: Partial<ScreenState> = {}): ScreenState {
  return { path, prepare: waitForText(text), ...options };
}

function createQuestionState(
  tool: ScreeningTool,
  answerLabels: string[],
  finish: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    path: `/screenings/${tool}`,
    async prepare({ page }) {
      await startScreening(page);
      await answerQuestions(page, answerLabels);
      await finish(page);
    },
  };
}

function createResultState([tool, answers]: [ScreeningTool, ScreeningAnswers], sheetButtonName?: string): ScreenState {
  return {
    account: { hasHistory: tool === 'gad7' },
    path: '/screenings/results/sample',
    async prepare({ page }) {
      await saveRecords(page, [{ type: 'screening_result', id: 'sample', data: createScreeningResult(tool, answers) }]);
      await page.getByText(tool === 'gad7' ? 'than last time' : 'What might help').waitFor();
      if (sheetButtonName !== undefined) await page.getByRole('button', { name: sheetButtonName }).click();
    },
  };
}

function createReadErrorState(path: string): ScreenState {
  return {
    path,
    settings: { isAirplaneMode: true },
    async prepare({ page }) {
      const data = createScreeningResult('who5', [3, 3, 3, 3, 3]);
      await saveRecords(page, [{ type: 'screening_result', id: 'sample', data }]);
      await corruptRecord(page, 'sample');
      await page.reload();
      await page.getByText('We couldn’t open your results').waitFor();
    },
  };
}

async function restartAtIntroduction(page: Page): Promise<void> {
  await page.reload();
  await page.getByRole('button', { name: 'Start again' }).waitFor();
}

const selectAnswer = (name: string) => (page: Page) => page.getByRole('radio', { name, exact: true }).click();

export const screens: ScreenDefinition[] = [
  {
    name: 'screenings',
    route: '(youth)/screenings/index',
    states: { default: createStaticState('/screenings', 'How have things been?') },
  },
  {
    name: 'screening-introduction',
    route: '(youth)/screenings/[tool]',
    states: {
      phq9: createStaticState('/screenings/phq9', 'Pfizer'),
      cssrs: createStaticState('/screenings/cssrs', 'Posner'),
      'auto-alert': {
        path: seedBeforePath('/screenings/phq9', (session) => addContact(session, { name: 'Kabir' })),
        prepare: waitForText('Kabir'),
      },
      resume: createQuestionState('gad7', ['Several days'], restartAtIntroduction),
      'resume-with-risk-answer': createQuestionState('cssrs', ['Yes'], restartAtIntroduction),
    },
  },
  {
    name: 'screening-question',
    allowedFaults: PUBLISHED_WORDING_FAULTS,
    route: '(youth)/screenings/[tool]',
    states: {
      gad7: createQuestionState('gad7', ['Not at all', 'Several days'], selectAnswer('Several days')),
      pss10: createQuestionState('pss10', [], (page) => page.getByRole('radiogroup').waitFor()),
      who5: createQuestionState('who5', [], selectAnswer('Most of the time')),
      'phq9-longest': createQuestionState('phq9', Array<string>(7).fill('Not at all'), selectAnswer('Several days')),
      'save-error': createQuestionState('gad7', [], async (page) => {
        await failStorage(page, 'setItem', 'screening-draft/');
        await answerQuestions(page, ['Several days']);
      }),
    },
  },
  {
    name: 'screening-risk-answer',
    allowedFaults: PUBLISHED_WORDING_FAULTS,
    route: '(youth)/screenings/[tool]',
    states: {
      phq9: createQuestionState('phq9', Array<string>(8).fill('Not at all'), selectAnswer('Several days')),
      cssrs: createQuestionState('cssrs', [], selectAnswer('Yes')),
      'cssrs-next-question': createQuestionState('cssrs', ['Yes'], (page) => page.getByText('Question 2').waitFor()),
    },
  },
  {
    name: 'screening-risk-result',
    route: '(youth)/screenings/results/[resultId]',
    states: { phq9: createResultState(['phq9', [2, 2, 2, 2, 2, 2, 2, 2, 2]]) },
  },
  {
    name: 'screening-result',
    allowedFaults: PUBLISHED_WORDING_FAULTS,
    route: '(youth)/screenings/results/[resultId]',
    states: {
      ...Object.fromEntries(
        Object.entries(RESPONSES_BY_STATE).map(([name, response]) => [name, createResultState(response)]),
      ),
      answers: createResultState(['who5', [4, 3, 3, 2, 4]], 'Your answers'),
      delete: createResultState(['who5', [4, 3, 3, 2, 4]], 'Delete this result'),
      error: createReadErrorState('/screenings/results/sample'),
      missing: createStaticState('/screenings/results/unknown', 'That result isn’t here'),
    },
  },
  {
    name: 'screening-history',
    route: '(youth)/screenings/history',
    states: {
      default: createStaticState('/screenings/history', 'than last time', { account: { hasHistory: true } }),
      error: createReadErrorState('/screenings/history'),
      empty: createStaticState('/screenings/history', 'See how things change'),
    },
  },
  {
    name: 'talk-to-someone',
    route: '(youth)/talk-to-someone',
    states: { default: createStaticState('/talk-to-someone', 'Starting is the hard part') },
  },
];
