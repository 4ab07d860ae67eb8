import type { Clock } from '@tarelka/core/platform/common/clock';
import type { KeyValueStorage } from '../device/types';
import { computeBackoffMs, MAX_BACKOFF_MS } from './backoff';

/** Sends whatever SQLite marks as pending for one subject; it throws to ask for a retry. */
export type JobHandler = () => Promise<void>;

interface JobSchedule {
  failureCount: number;
  dueTimeMs: number;
}

interface Job extends JobSchedule {
  handler: JobHandler;
  timer?: ReturnType<typeof setTimeout>;
  activeRun?: Promise<void>;
  nextRun?: Promise<void>;
}

/**
 * Schedules one account's outgoing jobs with backoff. Storage holds only the schedule: the work
 * itself is in SQLite, so a lost schedule is rebuilt by running each job when it is registered.
 */
export class JobQueue {
  private readonly jobs = new Map<string, Job>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly storageKey: string,
    private readonly clock: Clock,
  ) {}

  /** Registers `handler` and schedules its first run, continuing a stored backoff. */
  async registerJob(name: string, handler: JobHandler): Promise<void> {
    if (this.jobs.has(name)) return;
    const job: Job = { handler, failureCount: 0, dueTimeMs: 0 };
    this.jobs.set(name, job);
    const schedule = (await this.readSchedules())[name];
    if (job.timer ?? job.activeRun) return;
    job.failureCount = schedule?.failureCount ?? 0;
    this.scheduleJob(
      name,
      Math.min(MAX_BACKOFF_MS, (schedule?.dueTimeMs ?? 0) - this.clock.getTime()),
    );
  }

  /** Runs the job after `delayMs`, unless it is already due earlier. */
  scheduleJob(name: string, delayMs = 0): void {
    const job = this.jobs.get(name);
    const dueTimeMs = this.clock.getTime() + delayMs;
    if (!job || (job.timer && job.dueTimeMs <= dueTimeMs)) return;
    clearTimeout(job.timer);
    job.dueTimeMs = dueTimeMs;
    // `executeJob` schedules the retry of a failure.
    job.timer = setTimeout(
      () => void this.runJob(name).catch(() => undefined),
      Math.max(0, delayMs),
    );
  }

  scheduleAllJobs(): void {
    for (const name of this.jobs.keys()) this.scheduleJob(name);
  }

  /** Resolves or rejects with a run that starts after this call. Runs of a job never overlap. */
  runJob(name: string): Promise<void> {
    const job = this.jobs.get(name);
    if (!job) return Promise.resolve();
    if (!job.activeRun) return (job.activeRun = this.executeJob(name, job));
    const rerunJob = (): Promise<void> => {
      job.nextRun = undefined;
      return this.runJob(name);
    };
    return (job.nextRun ??= job.activeRun.then(rerunJob, rerunJob));
  }

  stopJobs(): void {
    this.jobs.forEach((job) => clearTimeout(job.timer));
    this.jobs.clear();
  }

  private async executeJob(name: string, job: Job): Promise<void> {
    clearTimeout(job.timer);
    job.timer = undefined;
    const previousFailureCount = job.failureCount;
    try {
      await Promise.resolve().then(job.handler);
      job.failureCount = 0;
    } catch (error) {
      this.scheduleJob(name, computeBackoffMs(++job.failureCount));
      throw error;
    } finally {
      job.activeRun = undefined;
      if (job.failureCount !== previousFailureCount && this.jobs.has(name))
        await this.writeSchedules();
    }
  }

  private async readSchedules(): Promise<Partial<Record<string, JobSchedule>>> {
    try {
      return JSON.parse((await this.storage.getItem(this.storageKey)) ?? '{}') as Record<
        string,
        JobSchedule
      >;
    } catch {
      return {};
    }
  }

  private writeSchedules(): Promise<void> {
    const failedJobs = [...this.jobs].filter(([, job]) => job.failureCount > 0);
    const entries = failedJobs.map(([name, { failureCount, dueTimeMs }]) => [
      name,
      { failureCount, dueTimeMs },
    ]);
    return this.storage.setItem(this.storageKey, JSON.stringify(Object.fromEntries(entries)));
  }
}
