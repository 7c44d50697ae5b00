import type { AppLockPorts, AppSwitcherCover, Biometrics } from '../../src/ports/app-lock-ports';

class FakeAppSwitcherCover implements AppSwitcherCover {
  isEnabled = false;

  enableCover() {
    this.isEnabled = true;
    return Promise.resolve();
  }
}

class FakeBiometrics implements Biometrics {
  result: 'success' | 'cancelled' | 'failed' = 'success';
  isAvailable = () => Promise.resolve(true);
  authenticateUser = () => Promise.resolve(this.result);
}

export function createFakeAppLockPorts() {
  return { appSwitcherCover: new FakeAppSwitcherCover(), biometrics: new FakeBiometrics() } satisfies AppLockPorts;
}
