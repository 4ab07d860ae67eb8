import { createFoodDraft } from '@tarelka/core/diary/entries/entry';
import { createLabelAmount } from '@tarelka/core/food/products/labelAmount';
import type { Product } from '@tarelka/core/food/products/product';
import { listEntries } from '../../../repositories/diary/entries/diaryRepository';
import {
  findCustomProduct,
  findLatestEntry,
} from '../../../repositories/diary/scanning/knownFoodRepository';
import {
  deletePendingBarcode,
  updatePendingBarcode,
  type PendingBarcode,
} from '../../../repositories/diary/scanning/pendingBarcodeRepository';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { lookUpProduct, type LookupSources } from './productLookup';

export type Resolution =
  { status: 'logged'; product: Product } | { status: 'notFound' | 'skipped' };

/**
 * Replaces the pending row by its entry in one transaction, so that it is logged exactly once.
 * Returns false when the row is gone or the user has since logged `product` in that meal.
 */
async function replaceWithEntry(
  writer: RecordWriter,
  id: string,
  product: Product,
): Promise<boolean> {
  const pending = await deletePendingBarcode(writer.transaction, id);
  if (!pending) return false;
  const { date, meal, quantity, createdAt } = pending;
  const isAlreadyLogged = (await listEntries(writer, date)).some(
    (entry) => entry.meal === meal && entry.foodId === product.id && entry.createdAt >= createdAt,
  );
  if (isAlreadyLogged) return false;
  const amount =
    quantity === null ? product.defaultAmount : createLabelAmount(quantity, product.densityGPerMl);
  await writer.saveRecords('diaryEntries', [
    { ...createFoodDraft(product, amount, 'barcode'), id, date, meal, createdAt },
  ]);
  return true;
}

/** A barcode that the server did not know is not requested again; it waits for a custom food. */
export async function resolvePendingBarcode(
  sources: LookupSources,
  pending: PendingBarcode,
): Promise<Resolution> {
  const { records } = sources;
  const isQueued = pending.status === 'queued';
  const product = isQueued
    ? await lookUpProduct(sources, pending.barcode)
    : await findCustomProduct(records, pending.barcode);
  // A custom food with no entry yet is about to be logged by the label form, not by the queue.
  if (product && (product.source !== 'user' || (await findLatestEntry(records, product.id)))) {
    const isLogged = await records.runWrite((writer) =>
      replaceWithEntry(writer, pending.id, product),
    );
    return isLogged ? { status: 'logged', product } : { status: 'skipped' };
  }
  const isUpdated =
    isQueued &&
    (await records.database.runTransaction((transaction) =>
      updatePendingBarcode(transaction, pending.id, { status: 'notFound' }),
    ));
  return { status: isUpdated ? 'notFound' : 'skipped' };
}
