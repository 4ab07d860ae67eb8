import type { NoticeKind } from '@tarelka/core/community/feed/memberEndpoints';
import type { ContentSnapshot } from '@tarelka/core/community/moderation/endpoints';
import type { ReportReason } from '@tarelka/core/community/moderation/report';
import { truncateText } from '@tarelka/core/platform/common/text';
import { EXCERPT_LENGTH, sendNotifications } from '../feed/notifications';
import type { SystemOperation } from '../feed/operation';
import { listRecipientIds } from '../groups/groupEvents';
import type { StoredTarget } from './repository';

export function getSnapshotText({ text, card }: ContentSnapshot): string {
  return text || (card?.kind === 'recipe' ? card.title : '');
}

/** Notifies the author of `target`, or every member of a group. */
export async function sendTargetNotice(
  operation: SystemOperation,
  kind: NoticeKind,
  { targetType, targetId, authorId, snapshot }: StoredTarget,
  reason: ReportReason | null = null,
): Promise<void> {
  const recipientIds =
    targetType === 'group'
      ? await listRecipientIds(operation.transaction, targetId)
      : [authorId].filter((id) => id !== null);
  const excerpt = truncateText(getSnapshotText(snapshot), EXCERPT_LENGTH);
  await sendNotifications(operation, recipientIds, {
    kind,
    notice: { targetType, targetId, reason, excerpt },
  });
}

export function sendAccountNotice(
  operation: SystemOperation,
  kind: NoticeKind,
  userId: string,
  reason: ReportReason | null = null,
): Promise<void> {
  return sendNotifications(operation, [userId], {
    kind,
    notice: { targetType: 'user', targetId: userId, reason, excerpt: '' },
  });
}
