import type { Language } from '../../platform/common/language';

/** Orders nutrient or target keys for display. Russian puts fat before carbs (Б, Ж, У). */
export function orderMacros<Key extends string>(
  keys: readonly Key[],
  language: Language,
): readonly Key[] {
  const carbsKey = keys.find((key) => key === 'carbs' || key === 'carbsG');
  const fatKey = keys.find((key) => key === 'fat' || key === 'fatG');
  if (language !== 'ru' || !carbsKey || !fatKey) return keys;
  return keys
    .filter((key) => key !== fatKey)
    .flatMap((key) => (key === carbsKey ? [fatKey, key] : [key]));
}

/** Applies `orderMacros` to `items`, which have distinct nutrients. */
export function orderByNutrient<Item extends { nutrient: string }>(
  items: readonly Item[],
  language: Language,
): Item[] {
  const keys = orderMacros(
    items.map(({ nutrient }) => nutrient),
    language,
  );
  return keys.flatMap((key) => items.find(({ nutrient }) => nutrient === key) ?? []);
}
