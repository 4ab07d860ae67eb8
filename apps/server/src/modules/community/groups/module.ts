import type { ServerModule } from '../../../serverModule';
import { readIsSuspended } from '../feed/permissions';
import {
  groupDeletionEntry,
  groupDepartureEntry,
  groupPrivacyEntry,
  inviteResetEntry,
  leaveAllGroups,
} from './groupService';
import { registerInvitePage } from './invitePage';
import { canReadMessageMedia } from './messageRepository';
import { messageDeletionEntry, removeUserMessages } from './messageService';
import { registerGroupRoutes, registerMessageRoutes } from './routes';

export const groupsModule: ServerModule = {
  registerRoutes(server) {
    registerGroupRoutes(server);
    registerMessageRoutes(server);
    registerInvitePage(server);
  },
  mediaAccessRules: { message: canReadMessageMedia },
  async onAccountDeleting(transaction, _context, user, { deletePosts }) {
    await removeUserMessages(
      transaction,
      user.id,
      deletePosts || (await readIsSuspended(transaction, user.id)),
    );
    await leaveAllGroups(transaction, user.id);
  },
  journalEntryTypes: [
    groupDeletionEntry,
    groupDepartureEntry,
    groupPrivacyEntry,
    inviteResetEntry,
    messageDeletionEntry,
  ],
};
