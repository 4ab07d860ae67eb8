import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import { randomBytes, randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { eq, sum } from 'drizzle-orm';
import { runTransaction, type Database } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { cancelJob, enqueueJob } from '../jobs/jobQueue';
import type { SessionUser } from '../sessions/sessionRepository';
import { users } from '../sessions/tables';
import { reencodeImage, type ValidatedContent } from './contentValidation';
import { deleteAccountFilesJob, deleteFilesJob } from './fileDeletion';
import type { ByteRange } from './MediaStore';
import { getMediaKey, media, type MediaRow } from './tables';

const MAX_STORED_BYTES_PER_USER = 10 * 1024 ** 3;
/** Longer than any write to the media store. */
const ORPHAN_DELAY_MS = HOUR_MS;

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

/** Logs a failed write and converts it to an error that clients retry. */
export function createStorageError({ logger }: ServerContext, cause: unknown): ApiError {
  logger.error({ err: cause }, 'media write failed');
  return new ApiError(503, 'server_unavailable', 'media storage is unavailable; retry the upload');
}

async function assertStorageAvailable(
  database: Database,
  ownerId: string,
  byteCount: number,
): Promise<void> {
  const [usage] = await database
    .select({ byteCount: sum(media.byteCount).mapWith(Number) })
    .from(media)
    .where(eq(media.ownerId, ownerId));
  if ((usage?.byteCount ?? 0) + byteCount > MAX_STORED_BYTES_PER_USER)
    throw new ApiError(
      403,
      'media_storage_full',
      `an account may store ${MAX_STORED_BYTES_PER_USER} bytes`,
    );
}

/**
 * Writes the file, then inserts its row. A deletion job is enqueued first and canceled by the
 * insert, so that a crash or a lost race leaves no file without a row.
 */
async function insertMedia(
  context: ServerContext,
  ownerId: string,
  id: string,
  { openContent, ...properties }: ValidatedContent,
): Promise<MediaRow | undefined> {
  const { database, mediaStore, clock } = context;
  await assertStorageAvailable(database, ownerId, properties.byteCount);
  const values = { ...properties, id, ownerId, keySuffix: `.${randomBytes(4).toString('hex')}` };
  const key = getMediaKey(values);
  await enqueueJob(database, deleteFilesJob, { keys: [key] }, { key, delayMs: ORPHAN_DELAY_MS });
  await mediaStore.writeFile(key, openContent()).catch((error: unknown) => {
    throw createStorageError(context, error);
  });
  const insertedRow = await runTransaction(database, async (transaction) => {
    const [owner] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, ownerId))
      .for('key share');
    if (!owner) return enqueueJob(transaction, deleteAccountFilesJob, { ownerId });
    const [row] = await transaction
      .insert(media)
      .values({ ...values, createdAt: new Date(clock.getTime()) })
      .onConflictDoNothing()
      .returning();
    if (row) await cancelJob(transaction, key);
    return row;
  });
  return insertedRow ?? findMedia(context, id);
}

/** Stores `content` under `id`. Repeating an upload returns the file that arrived first. */
export async function saveMedia(
  context: ServerContext,
  ownerId: string,
  id: string,
  content: ValidatedContent,
): Promise<MediaRow> {
  const row =
    (await findMedia(context, id)) ??
    (await insertMedia(context, ownerId, id.toLowerCase(), content));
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
  return (await saveMedia(context, ownerId, randomUUID(), await reencodeImage(bytes, ownerId))).id;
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

export async function openMediaStream(
  { mediaStore }: ServerContext,
  row: MediaRow,
  range?: ByteRange,
): Promise<Readable> {
  const stream = await mediaStore.openStream(getMediaKey(row), range);
  if (!stream) throw createNotFoundError(row.id);
  return stream;
}

/** Loads a file into memory; pass `range` for a video. */
export async function readMediaBytes(
  context: ServerContext,
  row: MediaRow,
  range?: ByteRange,
): Promise<Buffer> {
  return buffer(await openMediaStream(context, row, range));
}
