import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import type { Job } from '../../../serverModule';

const addJob = prepareQuery(`select from graphile_worker.add_job($1, $2::json,
  job_key := $3, run_at := now() + make_interval(secs => $4))`);
const removeJob = prepareQuery('select from graphile_worker.remove_job($1)');

/**
 * Enqueues `job`, which a module must list in `jobs`. In a transaction it takes effect on commit.
 * It replaces a pending job with the same `key`.
 */
export async function enqueueJob<Payload extends object>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { key, delayMs = 0 }: { key?: string; delayMs?: number } = {},
): Promise<void> {
  await addJob(database, [job.name, JSON.stringify(payload), key, delayMs / SECOND_MS]);
}

export async function cancelJob(database: Database, key: string): Promise<void> {
  await removeJob(database, [key]);
}
