import type { FieldState } from '@tarelka/core/platform/sync/merge';
import type { RecordKey } from '@tarelka/core/platform/sync/protocol';
import type { RecordValues, TableName } from '@tarelka/core/platform/sync/registry';
import type { Database, Transaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { isErased } from './erasedRecords';
import { RecordBatch } from './RecordBatch';
import { getRecordQueries } from './recordQueries';
import { lockScopes } from './scopeRepository';

/** All fields for a new record, or any subset for a stored one. `deleted` defaults to false. */
export type RecordWrite = {
  [Table in TableName]: RecordKey & {
    table: Table;
    values: Partial<RecordValues<Table> & { deleted: boolean }>;
  };
}[TableName];

export type ServerRecord<Table extends TableName> = RecordKey & {
  authorId: string | null;
  values: RecordValues<Table>;
  timestamps: FieldState['timestamps'];
};

/**
 * Writes synced records on behalf of `user`, so that devices pull them. The caller authorizes
 * the scopes. A plain SQL update of a synced field would never reach a device.
 */
export async function writeRecords(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  writes: readonly RecordWrite[],
): Promise<void> {
  const scopes = await lockScopes(transaction, [...new Set(writes.map((write) => write.scopeId))]);
  const batch = new RecordBatch(transaction, context, user, scopes);
  await batch.loadRecords(writes);
  for (const write of writes) {
    const patch = { deleted: false, ...write.values };
    const values = context.syncRegistry.tables[write.table].storedSchema.parse({
      ...batch.getRecord(write)?.values,
      ...patch,
    });
    const isWrittenField = ([field]: [string, unknown]): boolean =>
      field in patch || !batch.getRecord(write) || isErased(batch.getRecord(write));
    batch.overwriteFields(write, Object.fromEntries(Object.entries(values).filter(isWrittenField)));
  }
  await batch.saveChanges();
}

/** Lists the records of one scope that are not deleted. */
export async function listRecords<Table extends TableName>(
  database: Database,
  context: ServerContext,
  table: Table,
  scopeId: string,
): Promise<ServerRecord<Table>[]> {
  const records = await getRecordQueries(context, table).selectByScope(database, [scopeId]);
  return records as unknown as ServerRecord<Table>[];
}
