import type {
  HealthAvailability,
  HealthChanges,
  HealthSource,
} from '@tarelka/core/health/metrics/HealthSource';
import {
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
  aggregateGroupByPeriod,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  revokeAllPermissions,
  SdkAvailabilityStatus,
  type AggregateResult,
  type ReadRecordsOptions,
} from 'react-native-health-connect';
import { convertRecord, RECORD_TYPES, type SourceRecord } from './healthConnectRecords';

const INSTALL_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

function throwCodedError({ code, message }: Error & { code?: string }): never {
  // The library has no error code for an exceeded quota.
  if (/quota/i.test(message)) throw new CodedError('health_rate_limited', message);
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

async function listGrantedTypes(): Promise<HealthDataType[]> {
  const permissions = await getGrantedPermissions();
  return HEALTH_DATA_TYPES.filter((type) =>
    permissions.some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[type],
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
    samples.push(...page.records.map((record) => convertRecord(type, record)));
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
    for (const { record } of page.upsertionChanges) {
      const sample = convertRecord(type, record as SourceRecord<RecordedType>);
      samplesById.set(sample.id, sample);
    }
    nextToken = page.nextChangesToken;
    hasMore = page.hasMore;
  }
  return {
    nextToken,
    upsertedSamples: [...samplesById.values()].filter((sample) => sample !== null),
    deletedIds: [...samplesById.keys()].filter((id) => samplesById.get(id) === null),
  };
}

export const healthSource: HealthSource = {
  historyDayCount: 30,
  getAvailability: () => getAvailability().catch(throwCodedError),
  listGrantedTypes: () => listGrantedTypes().catch(throwCodedError),
  readSamples: (...parameters) => readSamples(...parameters).catch(throwCodedError),
  readDailyTotals: (...parameters) => readDailyTotals(...parameters).catch(throwCodedError),
  readChanges: (...parameters) => readChanges(...parameters).catch(throwCodedError),
  async createChangeToken(type) {
    const page = await getChanges({ recordTypes: [RECORD_TYPES[type]] }).catch(throwCodedError);
    return page.nextChangesToken;
  },
  async requestAccess() {
    await requestPermission(
      Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType })),
    ).catch(throwCodedError);
  },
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
