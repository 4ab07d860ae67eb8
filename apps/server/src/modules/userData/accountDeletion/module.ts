import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { registerDeletionPages } from './pageRoutes';
import { accountDeletionEntry, deleteAccount } from './service';

export const accountDeletionModule: ServerModule = {
  async registerRoutes(server, context) {
    registerEndpoint(server, deleteAccountEndpoint, async ({ user, body }) => {
      await deleteAccount(context, user, { deletePosts: body?.deletePosts ?? false });
      return {};
    });
    await server.register(registerDeletionPages);
  },
  journalEntryTypes: [accountDeletionEntry],
};
