import type { GroupMember } from '@tarelka/core/community/groups/endpoints';
import {
  MAX_UNREAD_COUNT,
  type Group,
  type GroupSettings,
  type JoinedGroup,
} from '@tarelka/core/community/groups/group';
import { stemWord, tokenizeText } from '@tarelka/core/food/catalog/tokenizer';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { PAGE_SIZE, type Page } from '@tarelka/core/platform/api/paging';
import { runTransaction, type Database, type DatabasePool } from '../../../database/connection';
import { preparePageQuery } from '../../../database/pageQuery';
import { prepareQuery } from '../../../database/preparedQuery';
import { prepareMemberPageQuery, prepareRowQuery } from '../feed/queries';
import {
  buildAuthorVisibilitySql,
  buildInstantSql,
  buildMemberSql,
  buildRemovedSql,
} from '../feed/sqlFragments';
import { IS_MESSAGE_VISIBLE } from './messageRepository';

/** The owner of group `g`: the earliest member who is not suspended, or else the earliest member. */
export const OWNER_ID_SQL = `coalesce(
  (select user_id from group_members candidate where group_id = g.id
    and not exists (select from suspensions where user_id = candidate.user_id) order by position limit 1),
  (select user_id from group_members where group_id = g.id order by position limit 1))`;

/** The unread messages of the row of `group_members` with alias `membership`. */
export const UNREAD_COUNT_SQL = `(select count(*)::int from (select from group_messages m
  where m.group_id = membership.group_id and m.position > membership.read_position
    and m.author_id is distinct from $1 and ${IS_MESSAGE_VISIBLE} limit ${MAX_UNREAD_COUNT}) unread)`;

const PREVIEW_LENGTH = 120;

/** The `MessagePreview` of the message with alias `m`. */
export const PREVIEW_FIELDS = `${buildMemberSql('m.author_id')} as author, m.position::float8,
  left(m.body, ${PREVIEW_LENGTH}) as body, ${buildInstantSql('m.created_at')} as "createdAt",
  case when m.attachment is not null then json_build_object('kind', m.attachment -> 'kind') end as attachment`;

const GROUP_FIELDS = `g.position, g.id, g.name, g.description, g.icon_id as "iconId",
  g.is_public as "isPublic", g.is_hidden as "isHidden",
  (select count(*)::int from group_members where group_id = g.id) as "memberCount",
  case when membership.user_id = ${OWNER_ID_SQL} then 'owner'
    when membership.user_id is not null then 'member' end as role`;
const GROUP_SOURCE = `from (select * from groups where not ${buildRemovedSql('group', 'groups.id')}) g
  left join group_members membership on membership.group_id = g.id and membership.user_id = $1`;
const GROUP_SELECTION = `select ${GROUP_FIELDS} ${GROUP_SOURCE}`;
const IS_MEMBER = 'membership.user_id is not null';
const IS_BANNED = 'exists (select from group_bans where group_id = g.id and user_id = $1)';
const IS_JOINABLE = `not g.is_hidden and ${buildAuthorVisibilitySql(OWNER_ID_SQL)} and not ${IS_BANNED}`;

export const selectGroup = prepareRowQuery<Group>(
  'group',
  `${GROUP_SELECTION} where g.id = $2 and (${IS_MEMBER} or g.is_public and ${IS_JOINABLE})`,
);

/** `$1` is null for an anonymous viewer. */
export const selectInvitedGroups = prepareQuery<Group>(`${GROUP_SELECTION}
  where g.invite_code = $2 and (${IS_MEMBER} or ${IS_JOINABLE})`);

const selectInviteRefusal = prepareRowQuery<{ isBanned: boolean }>(
  'group invite',
  `select ${IS_BANNED} as "isBanned" from groups g where g.invite_code = $2`,
);

/** `values` are the user id and the invite code. Only an unknown code fails with `not_found`. */
export async function selectInvitedGroup(database: Database, values: unknown[]): Promise<Group> {
  const [group] = await selectInvitedGroups(database, values);
  if (group) return group;
  throw (await selectInviteRefusal(database, values)).isBanned
    ? new ApiError(404, 'removed_from_group', 'the owner removed the user from the invited group')
    : new ApiError(404, 'group_closed', 'the invited group does not accept the user');
}

export const selectJoinedGroup = prepareRowQuery<Group & { inviteCode: string; version: number }>(
  'group',
  `select ${GROUP_FIELDS}, g.invite_code as "inviteCode", g.version::float8 ${GROUP_SOURCE}
  where g.id = $2 and ${IS_MEMBER}`,
);

/** Like `selectJoinedGroup`, without the cost of counting the members. */
export const selectJoinedGroupId = prepareRowQuery<{ id: string }>(
  'group',
  `select g.id ${GROUP_SOURCE} where g.id = $2 and ${IS_MEMBER}`,
);

/** Advances the read position of user `$1` in group `$2` to `$3`, at most to the latest message. */
export const advanceReadPosition = prepareRowQuery(
  'group',
  `update group_members set read_position = greatest(read_position,
    least($3, (select coalesce(max(position), 0) from group_messages where group_id = $2)))
  where user_id = $1 and group_id = $2 returning true`,
);

export const selectJoinedGroups = prepareQuery<JoinedGroup>(`
  select ${GROUP_FIELDS}, ${UNREAD_COUNT_SQL} as "unreadCount", to_json(latest) as "lastMessage"
  ${GROUP_SOURCE}
  left join lateral (
    select ${PREVIEW_FIELDS}
    from group_messages m where m.group_id = g.id and ${IS_MESSAGE_VISIBLE}
    order by m.position desc limit 1) latest on true
  where ${IS_MEMBER}
  order by greatest(latest."createdAt"::timestamptz, membership.created_at) desc`);

const PUBLIC_GROUP_SELECTION = `${GROUP_SELECTION} where g.is_public and not ${IS_MEMBER} and ${IS_JOINABLE}`;
const selectPublicGroups = preparePageQuery<Group>(PUBLIC_GROUP_SELECTION, 1);
/** A common word fills a page from this many groups, and the text index is then never read. */
const SCANNED_GROUP_COUNT = 200;
/** Parameters: the viewer, the text query and, as `$3`, the cursor. */
const selectMatchingGroups = preparePageQuery<Group>(
  `with scanned as (
    select id, position, search_words from groups where position < $3 order by position desc limit ${SCANNED_GROUP_COUNT}
  ), indexed as materialized (select id, position from groups where search_words @@ $2::tsquery)
  select found.* from (
    select id from scanned where search_words @@ $2::tsquery
    union all (select id from indexed where position < (select min(position) from scanned) order by position desc)
  ) matches, lateral (${PUBLIC_GROUP_SELECTION} and g.id = matches.id limit 1) found
  limit ${PAGE_SIZE + 1}`,
  2,
);

export function buildSearchText({ name, description }: GroupSettings): string {
  const words = tokenizeText(`${name} ${description}`);
  return ` ${[...new Set([...words, ...words.map(stemWord)])].join(' ')}`;
}

/** Each stem of `searchText` must start a word of the name or the description. */
export async function searchPublicGroups(
  database: DatabasePool,
  viewerId: string,
  searchText: string,
  cursor: string | undefined,
): Promise<Page<Group>> {
  const prefixes = tokenizeText(searchText).map(
    (word) => `'${stemWord(word).replace(/['\\]/g, '$&$&')}':*`,
  );
  if (prefixes.length === 0) return selectPublicGroups(database, [viewerId], cursor);
  // The planner overestimates the matches of a rare prefix, and would scan every group for it.
  return runTransaction(
    database,
    (transaction) => selectMatchingGroups(transaction, [viewerId, prefixes.join(' & ')], cursor),
    { reusesPlans: true },
  );
}

/** Ignores blocks, so that an owner can remove a member who blocked them. */
export const selectGroupMembers = prepareMemberPageQuery<Pick<GroupMember, 'isOwner'>>(
  `select m.position, ${buildMemberSql('m.user_id')} as member, m.user_id = ${OWNER_ID_SQL} as "isOwner"
  from group_members m join groups g on g.id = m.group_id
  where g.id = $1 and not exists (select from suspensions where user_id = m.user_id)`,
  1,
  'asc',
);

/** Precedes every write to the members or messages of group `$1`. */
export const lockGroup = prepareQuery('select from groups where id = $1 for no key update');
