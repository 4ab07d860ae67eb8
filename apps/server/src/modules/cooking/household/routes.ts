import {
  createInviteEndpoint,
  getInviteEndpoint,
  joinHouseholdEndpoint,
  listMembersEndpoint,
  removeMemberEndpoint,
} from '@tarelka/core/cooking/household/endpoints';
import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerContext } from '../../../serverModule';
import { enforceRateLimit } from '../../platform/rateLimits/service';
import { registerInvitePage } from './invitePage';
import { createInvite, previewInvite } from './inviteService';
import { joinHousehold, removeMember } from './membershipService';
import { listMembers } from './repository';

const INVITE_LIMIT = { name: 'householdInvite', maxCount: 30, windowMs: HOUR_MS };
const JOIN_LIMIT = { name: 'householdJoin', maxCount: 10, windowMs: HOUR_MS };

export function registerHouseholdRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, clock } = context;

  registerEndpoint(server, listMembersEndpoint, async ({ user }) => ({
    members: (await listMembers(database, user.householdId)).map(({ id, name, email }, index) => ({
      id,
      name: name || email.slice(0, email.indexOf('@')),
      isOwner: index === 0,
      isSelf: id === user.id,
    })),
  }));

  registerEndpoint(server, removeMemberEndpoint, async ({ user, params }) => {
    await removeMember(context, user, params.id);
    return {};
  });

  registerEndpoint(server, createInviteEndpoint, async ({ user }) => {
    await enforceRateLimit(database, INVITE_LIMIT, user.id, clock.getTime());
    return createInvite(context, user);
  });

  registerEndpoint(server, getInviteEndpoint, ({ user, params }) =>
    previewInvite(context, user, params.code),
  );

  registerEndpoint(server, joinHouseholdEndpoint, async ({ user, body }) => {
    await enforceRateLimit(database, JOIN_LIMIT, user.id, clock.getTime());
    await joinHousehold(context, user, body.code);
    return {};
  });

  registerInvitePage(server, context);
}
