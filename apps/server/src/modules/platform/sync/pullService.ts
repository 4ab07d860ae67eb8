import {
  PULL_PAGE_BYTES,
  PULL_PAGE_SIZE,
  type Cursors,
  type PullRequest,
  type PullResponse,
} from '@tarelka/core/platform/sync/protocol';
import type { SyncRegistry, TableName } from '@tarelka/core/platform/sync/registry';
import { SerializedJson } from '../../../http/compiledSchemas';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { getRecordQueries } from './recordQueries';
import { findScope, type Scope } from './scopeRepository';

interface Page extends Pick<PullResponse, 'cursors' | 'hasMore'> {
  records: { json: string }[];
}

function listHistoryTables({ tables, tableNames }: SyncRegistry): TableName[] {
  return tableNames.filter((table) => tables[table].isHistory);
}

function listTablesInPullOrder(registry: SyncRegistry): TableName[] {
  const otherTables = registry.tableNames.filter((table) => !registry.tables[table].isHistory);
  return [...otherTables, ...listHistoryTables(registry)];
}

async function readPage(
  context: ServerContext,
  scopes: readonly Scope[],
  requestCursors: Cursors,
): Promise<Page> {
  const records: Page['records'] = [];
  const positions = scopes.map((scope) => ({ scope, versions: { ...requestCursors[scope.id] } }));
  const cursors = Object.fromEntries(positions.map(({ scope, versions }) => [scope.id, versions]));
  let remainingBytes = PULL_PAGE_BYTES;
  for (const table of listTablesInPullOrder(context.syncRegistry)) {
    for (const { scope, versions } of positions) {
      const version = versions[table] ?? 0;
      if (version >= (scope.tableVersions[table] ?? 0)) continue;
      const rows = await getRecordQueries(context, table).selectAfterVersion(context.database, [
        scope.id,
        version,
        PULL_PAGE_SIZE - records.length,
        remainingBytes,
      ]);
      records.push(...rows);
      versions[table] = rows.at(-1)?.version ?? version;
      remainingBytes -= rows.at(-1)?.cumulativeBytes ?? 0;
      if (records.length === PULL_PAGE_SIZE || remainingBytes <= 0)
        return { records, cursors, hasMore: true };
    }
  }
  return { records, cursors, hasMore: false };
}

async function readRecentHistory(
  context: ServerContext,
  scopes: readonly Scope[],
  recentDate: string,
): Promise<Page['records']> {
  const records: Page['records'] = [];
  for (const scope of scopes) {
    for (const table of listHistoryTables(context.syncRegistry).filter(
      (name) => scope.tableVersions[name],
    )) {
      records.push(
        ...(await getRecordQueries(context, table).selectFromDate(context.database, [
          scope.id,
          recentDate,
          PULL_PAGE_SIZE,
        ])),
      );
    }
  }
  return records;
}

function isCursorAhead(context: ServerContext, scope: Scope, cursors: Cursors): boolean {
  return context.syncRegistry.tableNames.some(
    (table) => (cursors[scope.id]?.[table] ?? 0) > (scope.tableVersions[table] ?? 0),
  );
}

export async function pullChanges(
  context: ServerContext,
  user: SessionUser,
  request: PullRequest,
  epoch: string,
): Promise<SerializedJson> {
  const scopes = (
    await Promise.all([user.id, user.householdId].map((id) => findScope(context.database, id)))
  ).filter((scope) => scope !== undefined);
  const isResetRequired =
    (request.epoch ?? epoch) !== epoch ||
    scopes.some((scope) => isCursorAhead(context, scope, request.cursors));
  const { records, ...page }: Page = isResetRequired
    ? { records: [], cursors: {}, hasMore: true }
    : await readPage(context, scopes, request.cursors);
  if (request.recentDate && page.hasMore && !isResetRequired) {
    records.push(...(await readRecentHistory(context, scopes, request.recentDate)));
  }
  const metadata: Omit<PullResponse, 'records'> = {
    ...page,
    epoch,
    isResetRequired,
    serverTimeMs: context.clock.getTime(),
    scopeIds: { user: user.id, household: user.householdId },
  };
  return new SerializedJson(
    `{"records":[${records.map(({ json }) => json).join()}],${JSON.stringify(metadata).slice(1)}`,
  );
}
