import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import type { ServerContext } from '../../../serverModule';
import { flushEventBatch } from './changeEvents';

const FLUSH_DELAY_MS = 500;
/** A batch holds the scope locks of its users. */
const BATCH_USER_COUNT = 100;

/**
 * Consumes the events of the users who pushed within `FLUSH_DELAY_MS` in shared transactions.
 * What a killed process or a failed batch leaves is consumed before its user's next request.
 */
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
      for (const batch of batches) await flushEventBatch(this.context, batch);
    }));
  }
}
