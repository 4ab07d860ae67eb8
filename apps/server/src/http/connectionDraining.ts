import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** On close, ends each connection after its response, and all of them after `DRAIN_TIMEOUT_MS`. */
export function registerConnectionDraining(server: FastifyInstance): void {
  server.addHook('preClose', async () => {
    if (!server.server.listening) return;
    const idleTimer = setInterval(
      () => server.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    const drainTimer = setTimeout(() => {
      server.server.closeAllConnections();
      for (const socket of server.websocketServer.clients) socket.terminate();
    }, DRAIN_TIMEOUT_MS);
    server.server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    });
  });
}
