import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import type { AxiosResponse } from 'axios';
import { useAgent } from 'request-filtering-agent';
import { createImportError } from './importErrors';
import { parseWebUrl } from './webUrl';

const MAX_RESPONSE_BYTES = 10 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 8;
const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const ACCESS_DENIED_STATUSES = [401, 402, 403, 429, 451];
const REQUEST_HEADERS = {
  'User-Agent': 'Mozilla/5.0 (compatible; Tarelka/1.0; recipe import)',
  Accept: 'text/html,application/xhtml+xml,application/json,image/jpeg,*/*;q=0.8',
  'Accept-Language': 'en,ru;q=0.9',
};

export interface FetchedLink {
  /** The URL after redirects. */
  url: string;
  contentType: string;
  bytes: Uint8Array;
}

export type LinkFetcher = (url: string, signal?: AbortSignal) => Promise<FetchedLink>;

interface LinkFetcherOptions {
  /** Origins that may resolve to a private address. */
  allowedPrivateOrigins: readonly string[];
  /** Covers all redirects and the response body. */
  timeoutMs?: number;
}

async function sendRequest(
  url: URL,
  allowPrivateIPAddress: boolean,
  signal: AbortSignal,
): Promise<AxiosResponse<Buffer>> {
  const { default: axios } = await import('axios');
  // The agent checks the address that the socket connects to, so DNS rebinding cannot bypass it.
  const agent = useAgent(url.href, { allowPrivateIPAddress });
  try {
    return await axios.get<Buffer>(url.href, {
      httpAgent: agent,
      httpsAgent: agent,
      proxy: false,
      headers: REQUEST_HEADERS,
      responseType: 'arraybuffer',
      maxContentLength: MAX_RESPONSE_BYTES,
      maxRedirects: 0,
      validateStatus: null,
      signal,
    });
  } catch (error) {
    // One message for every cause, so that a caller cannot probe the server's network.
    throw String(error).includes('maxContentLength')
      ? createImportError('link_too_large', `response exceeds ${MAX_RESPONSE_BYTES} bytes`)
      : createImportError(
          'link_unreachable',
          'host is private, unknown or did not respond in time',
        );
  }
}

export function createLinkFetcher({
  allowedPrivateOrigins,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: LinkFetcherOptions): LinkFetcher {
  return async (initialUrl, signal = AbortSignal.timeout(timeoutMs)) => {
    let url = parseWebUrl(initialUrl);
    for (let redirectCount = 0; url && redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const isAllowlisted = allowedPrivateOrigins.includes(url.origin);
      const { status, headers, data } = await sendRequest(url, isAllowlisted, signal);
      if (status < 300) {
        return { url: url.href, contentType: String(headers['content-type'] ?? ''), bytes: data };
      }
      if (status >= 400 || typeof headers.location !== 'string') {
        const code = ACCESS_DENIED_STATUSES.includes(status) ? 'link_private' : 'link_unreachable';
        throw createImportError(code, `site responded with status ${status}`);
      }
      url = parseWebUrl(Buffer.from(headers.location, 'latin1').toString(), url.href);
    }
    throw createImportError(
      'link_unreachable',
      `url is not HTTP or HTTPS, or redirects more than ${MAX_REDIRECT_COUNT} times`,
    );
  };
}
