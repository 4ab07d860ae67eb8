import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import type { Job, ServerContext } from '../../../serverModule';
import { enqueueJob } from '../jobs/jobQueue';
import { journalEntries } from './tables';

export const JOURNAL_DIRECTORY = 'journal';

/** A change of access that a restore from backup must not undo. `Data` holds only identifiers. */
export interface JournalEntryType<Data extends object = object> {
  name: string;
  /** Repeats the change on a restored database, which may lack the rows that `data` names. */
  replayEntry(transaction: Transaction, context: ServerContext, data: Data): Promise<unknown>;
}

declare module '../../../serverModule' {
  interface ServerModule {
    journalEntryTypes?: readonly JournalEntryType[];
  }
}

export interface JournalEntry {
  id: string;
  type: string;
  /** Seconds on the database's clock, which orders the entries of all processes. */
  time: number;
  data: object;
}

export const writeJournalFileJob: Job<JournalEntry> = {
  name: 'writeJournalFile',
  run: ({ mediaStore }, entry) =>
    mediaStore.writeFile(`${JOURNAL_DIRECTORY}/${entry.id}`, Buffer.from(JSON.stringify(entry))),
};

export const deleteJournalFileJob: Job<{ id: string }> = {
  name: 'deleteJournalFile',
  run: ({ mediaStore }, { id }) => mediaStore.deleteFile(`${JOURNAL_DIRECTORY}/${id}`),
};

const insertEntryId = prepareQuery<{ time: number }>(
  `insert into journal_entries (id) values ($1) returning date_part('epoch', clock_timestamp()) as time`,
);

const replayTransactions = new WeakSet<Transaction>();

/** Records the entry with `transaction`; a job then writes it to the media store. */
export async function appendJournalEntry<Data extends object>(
  transaction: Transaction,
  type: JournalEntryType<Data>,
  data: Data,
  id: string = randomUUID(),
): Promise<void> {
  if (replayTransactions.has(transaction)) return;
  for (const { time } of await insertEntryId(transaction, [id]))
    await enqueueJob(
      transaction,
      writeJournalFileJob,
      { id, type: type.name, time, data },
      { key: id },
    );
}

export async function deleteJournalEntry(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(journalEntries).where(eq(journalEntries.id, id));
  await enqueueJob(transaction, deleteJournalFileJob, { id }, { key: id });
}

export async function replayJournalEntry(
  transaction: Transaction,
  context: ServerContext,
  entry: JournalEntry,
): Promise<void> {
  const type = context.modules
    .flatMap(({ journalEntryTypes = [] }) => journalEntryTypes)
    .find(({ name }) => name === entry.type);
  if (!type) throw new Error(`journal entry ${entry.id} has the unknown type "${entry.type}"`);
  replayTransactions.add(transaction);
  await insertEntryId(transaction, [entry.id]);
  await type.replayEntry(transaction, context, entry.data);
}
