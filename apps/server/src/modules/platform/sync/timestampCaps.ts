import { getTimestampNodeId, type Timestamp } from '@tarelka/core/platform/sync/timestamp';
import { capFutureTimestamps } from '@tarelka/core/platform/sync/timestampCap';
import type { Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { cappedTimestamps } from './tables';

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
