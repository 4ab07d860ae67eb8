import { SYNC_TOPIC } from '@tarelka/core/platform/api/live';
import type { ScopeKind } from '@tarelka/core/platform/sync/tableDefinition';
import { defineCoalescedQuery } from '../../../database/coalescedQuery';
import type { Database, Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { LIVE_CHANNEL } from '../live/publisher';

export interface Scope {
  id: string;
  kind: ScopeKind;
  version: number;
  tableVersions: Record<string, number>;
  recordCount: number;
  byteCount: number;
  pushCost: number;
  pushHour: number;
}

const SCOPE_SELECTION = `select id, kind, version::float8, table_versions as "tableVersions",
  record_count as "recordCount", byte_count::float8 as "byteCount", push_cost as "pushCost", push_hour as "pushHour"
  from scopes`;
const selectScopes = prepareQuery<Scope>(`select found.* from json_array_elements_text($1) scope_id,
  lateral (${SCOPE_SELECTION} where id = scope_id::uuid limit 1) found`);
const selectScopesForUpdate = prepareQuery<Scope>(
  `${SCOPE_SELECTION} where id = any($1) order by id for no key update`,
);
const selectMemberIds = prepareQuery<{ id: string }>(
  'select id from users where household_id = $1',
);
const updatePushCost = prepareQuery(
  'update scopes set push_cost = $2, push_hour = $3 where id = $1',
);
const updateVersions = prepareQuery(`
  update scopes set version = $2, table_versions = $3, record_count = greatest($4, 0),
    byte_count = greatest($5::bigint, 0), push_cost = $6, push_hour = $7
  where id = $1
  returning pg_notify('${LIVE_CHANNEL}', json_build_object(
    'userIds', case kind when 'user' then array[id] else array(select u.id from users u where u.household_id = $1) end,
    'event', json_build_object('topic', '${SYNC_TOPIC}'))::text)`);

export const findScope = defineCoalescedQuery(async (database, scopeIds: string[]) => {
  const scopes = await selectScopes(database, [JSON.stringify(scopeIds)]);
  return scopeIds.map((scopeId) => scopes.find(({ id }) => id === scopeId));
});

/** Locks those of the scopes with the ids in `$1` that no other transaction has locked. */
export const lockAvailableScopes = prepareQuery<{ id: string }>(
  'select id from scopes where id = any($1) for no key update skip locked',
);

/** Locks in id order, so a transaction that needs several scopes must lock them in one call. */
export async function lockScopes(
  transaction: Transaction,
  scopeIds: readonly string[],
): Promise<Map<string, Scope>> {
  const scopes = await selectScopesForUpdate(transaction, [scopeIds]);
  return new Map(scopes.map((scope) => [scope.id, scope]));
}

export async function listMemberIds(database: Database, householdId: string): Promise<string[]> {
  return (await selectMemberIds(database, [householdId])).map(({ id }) => id);
}

/** Stores the counters and notifies the scope's members on commit. */
export async function saveScopeVersions(transaction: Transaction, scope: Scope): Promise<void> {
  await updateVersions(transaction, [
    scope.id,
    scope.version,
    scope.tableVersions,
    scope.recordCount,
    scope.byteCount,
    scope.pushCost,
    scope.pushHour,
  ]);
}

export async function savePushCost(transaction: Transaction, scope: Scope): Promise<void> {
  await updatePushCost(transaction, [scope.id, scope.pushCost, scope.pushHour]);
}
