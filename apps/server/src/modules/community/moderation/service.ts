import { COMMUNITY_TOPIC } from '@tarelka/core/community/feed/memberEndpoints';
import type { DecisionInput } from '@tarelka/core/community/moderation/endpoints';
import {
  HIDING_REPORT_COUNT,
  type ReportInput,
  type ReportTarget,
} from '@tarelka/core/community/moderation/report';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { and, eq, isNotNull, ne, not, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { publishLiveEvent } from '../../platform/live/publisher';
import { revokeSignedUrls } from '../../platform/media/references';
import { users } from '../../platform/sessions/tables';
import { recountCommentedPosts } from '../feed/commentRepository';
import type { Operation } from '../feed/operation';
import { authorizeAction } from '../feed/permissions';
import { createNotFoundError } from '../feed/queries';
import { suspensions } from '../feed/tables';
import { appendAuditEntry } from './auditLog';
import { lockTarget, selectReportableTarget } from './repository';
import { auditEntries, reports } from './tables';
import { TARGET_ACTIONS } from './targetActions';

function matchOpenReports({ targetType, targetId }: ReportTarget): SQL | undefined {
  return and(eq(reports.targetId, targetId), eq(reports.targetType, targetType), reports.isOpen);
}

async function revokePhotoUrls(
  transaction: Transaction,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  for (const type of TARGET_ACTIONS[targetType].photoSubjectTypes ?? [])
    await revokeSignedUrls(transaction, { type, id: targetId });
}

export async function submitReport(
  operation: Operation,
  target: ReportTarget,
  input: ReportInput,
): Promise<void> {
  const { transaction, user, now } = operation;
  await authorizeAction(operation, 'report');
  await lockTarget(transaction, [target.targetId]);
  const { id, authorId, text, isHidden } = await selectReportableTarget(transaction, [
    user.id,
    target.targetType,
    target.targetId,
  ]);
  if (authorId === user.id)
    throw new ApiError(
      400,
      'invalid_request',
      `${target.targetType} ${id} belongs to the reporter`,
    );
  const fields = { ...input, authorId, reportedText: text, createdAt: now };
  await transaction
    .insert(reports)
    .values({ ...target, ...fields, reporterId: user.id })
    .onConflictDoUpdate({
      target: [reports.targetId, reports.targetType, reports.reporterId],
      set: { ...fields, isOpen: true, isRepeated: true },
      setWhere: not(reports.isOpen),
    });
  // Without `isNotNull`, one person could count three times by deleting the account and signing up.
  const reporterCount = await transaction.$count(
    reports,
    and(matchOpenReports(target), not(reports.isRepeated), isNotNull(reports.reporterId)),
  );
  const { setHidden } = TARGET_ACTIONS[target.targetType];
  if (!setHidden || isHidden || reporterCount < HIDING_REPORT_COUNT) return;
  await setHidden(operation, id, true);
  await revokePhotoUrls(transaction, { ...target, targetId: id });
}

async function propagateSuspensionChange(transaction: Transaction, userId: string): Promise<void> {
  await recountCommentedPosts(transaction, [userId]);
  await publishLiveEvent(transaction, [userId], { topic: COMMUNITY_TOPIC });
  const isSuspended = (await transaction.$count(suspensions, eq(suspensions.userId, userId))) > 0;
  await appendJournalEntry(transaction, suspensionChangeEntry, { userId, isSuspended });
}

export const suspensionChangeEntry: JournalEntryType<{ userId: string; isSuspended: boolean }> = {
  name: 'suspensionChange',
  async replayEntry(transaction, { clock }, { userId, isSuspended }) {
    await transaction.delete(suspensions).where(eq(suspensions.userId, userId));
    if (isSuspended && (await transaction.$count(users, eq(users.id, userId))) > 0)
      await transaction
        .insert(suspensions)
        .values({ userId, createdAt: new Date(clock.getTime()) });
    await propagateSuspensionChange(transaction, userId);
  },
};

export async function decideReports(operation: Operation, input: DecisionInput): Promise<void> {
  const { transaction, user, now } = operation;
  const { decision, note } = input;
  await lockTarget(transaction, [input.targetId]);
  const [report] = await transaction
    .select()
    .from(reports)
    .where(matchOpenReports(input))
    .orderBy(reports.position)
    .limit(1);
  if (!report) throw createNotFoundError('open report');
  const { targetType, targetId, authorId, reportedText } = report;
  if (decision === 'suspend' && authorId === user.id)
    throw new ApiError(400, 'invalid_request', 'a moderator cannot suspend their own account');
  await transaction
    .update(reports)
    .set({ isOpen: false, reportedText: '' })
    .where(matchOpenReports(input));

  if (decision !== 'restore') await revokePhotoUrls(transaction, report);
  const { setHidden, removeTarget } = TARGET_ACTIONS[targetType];
  if (decision === 'restore') await setHidden?.(operation, targetId, false);
  // A suspension hides the whole profile, and the list of suspended users needs its name.
  else if (decision === 'remove' || targetType !== 'user') await removeTarget(operation, targetId);
  if (decision === 'suspend' && authorId) {
    await transaction
      .insert(suspensions)
      .values({ userId: authorId, createdAt: now })
      .onConflictDoNothing();
    await propagateSuspensionChange(transaction, authorId);
  }
  await appendAuditEntry(operation, {
    action: decision,
    targetType,
    targetId,
    affectedUserId: authorId,
    excerpt: reportedText,
    note,
  });
}

export async function reinstateUser(operation: Operation, id: string): Promise<void> {
  const { transaction } = operation;
  const [suspension] = await transaction
    .delete(suspensions)
    .where(eq(suspensions.userId, id))
    .returning();
  if (!suspension) throw createNotFoundError('suspension');
  await propagateSuspensionChange(transaction, suspension.userId);
  await appendAuditEntry(operation, {
    action: 'reinstate',
    targetType: 'user',
    targetId: id,
    affectedUserId: id,
  });
}

/** Open reports stay without the user's words, so that hidden content still gets its review. */
export async function redactModerationRecords(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const isAuthor = eq(reports.authorId, userId);
  await transaction.delete(reports).where(and(isAuthor, eq(reports.targetType, 'user')));
  await transaction.update(reports).set({ reportedText: '' }).where(isAuthor);
  await transaction.update(reports).set({ note: '' }).where(eq(reports.reporterId, userId));
  await transaction
    .update(auditEntries)
    .set({ targetId: null, excerpt: '', note: '' })
    .where(and(eq(auditEntries.affectedUserId, userId), ne(auditEntries.targetType, 'contest')));
}
