import { SYNC_TOPIC } from '@tarelka/core/platform/api/live';
import type { ScopeKind } from '@tarelka/core/platform/sync/tableDefinition';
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
  from scopes where id = any($1)`;
const selectScopes = prepareQuery<Scope>(SCOPE_SELECTION);
const selectScopesForUpdate = prepareQuery<Scope>(
  `${SCOPE_SELECTION} order by id for no key update`,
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

export function listScopes(database: Database, scopeIds: readonly string[]): Promise<Scope[]> {
  return selectScopes(database, [scopeIds]);
}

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
