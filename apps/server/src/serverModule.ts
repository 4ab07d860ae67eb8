import type { Clock } from '@tarelka/core/platform/common/clock';
import type { RecordValues, SyncRegistry, TableName } from '@tarelka/core/platform/sync/registry';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { DatabasePool, Transaction } from './database/connection';
import type { Metrics } from './http/metrics';
import type { SessionUser } from './modules/platform/sessions/sessionRepository';
import type { Settings } from './settings';

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}

/**
 * Everything that an entry point hands to `buildServer`. `services.ts` adds the services of the
 * areas by declaration merging.
 */
export interface ServerServices {
  settings: Settings;
  database: DatabasePool;
  clock: Clock;
  syncRegistry: SyncRegistry;
}

export interface ServerContext extends ServerServices {
  modules: readonly ServerModule[];
  logger: FastifyBaseLogger;
  metrics: Metrics;
}

type StoredValues<Table extends TableName> = RecordValues<Table> & { deleted: boolean };

/** A synced record before and after a write; `previous` is null on its first arrival. */
export type RecordChange = {
  [Table in TableName]: {
    table: Table;
    scopeId: string;
    id: string;
    previous: StoredValues<Table> | null;
    current: StoredValues<Table>;
  };
}[TableName];

/** Derives data, such as points, from the changes in a user's own scope. */
export interface ChangeConsumer<Event = unknown> {
  name: string;
  /** Returns what `consumeEvents` needs, as JSON, or null when `changes` do not concern it. */
  createEvent(changes: readonly RecordChange[], user: SessionUser, timeMs: number): Event | null;
  /** Gets each event once, oldest first, with the scopes of the users locked. */
  consumeEvents(
    transaction: Transaction,
    context: ServerContext,
    eventsByUserId: ReadonlyMap<string, Event[]>,
  ): Promise<void>;
}

export interface BatchResult {
  /** Enqueues the job again, with `cursor` added to its payload. */
  hasMore: boolean;
  cursor?: string;
}

/** Background work that one process runs, on `schedule` or after `enqueueJob`. */
export interface Job<Payload extends object = object> {
  name: string;
  /** A crontab expression in UTC. */
  schedule?: string;
  /** Also enqueued when a process starts. */
  runsAtStart?: boolean;
  /** Processes one bounded batch. A failed run is retried, so it must be idempotent. */
  run(context: ServerContext, payload: Payload & { cursor?: string }): Promise<BatchResult | void>;
}

/** What one subject contributes to the server. */
export interface ServerModule {
  registerRoutes?(server: FastifyInstance, context: ServerContext): void | Promise<void>;
  /** The PostgreSQL table of each registry table that the subject defines. */
  syncedTables?: Partial<Record<TableName, PgTable>>;
  /** Runs in the writing transaction, after the rows are stored and with their scopes locked. */
  onRecordsChanged?(
    transaction: Transaction,
    context: ServerContext,
    user: SessionUser,
    changes: readonly RecordChange[],
  ): Promise<void>;
  /** False for a change that `onRecordsChanged` ignores, which can then be stored without a transaction. */
  isChangeRelevant?(change: RecordChange): boolean;
  changeConsumer?: ChangeConsumer;
  /** Runs in the deletion transaction, before foreign keys cascade from the user's row. */
  onAccountDeleting?(
    transaction: Transaction,
    context: ServerContext,
    user: SessionUser,
    options: { deletePosts: boolean },
  ): Promise<void>;
  jobs?: readonly Job[];
}
