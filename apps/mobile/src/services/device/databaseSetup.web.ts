import { CodedError } from '@tarelka/core/api/errors';

/**
 * One tab owns the file, so the page cache and the journal file persist between transactions.
 * Each page access is a slow browser call, so pages are 32 KB and the cache grows to 64 MB.
 */
export const CONNECTION_PRAGMAS =
  'PRAGMA page_size = 32768; PRAGMA cache_size = -65536; PRAGMA locking_mode = EXCLUSIVE';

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
