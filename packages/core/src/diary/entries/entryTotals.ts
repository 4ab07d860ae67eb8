import { sumNutrients, type Nutrients } from '../../food/nutrition/nutrients';
import { roundTo, sumBy } from '../../platform/common/numbers';
import type { DiaryEntryValues } from './entry';

type SummedEntry = Pick<DiaryEntryValues, 'content'>;

/** Sums the whole kcal that each entry shows, so that every subtotal and total adds up. */
export function sumEntryKcal(entries: readonly SummedEntry[]): number {
  return sumBy(entries, ({ content }) => roundTo(content.nutrients.kcal, 0));
}

export function sumEntryNutrients(entries: readonly SummedEntry[]): Nutrients {
  return {
    ...sumNutrients(entries.map(({ content }) => content.nutrients)),
    kcal: sumEntryKcal(entries),
  };
}
