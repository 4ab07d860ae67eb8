import type { DiaryEntryValues } from '@tarelka/core/diary/entries/entry';
import { buildNutrients, type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import { createUntranslatedText } from '@tarelka/core/platform/common/language';

/** A lunch entry without a mass; the nutrients missing from `nutrients` are unknown. */
export function createQuickEntry(
  date: string,
  nutrients: Partial<Nutrients>,
  name = 'Canteen lunch',
): DiaryEntryValues {
  return {
    date,
    meal: 'lunch',
    name: createUntranslatedText(name),
    foodId: null,
    content: { portion: null, nutrients: buildNutrients((key) => nutrients[key] ?? null) },
    inputMethod: 'quickAdd',
    isEstimate: false,
    photoMediaId: null,
    createdAt: `${date}T12:00:00.000Z`,
  };
}
