import {
  GROUP_TOPIC,
  MEMBERS_TOPIC,
  MESSAGES_TOPIC,
  type MessageEventData,
} from '@tarelka/core/community/groups/endpoints';
import type { MessagePreview } from '@tarelka/core/community/groups/group';
import type { LiveEvent } from '@tarelka/core/platform/api/live';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { broadcastLiveEvent, publishLiveEvent } from '../../platform/live/publisher';
import { buildNoBlockSql } from '../feed/sqlFragments';
import { PREVIEW_FIELDS } from './groupRepository';

/** The members of group `$1`, without those on either side of a block with user `$2`. */
const selectRecipients = prepareQuery<{ id: string }>(`
  select m.user_id as id from group_members m
  where m.group_id = $1 and ${buildNoBlockSql('m.user_id', '$2')} order by m.position`);

const selectPreview = prepareQuery<MessagePreview>(
  `select ${PREVIEW_FIELDS} from group_messages m where m.id = $1`,
);

const selectGroupIds = prepareQuery<{ id: string }>(
  'select group_id as id from group_members where user_id = $1',
);

export async function listRecipientIds(
  database: Database,
  groupId: string,
  authorId?: string,
): Promise<string[]> {
  return (await selectRecipients(database, [groupId, authorId])).map(({ id }) => id);
}

export async function publishGroupEvent(
  database: Database,
  groupId: string,
  event: LiveEvent,
  authorId?: string,
): Promise<void> {
  const recipientIds = await listRecipientIds(database, groupId, authorId);
  await broadcastLiveEvent(database, recipientIds, { ...event, id: groupId });
}

export async function publishMembershipChange(
  database: Database,
  groupId: string,
  userId: string,
): Promise<void> {
  await publishLiveEvent(database, [userId], { topic: GROUP_TOPIC, id: groupId });
  await publishGroupEvent(database, groupId, { topic: MEMBERS_TOPIC });
}

/** Makes each group of `userId` reload its members and its owner. */
export async function publishMemberStatusChange(database: Database, userId: string): Promise<void> {
  for (const { id } of await selectGroupIds(database, [userId]))
    await publishGroupEvent(database, id, { topic: MEMBERS_TOPIC });
}

export async function publishNewMessage(
  database: Database,
  groupId: string,
  messageId: string,
): Promise<void> {
  for (const preview of await selectPreview(database, [messageId])) {
    const data: MessageEventData = { kind: 'message', preview };
    await publishGroupEvent(database, groupId, { topic: MESSAGES_TOPIC, data }, preview.author?.id);
  }
}
