import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { HOUR_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { uploadMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { MAX_MEDIA_BYTES } from '@tarelka/core/platform/media/limits';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { BodyThrottle } from '../../../http/bodyThrottle';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { FairQueue } from '../workers/FairQueue';
import { validateFile } from './contentValidation';
import { createStorageError, saveMedia } from './service';
import { createSignedMediaUrl } from './signedUrls';
import type { MediaRow } from './tables';
import { TemporaryFile } from './TemporaryFile';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'mediaUploads', maxCount: 300, windowMs: HOUR_MS };
const CONCURRENCY_PER_USER = 2;
const MAX_PENDING_COUNT_PER_USER = 30;
const STALL_TIMEOUT_MS = MINUTE_MS;

const mediaIdSchema = z.uuid().default(randomUUID);

/**
 * Streams the file part to `file` and returns the media id. The plugin's `saveRequestFiles` is
 * not used because it logs each malformed request as a server error.
 */
async function receiveUpload(request: FastifyRequest, file: TemporaryFile): Promise<string> {
  let idField: unknown;
  let hasFile = false;
  const throttle = new BodyThrottle();
  const stallTimer = setTimeout(() => request.raw.destroy(), STALL_TIMEOUT_MS);
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        for await (const chunk of part.file) {
          stallTimer.refresh();
          await file.writeBytes(chunk as Buffer);
          await throttle.chargeChunk(chunk as Buffer);
        }
        hasFile = true;
      } else if (part.fieldname === 'id') idField = part.value;
    }
  } catch (error) {
    const { statusCode, syscall, message } = error as FastifyError & NodeJS.ErrnoException;
    if (syscall) throw createStorageError(request.server.context, error);
    throw statusCode === 413 ? error : new ApiError(400, 'invalid_request', message);
  } finally {
    clearTimeout(stallTimer);
  }
  const id = mediaIdSchema.safeParse(idField).data;
  if (!hasFile || !id)
    throw new ApiError(
      400,
      'invalid_request',
      'expected one file part and an optional UUID in field "id"',
    );
  return id;
}

async function storeUpload(request: FastifyRequest, ownerId: string): Promise<MediaRow> {
  const { context } = request.server;
  const file = await TemporaryFile.create().catch((error: unknown) => {
    throw createStorageError(context, error);
  });
  try {
    // The multipart parser would wait forever for a request that closed in the queue.
    if (request.raw.destroyed) throw new ApiError(400, 'invalid_request', 'request was aborted');
    const id = await receiveUpload(request, file);
    return await saveMedia(context, ownerId, id, await validateFile(file, ownerId));
  } finally {
    await file.close();
  }
}

/** A plugin of its own, so that no other route accepts multipart bodies. */
export async function registerUploadRoute(server: FastifyInstance): Promise<void> {
  const { context } = server;
  await server.register(multipart, {
    limits: { files: 1, fields: 10, fieldSize: 1024, fileSize: MAX_MEDIA_BYTES.video },
  });
  const queue = new FairQueue(Infinity, CONCURRENCY_PER_USER);
  registerEndpoint(server, uploadMediaEndpoint, async ({ user, request }) => {
    await enforceRateLimit(context.database, UPLOAD_RATE_LIMIT, user.id, context.clock.getTime());
    if (queue.countTasks(user.id) >= MAX_PENDING_COUNT_PER_USER)
      throw new ApiError(429, 'rate_limited', `${MAX_PENDING_COUNT_PER_USER} uploads are pending`);
    const row = await queue.runTask(user.id, () => storeUpload(request, user.id));
    return { ...row, url: createSignedMediaUrl(context, row) };
  });
}
