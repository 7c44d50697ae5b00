export interface Biometrics {
  /** True when the phone has a fingerprint or face enrolled that is strong enough to unlock with. */
  isAvailable(): Promise<boolean>;
  /** Never accepts the phone's own passcode, which relatives may know. */
  authenticateUser(text: { promptMessage: string; cancelLabel: string }): Promise<'success' | 'cancelled' | 'failed'>;
}

export interface AppSwitcherCover {
  /** Hides the window from the app switcher. It is idempotent. On Android this also blocks screenshots. */
  enableCover(): Promise<void>;
}

export interface AppLockPorts {
  appSwitcherCover: AppSwitcherCover;
  biometrics: Biometrics;
}
