/** A commit is on disk before it resolves, and a widget's connection waits for the app's. */
export const CONNECTION_PRAGMAS =
  'PRAGMA busy_timeout = 10000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL';

/** SQLite's own file locks suffice on a phone. */
export function openDatabaseExclusively<Database>(
  openDatabase: () => Promise<Database>,
): Promise<Database> {
  return openDatabase();
}
