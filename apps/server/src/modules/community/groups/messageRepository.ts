import type { Message, MessageChanges } from '@tarelka/core/community/groups/group';
import type { Page } from '@tarelka/core/platform/api/paging';
import type { Database } from '../../../database/connection';
import { preparePageQuery } from '../../../database/pageQuery';
import { prepareQuery } from '../../../database/preparedQuery';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { prepareRowQuery } from '../feed/queries';
import {
  buildInstantSql,
  buildMembershipSql,
  buildMemberSql,
  buildVisibilitySql,
} from '../feed/sqlFragments';

const MAX_CHANGE_COUNT = 100;

export const IS_MESSAGE_VISIBLE = `not m.is_deleted and ${buildVisibilitySql('m')}`;
const IS_READABLE = `${IS_MESSAGE_VISIBLE} and ${buildMembershipSql('m.group_id')}`;
const MESSAGE_FIELDS = `m.id, m.position, ${buildMemberSql('m.author_id')} as author, m.body,
  m.attachment, ${buildInstantSql('m.created_at')} as "createdAt",
  array(select json_build_object('reactionId', reaction_id, 'count', count(*), 'isOwn', bool_or(user_id = $1))
    from message_reactions where message_id = m.id group by reaction_id order by reaction_id) as reactions`;

/** The driver returns a bigint as text. */
type MessageRow = Omit<Message, 'position'> & { position: string };

function convertRow(row: MessageRow): Message {
  return { ...row, position: Number(row.position) };
}

const selectMessages = preparePageQuery<MessageRow>(
  `select ${MESSAGE_FIELDS} from group_messages m where m.group_id = $2 and ${IS_MESSAGE_VISIBLE}`,
  2,
);

export async function listMessages(
  database: Database,
  viewerId: string,
  groupId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  const { items, nextCursor } = await selectMessages(database, [viewerId, groupId], cursor);
  return { items: items.map(convertRow), nextCursor };
}

const selectChanges = prepareQuery<MessageRow & { version: number; isVisible: boolean }>(`
  select ${MESSAGE_FIELDS}, m.version::float8, (${IS_MESSAGE_VISIBLE}) as "isVisible"
  from group_messages m where m.group_id = $2 and m.version > $3
  order by m.version limit ${MAX_CHANGE_COUNT}`);

export async function listMessageChanges(
  database: Database,
  viewerId: string,
  groupId: string,
  sinceVersion: number,
): Promise<MessageChanges> {
  const rows = await selectChanges(database, [viewerId, groupId, sinceVersion]);
  return {
    messages: rows.filter(({ isVisible }) => isVisible).map(convertRow),
    removedIds: rows.filter(({ isVisible }) => !isVisible).map(({ id }) => id),
    version: rows.at(-1)?.version ?? sinceVersion,
    hasMore: rows.length === MAX_CHANGE_COUNT,
  };
}

export const selectReadableMessage = prepareRowQuery<{
  id: string;
  groupId: string;
  authorId: string | null;
}>(
  'message',
  `select m.id, m.group_id as "groupId", m.author_id as "authorId" from group_messages m
  where m.id = $2 and ${IS_READABLE}`,
);

/** Gives each message in `$2` the next version of group `$1`. */
export const assignVersions = prepareQuery(`
  with counter as (
    update groups set version = version + cardinality($2::uuid[]) where id = $1 returning version)
  update group_messages m set version = counter.version - changed.index + 1
  from counter, unnest($2::uuid[]) with ordinality changed(id, index) where m.id = changed.id`);

const selectReadableIds = prepareQuery(
  `select m.id from group_messages m where m.id = any($2) and ${IS_READABLE}`,
);

export async function canReadMessageMedia(
  database: Database,
  user: SessionUser,
  messageIds: string[],
): Promise<boolean> {
  return (await selectReadableIds(database, [user.id, messageIds])).length > 0;
}
