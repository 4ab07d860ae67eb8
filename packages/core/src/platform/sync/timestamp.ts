import { z } from 'zod';

/**
 * A hybrid logical clock value in 24 hexadecimal characters that sort as text: 12 for
 * milliseconds, 4 for a counter and 8 for the node id.
 */
export type Timestamp = string;
export const timestampSchema = z.string().regex(/^[0-9a-f]{24}$/);

/** Carried by defaults and generated values, so that they lose to any edit. */
export const MIN_TIMESTAMP: Timestamp = '0'.repeat(24);
export const NODE_ID_LENGTH = 8;

const MAX_COUNTER = 0xffff;
const MAX_TIME_MS = 2 ** 47;

export function formatTimestamp(timeMs: number, counter: number, nodeId: string): Timestamp {
  return timeMs.toString(16).padStart(12, '0') + counter.toString(16).padStart(4, '0') + nodeId;
}

export function getTimestampTime(timestamp: Timestamp): number {
  return parseInt(timestamp.slice(0, 12), 16);
}

export function getTimestampNodeId(timestamp: Timestamp): string {
  return timestamp.slice(-NODE_ID_LENGTH);
}

export function getLatestTimestamp(timestamps: readonly Timestamp[]): Timestamp {
  return timestamps.reduce(
    (latest, timestamp) => (timestamp > latest ? timestamp : latest),
    MIN_TIMESTAMP,
  );
}

/** Returns a timestamp greater than `previous` for any `wallTimeMs`; it never throws. */
export function createNextTimestamp(
  previous: Timestamp,
  wallTimeMs: number,
  nodeId: string,
): Timestamp {
  const previousTimeMs = getTimestampTime(previous);
  const timeMs = Math.min(Math.floor(wallTimeMs), MAX_TIME_MS);
  if (timeMs > previousTimeMs) return formatTimestamp(timeMs, 0, nodeId);
  const counter = parseInt(previous.slice(12, 16), 16) + 1;
  return counter > MAX_COUNTER
    ? formatTimestamp(previousTimeMs + 1, 0, nodeId)
    : formatTimestamp(previousTimeMs, counter, nodeId);
}
