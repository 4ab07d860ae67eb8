import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { createPortionContent, resizePortion } from '@tarelka/core/food/foods/entryContent';
import { createLabelAmount } from '@tarelka/core/food/products/labelAmount';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import {
  deletePendingBarcode,
  findPendingBarcode,
  listPendingBarcodes,
  PENDING_BARCODES_TOPIC,
  upsertPendingBarcode,
  type PendingBarcode,
} from '../../../repositories/diary/scanning/pendingBarcodeRepository';
import { queueMediaUploads } from '../../../repositories/platform/media/mediaRepository';
import { getCurrentTime } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { BARCODES_JOB } from './barcodeQueue';

export type { PendingBarcode };

export const usePendingBarcodes = defineLocalQuery({
  topics: [PENDING_BARCODES_TOPIC],
  load: ({ database }) => listPendingBarcodes(database),
});

async function savePendingBarcode(pending: PendingBarcode): Promise<PendingBarcode> {
  const { records, jobs } = getSession();
  await records.database.runTransaction(async (transaction) => {
    await queueMediaUploads(transaction, [pending.photoMediaId]);
    await upsertPendingBarcode(transaction, pending);
  });
  jobs.scheduleJob(BARCODES_JOB);
  return pending;
}

/** Adds a row, or replaces the one with the `id` in `values`. */
export function queueScan(
  { date, meal }: DiarySection,
  values: Partial<
    Pick<PendingBarcode, 'id' | 'barcode' | 'quantity' | 'name' | 'photoMediaId' | 'isOffered'>
  >,
): Promise<PendingBarcode> {
  return savePendingBarcode({
    barcode: null,
    quantity: null,
    name: null,
    photoMediaId: null,
    isOffered: false,
    ...values,
    id: values.id ?? getSession().records.environment.createId(),
    date,
    meal,
    status: 'queued',
    reading: null,
    createdAt: formatInstant(getCurrentTime()),
  });
}

/** Sets the section and quantity of a pending barcode, or of its entry if it resolved meanwhile. */
export function editPendingBarcode(
  id: string,
  { date, meal }: DiarySection,
  quantity: number | null,
): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    const pending = await findPendingBarcode(writer.transaction, id);
    if (pending)
      return upsertPendingBarcode(writer.transaction, { ...pending, date, meal, quantity });
    const portion = (await writer.findRecord('diaryEntries', id))?.content.portion;
    if (!portion) return;
    const { unit } = portion.amount;
    const amount =
      quantity === null
        ? portion.amount
        : createLabelAmount(quantity, unit.key === 'ml' ? unit.grams : null);
    await writer.updateRecord('diaryEntries', id, {
      date,
      meal,
      content: createPortionContent(resizePortion(portion, amount)),
    });
  });
}

export async function removePendingBarcode(id: string): Promise<void> {
  const deleted = await getSession().records.database.runTransaction((transaction) =>
    deletePendingBarcode(transaction, id),
  );
  if (deleted)
    showToast({
      message: i18n.t('barcode:pending.removed'),
      onUndo: () => savePendingBarcode(deleted),
    });
}
