import { ApiError } from '@tarelka/core/platform/api/errors';
import {
  listSessionsEndpoint,
  revokeSessionEndpoint,
  signOutEndpoint,
} from '@tarelka/core/platform/sessions/endpoints';
import { eq, ne, type SQL } from 'drizzle-orm';
import { runTransaction } from '../../../database/connection';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { listSessions, revokeExpiredSessions, revokeSessions } from './sessionRepository';
import { sessions } from './tables';

export const sessionsModule: ServerModule = {
  registerRoutes(server, { database, clock }) {
    const revokeOwnSessions = (userId: string, condition: SQL): Promise<number> =>
      runTransaction(database, (transaction) =>
        revokeSessions(transaction, eq(sessions.userId, userId), condition),
      );

    registerEndpoint(server, listSessionsEndpoint, async ({ user }) => ({
      items: await listSessions(database, user, clock.getTime()),
    }));
    registerEndpoint(server, revokeSessionEndpoint, async ({ user, params }) => {
      if ((await revokeOwnSessions(user.id, eq(sessions.id, params.id))) === 0)
        throw new ApiError(404, 'not_found', `account has no session ${params.id}`);
      return {};
    });
    registerEndpoint(server, signOutEndpoint, async ({ user, body }) => {
      const compareHash = body.sessions === 'current' ? eq : ne;
      await revokeOwnSessions(user.id, compareHash(sessions.tokenHash, user.tokenHash));
      return {};
    });
  },
  jobs: [
    {
      name: 'revokeExpiredSessions',
      schedule: '20 * * * *',
      run: ({ database, clock }) =>
        runTransaction(database, (transaction) =>
          revokeExpiredSessions(transaction, clock.getTime()),
        ),
    },
  ],
};
