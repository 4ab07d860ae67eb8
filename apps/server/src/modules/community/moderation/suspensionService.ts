import type { ReportReason } from '@tarelka/core/community/moderation/report';
import { eq } from 'drizzle-orm';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { users } from '../../platform/sessions/tables';
import { recountCommentedPosts } from '../feed/commentRepository';
import { createSystemOperation, type Operation, type SystemOperation } from '../feed/operation';
import { createNotFoundError } from '../feed/queries';
import { suspensions } from '../feed/tables';
import { publishMemberStatusChange } from '../groups/groupEvents';
import { appendAuditEntry } from './auditLog';
import { sendAccountNotice } from './notices';
import { revokePhotoUrls } from './targetActions';

/** Returns false when the user already has that status. */
async function setSuspended(
  { transaction, now }: SystemOperation,
  userId: string,
  isSuspended: boolean,
): Promise<boolean> {
  const { rowCount } = await (isSuspended
    ? transaction.insert(suspensions).values({ userId, createdAt: now }).onConflictDoNothing()
    : transaction.delete(suspensions).where(eq(suspensions.userId, userId)));
  if (!rowCount) return false;
  await recountCommentedPosts(transaction, [userId]);
  await publishMemberStatusChange(transaction, userId);
  await appendJournalEntry(transaction, suspensionChangeEntry, { userId, isSuspended });
  return true;
}

export async function suspendUser(
  operation: SystemOperation,
  userId: string,
  reason: ReportReason,
): Promise<void> {
  if (!(await setSuspended(operation, userId, true))) return;
  await revokePhotoUrls(operation, { targetType: 'user', targetId: userId });
  await sendAccountNotice(operation, 'suspended', userId, reason);
}

export async function reinstateUser(operation: Operation, userId: string): Promise<void> {
  if (!(await setSuspended(operation, userId, false))) throw createNotFoundError('suspension');
  await sendAccountNotice(operation, 'reinstated', userId);
  await appendAuditEntry(operation, {
    action: 'reinstate',
    targetType: 'user',
    targetId: userId,
    affectedUserId: userId,
  });
}

export const suspensionChangeEntry: JournalEntryType<{ userId: string; isSuspended: boolean }> = {
  name: 'suspensionChange',
  async replayEntry(transaction, context, { userId, isSuspended }) {
    if ((await transaction.$count(users, eq(users.id, userId))) > 0)
      await setSuspended(createSystemOperation(transaction, context), userId, isSuspended);
  },
};
