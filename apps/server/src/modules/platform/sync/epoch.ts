import { ApiError } from '@tarelka/core/platform/api/errors';
import { prepareQuery } from '../../../database/preparedQuery';
import type { ServerContext } from '../../../serverModule';

const EPOCH_CACHE_MS = 10_000;

/**
 * A restored dump has another table OID or cluster identifier, and point-in-time recovery starts
 * another timeline, which the checkpoint names only minutes after a promotion. Only a disk snapshot
 * keeps all three; it needs a `snapshot_restores` row.
 */
const selectEpoch = prepareQuery<{ epoch: string }>(`
  select md5(concat_ws(':', (pg_control_system()).system_identifier,
    greatest((pg_control_checkpoint()).timeline_id, (pg_control_recovery()).min_recovery_end_timeline),
    to_regclass('scopes')::oid, (select extract(epoch from max(restored_at)) from snapshot_restores))) as epoch
  where not pg_is_in_recovery()`);

/** Returns a function that reads the sync epoch, which changes after a restore from backup. */
export function createEpochReader({ database, clock }: ServerContext): () => Promise<string> {
  let cache = { epoch: '', expiresAtMs: 0 };
  return async () => {
    if (clock.getTime() >= cache.expiresAtMs) {
      const [row] = await selectEpoch(database, []);
      // A standby keeps its connections when it is promoted, so no later event would reveal the change.
      if (!row)
        throw new ApiError(503, 'server_unavailable', 'database is a standby or in recovery');
      cache = { epoch: row.epoch, expiresAtMs: clock.getTime() + EPOCH_CACHE_MS };
    }
    return cache.epoch;
  };
}
