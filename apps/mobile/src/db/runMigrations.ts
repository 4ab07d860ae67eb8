import type { LocalDatabase, SqlReader } from './LocalDatabase';

async function readVersion(reader: SqlReader): Promise<number | undefined> {
  const [row] = await reader.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version;
}

/** Applies the scripts after `PRAGMA user_version`; each commits together with its version. */
export async function runMigrations(
  database: LocalDatabase,
  migrations: readonly string[],
): Promise<void> {
  for (const [index, script] of [...migrations.entries()].slice(await readVersion(database))) {
    await database.runTransaction(async (transaction) => {
      // After an update, a widget's connection can migrate at the same time as the app's.
      if ((await readVersion(transaction)) === index)
        await transaction.executeScript(`${script}; PRAGMA user_version = ${index + 1}`);
    });
  }
}
