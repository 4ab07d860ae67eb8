import isDeepEqual from 'fast-deep-equal';
import { getLatestTimestamp, MIN_TIMESTAMP, type Timestamp } from './timestamp';

type Timestamps = Record<string, Timestamp>;
type Parts = Record<string, unknown>;

/** With more part timestamps a field is written as a whole, which also discards them. */
const MAX_PART_TIMESTAMP_COUNT = 100;

/**
 * A record's field values, each with the timestamp of its last write. A field that was edited by
 * part also has a timestamp `<field>.<part>` per edited part and `<field>.*` for the other parts.
 */
export interface FieldState {
  values: Record<string, unknown>;
  timestamps: Timestamps;
}

/** Splits a field into parts that merge individually. */
export interface FieldPartition<Value = unknown> {
  /** Returns null when `value` must merge as a whole. */
  getParts(value: Value): Parts | null;
  setParts(value: Value, parts: Parts): Value;
}
export type FieldPartitions = Partial<Record<string, FieldPartition>>;

export function stampFields(values: Record<string, unknown>, timestamp: Timestamp): FieldState {
  return {
    values,
    timestamps: Object.fromEntries(Object.keys(values).map((field) => [field, timestamp])),
  };
}

function hasPartTimestamps(timestamps: Timestamps, field: string): boolean {
  return `${field}.*` in timestamps;
}

/** Returns the timestamps of `field` and of its parts. */
export function pickFieldTimestamps(timestamps: Timestamps, field: string): Timestamps {
  const picked = { [field]: timestamps[field] ?? MIN_TIMESTAMP };
  if (hasPartTimestamps(timestamps, field))
    for (const [key, timestamp] of Object.entries(timestamps))
      if (key.startsWith(`${field}.`)) picked[key] = timestamp;
  return picked;
}

/** Returns `target` with the value and timestamps of each of `fields` taken from `source`. */
export function overlayFields<Target extends FieldState>(
  target: Target,
  source: FieldState,
  fields: readonly string[],
): Target {
  const values = { ...target.values };
  const timestamps = { ...target.timestamps };
  for (const field of fields) {
    values[field] = source.values[field];
    if (hasPartTimestamps(timestamps, field))
      for (const key of Object.keys(pickFieldTimestamps(timestamps, field))) delete timestamps[key];
    Object.assign(timestamps, pickFieldTimestamps(source.timestamps, field));
  }
  return { ...target, values, timestamps };
}

function getPartTimestamp({ timestamps }: FieldState, field: string, part: string): Timestamp {
  return (
    timestamps[`${field}.${part}`] ?? timestamps[`${field}.*`] ?? timestamps[field] ?? MIN_TIMESTAMP
  );
}

function limitPartTimestamps(timestamps: Timestamps, field: string): Timestamps {
  return Object.keys(timestamps).length > MAX_PART_TIMESTAMP_COUNT
    ? { [field]: timestamps[field] ?? MIN_TIMESTAMP }
    : timestamps;
}

function listChangedParts(first: Parts, second: Parts): string[] {
  return Object.keys({ ...first, ...second }).filter(
    (part) => !isDeepEqual(first[part], second[part]),
  );
}

/** Returns the part timestamps for replacing `field` of `current` by `value` at `timestamp`. */
export function stampChangedParts(
  partition: FieldPartition,
  current: FieldState,
  field: string,
  value: unknown,
  timestamp: Timestamp,
): Timestamps {
  const currentParts = partition.getParts(current.values[field]);
  const parts = partition.getParts(value);
  if (!currentParts || !parts) return {};
  const timestamps = pickFieldTimestamps(current.timestamps, field);
  timestamps[`${field}.*`] = getPartTimestamp(current, field, '*');
  for (const part of listChangedParts(currentParts, parts))
    timestamps[`${field}.${part}`] = timestamp;
  return limitPartTimestamps({ ...timestamps, [field]: timestamp }, field);
}

/** Applies the parts in which `edited` differs from `original` to `current`. */
export function rebaseParts(
  partition: FieldPartition,
  original: unknown,
  edited: unknown,
  current: unknown,
): unknown {
  const [originalParts, editedParts, currentParts] = [original, edited, current].map((value) =>
    partition.getParts(value),
  );
  if (!originalParts || !editedParts || !currentParts) return edited;
  const parts = { ...currentParts };
  for (const part of listChangedParts(originalParts, editedParts)) parts[part] = editedParts[part];
  return partition.setParts(edited, parts);
}

/** Returns null when `field` merges as a whole. */
function mergeParts(
  partition: FieldPartition,
  current: FieldState,
  incoming: FieldState,
  field: string,
): FieldState | null {
  const states = [current, incoming];
  if (!states.some(({ timestamps }) => hasPartTimestamps(timestamps, field))) return null;
  const [currentParts, incomingParts] = states.map(({ values }) =>
    partition.getParts(values[field]),
  );
  if (!currentParts || !incomingParts) return null;
  const baseTimestamp = getLatestTimestamp(
    states.map((state) => getPartTimestamp(state, field, '*')),
  );
  const timestamps = { [`${field}.*`]: baseTimestamp };
  const parts: Parts = {};
  // A removed part keeps its timestamp, so that an older copy cannot bring it back.
  const stampedParts = states
    .flatMap((state) => Object.keys(pickFieldTimestamps(state.timestamps, field)))
    .map((key) => key.slice(field.length + 1))
    .filter((part) => part !== '' && part !== '*');
  for (const part of new Set([
    ...Object.keys({ ...currentParts, ...incomingParts }),
    ...stampedParts,
  ])) {
    const currentTimestamp = getPartTimestamp(current, field, part);
    const timestamp = getLatestTimestamp([
      currentTimestamp,
      getPartTimestamp(incoming, field, part),
    ]);
    const value = (timestamp === currentTimestamp ? currentParts : incomingParts)[part];
    if (value !== undefined) parts[part] = value;
    if (timestamp > baseTimestamp) timestamps[`${field}.${part}`] = timestamp;
  }
  timestamps[field] = getLatestTimestamp(states.flatMap((state) => state.timestamps[field] ?? []));
  return {
    values: { [field]: partition.setParts(current.values[field], parts) },
    timestamps: limitPartTimestamps(timestamps, field),
  };
}

/** Applies the fields and parts that `incoming` wins; a tie keeps `current`, which is returned if nothing changes. */
export function mergeFields<Target extends FieldState>(
  current: Target,
  incoming: FieldState,
  partitions: FieldPartitions,
): Target {
  let merged = current;
  const newerFields: string[] = [];
  for (const field of Object.keys(incoming.values)) {
    const partition = partitions[field];
    const mergedParts = partition && mergeParts(partition, current, incoming, field);
    if (!mergedParts) {
      if (
        (incoming.timestamps[field] ?? MIN_TIMESTAMP) > (current.timestamps[field] ?? MIN_TIMESTAMP)
      )
        newerFields.push(field);
    } else if (!isDeepEqual(mergedParts.timestamps, pickFieldTimestamps(current.timestamps, field)))
      merged = overlayFields(merged, mergedParts, [field]);
  }
  return newerFields.length > 0 ? overlayFields(merged, incoming, newerFields) : merged;
}
