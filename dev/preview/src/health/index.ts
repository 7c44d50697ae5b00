import { DAY_MS, MINUTE_MS, type SleepSample, type TimeInterval } from '@wellness/domain';
import type { DailyHealth } from '@wellness/mobile/src/features/health/read-health';
import type {
  HealthPorts,
  HealthReadAccess,
  HealthStore,
  HealthWriteAccess,
} from '@wellness/mobile/src/ports/health-ports';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';

const DEFAULT_VALUES: DailyHealth = { sleepMinutes: 440, stepCount: 6482, heartRate: 68, mindfulMinutes: 5 };
/** The demo student's revision and exam weeks. */
const SHORT_SLEEP_PERIOD = { minDaysAgo: 15, maxDaysAgo: 38, sleepMinutes: 350 };
const WAKE_HOUR = 7;

const savedSessions: TimeInterval[] = [];

const readValues = () => readPreviewSetting('healthValues', DEFAULT_VALUES);
const getWriteAccess = () => readPreviewSetting<HealthWriteAccess>('healthWriteAccess', 'granted');

function getReadAccess(): Promise<HealthReadAccess> {
  const access = readPreviewSetting<HealthReadAccess | 'pending' | 'failed'>('healthReadAccess', 'granted');
  if (access === 'pending') return new Promise(() => undefined);
  return access === 'failed' ? Promise.reject(new Error('healthReadAccess=failed')) : Promise.resolve(access);
}

function createSleepSamples(daysAgo: number): SleepSample[] {
  const { sleepMinutes } = readValues();
  if (sleepMinutes === null) return [];
  const isShortSleep = daysAgo >= SHORT_SLEEP_PERIOD.minDaysAgo && daysAgo <= SHORT_SLEEP_PERIOD.maxDaysAgo;
  const durationMs = (isShortSleep ? SHORT_SLEEP_PERIOD.sleepMinutes : sleepMinutes) * MINUTE_MS;
  const endMs = new Date().setHours(WAKE_HOUR, 0, 0, 0) - daysAgo * DAY_MS;
  return [{ startMs: endMs - durationMs, endMs, isAsleep: true }];
}

const previewHealthStore: HealthStore = {
  get provider() {
    return readPreviewSetting<HealthStore['provider']>('healthProvider', 'healthKit');
  },
  getReadAccess,
  requestReadAccess: getReadAccess,
  requestWriteAccess: () => Promise.resolve(getWriteAccess()),
  getStepCount: () => Promise.resolve(readValues().stepCount),
  getLatestHeartRate: () => Promise.resolve(readValues().heartRate),
  openProviderApp: () => Promise.resolve(recordPreviewEvent('openProviderApp')),

  listSleepSamples({ startMs, endMs }) {
    const dayCount = Math.round((endMs - startMs) / DAY_MS);
    return Promise.resolve(Array.from({ length: dayCount }, (_, daysAgo) => createSleepSamples(daysAgo)).flat());
  },

  listMindfulSessions({ startMs }) {
    const endMs = startMs + (readValues().mindfulMinutes ?? 0) * MINUTE_MS;
    return Promise.resolve([{ startMs, endMs }, ...savedSessions]);
  },

  saveMindfulSession(session) {
    if (getWriteAccess() === 'denied') return Promise.resolve('denied');
    savedSessions.push(session);
    recordPreviewEvent('saveMindfulSession', session);
    return Promise.resolve('saved');
  },
};

export function createPreviewHealthPorts(): HealthPorts {
  return { healthStore: previewHealthStore };
}
