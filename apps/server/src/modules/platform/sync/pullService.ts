import {
  PULL_PAGE_BYTES,
  PULL_PAGE_SIZE,
  type Cursors,
  type PullRequest,
  type PullResponse,
  type SyncRecord,
} from '@tarelka/core/platform/sync/protocol';
import type { SyncRegistry, TableName } from '@tarelka/core/platform/sync/registry';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { getRecordQueries } from './recordQueries';
import { listScopes, type Scope } from './scopeRepository';

type Page = Pick<PullResponse, 'records' | 'cursors' | 'hasMore'>;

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
  const records: SyncRecord[] = [];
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
): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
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
): Promise<PullResponse> {
  const scopes = await listScopes(context.database, [user.id, user.householdId]);
  const isResetRequired =
    (request.epoch ?? epoch) !== epoch ||
    scopes.some((scope) => isCursorAhead(context, scope, request.cursors));
  const page: Page = isResetRequired
    ? { records: [], cursors: {}, hasMore: true }
    : await readPage(context, scopes, request.cursors);
  if (request.recentDate && page.hasMore && !isResetRequired) {
    page.records.push(...(await readRecentHistory(context, scopes, request.recentDate)));
  }
  return {
    ...page,
    epoch,
    isResetRequired,
    serverTimeMs: context.clock.getTime(),
    scopeIds: { user: user.id, household: user.householdId },
  };
}
