import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { createSnapshotFood } from '@tarelka/core/diary/entries/recentFoods';
import { createCustomFood } from '@tarelka/core/food/foods/customFood';
import type { Food } from '@tarelka/core/food/foods/food';
import { getProductBarcode, getProductId, type Product } from '@tarelka/core/food/products/product';
import type { SqlReader } from '../../../db/LocalDatabase';
import type { RecordReader } from '../../platform/sync/RecordReader';

const RECENT_ENTRY_COUNT = 200;

function attachBarcode(food: Food, barcode: string): Product {
  return { ...food, barcode, brand: null, dataset: null };
}

/** Finds the newest custom food with the normalized `barcode`. */
export async function findCustomProduct(
  reader: RecordReader,
  barcode: string,
): Promise<Product | null> {
  const [record] = await reader.listRecords('customFoods', {
    where: `ltrim(barcode, '0') = ltrim(?, '0')`,
    parameters: [barcode],
    orderBy: `timestamps ->> '$.nutrition' DESC`,
    limit: 1,
  });
  return record ? attachBarcode(createCustomFood(record), barcode) : null;
}

async function findLatestEntry(
  reader: RecordReader,
  foodId: string,
): Promise<DiaryEntry | undefined> {
  const [entry] = await reader.listRecords('diaryEntries', {
    where: `fields ->> '$.foodId' = ?`,
    parameters: [foodId],
    orderBy: 'date DESC, createdAt DESC',
    limit: 1,
  });
  return entry;
}

/** Finds a product in the synced records: a favorite, or else its latest diary entry. */
export async function findProductSnapshot(
  reader: RecordReader,
  barcode: string,
): Promise<Product | null> {
  const foodId = getProductId(barcode);
  const [favorite] = await reader.listRecords('favoriteFoods', {
    where: `fields ->> '$.food.id' = ?`,
    parameters: [foodId],
  });
  if (favorite) return attachBarcode({ ...favorite.food, source: 'barcode' }, barcode);
  const entry = await findLatestEntry(reader, foodId);
  const food = entry && createSnapshotFood(entry);
  // Added ingredients change the nutrients per 100 g, so that entry no longer shows the label.
  return food?.ingredients.length === 0
    ? attachBarcode({ ...food, source: 'barcode' }, barcode)
    : null;
}

/** Lists the barcodes of the favorite products and of the products that were logged last. */
export async function listRepeatedBarcodes(reader: SqlReader): Promise<string[]> {
  // The expression and the condition must equal those of `diary_entries_products`.
  const rows = await reader.query<{ foodId: string | null }>(
    `SELECT fields ->> '$.food.id' AS foodId FROM favorite_foods WHERE NOT deleted
     UNION SELECT * FROM (
       SELECT fields ->> '$.foodId' FROM diary_entries INDEXED BY diary_entries_products
       WHERE NOT deleted AND fields ->> '$.foodId' GLOB 'product:*' ORDER BY date DESC LIMIT ?)`,
    [RECENT_ENTRY_COUNT],
  );
  return rows.flatMap(({ foodId }) => getProductBarcode(foodId ?? '') ?? []);
}
