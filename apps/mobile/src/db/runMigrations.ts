import type { LocalDatabase } from './LocalDatabase';

/** Applies the scripts after `PRAGMA user_version`; each commits together with its version. */
export async function runMigrations(
  database: LocalDatabase,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  for (const [index, script] of [...migrations.entries()].slice(row?.user_version)) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
