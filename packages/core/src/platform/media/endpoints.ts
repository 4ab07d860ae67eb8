import { z } from 'zod';
import { defineEndpoint, idParamsSchema } from '../api/endpoint';
import { HOUR_MS } from '../common/clock';
import { MEDIA_KINDS } from './limits';

/** A signed URL stays valid for between one and two of these periods. */
export const SIGNED_URL_PERIOD_MS = HOUR_MS / 4;

const mediaSchema = z.object({
  id: z.uuid(),
  kind: z.enum(MEDIA_KINDS),
  mimeType: z.string(),
  byteCount: z.int(),
  /** Short-lived and signed, so it needs no token. */
  url: z.string(),
});

export const uploadMediaEndpoint = defineEndpoint({
  method: 'POST',
  path: '/media',
  summary:
    'Upload an image, PDF or video as the multipart field "file", with an optional UUID "id"',
  access: 'user',
  response: mediaSchema,
});

export const getMediaEndpoint = defineEndpoint({
  method: 'GET',
  path: '/media/:id',
  summary: 'Get a signed URL of a file that the user may read',
  access: 'user',
  params: idParamsSchema,
  response: mediaSchema,
});
