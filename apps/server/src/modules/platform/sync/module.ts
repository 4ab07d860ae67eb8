import { ApiError } from '@tarelka/core/platform/api/errors';
import { pullEndpoint, pushEndpoint, SYNC_VERSION } from '@tarelka/core/platform/sync/protocol';
import type { FastifyRequest } from 'fastify';
import { authenticateRequest } from '../../../http/authentication';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { flushUserEvents } from './changeEvents';
import { ChangeEventBatcher } from './ChangeEventBatcher';
import { createEpochReader } from './epoch';
import { eraseExpiredTombstones } from './erasedRecords';
import { insertNewRecords } from './insertNewRecords';
import { pullChanges } from './pullService';
import { pushChanges } from './pushService';
import { deleteSupersededCaps } from './timestampCaps';

const SYNC_PATHS: readonly string[] = [pushEndpoint.path, pullEndpoint.path];

/** A newer client is refused too, because this server would drop the keys that it does not know. */
function assertClientVersion(clientVersion: number, minVersion: number): void {
  if (clientVersion < minVersion)
    throw new ApiError(
      426,
      'update_required',
      `clientVersion ${clientVersion} is below the minimum ${minVersion}`,
    );
  if (clientVersion > SYNC_VERSION)
    throw new ApiError(
      503,
      'server_outdated',
      `clientVersion ${clientVersion} is above the server's ${SYNC_VERSION}`,
    );
}

/** Lets every request but a push or pull see what derives from the caller's earlier pushes. */
async function flushOwnEvents(request: FastifyRequest): Promise<void> {
  if (!request.user?.hasChangeEvents || SYNC_PATHS.includes(request.url)) return;
  await flushUserEvents(request.server.context, request.user.id);
  await authenticateRequest(request);
}

export const syncModule: ServerModule = {
  registerRoutes(server, context) {
    const readEpoch = createEpochReader(context);
    const minVersion = context.settings.MIN_CLIENT_VERSION;
    const eventBatcher = new ChangeEventBatcher(context);
    server.addHook('onClose', () => eventBatcher.flushUsers());
    server.addHook('onRequest', flushOwnEvents);
    registerEndpoint(server, pushEndpoint, async ({ user, body }) => {
      assertClientVersion(body.clientVersion, minVersion);
      const results = await insertNewRecords(context, eventBatcher, user, body.changes);
      return { results: results ?? (await pushChanges(context, user, body.changes)) };
    });
    registerEndpoint(server, pullEndpoint, async ({ user, body }) => {
      assertClientVersion(body.clientVersion, minVersion);
      return pullChanges(context, user, body, await readEpoch());
    });
  },
  jobs: [
    { name: 'eraseExpiredTombstones', schedule: '30 3 * * *', run: eraseExpiredTombstones },
    { name: 'deleteSupersededCaps', schedule: '30 2 * * *', run: deleteSupersededCaps },
  ],
};
