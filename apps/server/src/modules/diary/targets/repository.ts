import {
  createTargetResolver,
  type TargetHistory,
  type TargetResolver,
} from '@tarelka/core/diary/targets/targetHistory';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';

const selectHistory = prepareQuery<TargetHistory & { userId: string }>(`
  select "userId",
    (select coalesce(json_agg(json_build_object(
        'id', id, 'date', date, 'createdAt', created_at, 'inputs', inputs, 'overrides', overrides)), '[]')
      from target_changes where scope_id = "userId" and not deleted) as changes,
    (select coalesce(json_agg(json_build_object('date', date, 'targets', targets)), '[]')
      from dated_targets where scope_id = "userId" and not deleted) as snapshots
  from unnest($1::uuid[]) "userId"`);

export async function loadTargetResolvers(
  database: Database,
  userIds: readonly string[],
): Promise<Map<string, TargetResolver>> {
  const histories = userIds.length > 0 ? await selectHistory(database, [userIds]) : [];
  return new Map(histories.map((history) => [history.userId, createTargetResolver(history)]));
}
