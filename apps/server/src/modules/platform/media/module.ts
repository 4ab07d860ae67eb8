import type { ServerModule } from '../../../serverModule';
import { enqueueJob } from '../jobs/jobQueue';
import { registerDownloadRoutes } from './downloadRoutes';
import { deleteAccountFilesJob, deleteFilesJob } from './fileDeletion';
import { deleteUnreferencedMedia } from './garbageCollection';
import { hasMediaChanged, updateRecordReferences } from './recordReferences';
import { registerUploadRoute } from './uploadRoute';

export const mediaModule: ServerModule = {
  async registerRoutes(server) {
    await server.register(registerUploadRoute);
    registerDownloadRoutes(server);
  },
  onRecordsChanged: updateRecordReferences,
  isChangeRelevant: hasMediaChanged,
  onAccountDeleting: (transaction, _context, user) =>
    enqueueJob(transaction, deleteAccountFilesJob, { ownerId: user.id }),
  jobs: [
    deleteFilesJob,
    deleteAccountFilesJob,
    { name: 'deleteUnreferencedMedia', schedule: '0 3 * * *', run: deleteUnreferencedMedia },
  ],
};
