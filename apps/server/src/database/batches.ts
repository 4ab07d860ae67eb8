import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './connection';

export const BATCH_ROW_COUNT = 1000;

/** Deletes up to `BATCH_ROW_COUNT` rows that match `condition`, skipping locked ones. */
export async function deleteBatch(
  database: Database,
  table: PgTable,
  condition: SQL,
): Promise<{ hasMore: boolean }> {
  const { rowCount } = await database.execute(sql`delete from ${table} where ctid = any(array(
    select ctid from ${table} where ${condition} limit ${BATCH_ROW_COUNT} for update skip locked))`);
  return { hasMore: rowCount === BATCH_ROW_COUNT };
}
