import { Worker } from 'node:worker_threads';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { extractFromImages, extractFromPdf } from './documents/extractFromDocument';
import { extractFromResponse, extractFromText } from './extractFromResponse';
import type { ImportErrorCode } from './importErrors';

/** Heap limits miss buffers and WebAssembly memory, and a busy main thread runs no timers. */
const MEMORY_WATCHDOG_SOURCE = `setInterval(() => {
  if (process.memoryUsage.rss() / 2 ** 20 > Number(process.argv[2])) process.kill(process.pid, 'SIGKILL');
}, 25);`;

const WORKER_TASKS = { extractFromText, extractFromResponse, extractFromPdf, extractFromImages };

export type WorkerTasks = typeof WORKER_TASKS;
export type WorkerReply = { output: unknown } | { errorCode: ImportErrorCode; message: string };

interface WorkerRequest {
  name: keyof WorkerTasks;
  input: never;
}

/** An unexpected error ends the process, which prints its stack. */
async function runTask({ name, input }: WorkerRequest): Promise<WorkerReply> {
  try {
    return { output: await WORKER_TASKS[name](input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { errorCode: error.code as ImportErrorCode, message: error.message };
  }
}

// The only argument is the limit of resident memory in mebibytes.
new Worker(MEMORY_WATCHDOG_SOURCE, {
  eval: true,
  argv: process.argv.slice(2),
  execArgv: [],
}).unref();
process.on('message', (request: WorkerRequest) => {
  void runTask(request).then((reply) => process.send?.(reply));
});
process.on('disconnect', () => process.exit());
