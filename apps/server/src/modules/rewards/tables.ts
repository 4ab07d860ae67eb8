import { BADGE_IDS } from '@tarelka/core/rewards/badges';
import { sql } from 'drizzle-orm';
import { boolean, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';

export const userBadges = pgTable(
  'user_badges',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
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
