import {
  createTargetResolver,
  type TargetHistory,
  type TargetResolver,
} from '@tarelka/core/diary/targets/targetHistory';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';

const selectHistory = prepareQuery<TargetHistory>(`
  select
    (select coalesce(json_agg(json_build_object(
        'id', id, 'date', date, 'createdAt', created_at, 'inputs', inputs, 'overrides', overrides)), '[]')
      from target_changes where scope_id = $1 and not deleted) as changes,
    (select coalesce(json_agg(json_build_object('date', date, 'targets', targets)), '[]')
      from dated_targets where scope_id = $1 and not deleted) as snapshots`);

export async function loadTargetResolver(
  database: Database,
  userId: string,
): Promise<TargetResolver> {
  const [history = { changes: [], snapshots: [] }] = await selectHistory(database, [userId]);
  return createTargetResolver(history);
}
