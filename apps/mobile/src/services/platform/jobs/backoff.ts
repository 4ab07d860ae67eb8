const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 60_000;

/** Exponential backoff with jitter of up to half the delay. */
export function computeBackoffMs(failureCount: number): number {
  return (
    Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1)) * (1 - Math.random() / 2)
  );
}
