import type { DatabasePool } from './connection';

const MAX_BATCH_SIZE = 100;
/** A slow batch delays the next one no longer than this. */
const BATCH_TIMEOUT_MS = 25;

type BatchQuery<Input, Output> = (database: DatabasePool, inputs: Input[]) => Promise<Output[]>;

interface PendingCall<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

class CallQueue<Input, Output> {
  private readonly calls: PendingCall<Input, Output>[] = [];
  private isDraining = false;

  constructor(private readonly runQuery: (inputs: Input[]) => Promise<Output[]>) {}

  enqueueCall(input: Input): Promise<Output> {
    if (!this.isDraining) setImmediate(() => void this.drainCalls());
    this.isDraining = true;
    return new Promise((resolve, reject) => this.calls.push({ input, resolve, reject }));
  }

  private async drainCalls(): Promise<void> {
    while (this.calls.length > 0)
      await new Promise((resolve) => {
        const timer = setTimeout(resolve, BATCH_TIMEOUT_MS);
        void this.settleBatch(this.calls.splice(0, MAX_BATCH_SIZE)).then(() => {
          clearTimeout(timer);
          setImmediate(resolve);
        });
      });
    this.isDraining = false;
  }

  private async settleBatch(batch: readonly PendingCall<Input, Output>[]): Promise<void> {
    try {
      const outputs = await this.runQuery(batch.map(({ input }) => input));
      for (const [index, call] of batch.entries()) call.resolve(outputs[index] as Output);
    } catch (error) {
      for (const call of batch) call.reject(error);
    }
  }
}

/**
 * Lets concurrent requests share one statement: the calls that arrive while a batch runs form the
 * next batch. `runBatch` returns one output per input, in order; its failure rejects every call.
 */
export function defineCoalescedQuery<Input, Output>(
  runBatch: BatchQuery<Input, Output>,
): (database: DatabasePool, input: Input) => Promise<Output> {
  const queues = new WeakMap<DatabasePool, CallQueue<Input, Output>>();
  return (database, input) => {
    const queue = queues.get(database) ?? new CallQueue((inputs) => runBatch(database, inputs));
    queues.set(database, queue);
    return queue.enqueueCall(input);
  };
}
