import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import { createTextSchema } from '../../platform/common/text';
import { memberSchema } from '../feed/member';
import {
  groupSchema,
  groupSettingsSchema,
  joinedGroupSchema,
  messageChangesSchema,
  messageInputSchema,
  messageSchema,
  REACTION_IDS,
  type MessagePreview,
} from './group';

/** Live topic: the messages of group `id` changed. */
export const MESSAGES_TOPIC = 'messages';
export type MessageEventData = { kind: 'message'; preview: MessagePreview } | { kind: 'reaction' };
/** Live topic: someone joined or left group `id`. */
export const MEMBERS_TOPIC = 'groupMembers';
/** Live topic: the settings of group `id`, or the user's own membership, changed. */
export const GROUP_TOPIC = 'group';

const idRoute = { access: 'user', params: idParamsSchema, response: emptyResponseSchema } as const;
const inviteRoute = {
  access: 'user',
  params: z.object({ code: createTextSchema(100) }),
  response: groupSchema,
} as const;
const inviteLinkRoute = {
  ...idRoute,
  path: '/groups/:id/invite',
  response: z.object({ url: z.string() }),
} as const;

export const listJoinedGroupsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/groups',
  summary: 'List the groups of the user with unread counts, latest activity first',
  access: 'user',
  response: z.object({ items: z.array(joinedGroupSchema) }),
});

export const searchGroupsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/public-groups',
  summary: 'Find public groups that the user has not joined',
  access: 'user',
  query: pageQuerySchema.extend({ q: createTextSchema(200, 0).default('') }),
  response: createPageSchema(groupSchema),
});

export const createGroupEndpoint = defineEndpoint({
  method: 'POST',
  path: '/groups',
  summary: 'Create a group; repeating a request with the same `id` returns the first one',
  access: 'user',
  body: groupSettingsSchema.extend({ id: z.uuid().optional() }),
  response: groupSchema,
});

export const getGroupEndpoint = defineEndpoint({
  ...idRoute,
  method: 'GET',
  path: '/groups/:id',
  summary: 'Read a joined or public group',
  response: groupSchema,
});

export const updateGroupEndpoint = defineEndpoint({
  ...idRoute,
  method: 'PUT',
  path: '/groups/:id',
  summary: 'Change the settings of an owned group',
  body: groupSettingsSchema,
});

export const joinGroupEndpoint = defineEndpoint({
  ...idRoute,
  method: 'POST',
  path: '/groups/:id/members',
  summary: 'Join a public group',
  response: groupSchema,
});

const groupMemberSchema = memberSchema.extend({ isOwner: z.boolean() });
export type GroupMember = z.infer<typeof groupMemberSchema>;

export const listGroupMembersEndpoint = defineEndpoint({
  ...idRoute,
  method: 'GET',
  path: '/groups/:id/members',
  summary: 'List the members of a joined group, newest first',
  query: pageQuerySchema,
  response: createPageSchema(groupMemberSchema),
});

export const removeGroupMemberEndpoint = defineEndpoint({
  ...idRoute,
  method: 'DELETE',
  path: '/groups/:id/members/:userId',
  summary: 'Leave a group, or as its owner remove a member permanently',
  params: idParamsSchema.extend({ userId: z.uuid().toLowerCase() }),
});

export const getInviteLinkEndpoint = defineEndpoint({
  ...inviteLinkRoute,
  method: 'GET',
  summary: 'Read the invite link of a joined group',
});

export const resetInviteLinkEndpoint = defineEndpoint({
  ...inviteLinkRoute,
  method: 'POST',
  summary: 'Replace the invite link of an owned group',
});

export const getGroupInviteEndpoint = defineEndpoint({
  ...inviteRoute,
  method: 'GET',
  path: '/group-invites/:code',
  summary: 'Preview the group behind an invite link',
});

export const acceptGroupInviteEndpoint = defineEndpoint({
  ...inviteRoute,
  method: 'POST',
  path: '/group-invites/:code',
  summary: 'Join the group behind an invite link',
});

export const listMessagesEndpoint = defineEndpoint({
  ...idRoute,
  method: 'GET',
  path: '/groups/:id/messages',
  summary: 'List the messages of a joined group, newest first',
  query: pageQuerySchema,
  response: createPageSchema(messageSchema).extend({ version: z.int() }),
});

export const listMessageChangesEndpoint = defineEndpoint({
  ...idRoute,
  method: 'GET',
  path: '/groups/:id/changes',
  isFanOut: true,
  summary: 'List the messages that changed after version `since`',
  query: z.object({ since: z.coerce.number<number>().int().min(0) }),
  response: messageChangesSchema,
});

export const sendMessageEndpoint = defineEndpoint({
  ...idRoute,
  method: 'POST',
  path: '/groups/:id/messages',
  summary: 'Send a message; a repeated `id` is ignored',
  body: messageInputSchema,
});

export const markMessagesReadEndpoint = defineEndpoint({
  ...idRoute,
  method: 'PUT',
  path: '/groups/:id/read',
  isFanOut: true,
  summary: 'Mark the messages up to `position` as read',
  body: z.object({ position: z.int().min(0) }),
});

export const setMessageReactionEndpoint = defineEndpoint({
  ...idRoute,
  method: 'PUT',
  path: '/messages/:id/reaction',
  summary: 'Set or clear the one reaction of the user to a message',
  body: z.object({ reactionId: z.enum(REACTION_IDS).nullable() }),
});

export const deleteMessageEndpoint = defineEndpoint({
  ...idRoute,
  method: 'DELETE',
  path: '/messages/:id',
  summary: 'Delete an own message, or any message of an owned group',
});
