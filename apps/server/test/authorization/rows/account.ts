import { randomUUID } from 'node:crypto';
import { requestCodeEndpoint } from '@tarelka/core/account/auth/endpoints';
import { listSessionsEndpoint } from '@tarelka/core/platform/sessions/endpoints';
import {
  expectForEveryone,
  OWNER_ONLY,
  PUBLIC,
  SIGNED_IN,
  type AuthorizationRow,
} from '../expectations';

const createEmail = () => `${randomUUID()}@tarelka.test`;

export const rows: AuthorizationRow[] = [
  { route: 'GET /healthz', expected: PUBLIC },
  { route: 'GET /openapi.json', expected: PUBLIC },
  // Without a WebSocket upgrade the route serves nothing; the socket authenticates by message.
  { route: 'GET /live', expected: expectForEveryone(404) },
  {
    route: 'POST /auth/request-code',
    expected: PUBLIC,
    prepareRequest: () => () => ({ body: { email: createEmail() } }),
  },
  {
    route: 'POST /auth/verify-code',
    expected: PUBLIC,
    prepareRequest:
      ({ server }) =>
      async (caller) => {
        const email = createEmail();
        await caller.callEndpoint(requestCodeEndpoint, { body: { email } });
        return { body: { email, code: server.inbox.getLatestCode(email) } };
      },
  },
  {
    route: 'POST /auth/sign-out',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { sessions: 'current' } }),
  },
  { route: 'GET /auth/sessions', expected: SIGNED_IN },
  {
    route: 'DELETE /auth/sessions/:id',
    expected: OWNER_ONLY,
    prepareRequest: async ({ owner }) => ({
      params: (await owner.callEndpoint(listSessionsEndpoint, {})).items[0],
    }),
  },
  { route: 'GET /me', expected: SIGNED_IN },
  { route: 'PATCH /me', expected: SIGNED_IN, prepareRequest: () => ({ body: { name: 'Sam' } }) },
  {
    route: 'POST /sync/push',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { changes: [] } }),
  },
  {
    route: 'POST /sync/pull',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { cursors: {} } }),
  },
];
