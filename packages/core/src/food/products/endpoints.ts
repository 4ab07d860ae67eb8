import { z } from 'zod';
import { defineEndpoint } from '../../platform/api/endpoint';
import { languageSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { foodResourceSchema } from './product';

export const MAX_FOOD_QUERY_LENGTH = 200;

export const getProductEndpoint = defineEndpoint({
  method: 'GET',
  path: '/foods/barcode/:code',
  summary: 'Look up a product by its EAN-8, EAN-13, UPC-A, UPC-E or GTIN-14 code',
  access: 'user',
  params: z.object({ code: z.string().max(40) }),
  response: foodResourceSchema,
});

export const searchFoodsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/foods/search',
  summary: 'Search the bundled catalog, then the imported products',
  access: 'user',
  query: z.object({
    q: createTextSchema(MAX_FOOD_QUERY_LENGTH),
    language: languageSchema.default('en'),
    /** The app holds the catalog itself and asks for `products`. */
    scope: z.enum(['all', 'products']).default('all'),
    limit: z.coerce.number<number>().int().min(1).max(50).default(20),
  }),
  response: z.object({ items: z.array(foodResourceSchema) }),
});
