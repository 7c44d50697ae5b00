import { globSync } from 'node:fs';
import { MINUTE_MS } from '@wellness/domain';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { LOCK_SETTINGS } from '../../src/features/app-lock/lock-settings';
import { useCrisisStore } from '../../src/features/crisis/crisis-store';
import { showToast } from '../../src/ui/toast';
import { mockAppState } from '../support/app-state';
import { createSession } from '../support/create-session';
import { renderApp } from '../support/render-app';

const LOCK_SCREEN_TEXTS = [
  'Enter your PIN',
  'You never need it to get help.',
  ...'1234567890',
  'Forgot your PIN?',
  'Get help now',
];
const ACCOUNT_BY_ROUTE_GROUP = {
  '(youth)': {},
  '(active)': {},
  '(account)': {},
  '(parent)': { role: 'parent' },
  '(supporter)': { role: 'supporter' },
  '(pending)': { state: 'pending_consent' },
  '(deleted)': { state: 'deleted', deletedAt: '2027-01-02T00:00:00.000Z' },
};
const PRIVATE_GROUPS = globSync('*', { cwd: 'src/app' }).filter(
  (name) => name.startsWith('(') && name !== '(signed-out)',
);

function listRoutePaths(group) {
  return globSync('**/*.tsx', { cwd: `src/app/${group}` })
    .filter((file) => !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '').replace(/\[\w+\]/g, 'sample')}`);
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const listTexts = (options) => screen.queryAllByText(/./, options).map((element) => element.children.join(''));

async function unlockApp() {
  for (const digit of '482913') await fireEvent.press(screen.getByLabelText(digit));
  await waitFor(() => expect(screen.queryByText('Enter your PIN')).toBeNull());
}

function renderLockedApp(path, { account: accountFields = {}, settings = {} } = {}) {
  const { account } = createSession({ pinId: 'pin-1', ...accountFields });
  return renderApp(path, {
    account,
    prepare({ ports, getAccountServices }) {
      ports.api.setHandler('POST /v1/pin/verification', () => account);
      getAccountServices().accountValues.setValue(LOCK_SETTINGS, { ...LOCK_SETTINGS.defaultValue, ...settings });
    },
  });
}

let setAppState;
beforeEach(() => {
  setAppState = mockAppState();
});

describe('a locked app', () => {
  it.each(PRIVATE_GROUPS)('renders only the lock for every link into %s, and on going back', async (group) => {
    const paths = listRoutePaths(group);
    const app = await renderLockedApp(paths[0], { account: ACCOUNT_BY_ROUTE_GROUP[group] });
    for (const path of paths) {
      await act(() => router.push(path));
      expect([app.getPathname(), listTexts({ includeHiddenElements: true })]).toEqual([path, LOCK_SCREEN_TEXTS]);
      if (router.canGoBack()) await act(() => router.back());
      expect(listTexts({ includeHiddenElements: true })).toEqual(LOCK_SCREEN_TEXTS);
    }
  });

  it('opens the screen of a notification only after the PIN', async () => {
    const { ports } = await renderLockedApp('/');
    await act(() => ports.localNotifications.tapNotification('/check-in'));
    expect(listTexts({ includeHiddenElements: true })).toEqual(LOCK_SCREEN_TEXTS);
    await unlockApp();
    expect(await screen.findByText('Anxious')).toBeOnTheScreen();
  });

  it('turns a link to the safety plan into help without it', async () => {
    await renderLockedApp('/help/safety-plan');
    await screen.findByText('You don’t have to get through this alone.');
    expect(screen.queryByText('My safety plan')).toBeNull();
  });

  it('shows the safety plan read-only if the user chose that', async () => {
    const app = await renderLockedApp('/help/edit-safety-plan', { settings: { isPersonalHelpEnabled: true } });
    await waitFor(() => expect(app.getPathname()).toBe('/help/safety-plan'));
  });

  it('neither shows nor announces a toast', async () => {
    await renderLockedApp('/settings');
    const announcementSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    await act(() => showToast({ message: 'Page saved' }));
    expect(listTexts()).toEqual(LOCK_SCREEN_TEXTS);
    expect(announcementSpy).not.toHaveBeenCalledWith('Page saved', expect.anything());
  });

  it('hides the crisis banner', async () => {
    await renderLockedApp('/settings');
    const bannerMatch = { primaryCategory: 'panic', categories: ['panic'], severity: 'low', isOwnRisk: true };
    await act(() => useCrisisStore.setState({ bannerMatch }));
    expect(listTexts()).toEqual(LOCK_SCREEN_TEXTS);
  });

  it('offers no biometrics by default', async () => {
    await renderLockedApp('/settings');
    expect(screen.queryByLabelText(/fingerprint/)).toBeNull();
  });

  it('unlocks with biometrics that the user turned on', async () => {
    await renderLockedApp('/settings', { settings: { biometricPinId: 'pin-1' } });
    await pressButton(/fingerprint/);
    expect(await screen.findByText('Devices')).toBeOnTheScreen();
  });
});

describe('leaving the app', () => {
  async function leaveAndReturn({ ports }, durationMs = 0) {
    await setAppState('background');
    ports.clock.advanceTime(durationMs);
    await setAppState('active');
  }

  async function openNameSheet() {
    const app = await renderLockedApp('/settings');
    await unlockApp();
    await pressButton(/^Change your name/);
    return app;
  }

  it('hides the open screen and its sheet, also from a screen reader', async () => {
    await leaveAndReturn(await openNameSheet());
    expect(listTexts()).toEqual(LOCK_SCREEN_TEXTS);
  });

  it('keeps unsaved text', async () => {
    const app = await openNameSheet();
    await fireEvent.changeText(await screen.findByDisplayValue('Meera'), 'Meenu');
    await leaveAndReturn(app);
    await unlockApp();
    expect(await screen.findByDisplayValue('Meenu')).toBeOnTheScreen();
  });

  it.each([
    [MINUTE_MS - 1, false],
    [MINUTE_MS, true],
    [-1, true],
  ])('for %i ms with a one-minute timeout gives isLocked=%s', async (durationMs, expected) => {
    const app = await renderLockedApp('/devices', { settings: { timeoutMinutes: 1 } });
    await unlockApp();
    await leaveAndReturn(app, durationMs);
    expect(screen.queryByText('Enter your PIN') !== null).toBe(expected);
  });

  it('covers the app switcher without a PIN too', async () => {
    const { ports } = await renderApp('/devices');
    await setAppState('inactive');
    expect(screen.getByTestId('background-cover')).toBeOnTheScreen();
    expect(ports.appSwitcherCover.isEnabled).toBe(true);
  });
});
