import { BADGE_IDS } from '@tarelka/core/account/billing/badges';
import { sql } from 'drizzle-orm';
import { boolean, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { userColumn } from '../../platform/sessions/columns';

export const userBadges = pgTable(
  'user_badges',
  {
    ...userColumn,
    badgeId: text('badge_id', { enum: BADGE_IDS }).notNull(),
    isShown: boolean('is_shown').notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.badgeId] }),
    uniqueIndex()
      .on(table.userId)
      .where(sql`${table.isShown}`),
  ],
);
