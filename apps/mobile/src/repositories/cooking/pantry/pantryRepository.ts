import type { PantryItem } from '@tarelka/core/cooking/pantry/pantryItems';
import { createStockItem, listStaleItems, subtractGrams } from '@tarelka/core/cooking/pantry/stock';
import { getCheckedQuantity, getMarkKey } from '@tarelka/core/cooking/shopping/listLines';
import type { ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import type { ShoppingMark } from '@tarelka/core/cooking/shopping/shoppingRecords';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

/** Lists the newest items first. */
export async function listPantryItems(reader: RecordReader): Promise<PantryItem[]> {
  const records = await reader.listRecords('pantryItems', { orderBy: 'addedDate DESC, id' });
  return records.map(({ scope, isOwn, ...item }) => item);
}

export function deletePantryItems(
  writer: RecordWriter,
  items: readonly PantryItem[],
): Promise<void> {
  return writer.deleteRecords(
    'pantryItems',
    items.map(({ id }) => id),
  );
}

/** Writes the mass of each of `items`, and deletes those of 0 g. */
export async function saveStockLevels(
  writer: RecordWriter,
  items: readonly PantryItem[],
): Promise<void> {
  for (const { id, grams } of items) await writer.updateRecord('pantryItems', id, { grams });
  await deletePantryItems(
    writer,
    items.filter(({ grams }) => grams === 0),
  );
}

/** Applies to the pantry the change in what is checked that `marks` make to a food on the list. */
export async function recordPurchase(
  writer: RecordWriter,
  item: ShoppingItem,
  marks: readonly ShoppingMark[],
  today: LocalDate,
  catalog: Catalog,
): Promise<void> {
  if (item.product.foodId === null || item.isStaple) return;
  const pantry = await listPantryItems(writer);
  for (const mark of marks) {
    const originKey = getMarkKey(mark);
    const line = item.lines.find((candidate) => getMarkKey(candidate.mark) === originKey);
    const difference = getCheckedQuantity({ mark }) - (line ? getCheckedQuantity(line) : 0);
    const purchases = pantry.filter((purchase) => purchase.originKey === originKey);
    if (difference > 0) {
      const earlierGrams = purchases.find(({ addedDate }) => addedDate === today)?.grams ?? 0;
      const grams = mark.measure === 'g' ? earlierGrams + difference : null;
      await writer.saveRecords('pantryItems', [
        { ...createStockItem(item.product, grams, today, catalog), originKey },
      ]);
    } else if (mark.measure === 'g') {
      await saveStockLevels(writer, subtractGrams(purchases, -difference));
    } else if (difference < 0 && getCheckedQuantity({ mark }) === 0) {
      await deletePantryItems(writer, purchases.slice(0, 1));
    }
  }
  await deletePantryItems(writer, listStaleItems(pantry, today));
}
