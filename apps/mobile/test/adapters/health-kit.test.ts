import * as HealthKit from '@kingstinct/react-native-healthkit';
import { healthKitStore } from '../../src/adapters/health/health-kit-store';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  CategoryValueNotApplicable: { notApplicable: 0 },
  CategoryValueSleepAnalysis: { inBed: 0, asleepUnspecified: 1, awake: 2, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  authorizationStatusFor: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
  saveCategorySample: jest.fn(),
}));

const INTERVAL = { startMs: 1000, endMs: 2000 };
const DATES = { startDate: new Date(1000), endDate: new Date(2000) };
const nativeModule = jest.mocked(HealthKit);

beforeEach(() => jest.resetAllMocks());

describe('HealthKit store', () => {
  it('reports a device without HealthKit as unavailable', async () => {
    nativeModule.isHealthDataAvailable.mockReturnValue(false);
    expect(await healthKitStore.requestReadAccess()).toBe('unavailable');
  });

  it.each([
    ['unnecessary', 'granted'],
    ['shouldRequest', 'denied'],
  ])('maps the request status %s to %s', async (status, expected) => {
    nativeModule.isHealthDataAvailable.mockReturnValue(true);
    nativeModule.getRequestStatusForAuthorization.mockResolvedValue(nativeModule.AuthorizationRequestStatus[status]);
    expect(await healthKitStore.getReadAccess()).toBe(expected);
  });

  it('reports a denied write although the dialog completed', async () => {
    nativeModule.requestAuthorization.mockResolvedValue(true);
    nativeModule.authorizationStatusFor.mockReturnValue(HealthKit.AuthorizationStatus.sharingDenied);
    expect(await healthKitStore.requestWriteAccess()).toBe('denied');
  });

  it.each([
    ['inBed', []],
    ['awake', [{ ...INTERVAL, isAsleep: false }]],
    ['asleepUnspecified', [{ ...INTERVAL, isAsleep: true }]],
    ['asleepREM', [{ ...INTERVAL, isAsleep: true }]],
  ])('maps the sleep value %s', async (name, expected) => {
    nativeModule.queryCategorySamples.mockResolvedValue([
      { ...DATES, value: nativeModule.CategoryValueSleepAnalysis[name] },
    ]);
    expect(await healthKitStore.listSleepSamples(INTERVAL)).toEqual(expected);
  });

  it.each([
    [{ sumQuantity: { quantity: 1203.6 } }, 1204],
    [{}, null],
  ])('maps the step statistics %j to %s', async (statistics, expected) => {
    nativeModule.queryStatisticsForQuantity.mockResolvedValue(statistics);
    expect(await healthKitStore.getStepCount(INTERVAL)).toBe(expected);
  });

  it('requests the newest heart rate in beats per minute', async () => {
    nativeModule.queryQuantitySamples.mockResolvedValue([]);
    await healthKitStore.getLatestHeartRate(INTERVAL);
    expect(nativeModule.queryQuantitySamples).toHaveBeenCalledWith('HKQuantityTypeIdentifierHeartRate', {
      filter: { date: DATES },
      unit: 'count/min',
      ascending: false,
      limit: 1,
    });
  });

  it('saves only the times of a mindful session', async () => {
    nativeModule.authorizationStatusFor.mockReturnValue(HealthKit.AuthorizationStatus.sharingAuthorized);
    nativeModule.saveCategorySample.mockResolvedValue(DATES);
    await healthKitStore.saveMindfulSession(INTERVAL);
    expect(nativeModule.saveCategorySample.mock.calls).toEqual([
      ['HKCategoryTypeIdentifierMindfulSession', 0, new Date(1000), new Date(2000)],
    ]);
  });

  it('returns denied for a save after the permission was revoked', async () => {
    nativeModule.authorizationStatusFor.mockReturnValue(HealthKit.AuthorizationStatus.sharingDenied);
    expect(await healthKitStore.saveMindfulSession(INTERVAL)).toBe('denied');
  });
});
