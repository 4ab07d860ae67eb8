import { expectForEveryone, PUBLIC, SIGNED_IN, type AuthorizationRow } from '../expectations';

export const rows: AuthorizationRow[] = [
  { route: 'GET /me/export', expected: SIGNED_IN },
  { route: 'DELETE /me', expected: SIGNED_IN },
  { route: 'GET /delete-account', expected: PUBLIC },
  // A session token does not replace the mailed code.
  {
    route: 'POST /delete-account',
    expected: expectForEveryone(400),
    prepareRequest: () => ({ body: { email: 'someone@tarelka.test', code: '000000' } }),
  },
  { route: 'GET /legal/privacy', expected: PUBLIC },
  { route: 'GET /.well-known/apple-app-site-association', expected: PUBLIC },
  { route: 'GET /.well-known/assetlinks.json', expected: PUBLIC },
  { route: 'GET /legal/terms', expected: PUBLIC },
  { route: 'GET /legal/operator', expected: PUBLIC },
];
