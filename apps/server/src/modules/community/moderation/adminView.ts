import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { resolveServerPath } from '../../../paths';

const PUBLIC_CONFIG = { access: 'public' } as const;
const assetParamsSchema = z.object({ fileName: z.string().regex(/^\w[\w.-]{0,99}$/) });

/** Serves the build of `apps/admin`. The files are public; the endpoints they call are not. */
export async function registerAdminView(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, { root: resolveServerPath('../admin/dist'), serve: false });
  for (const path of ['/admin', '/admin/']) {
    server.get(path, { config: PUBLIC_CONFIG, schema: { hide: true } }, (_request, reply) =>
      reply.sendFile('index.html'),
    );
  }
  server.get<{ Params: z.infer<typeof assetParamsSchema> }>(
    '/admin/assets/:fileName',
    { config: PUBLIC_CONFIG, schema: { hide: true, params: assetParamsSchema } },
    (request, reply) =>
      reply.sendFile(`assets/${request.params.fileName}`, { maxAge: '1y', immutable: true }),
  );
}
