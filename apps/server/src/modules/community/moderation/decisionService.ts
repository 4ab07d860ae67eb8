import type { DecisionInput } from '@tarelka/core/community/moderation/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Operation } from '../feed/operation';
import { appendAuditEntry } from './auditLog';
import { getSnapshotText, sendTargetNotice } from './notices';
import { removeTarget } from './removalService';
import { closeReports } from './reportService';
import { findTarget, lockTarget, selectReportSummary } from './repository';
import { suspendUser } from './suspensionService';
import { TARGET_ACTIONS } from './targetActions';

function shouldRemoveTarget({ decision, targetType, removesGroup }: DecisionInput): boolean {
  if (decision !== 'suspend') return decision === 'remove';
  // A suspension hides the whole profile, and the list of suspended users needs its name.
  return targetType === 'group' ? removesGroup : targetType !== 'user';
}

export async function decideReports(operation: Operation, input: DecisionInput): Promise<void> {
  const { transaction, user } = operation;
  const { targetType, targetId, decision, note } = input;
  await lockTarget(transaction, [targetId]);
  const { authorId, mainReason, reportedText } = await selectReportSummary(transaction, [
    targetType,
    targetId,
  ]);
  if (decision === 'suspend' && authorId === user.id)
    throw new ApiError(400, 'invalid_request', 'a moderator cannot suspend their own account');
  await closeReports(operation, input);

  const reason = input.reason ?? mainReason;
  const target = await findTarget(transaction, input);
  if (target && shouldRemoveTarget(input)) await removeTarget(operation, target, reason);
  else if (target?.isHidden) {
    await TARGET_ACTIONS[targetType].setHidden?.(operation, target.targetId, false);
    await sendTargetNotice(operation, 'restored', target);
  }
  if (decision === 'suspend' && authorId) await suspendUser(operation, authorId, reason);

  const entry = {
    targetType,
    targetId,
    affectedUserId: authorId,
    excerpt: reportedText || (target && authorId ? getSnapshotText(target.snapshot) : ''),
    reason: decision === 'restore' ? null : reason,
    note,
  };
  if (decision === 'suspend' && targetType === 'group' && input.removesGroup)
    await appendAuditEntry(operation, { ...entry, action: 'remove' });
  await appendAuditEntry(operation, { ...entry, action: decision });
}
