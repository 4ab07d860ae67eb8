import * as library from '@kingstinct/react-native-healthkit';
import { beforeEach, expect, test, vi } from 'vitest';
import { openOfflineAccount } from '../../../../test/openOfflineAccount';
import { readConnection } from '../../../repositories/health/metrics/connectionRepository';
import { listMetricValues } from '../../../repositories/health/metrics/metricRepository';
import { listSamples } from '../../../repositories/health/metrics/sampleRepository';
import { healthSource } from './healthSource.ios';
import { importHealthData } from './importHealthData';

/** HealthKit's insertions and deletions in order; an anchor is an index into it. */
const changeLog = vi.hoisted(() => []);

vi.mock('expo-linking', () => ({}));
vi.mock('@kingstinct/react-native-healthkit', () => {
  async function queryWithAnchor(identifier, { anchor = 0, filter: { date, NOT } }) {
    const changes = changeLog.slice(Number(anchor)).filter(({ name }) => identifier.endsWith(name));
    const deletedSamples = changes.filter(({ isDeletion }) => isDeletion);
    const samples = changes.filter(
      ({ uuid, endDate, sourceRevision }) =>
        !deletedSamples.some((deleted) => deleted.uuid === uuid) &&
        sourceRevision.source.bundleIdentifier !== NOT[0].sources[0].bundleIdentifier &&
        endDate >= (date?.startDate ?? 0),
    );
    return { samples, workouts: samples, deletedSamples, newAnchor: String(changeLog.length) };
  }
  const querySamples = async (...parameters) => (await queryWithAnchor(...parameters)).samples;
  return {
    AuthorizationRequestStatus: { shouldRequest: 1 },
    AuthorizationStatus: { sharingAuthorized: 2 },
    currentAppSource: () => ({ bundleIdentifier: 'app.tarelka' }),
    isHealthDataAvailable: () => true,
    isProtectedDataAvailableAsync: vi.fn(async () => true),
    getRequestStatusForAuthorization: vi.fn(async () => 2),
    authorizationStatusFor: vi.fn(() => 2),
    queryQuantitySamples: vi.fn(querySamples),
    queryCategorySamples: querySamples,
    queryWorkoutSamples: (options) => querySamples('Workout', options),
    queryQuantitySamplesWithAnchor: queryWithAnchor,
    queryCategorySamplesWithAnchor: queryWithAnchor,
    queryWorkoutSamplesWithAnchor: (options) => queryWithAnchor('Workout', options),
    queryStatisticsCollectionForQuantity: vi.fn(),
    saveQuantitySample: vi.fn(),
    saveWorkoutSample: vi.fn(),
    deleteObjects: vi.fn(async () => 1),
  };
});

const TODAY = '2026-06-12';
const createTime = (dayAndTime) => new Date(`2026-06-${dayAndTime}`);
const timeMs = createTime('12T12:00').getTime();

let database;

function addSample(name, fields, start = '12T06:00', end = start, bundleIdentifier = 'watch') {
  const uuid = `sample-${changeLog.length}`;
  changeLog.push({
    name,
    uuid,
    startDate: createTime(start),
    endDate: createTime(end),
    sourceRevision: { source: { bundleIdentifier } },
    ...fields,
  });
  return uuid;
}

async function importValues(metric) {
  await importHealthData(database, healthSource, timeMs, true);
  return (await listMetricValues(database, metric, '2026-01-01', TODAY)).map(({ value }) => value);
}

beforeEach(async () => {
  vi.resetAllMocks();
  vi.setSystemTime(timeMs);
  changeLog.length = 0;
  ({ database } = (await openOfflineAccount()).records);
});

test('nothing is queried before access was requested', async () => {
  addSample('BodyMass', { quantity: 70 });
  library.getRequestStatusForAuthorization.mockResolvedValue(1);
  expect(await importValues('weight')).toEqual([]);
  expect(library.queryQuantitySamples).not.toHaveBeenCalled();
});

test('percentages, wrist temperature, HRV and daily totals are converted', async () => {
  addSample('OxygenSaturation', { quantity: 0.97 });
  addSample('SDNN', { quantity: 48 });
  addSample('WristTemperature', { quantity: 35 }, '11T06:00');
  addSample('WristTemperature', { quantity: 36 });
  addSample('StepCount', { quantity: 1 });
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: createTime('11T00:00') },
    { startDate: createTime('12T00:00'), sumQuantity: { quantity: 8200 } },
  ]);
  expect(await importValues('spo2')).toEqual([97]);
  expect(await importValues('skinTemp')).toEqual([-0.5, 0.5]);
  expect(await importValues('steps')).toEqual([8200]);
  expect(await importValues('hrv')).toEqual([48]);
  expect(await listSamples(database, ['hrv'], TODAY, TODAY)).toMatchObject([{ hrvMethod: 'sdnn' }]);
  expect(await readConnection(database)).toMatchObject({
    provider: 'appleHealth',
    grantedTypes: ['steps', 'hrv', 'spo2', 'skinTemp'],
    failure: null,
  });
});

test('a night comes from the source with stages, and grows when more of it arrives', async () => {
  addSample('SleepAnalysis', { value: 0 }, '10T22:00', '11T07:00', 'phone');
  addSample('SleepAnalysis', { value: 1 }, '11T22:00', '12T08:00', 'mattress');
  addSample('SleepAnalysis', { value: 0 }, '11T22:30', '12T05:00');
  addSample('SleepAnalysis', { value: 3 }, '11T23:00', '12T02:00');
  addSample('SleepAnalysis', { value: 2 }, '12T02:00', '12T02:20');
  addSample('SleepAnalysis', { value: 4 }, '12T03:00', '12T05:00');
  expect(await importValues('sleep')).toEqual([300]);
  addSample('SleepAnalysis', { value: 5 }, '12T04:50', '12T06:30');
  expect(await importValues('sleep')).toEqual([390]);
  expect(await listSamples(database, ['sleep'], '2026-06-01', TODAY)).toMatchObject([
    { value: 480 },
  ]);
});

test('deletions follow, and own samples are not read back', async () => {
  addSample('IdentifierBodyMass', { quantity: 71 }, '10T07:00');
  const uuid = addSample('IdentifierBodyMass', { quantity: 70 }, '11T07:00');
  addSample('IdentifierBodyMass', { quantity: 69 }, '12T07:00', '12T07:00', 'app.tarelka');
  expect(await importValues('weight')).toEqual([71, 70]);
  changeLog.push({ name: 'IdentifierBodyMass', uuid, isDeletion: true });
  expect(await importValues('weight')).toEqual([71]);
});

test('a locked phone keeps the samples, and a denial, which looks like no data, deletes them', async () => {
  addSample('RestingHeartRate', { quantity: 58 });
  await importValues('restingHr');
  changeLog.length = 0;
  library.isProtectedDataAvailableAsync.mockResolvedValueOnce(false);
  expect(await importValues('restingHr')).toEqual([58]);
  expect(await importValues('restingHr')).toEqual([]);
});

test('a workout has its type, distance, heart rate and duration without pauses', async () => {
  const getStatistic = async () => ({
    averageQuantity: { quantity: 151.2 },
    maximumQuantity: { quantity: 172 },
  });
  addSample(
    'Workout',
    {
      workoutActivityType: 37,
      duration: { quantity: 1800 },
      totalDistance: { quantity: 5210 },
      getStatistic,
    },
    '12T07:00',
    '12T07:50',
  );
  await importHealthData(database, healthSource, timeMs);
  expect(await listSamples(database, ['exercise'], TODAY, TODAY)).toMatchObject([
    {
      activityType: 'running',
      value: 30,
      measurements: { distanceMeters: 5210, averageHeartRate: 151, maxHeartRate: 172 },
    },
  ]);
});

test('a meal replaces its earlier samples and skips the nutrients that are not allowed', async () => {
  library.authorizationStatusFor.mockImplementation((identifier) =>
    /Energy|Sodium/.test(identifier) ? 2 : 1,
  );
  await healthSource.writeRecord(
    {
      id: '1',
      kind: 'meal',
      name: 'Soup',
      nutrients: { kcal: 300, protein: 9, sodium: 120 },
      timeMs,
    },
    7,
  );
  expect(library.deleteObjects).toHaveBeenCalledBefore(library.saveQuantitySample);
  expect(library.deleteObjects).toHaveBeenCalledTimes(2);
  const { calls } = library.saveQuantitySample.mock;
  expect(calls.map((call) => call.slice(0, 3))).toEqual([
    ['HKQuantityTypeIdentifierDietaryEnergyConsumed', 'kcal', 300],
    ['HKQuantityTypeIdentifierDietarySodium', 'mg', 120],
  ]);
  expect(calls[0][5]).toMatchObject({
    HKFoodType: 'Soup',
    HKExternalUUID: '1',
    HKMetadataKeySyncVersion: 7,
  });
});

test.each([
  ['Code=11 "No data available for the specified predicate."', 1],
  ['Code=6 "Protected health data is inaccessible"', 0],
])('after a deletion that fails with %s, %i samples are saved', async (message, expected) => {
  library.deleteObjects.mockRejectedValue(new Error(`Error Domain=com.apple.healthkit ${message}`));
  await Promise.allSettled([
    healthSource.writeRecord({ id: '1', kind: 'meal', nutrients: { kcal: 300 }, timeMs }, 7),
  ]);
  expect(library.saveQuantitySample).toHaveBeenCalledTimes(expected);
});
