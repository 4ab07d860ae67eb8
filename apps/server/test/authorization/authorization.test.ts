import { setBlockEndpoint } from '@tarelka/core/community/feed/memberEndpoints';
import { buildEndpointPath } from '@tarelka/core/platform/api/endpoint';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';
import { ROLES } from './expectations';

const rows = Object.values(import.meta.glob('./rows/*.ts', { eager: true, import: 'rows' })).flat();
const server = await startTestServer();
afterAll(() => server.close());

async function createUsers() {
  const entries = ROLES.slice(1).map(async (name) => [
    name,
    await server.createUser({
      name,
      termsAccepted: true,
      aiConsent: true,
      profile: null,
      role: name === 'moderator' ? 'moderator' : 'user',
    }),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

test('every route has a row in rows/', () => {
  const coveredRoutes = new Set(rows.map(({ route }) => route));
  const routes = server.routes.map(({ method, url }) => `${method} ${url}`);
  expect(routes.filter((route) => !coveredRoutes.has(route))).toEqual([]);
  expect([...coveredRoutes].filter((route) => !routes.includes(route))).toEqual([]);
});

test.each(rows)(
  '$route answers each role as expected and reveals no other email',
  async ({ route, expected, prepareRequest }) => {
    const [method, path] = route.split(' ');
    const users = await createUsers();
    const request = (await prepareRequest?.({ ...users, server })) ?? {};
    await users.owner.callEndpoint(setBlockEndpoint, {
      params: users.blocked,
      body: { isBlocked: true },
    });
    const statuses = {};
    for (const role of ROLES) {
      const caller = users[role];
      const { params, query, body } =
        typeof request === 'function' ? await request(caller ?? users.nonMember) : request;
      const response = await server.fastify.inject({
        method,
        url: buildEndpointPath({ path }, params),
        query,
        body,
        headers: caller ? { authorization: `Bearer ${caller.token}` } : {},
      });
      statuses[role] = response.statusCode;
      for (const user of Object.values(users))
        if (user !== caller) expect(response.body, role).not.toContain(user.email);
    }
    expect(statuses).toEqual(expected);
  },
);
