import { createSerialQueue } from '@tarelka/core/platform/common/serialQueue';
import { getLanguage, i18n } from '../../../i18n';
import { listPendingBarcodes } from '../../../repositories/diary/scanning/pendingBarcodeRepository';
import {
  resolvePendingBarcode,
  type Resolution,
} from '../../../services/diary/scanning/resolvePendingBarcode';
import { useNetworkStore } from '../../platform/api/networkStore';
import { showToast } from '../../platform/common/toastStore';
import type { Session } from '../../platform/sessions/sessionStore';
import { readLabelPhoto } from './readLabelPhoto';

export const BARCODES_JOB = 'barcodes';

function showResolutionToast(resolutions: readonly Resolution[]): void {
  const names = resolutions.flatMap((resolution) =>
    resolution.status === 'logged' ? resolution.product.name[getLanguage()] : [],
  );
  if (resolutions.some(({ status }) => status === 'notFound'))
    showToast({ message: i18n.t('barcode:pending.missed') });
  else if (resolutions.some(({ status }) => status === 'labelRead'))
    showToast({ message: i18n.t('barcode:pending.labelReady') });
  else if (names.length === 1)
    showToast({ message: i18n.t('barcode:pending.resolved', { name: names[0] }) });
  else if (names.length > 1)
    showToast({ message: i18n.t('barcode:pending.resolvedCount', { count: names.length }) });
}

/** Resolves each barcode by itself, so that one failure blocks no other, then asks for a retry. */
async function runBarcodesJob(session: Session): Promise<void> {
  const pendingBarcodes = await listPendingBarcodes(session.records.database);
  const enqueueRead = createSerialQueue();
  const results = await Promise.allSettled(
    pendingBarcodes.map((pending) =>
      resolvePendingBarcode(session, pending, (mediaId) =>
        enqueueRead(() => readLabelPhoto(mediaId)),
      ),
    ),
  );
  showResolutionToast(
    results.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Resolves pending barcodes at start, when the server answers again, and after a custom food is
 * saved, which may be the label of one of them. Returns the stop function.
 */
export function startBarcodeQueue(session: Session): () => void {
  const { jobs, records } = session;
  void jobs.registerJob(BARCODES_JOB, () => runBarcodesJob(session));
  const stopFunctions = [
    records.database.subscribeToChanges((topics) => {
      if (topics.has('customFoods')) jobs.scheduleJob(BARCODES_JOB);
    }),
    useNetworkStore.subscribe((state, previous) => {
      if (state.isServerReachable && !previous.isServerReachable) jobs.scheduleJob(BARCODES_JOB);
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
