import { DAY_MS, type TimeInterval } from '@wellness/domain';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MindfulnessSessionType,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type Permission,
  type RecordResult,
} from 'react-native-health-connect';
import type { HealthReadAccess, HealthStore } from '../../ports/health-ports';

const READ_TYPES = ['SleepSession', 'Steps', 'HeartRate', 'MindfulnessSession'] as const;
type ReadType = (typeof READ_TYPES)[number];

const WRITE_PERMISSION: Permission = { accessType: 'write', recordType: 'MindfulnessSession' };
/** SleepSessionRecord.STAGE_TYPE_AWAKE_IN_BED, which the library returns but does not name. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES: readonly number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];
/** Records are ordered by start time, so the latest sample may be in an earlier record from another device. */
const HEART_RATE_RECORD_COUNT = 20;
const STORE_PAGE_URL = 'market://details?id=com.google.android.apps.healthdata';

function createReadPermission(recordType: ReadType): Permission {
  return { accessType: 'read', recordType };
}

function formatInterval({ startMs, endMs }: TimeInterval) {
  return { startTime: new Date(startMs).toISOString(), endTime: new Date(endMs).toISOString() };
}

function parseInterval({ startTime, endTime }: { startTime: string; endTime: string }): TimeInterval {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

function createFilter(interval: TimeInterval) {
  return { operator: 'between', ...formatInterval(interval) } as const;
}

/** readRecords selects by start time, so the filter also covers a record that started on the day before. */
function createOverlapFilter({ startMs, endMs }: TimeInterval) {
  return createFilter({ startMs: startMs - DAY_MS, endMs });
}

/** Returns false without Health Connect. Every data call rejects until the client is initialized. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function hasAnyPermission(permissions: Permission[]): Promise<boolean> {
  if (!(await initializeClient())) return false;
  return (await getGrantedPermissions()).some((granted) =>
    permissions.some(
      ({ accessType, recordType }) => accessType === granted.accessType && recordType === granted.recordType,
    ),
  );
}

function canRead(recordType: ReadType): Promise<boolean> {
  return hasAnyPermission([createReadPermission(recordType)]);
}

async function getReadAccess(): Promise<HealthReadAccess> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unavailable';
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'install_required';
  return (await hasAnyPermission(READ_TYPES.map(createReadPermission))) ? 'granted' : 'denied';
}

async function readAllRecords<Type extends ReadType>(recordType: Type, interval: TimeInterval) {
  if (!(await canRead(recordType))) return [];
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  // The last page has a null or an empty token, depending on the Android version.
  do {
    const page = await readRecords(recordType, { timeRangeFilter: createOverlapFilter(interval), pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

export const healthConnectStore: HealthStore = {
  provider: 'healthConnect',
  getReadAccess,

  async requestReadAccess() {
    if (await initializeClient()) await requestPermission(READ_TYPES.map(createReadPermission));
    return getReadAccess();
  },

  async requestWriteAccess() {
    if (await initializeClient()) await requestPermission([WRITE_PERMISSION]);
    return (await hasAnyPermission([WRITE_PERMISSION])) ? 'granted' : 'denied';
  },

  async listSleepSamples(interval) {
    const sessions = await readAllRecords('SleepSession', interval);
    const awakeStages = sessions
      .flatMap(({ stages = [] }) => stages)
      .filter(({ stage }) => AWAKE_STAGES.includes(stage));
    return [
      ...sessions.map((session) => ({ ...parseInterval(session), isAsleep: true })),
      ...awakeStages.map((stage) => ({ ...parseInterval(stage), isAsleep: false })),
    ];
  },

  async listMindfulSessions(interval) {
    return (await readAllRecords('MindfulnessSession', interval)).map(parseInterval);
  },

  async getStepCount(interval) {
    if (!(await canRead('Steps'))) return null;
    const result = await aggregateRecord({ recordType: 'Steps', timeRangeFilter: createFilter(interval) });
    // The library reports a missing total as 0.
    return result.COUNT_TOTAL === 0 ? null : result.COUNT_TOTAL;
  },

  async getLatestHeartRate(interval) {
    if (!(await canRead('HeartRate'))) return null;
    const { records } = await readRecords('HeartRate', {
      timeRangeFilter: createOverlapFilter(interval),
      ascendingOrder: false,
      pageSize: HEART_RATE_RECORD_COUNT,
    });
    const [latestSample] = records
      .flatMap(({ samples }) => samples)
      .filter(({ time }) => Date.parse(time) >= interval.startMs)
      .sort((first, second) => Date.parse(second.time) - Date.parse(first.time));
    return latestSample?.beatsPerMinute ?? null;
  },

  async saveMindfulSession(session) {
    if (!(await hasAnyPermission([WRITE_PERMISSION]))) return 'denied';
    // Other apps can read the record, so it has no title and no type that would identify the exercise.
    await insertRecords([
      {
        recordType: 'MindfulnessSession',
        mindfulnessSessionType: MindfulnessSessionType.UNKNOWN,
        metadata: { recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED },
        ...formatInterval(session),
      },
    ]);
    return 'saved';
  },

  async openProviderApp() {
    if (await initializeClient()) openHealthConnectSettings();
    else await Linking.openURL(STORE_PAGE_URL);
  },
};
