import { z } from 'zod';
import { localDateSchema, localTimeSchema } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import { ACTIVITY_TYPES, MET_BY_ACTIVITY_TYPE } from '../workouts/activity';
import { areTypesRelated } from '../workouts/relatedTypes';
import type { TrainingSession } from '../workouts/sessions';

export const PLANNED_MINUTES_RANGE = { min: 15, max: 480 };
const LONG_SESSION_MINUTES = 60;
const EXTREME_SESSION_MINUTES = 180;
/** Yoga and stretching are below this and need no fuel. */
const MIN_FUELED_MET = 3;
const MIN_ENDURANCE_MET = 5;
/** A lighter session, such as a walk on the day of a run, is not the planned one. */
const MIN_MATCHING_MET_RATIO = 0.6;
const FLUID_STEP_ML = 50;

export const plannedSessionSchema = z.object({
  date: localDateSchema,
  type: z.enum(ACTIVITY_TYPES),
  time: localTimeSchema,
  minutes: z.int().min(PLANNED_MINUTES_RANGE.min).max(PLANNED_MINUTES_RANGE.max),
});
export type PlannedSession = z.infer<typeof plannedSessionSchema>;

type AmountRange = readonly [min: number, max: number];

interface FuelGuideline {
  dayCarbsG: AmountRange;
  /** Two to four hours before the start. */
  fluidBeforeMl: AmountRange;
  fluidDuringMl: AmountRange;
}

/** Returns the minutes of `planned` that `sessions` of its date lack; 0 once they cover half. */
export function getPendingMinutes(
  planned: PlannedSession,
  sessions: readonly Pick<TrainingSession, 'type' | 'minutes'>[],
): number {
  const minMet = MET_BY_ACTIVITY_TYPE[planned.type] * MIN_MATCHING_MET_RATIO;
  const doneMinutes = sumBy(sessions, ({ type, minutes }) =>
    type === 'other' ||
    (areTypesRelated(type, planned.type) && MET_BY_ACTIVITY_TYPE[type] >= minMet)
      ? minutes
      : 0,
  );
  return doneMinutes * 2 >= planned.minutes ? 0 : planned.minutes - doneMinutes;
}

/** Burke et al. 2011. */
function getCarbsPerKg({ type, minutes }: PlannedSession): AmountRange {
  if (MET_BY_ACTIVITY_TYPE[type] < MIN_ENDURANCE_MET) return [3, 5];
  if (minutes <= LONG_SESSION_MINUTES) return [5, 7];
  return minutes <= EXTREME_SESSION_MINUTES ? [6, 10] : [8, 12];
}

function scaleRange([min, max]: AmountRange, factor: number, step: number): AmountRange {
  return [Math.round((min * factor) / step) * step, Math.round((max * factor) / step) * step];
}

/** Null for a short or gentle `session`. Fluid follows the ACSM position of 2016. */
export function findFuelGuideline(session: PlannedSession, weightKg: number): FuelGuideline | null {
  const { type, minutes } = session;
  if (minutes < LONG_SESSION_MINUTES || MET_BY_ACTIVITY_TYPE[type] < MIN_FUELED_MET) return null;
  return {
    dayCarbsG: scaleRange(getCarbsPerKg(session), weightKg, 10),
    fluidBeforeMl: scaleRange([5, 10], weightKg, FLUID_STEP_ML),
    fluidDuringMl: scaleRange([400, 800], minutes / 60, FLUID_STEP_ML),
  };
}
