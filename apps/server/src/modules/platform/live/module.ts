import type { WebSocket } from '@fastify/websocket';
import {
  CONNECTED_TOPIC,
  LIVE_PATH,
  liveHandshakeSchema,
  type LiveEvent,
} from '@tarelka/core/platform/api/live';
import type { ServerModule } from '../../../serverModule';
import { findSessionUser } from '../sessions/sessionRepository';
import { startListener } from './listener';

const HANDSHAKE_TIMEOUT_MS = 10_000;
/** Each heartbeat pings the socket and closes it if its session was revoked. */
const HEARTBEAT_INTERVAL_MS = 45_000;
const MAX_SOCKETS_PER_USER = 50;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

export const liveModule: ServerModule = {
  async registerRoutes(server, context) {
    const socketsByUserId = new Map<string, Set<WebSocket>>();

    function sendEvent(userIds: Iterable<string>, event: LiveEvent): void {
      const message = JSON.stringify(event);
      for (const userId of userIds)
        socketsByUserId.get(userId)?.forEach((socket) => socket.send(message));
    }

    async function authenticateSocket(socket: WebSocket, message: string): Promise<string | null> {
      try {
        const user = await findSessionUser(
          context.database,
          liveHandshakeSchema.parse(JSON.parse(message)).token,
        );
        if (user && socket.readyState === socket.OPEN) return user.id;
      } catch {
        // A malformed handshake or a database failure closes the socket; the client reconnects.
      }
      socket.close(POLICY_VIOLATION_CLOSE_CODE);
      return null;
    }

    async function subscribeSocket(socket: WebSocket, handshake: string): Promise<void> {
      const userId = await authenticateSocket(socket, handshake);
      if (!userId) return;
      const sockets = socketsByUserId.get(userId) ?? new Set();
      if (sockets.size >= MAX_SOCKETS_PER_USER) return socket.close(POLICY_VIOLATION_CLOSE_CODE);
      socketsByUserId.set(userId, sockets.add(socket));
      const heartbeatTimer = setInterval(() => {
        socket.ping();
        void authenticateSocket(socket, handshake);
      }, HEARTBEAT_INTERVAL_MS);
      socket.on('close', () => {
        clearInterval(heartbeatTimer);
        sockets.delete(socket);
        if (sockets.size === 0) socketsByUserId.delete(userId);
      });
      socket.send(JSON.stringify({ topic: CONNECTED_TOPIC }));
    }

    const stopListener = await startListener(context.settings.DATABASE_URL, {
      onNotification: ({ userIds, event }) => sendEvent(userIds, event),
      onConnected: () => sendEvent(socketsByUserId.keys(), { topic: CONNECTED_TOPIC }),
    });
    server.addHook('onClose', stopListener);

    server.get(LIVE_PATH, { websocket: true, config: { access: 'public' } }, (socket) => {
      const handshakeTimer = setTimeout(
        () => socket.close(POLICY_VIOLATION_CLOSE_CODE),
        HANDSHAKE_TIMEOUT_MS,
      ).unref();
      socket.once('message', (data: Buffer) => {
        clearTimeout(handshakeTimer);
        void subscribeSocket(socket, data.toString());
      });
    });
  },
};
