import { HEALTH_DATA_TYPES } from '@tarelka/core/health/metrics/samples';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import * as library from 'react-native-health-connect';
import { beforeEach, expect, test, vi } from 'vitest';
import { openOfflineAccount } from '../../../../test/openOfflineAccount';
import { readConnection } from '../../../repositories/health/metrics/connectionRepository';
import { listMetricValues } from '../../../repositories/health/metrics/metricRepository';
import { listSamples } from '../../../repositories/health/metrics/sampleRepository';
import {
  connectHealthSource,
  disconnectHealthSource,
  refreshHealthData,
} from '../../../stores/health/metrics/connectionStore';
import { restoreSession } from '../../../stores/platform/sessions/sessionActions';
import { loadDailySummary } from './dailySummary';
import { RECORD_TYPES } from './healthConnectRecords';
import { healthSource } from './healthSource.android';

vi.mock('expo-linking', () => ({}));
vi.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  ...Object.fromEntries(
    [
      'getSdkStatus',
      'initialize',
      'getGrantedPermissions',
      'requestPermission',
      'revokeAllPermissions',
      'readRecords',
      'aggregateGroupByDuration',
      'aggregateGroupByPeriod',
      'getChanges',
      'aggregateRecord',
      'insertRecords',
      'deleteRecordsByUuids',
    ].map((name) => [name, vi.fn()]),
  ),
}));

const TODAY = '2026-06-12';
const NO_CHANGES = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'token',
  hasMore: false,
  changesTokenExpired: false,
};

let records;
let timeMs;

function convertLocalTime(localTime) {
  return new Date(localTime).toISOString();
}

function createRecord(id, fields, start = `${TODAY}T06:00`, end = `${TODAY}T06:30`) {
  return {
    metadata: { id },
    time: convertLocalTime(start),
    startTime: convertLocalTime(start),
    endTime: convertLocalTime(end),
    ...fields,
  };
}

function createWeight(id, inKilograms, date) {
  return createRecord(id, { weight: { inKilograms } }, `${date}T07:00`);
}

function grantRecordTypes(...recordTypes) {
  library.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function mockRecords(recordsByType) {
  grantRecordTypes(...Object.keys(recordsByType));
  library.readRecords.mockImplementation(async (recordType, { timeRangeFilter }) => ({
    records: recordsByType[recordType].filter(
      ({ startTime }) => startTime >= timeRangeFilter.startTime,
    ),
    pageToken: null,
  }));
}

function advanceClockAndImport(minutes) {
  timeMs += minutes * MINUTE_MS;
  return refreshHealthData();
}

async function listValues(metric) {
  return (await listMetricValues(records.database, metric, '2026-01-01', TODAY)).map(
    ({ date, value }) => [date, value],
  );
}

beforeEach(async () => {
  vi.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(3);
  library.initialize.mockResolvedValue(true);
  library.getChanges.mockResolvedValue(NO_CHANGES);
  for (const name of ['aggregateGroupByPeriod', 'requestPermission', 'revokeAllPermissions'])
    library[name].mockResolvedValue([]);
  timeMs = new Date(`${TODAY}T12:00`).getTime();
  ({ records } = await openOfflineAccount({ healthSource, clock: { getTime: () => timeMs } }));
  await restoreSession();
});

test.each([
  [1, 'unsupported'],
  [2, 'installRequired'],
])('SDK status %i is %s and hides the scores', async (status, availability) => {
  library.getSdkStatus.mockResolvedValue(status);
  await advanceClockAndImport(0);
  expect(await loadDailySummary(records, TODAY)).toMatchObject({
    connection: { availability, failure: null },
    scores: null,
  });
  expect(library.initialize).not.toHaveBeenCalled();
});

test('every record type is converted to metric units', async () => {
  mockRecords({
    RestingHeartRate: [
      createRecord('a', { beatsPerMinute: 58 }),
      createRecord('zero', { beatsPerMinute: 0 }),
    ],
    HeartRateVariabilityRmssd: [createRecord('b', { heartRateVariabilityMillis: 47.5 })],
    RespiratoryRate: [createRecord('c', { rate: 14.2 })],
    OxygenSaturation: [createRecord('d', { percentage: 97 })],
    BodyTemperature: [createRecord('e', { temperature: { inCelsius: 36.6, inFahrenheit: 97.9 } })],
    SkinTemperature: [
      createRecord('f', {
        baseline: null,
        deltas: [-0.25, -0.75].map((inCelsius) => ({ delta: { inCelsius } })),
      }),
      createRecord('empty', { baseline: { inCelsius: 33 }, deltas: [] }),
    ],
    Weight: [createWeight('g', 70.4, TODAY)],
    BodyFat: [createRecord('h', { percentage: 28 })],
    LeanBodyMass: [createRecord('i', { mass: { inKilograms: 50.7 } })],
    Vo2Max: [createRecord('j', { vo2MillilitersPerMinuteKilogram: 39 })],
    ExerciseSession: [
      createRecord('k', { exerciseType: 56, title: null }),
      createRecord('l', { exerciseType: 32 }),
    ],
    SleepSession: [createRecord('m', { stages: null })],
  });
  await advanceClockAndImport(0);
  const samples = (await listSamples(records.database, HEALTH_DATA_TYPES, TODAY, TODAY)).sort(
    (first, second) => first.id.localeCompare(second.id),
  );
  expect(samples.map(({ type, value, activityType = type }) => `${activityType} ${value}`)).toEqual(
    [
      'restingHr 58',
      'hrv 47.5',
      'respRate 14.2',
      'spo2 97',
      'temp 36.6',
      'skinTemp -0.5',
      'weight 70.4',
      'bodyFat 28',
      'leanMass 50.7',
      'vo2max 39',
      'running 30',
      'other 30',
      'sleep 30',
    ],
  );
});

test('sleep stages 1, 3 and 7 count as awake', async () => {
  const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((stage) =>
    createRecord('', { stage }, `${TODAY}T0${stage}:00`, `${TODAY}T0${stage + 1}:00`),
  );
  mockRecords({
    SleepSession: [createRecord('night', { stages }, `${TODAY}T00:00`, `${TODAY}T08:00`)],
  });
  await advanceClockAndImport(0);
  expect((await loadDailySummary(records, TODAY)).scores.night).toMatchObject({
    asleepMinutes: 300,
    efficiency: 5 / 8,
  });
});

test('a night across midnight stays 7 h on its wake date when it is updated or a later window cuts it', async () => {
  const createNight = (end) =>
    createRecord('night', { stages: [] }, '2026-06-11T23:00', `${TODAY}T${end}`);
  mockRecords({ SleepSession: [createNight('02:00')] });
  await advanceClockAndImport(0);
  library.getChanges.mockResolvedValueOnce({
    ...NO_CHANGES,
    upsertionChanges: [{ record: createNight('06:00') }],
  });
  await advanceClockAndImport(2);
  expect(await listValues('sleep')).toEqual([[TODAY, 420]]);
  library.getChanges.mockResolvedValueOnce({ ...NO_CHANGES, changesTokenExpired: true });
  await advanceClockAndImport(29 * 24 * 60);
  expect(library.readRecords.mock.lastCall[1].timeRangeFilter.startTime).toBe(
    convertLocalTime(`${TODAY}T00:00`),
  );
  expect(await listValues('sleep')).toEqual([[TODAY, 420]]);
});

test('steps and active calories come from the daily aggregate, not from the sum of devices', async () => {
  mockRecords({
    Steps: [createRecord('phone', { count: 6000 }), createRecord('watch', { count: 6200 })],
    ActiveCaloriesBurned: [],
  });
  library.aggregateGroupByPeriod.mockImplementation(async ({ recordType }) =>
    recordType === 'Steps'
      ? [
          { startTime: '2026-06-11T00:00', result: { COUNT_TOTAL: 0, dataOrigins: [] } },
          {
            startTime: `${TODAY}T00:00`,
            result: { COUNT_TOTAL: 6200, dataOrigins: ['phone', 'watch'] },
          },
        ]
      : [
          {
            startTime: `${TODAY}T00:00`,
            result: {
              ACTIVE_CALORIES_TOTAL: { inKilocalories: 310, inCalories: 310_000 },
              dataOrigins: ['watch'],
            },
          },
        ],
  );
  library.aggregateGroupByDuration.mockResolvedValue([
    {
      startTime: convertLocalTime(`${TODAY}T00:10`),
      result: { ACTIVE_CALORIES_TOTAL: { inKilocalories: 310 } },
    },
  ]);
  await advanceClockAndImport(0);
  await advanceClockAndImport(2);
  expect(await listSamples(records.database, ['activeKcal'], TODAY, TODAY)).toMatchObject([
    { bucketKcal: [0, 0, 310] },
  ]);
  expect(library.aggregateGroupByDuration).toHaveBeenCalledOnce();
  expect([await listValues('steps'), await listValues('activeKcal')]).toEqual([
    [[TODAY, 6200]],
    [[TODAY, 310]],
  ]);
  expect(library.aggregateGroupByPeriod.mock.lastCall[0].timeRangeFilter).toEqual({
    operator: 'between',
    startTime: convertLocalTime('2026-05-14T00:00'),
    endTime: convertLocalTime('2026-06-13T00:00'),
  });
});

test('only granted types are read, through every page, after the token is taken', async () => {
  grantRecordTypes('Weight');
  library.readRecords
    .mockResolvedValueOnce({ records: [createWeight('a', 71, '2026-06-10')], pageToken: 'second' })
    .mockResolvedValueOnce({ records: [createWeight('b', 70, TODAY)], pageToken: '' });
  await advanceClockAndImport(0);
  expect(
    library.readRecords.mock.calls.map(([recordType, { pageToken }]) => [recordType, pageToken]),
  ).toEqual([
    ['Weight', undefined],
    ['Weight', 'second'],
  ]);
  expect(library.getChanges).toHaveBeenCalledBefore(library.readRecords);
  expect(await listValues('weight')).toEqual([
    ['2026-06-10', 71],
    [TODAY, 70],
  ]);
});

test('pages of changes move, add and delete samples, and the next import continues after them', async () => {
  mockRecords({
    Weight: [createWeight('moved', 72, '2026-06-08'), createWeight('deleted', 71, '2026-06-09')],
  });
  await advanceClockAndImport(0);
  library.getChanges
    .mockResolvedValueOnce({
      ...NO_CHANGES,
      hasMore: true,
      nextChangesToken: 'second',
      upsertionChanges: [
        createWeight('moved', 70, TODAY),
        createWeight('transient', 99, '2026-06-11'),
      ].map((record) => ({ record })),
    })
    .mockResolvedValueOnce({
      ...NO_CHANGES,
      nextChangesToken: 'third',
      deletionChanges: [{ recordId: 'deleted' }, { recordId: 'transient' }],
    });
  await advanceClockAndImport(2);
  await advanceClockAndImport(2);
  expect(await listValues('weight')).toEqual([[TODAY, 70]]);
  expect(library.getChanges.mock.calls.map(([{ changesToken }]) => changesToken)).toEqual([
    undefined,
    'token',
    'second',
    'third',
  ]);
  expect(library.readRecords).toHaveBeenCalledOnce();
});

test('an expired token replaces the cached window', async () => {
  mockRecords({ Weight: [createWeight('old', 71, '2026-06-09')] });
  await advanceClockAndImport(0);
  mockRecords({ Weight: [createWeight('new', 70, TODAY)] });
  library.getChanges.mockResolvedValueOnce({
    ...NO_CHANGES,
    nextChangesToken: '',
    changesTokenExpired: true,
  });
  await advanceClockAndImport(2);
  expect(await listValues('weight')).toEqual([[TODAY, 70]]);
});

test('revoking one type deletes its samples at once, and granting it again restores them', async () => {
  mockRecords({
    Weight: [createWeight('a', 70, TODAY)],
    BodyFat: [createRecord('b', { percentage: 28 })],
  });
  await advanceClockAndImport(0);
  grantRecordTypes('BodyFat');
  await advanceClockAndImport(0);
  expect([await listValues('weight'), await listValues('bodyFat')]).toEqual([[], [[TODAY, 28]]]);
  grantRecordTypes('BodyFat', 'Weight');
  await advanceClockAndImport(0);
  expect(await listValues('weight')).toEqual([[TODAY, 70]]);
});

test('disconnecting holds although the library still reports the permissions', async () => {
  mockRecords({ Weight: [createWeight('a', 70, TODAY)] });
  await Promise.all([advanceClockAndImport(0), disconnectHealthSource()]);
  await advanceClockAndImport(2);
  expect(library.revokeAllPermissions).toHaveBeenCalledOnce();
  expect(await listValues('weight')).toEqual([]);
  expect((await loadDailySummary(records, TODAY)).scores).toBeNull();
  expect(await connectHealthSource()).toBe(true);
  expect(library.requestPermission).toHaveBeenCalledWith(
    [...Object.values(RECORD_TYPES), 'Distance', 'HeartRate'].map((recordType) => ({
      accessType: 'read',
      recordType,
    })),
  );
});

test('a quota error keeps the data and suspends reads for 15 minutes', async () => {
  mockRecords({ Weight: [createWeight('a', 70, TODAY)] });
  await advanceClockAndImport(0);
  library.getChanges.mockRejectedValueOnce(new Error('API call quota exceeded'));
  await advanceClockAndImport(2);
  await advanceClockAndImport(14);
  expect((await readConnection(records.database)).failure.code).toBe('health_rate_limited');
  expect(await listValues('weight')).toEqual([[TODAY, 70]]);
  await advanceClockAndImport(1);
  expect((await readConnection(records.database)).failure).toBeNull();
});

test('one failing type does not block the others', async () => {
  mockRecords({ SleepSession: [], Weight: [createWeight('a', 70, TODAY)] });
  library.readRecords.mockRejectedValueOnce(
    Object.assign(new Error('denied'), { code: 'PERMISSION_ERROR' }),
  );
  await advanceClockAndImport(0);
  expect((await readConnection(records.database)).failure.code).toBe('health_permission_revoked');
  expect(await listValues('weight')).toEqual([[TODAY, 70]]);
});

test('a session gets the distance and heart rate of its app, and own records are not read back', async () => {
  const session = createRecord('run', {
    exerciseType: 56,
    startTime: convertLocalTime(`${TODAY}T07:00:00`),
    endTime: convertLocalTime(`${TODAY}T07:50:00`),
    segments: [
      {
        segmentType: 39,
        startTime: convertLocalTime(`${TODAY}T07:10:00`),
        endTime: convertLocalTime(`${TODAY}T07:30:00`),
      },
    ],
    metadata: { id: 'run', dataOrigin: 'watch' },
  });
  const ownSession = { ...session, metadata: { id: 'own', clientRecordId: 'tarelka:1' } };
  mockRecords({ ExerciseSession: [session, ownSession], Distance: [], HeartRate: [] });
  library.aggregateRecord.mockResolvedValue({
    DISTANCE: { inMeters: 5000 },
    BPM_AVG: 150,
    BPM_MAX: 0,
  });
  await refreshHealthData();
  library.getChanges.mockResolvedValue({
    ...NO_CHANGES,
    upsertionChanges: [{ record: ownSession }],
  });
  await advanceClockAndImport(2);
  expect(await listSamples(records.database, ['exercise'], TODAY, TODAY)).toMatchObject([
    {
      id: 'run',
      value: 30,
      measurements: { distanceMeters: 5000, averageHeartRate: 150, maxHeartRate: null },
    },
  ]);
  expect(library.aggregateRecord.mock.calls.map(([request]) => request.dataOriginFilter)).toEqual([
    ['watch'],
    ['watch'],
  ]);
});

test('a meal is upserted and deleted by its client id, without unknown nutrients', async () => {
  library.insertRecords.mockResolvedValue([]);
  library.deleteRecordsByUuids.mockResolvedValue();
  const nutrients = { kcal: 300, carbs: 40, sugar: null, sodium: 120, vitaminD: 2, alcohol: 5 };
  await healthSource.writeRecord(
    { id: '1', kind: 'meal', meal: 'dinner', name: 'Soup', nutrients, timeMs },
    7,
  );
  await healthSource.deleteRecord('meal', '1');
  expect(library.insertRecords).toHaveBeenCalledExactlyOnceWith([
    {
      recordType: 'Nutrition',
      name: 'Soup',
      mealType: 3,
      startTime: convertLocalTime(`${TODAY}T12:00:00`),
      endTime: convertLocalTime(`${TODAY}T12:00:01`),
      energy: { value: 300, unit: 'kilocalories' },
      totalCarbohydrate: { value: 40, unit: 'grams' },
      sodium: { value: 0.12, unit: 'grams' },
      vitaminD: { value: 2e-6, unit: 'grams' },
      metadata: { clientRecordId: 'tarelka:1', clientRecordVersion: 7, recordingMethod: 3 },
    },
  ]);
  expect(library.deleteRecordsByUuids).toHaveBeenCalledWith('Nutrition', [], ['tarelka:1']);
});

test('deleting a record that the user has already deleted succeeds, unless the service is unreachable', async () => {
  const error = Object.assign(new Error('Request contains invalid UID'), {
    code: 'UNDERLYING_ERROR',
  });
  library.deleteRecordsByUuids.mockRejectedValue(error);
  await expect(healthSource.deleteRecord('meal', '1')).resolves.toBeUndefined();
  library.getGrantedPermissions.mockRejectedValue(error);
  await expect(healthSource.deleteRecord('meal', '1')).rejects.toThrow('UNDERLYING_ERROR');
});
