import { defineValue } from '../../data/values/value-store';

export interface LockSettings {
  /** The PIN that biometrics may replace, so that a new PIN turns them off. */
  biometricPinId: string | null;
  /** Whether help shows the contacts and the safety plan while the app is locked. */
  isPersonalHelpEnabled: boolean;
  /** How long the app can stay in the background without locking. */
  timeoutMinutes: number;
}

/** These do not sync: a choice made for the user's own phone may be unsafe on the family's. */
export const LOCK_SETTINGS = defineValue<LockSettings>('app-lock/settings', {
  biometricPinId: null,
  isPersonalHelpEnabled: false,
  timeoutMinutes: 0,
});
