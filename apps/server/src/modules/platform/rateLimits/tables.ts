import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../database/columns';

export const rateLimits = pgTable(
  'rate_limits',
  {
    key: text('key').primaryKey(),
    requestTimes: createInstantColumn('request_times').array().notNull(),
    expiresAt: createInstantColumn('expires_at').notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
