import * as endpoints from '@tarelka/core/community/groups/endpoints';
import { buildPublicLink } from '@tarelka/core/platform/api/links';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { registerWriteEndpoint } from '../feed/operation';
import {
  advanceReadPosition,
  searchPublicGroups,
  selectGroup,
  selectGroupMembers,
  selectInvitedGroup,
  selectJoinedGroup,
  selectJoinedGroupId,
  selectJoinedGroups,
} from './groupRepository';
import {
  banMember,
  createGroup,
  getInviteCode,
  joinGroup,
  leaveGroup,
  resetInviteCode,
  updateGroup,
} from './groupService';
import { listMessageChanges, listMessages } from './messageRepository';
import { deleteMessageAsMember, sendMessage, setMessageReaction } from './messageService';

export function registerGroupRoutes(server: FastifyInstance): void {
  const { database, settings } = server.context;
  const buildLink = (code: string): { url: string } => ({
    url: buildPublicLink(settings.PUBLIC_URL, 'group', code),
  });

  registerEndpoint(server, endpoints.listJoinedGroupsEndpoint, async ({ user }) => ({
    items: await selectJoinedGroups(database, [user.id]),
  }));
  registerEndpoint(server, endpoints.searchGroupsEndpoint, ({ user, query }) =>
    searchPublicGroups(database, user.id, query.q, query.cursor),
  );
  registerEndpoint(server, endpoints.getGroupEndpoint, ({ user, params }) =>
    selectGroup(database, [user.id, params.id]),
  );
  registerWriteEndpoint(server, endpoints.createGroupEndpoint, (operation, { body }) =>
    createGroup(operation, body),
  );
  registerWriteEndpoint(server, endpoints.updateGroupEndpoint, (operation, { params, body }) =>
    updateGroup(operation, params.id, body),
  );

  registerEndpoint(server, endpoints.listGroupMembersEndpoint, async ({ user, params, query }) => {
    const { id } = await selectJoinedGroup(database, [user.id, params.id]);
    return selectGroupMembers(database, [id], query.cursor);
  });
  registerWriteEndpoint(server, endpoints.joinGroupEndpoint, (operation, { params }) =>
    joinGroup(operation, selectGroup, params.id),
  );
  registerWriteEndpoint(
    server,
    endpoints.removeGroupMemberEndpoint,
    (operation, { params: { id, userId } }) =>
      userId === operation.user.id ? leaveGroup(operation, id) : banMember(operation, id, userId),
  );

  registerEndpoint(server, endpoints.getInviteLinkEndpoint, async ({ user, params }) =>
    buildLink(await getInviteCode(database, user.id, params.id)),
  );
  registerWriteEndpoint(server, endpoints.resetInviteLinkEndpoint, async (operation, { params }) =>
    buildLink(await resetInviteCode(operation, params.id)),
  );
  registerEndpoint(server, endpoints.getGroupInviteEndpoint, ({ user, params }) =>
    selectInvitedGroup(database, [user.id, params.code]),
  );
  registerWriteEndpoint(server, endpoints.acceptGroupInviteEndpoint, (operation, { params }) =>
    joinGroup(operation, selectInvitedGroup, params.code),
  );
}

export function registerMessageRoutes(server: FastifyInstance): void {
  const { database } = server.context;

  registerEndpoint(server, endpoints.listMessagesEndpoint, async ({ user, params, query }) => {
    // The version is read first, so a change between the two queries is repeated and never missed.
    const { id, version } = await selectJoinedGroup(database, [user.id, params.id]);
    return { ...(await listMessages(database, user.id, id, query.cursor)), version };
  });
  registerEndpoint(
    server,
    endpoints.listMessageChangesEndpoint,
    async ({ user, params, query }) => {
      const { id } = await selectJoinedGroupId(database, [user.id, params.id]);
      return listMessageChanges(database, user.id, id, query.since);
    },
  );
  registerWriteEndpoint(server, endpoints.sendMessageEndpoint, (operation, { params, body }) =>
    sendMessage(operation, params.id, body),
  );
  registerEndpoint(server, endpoints.markMessagesReadEndpoint, async ({ user, params, body }) => {
    await advanceReadPosition(database, [user.id, params.id, body.position]);
    return {};
  });
  registerWriteEndpoint(
    server,
    endpoints.setMessageReactionEndpoint,
    (operation, { params, body }) => setMessageReaction(operation, params.id, body.reactionId),
  );
  registerWriteEndpoint(server, endpoints.deleteMessageEndpoint, (operation, { params }) =>
    deleteMessageAsMember(operation, params.id),
  );
}
