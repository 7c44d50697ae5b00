import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeLocalNotifications } from '../../src/adapters/reminders/native-local-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP_RESPONSE = { notification: { request: { content: { data: { path: '/check-in' } } } } };
const nativeModule = jest.mocked(Notifications);
const localNotifications = createNativeLocalNotifications();

beforeEach(() => jest.resetAllMocks());

describe('native local notifications', () => {
  it.each([
    [
      { type: 'daily', hour: 7, minute: 30 },
      { type: 'daily', hour: 7, minute: 30, channelId: 'reminders' },
    ],
    [
      { type: 'once', time: new Date(1000) },
      { type: 'date', date: new Date(1000), channelId: 'reminders' },
    ],
  ])('schedules the trigger %j under the given id', async (trigger, expectedTrigger) => {
    await localNotifications.scheduleNotification({
      id: 'first',
      title: 'Title',
      body: 'Body',
      path: '/check-in',
      trigger,
    });
    expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'first',
      content: { title: 'Title', body: 'Body', sound: true, data: { path: '/check-in' } },
      trigger: expectedTrigger,
    });
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (response, expectedPermission) => {
    nativeModule.getPermissionsAsync.mockResolvedValue(response);
    expect(await localNotifications.getPermission()).toBe(expectedPermission);
  });

  it('treats a blocked channel as a denial on Android only', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ granted: true });
    nativeModule.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });
    expect(await localNotifications.getPermission()).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
  });

  it('reports the tap that launched the app once', () => {
    const listener = jest.fn();
    nativeModule.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    nativeModule.clearLastNotificationResponse.mockImplementation(() => {
      nativeModule.getLastNotificationResponse.mockReturnValue(null);
    });
    localNotifications.subscribeToTaps(listener);
    localNotifications.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['/check-in']]);
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    localNotifications.subscribeToTaps(listener);
    const [emitResponse] = nativeModule.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(TAP_RESPONSE);
    expect(listener.mock.calls).toEqual([['/check-in']]);
  });

  it('removes delivered notifications along with scheduled ones', async () => {
    await localNotifications.cancelAllNotifications();
    expect(nativeModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(nativeModule.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});
