import type { PantryItem } from '@tarelka/core/cooking/pantry/pantryItems';
import {
  computeRemainingGrams,
  createStockItem,
  listStaleItems,
  subtractGrams,
} from '@tarelka/core/cooking/pantry/stock';
import { getCheckedQuantity, getMarkKey } from '@tarelka/core/cooking/shopping/listLines';
import type { ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import type { ShoppingMark } from '@tarelka/core/cooking/shopping/shoppingRecords';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

/** With more entries `usedGrams` is folded into `grams`, which bounds the record's size. */
const MAX_POT_COUNT = 20;

async function listAllItems(reader: RecordReader): Promise<PantryItem[]> {
  const records = await reader.listRecords('pantryItems', { orderBy: 'addedDate DESC, id' });
  return records.map(({ scope, isOwn, usedGrams, ...item }) => ({
    ...item,
    grams: computeRemainingGrams({ ...item, usedGrams }),
  }));
}

/** Lists the items that are not used up, the newest first. */
export async function listPantryItems(reader: RecordReader): Promise<PantryItem[]> {
  return (await listAllItems(reader)).filter(({ grams }) => grams !== 0);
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
async function saveStockLevels(writer: RecordWriter, items: readonly PantryItem[]): Promise<void> {
  for (const { id, grams } of items)
    await writer.updateRecord('pantryItems', id, { grams, usedGrams: {} });
  await deletePantryItems(
    writer,
    items.filter(({ grams }) => grams === 0),
  );
}

/** Records that the served meal `potId` lowered each of `items` to its `grams`. */
export async function recordConsumption(
  writer: RecordWriter,
  potId: string,
  items: readonly PantryItem[],
): Promise<void> {
  for (const { id, grams } of items) {
    const record = await writer.findRecord('pantryItems', id);
    const previousGrams = record && computeRemainingGrams(record);
    if (!record || previousGrams === null || grams === null) continue;
    const potGrams = { [potId]: Math.max(0, previousGrams - grams) };
    await writer.updateRecord(
      'pantryItems',
      id,
      Object.keys(record.usedGrams).length < MAX_POT_COUNT
        ? { usedGrams: { ...record.usedGrams, ...potGrams } }
        : { grams: previousGrams, usedGrams: potGrams },
    );
  }
}

export async function revertConsumption(writer: RecordWriter, potId: string): Promise<void> {
  for (const record of await writer.listRecords('pantryItems')) {
    const { [potId]: potGrams, ...usedGrams } = record.usedGrams;
    if (potGrams !== undefined) await writer.updateRecord('pantryItems', record.id, { usedGrams });
  }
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
  await deletePantryItems(writer, listStaleItems(await listAllItems(writer), today));
}
