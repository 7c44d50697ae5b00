import type { AppLockPorts } from '@wellness/mobile/src/ports/app-lock-ports';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';

export function createPreviewAppLockPorts(): AppLockPorts {
  return {
    appSwitcherCover: {
      enableCover() {
        recordPreviewEvent('enableCover');
        return Promise.resolve();
      },
    },
    biometrics: {
      isAvailable: () => Promise.resolve(readPreviewSetting('hasBiometrics', true)),
      authenticateUser: () => Promise.resolve(readPreviewSetting('biometricsResult', 'success')),
    },
  };
}
