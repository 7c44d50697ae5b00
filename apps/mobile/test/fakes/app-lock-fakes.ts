import type { AppLockPorts } from '../../src/ports/app-lock-ports';

export function createFakeAppLockPorts() {
  return {} satisfies AppLockPorts;
}
