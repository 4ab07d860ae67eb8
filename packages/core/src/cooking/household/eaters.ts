import { z } from 'zod';
import { MEALS, mealSchema, type Meal } from '../../diary/entries/meals';
import { getWeekdayIndex } from '../../diary/targets/weekdayPlan';
import { instantSchema, type LocalDate } from '../../platform/common/dates';
import { clampNumber, roundTo } from '../../platform/common/numbers';
import { createTextSchema } from '../../platform/common/text';
import type { EaterPreferenceKind, FoodTerm } from './foodTerms';
import { isWeekend, type HouseholdSettings } from './settings';

const MAX_EATER_NAME_LENGTH = 40;
export const CHILD_AGE_RANGE = { min: 2, max: 17 };
export const APPETITE_SIZES = ['small', 'usual', 'large'] as const;

/** The daily energy of a portion factor of 1. */
export const REFERENCE_KCAL = 2000;
const FACTOR_RANGE = { min: 0.4, max: 3 };
const SIZE_FACTORS = { small: 0.8, usual: 1, large: 1.3 };
/** From age 2: the mean of moderately active girls and boys in the Dietary Guidelines for Americans. */
const CHILD_KCAL = [
  1000, 1300, 1400, 1400, 1500, 1600, 1600, 1700, 1800, 1900, 2100, 2100, 2200, 2300, 2400,
];

const factorSchema = z.number().min(FACTOR_RANGE.min).max(FACTOR_RANGE.max);

const appetiteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('size'), size: z.enum(APPETITE_SIZES) }),
  z.object({ kind: z.literal('child'), birthYear: z.int().min(1900).max(2199) }),
  /** All that the household learns of a member's target. */
  z.object({
    kind: z.literal('target'),
    factor: factorSchema,
    /** From Monday; set only when the target differs by weekday. */
    dayFactors: z.array(factorSchema).length(7).optional(),
  }),
]);
export type Appetite = z.infer<typeof appetiteSchema>;
export type TargetAppetite = Extract<Appetite, { kind: 'target' }>;

export interface WeekEnergyTarget {
  /** The weekly average. */
  kcal: number;
  /** From Monday. */
  dayKcal?: readonly number[];
}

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

function computePortionFactor(targetKcal: number): number {
  return clampNumber(roundTo(targetKcal / REFERENCE_KCAL, 1), FACTOR_RANGE.min, FACTOR_RANGE.max);
}

export function createTargetAppetite({ kcal, dayKcal = [] }: WeekEnergyTarget): TargetAppetite {
  const factor = computePortionFactor(kcal);
  const dayFactors = dayKcal.map(computePortionFactor);
  const isUniform = dayFactors.every((dayFactor) => dayFactor === factor);
  return { kind: 'target', factor, ...(!isUniform && { dayFactors }) };
}

/** Sizes portions only. It is never displayed, because children have no calorie goals. */
export function getAppetiteKcal(appetite: Appetite, date: LocalDate): number {
  if (appetite.kind === 'size') return SIZE_FACTORS[appetite.size] * REFERENCE_KCAL;
  if (appetite.kind === 'target')
    return (appetite.dayFactors?.[getWeekdayIndex(date)] ?? appetite.factor) * REFERENCE_KCAL;
  const index = new Date(date).getUTCFullYear() - appetite.birthYear - CHILD_AGE_RANGE.min;
  return CHILD_KCAL[clampNumber(index, 0, CHILD_KCAL.length - 1)] ?? REFERENCE_KCAL;
}

/** The part of the head count without an eater record. Each gets one serving of every meal. */
export function countUnnamedEaters({ eaters, settings }: EaterRoster): number {
  return Math.max(0, settings.people - eaters.length);
}

/**
 * Returns the head count once `eaters` are named. A name takes an unnamed plate, but not the last
 * one while that must be the user's: they cooked for one, or have named only children.
 */
export function computeHeadCount({ eaters, settings: { people } }: EaterRoster): number {
  const needsOwnPlate =
    !eaters.some(({ isSelf }) => isSelf) &&
    (people === 1 || eaters.every(({ appetite }) => appetite.kind === 'child'));
  return Math.max(people, eaters.length + Number(needsOwnPlate));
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
