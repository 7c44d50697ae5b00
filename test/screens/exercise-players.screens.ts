import type { Page } from '@playwright/test';
import { pressButtons, submitWorksheetText } from '../e2e/support/exercises.ts';
import { failStorage } from '../support/storage-failure.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';

const ROUTE = '(youth)/exercise/[exerciseId]';
const SKIP = 'Skip ahead';
const URGE_BUTTON_NAMES = ['Start', 'Next', 'Next', SKIP, 'Next', SKIP];
const THOUGHT = 'I always mess things up when it matters';

function createState(
  exerciseId: string,
  buttonNames: string[],
  continuePreparing?: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    path: `/exercise/${exerciseId}`,
    async prepare({ page }) {
      await page.getByRole('button', { name: 'Start', exact: true }).waitFor();
      await pressButtons(page, ...buttonNames);
      await continuePreparing?.(page);
    },
  };
}

function selectRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).first().click();
}

export const screens: ScreenDefinition[] = [
  {
    name: 'exercise-introduction',
    route: ROUTE,
    states: {
      breathing: createState('box-breathing', []),
      timer: createState('pomodoro', []),
      sound: createState('rain-sounds', []),
    },
  },
  {
    name: 'timed-step-player',
    route: ROUTE,
    states: {
      narration: createState('meditation', ['Start', SKIP]),
      muscle: { ...createState('muscle-relaxation', ['Start', SKIP]), hasMotion: true },
    },
  },
  {
    name: 'breathing-player',
    route: ROUTE,
    states: {
      running: {
        ...createState('box-breathing', ['Start'], (page) => page.getByText(/2:5[0-4] left/).waitFor()),
        hasMotion: true,
      },
      paused: createState('four-seven-eight', ['Start', 'Pause']),
      'voice-failed': {
        ...createState('long-exhale', ['Start'], (page) => page.getByText('voice guide couldn’t play').waitFor()),
        settings: { speechResult: 'failed' },
      },
    },
  },
  {
    name: 'steps-player',
    route: ROUTE,
    states: {
      rangoli: createState('rangoli', ['Start'], async (page) => {
        const taps = [
          [4, 1, 1],
          [4, 2, 2],
          [4, 3, 1],
          [3, 3, 4],
          [3, 2, 3],
          [1, 1, 2],
        ] as const;
        for (const [row, column, tapCount] of taps) {
          await page.getByRole('button', { name: `Row ${row}, column ${column},` }).click({ clickCount: tapCount });
        }
      }),
      leaves: createState('leaves-on-a-stream', ['Start', SKIP, 'Put it on a leaf', 'Put it on a leaf']),
      countdown: createState('count-back', ['Start'], (page) => page.getByRole('checkbox', { name: '40' }).click()),
      checklist: createState('night-before-exam', ['Start'], (page) => page.getByRole('checkbox').first().click()),
      choice: createState('results-day', ['Start', SKIP], (page) => selectRadio(page, 'lower than I hoped')),
      'strong-urge': createState('urge-five-minutes', URGE_BUTTON_NAMES, (page) => selectRadio(page, '4 out of 5')),
    },
  },
  {
    name: 'worksheet-player',
    route: ROUTE,
    states: {
      text: createState('thought-reframing', ['Start'], (page) => page.getByRole('textbox').fill(THOUGHT)),
      'empty-answer': createState('kind-words', ['Start', 'Next']),
      choices: createState('thought-reframing', ['Start'], async (page) => {
        await submitWorksheetText(page, THOUGHT);
        await pressButtons(page, 'Next');
        await page.getByRole('checkbox', { name: 'Saying always or never' }).click();
      }),
      sort: createState('brain-dump', ['Start'], async (page) => {
        await submitWorksheetText(page, 'Finish the chem record\nReply to Riya\nWhat sir said in class');
        await selectRadio(page, 'Today');
      }),
      scheduled: createState('worry-window', ['Start'], async (page) => {
        await submitWorksheetText(page, 'Monday’s test');
        await page.getByRole('button', { name: 'Park them until' }).click();
      }),
      summary: createState('kind-words', ['Start'], async (page) => {
        await submitWorksheetText(page, 'I froze in the viva');
        await submitWorksheetText(page, 'One bad morning doesn’t undo all your work');
        await submitWorksheetText(page, 'Meera, you were nervous and you tried anyway');
      }),
      'draft-failed': createState('thought-reframing', ['Start'], async (page) => {
        await failStorage(page, 'setItem', 'draft/');
        await page.getByRole('textbox').fill(THOUGHT);
        await page.getByText('couldn’t store this draft').waitFor();
      }),
      draft: createState('thought-reframing', ['Start'], async (page) => {
        await page.getByRole('textbox').fill(THOUGHT);
        await page.reload();
        await page.getByText('What you wrote last time').waitFor();
      }),
    },
  },
  {
    name: 'timer-player',
    route: ROUTE,
    states: {
      running: {
        ...createState('pomodoro', [], async (page) => {
          await page.getByRole('textbox').fill('Physics');
          await pressButtons(page, 'Start');
          await page.clock.fastForward('06:40');
          await page.getByText(/^18:/).waitFor();
        }),
        time: '16:00',
      },
      'break-notifications-denied': {
        ...createState('pomodoro', ['Start', SKIP], (page) => page.getByText('Notifications are off').waitFor()),
        settings: { notificationPermission: 'denied' },
      },
      leaving: createState('pomodoro', ['Start', 'Close']),
    },
  },
  {
    name: 'cards-player',
    route: ROUTE,
    states: {
      front: createState('exam-reframe', ['Start']),
      back: createState('exam-reframe', ['Start', 'Tap for another way to see it']),
    },
  },
  {
    name: 'sound-player',
    route: ROUTE,
    states: {
      playing: createState('rain-sounds', ['Start']),
      'sleep-timer': createState('sea-sounds', ['Start', 'Sleep timer']),
      failed: { ...createState('rain-sounds', ['Start']), settings: { hasAudioFailure: true } },
    },
  },
  {
    name: 'exercise-complete',
    route: ROUTE,
    states: {
      'mood-selected': {
        ...createState('box-breathing', ['Start'], async (page) => {
          await page.clock.fastForward('03:00');
          await selectRadio(page, 'Calm');
        }),
        time: '14:00',
      },
      'record-failed': {
        ...createState('rain-sounds', ['Start'], async (page) => {
          await failStorage(page, 'setItem', 'exercise_session/');
          await pressButtons(page, 'Finish');
          await page.getByText('wasn’t added to your history').waitFor();
        }),
        time: '14:00',
      },
      urge: createState('urge-five-minutes', [...URGE_BUTTON_NAMES, 'Finish']),
      night: { ...createState('rain-sounds', ['Start', 'Finish']), time: '22:30' },
    },
  },
];
