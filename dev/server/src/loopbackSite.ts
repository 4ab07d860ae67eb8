import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  createLinkFetcher,
  type LinkFetcher,
} from '@tarelka/server/modules/cooking/recipeImport/linkFetcher';

/** A website on loopback for recipe import tests. */
export interface LoopbackSite {
  origin: string;
  requestedPaths: string[];
  /**
   * The real fetcher with this site allowlisted. It requests `https://host/path` from the site as
   * `/host/path`, so that no test reaches another host.
   */
  fetchLink: LinkFetcher;
  /** Serves HTML, or runs a listener, at `path`. Returns its URL. */
  addRoute(path: string, content: string | RequestListener): string;
  close(): void;
}

export function createRedirectListener(location: string): RequestListener {
  return (_, response) => response.writeHead(302, { location }).end();
}

export function createFileListener(contentType: string, bytes: Uint8Array): RequestListener {
  return (_, response) => response.writeHead(200, { 'content-type': contentType }).end(bytes);
}

export async function startLoopbackSite(): Promise<LoopbackSite> {
  const listeners = new Map<string, RequestListener>();
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    const [path = ''] = request.url?.split('?') ?? [];
    requestedPaths.push(path);
    const listener = listeners.get(path);
    if (listener) listener(request, response);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const fetchFromSite = createLinkFetcher({ allowedPrivateOrigins: [origin] });

  return {
    origin,
    requestedPaths,
    async fetchLink(url, signal) {
      if (new URL(url).hostname === '127.0.0.1') return fetchFromSite(url, signal);
      const response = await fetchFromSite(url.replace(/^https?:\//, origin), signal);
      return { ...response, url: response.url.replace(origin, 'https:/') };
    },
    addRoute(path, content) {
      const isHtml = typeof content === 'string';
      listeners.set(path, isHtml ? createFileListener('text/html', Buffer.from(content)) : content);
      return origin + path;
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
