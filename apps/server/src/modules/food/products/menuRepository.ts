import type { MenuItem, Restaurant } from '@tarelka/core/food/products/menuItem';
import { splitProductWords } from '@tarelka/core/food/products/productName';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import type { SaveCounts } from './repository';
import { formatTextQueries, TEXT_QUERY_SQL, type QueryTerm } from './search/queryTerms';

const MENU_ITEM_COLUMNS = `
  id, restaurant_id as "restaurantId", restaurant_name as "restaurantName", name, category, year,
  serving_size as "servingSize", is_liquid as "isLiquid", per_serving as "perServing"`;

const insertMenuItems = prepareQuery(`
  insert into menu_items (id, restaurant_id, restaurant_name, name, category, year, serving_size,
    is_liquid, per_serving, search_text)
  select * from json_to_recordset($1) as item(id text, "restaurantId" text, "restaurantName" text,
    name text, category text, year integer, "servingSize" real, "isLiquid" boolean,
    "perServing" jsonb, "searchText" text)
  on conflict do nothing returning id`);

const selectRestaurants = prepareQuery<Restaurant>(`
  select restaurant_id as id, min(name) as name, sum(item_count)::int as "itemCount",
    max(year) as year, array_remove(array_agg(category order by category), null) as categories
  from (
    select restaurant_id, category, min(restaurant_name) as name, count(*) as item_count, max(year) as year
    from menu_items group by restaurant_id, category
  ) as categories
  group by restaurant_id order by restaurant_id`);

const selectMenuItems = prepareQuery<MenuItem>(`
  select ${MENU_ITEM_COLUMNS} from menu_items
  where ($1::text is null or restaurant_id = $1) and ($2::text is null or category = $2)
  order by restaurant_id, name limit $3 offset $4`);

/** The item with the fewest other words is the one that the query names. */
const selectMatchingMenuItems = prepareQuery<MenuItem>(`
  select ${MENU_ITEM_COLUMNS} from menu_items
  where search_vector @@ (select ${TEXT_QUERY_SQL})
    and ($3::text is null or restaurant_id = $3) and ($4::text is null or category = $4)
  order by length(name), id limit $5 offset $6`);

/** Stores `items`; of several with one id the first is kept. */
export async function saveMenuItems(
  database: Database,
  items: readonly MenuItem[],
): Promise<SaveCounts> {
  const records = items.map((item) => ({
    ...item,
    searchText: splitProductWords(`${item.name} ${item.restaurantName}`).join(' '),
  }));
  const rows = await insertMenuItems(database, [JSON.stringify(records)]);
  return { insertedCount: rows.length, updatedCount: 0 };
}

export function listRestaurants(database: Database): Promise<Restaurant[]> {
  return selectRestaurants(database, []);
}

interface MenuFilter {
  /** Without terms, the items are listed by name. */
  terms?: readonly QueryTerm[];
  restaurantId?: string;
  category?: string;
  limit: number;
  offset?: number;
}

export async function findMenuItems(database: Database, filter: MenuFilter): Promise<MenuItem[]> {
  const { terms, restaurantId = null, category = null, limit, offset = 0 } = filter;
  const values = [restaurantId, category, limit, offset];
  if (!terms) return selectMenuItems(database, values);
  return terms.length > 0
    ? selectMatchingMenuItems(database, [...formatTextQueries(terms), ...values])
    : [];
}
