import {
  ENERGY_BUCKET_MINUTES,
  type EnergyBucket,
} from '@tarelka/core/health/metrics/energyBuckets';
import { EXPORT_KINDS, type ExportKind } from '@tarelka/core/health/metrics/healthExports';
import type {
  HealthAvailability,
  HealthChanges,
  HealthSource,
} from '@tarelka/core/health/metrics/HealthSource';
import {
  createMeasurements,
  getDayStartMs,
  HEALTH_DATA_TYPES,
  type DailyTotalType,
  type DailyValue,
  type HealthDataType,
  type HealthSample,
  type RecordedType,
} from '@tarelka/core/health/metrics/samples';
import { CodedError } from '@tarelka/core/platform/api/errors';
import { addDays, formatInstant, type LocalDate } from '@tarelka/core/platform/common/dates';
import { openURL } from 'expo-linking';
import {
  aggregateGroupByDuration,
  aggregateGroupByPeriod,
  aggregateRecord,
  deleteRecordsByUuids,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  revokeAllPermissions,
  SdkAvailabilityStatus,
  type AggregateResult,
  type ReadRecordsOptions,
} from 'react-native-health-connect';
import {
  convertExport,
  EXPORT_RECORD_TYPES,
  getClientRecordId,
  isOwnRecord,
} from './healthConnectExports';
import { convertRecord, RECORD_TYPES, type SourceRecord } from './healthConnectRecords';

const INSTALL_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const MEASUREMENT_RECORD_TYPES = ['Distance', 'HeartRate'] as const;

type LibraryError = Error & { code?: string };

/** The library has no error code for an exceeded quota. */
function isQuotaError({ message }: LibraryError): boolean {
  return /quota/i.test(message);
}

function throwCodedError(error: LibraryError): never {
  const { code, message } = error;
  if (isQuotaError(error)) throw new CodedError('health_rate_limited', message);
  throw new CodedError(
    code === 'PERMISSION_ERROR' ? 'health_permission_revoked' : 'health_read_failed',
    `${code}: ${message}`,
  );
}

function createTimeFilter(startMs: number, endMs: number): ReadRecordsOptions['timeRangeFilter'] {
  return { operator: 'between', startTime: formatInstant(startMs), endTime: formatInstant(endMs) };
}

async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED)
    return 'installRequired';
  return status === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize())
    ? 'available'
    : 'unsupported';
}

async function listGrantedRecordTypes(accessType: 'read' | 'write'): Promise<string[]> {
  return (await getGrantedPermissions())
    .filter((permission) => permission.accessType === accessType)
    .map(({ recordType }) => recordType);
}

async function listGrantedTypes(): Promise<HealthDataType[]> {
  const recordTypes = await listGrantedRecordTypes('read');
  return HEALTH_DATA_TYPES.filter((type) => recordTypes.includes(RECORD_TYPES[type]));
}

async function listWritableKinds(): Promise<ExportKind[]> {
  const recordTypes = await listGrantedRecordTypes('write');
  return EXPORT_KINDS.filter((kind) => recordTypes.includes(EXPORT_RECORD_TYPES[kind]));
}

/** Distance and heart rate are separate records that the session's app wrote in its time range. */
async function convertSession(
  record: SourceRecord<'exercise'>,
  grantedRecordTypes: readonly string[],
): Promise<HealthSample> {
  const sample = convertRecord('exercise', record);
  const origin = record.metadata?.dataOrigin;
  const request = {
    timeRangeFilter: createTimeFilter(sample.startMs, sample.endMs),
    dataOriginFilter: origin ? [origin] : [],
  };
  const distance = grantedRecordTypes.includes('Distance')
    ? await aggregateRecord({ ...request, recordType: 'Distance' })
    : null;
  const heartRate = grantedRecordTypes.includes('HeartRate')
    ? await aggregateRecord({ ...request, recordType: 'HeartRate' })
    : null;
  return {
    ...sample,
    measurements: createMeasurements(
      distance?.DISTANCE.inMeters,
      heartRate?.BPM_AVG,
      heartRate?.BPM_MAX,
    ),
  };
}

async function convertRecords(
  type: RecordedType,
  records: readonly SourceRecord<RecordedType>[],
): Promise<HealthSample[]> {
  const otherRecords = records.filter((record) => !isOwnRecord(record));
  if (type !== 'exercise') return otherRecords.map((record) => convertRecord(type, record));
  const grantedRecordTypes = await listGrantedRecordTypes('read');
  return Promise.all(
    otherRecords.map((record) =>
      convertSession(record as SourceRecord<'exercise'>, grantedRecordTypes),
    ),
  );
}

async function readSamples(
  type: RecordedType,
  startMs: number,
  endMs: number,
): Promise<HealthSample[]> {
  const timeRangeFilter = createTimeFilter(startMs, endMs);
  const samples: HealthSample[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(RECORD_TYPES[type], {
      timeRangeFilter,
      ...(pageToken && { pageToken }),
    });
    samples.push(...(await convertRecords(type, page.records)));
    // The last page has a null or an empty token, depending on the Android version.
    pageToken = page.pageToken;
  } while (pageToken);
  return samples;
}

async function readDailyTotals(
  type: DailyTotalType,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyValue[]> {
  const groups = await aggregateGroupByPeriod({
    recordType: RECORD_TYPES[type],
    timeRangeFilter: createTimeFilter(getDayStartMs(startDate), getDayStartMs(addDays(endDate, 1))),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date-time without a zone. A date without data aggregates to 0.
  return groups
    .map(({ startTime, result }) => ({
      date: startTime.slice(0, 10),
      value:
        type === 'steps'
          ? (result as AggregateResult<'Steps'>).COUNT_TOTAL
          : (result as AggregateResult<'ActiveCaloriesBurned'>).ACTIVE_CALORIES_TOTAL
              .inKilocalories,
    }))
    .filter(({ value }) => value > 0);
}

async function readEnergyBuckets(startMs: number, endMs: number): Promise<EnergyBucket[]> {
  const groups = await aggregateGroupByDuration({
    recordType: 'ActiveCaloriesBurned',
    timeRangeFilter: createTimeFilter(startMs, endMs),
    timeRangeSlicer: { duration: 'MINUTES', length: ENERGY_BUCKET_MINUTES },
  });
  // Unlike that of a period, this `startTime` is an instant.
  return groups.map(({ startTime, result }) => ({
    startMs: Date.parse(startTime),
    kcal: result.ACTIVE_CALORIES_TOTAL.inKilocalories,
  }));
}

async function readChanges(type: RecordedType, token: string): Promise<HealthChanges | null> {
  /** The last change of each record id; null is a deletion. */
  const samplesById = new Map<string, HealthSample | null>();
  let nextToken = token;
  let hasMore = true;
  while (hasMore) {
    const page = await getChanges({ changesToken: nextToken });
    if (page.changesTokenExpired) return null;
    // The library loses the order within a page; a record that still has content is kept.
    for (const { recordId } of page.deletionChanges) samplesById.set(recordId, null);
    const records = page.upsertionChanges.map(({ record }) => record as SourceRecord<RecordedType>);
    for (const sample of await convertRecords(type, records)) samplesById.set(sample.id, sample);
    nextToken = page.nextChangesToken;
    hasMore = page.hasMore;
  }
  return {
    nextToken,
    upsertedSamples: [...samplesById.values()].filter((sample) => sample !== null),
    deletedIds: [...samplesById.keys()].filter((id) => samplesById.get(id) === null),
  };
}

async function deleteRecord(kind: ExportKind, id: string): Promise<void> {
  await deleteRecordsByUuids(EXPORT_RECORD_TYPES[kind], [], [getClientRecordId(id)]).catch(
    async (error: LibraryError) => {
      if (error.code !== 'UNDERLYING_ERROR' || isQuotaError(error)) throw error;
      // An unknown id has the code of an IPC failure. After a real one, this call rejects too.
      await getGrantedPermissions();
    },
  );
}

export const healthSource: HealthSource = {
  historyDayCount: 30,
  getProvider: () => Promise.resolve('healthConnect'),
  getAvailability: () => getAvailability().catch(throwCodedError),
  listGrantedTypes: () => listGrantedTypes().catch(throwCodedError),
  readSamples: (...parameters) => readSamples(...parameters).catch(throwCodedError),
  readDailyTotals: (...parameters) => readDailyTotals(...parameters).catch(throwCodedError),
  readEnergyBuckets: (...parameters) => readEnergyBuckets(...parameters).catch(throwCodedError),
  readChanges: (...parameters) => readChanges(...parameters).catch(throwCodedError),
  async createChangeToken(type) {
    const page = await getChanges({ recordTypes: [RECORD_TYPES[type]] }).catch(throwCodedError);
    return page.nextChangesToken;
  },
  async requestAccess() {
    await requestPermission(
      [...Object.values(RECORD_TYPES), ...MEASUREMENT_RECORD_TYPES].map((recordType) => ({
        accessType: 'read',
        recordType,
      })),
    ).catch(throwCodedError);
  },
  listWritableKinds: () => listWritableKinds().catch(throwCodedError),
  async requestWriteAccess(kind) {
    await requestPermission([{ accessType: 'write', recordType: EXPORT_RECORD_TYPES[kind] }]).catch(
      throwCodedError,
    );
  },
  async writeRecord(record, version) {
    await insertRecords([convertExport(record, version)]).catch(throwCodedError);
  },
  deleteRecord: (...parameters) => deleteRecord(...parameters).catch(throwCodedError),
  async revokeAccess() {
    await revokeAllPermissions().catch(throwCodedError);
  },
  async openSettings() {
    openHealthConnectSettings();
  },
  async openInstallPage() {
    await openURL(INSTALL_URL);
  },
};
