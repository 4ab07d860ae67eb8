import { z } from 'zod';

export const LIVE_PATH = '/live';

/** First message of a client; browsers cannot set headers on a WebSocket handshake. */
export const liveHandshakeSchema = z.object({ token: z.string().max(200) });

/** Tells a client that `topic` changed, optionally for one `id`; the client then fetches it. */
export interface LiveEvent {
  topic: string;
  id?: string;
  /** Saves that request. The publisher checks that each recipient may read it. */
  data?: unknown;
}

/** Sent after each handshake; clients then refetch whatever they missed. */
export const CONNECTED_TOPIC = 'connected';
export const SYNC_TOPIC = 'sync';
/** A field of `GET /me` changed. */
export const ACCOUNT_TOPIC = 'account';
