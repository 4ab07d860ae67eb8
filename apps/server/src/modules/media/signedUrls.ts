import { createHmac, timingSafeEqual } from 'node:crypto';
import { SIGNED_URL_PERIOD_MS } from '@tarelka/core/media/endpoints';
import type { ServerContext } from '../../serverModule';

function computeSignature({ settings }: ServerContext, id: string, expiresAtMs: number): Buffer {
  return createHmac('sha256', settings.SECRET_KEY).update(`media:${id}:${expiresAtMs}`).digest();
}

/** The caller authorizes the reader. The URL is constant within a period, so clients can cache it. */
export function createSignedMediaUrl(context: ServerContext, id: string): string {
  const periodIndex = Math.floor(context.clock.getTime() / SIGNED_URL_PERIOD_MS);
  const expiresAtMs = (periodIndex + 2) * SIGNED_URL_PERIOD_MS;
  const signature = computeSignature(context, id, expiresAtMs).toString('hex');
  return `${context.settings.PUBLIC_URL}/media/${id}/content?expires=${expiresAtMs}&signature=${signature}`;
}

export function isSignatureValid(
  context: ServerContext,
  id: string,
  expiresAtMs: number,
  signature: string,
): boolean {
  const expected = computeSignature(context, id, expiresAtMs);
  const actual = Buffer.from(signature, 'hex');
  return (
    expiresAtMs > context.clock.getTime() &&
    actual.length === expected.length &&
    timingSafeEqual(actual, expected)
  );
}
