import type { ContentSnapshot } from '@tarelka/core/community/moderation/endpoints';
import type { ReportTarget, TargetType } from '@tarelka/core/community/moderation/report';
import { eq } from 'drizzle-orm';
import { revokeSignedUrls } from '../../platform/media/references';
import { deleteComment, setCommentHidden } from '../feed/commentService';
import { clearPublicProfile, restorePublicProfile } from '../feed/memberService';
import type { SystemOperation } from '../feed/operation';
import type { PhotoSubject } from '../feed/photos';
import { deletePost } from '../feed/postService';
import { republishRecipe, unpublishRecipe } from '../feed/recipePublication';
import { posts } from '../feed/tables';
import { deleteGroup, setGroupHidden } from '../groups/groupService';
import { deleteMessage, updateMessages } from '../groups/messageService';
import { groupMessages } from '../groups/tables';

/** Each action does nothing when the target no longer exists. */
interface TargetActions {
  /** Missing for a user, whom reports alone never hide. */
  setHidden?: (operation: SystemOperation, id: string, isHidden: boolean) => Promise<void>;
  /** What a removal does besides hiding the target. */
  onRemove?: (operation: SystemOperation, id: string) => Promise<void>;
  onUndoRemoval?: (
    operation: SystemOperation,
    id: string,
    snapshot: ContentSnapshot,
  ) => Promise<void>;
  /** Runs when the removal expires. */
  deleteTarget?: (operation: SystemOperation, id: string) => Promise<void>;
  photoSubjectTypes?: readonly PhotoSubject['type'][];
}

export const TARGET_ACTIONS: Record<TargetType, TargetActions> = {
  post: {
    async setHidden({ transaction }, id, isHidden) {
      await transaction.update(posts).set({ isHidden }).where(eq(posts.id, id));
    },
    onRemove: unpublishRecipe,
    onUndoRemoval: republishRecipe,
    deleteTarget: deletePost,
    photoSubjectTypes: ['post', 'postRecipe'],
  },
  comment: { setHidden: setCommentHidden, deleteTarget: deleteComment },
  message: {
    setHidden: ({ transaction }, id, isHidden) =>
      updateMessages(transaction, eq(groupMessages.id, id), { isHidden }),
    deleteTarget: deleteMessage,
    photoSubjectTypes: ['message'],
  },
  group: {
    setHidden: ({ transaction }, id, isHidden) => setGroupHidden(transaction, id, isHidden),
    deleteTarget: ({ transaction }, id) => deleteGroup(transaction, id),
  },
  user: {
    onRemove: clearPublicProfile,
    onUndoRemoval: restorePublicProfile,
    photoSubjectTypes: ['avatar'],
  },
};

/** The subject that keeps the photos of a target's snapshots stored, and readable by moderators. */
export function getSnapshotSubject(
  type: 'report' | 'removal',
  { targetType, targetId }: ReportTarget,
): PhotoSubject {
  return { type, id: `${targetType}/${targetId.toLowerCase()}` };
}

export async function revokePhotoUrls(
  { transaction }: SystemOperation,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  for (const type of TARGET_ACTIONS[targetType].photoSubjectTypes ?? [])
    await revokeSignedUrls(transaction, { type, id: targetId });
}
