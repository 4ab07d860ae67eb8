import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { normalizeBarcode } from '@tarelka/core/food/barcode/barcode';
import { createCustomFood, getCustomRecordId } from '@tarelka/core/food/foods/customFood';
import type { Product } from '@tarelka/core/food/products/product';
import type { RecordValues } from '@tarelka/core/platform/sync/registry';
import { z } from 'zod';
import { getLanguage, i18n } from '../../../i18n';
import { findCustomProduct } from '../../../repositories/diary/scanning/knownFoodRepository';
import {
  findPendingBarcode,
  PENDING_BARCODES_TOPIC,
  type PendingBarcode,
} from '../../../repositories/diary/scanning/pendingBarcodeRepository';
import { findCachedProduct } from '../../../repositories/food/products/productCacheRepository';
import { queueMediaUploads } from '../../../repositories/platform/media/mediaRepository';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import {
  createScanDraft,
  replaceWithEntry,
} from '../../../services/diary/scanning/resolvePendingBarcode';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { saveRecordEdit } from '../../platform/sync/recordActions';
import { logEntries } from '../entries/diaryStore';

/** The route parameters of the label form. `id` edits a custom food without logging it. */
export type LabelParameters = Partial<
  Record<'id' | 'name' | 'barcode' | 'pendingId' | 'photoMediaId' | 'quantity', string>
>;

/** What the label form starts from. */
export interface LabelSource extends Pick<PendingBarcode, 'barcode' | 'quantity'> {
  name: string;
  /** The custom food that a save changes. */
  record: (RecordValues<'customFoods'> & { id: string }) | null;
  /** The figures that this device has for `barcode`. */
  product: Product | null;
  /** The scan that a save replaces with an entry. */
  pending: PendingBarcode | null;
  /** A photo that has not been read yet. */
  unreadMediaId: string | null;
}

export const useLabelSource = defineLocalQuery({
  topics: ['customFoods', PENDING_BARCODES_TOPIC],
  load: async (records, parameters: LabelParameters): Promise<LabelSource | null> => {
    const { database } = records;
    const pending = await findPendingBarcode(database, parameters.pendingId ?? '');
    const scannedBarcode = pending?.barcode ?? normalizeBarcode(parameters.barcode ?? '');
    const product = scannedBarcode
      ? ((await findCustomProduct(records, scannedBarcode)) ??
        (await findCachedProduct(database, scannedBarcode)))
      : null;
    const recordId = parameters.id ?? getCustomRecordId(product?.id);
    const record = recordId ? await records.findRecord('customFoods', recordId) : null;
    if ((parameters.id && !record) || (parameters.pendingId && !pending)) return null;
    const queuedMediaId = pending?.status === 'queued' ? pending.photoMediaId : null;
    return {
      record,
      product,
      pending,
      barcode: record?.barcode ?? scannedBarcode,
      name: pending?.name ?? (record ?? product)?.name[getLanguage()] ?? parameters.name ?? '',
      quantity: pending?.quantity ?? (Number(parameters.quantity) || null),
      unreadMediaId: z.uuid().safeParse(parameters.photoMediaId).data ?? queuedMediaId,
    };
  },
});

/** Saves the custom food, and logs it if `entry` is given. A pending scan becomes that entry. */
export async function saveLabel(
  { record, pending }: Pick<LabelSource, 'record' | 'pending'>,
  values: RecordValues<'customFoods'>,
  entry: (DiarySection & Pick<PendingBarcode, 'quantity'>) | null,
): Promise<void> {
  const { records } = getSession();
  const id = record?.id ?? records.environment.createId();
  const food = createCustomFood({ ...values, id });

  async function writeRelated(writer: RecordWriter): Promise<void> {
    await queueMediaUploads(writer.transaction, [values.photoMediaId]);
    if (pending) await replaceWithEntry(writer, { ...pending, ...entry }, food);
  }

  if (record) await saveRecordEdit('customFoods', record, values, writeRelated);
  else {
    await records.runWrite(async (writer) => {
      await writer.saveRecords('customFoods', [{ ...values, id }]);
      await writeRelated(writer);
    });
  }
  if (pending) {
    showToast({
      message: i18n.t(`diary:loggedTo.${pending.meal}`, { name: food.name[getLanguage()] }),
    });
  } else if (entry) {
    const { quantity, ...section } = entry;
    await logEntries([
      { ...createScanDraft(food, { quantity, barcode: values.barcode }), ...section },
    ]);
  }
}
