import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { listRepeatedBarcodes } from '../../../repositories/diary/scanning/knownFoodRepository';
import { selectUncachedBarcodes } from '../../../repositories/food/products/productCacheRepository';
import { downloadProduct } from '../../../services/food/products/downloadProduct';
import type { Session } from '../../platform/sessions/sessionStore';

export const PRODUCT_PREFETCH_JOB = 'productPrefetch';
/** Keeps the job's queries behind those that show a logged entry. */
const PREFETCH_DELAY_MS = 2 * SECOND_MS;

/**
 * Caches the recent and favorite products, so that their allergens are known offline. Returns the
 * stop function.
 */
export function startProductPrefetch(session: Session): () => void {
  const { jobs, records } = session;
  const unknownBarcodes = new Set<string>();
  void jobs.registerJob(PRODUCT_PREFETCH_JOB, async () => {
    const barcodes = await listRepeatedBarcodes(records.database);
    for (const barcode of await selectUncachedBarcodes(records.database, barcodes)) {
      if (!unknownBarcodes.has(barcode) && !(await downloadProduct(session, barcode)))
        unknownBarcodes.add(barcode);
    }
  });
  return records.database.subscribeToChanges((topics) => {
    if (topics.has('diaryEntries') || topics.has('favoriteFoods'))
      jobs.scheduleJob(PRODUCT_PREFETCH_JOB, PREFETCH_DELAY_MS);
  });
}
