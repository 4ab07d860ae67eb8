import { CodedError } from '@tarelka/core/platform/api/errors';

/**
 * One tab owns the file, which lets the write-ahead log work without shared memory. A browser's
 * file access costs more per call than per byte, so pages are large and the log stays short.
 */
export const CONNECTION_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 32768; PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY;
  PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 200`;

/** Long enough for the previous page of a reload to release its lock. */
const LOCK_TIMEOUT_MS = 1500;
const RELOAD_FLAG_KEY = 'tarelka.hasReloadedForDatabase';

let isLockHeld = false;

/** Takes a lock for the lifetime of the tab, because a second tab cannot open the SQLite files. */
function acquireStorageLock(): Promise<void> {
  if (isLockHeld) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('tarelka-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        isLockHeld = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(new CodedError('open_in_other_tab', 'another tab holds the database lock')),
      );
  });
}

/**
 * The previous page's worker can hold the files for a moment after its lock is released. expo-sqlite
 * cannot open them after one failure, so the page then reloads, once.
 */
export async function openDatabaseExclusively<Database>(
  openDatabase: () => Promise<Database>,
): Promise<Database> {
  await acquireStorageLock();
  try {
    const database = await openDatabase();
    sessionStorage.removeItem(RELOAD_FLAG_KEY);
    return database;
  } catch (error) {
    const isFileLocked = /access handle/i.test(String(error));
    if (!isFileLocked || sessionStorage.getItem(RELOAD_FLAG_KEY)) throw error;
    sessionStorage.setItem(RELOAD_FLAG_KEY, 'true');
    return new Promise(() => setTimeout(() => location.reload(), LOCK_TIMEOUT_MS));
  }
}
