import { groupBy } from '@tarelka/core/platform/common/collections';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { mediaReferences, type MediaRow } from './tables';

/** Resolves to whether `user` may see at least one of the subjects. */
type MediaAccessRule = (
  database: Database,
  user: SessionUser,
  subjectIds: string[],
) => Promise<boolean>;

declare module '../../../serverModule' {
  interface ServerModule {
    /** The rule for each subject type that the module passes to `setMediaReferences`. */
    mediaAccessRules?: Record<string, MediaAccessRule>;
  }
}

/** A file is readable by its owner and by whoever may see a subject that references it. */
export async function canReadMedia(
  database: Database,
  context: ServerContext,
  user: SessionUser,
  file: Pick<MediaRow, 'id' | 'ownerId'>,
): Promise<boolean> {
  if (file.ownerId === user.id) return true;
  const references = await database
    .select()
    .from(mediaReferences)
    .where(
      and(
        eq(mediaReferences.mediaId, file.id),
        eq(mediaReferences.ownerId, file.ownerId),
        mediaReferences.isActive,
      ),
    );
  if (references.some(({ scopeId }) => scopeId === user.id || scopeId === user.householdId))
    return true;
  for (const [subjectType, group] of groupBy(references, (reference) => reference.subjectType)) {
    const subjectIds = group.map((reference) => reference.subjectId);
    for (const { mediaAccessRules } of context.modules) {
      if (await mediaAccessRules?.[subjectType]?.(database, user, subjectIds)) return true;
    }
  }
  return false;
}
