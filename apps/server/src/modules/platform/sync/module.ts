import { pullEndpoint, pushEndpoint } from '@tarelka/core/platform/sync/protocol';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { createEpochReader } from './epoch';
import { pullChanges } from './pullService';
import { pushChanges } from './pushService';

export const syncModule: ServerModule = {
  registerRoutes(server, context) {
    const readEpoch = createEpochReader(context);
    registerEndpoint(server, pushEndpoint, async ({ user, body }) => ({
      results: await pushChanges(context, user, body.changes),
    }));
    registerEndpoint(server, pullEndpoint, async ({ user, body }) =>
      pullChanges(context, user, body, await readEpoch()),
    );
  },
};
