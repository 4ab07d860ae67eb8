import type { ServerModule } from '../../serverModule';
import { removeUserPosts } from './accountDeletion';
import { registerMemberRoutes } from './memberRoutes';
import { canReadAvatar } from './memberService';
import { canReadPostMedia } from './postRepository';
import { registerPostRoutes } from './postRoutes';

export const communityModule: ServerModule = {
  registerRoutes(server) {
    registerPostRoutes(server);
    registerMemberRoutes(server);
  },
  mediaAccessRules: { post: canReadPostMedia, postRecipe: canReadPostMedia, avatar: canReadAvatar },
  onAccountDeleting: (transaction, _context, user, { deletePosts }) =>
    removeUserPosts(transaction, user.id, deletePosts),
};
