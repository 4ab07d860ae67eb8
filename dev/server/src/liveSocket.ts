import { once } from 'node:events';
import { LIVE_PATH } from '@tarelka/core/platform/api/live';
import WebSocket from 'ws';

/** Resolves once the server has accepted `token`. */
export async function openLiveSocket(serverUrl: string, token: string): Promise<WebSocket> {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await once(socket, 'message');
  return socket;
}
