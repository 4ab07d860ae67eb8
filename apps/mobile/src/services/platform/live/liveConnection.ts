import { LIVE_PATH, type LiveEvent } from '@tarelka/core/platform/api/live';
import { computeBackoffMs } from '../jobs/backoff';

export type LiveListener = (event: LiveEvent) => void;

/** Keeps an authenticated WebSocket open, reconnecting with backoff. Returns its close function. */
export function openLiveConnection(
  apiUrl: string,
  token: string,
  onEvent: LiveListener,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (message) => {
      failureCount = 0;
      onEvent(JSON.parse(String(message.data)) as LiveEvent);
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(connectSocket, computeBackoffMs(++failureCount));
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
