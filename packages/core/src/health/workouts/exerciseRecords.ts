import type { LocalDate } from '../../platform/common/dates';
import {
  isWorkingSet,
  sumVolumeKg,
  type ExerciseLog,
  type LoggedSet,
  type WeightKind,
} from './loggedExercise';

/** In order of significance. */
const RECORD_KINDS = ['oneRepMax', 'weight', 'reps', 'seconds', 'volume'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

const MAX_ESTIMATE_REPS = 12;
/** Exceeds the rounding error of a conversion between pounds and kilograms. */
const MIN_IMPROVEMENT_FACTOR = 1.0005;

export interface PersonalRecord {
  kind: RecordKind;
  /** Kilograms, repetitions or seconds, according to `kind`. */
  value: number;
  date: LocalDate;
  activityId: string;
}

/** Epley's formula. Returns 0 without a weight or above `MAX_ESTIMATE_REPS`. */
export function estimateOneRepMax({
  weightKg,
  reps,
}: Pick<LoggedSet, 'weightKg' | 'reps'>): number {
  if (!weightKg || !reps || reps > MAX_ESTIMATE_REPS) return 0;
  return reps === 1 ? weightKg : weightKg * getEpleyFactor(reps);
}

/** The one-repetition maximum as a multiple of the weight that can be lifted `reps` times. */
export function getEpleyFactor(reps: number): number {
  return 1 + reps / 30;
}

/**
 * The best value of each kind among the working sets, or 0. Only a `total` weight gives an
 * estimate and a volume, and `assistance` sets no weight record.
 */
export function computeSessionBests(
  sets: readonly LoggedSet[],
  weightKind: WeightKind,
): Record<RecordKind, number> {
  const bests = {
    oneRepMax: 0,
    weight: 0,
    reps: 0,
    seconds: 0,
    volume: weightKind === 'total' ? sumVolumeKg(sets) : 0,
  };
  for (const set of sets.filter(isWorkingSet)) {
    if (weightKind === 'total') bests.oneRepMax = Math.max(bests.oneRepMax, estimateOneRepMax(set));
    if (weightKind !== 'assistance') bests.weight = Math.max(bests.weight, set.weightKg ?? 0);
    bests.reps = Math.max(bests.reps, set.reps ?? 0);
    bests.seconds = Math.max(bests.seconds, set.seconds ?? 0);
  }
  return bests;
}

/** `logs` are newest first. A record belongs to the first session that reached it. */
export function computePersonalRecords(
  logs: readonly ExerciseLog[],
  weightKind: WeightKind,
): PersonalRecord[] {
  const recordsByKind: Partial<Record<RecordKind, PersonalRecord>> = {};
  for (const { sets, date, activityId } of [...logs].reverse()) {
    const bests = computeSessionBests(sets, weightKind);
    for (const kind of RECORD_KINDS)
      if (bests[kind] > (recordsByKind[kind]?.value ?? 0) * MIN_IMPROVEMENT_FACTOR)
        recordsByKind[kind] = { kind, value: bests[kind], date, activityId };
  }
  return RECORD_KINDS.flatMap((kind) => recordsByKind[kind] ?? []);
}
