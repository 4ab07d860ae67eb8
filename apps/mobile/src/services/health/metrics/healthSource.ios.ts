import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type DateFilter,
} from '@kingstinct/react-native-healthkit';
import {
  ENERGY_BUCKET_MINUTES,
  type EnergyBucket,
} from '@tarelka/core/health/metrics/energyBuckets';
import { EXPORT_KINDS } from '@tarelka/core/health/metrics/healthExports';
import type { HealthChanges, HealthSource } from '@tarelka/core/health/metrics/HealthSource';
import {
  getDayStartMs,
  HEALTH_DATA_TYPES,
  type DailyTotalType,
  type DailyValue,
  type HealthDataType,
  type RecordedType,
} from '@tarelka/core/health/metrics/samples';
import { CodedError } from '@tarelka/core/platform/api/errors';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { addDays, getLocalDate, type LocalDate } from '@tarelka/core/platform/common/dates';
import { openURL } from 'expo-linking';
import { deleteExport, EXPORT_IDENTIFIERS, isWritable, saveExport } from './healthKitExports';
import { hasSamples, QUANTITY_TYPES, querySamples, READ_IDENTIFIERS } from './healthKitSamples';

const HISTORY_DAY_COUNT = 60;
/** Their values derive from several HealthKit samples, so any change requires a full read. */
const DERIVED_TYPES: readonly RecordedType[] = ['sleep', 'skinTemp'];

function throwCodedError({ message }: Error): never {
  throw new CodedError('health_read_failed', message);
}

function createRecentFilter(dayCount: number): DateFilter {
  return { startDate: new Date(Date.now() - dayCount * DAY_MS) };
}

async function openHealthApp(): Promise<void> {
  await openURL('x-apple-health://');
}

async function listGrantedTypes(): Promise<HealthDataType[]> {
  // A query for a type that was never requested fails.
  const status = await getRequestStatusForAuthorization({ toRead: READ_IDENTIFIERS });
  if (status === AuthorizationRequestStatus.shouldRequest) return [];
  if (!(await isProtectedDataAvailableAsync()))
    throw new Error('HealthKit is not readable while the device is locked');
  const results = await Promise.all(HEALTH_DATA_TYPES.map(hasSamples));
  return HEALTH_DATA_TYPES.filter((_, index) => results[index]);
}

async function readDailyTotals(
  type: DailyTotalType,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyValue[]> {
  const { identifier, unit } = QUANTITY_TYPES[type];
  const date = {
    startDate: new Date(getDayStartMs(startDate)),
    endDate: new Date(getDayStartMs(addDays(endDate, 1))),
  };
  const days = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    date.startDate,
    { day: 1 },
    { unit, filter: { date } },
  );
  // A sample that spans midnight also yields a partial total for the date before `startDate`.
  return days
    .map((day) => ({
      date: getLocalDate(day.startDate?.getTime() ?? 0),
      value: day.sumQuantity?.quantity ?? 0,
    }))
    .filter((total) => total.value > 0 && total.date >= startDate);
}

async function readEnergyBuckets(startMs: number, endMs: number): Promise<EnergyBucket[]> {
  const { identifier, unit } = QUANTITY_TYPES.activeKcal;
  const date = { startDate: new Date(startMs), endDate: new Date(endMs) };
  const buckets = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    date.startDate,
    { minute: ENERGY_BUCKET_MINUTES },
    { unit, filter: { date } },
  );
  return buckets
    .map(({ startDate, sumQuantity }) => ({
      startMs: startDate?.getTime() ?? 0,
      kcal: sumQuantity?.quantity ?? 0,
    }))
    .filter((bucket) => bucket.startMs < endMs);
}

async function readChanges(type: RecordedType, anchor: string): Promise<HealthChanges | null> {
  const { sourceSampleCount, ...changes } = await querySamples(type, {
    anchor,
    date: createRecentFilter(HISTORY_DAY_COUNT),
  });
  return DERIVED_TYPES.includes(type) && sourceSampleCount + changes.deletedIds.length > 0
    ? null
    : changes;
}

export const healthSource: HealthSource = {
  historyDayCount: HISTORY_DAY_COUNT,
  getProvider: () => Promise.resolve('appleHealth'),
  getAvailability: async () => (isHealthDataAvailable() ? 'available' : 'unsupported'),
  listGrantedTypes: () => listGrantedTypes().catch(throwCodedError),
  readDailyTotals: (...parameters) => readDailyTotals(...parameters).catch(throwCodedError),
  readEnergyBuckets: (...parameters) => readEnergyBuckets(...parameters).catch(throwCodedError),
  readChanges: (...parameters) => readChanges(...parameters).catch(throwCodedError),
  async readSamples(type, startMs, endMs) {
    // The extra day keeps the end of a night that began before `startMs` from becoming a session.
    const date = { startDate: new Date(startMs - DAY_MS), endDate: new Date(endMs) };
    const { upsertedSamples } = await querySamples(type, { date }).catch(throwCodedError);
    return upsertedSamples.filter((sample) => sample.startMs >= startMs);
  },
  async createChangeToken(type) {
    return (await querySamples(type, { date: createRecentFilter(1) }).catch(throwCodedError))
      .nextToken;
  },
  async requestAccess() {
    await requestAuthorization({ toRead: READ_IDENTIFIERS }).catch(throwCodedError);
  },
  // Only the user can revoke HealthKit permissions, in the Health app.
  revokeAccess: () => Promise.resolve(),
  openSettings: openHealthApp,
  openInstallPage: openHealthApp,
  listWritableKinds: async () =>
    EXPORT_KINDS.filter((kind) => EXPORT_IDENTIFIERS[kind].some(isWritable)),
  async requestWriteAccess(kind) {
    await requestAuthorization({ toShare: EXPORT_IDENTIFIERS[kind] }).catch(throwCodedError);
  },
  writeRecord: (...parameters) => saveExport(...parameters).catch(throwCodedError),
  deleteRecord: (...parameters) => deleteExport(...parameters).catch(throwCodedError),
};
