import { v5 as createNameBasedUuid } from 'uuid';
import type { z } from 'zod';

/** Table definitions by name. `shell/syncRegistry` adds the members by declaration merging. */
export interface SyncTables {}

export type TableName = keyof SyncTables;
export type RecordValues<Table extends TableName> = z.output<SyncTables[Table]['schema']>;
/** `RecordValues` in which keys with a default are optional. */
export type RecordInput<Table extends TableName> = z.input<SyncTables[Table]['schema']>;
export type DerivedId<Table extends TableName> =
  string | Extract<ReturnType<SyncTables[Table]['getKey']>, null>;

export interface SyncRegistry {
  tables: SyncTables;
  tableNames: readonly TableName[];
  isTableName(name: string): name is TableName;
  /** True when the records of table `name` can move between the user and the household scope. */
  isMovableTable(name: string): boolean;
  /** The id that follows from the natural key of `values`; null when they have none. */
  deriveId<Table extends TableName>(
    scopeId: string,
    table: Table,
    values: RecordInput<Table>,
  ): DerivedId<Table>;
}

export function createSyncRegistry(tables: SyncTables): SyncRegistry {
  const isTableName = (name: string): name is TableName => Object.hasOwn(tables, name);
  return {
    tables,
    tableNames: Object.keys(tables) as TableName[],
    isTableName,
    isMovableTable: (name) => isTableName(name) && tables[name].scopes.length > 1,
    deriveId(scopeId, table, values) {
      const key: string | null = tables[table].getKey(values as never);
      return (key ? deriveRecordId(scopeId, table, key) : null) as string;
    },
  };
}

/** Returns an id that is equal on every device for the same `key`. */
export function deriveRecordId(scopeId: string, table: TableName, key: string): string {
  return createNameBasedUuid(`${table}:${key}`, scopeId);
}

/** Id of the personal copy that `userId` keeps of the household record `id` after leaving. */
export function deriveCopyId(userId: string, table: TableName, id: string): string {
  return deriveRecordId(userId, table, `copy:${id}`);
}
