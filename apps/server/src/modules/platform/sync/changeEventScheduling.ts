import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { prepareQuery } from '../../../database/preparedQuery';
import type { BatchResult, ServerContext } from '../../../serverModule';
import { flushChangeEvents } from './changeEvents';

const FLUSH_DELAY_MS = 250;
/** A batch holds the scope locks of its users. */
const BATCH_USER_COUNT = 100;

const selectPendingUsers = prepareQuery<{ id: string }>(`
  select distinct user_id as id from change_events where $1::uuid is null or user_id > $1
  order by user_id limit ${BATCH_USER_COUNT}`);

/** Consumes the events of the users who pushed within `FLUSH_DELAY_MS` in shared transactions. */
export class ChangeEventBatcher {
  private readonly userIds = new Set<string>();
  private timer: NodeJS.Timeout | undefined;
  private lastFlush = Promise.resolve();

  constructor(private readonly context: ServerContext) {}

  addUser(userId: string): void {
    this.userIds.add(userId);
    this.timer ??= setTimeout(() => void this.flushUsers(), FLUSH_DELAY_MS);
  }

  flushUsers(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.lastFlush = this.lastFlush.then(async () => {
      const batches = splitIntoChunks([...this.userIds], BATCH_USER_COUNT);
      this.userIds.clear();
      for (const batch of batches) await flushChangeEvents(this.context, batch);
    }));
  }
}

/** Consumes what a killed process or a failed batch left, user by user, so that a failure is isolated. */
export async function flushRemainingEvents(
  context: ServerContext,
  { cursor }: { cursor?: string },
): Promise<BatchResult> {
  const users = await selectPendingUsers(context.database, [cursor]);
  for (const { id } of users) await flushChangeEvents(context, [id]);
  return { hasMore: users.length === BATCH_USER_COUNT, cursor: users.at(-1)?.id };
}
