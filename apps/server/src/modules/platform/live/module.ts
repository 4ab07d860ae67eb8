import type { WebSocket } from '@fastify/websocket';
import { CONNECTED_TOPIC, LIVE_PATH, liveHandshakeSchema } from '@tarelka/core/platform/api/live';
import { SESSIONS_TOPIC } from '@tarelka/core/platform/sessions/endpoints';
import type { ServerModule } from '../../../serverModule';
import { startListener } from './listener';
import { POLICY_VIOLATION_CLOSE_CODE, Subscriptions } from './Subscriptions';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 45_000;

/** Keeps proxies from closing the socket, and terminates it when a ping gets no answer. */
function startHeartbeat(socket: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) return socket.terminate();
    isPongPending = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isPongPending = false));
  socket.on('close', () => clearInterval(timer));
}

export const liveModule: ServerModule = {
  async registerRoutes(server, context) {
    const subscriptions = new Subscriptions(context);

    async function handleHandshake(socket: WebSocket, message: string): Promise<void> {
      const { token } = liveHandshakeSchema.parse(JSON.parse(message));
      await subscriptions.subscribeSocket(socket, token);
    }

    const stopListener = await startListener(context.settings.DATABASE_URL, {
      onNotification({ userIds, event, delayMs }) {
        if (delayMs) setTimeout(() => subscriptions.sendEvent(userIds, event), delayMs).unref();
        else subscriptions.sendEvent(userIds, event);
        if (event.topic === SESSIONS_TOPIC) void subscriptions.closeRevokedSockets(userIds);
      },
      onConnected() {
        const userIds = subscriptions.listUserIds();
        subscriptions.sendEvent(userIds, { topic: CONNECTED_TOPIC });
        void subscriptions.closeRevokedSockets(userIds);
      },
    });
    server.addHook('onClose', stopListener);

    server.get(LIVE_PATH, { websocket: true, config: { access: 'public' } }, (socket) => {
      const refuseSocket = (): void => socket.close(POLICY_VIOLATION_CLOSE_CODE);
      const handshakeTimer = setTimeout(refuseSocket, HANDSHAKE_TIMEOUT_MS).unref();
      startHeartbeat(socket);
      socket.once('message', (data: Buffer) => {
        clearTimeout(handshakeTimer);
        handleHandshake(socket, data.toString()).catch(refuseSocket);
      });
    });
  },
};
