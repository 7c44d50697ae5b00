import type { SleepSample, TimeInterval } from '@wellness/domain';
import type { HealthPorts, HealthReadAccess, HealthStore, HealthWriteAccess } from '../../src/ports/health-ports';

class FakeHealthStore implements HealthStore {
  provider: HealthStore['provider'] = 'healthKit';
  readAccess: HealthReadAccess = 'granted';
  writeAccess: HealthWriteAccess = 'granted';
  sleepSamples: SleepSample[] = [];
  mindfulSessions: TimeInterval[] = [];
  stepCount: number | null = null;
  heartRate: number | null = null;

  getReadAccess = () => Promise.resolve(this.readAccess);
  requestReadAccess = () => Promise.resolve(this.readAccess);
  requestWriteAccess = () => Promise.resolve(this.writeAccess);
  listSleepSamples = () => Promise.resolve(this.sleepSamples);
  listMindfulSessions = () => Promise.resolve(this.mindfulSessions);
  getStepCount = () => Promise.resolve(this.stepCount);
  getLatestHeartRate = () => Promise.resolve(this.heartRate);
  openProviderApp = () => Promise.resolve();

  saveMindfulSession(session: TimeInterval): Promise<'saved' | 'denied'> {
    if (this.writeAccess === 'denied') return Promise.resolve('denied');
    this.mindfulSessions.push(session);
    return Promise.resolve('saved');
  }
}

export function createFakeHealthPorts() {
  return { healthStore: new FakeHealthStore() } satisfies HealthPorts;
}
