import type { AppLockPorts } from '../../ports/app-lock-ports';

export function createNativeAppLockPorts(): AppLockPorts {
  return {};
}
