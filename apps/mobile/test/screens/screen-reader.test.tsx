import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { showToast } from '../../src/ui/toast';
import { renderApp } from '../support/render-app';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

/** What the screen reader was asked to do, in order. */
let events;

beforeEach(() => {
  events = [];
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  jest
    .mocked(AccessibilityInfo.sendAccessibilityEvent)
    .mockImplementation((target) => events.push(`focus: ${target.props.children[0]}`));
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mockImplementation((message) => events.push(`announce: ${message}`));
});

describe('with a screen reader', () => {
  it('focuses the title of a new screen', async () => {
    await renderApp('/settings');
    await pressButton('Devices');
    await waitFor(() => expect(events).toContain('focus: Devices'));
  });

  it('focuses the title of a sheet', async () => {
    await renderApp('/settings');
    await pressButton('Sign out');
    await waitFor(() => expect(events).toContain('focus: Sign out of this phone?'));
  });

  it('announces the crisis screen after the focus has moved', async () => {
    await renderApp('/settings');
    await pressButton('Get help now');
    await waitFor(() => expect(events.at(-1)).toMatch(/^announce: You don’t/));
    expect(events.at(-2)).toMatch(/^focus: You don’t/);
  });

  it('shows a toast that has an action for 20 seconds', async () => {
    await renderApp('/settings');
    const showSpy = jest.spyOn(Toast, 'show').mockImplementation(() => undefined);
    await act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: () => undefined } }));
    expect(showSpy).toHaveBeenCalledWith(expect.objectContaining({ visibilityTime: 20_000 }));
  });

  if (Platform.OS === 'ios') {
    it('announces the new text of a live region', async () => {
      await renderApp('/check-in');
      await pressButton('Happy');
      await pressButton(/Calm/);
      await waitFor(() => expect(events).toContain('announce: Calm'));
    });
  }
});
