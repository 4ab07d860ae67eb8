import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { canReadMedia } from './access';
import { media, mediaReferences } from './tables';

interface MediaSubject {
  type: string;
  id: string;
  /** A user or household whose members may read the files without an access rule. */
  scopeId?: string;
}

function matchSubject({ type, id }: MediaSubject): SQL | undefined {
  return and(eq(mediaReferences.subjectType, type), eq(mediaReferences.subjectId, id));
}

/** Joins `media` to the references that currently apply to it. */
export const ACTIVE_REFERENCE_CONDITION = sql`${mediaReferences.mediaId} = ${media.id}
  and ${mediaReferences.ownerId} = ${media.ownerId} and ${mediaReferences.isActive}`;

/**
 * Makes `mediaIds` the files of `subject` and returns those that were accepted: files that `user`
 * may read, and ids that nobody has uploaded yet, which apply once `user` uploads them.
 */
export async function setMediaReferences(
  database: Database,
  context: ServerContext,
  user: SessionUser,
  subject: MediaSubject,
  mediaIds: readonly string[],
): Promise<string[]> {
  const ids = [...new Set(mediaIds.map((id) => id.toLowerCase()))];
  const storedReferences = await database
    .update(mediaReferences)
    .set({ isActive: inArray(mediaReferences.mediaId, ids) })
    .where(matchSubject(subject))
    .returning({ mediaId: mediaReferences.mediaId });
  const acceptedIds = new Set(storedReferences.map(({ mediaId }) => mediaId));
  for (const mediaId of ids.filter((id) => !acceptedIds.has(id))) {
    const [file = { id: mediaId, ownerId: user.id }] = await database
      .select()
      .from(media)
      .where(eq(media.id, mediaId));
    if (!(await canReadMedia(database, context, user, file))) continue;
    await database
      .insert(mediaReferences)
      .values({
        subjectType: subject.type,
        subjectId: subject.id,
        scopeId: subject.scopeId,
        mediaId,
        ownerId: file.ownerId,
      })
      .onConflictDoNothing();
    acceptedIds.add(mediaId);
  }
  return ids.filter((id) => acceptedIds.has(id));
}

/** Lists the uploaded files of each subject. Only these may be signed for its viewers. */
export function listSubjectMedia(
  database: Database,
  subjectType: string,
  subjectIds: readonly string[],
): Promise<{ subjectId: string; mediaId: string; ownerId: string; urlVersion: number }[]> {
  return database
    .select({
      subjectId: mediaReferences.subjectId,
      mediaId: media.id,
      ownerId: media.ownerId,
      urlVersion: media.urlVersion,
    })
    .from(mediaReferences)
    .innerJoin(media, ACTIVE_REFERENCE_CONDITION)
    .where(
      and(
        eq(mediaReferences.subjectType, subjectType),
        inArray(mediaReferences.subjectId, [...subjectIds]),
      ),
    );
}

/** Ends the signed URLs of the files of `subject`; whoever may still read one asks for a new URL. */
export async function revokeSignedUrls(database: Database, subject: MediaSubject): Promise<void> {
  const files = await listSubjectMedia(database, subject.type, [subject.id]);
  await database
    .update(media)
    .set({ urlVersion: sql`${media.urlVersion} + 1` })
    .where(
      inArray(
        media.id,
        files.map(({ mediaId }) => mediaId),
      ),
    );
}

/** Lets `userId` keep reading the current files of `subject`, or those in `mediaIds`, in a copy. */
export async function grantSubjectMedia(
  database: Database,
  subject: MediaSubject,
  userId: string,
  mediaIds?: readonly string[],
): Promise<void> {
  const files = (await listSubjectMedia(database, subject.type, [subject.id])).filter(
    ({ mediaId }) => mediaIds?.includes(mediaId) ?? true,
  );
  if (files.length === 0) return;
  await database
    .insert(mediaReferences)
    .values(
      files.map((file) => ({ ...file, subjectType: 'grant', subjectId: userId, scopeId: userId })),
    )
    .onConflictDoNothing();
}
