import { and, eq, ne } from 'drizzle-orm';
import type { SystemOperation } from '../feed/operation';
import { detachPhotos } from '../feed/photos';
import { purgeRemoval } from './removalService';
import { findTarget } from './repository';
import { auditEntries, removals, reports } from './tables';
import { getSnapshotSubject } from './targetActions';

/** A removed group that still has members is theirs too, so it remains restorable. */
async function purgeUserRemovals(operation: SystemOperation, userId: string): Promise<void> {
  const { transaction } = operation;
  for (const removal of await transaction
    .select()
    .from(removals)
    .where(eq(removals.authorId, userId)))
    if (removal.targetType !== 'group' || !(await findTarget(transaction, removal)))
      await purgeRemoval(operation, removal.id);
}

/** Open reports stay without the user's words, so that hidden content still gets its review. */
export async function redactModerationRecords(
  operation: SystemOperation,
  userId: string,
): Promise<void> {
  const { transaction } = operation;
  await purgeUserRemovals(operation, userId);
  const isAuthor = eq(reports.authorId, userId);
  await transaction.delete(reports).where(and(isAuthor, eq(reports.targetType, 'user')));
  const openReports = await transaction
    .update(reports)
    .set({ snapshot: null })
    .where(and(isAuthor, reports.isOpen))
    .returning();
  // A recipe can show photos of other household members, whose references would otherwise remain.
  const subjectIds = openReports.map((report) => getSnapshotSubject('report', report).id);
  await detachPhotos(transaction, 'report', subjectIds);
  await transaction.update(reports).set({ note: '' }).where(eq(reports.reporterId, userId));
  await transaction
    .update(auditEntries)
    .set({ targetId: null, excerpt: '', note: '' })
    .where(and(eq(auditEntries.affectedUserId, userId), ne(auditEntries.targetType, 'contest')));
}
