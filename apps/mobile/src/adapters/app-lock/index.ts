import type { AppLockPorts } from '../../ports/app-lock-ports';
import { nativeAppSwitcherCover } from './native-app-switcher-cover';
import { nativeBiometrics } from './native-biometrics';

export function createNativeAppLockPorts(): AppLockPorts {
  return { appSwitcherCover: nativeAppSwitcherCover, biometrics: nativeBiometrics };
}
