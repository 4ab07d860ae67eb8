import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../database/columns';

/** The one outstanding code of each address; the hashes are keyed. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: createInstantColumn('expires_at').notNull(),
  longCodeHash: text('long_code_hash'),
  longCodeExpiresAt: createInstantColumn('long_code_expires_at'),
});
