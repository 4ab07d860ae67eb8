import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { getProductEndpoint, searchFoodsEndpoint } from '@tarelka/core/food/products/endpoints';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { getProduct, searchFoods } from './service';

export const productsModule: ServerModule = {
  registerRoutes(server, { database }) {
    const catalog = loadCatalog();
    registerEndpoint(server, getProductEndpoint, ({ params }) => getProduct(database, params.code));
    registerEndpoint(server, searchFoodsEndpoint, async ({ query }) => ({
      items: await searchFoods(database, catalog, query),
    }));
  },
};
