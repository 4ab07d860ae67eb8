import { z } from 'zod';
import { defineEndpoint } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import { languageSchema, nameSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { menuItemSchema, restaurantIdSchema, restaurantSchema } from './menuItem';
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
  summary: 'Search the bundled catalog, the imported products and the restaurant menus',
  access: 'user',
  query: z.object({
    q: createTextSchema(MAX_FOOD_QUERY_LENGTH),
    language: languageSchema.default('en'),
    /** ISO 3166-1 code of the country whose products rank first; by default US or RU by language. */
    region: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .optional(),
    /** The app holds the catalog itself and asks for `products`. */
    scope: z.enum(['all', 'products']).default('all'),
    limit: z.coerce.number<number>().int().min(1).max(50).default(20),
  }),
  response: z.object({ items: z.array(foodResourceSchema), menuItems: z.array(menuItemSchema) }),
});

export const listRestaurantsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/restaurants',
  summary: 'List the restaurant chains that have a menu',
  access: 'user',
  response: z.object({ items: z.array(restaurantSchema) }),
});

export const listMenuItemsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/menu-items',
  summary: 'Browse or search the menu of one restaurant chain or of all',
  access: 'user',
  query: pageQuerySchema.extend({
    restaurantId: restaurantIdSchema.optional(),
    category: nameSchema.optional(),
    q: createTextSchema(MAX_FOOD_QUERY_LENGTH).optional(),
  }),
  response: createPageSchema(menuItemSchema),
});
