import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { createPortionContent, resizePortion } from '@tarelka/core/food/foods/entryContent';
import { createLabelAmount } from '@tarelka/core/food/products/labelAmount';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import {
  deletePendingBarcode,
  insertPendingBarcode,
  listPendingBarcodes,
  PENDING_BARCODES_TOPIC,
  updatePendingBarcode,
  type PendingBarcode,
} from '../../../repositories/diary/scanning/pendingBarcodeRepository';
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
  const stored = await records.database.runTransaction((transaction) =>
    insertPendingBarcode(transaction, pending),
  );
  jobs.scheduleJob(BARCODES_JOB);
  return stored;
}

export function queueBarcode(
  barcode: string,
  { date, meal }: DiarySection,
): Promise<PendingBarcode> {
  return savePendingBarcode({
    id: getSession().records.environment.createId(),
    barcode,
    date,
    meal,
    quantity: null,
    status: 'queued',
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
    if (await updatePendingBarcode(writer.transaction, id, { date, meal, quantity })) return;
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
