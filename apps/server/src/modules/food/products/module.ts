import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import {
  getProductEndpoint,
  listMenuItemsEndpoint,
  listRestaurantsEndpoint,
  searchFoodsEndpoint,
} from '@tarelka/core/food/products/endpoints';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { listRestaurants } from './menuRepository';
import { hasImportedProducts } from './repository';
import { getProduct, listMenuItems, searchFoods } from './service';

export const productsModule: ServerModule = {
  registerRoutes(server, { database, logger }) {
    const catalog = loadCatalog();
    registerEndpoint(server, getProductEndpoint, ({ params }) => getProduct(database, params.code));
    registerEndpoint(server, searchFoodsEndpoint, ({ query }) =>
      searchFoods(database, catalog, query),
    );
    registerEndpoint(server, listRestaurantsEndpoint, async () => ({
      items: await listRestaurants(database),
    }));
    registerEndpoint(server, listMenuItemsEndpoint, ({ query }) => listMenuItems(database, query));
    server.addHook('onListen', async () => {
      if (!(await hasImportedProducts(database)))
        logger.warn(
          'No products are loaded, so barcode scans find nothing. Run "npm run foods:update".',
        );
    });
  },
};
