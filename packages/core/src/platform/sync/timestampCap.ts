import {
  createNextTimestamp,
  formatTimestamp,
  getLatestTimestamp,
  getTimestampNodeId,
  getTimestampTime,
  type Timestamp,
} from './timestamp';

/** How far ahead of the server's clock a timestamp may be. */
const MAX_CLOCK_LEAD_MS = 2000;

export function isFutureTimestamp(timestamp: Timestamp, serverTimeMs: number): boolean {
  return getTimestampTime(timestamp) >= serverTimeMs + MAX_CLOCK_LEAD_MS;
}

/**
 * Assigns a replacement to each future timestamp that `knownCaps` does not map yet. Replacements
 * keep the order of each node's timestamps, so a delayed request cannot overwrite a later edit
 * of the same device.
 */
export function capFutureTimestamps(
  timestamps: readonly Timestamp[],
  knownCaps: ReadonlyMap<Timestamp, Timestamp>,
  serverTimeMs: number,
): Map<Timestamp, Timestamp> {
  const newCaps = new Map<Timestamp, Timestamp>();
  const knownEntries = [...knownCaps].sort(([first], [second]) => (first < second ? -1 : 1));
  let latestCap = getLatestTimestamp([...knownCaps.values()]);
  for (const original of [...new Set(timestamps)].sort()) {
    if (knownCaps.has(original) || !isFutureTimestamp(original, serverTimeMs)) continue;
    const nodeId = getTimestampNodeId(original);
    const successor = knownEntries.find(([known]) => known > original && known.endsWith(nodeId));
    if (successor) {
      newCaps.set(original, formatTimestamp(getTimestampTime(successor[1]) - 1, 0, nodeId));
    } else {
      latestCap = createNextTimestamp(latestCap, serverTimeMs + MAX_CLOCK_LEAD_MS, nodeId);
      newCaps.set(original, latestCap);
    }
  }
  return newCaps;
}
