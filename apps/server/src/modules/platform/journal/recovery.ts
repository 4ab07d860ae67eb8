import { json } from 'node:stream/consumers';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { BATCH_ROW_COUNT } from '../../../database/batches';
import { runTransaction, runWithStartupLock } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import type { ServerContext } from '../../../serverModule';
import { createEpochReader } from '../sync/epoch';
import { JOURNAL_DIRECTORY, replayJournalEntry, type JournalEntry } from './journal';
import { recoveredEpochs } from './tables';

const READ_CONCURRENCY = 16;

const selectMissingKeys = prepareQuery<{ key: string }>(`
  select key from unnest($1::text[]) key, substring(key from '/([0-9a-f-]{36})$') name
  where name is not null and not exists (select from journal_entries where id = name::uuid)`);

/** Reads the entries that were written after the backup, oldest first. */
async function readMissingEntries({
  database,
  mediaStore,
}: ServerContext): Promise<JournalEntry[]> {
  const entries: JournalEntry[] = [];
  const limitConcurrency = pLimit(READ_CONCURRENCY);

  async function readEntry(key: string): Promise<void> {
    const stream = await mediaStore.openStream(key);
    if (stream) entries.push((await json(stream)) as JournalEntry);
  }

  for (const keys of splitIntoChunks(
    await mediaStore.listKeys(JOURNAL_DIRECTORY),
    BATCH_ROW_COUNT,
  )) {
    const rows = await selectMissingKeys(database, [keys]);
    await Promise.all(rows.map(({ key }) => limitConcurrency(readEntry, key)));
  }
  return entries.sort((first, second) => first.time - second.time);
}

/** Returns null when recovery has completed for the current epoch. */
async function findUnrecoveredEpoch(context: ServerContext): Promise<string | null> {
  const epoch = await createEpochReader(context)();
  const [recovered] = await context.database.select().from(recoveredEpochs);
  return recovered?.epoch === epoch ? null : epoch;
}

/** After a restore, replays the journal and ends every session. */
async function recoverFromRestore(context: ServerContext): Promise<void> {
  const { database, logger } = context;
  if (!(await findUnrecoveredEpoch(context))) return;
  await runWithStartupLock(database.$client, async () => {
    const epoch = await findUnrecoveredEpoch(context);
    if (!epoch) return;
    const entries = await readMissingEntries(context);
    if (entries.length > 0 || (await database.$count(recoveredEpochs)) > 0) {
      logger.warn({ entryCount: entries.length }, 'database was restored; replaying the journal');
      await database.$client.query('truncate sessions');
    }
    for (const entry of entries)
      await runTransaction(database, (transaction) =>
        replayJournalEntry(transaction, context, entry),
      );
    await runTransaction(database, async (transaction) => {
      await transaction.delete(recoveredEpochs);
      await transaction.insert(recoveredEpochs).values({ epoch });
    });
  });
}

/**
 * Recovers now, and again before the first request after a pool connection has closed, because a
 * failover replaces the database under a running server.
 */
export async function registerRecovery(server: FastifyInstance): Promise<void> {
  let recovery = recoverFromRestore(server.context);
  await recovery;
  let isCheckDue = false;
  const scheduleCheck = (): void => void (isCheckDue = true);
  server.context.database.$client.on('remove', scheduleCheck);
  server.addHook('onRequest', () => {
    if (isCheckDue) {
      isCheckDue = false;
      recovery = Promise.allSettled([recovery]).then(() => recoverFromRestore(server.context));
      recovery.catch(scheduleCheck);
    }
    return recovery;
  });
}
