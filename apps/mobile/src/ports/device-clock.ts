import type { Clock } from '@wellness/domain';

export interface DeviceClock extends Clock {
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}
