import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { Product } from '@tarelka/core/food/products/product';
import { lookUpProduct } from '../../../services/diary/scanning/productLookup';
import { isServerUnavailable } from '../../../services/food/products/productApi';
import { getSession } from '../../platform/sessions/sessionStore';
import { queueScan, type PendingBarcode } from './pendingBarcodeStore';

export type ScanResult =
  | { status: 'found'; product: Product }
  | { status: 'notFound'; barcode: string }
  | { status: 'queued'; pending: PendingBarcode };

/** Looks up the normalized `barcode`, or queues it for `section` when the server is unavailable. */
export async function submitBarcode(barcode: string, section: DiarySection): Promise<ScanResult> {
  try {
    const product = await lookUpProduct(getSession(), barcode);
    return product ? { status: 'found', product } : { status: 'notFound', barcode };
  } catch (error) {
    if (!isServerUnavailable(error)) throw error;
    return { status: 'queued', pending: await queueScan(section, { barcode }) };
  }
}
