import { z } from 'zod';
import { NUTRIENT_KEYS, NUTRIENTS, type NutrientKey } from '../../food/nutrition/nutrientRegistry';

export const LIMIT_KINDS = ['minimum', 'maximum'] as const;
export const TRACKED_AMOUNT_RANGE = { min: 0, max: 100_000 };

export type TrackableNutrient = Exclude<NutrientKey, 'kcal'>;
export const TRACKABLE_NUTRIENTS = NUTRIENT_KEYS.filter(
  (key): key is TrackableNutrient => key !== 'kcal',
);

export const trackedNutrientSchema = z.object({
  nutrient: z.enum(TRACKABLE_NUTRIENTS),
  kind: z.enum(LIMIT_KINDS),
  /** In the nutrient's unit; null follows the reference intake or the daily target. */
  amount: z.number().min(TRACKED_AMOUNT_RANGE.min).max(TRACKED_AMOUNT_RANGE.max).nullable(),
  isPinned: z.boolean(),
});
export type TrackedNutrient = z.infer<typeof trackedNutrientSchema>;

export const MAX_PINNED_COUNT = 3;

export function getDefaultLimitKind(nutrient: TrackableNutrient): TrackedNutrient['kind'] {
  return nutrient === 'sugar' || NUTRIENTS[nutrient].group === 'limited' ? 'maximum' : 'minimum';
}

/** Sorts `records` in registry order and unpins those that offline devices pinned beyond the limit. */
export function normalizeTrackedNutrients<Item extends TrackedNutrient>(
  records: readonly Item[],
): Item[] {
  let pinnedCount = 0;
  return TRACKABLE_NUTRIENTS.flatMap(
    (key) => records.find(({ nutrient }) => nutrient === key) ?? [],
  ).map((record) => ({
    ...record,
    isPinned: record.isPinned && ++pinnedCount <= MAX_PINNED_COUNT,
  }));
}
