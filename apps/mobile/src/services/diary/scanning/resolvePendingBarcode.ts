import { createFoodDraft, type EntryDraft } from '@tarelka/core/diary/entries/entry';
import type { Food } from '@tarelka/core/food/foods/food';
import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import { createLabelAmount } from '@tarelka/core/food/products/labelAmount';
import type { Product } from '@tarelka/core/food/products/product';
import { findCustomProduct } from '../../../repositories/diary/scanning/knownFoodRepository';
import {
  deletePendingBarcode,
  findPendingBarcode,
  upsertPendingBarcode,
  type PendingBarcode,
} from '../../../repositories/diary/scanning/pendingBarcodeRepository';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import type { LookupSources } from '../../food/products/downloadProduct';
import { lookUpProduct } from './productLookup';

export type Resolution =
  { status: 'logged'; product: Product } | { status: 'notFound' | 'labelRead' | 'skipped' };

export function createScanDraft(
  food: Food,
  { quantity, barcode }: Pick<PendingBarcode, 'quantity' | 'barcode'>,
): EntryDraft {
  const amount =
    quantity === null ? food.defaultAmount : createLabelAmount(quantity, food.densityGPerMl);
  return createFoodDraft(food, amount, barcode ? 'barcode' : 'search');
}

/** The entry takes the id of the row, so that one scan is never logged twice. */
export async function replaceWithEntry(
  writer: RecordWriter,
  pending: PendingBarcode,
  food: Food,
): Promise<void> {
  const { id, date, meal, createdAt } = pending;
  await deletePendingBarcode(writer.transaction, id);
  await writer.saveRecords('diaryEntries', [
    { ...createScanDraft(food, pending), id, date, meal, createdAt },
  ]);
}

/** A barcode that the server did not know is not requested again; it waits for a custom food. */
async function findProduct(
  sources: LookupSources,
  { barcode, status, photoMediaId }: PendingBarcode,
): Promise<Product | null> {
  if (!barcode || photoMediaId) return null;
  return status === 'queued'
    ? lookUpProduct(sources, barcode)
    : findCustomProduct(sources.records, barcode);
}

/** Logs the product of a barcode, or reads a label photo for the user to confirm. */
export async function resolvePendingBarcode(
  sources: LookupSources,
  pending: PendingBarcode,
  readPhoto: (mediaId: string) => Promise<LabelReading | null>,
): Promise<Resolution> {
  const product = await findProduct(sources, pending);
  if (!product && pending.status !== 'queued') return { status: 'skipped' };
  const reading = pending.photoMediaId ? await readPhoto(pending.photoMediaId) : null;
  return sources.records.runWrite(async (writer): Promise<Resolution> => {
    // The user may have edited or removed the row during the request.
    const current = await findPendingBarcode(writer.transaction, pending.id);
    if (current?.photoMediaId !== pending.photoMediaId) return { status: 'skipped' };
    if (product) {
      await replaceWithEntry(writer, current, product);
      return { status: 'logged', product };
    }
    await upsertPendingBarcode(writer.transaction, { ...current, status: 'notFound', reading });
    return { status: reading ? 'labelRead' : 'notFound' };
  });
}
