import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { renderApp } from '../support/render-app';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe('Text', () => {
  it('sets a Tamil name in the Tamil font while the interface is English', async () => {
    await renderApp('/settings', { account: { displayName: 'மீனாட்சி' } });
    expect(screen.getByText('மீனாட்சி')).toHaveStyle({ fontFamily: 'NotoSansTamil_700Bold' });
  });
});

describe('Sheet', () => {
  it('closes after a press on its scrim', async () => {
    await renderApp('/settings');
    await pressButton('Sign out');
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByText('Sign out of this phone?')).not.toBeOnTheScreen());
  });
});

if (Platform.OS === 'android') {
  describe('Screen', () => {
    it("calls onBack for Android's back button", async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderApp('/app-lock');
      await pressButton('Choose a PIN');
      const [, handleBackPress] = addEventListener.mock.lastCall;
      await act(() => void handleBackPress());
      expect(screen.getByText('Keep this just for you')).toBeOnTheScreen();
    });
  });
}
