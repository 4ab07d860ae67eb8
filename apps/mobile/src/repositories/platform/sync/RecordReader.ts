import { CodedError } from '@tarelka/core/platform/api/errors';
import type { RecordValues, SyncRegistry, TableName } from '@tarelka/core/platform/sync/registry';
import type { ScopeKind } from '@tarelka/core/platform/sync/tableDefinition';
import type { SqlReader, SqlValue } from '../../../db/LocalDatabase';
import { getSqlTableName } from '../../../db/syncedTableSql';
import { readPullState } from './syncState';

export type LocalRecord<Table extends TableName> = RecordValues<Table> & {
  id: string;
  scope: ScopeKind;
  /** True when the signed-in user created the record. */
  isOwn: boolean;
};

interface RecordFilter {
  /** SQL over the table's generated columns, with `?` for each of `parameters`. */
  where?: string;
  parameters?: readonly SqlValue[];
  orderBy?: string;
  limit?: number;
}

/** Reads the synced records that are not deleted and belong to the user or their household. */
export class RecordReader {
  constructor(
    private readonly reader: SqlReader,
    readonly userId: string,
    readonly registry: SyncRegistry,
  ) {}

  async listRecords<Table extends TableName>(
    table: Table,
    filter: RecordFilter = {},
  ): Promise<LocalRecord<Table>[]> {
    const { where = 'true', parameters = [], orderBy = 'rowid', limit = -1 } = filter;
    const scopeIds = await this.listScopeIds(table);
    const rows = await this.reader.query<{
      id: string;
      scope_id: string;
      author_id: string | null;
      fields: string;
    }>(
      `SELECT id, scope_id, author_id, json_remove(fields, '$.deleted') AS fields
       FROM ${getSqlTableName(table)}
       WHERE NOT deleted AND scope_id IN (${scopeIds.map(() => '?').join()}) AND (${where}) ORDER BY ${orderBy} LIMIT ?`,
      [...scopeIds, ...parameters, limit],
    );
    const definition = this.registry.tables[table];
    return rows.map((row) => {
      const scope: ScopeKind = row.scope_id === this.userId ? 'user' : 'household';
      const metadata = {
        id: row.id,
        scope,
        isOwn: scope === 'user' || row.author_id === this.userId,
      };
      const values = definition.applyDefaults(JSON.parse(row.fields) as Record<string, unknown>);
      return Object.assign(values, metadata) as LocalRecord<Table>;
    });
  }

  async findRecord<Table extends TableName>(
    table: Table,
    id: string,
  ): Promise<LocalRecord<Table> | null> {
    const [record] = await this.listRecords(table, { where: 'id = ?', parameters: [id] });
    return record ?? null;
  }

  /** Returns who created a household record, which may be a former member. */
  async findAuthorId(table: TableName, id: string): Promise<string | null> {
    const [row] = await this.reader.query<{ author_id: string | null }>(
      `SELECT author_id FROM ${getSqlTableName(table)} WHERE id = ? AND scope_id = ?`,
      [id, await this.findScopeId('household')],
    );
    return row?.author_id ?? null;
  }

  protected async listScopeIds(table: TableName): Promise<string[]> {
    const scopeIds = await Promise.all(
      this.registry.tables[table].scopes.map((scope) => this.findScopeId(scope)),
    );
    return scopeIds.filter((scopeId) => scopeId !== null);
  }

  protected async getScopeId(
    table: TableName,
    scope: ScopeKind = this.registry.tables[table].scopes[0],
  ): Promise<string> {
    const scopeId = this.registry.tables[table].scopes.includes(scope)
      ? await this.findScopeId(scope)
      : null;
    if (!scopeId)
      throw new CodedError(
        'scope_forbidden',
        `scope "${scope}" is not available for table "${table}"`,
      );
    return scopeId;
  }

  private async findScopeId(scope: ScopeKind): Promise<string | null> {
    return scope === 'user' ? this.userId : (await readPullState(this.reader)).householdId;
  }
}
