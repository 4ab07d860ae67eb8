import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../database/columns';
import { users } from '../../platform/sessions/tables';

/** A gift outlives both accounts, so that it stays redeemable and is never issued twice. */
export const gifts = pgTable(
  'gifts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    purchaseId: text('purchase_id').notNull().unique(),
    senderId: uuid('sender_id').references(() => users.id, { onDelete: 'set null' }),
    months: integer('months').notNull(),
    code: text('code').notNull().unique(),
    createdAt: createInstantColumn('created_at').notNull(),
    expiresAt: createInstantColumn('expires_at').notNull(),
    redeemedBy: uuid('redeemed_by').references(() => users.id, { onDelete: 'set null' }),
    redeemedAt: createInstantColumn('redeemed_at'),
    isRefunded: boolean('is_refunded').notNull().default(false),
  },
  (table) => [index().on(table.senderId), index().on(table.redeemedBy)],
);
