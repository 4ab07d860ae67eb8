import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import {
  getProductEndpoint,
  listMenuItemsEndpoint,
  listRestaurantsEndpoint,
  searchFoodsEndpoint,
} from '@tarelka/core/food/products/endpoints';
import {
  decideSubmissionEndpoint,
  getProductStatusEndpoint,
  listSubmissionsEndpoint,
  reportProductEndpoint,
} from '@tarelka/core/food/products/sharingEndpoints';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { listRestaurants } from './menuRepository';
import { hasImportedProducts } from './repository';
import { getProduct, listMenuItems, searchFoods } from './service';
import { decideSubmission, listSubmissions, reportProduct } from './sharing/moderation';
import { applyCustomFoodChanges, OFFER_SUBJECT_TYPE, withdrawAllOffers } from './sharing/offers';

export const productsModule: ServerModule = {
  registerRoutes(server, context) {
    const { database, logger } = context;
    const catalog = loadCatalog();
    registerEndpoint(server, getProductEndpoint, ({ params }) => getProduct(database, params.code));
    registerEndpoint(server, searchFoodsEndpoint, ({ query }) =>
      searchFoods(database, catalog, query),
    );
    registerEndpoint(server, listRestaurantsEndpoint, async () => ({
      items: await listRestaurants(database),
    }));
    registerEndpoint(server, listMenuItemsEndpoint, ({ query }) => listMenuItems(database, query));
    registerEndpoint(server, reportProductEndpoint, async ({ user, params, body }) => {
      await reportProduct(context, user.id, params.code, body.note);
      return {};
    });
    registerEndpoint(server, getProductStatusEndpoint, async () => ({
      hasImportedProducts: await hasImportedProducts(database),
    }));
    registerEndpoint(server, listSubmissionsEndpoint, ({ query }) =>
      listSubmissions(database, query.cursor),
    );
    registerEndpoint(server, decideSubmissionEndpoint, async ({ user, params, body }) => {
      await decideSubmission(context, user, params.id, body);
      return {};
    });
    server.addHook('onListen', async () => {
      if (!(await hasImportedProducts(database)))
        logger.warn(
          'No products are loaded, so barcode scans find nothing. Run "npm run foods:update".',
        );
    });
  },
  onRecordsChanged: applyCustomFoodChanges,
  isChangeRelevant: ({ table }) => table === 'customFoods',
  onAccountDeleting: withdrawAllOffers,
  mediaAccessRules: { [OFFER_SUBJECT_TYPE]: async (_database, user) => user.role === 'moderator' },
};
