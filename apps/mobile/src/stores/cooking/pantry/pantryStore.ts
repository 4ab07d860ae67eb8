import type { PantryItem } from '@tarelka/core/cooking/pantry/pantryItems';
import { parseTypedStock } from '@tarelka/core/cooking/pantry/stock';
import type { StockOffer } from '@tarelka/core/cooking/pantry/stockOffers';
import { i18n } from '../../../i18n';
import {
  deletePantryItems,
  listPantryItems,
} from '../../../repositories/cooking/pantry/pantryRepository';
import { patchMarks } from '../../../repositories/cooking/shopping/shoppingRepository';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getToday } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { deleteRecordsWithUndo } from '../../platform/sync/recordActions';

export const usePantry = defineLocalQuery({ topics: ['pantryItems'], load: listPantryItems });

export async function addTypedStock(text: string): Promise<void> {
  const items = parseTypedStock(text, getToday(), await getCatalog());
  await getSession().records.runWrite((writer) => writer.saveRecords('pantryItems', items));
}

/** `items` are shown as one row. A new mass goes to the first of them and deletes the others. */
export function updateStock(
  items: readonly PantryItem[],
  patch: Partial<Pick<PantryItem, 'grams' | 'useByDate'>>,
): Promise<void> {
  const keptCount = patch.grams === undefined ? items.length : 1;
  const values = patch.grams === undefined ? patch : { ...patch, usedGrams: {} };
  return getSession().records.runWrite(async (writer) => {
    for (const { id } of items.slice(0, keptCount))
      await writer.updateRecord('pantryItems', id, values);
    await deletePantryItems(writer, items.slice(keptCount));
  });
}

export function removeStock(items: readonly PantryItem[]): Promise<void> {
  return deleteRecordsWithUndo(
    'pantryItems',
    items.map(({ id }) => id),
    i18n.t('pantry:removed'),
  );
}

/** Takes the `confirmed` offers off the list, and the stock of the `declined` ones out of the pantry. */
export async function resolveStockOffers(
  confirmed: readonly StockOffer[],
  declined: readonly StockOffer[],
): Promise<void> {
  const { records } = getSession();
  const missingIds = declined.flatMap(({ stock }) => stock.map(({ id }) => id));
  await records.runWrite(async (writer) => {
    await patchMarks(
      writer,
      confirmed.flatMap(({ marks }) => marks),
    );
    await writer.deleteRecords('pantryItems', missingIds);
  });
  showToast({
    message: i18n.t('pantry:offers.done'),
    onUndo: () =>
      records.runWrite(async (writer) => {
        await patchMarks(
          writer,
          confirmed.flatMap(({ item }) => item.lines.map(({ mark }) => mark)),
        );
        await writer.restoreRecords('pantryItems', missingIds);
      }),
  });
}
