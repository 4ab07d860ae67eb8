import {
  MICRONUTRIENT_KEYS,
  type Catalog,
  type MicronutrientKey,
  type Micronutrients,
} from '../../food/catalog/catalogTypes';
import { getAmountGrams } from '../../food/foods/amount';
import { buildRecord } from '../../platform/common/collections';
import { sumBy } from '../../platform/common/numbers';
import type { DiaryEntryValues } from '../entries/entry';

type AveragedEntry = Pick<DiaryEntryValues, 'date' | 'foodId' | 'content'>;

export interface MicronutrientAverage {
  /** Daily mean of the known amounts; null when no food has data. */
  amount: number | null;
  /** The fraction of the logged energy that comes from foods with data. */
  coverage: number;
}

interface MicronutrientSummary {
  loggedDayCount: number;
  averages: Record<MicronutrientKey, MicronutrientAverage>;
}

interface EntryComponent {
  grams: number;
  kcal: number;
  per100g: Micronutrients | undefined;
}

/** A dish or recipe is split into its ingredients, because the user may have edited them. */
function listComponents(
  { foodId, content: { portion, nutrients } }: AveragedEntry,
  catalog: Catalog,
): EntryComponent[] {
  if (!portion) return [{ grams: 0, kcal: nutrients.kcal, per100g: undefined }];
  const parts =
    portion.ingredients.length > 0
      ? portion.ingredients
      : [{ foodId, grams: getAmountGrams(portion.amount), per100g: portion.per100g }];
  return parts.map((part) => ({
    grams: part.grams,
    kcal: (part.per100g.kcal * part.grams) / 100,
    per100g: part.foodId ? catalog.getMicronutrients(part.foodId) : undefined,
  }));
}

export function summarizeMicronutrients(
  entries: readonly AveragedEntry[],
  catalog: Catalog,
): MicronutrientSummary {
  const loggedDayCount = new Set(entries.map(({ date }) => date)).size;
  const components = entries.flatMap((entry) => listComponents(entry, catalog));
  const totalKcal = sumBy(components, ({ kcal }) => kcal);
  const averages = buildRecord(MICRONUTRIENT_KEYS, (key): MicronutrientAverage => {
    const knownComponents = components.filter(({ per100g }) => typeof per100g?.[key] === 'number');
    if (knownComponents.length === 0) return { amount: null, coverage: 0 };
    return {
      amount:
        sumBy(knownComponents, ({ grams, per100g }) => ((per100g?.[key] ?? 0) * grams) / 100) /
        loggedDayCount,
      coverage: totalKcal > 0 ? sumBy(knownComponents, ({ kcal }) => kcal) / totalKcal : 1,
    };
  });
  return { loggedDayCount, averages };
}
