import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { LANGUAGE_SETTING } from '../../src/data/values/device-settings';
import { createFakePorts } from '../fakes/create-fake-ports';
import { mockAppState } from '../support/app-state';
import { createSession } from '../support/create-session';
import { mockTranslations } from '../support/mock-translations';
import { renderApp, type TestApp } from '../support/render-app';

mockTranslations('reminders', { notifications: { morning: { title: 'सुप्रभात' } } });

const DEFAULT_TRIGGERS = [
  { type: 'daily', hour: 7, minute: 30 },
  { type: 'daily', hour: 21, minute: 30 },
];

const listNotifications = ({ ports }: TestApp) => [...ports.localNotifications.scheduledById.values()];
const listTriggers = (app: TestApp) => listNotifications(app).map(({ trigger }) => trigger);
const toggleSwitch = async (name: RegExp) => fireEvent.press(await screen.findByRole('switch', { name }));

async function openReminderSheet(ports = createFakePorts()) {
  const app = await renderApp('/you', { ports });
  await fireEvent.press(screen.getByRole('button', { name: /^Reminders/ }));
  return app;
}

async function enableBothReminders() {
  const app = await openReminderSheet();
  await toggleSwitch(/Morning reminder/);
  await toggleSwitch(/Evening reminder/);
  await waitFor(() => expect(listTriggers(app)).toEqual(DEFAULT_TRIGGERS));
  return app;
}

const setAppState = mockAppState();

describe('reminders', () => {
  it('schedules neutral text that opens the check-in', async () => {
    expect(listNotifications(await enableBothReminders())).toMatchObject([
      { title: 'Good morning', body: 'Got a minute for yourself?', path: '/check-in' },
      { title: 'Good evening', body: 'A quiet minute, if you’d like one.', path: '/check-in' },
    ]);
  });

  it('labels each switch with the next time', async () => {
    await enableBothReminders();
    expect(await screen.findByRole('switch', { name: /Morning reminder, Next: tomorrow at 0?7:30/ })).toBeChecked();
    expect(screen.getByRole('switch', { name: /Evening reminder, Next: today at 21:30/ })).toBeChecked();
  });

  it('moves a trigger to the chosen time', async () => {
    const app = await enableBothReminders();
    await fireEvent.press(screen.getByRole('button', { name: /^Morning time/ }));
    await fireEvent.press(screen.getByRole('radio', { name: '45' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    await waitFor(() => expect(listTriggers(app)[0]).toEqual({ type: 'daily', hour: 7, minute: 45 }));
  });

  it('returns to the list when the time picker is dismissed', async () => {
    await enableBothReminders();
    await fireEvent.press(screen.getByRole('button', { name: /^Morning time/ }));
    await fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    expect(await screen.findByRole('switch', { name: /Morning reminder/ })).toBeChecked();
  });

  it('cancels only the reminder that is switched off', async () => {
    const app = await enableBothReminders();
    await toggleSwitch(/Morning reminder/);
    await waitFor(() => expect(listTriggers(app)).toEqual([{ type: 'daily', hour: 21, minute: 30 }]));
  });

  it('has exactly two triggers after an update that dropped one and a restart', async () => {
    const { ports, unmount } = await enableBothReminders();
    await unmount();
    ports.localNotifications.scheduledById.delete('reminder-evening');
    const app = await renderApp('/you', { ports, account: null });
    await waitFor(() => expect(listTriggers(app)).toEqual(DEFAULT_TRIGGERS));
  });

  it('replaces both triggers after a time-zone change', async () => {
    const app = await enableBothReminders();
    const scheduleNotification = jest.spyOn(app.ports.localNotifications, 'scheduleNotification');
    app.ports.clock.timeZone = 'America/Los_Angeles';
    await setAppState('active');
    await waitFor(() => expect(scheduleNotification).toHaveBeenCalled());
    expect(listTriggers(app)).toEqual(DEFAULT_TRIGGERS);
  });

  it('translates the notification after a language change', async () => {
    const app = await enableBothReminders();
    await act(() => app.services.deviceValues.setValue(LANGUAGE_SETTING, 'hi'));
    await waitFor(() => expect(listNotifications(app)[0].title).toBe('सुप्रभात'));
  });

  it('shows that the permission was revoked', async () => {
    const app = await enableBothReminders();
    app.ports.localNotifications.permission = 'denied';
    await setAppState('active');
    expect(await screen.findByRole('button', { name: 'Reminders, Blocked by your phone' })).toBeOnTheScreen();
  });

  it('schedules a blocked reminder once the permission is granted', async () => {
    const ports = createFakePorts();
    ports.localNotifications.permission = 'denied';
    const app = await openReminderSheet(ports);
    await toggleSwitch(/Morning reminder/);
    await screen.findByRole('switch', { name: 'Morning reminder, Blocked by your phone' });
    ports.localNotifications.permission = 'granted';
    await setAppState('active');
    await waitFor(() => expect(listTriggers(app)).toEqual([{ type: 'daily', hour: 7, minute: 30 }]));
  });

  it('cancels every notification at sign-out', async () => {
    const app = await enableBothReminders();
    await act(() => app.services.sessionManager.signOut());
    expect(listTriggers(app)).toEqual([]);
  });

  it('cancels every notification when consent is revoked', async () => {
    const app = await enableBothReminders();
    const { account } = createSession({ id: app.getAccountServices().userId, state: 'pending_consent' });
    await act(() => app.services.sessionManager.saveAccount(account));
    expect(listTriggers(app)).toEqual([]);
  });
});
