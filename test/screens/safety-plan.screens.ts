import type { Page } from '@playwright/test';
import { addContact } from '../e2e/support/crisis.ts';
import { createSecondSession } from '../support/dev-api.ts';
import { createDevice, openApp, setAirplaneMode } from '../support/device.ts';
import { saveRecords } from '../support/records.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { clickToShow } from './state-helpers.ts';

const createItems = (...texts: string[]) => texts.map((text) => ({ id: text, text }));

const SAMPLE_PLAN = {
  warningSigns: createItems('I stop replying to Zoya', 'Awake at 2 am, rereading my marks'),
  copingStrategies: createItems('Old film songs, loud'),
  distractions: [],
  supportPeople: [{ id: 'kabir', text: 'Kabir', phoneNumber: '9876540827' }],
  professionals: createItems('Ms Rao, college counsellor'),
  environmentSteps: createItems('Sit in the kitchen with Paati'),
  reasonsForLiving: [
    ...createItems('Bruno waiting at the gate'),
    { id: 'note', text: 'You explained optics to me three times and never once sighed.', authorName: 'Riya' },
  ],
};

function savePlan(page: Page, overrides = {}) {
  return saveRecords(page, [{ type: 'safety_plan', id: 'safety_plan', data: { ...SAMPLE_PLAN, ...overrides } }]);
}

const revisionState: ScreenState = {
  path: '/help/safety-plan',
  settings: { isAirplaneMode: true },
  async prepare({ page, session }) {
    await savePlan(page);
    const secondPage = await createDevice(page.context().browser());
    await openApp(secondPage, { session: await createSecondSession(session), path: '/help/safety-plan' });
    await savePlan(secondPage, { copingStrategies: [] });
    await secondPage.getByText(/^Backed up/).waitFor();
    await secondPage.context().close();
    await setAirplaneMode(page, false);
    await page.getByRole('button', { name: 'Another version of your plan' }).click();
  },
};

export const screens: ScreenDefinition[] = [
  {
    name: 'safety-plan',
    route: 'help/safety-plan',
    states: {
      default: { path: '/help/safety-plan', prepare: ({ page }) => savePlan(page) },
      people: {
        path: '/help/safety-plan',
        prepare: ({ page }) => savePlan(page).then(() => page.getByText('It works offline').scrollIntoViewIfNeeded()),
      },
      empty: { path: '/help/safety-plan', prepare: ({ page }) => page.getByText('Make my plan').waitFor() },
      revision: revisionState,
      'delete-revision': {
        ...revisionState,
        async prepare(context) {
          await revisionState.prepare(context);
          await clickToShow(context.page, 'button', 'Delete this version', 'It can’t be brought back');
        },
      },
      'read-failed': {
        path: '/help/safety-plan',
        settings: { isAirplaneMode: true },
        async prepare({ page }) {
          await savePlan(page);
          await page.evaluate(() => {
            for (const key of Object.keys(localStorage))
              if (key.includes('safety_plan')) localStorage.setItem(key, '{');
          });
          await page.reload();
          await page.getByText('We couldn’t open your plan').waitFor();
        },
      },
    },
  },
  {
    name: 'edit-safety-plan',
    route: 'help/edit-safety-plan',
    states: {
      people: {
        path: ({ session }) => addContact(session).then(() => '/help/edit-safety-plan?section=supportPeople'),
        async prepare({ page }) {
          await savePlan(page);
          await page.getByRole('textbox', { name: 'Their name' }).fill('Anita aunty');
        },
      },
      'first-step': {
        path: '/help/edit-safety-plan',
        prepare: ({ page }) => page.getByText('I can’t sleep').waitFor(),
      },
      'invalid-number': {
        path: '/help/edit-safety-plan?section=professionals',
        async prepare({ page }) {
          await page.getByRole('textbox', { name: 'Their name or place' }).fill('Ms Rao');
          await page.getByRole('textbox', { name: 'Phone number' }).fill('9');
          await clickToShow(page, 'button', 'Add to my plan', 'Please check the digits');
        },
      },
      reasons: { path: '/help/edit-safety-plan?section=reasonsForLiving', prepare: ({ page }) => savePlan(page) },
    },
  },
];
