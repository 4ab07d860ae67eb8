import { DAY_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import type { ServerModule } from '../../../serverModule';
import { deleteScheduledFiles, scheduleFileDeletion } from './accountFiles';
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
  onAccountDeleting: (transaction, _context, user) => scheduleFileDeletion(transaction, user.id),
  periodicJobs: [
    { name: 'deleteScheduledFiles', intervalMs: 10 * MINUTE_MS, run: deleteScheduledFiles },
    { name: 'deleteUnreferencedMedia', intervalMs: DAY_MS, run: deleteUnreferencedMedia },
  ],
};
