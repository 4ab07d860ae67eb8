import isDeepEqual from 'fast-deep-equal';
import { mapMediaIds } from '../../../platform/media/mediaFields';
import type { SkipReason } from '../importTypes';
import type { ImportOptions } from '../records/buildImportRecords';
import type { ImportRecord, StoredRecord } from '../records/importRecord';
import { mergeWithStoredValues } from '../records/restoredRecords';

export interface Decision {
  record: ImportRecord;
  /** `kept` leaves the account's version because of an option. */
  outcome: 'write' | 'duplicate' | 'kept' | SkipReason;
  /** Set when the outcome depends on an option. */
  choice?: 'conflict' | 'deleted';
  /** The record is not in the file. */
  isSideEffect?: boolean;
}

type Values = Record<string, unknown>;

/** Media ids are left out, because a restored photo gets a new one. */
function hasSameContent(values: Values, storedValues: Values): boolean {
  const isSame = (first: Values, second: Values): boolean =>
    Object.keys(first).every((field) => isDeepEqual(first[field] ?? null, second[field] ?? null));
  const removeMedia = (item: Values): Values => mapMediaIds(item, () => null);
  return isSame(values, storedValues) || isSame(removeMedia(values), removeMedia(storedValues));
}

/** Decides on a record that is identified by its id alone. */
export function planRecord(
  record: ImportRecord,
  stored: StoredRecord | undefined,
  { replacesConflicts, restoresDeleted }: ImportOptions,
): Decision {
  if (!stored) return { record, outcome: 'write' };
  if (stored.isDeleted || !stored.values)
    return { record, outcome: restoresDeleted ? 'write' : 'kept', choice: 'deleted' };
  const values = mergeWithStoredValues(record, stored.values);
  // Other converted records, such as recipes, differ on each import.
  const isComparable = record.isRestored || record.table === 'weights';
  if (!isComparable || hasSameContent(values, stored.values))
    return { record, outcome: 'duplicate' };
  return {
    record: {
      ...record,
      values,
      scope: stored.scope,
      replacedTimestamp: stored.timestamp,
    } as ImportRecord,
    outcome: replacesConflicts ? 'write' : 'kept',
    choice: 'conflict',
  };
}
