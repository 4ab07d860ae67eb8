import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import { createPool } from '../../../database/connection';
import { unwrapQueryError } from '../../../database/errors';
import type { Job, ServerContext } from '../../../serverModule';
import { enqueueJob } from './jobQueue';

/** One connection listens for new jobs and one claims them; handlers use the server's pool. */
const POOL_SIZE = 2;
const POOL_POLL_INTERVAL_MS = 10;
const RESTART_DELAY_MS = 5000;

export function listJobs({ modules }: ServerContext): Job[] {
  return modules.flatMap(({ jobs = [] }) => jobs);
}

function createTask(context: ServerContext, job: Job): Task {
  return async (payload) => {
    const stopTimer = context.metrics.jobDuration.startTimer({ task: job.name });
    try {
      const result = await job.run(context, payload as object);
      if (result?.hasMore)
        await enqueueJob(context.database, job, { ...(payload as object), cursor: result.cursor });
      stopTimer({ outcome: 'success' });
    } catch (error) {
      stopTimer({ outcome: 'failure' });
      // The queue stores and logs the message, which must not list query parameters.
      throw unwrapQueryError(error);
    }
  };
}

export function createRunnerOptions(context: ServerContext): RunnerOptions {
  const jobs = listJobs(context);
  return {
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.logger.error(message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    // The key merges the runs that were missed while no process was up.
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule
          ? { task: name, match: schedule, options: { jobKey: name, backfillPeriod: DAY_MS } }
          : [],
      ),
    ),
  };
}

/** Processes jobs until `stopRequest` resolves or a database failure stops the runner. */
async function processJobs(context: ServerContext, stopRequest: Promise<unknown>): Promise<void> {
  const { settings, database } = context;
  for (const job of listJobs(context))
    if (job.runsAtStart) await enqueueJob(database, job, {}, { key: job.name });
  const pgPool = createPool(settings.DATABASE_URL, { size: POOL_SIZE });
  try {
    const runner = await run({
      ...createRunnerOptions(context),
      pgPool,
      concurrency: settings.JOB_CONCURRENCY,
    });
    if (await Promise.race([runner.promise, stopRequest])) await runner.stop();
  } finally {
    // The runner does not await the query that completes a job, and an ended pool rejects it.
    while (pgPool.waitingCount > 0) await setTimeout(POOL_POLL_INTERVAL_MS);
    await pgPool.end();
  }
}

/** Processes jobs in the background. Returns a function that waits for the running ones and stops. */
export function startJobRunner(context: ServerContext): () => Promise<void> {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');

  async function superviseRunner(): Promise<void> {
    while (context.settings.JOB_CONCURRENCY > 0 && !controller.signal.aborted) {
      await processJobs(context, stopRequest).catch((error: unknown) =>
        context.logger.error({ err: error }, 'job runner failed'),
      );
      await Promise.race([stopRequest, setTimeout(RESTART_DELAY_MS, undefined, { ref: false })]);
    }
  }

  const supervision = superviseRunner();
  return () => {
    controller.abort();
    return supervision;
  };
}
