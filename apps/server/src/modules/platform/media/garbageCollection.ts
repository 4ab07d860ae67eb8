import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { and, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';
import { runTransaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { ACTIVE_REFERENCE_CONDITION } from './references';
import { media, mediaReferences } from './tables';

const GRACE_PERIOD_MS = 30 * DAY_MS;

/** Deletes the files that have had no active reference for `GRACE_PERIOD_MS`. */
export async function deleteUnreferencedMedia({
  database,
  clock,
  mediaStore,
}: ServerContext): Promise<void> {
  const timeMs = clock.getTime();
  const isReferenced = sql`exists (select from ${mediaReferences} where ${ACTIVE_REFERENCE_CONDITION})`;
  await database
    .update(media)
    .set({ unreferencedSince: null })
    .where(and(isNotNull(media.unreferencedSince), isReferenced));
  await database
    .update(media)
    .set({ unreferencedSince: new Date(timeMs) })
    .where(and(isNull(media.unreferencedSince), not(isReferenced)));
  await runTransaction(database, async (transaction) => {
    const deletedRows = await transaction
      .delete(media)
      .where(
        and(lt(media.unreferencedSince, new Date(timeMs - GRACE_PERIOD_MS)), not(isReferenced)),
      )
      .returning();
    for (const row of deletedRows) await mediaStore.deleteFile(row);
  });
}
