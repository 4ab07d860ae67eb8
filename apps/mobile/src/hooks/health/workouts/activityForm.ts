import type { UnitSystem } from '@tarelka/core/account/profile/profile';
import {
  ACTIVITY_KCAL_RANGE,
  ACTIVITY_MINUTES_RANGE,
  activitySchema,
  EXTRA_SECONDS_RANGE,
  HEART_RATE_RANGE,
  type ActivityType,
  type ActivityValues,
} from '@tarelka/core/health/workouts/activity';
import {
  getDistanceUnit,
  METERS_PER_UNIT,
  SPORT_BY_ACTIVITY_TYPE,
} from '@tarelka/core/health/workouts/endurance';
import { DISTANCE_RANGE_METERS } from '@tarelka/core/health/workouts/loggedExercise';
import { z } from 'zod';
import {
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
} from '../../platform/common/formSchemas';

type NumberFieldName = 'minutes' | 'extraSeconds' | 'kcal' | 'distanceMeters' | 'averageHeartRate';

/** The text of `distanceMeters` is in the unit that `getDistanceUnit` returns. */
export type ActivityFormInput = Pick<ActivityValues, 'type' | 'feeling'> &
  Record<NumberFieldName, string> & {
    /** Null until the user picks a start. */
    startMs: number | null;
  };
export type ActivityFormOutput = Pick<ActivityValues, 'type' | 'feeling' | NumberFieldName> &
  Pick<ActivityFormInput, 'startMs'>;

export const minutesFieldSchema = createNumberFieldSchema({
  ...ACTIVITY_MINUTES_RANGE,
  isInteger: true,
});

export const extraSecondsFieldSchema = createOptionalNumberFieldSchema({
  ...EXTRA_SECONDS_RANGE,
  isInteger: true,
});

const hiddenFieldSchema = z.string().transform(() => null);

export function createDistanceFieldSchema(
  type: ActivityType,
  unitSystem: UnitSystem,
): z.ZodType<number | null, string> {
  const sport = SPORT_BY_ACTIVITY_TYPE[type];
  if (!sport) return hiddenFieldSchema;
  const metersPerUnit = METERS_PER_UNIT[getDistanceUnit(sport, unitSystem)];
  return createOptionalNumberFieldSchema({
    min: sport === 'swimming' ? 10 : 0.01,
    max: Math.floor(DISTANCE_RANGE_METERS.max / metersPerUnit),
  }).transform((distance) => (distance ? distance * metersPerUnit : null));
}

/** Ignores the fields that the form hides for `type`. */
export function createActivityFormSchema(
  type: ActivityType,
  unitSystem: UnitSystem,
): z.ZodType<ActivityFormOutput, ActivityFormInput> {
  const isEndurance = type in SPORT_BY_ACTIVITY_TYPE;
  return activitySchema
    .pick({ type: true, feeling: true })
    .extend({
      startMs: z.number().nullable(),
      minutes: minutesFieldSchema,
      extraSeconds: isEndurance ? extraSecondsFieldSchema : hiddenFieldSchema,
      kcal: createOptionalNumberFieldSchema({ ...ACTIVITY_KCAL_RANGE, isInteger: true }),
      distanceMeters: createDistanceFieldSchema(type, unitSystem),
      averageHeartRate: isEndurance
        ? createOptionalNumberFieldSchema({ ...HEART_RATE_RANGE, isInteger: true })
        : hiddenFieldSchema,
    });
}
