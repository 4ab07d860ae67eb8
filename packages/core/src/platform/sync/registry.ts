import { v5 as createNameBasedUuid } from 'uuid';
import type { z } from 'zod';

/** Table definitions by name. `shell/syncRegistry` adds the members by declaration merging. */
export interface SyncTables {}

export type TableName = keyof SyncTables;
export type RecordValues<Table extends TableName> = z.output<SyncTables[Table]['schema']>;

export interface SyncRegistry {
  tables: SyncTables;
  tableNames: readonly TableName[];
  isTableName(name: string): name is TableName;
  /** True when the records of table `name` can move between the user and the household scope. */
  isMovableTable(name: string): boolean;
}

export function createSyncRegistry(tables: SyncTables): SyncRegistry {
  const isTableName = (name: string): name is TableName => Object.hasOwn(tables, name);
  return {
    tables,
    tableNames: Object.keys(tables) as TableName[],
    isTableName,
    isMovableTable: (name) => isTableName(name) && tables[name].scopes.length > 1,
  };
}

/** Id of a record that is unique by nature, equal on every device. */
export function deriveRecordId(scopeId: string, table: TableName, key: string): string {
  return createNameBasedUuid(`${table}:${key}`, scopeId);
}

/** Id of the personal copy that `userId` keeps of the household record `id` after leaving. */
export function deriveCopyId(userId: string, table: TableName, id: string): string {
  return deriveRecordId(userId, table, `copy:${id}`);
}
