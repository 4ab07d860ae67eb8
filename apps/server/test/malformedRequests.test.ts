import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { randomUUID } from 'node:crypto';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { pushEndpoint } from '@tarelka/core/platform/sync/protocol';
import {
  createNextTimestamp,
  MIN_TIMESTAMP,
  NODE_ID_LENGTH,
} from '@tarelka/core/platform/sync/timestamp';
import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import { loadSampleRecords } from '@tarelka/dev-server/loadSampleRecords';
import { seedDatabase } from '@tarelka/dev-server/seed/seedDatabase';
import { startTestServer } from '@tarelka/dev-server/testServer';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { createRequestArbitrary } from './requestArbitraries';

const SAMPLING = { seed: 20_270_107, numRuns: 30 };
const RAW_BODIES = [
  ['application/json', '{"unterminated'],
  ['application/json', '['.repeat(200_000) + ']'.repeat(200_000)],
  ['application/json', '{"__proto__": {"role": "moderator"}}'],
  ['application/json', JSON.stringify('x'.repeat(9_000_000))],
  ['text/plain', '\0'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  ],
];

// Generated text can look like a link, so the server gets no real fetcher.
const server = await startTestServer({
  overrides: {
    fetchLink: () => Promise.reject(new ApiError(422, 'link_unreachable', 'fetching is disabled')),
  },
});
await seedDatabase(server.fastify);
const sampleRecords = await loadSampleRecords();
afterAll(() => server.close());

/** One existing id from each table whose name starts like a segment of `url`, and an unknown id. */
async function listKnownIds(url) {
  const client = server.context.database.$client;
  const { rows: tables } =
    await client.query(`select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'id' and data_type = 'uuid' order by 1`);
  const relatedTables = tables.filter(({ name }) =>
    name.split('_').some((word) => url.includes(word.slice(0, -1))),
  );
  const results = await Promise.all(
    relatedTables.map(({ name }) => client.query(`select id from "${name}" limit 1`)),
  );
  return [...results.flatMap(({ rows }) => rows.map(({ id }) => id)), randomUUID()];
}

function createPartArbitrary(schema, knownIds) {
  return createRequestArbitrary(
    schema instanceof z.ZodType
      ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
      : { type: 'object' },
    knownIds,
  );
}

function encodeValue(value) {
  return encodeURIComponent(
    (typeof value === 'string' ? value : String(JSON.stringify(value)))
      .slice(0, 4000)
      .toWellFormed(),
  );
}

function buildUrl(route, { params, query }) {
  const queryText = Object.entries(query?.constructor === String ? {} : (query ?? {}))
    .slice(0, 50)
    .map((pair) => pair.map(encodeValue).join('='));
  return `${route.url.replace(/:(\w+)|\*/g, (_match, name) => encodeValue(params?.[name] ?? params))}?${queryText.join('&')}`;
}

test.each(server.routes)(
  '$method $url answers malformed input without a server error',
  async (route) => {
    const { token } = await server.createUser({
      role: 'moderator',
      name: 'Sam',
      termsAccepted: true,
      aiConsent: true,
      premiumUntil: new Date('2100-01-01'),
    });
    const knownIds = await listKnownIds(route.url);
    const arbitrary = fc.record({
      params: createPartArbitrary(route.schema?.params, knownIds),
      query: createPartArbitrary(route.schema?.querystring, knownIds),
      body: createPartArbitrary(route.schema?.body, knownIds),
    });
    for (const [index, request] of fc
      .sample(arbitrary, { ...SAMPLING, numRuns: SAMPLING.numRuns + RAW_BODIES.length })
      .entries()) {
      const [contentType, payload] = RAW_BODIES[index] ?? [
        'application/json',
        JSON.stringify(request.body),
      ];
      const url = buildUrl(route, request);
      const response = await server.fastify.inject({
        method: route.method,
        url,
        headers: { authorization: `Bearer ${token}`, 'content-type': contentType },
        payload: route.method === 'GET' ? undefined : payload,
      });
      expect(response.statusCode, `${url.slice(0, 200)} ${payload.slice(0, 400)}`).not.toBe(500);
    }
  },
);

test.each(syncRegistry.tableNames)(
  'a malformed field of %s is rejected without blocking a valid record',
  async (table) => {
    const user = await server.createUser();
    const { scopes, fieldNames, storedSchema } = syncRegistry.tables[table];
    const scopeId = scopes[0] === 'user' ? user.id : (await user.getSessionUser()).householdId;
    const timestamp = createNextTimestamp(MIN_TIMESTAMP, getTestTime(), 'a'.repeat(NODE_ID_LENGTH));
    const patches = fieldNames.flatMap((field) =>
      fc
        .sample(createPartArbitrary(storedSchema.shape[field], [user.id]), SAMPLING)
        .map((value) => ({ [field]: value })),
    );
    const changes = [{}, { deleted: '\0' }, ...patches.slice(0, 490)].map((patch) => ({
      table,
      scopeId,
      id: randomUUID(),
      values: { ...sampleRecords[table], deleted: false, ...patch },
      timestamps: Object.fromEntries(fieldNames.map((field) => [field, timestamp])),
    }));
    const { results } = await user.callEndpoint(pushEndpoint, { body: { changes } });
    expect(results.slice(0, 2).map(({ status }) => status)).toEqual(['accepted', 'rejected']);
  },
);

test('a JSON content type without a body is read as no body', async () => {
  const { token } = await server.createUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  expect((await fetch(`${server.url}/posts`, { method: 'POST', headers })).status).toBe(400);
  expect((await fetch(`${server.url}/me`, { method: 'DELETE', headers })).status).toBe(200);
});
