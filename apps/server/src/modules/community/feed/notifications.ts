import {
  COMMUNITY_TOPIC,
  type CommunityNotification,
} from '@tarelka/core/community/feed/memberEndpoints';
import { and, eq, lte } from 'drizzle-orm';
import { preparePageQuery } from '../../../database/pageQuery';
import { publishLiveEvent } from '../../platform/live/publisher';
import type { Operation } from './operation';
import { buildAuthorVisibilitySql, buildInstantSql, buildMemberSql } from './sqlFragments';
import { notifications } from './tables';

const EXCERPT_LENGTH = 140;

/** The FROM and WHERE clauses of the notifications that the viewer may see. */
export const VISIBLE_NOTIFICATIONS_SQL = `from notifications n
  left join posts p on p.id = n.post_id
  left join comments c on c.id = n.comment_id
  left join group_messages m on m.id = n.message_id
  where n.user_id = $1 and (p.is_hidden or c.is_hidden or m.is_hidden or m.is_deleted) is not true
    and (m.id is null or exists (select from group_members where group_id = m.group_id and user_id = $1))
    and ${buildAuthorVisibilitySql('n.actor_id')} and ${buildAuthorVisibilitySql('p.author_id')}`;

export const selectNotifications = preparePageQuery<CommunityNotification>(
  `select n.position, n.position as id, n.kind, ${buildMemberSql('n.actor_id')} as actor,
    n.post_id as "postId", m.group_id as "groupId", n.is_unread as "isUnread",
    left(coalesce(c.body, m.body, p.recipe ->> 'title', p.body), ${EXCERPT_LENGTH}) as excerpt,
    ${buildInstantSql('n.created_at')} as "createdAt"
  ${VISIBLE_NOTIFICATIONS_SQL}`,
  1,
);

/** Does nothing when `recipientId` is a deleted account or the acting user. */
export async function notifyUser(
  { transaction, user, now }: Operation,
  recipientId: string | null,
  fields: Pick<
    typeof notifications.$inferInsert,
    'kind' | 'actorId' | 'postId' | 'commentId' | 'messageId'
  >,
): Promise<void> {
  if (recipientId === null || recipientId === user.id) return;
  await transaction
    .insert(notifications)
    .values({ userId: recipientId, actorId: user.id, createdAt: now, ...fields });
  await publishLiveEvent(transaction, [recipientId], {
    topic: COMMUNITY_TOPIC,
    id: fields.postId ?? undefined,
  });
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
