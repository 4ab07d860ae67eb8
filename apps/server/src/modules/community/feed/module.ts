import type { ServerModule } from '../../../serverModule';
import { removeUserPosts } from './accountDeletion';
import { commentDeletionEntry } from './commentService';
import { registerMemberRoutes } from './memberRoutes';
import { blockChangeEntry, canReadAvatar } from './memberService';
import { readIsSuspended } from './permissions';
import { canReadPostMedia } from './postRepository';
import { registerPostRoutes } from './postRoutes';
import { postDeletionEntry } from './postService';
import { registerPublicationRoutes } from './publicationRoutes';

export const feedModule: ServerModule = {
  registerRoutes(server) {
    registerPostRoutes(server);
    registerPublicationRoutes(server);
    registerMemberRoutes(server);
  },
  mediaAccessRules: { post: canReadPostMedia, postRecipe: canReadPostMedia, avatar: canReadAvatar },
  // A suspension ends with its account, which would reveal the content that it hides.
  onAccountDeleting: async (transaction, _context, user, { deletePosts }) =>
    removeUserPosts(
      transaction,
      user.id,
      deletePosts || (await readIsSuspended(transaction, user.id)),
    ),
  journalEntryTypes: [postDeletionEntry, commentDeletionEntry, blockChangeEntry],
};
