import type { WebSocket } from '@fastify/websocket';
import { CONNECTED_TOPIC, type LiveEvent } from '@tarelka/core/platform/api/live';
import type { ServerContext } from '../../../serverModule';
import { findSessionUser, selectRevokedHashes } from '../sessions/sessionRepository';

export const POLICY_VIOLATION_CLOSE_CODE = 1008;
const MAX_SOCKETS_PER_USER = 50;

/** The authenticated sockets of this process. */
export class Subscriptions {
  /** The token hash of each socket, by user id. */
  private readonly socketsByUserId = new Map<string, Map<WebSocket, string>>();
  private revocationCount = 0;

  constructor(private readonly context: ServerContext) {}

  listUserIds(): string[] {
    return [...this.socketsByUserId.keys()];
  }

  sendEvent(userIds: readonly string[], event: LiveEvent): void {
    for (const [socket] of this.listSockets(userIds)) socket.send(JSON.stringify(event));
  }

  async subscribeSocket(socket: WebSocket, token: string): Promise<void> {
    const { database, clock, metrics } = this.context;
    const { revocationCount } = this;
    const user = await findSessionUser(database, token, clock.getTime());
    const sockets = this.socketsByUserId.get(user?.id ?? '') ?? new Map<WebSocket, string>();
    if (!user || socket.readyState !== socket.OPEN || sockets.size >= MAX_SOCKETS_PER_USER)
      return socket.close(POLICY_VIOLATION_CLOSE_CODE);
    this.socketsByUserId.set(user.id, sockets.set(socket, user.tokenHash));
    metrics.liveSocketCount.inc();
    socket.on('close', () => {
      metrics.liveSocketCount.dec();
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUserId.delete(user.id);
    });
    socket.send(JSON.stringify({ topic: CONNECTED_TOPIC }));
    // A revocation during the session query did not see this socket.
    if (this.revocationCount !== revocationCount) await this.closeRevokedSockets([user.id]);
  }

  /** A database failure closes every socket of `userIds`; their clients reconnect. */
  async closeRevokedSockets(userIds: readonly string[]): Promise<void> {
    this.revocationCount += 1;
    const sockets = this.listSockets(userIds);
    if (sockets.length === 0) return;
    const hashes = sockets.map(([, hash]) => hash);
    const revokedHashes = new Set(
      await selectRevokedHashes(this.context.database, [hashes]).then(
        (rows) => rows.map(({ hash }) => hash),
        () => hashes,
      ),
    );
    for (const [socket, hash] of sockets)
      if (revokedHashes.has(hash)) socket.close(POLICY_VIOLATION_CLOSE_CODE);
  }

  private listSockets(userIds: readonly string[]): [WebSocket, string][] {
    return userIds.flatMap((userId) => [...(this.socketsByUserId.get(userId) ?? [])]);
  }
}
