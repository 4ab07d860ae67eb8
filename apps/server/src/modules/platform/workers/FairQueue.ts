import pLimit, { type LimitFunction } from 'p-limit';

/** Runs tasks with bounded concurrency, round-robin between users. */
export class FairQueue {
  private readonly limitTotal: LimitFunction;
  private readonly userQueues = new Map<string, { limitUser: LimitFunction; taskCount: number }>();

  constructor(
    concurrency: number,
    private readonly concurrencyPerUser = 1,
  ) {
    this.limitTotal = pLimit(concurrency);
  }

  /** Counts the running and waiting tasks of `userId`. */
  countTasks(userId: string): number {
    return this.userQueues.get(userId)?.taskCount ?? 0;
  }

  async runTask<Result>(userId: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.userQueues.get(userId) ?? {
      limitUser: pLimit(this.concurrencyPerUser),
      taskCount: 0,
    };
    this.userQueues.set(userId, queue);
    queue.taskCount += 1;
    try {
      return await queue.limitUser(() => this.limitTotal(task));
    } finally {
      if (--queue.taskCount === 0) this.userQueues.delete(userId);
    }
  }
}
