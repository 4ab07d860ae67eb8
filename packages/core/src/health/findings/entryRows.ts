import type { Meal } from '../../diary/entries/meals';
import type { Catalog } from '../../food/catalog/catalogTypes';
import type { Nutrients } from '../../food/nutrition/nutrients';
import type { LocalDate } from '../../platform/common/dates';
import type { ObservedEntry } from './observedDays';

/** The columns of a diary entry that findings need; a year of whole entries is slow to parse. */
export type EntryRow = [
  date: LocalDate,
  meal: Meal,
  time: string | null,
  createdAt: string,
  foodId: string | null,
  grams: number | null,
  kcal: number,
  alcoholG: number | null,
  caffeineMg: number | null,
];

/** A row without alcohol or caffeine in its snapshot takes them from its catalog food. */
export function convertEntryRows(rows: readonly EntryRow[], catalog: Catalog): ObservedEntry[] {
  const per100gByFoodId = new Map<string | null, Nutrients | undefined>();
  return rows.map(([date, meal, time, createdAt, foodId, grams, kcal, alcoholG, caffeineMg]) => {
    if (foodId && (alcoholG === null || caffeineMg === null) && !per100gByFoodId.has(foodId))
      per100gByFoodId.set(foodId, catalog.getFood(foodId)?.per100g);
    const per100g = per100gByFoodId.get(foodId);
    const scale = (grams ?? 0) / 100;
    return {
      date,
      meal,
      time,
      createdAt,
      kcal,
      alcoholG: alcoholG ?? (per100g?.alcohol ?? 0) * scale,
      caffeineMg: caffeineMg ?? (per100g?.caffeine ?? 0) * scale,
    };
  });
}
