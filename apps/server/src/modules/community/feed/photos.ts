import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { setMediaReferences } from '../../platform/media/references';
import { media, mediaReferences } from '../../platform/media/tables';
import type { Operation } from './operation';
import { createNotFoundError } from './queries';

export interface PhotoSubject {
  type: 'post' | 'postRecipe' | 'message' | 'avatar' | 'report' | 'removal';
  id: string;
}

function listImages(
  database: Database,
  mediaIds: string[],
): Promise<{ id: string; ownerId: string }[]> {
  return database
    .select()
    .from(media)
    .where(and(inArray(media.id, mediaIds), eq(media.kind, 'image')));
}

/** Makes `mediaIds` the photos of `subject`; each must be an image that the user uploaded. */
export async function attachOwnPhotos(
  { transaction, context, user }: Operation,
  subject: PhotoSubject,
  mediaIds: string[],
): Promise<string[]> {
  const images = await listImages(transaction, mediaIds);
  if (images.filter(({ ownerId }) => ownerId === user.id).length !== new Set(mediaIds).size)
    throw createNotFoundError('an attached image');
  return setMediaReferences(transaction, context, user, subject, mediaIds);
}

/** Attaches and returns those of `mediaIds` that are uploaded images which the user may read. */
export async function attachReadablePhotos(
  { transaction, context, user }: Operation,
  subject: PhotoSubject,
  mediaIds: string[],
): Promise<string[]> {
  const imageIds = (await listImages(transaction, mediaIds)).map(({ id }) => id);
  return setMediaReferences(
    transaction,
    context,
    user,
    subject,
    mediaIds.filter((id) => imageIds.includes(id)),
  );
}

/** Adds `mediaIds` to the photos of `subject` without an access check. */
export async function retainPhotos(
  database: Database,
  subject: PhotoSubject,
  mediaIds: string[],
): Promise<void> {
  const rows = (await listImages(database, mediaIds)).map(({ id, ownerId }) => ({
    subjectType: subject.type,
    subjectId: subject.id,
    mediaId: id,
    ownerId,
  }));
  if (rows.length > 0) await database.insert(mediaReferences).values(rows).onConflictDoNothing();
}

export async function detachPhotos(
  database: Database,
  subjectType: PhotoSubject['type'],
  subjectIds: string[],
): Promise<void> {
  await database
    .delete(mediaReferences)
    .where(
      and(
        eq(mediaReferences.subjectType, subjectType),
        sql`${mediaReferences.subjectId} = any(${sql.param(subjectIds)})`,
      ),
    );
}
