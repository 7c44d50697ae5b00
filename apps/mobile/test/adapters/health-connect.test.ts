import * as HealthConnect from 'react-native-health-connect';
import appConfig from '../../app.config';
import { healthConnectStore } from '../../src/adapters/health/health-connect-store';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const MANIFEST_NAME_BY_RECORD_TYPE = {
  SleepSession: 'SLEEP',
  Steps: 'STEPS',
  HeartRate: 'HEART_RATE',
  MindfulnessSession: 'MINDFULNESS',
};
const INTERVAL = { startMs: 1000, endMs: 9000 };
const nativeModule = jest.mocked(HealthConnect);

const formatTime = (timeMs) => new Date(timeMs).toISOString();
const createTimes = (startMs, endMs) => ({ startTime: formatTime(startMs), endTime: formatTime(endMs) });
const grantPermission = (accessType, recordType) =>
  nativeModule.getGrantedPermissions.mockResolvedValue([{ accessType, recordType }]);

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE);
  nativeModule.initialize.mockResolvedValue(true);
  nativeModule.getGrantedPermissions.mockResolvedValue([]);
});

describe('Health Connect store', () => {
  it.each([
    ['SDK_UNAVAILABLE', 'unavailable'],
    ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', 'install_required'],
    ['SDK_AVAILABLE', 'denied'],
  ])('maps %s without permissions to %s', async (status, expected) => {
    nativeModule.getSdkStatus.mockResolvedValue(nativeModule.SdkAvailabilityStatus[status]);
    expect(await healthConnectStore.requestReadAccess()).toBe(expected);
  });

  it('treats one granted type as access', async () => {
    grantPermission('read', 'Steps');
    expect(await healthConnectStore.getReadAccess()).toBe('granted');
  });

  it('requests exactly the health permissions that app.config.ts declares', async () => {
    await healthConnectStore.requestReadAccess();
    await healthConnectStore.requestWriteAccess();
    const requestedNames = nativeModule.requestPermission.mock.calls
      .flat(2)
      .map(
        ({ accessType, recordType }) =>
          `android.permission.health.${accessType.toUpperCase()}_${MANIFEST_NAME_BY_RECORD_TYPE[recordType]}`,
      );
    expect(requestedNames).toEqual(appConfig.android.permissions.filter((name) => name.includes('.health.')));
  });

  it('does not read a type without permission', async () => {
    grantPermission('read', 'Steps');
    await healthConnectStore.listSleepSamples(INTERVAL);
    expect(nativeModule.readRecords).not.toHaveBeenCalled();
  });

  it.each([null, ''])('reads pages until pageToken is %j', async (pageToken) => {
    grantPermission('read', 'MindfulnessSession');
    nativeModule.readRecords.mockImplementation(async (_type, options) =>
      options.pageToken === 'second'
        ? { records: [createTimes(3000, 4000)], pageToken }
        : { records: [createTimes(1000, 2000)], pageToken: 'second' },
    );
    expect(await healthConnectStore.listMindfulSessions(INTERVAL)).toEqual([
      { startMs: 1000, endMs: 2000 },
      { startMs: 3000, endMs: 4000 },
    ]);
  });

  it.each([1, 3, 7])('reports stage %i of a sleep session as awake', async (stage) => {
    grantPermission('read', 'SleepSession');
    const stages = [
      { ...createTimes(1000, 2000), stage: HealthConnect.SleepStageType.DEEP },
      { ...createTimes(2000, 3000), stage },
    ];
    nativeModule.readRecords.mockResolvedValue({ records: [{ ...createTimes(1000, 5000), stages }] });
    expect(await healthConnectStore.listSleepSamples(INTERVAL)).toEqual([
      { startMs: 1000, endMs: 5000, isAsleep: true },
      { startMs: 2000, endMs: 3000, isAsleep: false },
    ]);
  });

  it.each([
    [1204, 1204],
    [0, null],
  ])('maps the aggregated step total %i to %s', async (total, expected) => {
    grantPermission('read', 'Steps');
    nativeModule.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: total });
    expect(await healthConnectStore.getStepCount(INTERVAL)).toBe(expected);
  });

  it('takes the latest heart rate across records', async () => {
    grantPermission('read', 'HeartRate');
    nativeModule.readRecords.mockResolvedValue({
      records: [
        { samples: [{ time: formatTime(4000), beatsPerMinute: 90 }] },
        { samples: [{ time: formatTime(5000), beatsPerMinute: 68 }] },
      ],
    });
    expect(await healthConnectStore.getLatestHeartRate(INTERVAL)).toBe(68);
  });

  it('saves only the times of a mindful session', async () => {
    grantPermission('write', 'MindfulnessSession');
    await healthConnectStore.saveMindfulSession(INTERVAL);
    expect(nativeModule.insertRecords).toHaveBeenCalledWith([
      {
        recordType: 'MindfulnessSession',
        mindfulnessSessionType: 0,
        metadata: { recordingMethod: 1 },
        ...createTimes(1000, 9000),
      },
    ]);
  });

  it('returns denied for a save with only the read permission', async () => {
    grantPermission('read', 'MindfulnessSession');
    expect(await healthConnectStore.saveMindfulSession(INTERVAL)).toBe('denied');
  });
});
