import * as endpoints from '@tarelka/core/community/feed/memberEndpoints';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { selectBlockedMembers, selectMember, selectOverview } from './memberRepository';
import { setBlock, updatePublicProfile } from './memberService';
import { markNotificationsRead, selectNotifications } from './notifications';
import { registerWriteEndpoint } from './operation';

export function registerMemberRoutes(server: FastifyInstance): void {
  const { database, clock } = server.context;

  registerEndpoint(server, endpoints.getOverviewEndpoint, ({ user }) =>
    selectOverview(database, [user.id, new Date(clock.getTime())]),
  );
  registerWriteEndpoint(server, endpoints.updatePublicProfileEndpoint, (operation, { body }) =>
    updatePublicProfile(operation, body),
  );
  registerEndpoint(
    server,
    endpoints.getMemberEndpoint,
    async ({ user, params }) => (await selectMember(database, [user.id, params.id])).member,
  );

  registerWriteEndpoint(server, endpoints.setBlockEndpoint, (operation, { params, body }) =>
    setBlock(operation, params.id, body.isBlocked),
  );
  registerEndpoint(server, endpoints.listBlockedEndpoint, ({ user, query }) =>
    selectBlockedMembers(database, [user.id], query.cursor),
  );

  registerEndpoint(server, endpoints.listNotificationsEndpoint, ({ user, query }) =>
    selectNotifications(database, [user.id], query.cursor),
  );
  registerWriteEndpoint(server, endpoints.markNotificationsReadEndpoint, (operation, { body }) =>
    markNotificationsRead(operation, body.latestId),
  );
}
