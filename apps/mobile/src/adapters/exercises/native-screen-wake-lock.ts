import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenWakeLock } from '../../ports/exercises-ports';

export function createNativeScreenWakeLock(): ScreenWakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      const tag = `exercise-${++lockCount}`;
      // Android rejects both calls while there is no activity, and then there is no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
  };
}
