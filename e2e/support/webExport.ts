import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

export interface WebExportServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the web export of the Expo project in `projectDirectory` as a single-page app. */
export async function serveWebExport(projectDirectory = 'dev/mobile'): Promise<WebExportServer> {
  const root = path.resolve(import.meta.dirname, '../..', projectDirectory, 'dist');
  if (!existsSync(path.join(root, 'index.html')))
    throw new Error(`${root} has no web export; run "npm run export:web"`);
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root, maxAge: '1h' });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
