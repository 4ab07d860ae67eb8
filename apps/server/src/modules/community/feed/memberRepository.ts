import type { Member } from '@tarelka/core/community/feed/member';
import type { CommunityOverview } from '@tarelka/core/community/feed/memberEndpoints';
import { MAX_UNREAD_COUNT } from '@tarelka/core/community/groups/group';
import { UNREAD_COUNT_SQL } from '../groups/groupRepository';
import { IS_MESSAGE_VISIBLE } from '../groups/messageRepository';
import { VISIBLE_NOTIFICATIONS_SQL } from './notifications';
import { prepareMemberPageQuery, prepareRowQuery } from './queries';
import { buildAuthorVisibilitySql, buildMemberSql, buildRemovedSql } from './sqlFragments';

export const selectMember = prepareRowQuery<{ member: Member }>(
  'user',
  `select ${buildMemberSql('target.id')} as member from users target
  where target.id = $2 and ${buildAuthorVisibilitySql('target.id')}`,
);

export const selectBlockedMembers = prepareMemberPageQuery(
  `select position, ${buildMemberSql('blocked_id')} as member from user_blocks where user_id = $1`,
  1,
);

/** `$2` is the current time. */
export const selectOverview = prepareRowQuery<CommunityOverview>(
  'user',
  `select (select media_id from avatars where user_id = $1) as "avatarMediaId",
    exists (select from suspensions where user_id = $1) as "isSuspended",
    (select count(*)::int from (select ${VISIBLE_NOTIFICATIONS_SQL} and n.is_unread
      limit ${MAX_UNREAD_COUNT}) unread) as "unreadNotificationCount",
    (select count(*)::int from contests
      where decided_at is null and starts_at <= $2 and ends_at > $2) as "openContestCount",
    coalesce(sum(unread.count), 0)::int as "unreadMessageCount",
    coalesce(json_object_agg(membership.group_id, unread), '{}') as "unreadMessages",
    count(*)::int as "groupCount"
  from group_members membership, lateral (
    select ${UNREAD_COUNT_SQL} as count, coalesce((select m.position from group_messages m
      where m.group_id = membership.group_id and ${IS_MESSAGE_VISIBLE} order by m.position desc limit 1), 0) as position
    offset 0) unread
  where membership.user_id = $1 and not ${buildRemovedSql('group', 'membership.group_id')}`,
);
