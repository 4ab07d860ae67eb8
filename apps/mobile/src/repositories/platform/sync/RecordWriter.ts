import { CodedError } from '@tarelka/core/platform/api/errors';
import type { Clock } from '@tarelka/core/platform/common/clock';
import { overlayFields, stampChangedParts, stampFields } from '@tarelka/core/platform/sync/merge';
import { formatRecordKey } from '@tarelka/core/platform/sync/protocol';
import {
  type DerivedId,
  type RecordInput,
  type RecordValues,
  type SyncRegistry,
  type TableName,
} from '@tarelka/core/platform/sync/registry';
import type { ScopeKind } from '@tarelka/core/platform/sync/tableDefinition';
import {
  createNextTimestamp,
  getLatestTimestamp,
  MIN_TIMESTAMP,
  NODE_ID_LENGTH,
  type Timestamp,
} from '@tarelka/core/platform/sync/timestamp';
import isDeepEqual from 'fast-deep-equal';
import type { SqlTransaction } from '../../../db/LocalDatabase';
import { parseWrittenFields } from './fieldValues';
import { RecordReader } from './RecordReader';
import {
  deleteOutboxEntries,
  readRows,
  writeOutboxEntries,
  writeRows,
  type RecordRow,
} from './recordRows';
import { readClockState, writeClockState, type ClockState } from './syncState';

export interface WriterEnvironment {
  userId: string;
  registry: SyncRegistry;
  clock: Clock;
  createId(): string;
}

/** The id follows from the natural key; a record without one gets `id`, or else a random id. */
export type NewRecord<Table extends TableName> = RecordInput<Table> & { id?: string };

interface FieldWrite {
  id: string;
  scopeId: string;
  values: Record<string, unknown>;
  /** The row that a move takes the record from; its fields keep their timestamps. */
  source?: RecordRow;
}

/**
 * `all` stamps every field, `given` the fields of the write, `default` only a new record, and the
 * others the fields that differ.
 */
type WriteMode = 'all' | 'given' | 'changed' | 'default' | 'generated';

/** Writes synced records and their outbox entries in one SQLite transaction. */
export class RecordWriter extends RecordReader {
  constructor(
    readonly transaction: SqlTransaction,
    private readonly environment: WriterEnvironment,
  ) {
    super(transaction, environment.userId, environment.registry);
  }

  /** The id that follows from the natural key of `values`. */
  async deriveId<Table extends TableName>(
    table: Table,
    values: RecordInput<Table>,
  ): Promise<DerivedId<Table>> {
    return this.registry.deriveId(await this.getScopeId(table), table, values);
  }

  /** Creates or fully replaces records, clearing their tombstones. Returns their ids. */
  saveRecords<Table extends TableName>(
    table: Table,
    records: readonly NewRecord<Table>[],
    scope?: ScopeKind,
  ): Promise<string[]> {
    return this.insertRecords(table, records, scope, 'all');
  }

  /** Creates records that do not exist yet with the minimum timestamp, so any edit wins. */
  saveDefaults<Table extends TableName>(
    table: Table,
    records: readonly NewRecord<Table>[],
    scope?: ScopeKind,
  ): Promise<string[]> {
    return this.insertRecords(table, records, scope, 'default');
  }

  /** Like `saveDefaults`, but also replaces the values that this device holds. */
  saveGenerated<Table extends TableName>(
    table: Table,
    records: readonly NewRecord<Table>[],
  ): Promise<string[]> {
    return this.insertRecords(table, records, undefined, 'generated');
  }

  /** Writes the fields of `patch` that differ from the stored values. */
  updateRecord<Table extends TableName>(
    table: Table,
    id: string,
    patch: Partial<RecordValues<Table>>,
  ): Promise<void> {
    return this.patchRecords(table, [id], patch);
  }

  /** Writes `patch` to the record with the natural key of `defaults`, creating it from them first. */
  async upsertFields<Table extends TableName>(
    table: Table,
    defaults: NewRecord<Table>,
    patch: Partial<RecordValues<Table>>,
  ): Promise<void> {
    await this.patchRecords(table, await this.saveDefaults(table, [defaults]), patch);
  }

  /** Writes every field of `patch`, so that an unchanged value also wins over earlier writes. */
  restampFields<Table extends TableName>(
    table: Table,
    id: string,
    patch: Partial<RecordValues<Table>> | { deleted: false },
  ): Promise<void> {
    return this.patchRecords(table, [id], patch, 'given');
  }

  deleteRecords(table: TableName, ids: readonly string[]): Promise<void> {
    return this.patchRecords(table, ids, { deleted: true });
  }

  /** Deletes records and stamps all their fields, which tells an undone creation from a deletion. */
  async retractRecords(table: TableName, ids: readonly string[]): Promise<void> {
    const rows = await this.findRows(table, ids);
    await this.writeFields(
      table,
      rows.map(({ id, scopeId, values }) => ({
        id,
        scopeId,
        values: { ...values, deleted: true },
      })),
      'given',
    );
  }

  restoreRecords(table: TableName, ids: readonly string[]): Promise<void> {
    return this.patchRecords(table, ids, { deleted: false });
  }

  /** Moves a record to the other scope under the same id; the server tombstones the source. */
  async moveRecord(table: TableName, id: string, scope: ScopeKind): Promise<void> {
    const scopeId = await this.getScopeId(table, scope);
    for (const source of await this.findRows(table, [id])) {
      if (source.scopeId === scopeId) continue;
      if (source.scopeId !== this.userId && source.authorId !== this.userId) {
        throw new CodedError('not_author', `only the author of record ${id} may change its scope`);
      }
      await writeRows(this.transaction, table, [
        { ...source, values: { ...source.values, deleted: true } },
      ]);
      await deleteOutboxEntries(this.transaction, table, [source]);
      await this.writeFields(table, [{ id, scopeId, values: source.values, source }], 'all');
    }
  }

  private async insertRecords(
    table: TableName,
    records: readonly { id?: string }[],
    scope: ScopeKind | undefined,
    mode: WriteMode,
  ): Promise<string[]> {
    const scopeId = await this.getScopeId(table, scope);
    const writes = records.map(({ id, ...input }) => {
      const values = this.registry.tables[table].applyDefaults({ ...input, deleted: false });
      const derivedId = this.registry.deriveId(scopeId, table, values as never);
      return { id: derivedId ?? id ?? this.environment.createId(), scopeId, values };
    });
    await this.writeFields(table, writes, mode);
    return writes.map(({ id }) => id);
  }

  private async patchRecords(
    table: TableName,
    ids: readonly string[],
    values: Record<string, unknown>,
    mode: WriteMode = 'changed',
  ): Promise<void> {
    const rows = await this.findRows(table, ids);
    await this.writeFields(
      table,
      rows.map(({ id, scopeId }) => ({ id, scopeId, values })),
      mode,
    );
  }

  /** After a move an id exists in both scopes: the live row wins, else the last one deleted. */
  private async findRows(table: TableName, ids: readonly string[]): Promise<RecordRow[]> {
    const scopeIds = await this.listScopeIds(table);
    const rows = await readRows(
      this.transaction,
      table,
      ids.flatMap((id) => scopeIds.map((scopeId) => ({ id, scopeId }))),
    );
    const getRank = (row: RecordRow): string =>
      `${row.values.deleted ? 0 : 1}${row.timestamps.deleted}`;
    return ids.map((id) => {
      const [row] = scopeIds
        .flatMap((scopeId) => rows.get(formatRecordKey({ id, scopeId })) ?? [])
        .sort((first, second) => (getRank(first) > getRank(second) ? -1 : 1));
      if (!row) throw new CodedError('not_found', `table "${table}" has no record ${id}`);
      return row;
    });
  }

  private async writeFields(
    table: TableName,
    writes: readonly FieldWrite[],
    mode: WriteMode,
  ): Promise<void> {
    const storedRows = await readRows(this.transaction, table, writes);
    const clockState = await readClockState(this.transaction);
    const changedRows = new Map<string, RecordRow>();
    for (const write of writes) {
      const key = formatRecordKey(write);
      const storedRow = changedRows.get(key) ?? storedRows.get(key);
      if (mode === 'default' && storedRow) continue;
      const row = storedRow ?? this.createEmptyRow(table, write);
      const { applyDefaults, partitions } = this.registry.tables[table];
      const isReplacement = !storedRow || (mode === 'all' && storedRow.values.deleted);
      const storedValues = isReplacement ? undefined : applyDefaults(row.values);
      const values =
        write.source?.values ??
        parseWrittenFields(this.registry, table, write.values, storedValues);
      const fields = Object.keys(values).filter(
        (field) =>
          mode === 'all' || mode === 'given' || !isDeepEqual(values[field], row.values[field]),
      );
      if (fields.length === 0) continue;
      const isDefault = !storedRow && (mode === 'default' || mode === 'generated');
      const timestamp = isDefault
        ? MIN_TIMESTAMP
        : this.createTimestamp(clockState, row, fields, mode);
      const stampedFields = stampFields(values, timestamp);
      for (const field of mode === 'changed' ? fields : []) {
        const partition = partitions[field];
        if (partition)
          Object.assign(
            stampedFields.timestamps,
            stampChangedParts(partition, row, field, values[field], timestamp),
          );
      }
      if (write.source)
        stampedFields.timestamps = { ...write.source.timestamps, deleted: timestamp };
      changedRows.set(key, {
        ...overlayFields(row, stampedFields, fields),
        pendingFields: [...new Set([...row.pendingFields, ...fields])],
        movedFromScopeId: write.source?.scopeId ?? row.movedFromScopeId,
        rejectionCode: null,
      });
    }
    if (changedRows.size === 0) return;
    await writeRows(this.transaction, table, [...changedRows.values()]);
    this.transaction.markChanged(table);
    await writeOutboxEntries(this.transaction, table, [...changedRows.values()]);
    await writeClockState(this.transaction, clockState);
  }

  /** A generated value directly succeeds the one that it replaces, so a concurrent edit wins. */
  private createTimestamp(
    state: ClockState,
    row: RecordRow,
    fields: readonly string[],
    mode: WriteMode,
  ): Timestamp {
    state.nodeId ??= this.environment.createId().slice(0, NODE_ID_LENGTH);
    if (mode === 'generated') {
      const replaced = fields.flatMap((field) => row.timestamps[field] ?? []);
      return createNextTimestamp(getLatestTimestamp(replaced), 0, state.nodeId);
    }
    const previous = getLatestTimestamp([state.lastTimestamp, ...Object.values(row.timestamps)]);
    state.lastTimestamp = createNextTimestamp(
      previous,
      this.environment.clock.getTime() + state.offsetMs,
      state.nodeId,
    );
    return state.lastTimestamp;
  }

  private createEmptyRow(table: TableName, { id, scopeId }: FieldWrite): RecordRow {
    const authorId = scopeId === this.userId ? null : this.userId;
    return {
      table,
      id,
      scopeId,
      authorId,
      values: {},
      timestamps: {},
      pendingFields: [],
      movedFromScopeId: null,
      rejectionCode: null,
    };
  }
}
