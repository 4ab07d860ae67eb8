import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { eq, sum } from 'drizzle-orm';
import { runTransaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { reencodeImage, type ValidatedContent } from './contentValidation';
import { media, type MediaRow } from './tables';

const MAX_STORED_BYTES_PER_USER = 10 * 1024 ** 3;

export async function findMedia(
  { database }: ServerContext,
  id: string,
): Promise<MediaRow | undefined> {
  const [row] = await database.select().from(media).where(eq(media.id, id));
  return row;
}

export function createNotFoundError(id: string): ApiError {
  return new ApiError(404, 'not_found', `media ${id} does not exist or is not readable`);
}

/** Logs a failed disk write and converts it to an error that clients retry. */
export function createStorageError({ logger }: ServerContext, cause: unknown): ApiError {
  logger.error({ err: cause }, 'media write failed');
  return new ApiError(503, 'server_unavailable', 'media storage is unavailable; retry the upload');
}

/** Stores `content` under `id`. Repeating an upload returns the file that arrived first. */
export async function saveMedia(
  context: ServerContext,
  ownerId: string,
  id: string,
  { openContent, ...properties }: ValidatedContent,
): Promise<MediaRow> {
  const createdAt = new Date(context.clock.getTime());
  const insertedRow = await runTransaction(context.database, async (transaction) => {
    const [row] = await transaction
      .insert(media)
      .values({ ...properties, id, ownerId, createdAt })
      .onConflictDoNothing()
      .returning();
    if (!row) return undefined;
    const [usage] = await transaction
      .select({ byteCount: sum(media.byteCount).mapWith(Number) })
      .from(media)
      .where(eq(media.ownerId, ownerId));
    if (usage && usage.byteCount > MAX_STORED_BYTES_PER_USER)
      throw new ApiError(
        403,
        'media_storage_full',
        `an account may store ${MAX_STORED_BYTES_PER_USER} bytes`,
      );
    // The row commits only after the file is durable.
    await context.mediaStore.writeFile(row, openContent()).catch((error: unknown) => {
      throw createStorageError(context, error);
    });
    return row;
  });
  const row = insertedRow ?? (await findMedia(context, id));
  if (row?.ownerId !== ownerId)
    throw new ApiError(409, 'invalid_request', `media id ${id} is in use`);
  return row;
}

/** Stores an image that the server obtained for `ownerId`. Returns its media id. */
export async function saveImage(
  context: ServerContext,
  ownerId: string,
  bytes: Uint8Array,
): Promise<string> {
  return (await saveMedia(context, ownerId, randomUUID(), await reencodeImage(bytes))).id;
}

/** Returns the row of a file that `user` uploaded, or throws 404. */
export async function getOwnMedia(
  context: ServerContext,
  user: SessionUser,
  id: string,
): Promise<MediaRow> {
  const row = await findMedia(context, id);
  if (row?.ownerId !== user.id) throw createNotFoundError(id);
  return row;
}

/** Loads a whole file into memory; use `mediaStore.openStream` for a video. */
export async function readMediaBytes(context: ServerContext, row: MediaRow): Promise<Buffer> {
  return buffer(await context.mediaStore.openStream(row));
}
