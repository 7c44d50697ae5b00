import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../support/render-app';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function dismissEditedNameSheet() {
  await renderApp('/settings');
  await pressButton('Change your name');
  await fireEvent.changeText(screen.getByLabelText('What should we call you?'), 'Mimi');
  await pressButton('Dismiss');
}

async function openPinEntry() {
  await renderApp('/app-lock');
  await pressButton('Choose a PIN');
}

describe('Text', () => {
  // React Native's Jest preset reports a system font scale of 2.
  it('applies the system font scale once', async () => {
    await renderApp('/settings');
    expect(screen.getByText('App lock')).toHaveStyle({ fontSize: 32, lineHeight: 44 });
    expect(screen.getByText('App lock')).toHaveProp('allowFontScaling', false);
  });

  it('sets a Tamil name in the Tamil font while the interface is English', async () => {
    await renderApp('/settings', { account: { displayName: 'மீனாட்சி' } });
    expect(screen.getByText('மீனாட்சி')).toHaveStyle({ fontFamily: 'NotoSansTamil_700Bold' });
  });
});

describe('Sheet', () => {
  it('closes after a press on its scrim', async () => {
    await renderApp('/settings');
    await pressButton('Sign out');
    await fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
    await waitFor(() => expect(screen.queryByText('Sign out of this phone?')).not.toBeOnTheScreen());
  });

  it('closes after a press on its close button', async () => {
    await renderApp('/settings');
    await pressButton('Sign out');
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByText('Sign out of this phone?')).not.toBeOnTheScreen());
  });

  it('asks before a dismissal loses typed text', async () => {
    await dismissEditedNameSheet();
    expect(await screen.findByRole('heading', { name: 'Close without saving?' })).toBeOnTheScreen();
  });

  it('returns to the typed text when the user keeps writing', async () => {
    await dismissEditedNameSheet();
    await pressButton('Keep writing');
    expect(screen.getByDisplayValue('Mimi')).toBeOnTheScreen();
  });
});

describe('TextField', () => {
  it('keeps its text from the autofill service by default', async () => {
    await renderApp('/summary');
    expect(await screen.findByDisplayValue('')).toHaveProp('autoComplete', 'off');
  });
});

if (Platform.OS === 'ios') {
  describe('Screen', () => {
    const countScreensWithoutSwipeBack = () =>
      screen.container.queryAll(({ props }) => props.gestureEnabled === false).length;

    it('calls onBack for an edge swipe', async () => {
      await openPinEntry();
      await act(() => fireGestureHandler(getByGestureTestId('swipe-back'), [{ translationX: 120 }]));
      expect(screen.getByText('Keep this just for you')).toBeOnTheScreen();
    });

    it('disables the native swipe in its own stack and the root stack while it has onBack', async () => {
      await openPinEntry();
      expect(countScreensWithoutSwipeBack()).toBe(2);
    });

    it('restores the native swipe when onBack is removed', async () => {
      await openPinEntry();
      await pressButton('Back');
      expect(countScreensWithoutSwipeBack()).toBe(0);
    });
  });
}

if (Platform.OS === 'android') {
  describe('Screen', () => {
    it("calls onBack for Android's back button", async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await openPinEntry();
      const [, handleBackPress] = addEventListener.mock.lastCall;
      await act(() => void handleBackPress());
      expect(screen.getByText('Keep this just for you')).toBeOnTheScreen();
    });
  });
}
