import type { FieldState } from '@tarelka/core/platform/sync/merge';
import type { PushResult } from '@tarelka/core/platform/sync/protocol';
import type { ValidChange } from './changeValidation';
import { checkQuota } from './pushLimits';
import type { RecordBatch } from './RecordBatch';

function omitTombstone({ values: { deleted, ...values }, timestamps }: FieldState): FieldState {
  return { values, timestamps };
}

/** Inserts the record with the newer fields of its source, and tombstones the source. */
function applyMove(batch: RecordBatch, userId: string, change: ValidChange): PushResult {
  const source = change.otherScopeKey && batch.getRecord(change.otherScopeKey);
  if (source && source.scopeId !== userId && source.authorId !== userId) {
    const message = `only the author of record ${change.id} may change its scope`;
    return { status: 'rejected', rejection: { code: 'not_author', message } };
  }
  const record = batch.mergeRecord(change, change);
  // A delayed retry of a move that a later write superseded must leave the source alone.
  const isMoveCurrent = record.timestamps.deleted === change.timestamps.deleted;
  if (!source || source.values.deleted || !isMoveCurrent) return { status: 'accepted', record };
  batch.overwriteFields(source, { deleted: true });
  return { status: 'accepted', record: batch.mergeRecord(change, omitTombstone(source)) };
}

/** True when `change` would delete, restore or edit after its deletion a record of `guardedAuthorIds`. */
function isAuthorOverruled(
  batch: RecordBatch,
  change: ValidChange,
  guardedAuthorIds: readonly string[],
): boolean {
  const stored = batch.getRecord(change);
  return (
    guardedAuthorIds.includes(stored?.authorId ?? '') &&
    stored?.values.deleted !== change.values.deleted
  );
}

/**
 * Merges `change`. An edit from a device that has not pulled a move reaches the moved record and
 * leaves the source deleted. Only they may delete or restore the records of `guardedAuthorIds`.
 */
export function applyChange(
  batch: RecordBatch,
  userId: string,
  change: ValidChange,
  guardedAuthorIds: readonly string[],
): PushResult {
  const stored = batch.getRecord(change);
  const rejection = checkQuota(batch.getScope(change.scopeId), stored, change);
  if (rejection) return { status: 'rejected', rejection };
  if (isAuthorOverruled(batch, change, guardedAuthorIds)) {
    const message = `only the author of record ${change.id} may delete or restore it`;
    return { status: 'rejected', rejection: { code: 'not_author', message } };
  }
  if (change.isMove) return applyMove(batch, userId, change);
  const record = batch.mergeRecord(change, change, change.authorId ?? userId);
  const movedRecord = change.otherScopeKey && batch.getRecord(change.otherScopeKey);
  if (!stored?.values.deleted || change.values.deleted || movedRecord?.values.deleted !== false)
    return { status: 'accepted', record };
  batch.mergeRecord(movedRecord, omitTombstone(change));
  if (!record.values.deleted) batch.overwriteFields(change, { deleted: true });
  return { status: 'accepted', record: batch.getRecord(change) ?? record };
}
