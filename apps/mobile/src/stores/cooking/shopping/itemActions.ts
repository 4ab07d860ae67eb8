import {
  checkItem,
  clearCheckedItems,
  dismissItem,
  listFinishedSourceIds,
  overrideAmount,
  uncheckItem,
} from '@tarelka/core/cooking/shopping/editItems';
import { getMarkKey } from '@tarelka/core/cooking/shopping/listLines';
import type { ListAmount } from '@tarelka/core/cooking/shopping/purchaseAmounts';
import { buildShoppingList, type ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import type { Product, ShoppingMark } from '@tarelka/core/cooking/shopping/shoppingRecords';
import { createTypedProduct } from '@tarelka/core/cooking/shopping/typedItems';
import type { Aisle, Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { getLanguage, i18n } from '../../../i18n';
import { recordPurchase } from '../../../repositories/cooking/pantry/pantryRepository';
import {
  findShoppingRecords,
  patchMarks,
  patchProductSettings,
  saveMarks,
} from '../../../repositories/cooking/shopping/shoppingRepository';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getToday } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';

/** Each key is present only if the user changed it. */
export interface ItemEdit {
  name?: string;
  amount?: ListAmount;
  aisle?: Aisle;
  isStaple?: boolean;
}

/** A rendered row may predate an earlier tap or another member's edit. */
async function findStoredItem(
  writer: RecordWriter,
  { key }: ShoppingItem,
  catalog: Catalog,
): Promise<ShoppingItem | undefined> {
  const records = await findShoppingRecords(writer, getToday());
  return buildShoppingList(records, catalog, getLanguage()).find((item) => item.key === key);
}

export async function toggleItem(renderedItem: ShoppingItem): Promise<void> {
  const catalog = await getCatalog();
  await getSession().records.runWrite(async (writer) => {
    const item = await findStoredItem(writer, renderedItem, catalog);
    if (item?.isChecked !== renderedItem.isChecked) return;
    await saveBoughtMarks(
      writer,
      item,
      item.isChecked ? uncheckItem(item) : checkItem(item),
      catalog,
    );
  });
}

async function dismissWithUndo(
  items: readonly ShoppingItem[],
  marks: readonly ShoppingMark[],
  message: string,
): Promise<void> {
  const { records } = getSession();
  const catalog = await getCatalog();
  const markKeys = new Set(marks.map(getMarkKey));
  const previousMarks = items
    .flatMap(({ lines }) => lines.map(({ mark }) => mark))
    .filter((mark) => markKeys.has(getMarkKey(mark)));
  const finishedIds = await records.runWrite(async (writer) => {
    await saveMarks(writer, marks);
    const remaining = await findShoppingRecords(writer, getToday());
    const ids = listFinishedSourceIds(
      remaining.sources,
      buildShoppingList(remaining, catalog, getLanguage()),
    );
    await writer.deleteRecords('shoppingSources', ids);
    return ids;
  });
  showToast({
    message,
    onUndo: () =>
      records.runWrite(async (writer) => {
        await writer.restoreRecords('shoppingSources', finishedIds);
        await saveMarks(writer, previousMarks);
      }),
  });
}

export function deleteItem(item: ShoppingItem): Promise<void> {
  const message = i18n.t('shopping:removed', { name: item.product.name[getLanguage()] });
  return dismissWithUndo([item], dismissItem(item), message);
}

export function clearChecked(items: readonly ShoppingItem[]): Promise<void> {
  const count = items.filter(({ isChecked }) => isChecked).length;
  return dismissWithUndo(items, clearCheckedItems(items), i18n.t('shopping:cleared', { count }));
}

async function saveBoughtMarks(
  writer: RecordWriter,
  item: ShoppingItem,
  marks: readonly ShoppingMark[],
  catalog: Catalog,
): Promise<void> {
  await patchMarks(writer, marks);
  await recordPurchase(writer, item, marks, getToday(), catalog);
}

/** Replaces the sources of a typed item with one for `product`. A checked item stays checked. */
async function renameItem(
  writer: RecordWriter,
  item: ShoppingItem,
  { product, amount }: { product: Product; amount: ListAmount | undefined },
  catalog: Catalog,
): Promise<void> {
  const { unit, ...quantity } = amount ?? { measure: null, quantity: 1, unit: null };
  const content = { kind: 'manual', requirement: { product, ...quantity }, unit } as const;
  await writer.deleteRecords(
    'shoppingSources',
    item.lines.filter(({ isManual }) => isManual).map(({ mark }) => mark.sourceId),
  );
  const [id = ''] = await writer.saveRecords('shoppingSources', [{ content }]);
  if (!item.isChecked) return;
  await recordPurchase(writer, item, uncheckItem(item), getToday(), catalog);
  const productSettings = await writer.listRecords('shoppingProducts');
  const records = { sources: [{ id, content }], marks: [], productSettings };
  for (const renamedItem of buildShoppingList(records, catalog, getLanguage()))
    await saveBoughtMarks(writer, renamedItem, checkItem(renamedItem), catalog);
}

/** Only a typed item can be renamed. */
export async function editItem(
  renderedItem: ShoppingItem,
  { name, amount, ...settings }: ItemEdit,
): Promise<void> {
  const catalog = await getCatalog();
  const product = name ? createTypedProduct(name, catalog) : renderedItem.product;
  await getSession().records.runWrite(async (writer) => {
    const item = (await findStoredItem(writer, renderedItem, catalog)) ?? renderedItem;
    if (name)
      await renameItem(writer, item, { product, amount: amount ?? item.amounts[0] }, catalog);
    else if (amount) await saveBoughtMarks(writer, item, overrideAmount(item, amount), catalog);
    if (Object.keys(settings).length > 0) await patchProductSettings(writer, product, settings);
  });
}
