import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** The journal entries whose effect this database holds. */
export const journalEntries = pgTable('journal_entries', { id: uuid('id').primaryKey() });

/** One row: the sync epoch for which recovery has completed. */
export const recoveredEpochs = pgTable('recovered_epochs', { epoch: text('epoch').primaryKey() });
