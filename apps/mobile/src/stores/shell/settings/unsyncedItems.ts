import {
  listPendingBarcodes,
  PENDING_BARCODES_TOPIC,
} from '../../../repositories/diary/scanning/pendingBarcodeRepository';
import {
  listMediaIds,
  PENDING_MEDIA_TOPIC,
  UPLOAD_RESULTS_TOPIC,
} from '../../../repositories/platform/media/mediaRepository';
import { countOutboxEntries } from '../../../repositories/platform/sync/outbox';
import { OUTBOX_TOPIC } from '../../../repositories/platform/sync/recordRows';
import { countPendingMessages, OUTBOX_KEY } from '../../community/groups/outboxStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

interface UnsyncedCounts {
  /** Records, files, messages and scans that wait for the server. */
  pendingCount: number;
  rejectedCount: number;
  /** Scans that wait for the user to confirm a label. */
  unconfirmedCount: number;
}

async function readUnsyncedCounts(): Promise<UnsyncedCounts> {
  const { database } = getSession().records;
  const { pendingCount, rejectedCount } = await countOutboxEntries(database);
  const scans = await listPendingBarcodes(database);
  const queuedScanCount = scans.filter(({ status }) => status === 'queued').length;
  const uploadIds = new Set<string | null>(await listMediaIds(database, 'pending'));
  for (const { photoMediaId } of scans) uploadIds.delete(photoMediaId);
  return {
    pendingCount: pendingCount + uploadIds.size + queuedScanCount + (await countPendingMessages()),
    rejectedCount,
    unconfirmedCount: scans.length - queuedScanCount,
  };
}

export const useUnsyncedCounts = defineLocalQuery({
  topics: [
    OUTBOX_TOPIC,
    OUTBOX_KEY,
    PENDING_BARCODES_TOPIC,
    PENDING_MEDIA_TOPIC,
    UPLOAD_RESULTS_TOPIC,
  ],
  load: readUnsyncedCounts,
});

/** Counts what signing out would lose. */
export async function countUnsyncedItems(): Promise<number> {
  const { pendingCount, rejectedCount, unconfirmedCount } = await readUnsyncedCounts();
  return pendingCount + rejectedCount + unconfirmedCount;
}
