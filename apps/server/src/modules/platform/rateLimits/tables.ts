import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../database/columns';

/** A key is `<limit name>:<subject>`. */
export function buildSubjectSql(key: SQLWrapper): SQL {
  return sql`split_part(${key}, ':', 2)`;
}

export const rateLimits = pgTable(
  'rate_limits',
  {
    key: text('key').primaryKey(),
    requestTimes: createInstantColumn('request_times').array().notNull(),
    expiresAt: createInstantColumn('expires_at').notNull(),
  },
  (table) => [
    index().on(table.expiresAt),
    index('rate_limits_subject_index').on(buildSubjectSql(table.key)),
  ],
);
