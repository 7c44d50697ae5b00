import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createNativeAppLockPorts } from '../../src/adapters/app-lock';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'key' }));
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(async () => ({ success: true })),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
}));
jest.mock('expo-screen-capture', () => ({
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const { appSwitcherCover, biometrics } = createNativeAppLockPorts();
const PROMPT = { promptMessage: 'Unlock', cancelLabel: 'Use PIN' };

describe('app lock adapters', () => {
  it("does not accept the phone's passcode", async () => {
    await biometrics.authenticateUser(PROMPT);
    expect(authenticateAsync).toHaveBeenLastCalledWith(expect.objectContaining({ disableDeviceFallback: true }));
  });

  it('does not offer weak biometrics', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(2);
    expect(await biometrics.isAvailable()).toBe(false);
  });

  it.each([
    ['user_cancel', 'cancelled'],
    ['lockout', 'failed'],
  ])('reports %s as %s', async (error, expected) => {
    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error });
    expect(await biometrics.authenticateUser(PROMPT)).toBe(expected);
  });

  it("enables the platform's app switcher protection", async () => {
    await appSwitcherCover.enableCover();
    expect(Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
  });
});
