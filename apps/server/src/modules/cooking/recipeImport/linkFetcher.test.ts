import { gzipSync } from 'node:zlib';
import { createRedirectListener, startLoopbackSite } from '@tarelka/dev-server/loopbackSite';
import { afterAll, expect, test } from 'vitest';
import { createLinkFetcher } from './linkFetcher';
import { createRecipeImportServices } from './services';

const [site, privateSite] = await Promise.all([startLoopbackSite(), startLoopbackSite()]);
const privateUrl = privateSite.addRoute('/secret', 'secret');
afterAll(() => [site, privateSite].forEach(({ close }) => close()));

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'the production fetcher refuses the loopback site as %s',
  async (host) => {
    const request = createRecipeImportServices().fetchLink(privateUrl.replace('127.0.0.1', host));
    await expect(request).rejects.toMatchObject({ code: 'link_unreachable' });
    expect(privateSite.requestedPaths).toEqual([]);
  },
);

test('a redirect from an allowlisted site to a private address is refused', async () => {
  const url = site.addRoute('/to-private', createRedirectListener(privateUrl));
  await expect(site.fetchLink(url)).rejects.toMatchObject({ code: 'link_unreachable' });
  expect(site.requestedPaths).toContain('/to-private');
  expect(privateSite.requestedPaths).toEqual([]);
});

test('a relative redirect is followed', async () => {
  const pageUrl = site.addRoute('/page', 'content');
  const { url, bytes } = await site.fetchLink(
    site.addRoute('/short', createRedirectListener('/page')),
  );
  expect([url, bytes.toString()]).toEqual([pageUrl, 'content']);
});

test.each([
  ['a redirect loop', createRedirectListener('/failure'), 'link_unreachable'],
  [
    'a redirect to another scheme',
    createRedirectListener('data:text/html,soup'),
    'link_unreachable',
  ],
  ['status 404', (_, response) => response.writeHead(404).end(), 'link_unreachable'],
  ['status 403', (_, response) => response.writeHead(403).end(), 'link_private'],
  [
    'a body that inflates past the limit',
    (_, response) =>
      response
        .writeHead(200, { 'content-encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(11 * 1024 * 1024))),
    'link_too_large',
  ],
])('%s is reported', async (_, listener, code) => {
  await expect(site.fetchLink(site.addRoute('/failure', listener))).rejects.toMatchObject({ code });
});

test('a body that never ends times out', async () => {
  const fetchLink = createLinkFetcher({ allowedPrivateOrigins: [site.origin], timeoutMs: 100 });
  const url = site.addRoute('/endless', (_, response) => response.write('<html>'));
  await expect(fetchLink(url)).rejects.toMatchObject({ code: 'link_unreachable' });
});
