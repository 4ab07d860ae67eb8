import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { and, between, gt, lt, not, sql } from 'drizzle-orm';
import { BATCH_ROW_COUNT } from '../../../database/batches';
import { runTransaction } from '../../../database/connection';
import type { BatchResult, ServerContext } from '../../../serverModule';
import { enqueueJob } from '../jobs/jobQueue';
import { deleteFilesJob } from './fileDeletion';
import { ACTIVE_REFERENCE_CONDITION } from './references';
import { getMediaKey, media, mediaReferences } from './tables';

const GRACE_PERIOD_MS = 30 * DAY_MS;
const IS_REFERENCED = sql`exists (select from ${mediaReferences} where ${ACTIVE_REFERENCE_CONDITION})`;

/** Of the batch of files after id `cursor`, deletes those unreferenced for `GRACE_PERIOD_MS`. */
export async function deleteUnreferencedMedia(
  { database, clock }: ServerContext,
  { cursor }: { cursor?: string },
): Promise<BatchResult> {
  const rows = await database
    .select({ id: media.id })
    .from(media)
    .where(cursor ? gt(media.id, cursor) : undefined)
    .orderBy(media.id)
    .limit(BATCH_ROW_COUNT);
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  if (!firstRow || !lastRow) return { hasMore: false };
  const isInBatch = between(media.id, firstRow.id, lastRow.id);
  const now = new Date(clock.getTime());
  await database
    .update(media)
    .set({
      unreferencedSince: sql`case when ${media.unreferencedSince} is null then ${now}::timestamptz end`,
    })
    .where(and(isInBatch, sql`(${media.unreferencedSince} is null) <> ${IS_REFERENCED}`));
  await runTransaction(database, async (transaction) => {
    const isExpired = lt(media.unreferencedSince, new Date(now.getTime() - GRACE_PERIOD_MS));
    const deletedRows = await transaction
      .delete(media)
      .where(and(isInBatch, isExpired, not(IS_REFERENCED)))
      .returning();
    if (deletedRows.length > 0)
      await enqueueJob(transaction, deleteFilesJob, { keys: deletedRows.map(getMediaKey) });
  });
  return { hasMore: rows.length === BATCH_ROW_COUNT, cursor: lastRow.id };
}
