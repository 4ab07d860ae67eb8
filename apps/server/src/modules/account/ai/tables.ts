import { boolean, date, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../database/columns';
import { users } from '../../platform/sessions/tables';

/** One row per running or successful call. Deleting a row refunds the call. */
export const aiCalls = pgTable(
  'ai_calls',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Hash of the task name, idempotency key and input. */
    requestHash: text('request_hash').notNull(),
    date: date('date').notNull(),
    timeZone: text('time_zone').notNull(),
    isPremium: boolean('is_premium').notNull(),
    /** Null while the call runs; afterwards replayed to a request with the same hash. */
    result: json('result').$type<{ output: unknown }>(),
    createdAt: createInstantColumn('created_at').notNull(),
    /** The latest heartbeat of the process that runs the call. */
    renewedAt: createInstantColumn('renewed_at'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.requestHash] }),
    index().on(table.userId, table.date),
    index().on(table.createdAt),
  ],
);
