import { Worker } from 'node:worker_threads';
import { ApiError } from '@tarelka/core/platform/api/errors';

/** Heap limits miss buffers and WebAssembly memory, and a busy main thread runs no timers. */
const MEMORY_WATCHDOG_SOURCE = `setInterval(() => {
  if (process.memoryUsage.rss() / 2 ** 20 > Number(process.argv[2])) process.kill(process.pid, 'SIGKILL');
}, 25);`;

export type WorkerTasks = Record<string, (input: never) => unknown>;
export type WorkerReply =
  { output: unknown } | { status: number; errorCode: string; message: string };

interface WorkerRequest {
  name: string;
  input: never;
}

/** An unexpected error ends the process, which prints its stack. */
async function runTask(tasks: WorkerTasks, { name, input }: WorkerRequest): Promise<WorkerReply> {
  try {
    return { output: await tasks[name]?.(input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: error.status, errorCode: error.code, message: error.message };
  }
}

/** Runs `tasks` on request of the `WorkerProcess` that forked this process. */
export function serveWorkerTasks(tasks: WorkerTasks): void {
  // The only argument is the limit of resident memory in mebibytes.
  new Worker(MEMORY_WATCHDOG_SOURCE, {
    eval: true,
    argv: process.argv.slice(2),
    execArgv: [],
  }).unref();
  process.on('message', (request: WorkerRequest) => {
    void runTask(tasks, request).then((reply) => process.send?.(reply));
  });
  process.on('disconnect', () => process.exit());
}
