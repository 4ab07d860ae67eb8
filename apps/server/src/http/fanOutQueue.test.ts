import fastify from 'fastify';
import { expect, test } from 'vitest';
import { registerFanOutQueue } from './fanOutQueue';

test('another request overtakes queued fan-out requests, which all complete', async () => {
  const server = fastify();
  const handledPaths = [];
  const handleRequest = async ({ url }) => handledPaths.push(url);
  registerFanOutQueue(server);
  server.get('/changes', { config: { isFanOut: true } }, handleRequest);
  server.get('/push', handleRequest);
  const responses = await Promise.all(
    [...Array(20).fill('/changes'), '/push'].map((url) => server.inject(url)),
  );
  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(21).fill(200));
  expect(handledPaths.indexOf('/push')).toBeLessThanOrEqual(2);
});
