import type { Catalog } from '../../food/catalog/catalogTypes';
import {
  DETAIL_NUTRIENT_KEYS,
  type DetailNutrientKey,
} from '../../food/nutrition/nutrientRegistry';
import { buildRecord } from '../../platform/common/collections';
import type { DiaryEntryValues } from '../entries/entry';
import { getEntryNutrients } from '../entries/entryNutrients';
import { sumKnownAmounts, type KnownAmount } from '../entries/nutrientCoverage';

type AveragedEntry = Pick<DiaryEntryValues, 'date' | 'foodId' | 'content'>;

interface MicronutrientSummary {
  loggedDayCount: number;
  /** Each amount is a daily mean. */
  averages: Record<DetailNutrientKey, KnownAmount>;
}

export function summarizeMicronutrients(
  entries: readonly AveragedEntry[],
  catalog: Catalog,
): MicronutrientSummary {
  const loggedDayCount = new Set(entries.map(({ date }) => date)).size;
  const items = entries.map((entry) => getEntryNutrients(entry, catalog));
  const averages = buildRecord(DETAIL_NUTRIENT_KEYS, (key) => {
    const { amount, coverage } = sumKnownAmounts(items, key);
    return { amount: amount === null ? null : amount / loggedDayCount, coverage };
  });
  return { loggedDayCount, averages };
}
