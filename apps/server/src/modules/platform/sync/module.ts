import { ApiError } from '@tarelka/core/platform/api/errors';
import { pullEndpoint, pushEndpoint, SYNC_VERSION } from '@tarelka/core/platform/sync/protocol';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { createEpochReader } from './epoch';
import { pullChanges } from './pullService';
import { pushChanges } from './pushService';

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

export const syncModule: ServerModule = {
  registerRoutes(server, context) {
    const readEpoch = createEpochReader(context);
    const minVersion = context.settings.MIN_CLIENT_VERSION;
    registerEndpoint(server, pushEndpoint, async ({ user, body }) => {
      assertClientVersion(body.clientVersion, minVersion);
      return { results: await pushChanges(context, user, body.changes) };
    });
    registerEndpoint(server, pullEndpoint, async ({ user, body }) => {
      assertClientVersion(body.clientVersion, minVersion);
      return pullChanges(context, user, body, await readEpoch());
    });
  },
};
