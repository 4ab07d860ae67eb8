import { listSubmissionsEndpoint } from '@tarelka/core/food/products/sharingEndpoints';
import { saveSampleLabel, SHARED_SAMPLE_BARCODE } from '@tarelka/dev-server/sampleLabels';
import { SAMPLE_PRODUCTS, seedProducts } from '@tarelka/dev-server/seed/seedProducts';
import { MODERATOR_ONLY, SIGNED_IN, type AuthorizationRow } from '../expectations';

export const rows: AuthorizationRow[] = [
  {
    route: 'POST /foods/barcode/:code/reports',
    expected: SIGNED_IN,
    async prepareRequest({ server }) {
      await seedProducts(server.context.database);
      return { params: { code: SAMPLE_PRODUCTS.granola.barcode }, body: { note: '' } };
    },
  },
  { route: 'GET /admin/product-status', expected: MODERATOR_ONLY },
  { route: 'GET /admin/product-submissions', expected: MODERATOR_ONLY },
  {
    route: 'POST /admin/product-submissions/:id/decision',
    expected: MODERATOR_ONLY,
    async prepareRequest({ owner, moderator }) {
      await saveSampleLabel(owner, SHARED_SAMPLE_BARCODE);
      const { items } = await moderator.callEndpoint(listSubmissionsEndpoint, { query: {} });
      return { params: items[0], body: { decision: 'accept' } };
    },
  },
];
