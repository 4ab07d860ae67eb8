import { normalizeBarcode, parseBarcode } from '@tarelka/core/food/barcode/barcode';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import type { Food } from '@tarelka/core/food/foods/food';
import { buildMainNutrients } from '@tarelka/core/food/nutrition/nutrients';
import type {
  listMenuItemsEndpoint,
  searchFoodsEndpoint,
} from '@tarelka/core/food/products/endpoints';
import { createLabelAmount, LABEL_DENSITY_G_PER_ML } from '@tarelka/core/food/products/labelAmount';
import type { MenuItem } from '@tarelka/core/food/products/menuItem';
import { getProductId, type FoodResource } from '@tarelka/core/food/products/product';
import { formatProductName } from '@tarelka/core/food/products/productName';
import type { EndpointRequest, EndpointResponse } from '@tarelka/core/platform/api/endpoint';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Page } from '@tarelka/core/platform/api/paging';
import type { Language } from '@tarelka/core/platform/common/language';
import type { Database } from '../../../database/connection';
import { findMenuItems } from './menuRepository';
import { findProduct } from './repository';
import { findCandidates } from './search/candidates';
import { groupDuplicates, isEnergyOutlier, mergeDuplicates } from './search/duplicates';
import { parseQueryTerms } from './search/queryTerms';
import { rankGroups } from './search/ranking';
import type { ProductRow } from './tables';

const DEFAULT_REGIONS: Record<Language, string> = { en: 'US', ru: 'RU' };
const MENU_PAGE_SIZE = 50;

type MenuQuery = EndpointRequest<typeof listMenuItemsEndpoint>['query'];
type SearchQuery = EndpointRequest<typeof searchFoodsEndpoint>['query'];

function convertCatalogFood(food: Food, language: Language): FoodResource {
  return {
    ...food,
    name: food.name[language],
    displayName: food.name,
    brand: null,
    barcode: null,
    dataset: null,
  };
}

function convertProductRow(row: ProductRow): FoodResource {
  const { id, name, brand, barcode, dataset, units, allergens, traces } = row;
  const densityGPerMl = row.isLiquid ? LABEL_DENSITY_G_PER_ML : null;
  const servingQuantity = units.find((unit) => unit.key === 'serving')?.grams;
  return {
    id,
    name,
    displayName: {
      en: formatProductName(row.nameEn ?? name, brand),
      ru: formatProductName(row.nameRu ?? name, brand),
    },
    brand,
    barcode,
    dataset,
    allergens,
    traces,
    warning: row.reviewStatus === 'unconfirmed' ? 'unconfirmed' : undefined,
    source: barcode ? 'barcode' : 'db',
    per100g: { ...buildMainNutrients((key) => row[key]), ...row.detailNutrients },
    units,
    defaultAmount: createLabelAmount(servingQuantity ?? 100, densityGPerMl),
    densityGPerMl,
    ingredients: [],
  };
}

export async function findProductByBarcode(
  database: Database,
  barcode: string,
): Promise<FoodResource | null> {
  const row = await findProduct(database, getProductId(barcode));
  if (!row) return null;
  const product = convertProductRow(row);
  return !row.reviewStatus && isEnergyOutlier(row.kcal, row.duplicateKcals)
    ? { ...product, warning: 'outlier' }
    : product;
}

export async function getProduct(database: Database, code: string): Promise<FoodResource> {
  const { barcode, errorCode } = parseBarcode(code);
  if (errorCode === 'barcode_length')
    throw new ApiError(400, errorCode, 'code must have 8, 12, 13 or 14 digits');
  if (errorCode)
    throw new ApiError(
      404,
      errorCode,
      `code ${code} has a wrong check digit, so no product has it`,
    );
  const product = await findProductByBarcode(database, barcode);
  if (!product) throw new ApiError(404, 'product_not_found', `no product has barcode ${barcode}`);
  return product;
}

/** Lists catalog foods first. When both sources have many matches, each gets half of `limit`. */
export async function searchFoods(
  database: Database,
  catalog: Catalog,
  query: SearchQuery,
): Promise<EndpointResponse<typeof searchFoodsEndpoint>> {
  const { q: text, language, scope, limit, region = DEFAULT_REGIONS[language] } = query;
  const barcode = normalizeBarcode(text);
  if (barcode) {
    const product = await findProductByBarcode(database, barcode);
    return { items: product ? [product] : [], menuItems: [] };
  }
  const catalogFoods = scope === 'all' ? catalog.searchFoods(text, { language, limit }) : [];
  const terms = await parseQueryTerms(database, text);
  const [candidates, menuItems] = await Promise.all([
    findCandidates(database, terms),
    findMenuItems(database, { terms, limit: Math.ceil(limit / 2) }),
  ]);
  const products = rankGroups(groupDuplicates(candidates), terms, region)
    .slice(0, Math.max(limit - catalogFoods.length, Math.floor(limit / 2)))
    .map((group) => convertProductRow(mergeDuplicates(group, region)));
  const foods = catalogFoods
    .slice(0, limit - products.length)
    .map((food) => convertCatalogFood(food, language));
  return { items: [...foods, ...products], menuItems };
}

/** The cursor is the offset of the page. */
export async function listMenuItems(database: Database, query: MenuQuery): Promise<Page<MenuItem>> {
  const { q: text, cursor, ...filter } = query;
  const offset = Number(cursor ?? 0);
  const items = await findMenuItems(database, {
    ...filter,
    terms: text ? await parseQueryTerms(database, text) : undefined,
    limit: MENU_PAGE_SIZE + 1,
    offset,
  });
  return {
    items: items.slice(0, MENU_PAGE_SIZE),
    nextCursor: items.length > MENU_PAGE_SIZE ? String(offset + MENU_PAGE_SIZE) : null,
  };
}
