import { DAY_MS } from '@tarelka/core/common/clock';
import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../serverModule';
import { users } from '../account/tables';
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
  async onAccountDeleting(transaction, { mediaStore }, user) {
    // The lock waits for running uploads and blocks new ones, so no file outlives the account.
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, user.id))
      .for('update');
    await mediaStore.deleteOwnerFiles(user.id);
  },
  periodicJobs: [
    { name: 'deleteUnreferencedMedia', intervalMs: DAY_MS, run: deleteUnreferencedMedia },
  ],
};
