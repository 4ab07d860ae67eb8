import type { LiveEvent } from '@tarelka/core/platform/api/live';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';

export const LIVE_CHANNEL = 'live_events';

/** Keeps a notification under PostgreSQL's payload limit of 8,000 bytes. */
const MAX_RECIPIENT_COUNT = 150;
const BROADCAST_STEP_RECIPIENT_COUNT = 5;
const BROADCAST_STEP_MS = 15;

export interface LiveNotification {
  userIds: string[];
  event: LiveEvent;
  delayMs?: number;
}

const sendNotifications = prepareQuery(
  `select pg_notify('${LIVE_CHANNEL}', payload) from unnest($1::text[]) payload`,
);

/** Delivers `event` to the sockets of `userIds` in every process, when the transaction commits. */
export async function publishLiveEvent(
  database: Database,
  userIds: readonly string[],
  event: LiveEvent,
): Promise<void> {
  const payloads = splitIntoChunks(userIds, MAX_RECIPIENT_COUNT).map((chunk) =>
    JSON.stringify({ userIds: chunk, event } satisfies LiveNotification),
  );
  if (payloads.length > 0) await sendNotifications(database, [payloads]);
}

/** Like `publishLiveEvent`, but paced, so that the requests that `event` causes do not arrive at once. */
export async function broadcastLiveEvent(
  database: Database,
  userIds: readonly string[],
  event: LiveEvent,
): Promise<void> {
  const payloads = splitIntoChunks(userIds, BROADCAST_STEP_RECIPIENT_COUNT).map((chunk, index) =>
    JSON.stringify({
      userIds: chunk,
      event,
      delayMs: index * BROADCAST_STEP_MS,
    } satisfies LiveNotification),
  );
  await sendNotifications(database, [payloads]);
}
