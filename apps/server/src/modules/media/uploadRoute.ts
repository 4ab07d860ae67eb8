import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { ApiError } from '@tarelka/core/api/errors';
import { HOUR_MS } from '@tarelka/core/common/clock';
import { uploadMediaEndpoint } from '@tarelka/core/media/endpoints';
import { MAX_MEDIA_BYTES } from '@tarelka/core/media/limits';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { registerEndpoint } from '../../http/registerEndpoint';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { validateFile } from './contentValidation';
import { createStorageError, saveMedia } from './service';
import { createSignedMediaUrl } from './signedUrls';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'mediaUploads', maxCount: 300, windowMs: HOUR_MS };

const fieldsSchema = z.object({ id: z.object({ value: z.uuid() }).optional() });

/** Streams the file part to a temporary file, which the plugin deletes after the response. */
async function receiveUpload(request: FastifyRequest): Promise<{ id: string; filePath: string }> {
  const { files, values } = await request.saveRequestFiles().catch((error: FastifyError) => {
    if ('syscall' in error) throw createStorageError(request.server.context, error);
    throw error.statusCode === 413 ? error : new ApiError(400, 'invalid_request', error.message);
  });
  const fields = fieldsSchema.safeParse(values);
  if (!files[0] || !fields.success)
    throw new ApiError(
      400,
      'invalid_request',
      'expected one file part and an optional UUID in field "id"',
    );
  return { id: fields.data.id?.value ?? randomUUID(), filePath: files[0].filepath };
}

/** A plugin of its own, so that no other route accepts multipart bodies. */
export async function registerUploadRoute(server: FastifyInstance): Promise<void> {
  const { context } = server;
  await server.register(multipart, {
    limits: { files: 1, fields: 10, fieldSize: 1024, fileSize: MAX_MEDIA_BYTES.video },
  });
  registerEndpoint(server, uploadMediaEndpoint, async ({ user, request }) => {
    await enforceRateLimit(context.database, UPLOAD_RATE_LIMIT, user.id, context.clock.getTime());
    const { id, filePath } = await receiveUpload(request);
    const row = await saveMedia(context, user.id, id, await validateFile(filePath));
    return { ...row, url: createSignedMediaUrl(context, row.id) };
  });
}
