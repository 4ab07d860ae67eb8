import type {
  HealthDataType,
  HealthSample,
  RecordedType,
  SleepStage,
} from '@tarelka/core/health/metrics/samples';
import type { ActivityType } from '@tarelka/core/health/workouts/activity';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { computeMean } from '@tarelka/core/platform/common/statistics';
import type { RecordResult, RecordType } from 'react-native-health-connect';

export const RECORD_TYPES = {
  sleep: 'SleepSession',
  steps: 'Steps',
  restingHr: 'RestingHeartRate',
  hrv: 'HeartRateVariabilityRmssd',
  activeKcal: 'ActiveCaloriesBurned',
  respRate: 'RespiratoryRate',
  spo2: 'OxygenSaturation',
  temp: 'BodyTemperature',
  skinTemp: 'SkinTemperature',
  weight: 'Weight',
  bodyFat: 'BodyFat',
  leanMass: 'LeanBodyMass',
  vo2max: 'Vo2Max',
  exercise: 'ExerciseSession',
} as const satisfies Record<HealthDataType, RecordType>;

/** Codes 3 and 7 are "out of bed" and "awake in bed"; 0 and 2 name no stage. */
const SLEEP_STAGE_BY_CODE: Record<number, SleepStage> = {
  1: 'awake',
  3: 'awake',
  4: 'light',
  5: 'deep',
  6: 'rem',
  7: 'awake',
};

/** Keys are values of the library's `ExerciseType`. */
const ACTIVITY_TYPE_BY_CODE: Record<number, ActivityType> = {
  8: 'cycling',
  9: 'cycling',
  10: 'cardio',
  13: 'strength',
  25: 'cardio',
  36: 'cardio',
  37: 'briskWalking',
  48: 'yoga',
  53: 'cardio',
  54: 'cardio',
  56: 'running',
  57: 'running',
  68: 'cardio',
  69: 'cardio',
  70: 'strength',
  71: 'stretching',
  73: 'swimming',
  74: 'swimming',
  79: 'walking',
  81: 'strength',
  83: 'yoga',
};

const PAUSE_SEGMENT_CODE = 39;

export type SourceRecord<Type extends RecordedType> = RecordResult<(typeof RECORD_TYPES)[Type]>;
type Reading = Omit<HealthSample, 'type' | 'date'>;

interface RecordMetadata {
  /** Optional in the library's types because it is absent on insertion; a read always has it. */
  metadata?: { id?: string };
}

function readInstant(
  { metadata, time }: RecordMetadata & { time: string },
  value: number,
): Reading {
  return { id: metadata?.id ?? '', startMs: Date.parse(time), endMs: Date.parse(time), value };
}

function readInterval({
  metadata,
  startTime,
  endTime,
}: RecordMetadata & { startTime: string; endTime: string }): Reading {
  const [startMs, endMs] = [Date.parse(startTime), Date.parse(endTime)];
  return { id: metadata?.id ?? '', startMs, endMs, value: (endMs - startMs) / MINUTE_MS };
}

function readSession(record: SourceRecord<'exercise'>): Reading {
  const interval = readInterval(record);
  const pauseMinutes = sumBy(record.segments ?? [], (segment) =>
    segment.segmentType === PAUSE_SEGMENT_CODE ? readInterval(segment).value : 0,
  );
  return {
    ...interval,
    value: interval.value - pauseMinutes,
    activityType: ACTIVITY_TYPE_BY_CODE[record.exerciseType] ?? 'other',
  };
}

const READERS: { [Type in RecordedType]: (record: SourceRecord<Type>) => Reading } = {
  restingHr: (record) => readInstant(record, record.beatsPerMinute),
  hrv: (record) => readInstant(record, record.heartRateVariabilityMillis),
  respRate: (record) => readInstant(record, record.rate),
  spo2: (record) => readInstant(record, record.percentage),
  temp: (record) => readInstant(record, record.temperature.inCelsius),
  weight: (record) => readInstant(record, record.weight.inKilograms),
  bodyFat: (record) => readInstant(record, record.percentage),
  leanMass: (record) => readInstant(record, record.mass.inKilograms),
  vo2max: (record) => readInstant(record, record.vo2MillilitersPerMinuteKilogram),
  // The baseline is optional, so only deviations are comparable across records.
  skinTemp: (record) => ({
    ...readInterval(record),
    value: computeMean(record.deltas.map(({ delta }) => delta.inCelsius)) ?? NaN,
  }),
  exercise: readSession,
  sleep: (record) => ({
    ...readInterval(record),
    stages: (record.stages ?? []).map(({ stage, startTime, endTime }) => ({
      stage: SLEEP_STAGE_BY_CODE[stage] ?? 'asleep',
      startMs: Date.parse(startTime),
      endMs: Date.parse(endTime),
    })),
  }),
};

export function convertRecord<Type extends RecordedType>(
  type: Type,
  record: SourceRecord<Type>,
): HealthSample {
  const reading = READERS[type](record);
  return {
    ...reading,
    type,
    date: getLocalDate(type === 'exercise' ? reading.startMs : reading.endMs),
  };
}
