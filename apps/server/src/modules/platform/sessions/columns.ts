import { bigint, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../database/columns';
import { users } from './tables';

/** `position` orders a list and is its paging cursor. */
export const orderColumns = {
  position: bigint('position', { mode: 'number' }).generatedAlwaysAsIdentity(),
  createdAt: createInstantColumn('created_at').notNull(),
};

/** For a row that is deleted with the account. */
export const userColumn = {
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** For content that outlives the account anonymously. */
export const authorColumn = {
  authorId: uuid('author_id').references(() => users.id, { onDelete: 'set null' }),
};
