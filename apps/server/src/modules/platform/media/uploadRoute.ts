import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import { uploadMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { MAX_MEDIA_BYTES } from '@tarelka/core/platform/media/limits';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { validateFile } from './contentValidation';
import { createStorageError, saveMedia } from './service';
import { createSignedMediaUrl } from './signedUrls';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'mediaUploads', maxCount: 300, windowMs: HOUR_MS };

const mediaIdSchema = z.uuid().default(randomUUID);

/**
 * Streams the file part to `filePath` and returns the media id. The plugin's `saveRequestFiles` is
 * not used because it logs each malformed request as a server error.
 */
async function receiveUpload(request: FastifyRequest, filePath: string): Promise<string> {
  let idField: unknown;
  let hasFile = false;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        await pipeline(part.file, createWriteStream(filePath));
        hasFile = true;
      } else if (part.fieldname === 'id') idField = part.value;
    }
  } catch (error) {
    const { statusCode, syscall, message } = error as FastifyError & NodeJS.ErrnoException;
    if (syscall) throw createStorageError(request.server.context, error);
    throw statusCode === 413 ? error : new ApiError(400, 'invalid_request', message);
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

/** A plugin of its own, so that no other route accepts multipart bodies. */
export async function registerUploadRoute(server: FastifyInstance): Promise<void> {
  const { context } = server;
  await server.register(multipart, {
    limits: { files: 1, fields: 10, fieldSize: 1024, fileSize: MAX_MEDIA_BYTES.video },
  });
  registerEndpoint(server, uploadMediaEndpoint, async ({ user, request }) => {
    await enforceRateLimit(context.database, UPLOAD_RATE_LIMIT, user.id, context.clock.getTime());
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tarelka-upload-')).catch(
      (error: unknown) => {
        throw createStorageError(context, error);
      },
    );
    try {
      const filePath = path.join(temporaryDirectory, 'file');
      const id = await receiveUpload(request, filePath);
      const row = await saveMedia(context, user.id, id, await validateFile(filePath));
      return { ...row, url: createSignedMediaUrl(context, row) };
    } finally {
      await rm(temporaryDirectory, { recursive: true, force: true, maxRetries: 2 });
    }
  });
}
