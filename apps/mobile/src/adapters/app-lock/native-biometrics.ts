import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { Biometrics } from '../../ports/app-lock-ports';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'user_fallback', 'app_cancel', 'system_cancel'];

export const nativeBiometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

  async authenticateUser(text) {
    const result = await authenticateAsync({
      ...text,
      disableDeviceFallback: true,
      // An empty label hides the passcode button on iOS.
      fallbackLabel: '',
      // Android's weak class includes face unlock that a photo or a sibling can pass.
      biometricsSecurityLevel: 'strong',
    });
    if (result.success) return 'success';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
