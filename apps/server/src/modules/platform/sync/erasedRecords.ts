import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { mergeFields, type FieldState } from '@tarelka/core/platform/sync/merge';
import { formatTimestamp } from '@tarelka/core/platform/sync/timestamp';
import { BATCH_ROW_COUNT } from '../../../database/batches';
import { runTransaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import type { BatchResult, ServerContext } from '../../../serverModule';
import { getRecordQueries } from './recordQueries';
import { lockScopes } from './scopeRepository';

const CONTENT_RETENTION_MS = 30 * DAY_MS;

/** Parameters: table name, JSON rows. */
export const upsertErasedRows = prepareQuery(`
  insert into erased_records (table_name, scope_id, id, author_id, version, timestamps)
  select $1, * from jsonb_to_recordset($2) as incoming("scopeId" uuid, id uuid, "authorId" uuid, version bigint, timestamps jsonb)
  on conflict (id, scope_id, table_name) do update set version = excluded.version, timestamps = excluded.timestamps`);

/** Parameters: table name, scope id, record id. */
export const deleteErasedRow = prepareQuery(
  'delete from erased_records where table_name = $1 and scope_id = $2 and id = $3',
);

/** True for a tombstone whose only value is `deleted`. */
export function isErased(record: FieldState | undefined): boolean {
  return record?.values.deleted === true && Object.keys(record.values).length === 1;
}

/** An erased record stays erased, or is replaced whole by the change that revives it. */
export function mergeIntoErased<Target extends FieldState>(
  current: Target,
  { values, timestamps }: FieldState,
): Target {
  const merged = mergeFields(current, { values: { deleted: values.deleted }, timestamps }, {});
  return merged.values.deleted ? merged : { ...current, values, timestamps };
}

/** Erases one batch of the expired tombstones of table `cursor`. */
export async function eraseExpiredTombstones(
  context: ServerContext,
  { cursor }: { cursor?: string },
): Promise<BatchResult> {
  const { database, clock, syncRegistry } = context;
  const index = Math.max(
    0,
    syncRegistry.tableNames.findIndex((name) => name === cursor),
  );
  const [table, nextTable] = syncRegistry.tableNames.slice(index);
  if (!table) return { hasMore: false };
  const queries = getRecordQueries(context, table);
  const maxTimestamp = formatTimestamp(clock.getTime() - CONTENT_RETENTION_MS, 0, '');
  const keys = await queries.selectExpiredTombstones(database, [maxTimestamp, BATCH_ROW_COUNT]);
  await runTransaction(database, async (transaction) => {
    const scopeIds = keys.map(({ scopeId }) => scopeId);
    await lockScopes(transaction, scopeIds);
    await queries.eraseTombstones(transaction, [maxTimestamp, scopeIds, keys.map(({ id }) => id)]);
  });
  const nextCursor = keys.length === BATCH_ROW_COUNT ? table : nextTable;
  return { hasMore: nextCursor !== undefined, cursor: nextCursor };
}
