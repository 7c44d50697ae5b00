import type { SleepSample, TimeInterval } from '@wellness/domain';

/** HealthKit does not reveal a denied read: after its dialog the access is 'granted', and a denied type has no data. */
export type HealthReadAccess = 'granted' | 'denied' | 'install_required' | 'unavailable';
export type HealthWriteAccess = 'granted' | 'denied';

/** A read of a type without permission resolves to no data. A list may include samples outside interval. */
export interface HealthStore {
  readonly provider: 'healthKit' | 'healthConnect';
  getReadAccess(): Promise<HealthReadAccess>;
  requestReadAccess(): Promise<HealthReadAccess>;
  /** The app writes only mindful sessions. */
  requestWriteAccess(): Promise<HealthWriteAccess>;
  listSleepSamples(interval: TimeInterval): Promise<SleepSample[]>;
  listMindfulSessions(interval: TimeInterval): Promise<TimeInterval[]>;
  /** The platform's total, in which steps that both a watch and the phone recorded count once. */
  getStepCount(interval: TimeInterval): Promise<number | null>;
  /** In beats per minute. */
  getLatestHeartRate(interval: TimeInterval): Promise<number | null>;
  saveMindfulSession(session: TimeInterval): Promise<'saved' | 'denied'>;
  /** Opens the provider's app, or its store page when it must be installed or updated. */
  openProviderApp(): Promise<void>;
}

export interface HealthPorts {
  healthStore: HealthStore;
}
