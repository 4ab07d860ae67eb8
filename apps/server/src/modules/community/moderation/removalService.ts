import {
  REMOVAL_RETENTION_DAY_COUNT,
  type ReportReason,
  type ReportTarget,
} from '@tarelka/core/community/moderation/report';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../../database/connection';
import type { BatchResult, ServerContext } from '../../../serverModule';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { createSystemOperation, type Operation, type SystemOperation } from '../feed/operation';
import { detachPhotos, retainPhotos } from '../feed/photos';
import { createNotFoundError } from '../feed/queries';
import { appendAuditEntry } from './auditLog';
import { getSnapshotText, sendTargetNotice } from './notices';
import { closeReports } from './reportService';
import { findTarget, lockTarget, type StoredTarget } from './repository';
import { removals } from './tables';
import { getSnapshotSubject, revokePhotoUrls, TARGET_ACTIONS } from './targetActions';

const PURGE_BATCH_SIZE = 100;

type RemovalRow = typeof removals.$inferSelect;

function matchTarget({ targetType, targetId }: ReportTarget): SQL | undefined {
  return and(eq(removals.targetId, targetId), eq(removals.targetType, targetType));
}

async function deleteRemovals(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<RemovalRow[]> {
  const rows = await transaction.delete(removals).where(condition).returning();
  const subjectIds = rows.map((row) => getSnapshotSubject('removal', row).id);
  await detachPhotos(transaction, 'removal', subjectIds);
  return rows;
}

/** The caller holds `lockTarget`. */
export async function removeTarget(
  operation: SystemOperation,
  target: StoredTarget,
  reason: ReportReason,
): Promise<void> {
  const { transaction, now } = operation;
  const { targetType, targetId, authorId, snapshot } = target;
  const expiresAt = new Date(now.getTime() + REMOVAL_RETENTION_DAY_COUNT * DAY_MS);
  const isEmptyProfile = targetType === 'user' && !snapshot.text && snapshot.mediaIds.length === 0;
  if (isEmptyProfile) return;
  // A profile can be removed again after its user sets another name.
  await deleteRemovals(transaction, matchTarget(target));
  await transaction
    .insert(removals)
    .values({ targetType, targetId, authorId, snapshot, reason, createdAt: now, expiresAt });
  await retainPhotos(transaction, getSnapshotSubject('removal', target), snapshot.mediaIds);
  await revokePhotoUrls(operation, target);
  const { onRemove, setHidden } = TARGET_ACTIONS[targetType];
  await onRemove?.(operation, targetId);
  await setHidden?.(operation, targetId, true);
  await sendTargetNotice(operation, 'removed', target, reason);
  await appendJournalEntry(transaction, removalEntry, { targetType, targetId, reason });
}

/** Returns undefined when no removal matches `condition` or its target was deleted. */
async function revertRemoval(
  operation: SystemOperation,
  condition: SQL | undefined,
): Promise<StoredTarget | undefined> {
  const { transaction } = operation;
  const [removal] = await deleteRemovals(transaction, condition);
  if (!removal || !(await findTarget(transaction, removal))) return undefined;
  const { targetType, targetId, snapshot } = removal;
  const { onUndoRemoval, setHidden } = TARGET_ACTIONS[targetType];
  await onUndoRemoval?.(operation, targetId, snapshot);
  await setHidden?.(operation, targetId, false);
  const target = { ...removal, isHidden: false };
  await sendTargetNotice(operation, 'restored', target);
  await appendJournalEntry(transaction, removalUndoEntry, { targetType, targetId });
  return target;
}

export async function undoRemoval(operation: Operation, id: string): Promise<void> {
  const { transaction, now } = operation;
  const isUndoable = and(eq(removals.id, id), gt(removals.expiresAt, now));
  for (const { targetId } of await transaction.select().from(removals).where(isUndoable))
    await lockTarget(transaction, [targetId]);
  const target = await revertRemoval(operation, isUndoable);
  if (!target) throw createNotFoundError('removal');
  await appendAuditEntry(operation, {
    action: 'undoRemoval',
    targetType: target.targetType,
    targetId: target.targetId,
    affectedUserId: target.authorId,
    excerpt: getSnapshotText(target.snapshot),
  });
}

/** Permanently deletes removal `id` and its target. */
export async function purgeRemoval(operation: SystemOperation, id: string): Promise<void> {
  for (const { targetType, targetId } of await deleteRemovals(
    operation.transaction,
    eq(removals.id, id),
  ))
    await TARGET_ACTIONS[targetType].deleteTarget?.(operation, targetId);
}

export async function purgeExpiredRemovals(context: ServerContext): Promise<BatchResult> {
  const { database, clock } = context;
  const rows = await database
    .select({ id: removals.id })
    .from(removals)
    .where(lte(removals.expiresAt, new Date(clock.getTime())))
    .limit(PURGE_BATCH_SIZE);
  for (const { id } of rows)
    await runTransaction(database, (transaction) =>
      purgeRemoval(createSystemOperation(transaction, context), id),
    );
  return { hasMore: rows.length === PURGE_BATCH_SIZE };
}

export const removalEntry: JournalEntryType<ReportTarget & { reason: ReportReason }> = {
  name: 'removal',
  async replayEntry(transaction, context, entry) {
    const operation = createSystemOperation(transaction, context);
    await closeReports(operation, entry);
    const target = await findTarget(transaction, entry);
    if (target) await removeTarget(operation, target, entry.reason);
  },
};

export const removalUndoEntry: JournalEntryType<ReportTarget> = {
  name: 'removalUndo',
  replayEntry: (transaction, context, target) =>
    revertRemoval(createSystemOperation(transaction, context), matchTarget(target)),
};
