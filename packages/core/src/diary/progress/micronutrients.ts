import type { Catalog } from '../../food/catalog/catalogTypes';
import {
  DETAIL_NUTRIENT_KEYS,
  type DetailNutrientKey,
} from '../../food/nutrition/nutrientRegistry';
import { buildRecord } from '../../platform/common/collections';
import { sumBy } from '../../platform/common/numbers';
import type { DiaryEntryValues } from '../entries/entry';
import { getEntryNutrients } from '../entries/entryNutrients';

type AveragedEntry = Pick<DiaryEntryValues, 'date' | 'foodId' | 'content'>;

export interface MicronutrientAverage {
  /** Daily mean of the known amounts; null when no food has data. */
  amount: number | null;
  /** The fraction of the logged energy that comes from foods with data. */
  coverage: number;
}

interface MicronutrientSummary {
  loggedDayCount: number;
  averages: Record<DetailNutrientKey, MicronutrientAverage>;
}

export function summarizeMicronutrients(
  entries: readonly AveragedEntry[],
  catalog: Catalog,
): MicronutrientSummary {
  const loggedDayCount = new Set(entries.map(({ date }) => date)).size;
  const items = entries.map((entry) => getEntryNutrients(entry, catalog));
  const totalKcal = sumBy(items, ({ kcal }) => kcal);
  const averages = buildRecord(DETAIL_NUTRIENT_KEYS, (key): MicronutrientAverage => {
    const knownItems = items.filter((nutrients) => key in nutrients);
    if (knownItems.length === 0) return { amount: null, coverage: 0 };
    return {
      amount: sumBy(knownItems, (nutrients) => nutrients[key] ?? 0) / loggedDayCount,
      coverage: totalKcal > 0 ? sumBy(knownItems, ({ kcal }) => kcal) / totalKcal : 1,
    };
  });
  return { loggedDayCount, averages };
}
