import { listPendingBarcodes } from '../../../repositories/diary/scanning/pendingBarcodeRepository';
import { listMediaIds } from '../../../repositories/platform/media/mediaRepository';
import { countOutboxEntries } from '../../../repositories/platform/sync/outbox';
import { countPendingMessages } from '../../community/groups/outboxStore';
import { getSession } from '../../platform/sessions/sessionStore';

/** Counts what signing out would lose. */
export async function countUnsyncedItems(): Promise<number> {
  const { database } = getSession().records;
  const { pendingCount, rejectedCount } = await countOutboxEntries(database);
  const uploadIds = await listMediaIds(database, 'pending');
  const barcodes = await listPendingBarcodes(database);
  const messageCount = await countPendingMessages();
  return pendingCount + rejectedCount + uploadIds.length + barcodes.length + messageCount;
}
