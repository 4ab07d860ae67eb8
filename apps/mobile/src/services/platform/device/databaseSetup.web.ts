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

let isLockHeld = false;

/** Takes a lock for the lifetime of the tab, because a second tab cannot open the SQLite files. */
export function acquireStorageLock(): Promise<void> {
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
