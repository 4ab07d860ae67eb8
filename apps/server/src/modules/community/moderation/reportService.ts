import {
  HIDING_REPORT_COUNT,
  type ReportInput,
  type ReportTarget,
} from '@tarelka/core/community/moderation/report';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { and, eq, not } from 'drizzle-orm';
import type { Operation, SystemOperation } from '../feed/operation';
import { authorizeAction } from '../feed/permissions';
import { detachPhotos, retainPhotos } from '../feed/photos';
import { sendTargetNotice } from './notices';
import { lockTarget, selectReportableTarget, selectReportSummary } from './repository';
import { reports } from './tables';
import { getSnapshotSubject, revokePhotoUrls, TARGET_ACTIONS } from './targetActions';

export async function submitReport(
  operation: Operation,
  { targetType, targetId }: ReportTarget,
  input: ReportInput,
): Promise<void> {
  const { transaction, user, now } = operation;
  await authorizeAction(operation, 'report');
  await lockTarget(transaction, [targetId]);
  const target = await selectReportableTarget(transaction, [user.id, targetType, targetId]);
  const { authorId, snapshot } = target;
  if (authorId === user.id)
    throw new ApiError(400, 'invalid_request', `${targetType} ${targetId} belongs to the reporter`);
  const fields = { ...input, authorId, snapshot, createdAt: now };
  await transaction
    .insert(reports)
    .values({ ...fields, targetType, targetId, reporterId: user.id })
    .onConflictDoUpdate({
      target: [reports.targetId, reports.targetType, reports.reporterId],
      set: { ...fields, isOpen: true, isRepeated: true },
      setWhere: not(reports.isOpen),
    });
  await retainPhotos(transaction, getSnapshotSubject('report', target), snapshot.mediaIds);

  const { hidingCount, mainReason } = await selectReportSummary(transaction, [
    targetType,
    targetId,
  ]);
  const { setHidden } = TARGET_ACTIONS[targetType];
  if (!setHidden || target.isHidden || hidingCount < HIDING_REPORT_COUNT) return;
  await setHidden(operation, target.targetId, true);
  await revokePhotoUrls(operation, target);
  await sendTargetNotice(operation, 'hidden', target, mainReason);
}

export async function closeReports(
  { transaction }: SystemOperation,
  target: ReportTarget,
): Promise<void> {
  await transaction
    .update(reports)
    .set({ isOpen: false, snapshot: null })
    .where(
      and(
        eq(reports.targetId, target.targetId),
        eq(reports.targetType, target.targetType),
        reports.isOpen,
      ),
    );
  await detachPhotos(transaction, 'report', [getSnapshotSubject('report', target).id]);
}
