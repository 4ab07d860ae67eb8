import { groupBy } from '../../platform/common/collections';
import type { LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import { getOpenQuantity, getSettledQuantity } from '../shopping/listLines';
import { getProductKey } from '../shopping/products';
import type { ShoppingItem } from '../shopping/shoppingList';
import type { ShoppingMark, ShoppingSource } from '../shopping/shoppingRecords';
import { isUsableOn, type PantryItem } from './pantryItems';

/** Stock that covers less of an item is not worth a question. */
const MIN_COVERED_SHARE = 0.2;

/** An item of the list that the pantry covers, fully or in part. */
export interface StockOffer {
  item: ShoppingItem;
  stock: readonly PantryItem[];
  /** Null when the mass at home is unknown. */
  stockGrams: number | null;
  /** The marks to store if the user confirms that the stock exists. */
  marks: ShoppingMark[];
}

function indexLastCookDates(
  sources: readonly ShoppingSource[],
  today: LocalDate,
): Map<string, LocalDate> {
  const datesByKey = new Map<string, LocalDate>();
  const recipes = sources.flatMap(({ content }) =>
    content.kind === 'week' ? content.recipes : [],
  );
  for (const { cookDate = today, requirements } of recipes) {
    for (const { product } of requirements) {
      const key = getProductKey(product);
      if (cookDate > (datesByKey.get(key) ?? today)) datesByKey.set(key, cookDate);
    }
  }
  return datesByKey;
}

function createOffer(item: ShoppingItem, stock: readonly PantryItem[]): StockOffer | null {
  const lines = item.lines.filter((line) => !line.isManual && getOpenQuantity(line) > 0);
  const skippedGrams = sumBy(item.lines, ({ mark }) =>
    mark.measure === 'g' ? Math.max(0, mark.dismissedQuantity - mark.boughtQuantity) : 0,
  );
  const stockGrams = stock.some(({ grams }) => grams === null)
    ? null
    : sumBy(stock, ({ grams }) => grams ?? 0) - skippedGrams;
  const coveredLines = lines.filter(({ mark }) => stockGrams === null || mark.measure === 'g');
  let remainingGrams = stockGrams ?? Infinity;
  if (
    coveredLines.length === 0 ||
    remainingGrams < MIN_COVERED_SHARE * sumBy(coveredLines, getOpenQuantity)
  )
    return null;
  const marks = coveredLines.flatMap((line) => {
    const quantity = Math.min(remainingGrams, getOpenQuantity(line));
    remainingGrams -= quantity;
    return quantity > 0
      ? { ...line.mark, dismissedQuantity: getSettledQuantity(line) + quantity }
      : [];
  });
  return { item, stock, stockGrams, marks };
}

/**
 * Lists what the list could skip. Stock counts only if it lasts until its last planned cooking and
 * was not bought for a source that is still on the list.
 */
export function listStockOffers(
  items: readonly ShoppingItem[],
  sources: readonly ShoppingSource[],
  pantry: readonly PantryItem[],
  today: LocalDate,
): StockOffer[] {
  const cookDatesByKey = indexLastCookDates(sources, today);
  const reservingSources = sources.filter(({ content }) => content.kind !== 'manual');
  const stockByKey = groupBy(
    pantry.filter(
      ({ leftover, originKey }) =>
        !leftover && !reservingSources.some(({ id }) => originKey?.startsWith(id)),
    ),
    ({ product }) => getProductKey(product),
  );
  return items.flatMap((item) => {
    const stock = stockByKey
      .get(item.key)
      ?.filter((stockItem) => isUsableOn(stockItem, cookDatesByKey.get(item.key) ?? today));
    return (stock?.length && !item.isInPantry ? createOffer(item, stock) : null) ?? [];
  });
}
