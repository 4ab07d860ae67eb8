import {
  COMMUNITY_TOPIC,
  type CommunityNotification,
} from '@tarelka/core/community/feed/memberEndpoints';
import { and, eq, lte } from 'drizzle-orm';
import { preparePageQuery } from '../../../database/pageQuery';
import { broadcastLiveEvent } from '../../platform/live/publisher';
import type { Operation, SystemOperation } from './operation';
import {
  buildAuthorVisibilitySql,
  buildInstantSql,
  buildMembershipSql,
  buildMemberSql,
} from './sqlFragments';
import { notifications } from './tables';

export const EXCERPT_LENGTH = 140;

/** The FROM and WHERE clauses of the notifications that the viewer may see. */
export const VISIBLE_NOTIFICATIONS_SQL = `from notifications n
  left join posts p on p.id = n.post_id
  left join comments c on c.id = n.comment_id
  left join group_messages m on m.id = n.message_id
  where n.user_id = $1 and (p.is_hidden or c.is_hidden or m.is_hidden or m.is_deleted) is not true
    and (m.id is null or ${buildMembershipSql('m.group_id')})
    and ${buildAuthorVisibilitySql('n.actor_id')} and ${buildAuthorVisibilitySql('p.author_id')}`;

export const selectNotifications = preparePageQuery<CommunityNotification>(
  `select n.position, n.position as id, n.kind, ${buildMemberSql('n.actor_id')} as actor,
    n.post_id as "postId", m.group_id as "groupId", n.is_unread as "isUnread",
    n.notice, (select json_build_object('id', id, 'title', title) from challenges where id = n.challenge_id) as challenge,
    left(coalesce(n.notice ->> 'excerpt', c.body, m.body, p.recipe ->> 'title', p.body, ''), ${EXCERPT_LENGTH}) as excerpt,
    ${buildInstantSql('n.created_at')} as "createdAt"
  ${VISIBLE_NOTIFICATIONS_SQL}`,
  1,
);

type NotificationFields = Omit<typeof notifications.$inferInsert, 'userId' | 'createdAt'>;

export async function sendNotifications(
  { transaction, now }: SystemOperation,
  recipientIds: string[],
  fields: NotificationFields,
): Promise<void> {
  if (recipientIds.length === 0) return;
  await transaction
    .insert(notifications)
    .values(recipientIds.map((userId) => ({ ...fields, userId, createdAt: now })));
  await broadcastLiveEvent(transaction, recipientIds, {
    topic: COMMUNITY_TOPIC,
    id: fields.postId ?? undefined,
  });
}

/** Does nothing when `recipientId` is a deleted account or the acting user. */
export async function notifyUser(
  operation: Operation,
  recipientId: string | null,
  fields: NotificationFields,
): Promise<void> {
  const actorId = operation.user.id;
  if (recipientId !== null && recipientId !== actorId)
    await sendNotifications(operation, [recipientId], { actorId, ...fields });
}

export async function markNotificationsRead(
  { transaction, user }: Operation,
  latestId: string,
): Promise<void> {
  await transaction
    .update(notifications)
    .set({ isUnread: false })
    .where(
      and(
        eq(notifications.userId, user.id),
        notifications.isUnread,
        lte(notifications.position, Number(latestId)),
      ),
    );
}
