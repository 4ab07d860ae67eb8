import { MIN_TIMESTAMP, type Timestamp } from './timestamp';

/** A record's field values, each with the timestamp of its last write. */
export interface FieldState {
  values: Record<string, unknown>;
  timestamps: Record<string, Timestamp>;
}

export function stampFields(values: Record<string, unknown>, timestamp: Timestamp): FieldState {
  return {
    values,
    timestamps: Object.fromEntries(Object.keys(values).map((field) => [field, timestamp])),
  };
}

/** Returns the fields that `incoming` wins; a tie keeps `current`. */
export function listNewerFields(current: FieldState, incoming: FieldState): string[] {
  return Object.keys(incoming.values).filter(
    (field) =>
      (incoming.timestamps[field] ?? MIN_TIMESTAMP) > (current.timestamps[field] ?? MIN_TIMESTAMP),
  );
}

/** Returns `target` with the value and timestamp of each of `fields` taken from `source`. */
export function overlayFields<Target extends FieldState>(
  target: Target,
  source: FieldState,
  fields: readonly string[],
): Target {
  const values = { ...target.values };
  const timestamps = { ...target.timestamps };
  for (const field of fields) {
    values[field] = source.values[field];
    timestamps[field] = source.timestamps[field] ?? MIN_TIMESTAMP;
  }
  return { ...target, values, timestamps };
}
