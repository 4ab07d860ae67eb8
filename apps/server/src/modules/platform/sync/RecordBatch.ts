import { groupBy } from '@tarelka/core/platform/common/collections';
import { mergeFields, stampFields, type FieldState } from '@tarelka/core/platform/sync/merge';
import {
  formatRecordKey,
  type RecordKey,
  type SyncRecord,
} from '@tarelka/core/platform/sync/protocol';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import {
  createNextTimestamp,
  getLatestTimestamp,
  NODE_ID_LENGTH,
} from '@tarelka/core/platform/sync/timestamp';
import type { Transaction } from '../../../database/connection';
import type { RecordChange, ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { consumeChangeEvents, createChangeEvents } from './changeEvents';
import { deleteErasedRow, isErased, mergeIntoErased, upsertErasedRows } from './erasedRecords';
import { countQuotaBytes } from './pushLimits';
import { getRecordQueries } from './recordQueries';
import { saveScopeVersions, type Scope } from './scopeRepository';

const SERVER_NODE_ID = '0'.repeat(NODE_ID_LENGTH);

export type TableRecordKey = RecordKey & { table: TableName };
type BatchRecord = SyncRecord & TableRecordKey;

function formatBatchKey(key: TableRecordKey): string {
  return `${key.table}/${formatRecordKey(key)}`;
}

/** Merges records of locked scopes in memory, then stores them with one statement per table. */
export class RecordBatch {
  private readonly storedRecords = new Map<string, BatchRecord>();
  private readonly changedRecords = new Map<string, BatchRecord>();

  constructor(
    private readonly transaction: Transaction,
    private readonly context: ServerContext,
    private readonly user: SessionUser,
    private readonly lockedScopes: ReadonlyMap<string, Scope>,
  ) {}

  async loadRecords(keys: readonly TableRecordKey[]): Promise<void> {
    for (const [table, tableKeys] of groupBy(keys, (key) => key.table)) {
      const parameters = [tableKeys.map((key) => key.scopeId), tableKeys.map((key) => key.id)];
      for (const row of await getRecordQueries(this.context, table).selectByKeys(
        this.transaction,
        parameters,
      )) {
        const record = { ...row, table };
        this.storedRecords.set(formatBatchKey(record), record);
      }
    }
  }

  getRecord(key: TableRecordKey): BatchRecord | undefined {
    const batchKey = formatBatchKey(key);
    return this.changedRecords.get(batchKey) ?? this.storedRecords.get(batchKey);
  }

  /** Applies the fields of `incoming` that are newer than the stored ones; returns the result. */
  mergeRecord(key: TableRecordKey, incoming: FieldState, creatorId = this.user.id): SyncRecord {
    const { table, scopeId, id } = key;
    const current = this.getRecord(key);
    const scope = this.getScope(scopeId);
    const authorId = scope.kind === 'household' ? creatorId : null;
    const mergeStates = isErased(current) ? mergeIntoErased : mergeFields;
    const merged = current
      ? mergeStates(current, incoming, this.context.syncRegistry.tables[table].partitions)
      : { table, scopeId, id, authorId, values: incoming.values, timestamps: incoming.timestamps };
    if (merged === current) return merged;
    this.changedRecords.set(formatBatchKey(key), merged);
    const [currentByteCount, byteCount] = [countQuotaBytes(current), countQuotaBytes(merged)];
    scope.recordCount += Math.sign(byteCount) - Math.sign(currentByteCount);
    scope.byteCount += byteCount - currentByteCount;
    return merged;
  }

  /** Sets `values` with a server timestamp that is newer than every stored field. */
  overwriteFields(key: TableRecordKey, values: Record<string, unknown>): void {
    const latest = getLatestTimestamp(Object.values(this.getRecord(key)?.timestamps ?? {}));
    this.mergeRecord(
      key,
      stampFields(
        values,
        createNextTimestamp(latest, this.context.clock.getTime(), SERVER_NODE_ID),
      ),
    );
  }

  /** Stores the changed records under new versions and runs the modules' change listeners. */
  async saveChanges(): Promise<void> {
    const records = [...this.changedRecords.values()];
    if (records.length === 0) return;
    for (const [table, tableRecords] of groupBy(records, (record) => record.table))
      await this.saveTableRecords(table, tableRecords);
    for (const scopeId of new Set(records.map((record) => record.scopeId))) {
      await saveScopeVersions(this.transaction, this.getScope(scopeId));
    }
    const changes = records
      .filter((record) => !isErased(record))
      .map((record) => this.describeChange(record));
    for (const serverModule of this.context.modules) {
      await serverModule.onRecordsChanged?.(this.transaction, this.context, this.user, changes);
    }
    const events = createChangeEvents(this.context, this.user, changes);
    const userId = this.user.id;
    if (events)
      await consumeChangeEvents(this.transaction, this.context, [userId], [{ userId, events }]);
  }

  private async saveTableRecords(table: TableName, records: readonly BatchRecord[]): Promise<void> {
    const rows: object[] = [];
    const erasedRows: object[] = [];
    for (const record of records) {
      const { scopeId, id, authorId, timestamps, values } = record;
      const scope = this.getScope(scopeId);
      scope.tableVersions[table] = ++scope.version;
      (isErased(record) ? erasedRows : rows).push({
        ...values,
        scopeId,
        id,
        authorId,
        timestamps,
        version: scope.version,
      });
      if (!isErased(record) && isErased(this.storedRecords.get(formatBatchKey(record))))
        await deleteErasedRow(this.transaction, [table, scopeId, id]);
    }
    if (rows.length > 0)
      await getRecordQueries(this.context, table).upsertRows(this.transaction, [
        JSON.stringify(rows),
      ]);
    if (erasedRows.length > 0)
      await upsertErasedRows(this.transaction, [table, JSON.stringify(erasedRows)]);
  }

  private describeChange(record: BatchRecord): RecordChange {
    const { table, scopeId, id, values } = record;
    const stored = this.storedRecords.get(formatBatchKey(record));
    const previous = stored && !isErased(stored) ? stored.values : null;
    return { table, scopeId, id, previous, current: values } as RecordChange;
  }

  getScope(scopeId: string): Scope {
    const scope = this.lockedScopes.get(scopeId);
    if (!scope) throw new Error(`scope ${scopeId} is not locked by this transaction`);
    return scope;
  }
}
