import { SECOND_MS, type Clock } from '@tarelka/core/platform/common/clock';
import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import {
  MAX_PUSH_RECORD_COUNT,
  pullEndpoint,
  pushEndpoint,
  SYNC_VERSION,
  type Change,
  type PullResponse,
} from '@tarelka/core/platform/sync/protocol';
import { applyPushResults, listPendingRows } from '../../../repositories/platform/sync/outbox';
import { applyPullPage } from '../../../repositories/platform/sync/pullPages';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';
import type { RecordRow } from '../../../repositories/platform/sync/recordRows';
import { readPullState, type PullState } from '../../../repositories/platform/sync/syncState';
import type { ApiClient } from '../api/apiClient';

/** Keeps a request within the timeout on a slow uplink, and far below the server's body limit. */
const MAX_BATCH_CHARACTER_COUNT = 256 * 1024;
/** Screens reload after the first page of a pull, then at this interval, and after the last page. */
const PULL_PUBLISH_INTERVAL_MS = 3 * SECOND_MS;

type SyncApi = Pick<ApiClient, 'callEndpoint'>;

/** Returns changes for a prefix of `rows`, at least one. */
function buildBatch(rows: readonly RecordRow[]): Change[] {
  const changes: Change[] = [];
  let characterCount = 0;
  for (const { table, scopeId, id, authorId, values, timestamps, movedFromScopeId } of rows) {
    if (characterCount > MAX_BATCH_CHARACTER_COUNT) break;
    const change = { table, scopeId, id, authorId, values, timestamps, movedFromScopeId };
    changes.push(change);
    characterCount += JSON.stringify(change).length;
  }
  return changes;
}

async function pushPendingRecords(records: RecordRepository, api: SyncApi): Promise<void> {
  for (;;) {
    const rows = await records.database.runTransaction((transaction) =>
      listPendingRows(transaction, MAX_PUSH_RECORD_COUNT),
    );
    if (rows.length === 0) return;
    const changes = buildBatch(rows);
    // Replies are validated because a captive portal can answer 200 with a page of its own.
    const { results } = pushEndpoint.response.parse(
      await api.callEndpoint(pushEndpoint, { body: { clientVersion: SYNC_VERSION, changes } }),
    );
    await records.runWrite((writer) =>
      applyPushResults(writer, rows.slice(0, changes.length), results),
    );
  }
}

async function fetchPage(
  api: SyncApi,
  clock: Clock,
  { cursors, epoch }: Pick<PullState, 'cursors' | 'epoch'>,
): Promise<{ page: PullResponse; clockOffsetMs: number }> {
  const recentDate = epoch === null ? addDays(getLocalDate(clock.getTime()), -1) : undefined;
  const body = {
    clientVersion: SYNC_VERSION,
    cursors,
    epoch,
    recentDate: pullEndpoint.body.shape.recentDate.safeParse(recentDate).data,
  };
  const page = pullEndpoint.response.parse(await api.callEndpoint(pullEndpoint, { body }));
  return { page, clockOffsetMs: page.serverTimeMs - clock.getTime() };
}

/** Returns true when the server asked for a reset, after which everything is pending again. */
async function pullRecords(records: RecordRepository, api: SyncApi): Promise<boolean> {
  const { clock } = records.environment;
  let request = fetchPage(api, clock, await readPullState(records.database));
  let publishTimeMs = -Infinity;
  try {
    for (;;) {
      const { page, clockOffsetMs } = await request;
      const isLastPage = page.isResetRequired || !page.hasMore;
      if (!isLastPage) {
        // The next page downloads while this one is stored; the next iteration throws its error.
        request = fetchPage(api, clock, page);
        request.catch(() => undefined);
      }
      const isPublishDeferred = clock.getTime() - publishTimeMs < PULL_PUBLISH_INTERVAL_MS;
      if (!isPublishDeferred) publishTimeMs = clock.getTime();
      await records.runWrite((writer) => applyPullPage(writer, page, clockOffsetMs), {
        isPublishDeferred,
      });
      if (isLastPage) return page.isResetRequired;
    }
  } finally {
    records.database.publishChanges();
  }
}

/** Pushes the outbox, then pulls to the last page. Calls for one database must not overlap. */
export async function syncRecords(records: RecordRepository, api: SyncApi): Promise<void> {
  do {
    await pushPendingRecords(records, api);
  } while (await pullRecords(records, api));
}
