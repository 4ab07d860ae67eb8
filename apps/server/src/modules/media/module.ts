import { DAY_MS } from '@tarelka/core/common/clock';
import type { ServerModule } from '../../serverModule';
import { registerDownloadRoutes } from './downloadRoutes';
import { deleteUnreferencedMedia } from './garbageCollection';
import { updateRecordReferences } from './recordReferences';
import { registerUploadRoute } from './uploadRoute';

export const mediaModule: ServerModule = {
  async registerRoutes(server) {
    await server.register(registerUploadRoute);
    registerDownloadRoutes(server);
  },
  onRecordsChanged: updateRecordReferences,
  onAccountDeleting: (_transaction, { mediaStore }, user) => mediaStore.deleteOwnerFiles(user.id),
  periodicJobs: [
    { name: 'deleteUnreferencedMedia', intervalMs: DAY_MS, run: deleteUnreferencedMedia },
  ],
};
