import { z } from 'zod';
import { MEALS, mealSchema, type Meal } from '../../diary/entries/meals';
import { instantSchema, type LocalDate } from '../../platform/common/dates';
import { clampNumber, roundTo } from '../../platform/common/numbers';
import { createTextSchema } from '../../platform/common/text';
import type { EaterPreferenceKind, FoodTerm } from './foodTerms';
import { isWeekend, type HouseholdSettings } from './settings';

const MAX_EATER_NAME_LENGTH = 40;
export const CHILD_AGE_RANGE = { min: 2, max: 17 };
export const APPETITE_SIZES = ['small', 'usual', 'large'] as const;

/** The daily energy of a portion factor of 1. */
const REFERENCE_KCAL = 2000;
const FACTOR_RANGE = { min: 0.4, max: 3 };
const SIZE_FACTORS = { small: 0.8, usual: 1, large: 1.3 };
/** From age 2: the mean of moderately active girls and boys in the Dietary Guidelines for Americans. */
const CHILD_KCAL = [
  1000, 1300, 1400, 1400, 1500, 1600, 1600, 1700, 1800, 1900, 2100, 2100, 2200, 2300, 2400,
];

const appetiteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('size'), size: z.enum(APPETITE_SIZES) }),
  z.object({ kind: z.literal('child'), birthYear: z.int().min(1900).max(2199) }),
  /** All that the household learns of a member's target. */
  z.object({
    kind: z.literal('target'),
    factor: z.number().min(FACTOR_RANGE.min).max(FACTOR_RANGE.max),
  }),
]);
export type Appetite = z.infer<typeof appetiteSchema>;

export const eaterSchema = z.object({
  name: createTextSchema(MAX_EATER_NAME_LENGTH),
  /** Null for a person without an account. */
  userId: z.uuid().nullable(),
  appetite: appetiteSchema,
  /** The meals eaten at home. */
  weekdayMeals: z.array(mealSchema).max(MEALS.length),
  weekendMeals: z.array(mealSchema).max(MEALS.length),
  createdAt: instantSchema,
});
export type EaterValues = z.infer<typeof eaterSchema>;

export interface Eater extends EaterValues {
  id: string;
  /** True for the signed-in user. */
  isSelf: boolean;
  terms: Record<EaterPreferenceKind, FoodTerm[]>;
}

export interface EaterRoster {
  eaters: readonly Eater[];
  settings: Pick<HouseholdSettings, 'people'>;
}

export function computePortionFactor(targetKcal: number): number {
  return clampNumber(roundTo(targetKcal / REFERENCE_KCAL, 1), FACTOR_RANGE.min, FACTOR_RANGE.max);
}

/** Sizes portions only. It is never displayed, because children have no calorie goals. */
export function getAppetiteKcal(appetite: Appetite, date: LocalDate): number {
  if (appetite.kind === 'size') return SIZE_FACTORS[appetite.size] * REFERENCE_KCAL;
  if (appetite.kind === 'target') return appetite.factor * REFERENCE_KCAL;
  const index = new Date(date).getUTCFullYear() - appetite.birthYear - CHILD_AGE_RANGE.min;
  return CHILD_KCAL[clampNumber(index, 0, CHILD_KCAL.length - 1)] ?? REFERENCE_KCAL;
}

/** The part of the head count without an eater record. Each gets one serving of every meal. */
export function countUnnamedEaters({ eaters, settings }: EaterRoster): number {
  return Math.max(0, settings.people - eaters.length);
}

function isEatingAtHome(eater: Eater, date: LocalDate, meal: Meal): boolean {
  return (isWeekend(date) ? eater.weekendMeals : eater.weekdayMeals).includes(meal);
}

export function isAnyoneAtHome(roster: EaterRoster, date: LocalDate, meal: Meal): boolean {
  return (
    countUnnamedEaters(roster) > 0 ||
    roster.eaters.some((eater) => isEatingAtHome(eater, date, meal))
  );
}

/** Lists the named eaters of a meal. A meal planned although nobody is at home is for everyone. */
export function listMealEaters(roster: EaterRoster, date: LocalDate, meal: Meal): readonly Eater[] {
  return isAnyoneAtHome(roster, date, meal)
    ? roster.eaters.filter((eater) => isEatingAtHome(eater, date, meal))
    : roster.eaters;
}
