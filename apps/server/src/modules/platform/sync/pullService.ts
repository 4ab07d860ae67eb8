import {
  PULL_PAGE_BYTES,
  PULL_PAGE_SIZE,
  type Cursors,
  type PullRequest,
  type PullResponse,
  type SyncRecord,
} from '@tarelka/core/platform/sync/protocol';
import { syncRegistry, TABLE_NAMES } from '@tarelka/core/platform/sync/registry';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { getRecordQueries } from './recordQueries';
import { listScopes, type Scope } from './scopeRepository';

const HISTORY_TABLES = TABLE_NAMES.filter((table) => syncRegistry[table].isHistory);
const PULL_ORDER = [
  ...TABLE_NAMES.filter((table) => !syncRegistry[table].isHistory),
  ...HISTORY_TABLES,
];

type Page = Pick<PullResponse, 'records' | 'cursors' | 'hasMore'>;

async function readPage(
  context: ServerContext,
  scopes: readonly Scope[],
  requestCursors: Cursors,
): Promise<Page> {
  const records: SyncRecord[] = [];
  const positions = scopes.map((scope) => ({ scope, versions: { ...requestCursors[scope.id] } }));
  const cursors = Object.fromEntries(positions.map(({ scope, versions }) => [scope.id, versions]));
  let remainingBytes = PULL_PAGE_BYTES;
  for (const table of PULL_ORDER) {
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
    for (const table of HISTORY_TABLES.filter((name) => scope.tableVersions[name])) {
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

function isCursorAhead(scope: Scope, cursors: Cursors): boolean {
  return TABLE_NAMES.some(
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
    scopes.some((scope) => isCursorAhead(scope, request.cursors));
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
