import { enterPin, requestPinReset, setPin } from '../e2e/support/app-lock.ts';
import { signIn } from '../e2e/support/auth.ts';
import { createSecondSession } from '../support/dev-api.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { clickToShow, createRequestStates, seedBeforePath, waitForText } from './state-helpers.ts';

function createLockedState(path: string, prepare: ScreenState['prepare']): ScreenState {
  return { path: seedBeforePath(path, setPin), time: '17:30', prepare };
}

const resetRequestPath = seedBeforePath('/', (session) => setPin(session).then(requestPinReset));
const twoDevicesPath = seedBeforePath('/devices', createSecondSession);

export const screens: ScreenDefinition[] = [
  {
    name: 'lock',
    route: '(youth)/(tabs)/index',
    states: {
      default: createLockedState('/', waitForText('Enter your PIN')),
      delayed: createLockedState('/', async ({ page }) => {
        for (let index = 0; index < 5; index++) await enterPin(page, '591724');
        await page.getByText('Too many wrong tries').waitFor();
      }),
      forgot: createLockedState('/', ({ page }) => clickToShow(page, 'button', 'Forgot your PIN?', 'Start the reset')),
      'reset-code': createLockedState('/', async ({ page }) => {
        await clickToShow(page, 'button', 'Forgot your PIN?', 'Start the reset');
        await clickToShow(page, 'button', 'Start the reset', 'Check your inbox');
      }),
      'reset-pending': { path: resetRequestPath, prepare: waitForText('A PIN reset was requested') },
      'reset-waiting': {
        path: resetRequestPath,
        prepare: ({ page }) => clickToShow(page, 'button', 'Forgot your PIN?', 'The wait has started'),
      },
      'reset-request': {
        path: resetRequestPath,
        prepare: ({ page }) => enterPin(page).then(() => page.getByText('Someone asked').waitFor()),
      },
    },
  },
  {
    name: 'app-lock',
    route: '(account)/app-lock',
    states: {
      default: createLockedState('/app-lock', ({ page }) =>
        enterPin(page).then(() => page.getByText('Lock now').waitFor()),
      ),
      confirmation: createLockedState('/app-lock', async ({ page }) => {
        await enterPin(page);
        await clickToShow(page, 'button', 'Turn off the PIN', 'Without a PIN');
      }),
      introduction: { path: '/app-lock', prepare: waitForText('Keep this just for you') },
      'new-pin': {
        path: '/app-lock',
        async prepare({ page }) {
          await clickToShow(page, 'button', 'Choose a PIN', 'Choose 6 digits');
          await enterPin(page, '123456');
          await page.getByText('easy to guess').waitFor();
        },
      },
      choices: {
        path: '/app-lock',
        async prepare({ page }) {
          await clickToShow(page, 'button', 'Choose a PIN', 'Choose 6 digits');
          await enterPin(page);
          await enterPin(page);
          await page.getByText('Your PIN is set').waitFor();
        },
      },
    },
  },
  {
    name: 'sign-in-pin',
    route: '(signed-out)/sign-in-pin',
    states: {
      default: {
        isSignedOut: true,
        path: seedBeforePath('/', setPin),
        prepare: ({ page, session }) =>
          signIn(page, session.account.email).then(() => page.getByText('Now, your PIN').waitFor()),
      },
    },
  },
  {
    name: 'devices',
    route: '(account)/devices',
    states: {
      default: { path: twoDevicesPath, prepare: waitForText('iPhone 13') },
      'sign-out': {
        path: twoDevicesPath,
        prepare: ({ page }) => clickToShow(page, 'button', 'Sign out iPhone 13', 'That phone is signed out'),
      },
      ...createRequestStates({ path: '/devices' }, '**/v1/devices'),
    },
  },
];
