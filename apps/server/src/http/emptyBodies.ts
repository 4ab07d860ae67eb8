import type { FastifyInstance } from 'fastify';

/** Many clients send a JSON content type on every request, which Fastify refuses without a body. */
export function acceptEmptyBodies(server: FastifyInstance): void {
  server.addHook('onRequest', async ({ raw: { headers } }) => {
    if (!headers['transfer-encoding'] && Number(headers['content-length'] ?? 0) === 0)
      delete headers['content-type'];
  });
}
