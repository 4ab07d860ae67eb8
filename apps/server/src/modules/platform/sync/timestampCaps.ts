import { DAY_MS } from '@tarelka/core/platform/common/clock';
import {
  formatTimestamp,
  getTimestampNodeId,
  type Timestamp,
} from '@tarelka/core/platform/sync/timestamp';
import { capFutureTimestamps } from '@tarelka/core/platform/sync/timestampCap';
import { lt, sql, type SQL } from 'drizzle-orm';
import { deleteBatch } from '../../../database/batches';
import type { Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import type { BatchResult, ServerContext } from '../../../serverModule';
import { cappedTimestamps } from './tables';

const MAX_RETENTION_MS = 90 * DAY_MS;

const selectCaps = prepareQuery<{ original: Timestamp; capped: Timestamp }>(
  'select original, capped from capped_timestamps where user_id = $1 and node_id = any($2)',
);

/** Returns the replacement of each of `timestamps` that was in the future on its first arrival. */
export async function resolveTimestampCaps(
  transaction: Transaction,
  userId: string,
  timestamps: readonly Timestamp[],
  serverTimeMs: number,
): Promise<Map<Timestamp, Timestamp>> {
  const rows = await selectCaps(transaction, [
    userId,
    [...new Set(timestamps.map(getTimestampNodeId))],
  ]);
  const knownCaps = new Map(rows.map(({ original, capped }) => [original, capped]));
  const newCaps = [...capFutureTimestamps(timestamps, knownCaps, serverTimeMs)];
  if (newCaps.length > 0) {
    await transaction
      .insert(cappedTimestamps)
      .values(
        newCaps.map(([original, capped]) => ({
          userId,
          nodeId: getTimestampNodeId(original),
          original,
          capped,
        })),
      )
      .onConflictDoNothing();
  }
  return new Map([...knownCaps, ...newCaps]);
}

/** A device pushes its outbox in order, so a later replacement of its node supersedes earlier ones. */
export function deleteSupersededCaps({ database, clock }: ServerContext): Promise<BatchResult> {
  const { userId, nodeId, original, capped } = cappedTimestamps;
  const isOlderThan = (ageMs: number): SQL =>
    lt(capped, formatTimestamp(clock.getTime() - ageMs, 0, ''));
  const hasSuccessor = sql`exists (select from ${cappedTimestamps} later
    where later.user_id = ${userId} and later.node_id = ${nodeId} and later.original > ${original})`;
  return deleteBatch(
    database,
    cappedTimestamps,
    sql`${isOlderThan(DAY_MS)} and (${isOlderThan(MAX_RETENTION_MS)} or ${hasSuccessor})`,
  );
}
