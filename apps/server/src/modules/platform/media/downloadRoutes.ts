import { idParamsSchema } from '@tarelka/core/platform/api/endpoint';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { canReadMedia } from './access';
import type { ByteRange } from './MediaStore';
import { createNotFoundError, findMedia, openMediaStream } from './service';
import { createSignedMediaUrl, isSignatureValid } from './signedUrls';

const contentRouteOptions = {
  config: { access: 'public' },
  schema: {
    summary: 'Download a file by its signed URL',
    params: idParamsSchema,
    querystring: z.object({
      expires: z.coerce.number().default(0),
      version: z.coerce.number().default(0),
      signature: z.string().default(''),
    }),
  },
} as const;

/** Parses a single byte range; any other Range header is ignored. */
function parseRangeHeader(header: string | undefined, byteCount: number): ByteRange | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  const lastIndex = byteCount - 1;
  if (first) return { start: Number(first), end: Math.min(lastIndex, Number(last || lastIndex)) };
  return last ? { start: Math.max(0, byteCount - Number(last)), end: lastIndex } : undefined;
}

export function registerDownloadRoutes(server: FastifyInstance): void {
  const { context } = server;

  registerEndpoint(server, getMediaEndpoint, async ({ user, params }) => {
    const row = await findMedia(context, params.id);
    if (!row || !(await canReadMedia(context.database, context, user, row)))
      throw createNotFoundError(params.id);
    return { ...row, url: createSignedMediaUrl(context, row) };
  });

  server
    .withTypeProvider<ZodTypeProvider>()
    .get('/media/:id/content', contentRouteOptions, async (request, reply) => {
      const { id } = request.params;
      const { expires, version, signature } = request.query;
      if (!isSignatureValid(context, { id, urlVersion: version }, expires, signature))
        throw new ApiError(403, 'forbidden', 'URL signature is invalid or expired');
      const row = await findMedia(context, id);
      if (row?.urlVersion !== version) throw createNotFoundError(id);

      const range = parseRangeHeader(request.headers.range, row.byteCount);
      if (range && range.start > range.end) {
        reply.header('content-range', `bytes */${row.byteCount}`);
        throw new ApiError(
          416,
          'invalid_request',
          `Range is outside the file's ${row.byteCount} bytes`,
        );
      }
      const stream = await openMediaStream(context, row, range);
      if (range)
        reply
          .status(206)
          .header('content-range', `bytes ${range.start}-${range.end}/${row.byteCount}`);
      return reply
        .headers({
          'content-type': row.mimeType,
          'content-length': range ? range.end - range.start + 1 : row.byteCount,
          'content-disposition': row.kind === 'pdf' ? 'attachment' : 'inline',
          'accept-ranges': 'bytes',
          'cache-control': `private, max-age=${Math.floor((expires - context.clock.getTime()) / SECOND_MS)}`,
        })
        .send(stream);
    });
}
