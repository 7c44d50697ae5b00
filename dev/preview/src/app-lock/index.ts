import type { AppLockPorts } from '@wellness/mobile/src/ports/app-lock-ports';

export function createPreviewAppLockPorts(): AppLockPorts {
  return {};
}
