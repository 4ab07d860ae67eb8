import pg from 'pg';
import { LIVE_CHANNEL, type LiveNotification } from './publisher';

const RECONNECT_DELAY_MS = 1000;

interface ListenerCallbacks {
  onNotification(notification: LiveNotification): void;
  /** Notifications sent before this call may have been missed. */
  onConnected(): void;
}

/** Keeps one LISTEN connection open, reconnecting after a failure. Returns its stop function. */
export async function startListener(
  databaseUrl: string,
  callbacks: ListenerCallbacks,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function scheduleReconnect(): void {
    if (isStopped || reconnectTimer) return;
    void client.end();
    reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
  }

  async function connectClient(): Promise<void> {
    reconnectTimer = undefined;
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      if (payload) callbacks.onNotification(JSON.parse(payload) as LiveNotification);
    });
    try {
      await client.connect();
      await client.query(`listen ${LIVE_CHANNEL}`);
      callbacks.onConnected();
    } catch {
      scheduleReconnect();
    }
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
