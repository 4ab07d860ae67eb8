import type { DiarySection } from '@tarelka/core/diary/entry';
import type { Product } from '@tarelka/core/products/product';
import { isServerUnavailable } from '../../services/barcode/productApi';
import { lookUpProduct } from '../../services/barcode/productLookup';
import { getSession } from '../sessionStore';
import { queueBarcode, type PendingBarcode } from './pendingBarcodeStore';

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
    return { status: 'queued', pending: await queueBarcode(barcode, section) };
  }
}
