import type { TargetType } from '@tarelka/core/community/moderation/report';
import { eq } from 'drizzle-orm';
import { deleteComment, setCommentHidden } from '../feed/commentService';
import { clearPublicProfile } from '../feed/memberService';
import type { Operation } from '../feed/operation';
import type { PhotoSubject } from '../feed/photos';
import { deletePost } from '../feed/postService';
import { posts } from '../feed/tables';
import { deleteGroup } from '../groups/groupService';
import { deleteMessage, updateMessages } from '../groups/messageService';
import { groupMessages, groups } from '../groups/tables';

/** Both actions do nothing when the target no longer exists. */
interface TargetActions {
  /** Missing for a user, whom reports alone never hide. */
  setHidden?: (operation: Operation, id: string, isHidden: boolean) => Promise<void>;
  removeTarget: (operation: Operation, id: string) => Promise<void>;
  photoSubjectTypes?: readonly PhotoSubject['type'][];
}

export const TARGET_ACTIONS: Record<TargetType, TargetActions> = {
  post: {
    async setHidden({ transaction }, id, isHidden) {
      await transaction.update(posts).set({ isHidden }).where(eq(posts.id, id));
    },
    removeTarget: deletePost,
    photoSubjectTypes: ['post', 'postRecipe'],
  },
  comment: { setHidden: setCommentHidden, removeTarget: deleteComment },
  message: {
    setHidden: ({ transaction }, id, isHidden) =>
      updateMessages(transaction, eq(groupMessages.id, id), { isHidden }),
    removeTarget: deleteMessage,
    photoSubjectTypes: ['message'],
  },
  group: {
    async setHidden({ transaction }, id, isHidden) {
      await transaction.update(groups).set({ isHidden }).where(eq(groups.id, id));
    },
    removeTarget: ({ transaction }, id) => deleteGroup(transaction, id),
  },
  user: { removeTarget: clearPublicProfile, photoSubjectTypes: ['avatar'] },
};
