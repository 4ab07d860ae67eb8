import { json } from 'node:stream/consumers';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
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

/** After a restore, replays the journal and ends every session. Must precede the first request. */
export function recoverFromRestore(context: ServerContext): Promise<void> {
  const { database, logger } = context;
  return runWithStartupLock(database.$client, async () => {
    const epoch = await createEpochReader(context)();
    const [recovered] = await database.select().from(recoveredEpochs);
    if (recovered?.epoch === epoch) return;
    const entries = await readMissingEntries(context);
    if (recovered || entries.length > 0) {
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
