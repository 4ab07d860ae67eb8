import { uploadSamplePhoto } from '@tarelka/dev-server/sampleCommunity';
import { seedProducts } from '@tarelka/dev-server/seed/seedProducts';
import { OWNER_ONLY, SIGNED_IN, type AuthorizationRow } from '../expectations';

export const rows: AuthorizationRow[] = [
  { route: 'GET /ai/status', expected: SIGNED_IN },
  {
    route: 'POST /ai/parse-meal',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { text: '2 eggs', language: 'en' } }),
  },
  {
    route: 'POST /ai/estimate-phrases',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { phrases: ['zorblax'], language: 'en' } }),
  },
  {
    route: 'POST /foods/match-phrases',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { phrases: ['zorblax'], language: 'en' } }),
  },
  {
    route: 'POST /ai/estimate-photo',
    expected: OWNER_ONLY,
    prepareRequest: async ({ server, owner }) => ({
      body: { mediaId: await uploadSamplePhoto(server.context, owner), language: 'en' },
    }),
  },
  {
    route: 'POST /foods/read-label',
    expected: OWNER_ONLY,
    prepareRequest: async ({ server, owner }) => ({
      body: { mediaId: await uploadSamplePhoto(server.context, owner) },
    }),
  },
  {
    route: 'GET /foods/barcode/:code',
    expected: SIGNED_IN,
    async prepareRequest({ server }) {
      await seedProducts(server.context.database);
      return { params: { code: '2000000000015' } };
    },
  },
  {
    route: 'GET /foods/search',
    expected: SIGNED_IN,
    prepareRequest: () => ({ query: { q: 'egg', language: 'en' } }),
  },
  { route: 'GET /restaurants', expected: SIGNED_IN },
  { route: 'GET /menu-items', expected: SIGNED_IN },
];
