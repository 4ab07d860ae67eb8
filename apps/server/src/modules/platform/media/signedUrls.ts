import { createHmac, timingSafeEqual } from 'node:crypto';
import { SIGNED_URL_PERIOD_MS } from '@tarelka/core/platform/media/endpoints';
import type { ServerContext } from '../../../serverModule';
import type { MediaRow } from './tables';

export type SignableFile = Pick<MediaRow, 'id' | 'urlVersion'>;

function computeSignature(
  { settings }: ServerContext,
  { id, urlVersion }: SignableFile,
  expiresAtMs: number,
): Buffer {
  return createHmac('sha256', settings.SECRET_KEY)
    .update(`media:${id}:${urlVersion}:${expiresAtMs}`)
    .digest();
}

/** The caller authorizes the reader. The URL is constant within a period, so clients can cache it. */
export function createSignedMediaUrl(context: ServerContext, file: SignableFile): string {
  const periodIndex = Math.floor(context.clock.getTime() / SIGNED_URL_PERIOD_MS);
  const expiresAtMs = (periodIndex + 2) * SIGNED_URL_PERIOD_MS;
  const signature = computeSignature(context, file, expiresAtMs).toString('hex');
  const query = `expires=${expiresAtMs}&version=${file.urlVersion}&signature=${signature}`;
  return `${context.settings.PUBLIC_URL}/media/${file.id}/content?${query}`;
}

export function isSignatureValid(
  context: ServerContext,
  file: SignableFile,
  expiresAtMs: number,
  signature: string,
): boolean {
  const expected = computeSignature(context, file, expiresAtMs);
  const actual = Buffer.from(signature, 'hex');
  return (
    expiresAtMs > context.clock.getTime() &&
    actual.length === expected.length &&
    timingSafeEqual(actual, expected)
  );
}
