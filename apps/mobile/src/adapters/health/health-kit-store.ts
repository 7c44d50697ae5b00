import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueNotApplicable,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
  saveCategorySample,
} from '@kingstinct/react-native-healthkit';
import type { TimeInterval } from '@wellness/domain';
import { Linking } from 'react-native';
import type { HealthReadAccess, HealthStore } from '../../ports/health-ports';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const MINDFUL_TYPE = 'HKCategoryTypeIdentifierMindfulSession';
const STEP_TYPE = 'HKQuantityTypeIdentifierStepCount';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const READ_REQUEST = { toRead: [SLEEP_TYPE, STEP_TYPE, HEART_RATE_TYPE, MINDFUL_TYPE] } as const;
const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

/** Matches every sample that overlaps the interval. */
function createFilter({ startMs, endMs }: TimeInterval) {
  return { date: { startDate: new Date(startMs), endDate: new Date(endMs) } };
}

function getSampleInterval({ startDate, endDate }: { startDate: Date; endDate: Date }): TimeInterval {
  return { startMs: startDate.getTime(), endMs: endDate.getTime() };
}

async function getReadAccess(): Promise<HealthReadAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  // A query rejects until the user has answered the dialog, which a reset of the privacy settings undoes.
  const requestStatus = await getRequestStatusForAuthorization(READ_REQUEST);
  return requestStatus === AuthorizationRequestStatus.unnecessary ? 'granted' : 'denied';
}

function canWriteMindfulSessions(): boolean {
  return authorizationStatusFor(MINDFUL_TYPE) === AuthorizationStatus.sharingAuthorized;
}

export const healthKitStore: HealthStore = {
  provider: 'healthKit',
  getReadAccess,

  async requestReadAccess() {
    if (isHealthDataAvailable()) await requestAuthorization(READ_REQUEST);
    return getReadAccess();
  },

  async requestWriteAccess() {
    // The result of requestAuthorization only says that the dialog completed.
    await requestAuthorization({ toShare: [MINDFUL_TYPE] });
    return canWriteMindfulSessions() ? 'granted' : 'denied';
  },

  async listSleepSamples(interval) {
    const samples = await queryCategorySamples(SLEEP_TYPE, { filter: createFilter(interval), limit: NO_LIMIT });
    return samples
      .filter(({ value }) => value !== CategoryValueSleepAnalysis.inBed)
      .map((sample) => ({ ...getSampleInterval(sample), isAsleep: sample.value !== CategoryValueSleepAnalysis.awake }));
  },

  async listMindfulSessions(interval) {
    const samples = await queryCategorySamples(MINDFUL_TYPE, { filter: createFilter(interval), limit: NO_LIMIT });
    return samples.map(getSampleInterval);
  },

  async getStepCount(interval) {
    const { sumQuantity } = await queryStatisticsForQuantity(STEP_TYPE, ['cumulativeSum'], {
      filter: createFilter(interval),
      unit: 'count',
    });
    return sumQuantity ? Math.round(sumQuantity.quantity) : null;
  },

  async getLatestHeartRate(interval) {
    const [sample] = await queryQuantitySamples(HEART_RATE_TYPE, {
      filter: createFilter(interval),
      unit: 'count/min',
      ascending: false,
      limit: 1,
    });
    return sample ? Math.round(sample.quantity) : null;
  },

  async saveMindfulSession({ startMs, endMs }) {
    if (!canWriteMindfulSessions()) return 'denied';
    const { notApplicable } = CategoryValueNotApplicable;
    const sample = await saveCategorySample(MINDFUL_TYPE, notApplicable, new Date(startMs), new Date(endMs));
    if (!sample) throw new Error(`saveCategorySample returned no sample for identifier=${MINDFUL_TYPE}`);
    return 'saved';
  },

  async openProviderApp() {
    await Linking.openURL(HEALTH_APP_URL);
  },
};
