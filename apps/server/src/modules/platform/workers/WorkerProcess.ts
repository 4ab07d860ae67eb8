import { ApiError } from '@tarelka/core/platform/api/errors';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { FairQueue } from './FairQueue';
import type { WorkerReply, WorkerTasks } from './serveWorkerTasks';

const HEAP_OPTIONS = ['--max-old-space-size=192', '--max-semi-space-size=4'];

export interface WorkerLimits {
  /** Running and waiting tasks. As many again are reserved for users who have none. */
  maxTaskCount: number;
  /** Running time of one task, without its wait in the queue. */
  timeoutMs: number;
  maxResidentMebibytes: number;
  /** 0 gives each task a new process. */
  idleTimeoutMs: number;
}

/**
 * Runs tasks one at a time in a child process that starts on demand. Unlike a worker thread, a
 * process returns all of its memory when it exits, and a crash in native code spares the server.
 */
export class WorkerProcess<Tasks extends WorkerTasks> {
  private child: ChildProcess | null = null;
  private readonly queue = new FairQueue(1);
  private taskCount = 0;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly modulePath: string,
    private readonly limits: WorkerLimits,
    /** Starts the error codes `<prefix>_busy` and `<prefix>_too_complex`. */
    private readonly errorCodePrefix: string,
  ) {}

  async runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    userId = '',
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const maxTaskCount = this.limits.maxTaskCount * (this.queue.countTasks(userId) > 0 ? 1 : 2);
    if (this.taskCount >= maxTaskCount) {
      throw new ApiError(
        503,
        `${this.errorCodePrefix}_busy`,
        `${this.taskCount} tasks are pending`,
      );
    }
    this.taskCount += 1;
    const reply = await this.queue
      .runTask(userId, () => this.sendTask(name, input))
      .finally(() => (this.taskCount -= 1));
    if ('errorCode' in reply) throw new ApiError(reply.status, reply.errorCode, reply.message);
    return reply.output as Awaited<ReturnType<Tasks[Name]>>;
  }

  stopProcess(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill('SIGKILL');
    this.child = null;
  }

  private startProcess(): ChildProcess {
    return fork(this.modulePath, [String(this.limits.maxResidentMebibytes)], {
      execArgv: HEAP_OPTIONS,
      // The process parses untrusted files, so it gets none of the server's secrets.
      // Fewer glibc arenas lower its peak memory.
      env: { MALLOC_ARENA_MAX: '2' },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
  }

  private async sendTask(name: string, input: unknown): Promise<WorkerReply> {
    clearTimeout(this.idleTimer);
    const child = this.child?.connected ? this.child : this.startProcess();
    this.child = child;
    const timeoutTimer = setTimeout(() => this.stopProcess(), this.limits.timeoutMs);
    const listeners = new AbortController();
    try {
      // A send fails only when the process has ended, which `exit` reports.
      child.send({ name, input }, () => undefined);
      const [reply] = await Promise.race([
        once(child, 'message', listeners),
        once(child, 'exit', listeners).then(([exitCode, signal]) => {
          throw signal
            ? new ApiError(
                422,
                `${this.errorCodePrefix}_too_complex`,
                `${name} exceeded its time or memory limit (${signal})`,
              )
            : new Error(`${this.modulePath} exited with code ${exitCode}`);
        }),
      ]);
      return reply as WorkerReply;
    } finally {
      clearTimeout(timeoutTimer);
      listeners.abort();
      if (this.limits.idleTimeoutMs === 0) this.stopProcess();
      else this.idleTimer = setTimeout(() => this.stopProcess(), this.limits.idleTimeoutMs).unref();
    }
  }
}
