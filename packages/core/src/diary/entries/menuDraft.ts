import type { Amount } from '../../food/foods/amount';
import {
  createPortionContent,
  isValidEntryAmount,
  type EntryContent,
} from '../../food/foods/entryContent';
import { scaleNutrients } from '../../food/nutrition/nutrients';
import type { MenuItem } from '../../food/products/menuItem';
import { buildRecord } from '../../platform/common/collections';
import { LANGUAGES, MAX_NAME_LENGTH, type Language } from '../../platform/common/language';
import { truncateText } from '../../platform/common/text';
import type { EntryDraft } from './entry';

const PER_100G_DECIMAL_COUNT = 6;

function createMenuContent(
  { servingSize, perServing }: MenuItem,
  servingCount: number,
): EntryContent {
  const amount: Amount = {
    quantity: servingCount,
    unit: { key: 'serving', grams: servingSize ?? 0 },
  };
  if (!isValidEntryAmount(amount))
    return { portion: null, nutrients: scaleNutrients(perServing, servingCount) };
  const per100g = scaleNutrients(perServing, 100 / amount.unit.grams, PER_100G_DECIMAL_COUNT);
  return createPortionContent({ amount, per100g, ingredients: [] });
}

/** An item without a mass gives an entry without an amount, so its name carries `servingCount`. */
export function createMenuDraft(item: MenuItem, servingCount: number): EntryDraft {
  const content = createMenuContent(item, servingCount);
  function formatName(language: Language): string {
    const multiplier =
      content.portion || servingCount === 1 ? '' : ` × ${servingCount.toLocaleString(language)}`;
    const suffix = ` (${item.restaurantName})${multiplier}`;
    return truncateText(item.name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return {
    name: buildRecord(LANGUAGES, formatName),
    foodId: item.id,
    content,
    inputMethod: 'search',
    isEstimate: false,
    photoMediaId: null,
  };
}
