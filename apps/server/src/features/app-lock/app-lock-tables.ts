/** Failures are counted per source, so guesses by someone who only reads the e-mail never delay the user's phone. */
export type PinAttemptSource = 'device_session' | 'email_code';

interface PinFailureTable {
  userId: string;
  source: PinAttemptSource;
  failureCount: number;
  lastFailedAt: Date;
}

export interface AppLockTables {
  pinFailures: PinFailureTable;
}
