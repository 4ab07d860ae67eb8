import { z } from 'zod';

export const LIVE_PATH = '/live';

/** First message of a client; browsers cannot set headers on a WebSocket handshake. */
export const liveHandshakeSchema = z.object({ token: z.string().max(200) });

/**
 * Tells a client that `topic` changed, optionally for one `id`. Events carry no content: the
 * client fetches it over HTTP, where access is checked.
 */
export interface LiveEvent {
  topic: string;
  id?: string;
}

/** Sent after each handshake; clients then refetch whatever they missed. */
export const CONNECTED_TOPIC = 'connected';
export const SYNC_TOPIC = 'sync';
/** A field of `GET /me` changed. */
export const ACCOUNT_TOPIC = 'account';
