import { normalizeBarcode, parseBarcode } from '@tarelka/core/food/barcode/barcode';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import type { Food } from '@tarelka/core/food/foods/food';
import { buildMainNutrients } from '@tarelka/core/food/nutrition/nutrients';
import type { searchFoodsEndpoint } from '@tarelka/core/food/products/endpoints';
import { createLabelAmount, LABEL_DENSITY_G_PER_ML } from '@tarelka/core/food/products/labelAmount';
import { getProductId, type FoodResource } from '@tarelka/core/food/products/product';
import { formatProductName } from '@tarelka/core/food/products/productName';
import type { EndpointRequest } from '@tarelka/core/platform/api/endpoint';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Language } from '@tarelka/core/platform/common/language';
import type { Database } from '../../../database/connection';
import { findProduct, searchProducts } from './repository';
import type { ProductRow } from './tables';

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
  const { id, name, brand, barcode, dataset, units } = row;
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
    source: barcode ? 'barcode' : 'db',
    per100g: { ...buildMainNutrients((key) => row[key]), ...row.detailNutrients },
    units,
    defaultAmount: createLabelAmount(servingQuantity ?? 100, densityGPerMl),
    densityGPerMl,
    ingredients: [],
  };
}

async function findProductByBarcode(
  database: Database,
  barcode: string,
): Promise<FoodResource | null> {
  const row = await findProduct(database, getProductId(barcode));
  return row && convertProductRow(row);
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
): Promise<FoodResource[]> {
  const { q: text, language, scope, limit } = query;
  const barcode = normalizeBarcode(text);
  if (barcode) {
    const product = await findProductByBarcode(database, barcode);
    return product ? [product] : [];
  }
  const catalogFoods = scope === 'all' ? catalog.searchFoods(text, { language, limit }) : [];
  const rows = await searchProducts(
    database,
    text,
    Math.max(limit - catalogFoods.length, Math.floor(limit / 2)),
  );
  return [
    ...catalogFoods.slice(0, limit - rows.length).map((food) => convertCatalogFood(food, language)),
    ...rows.map(convertProductRow),
  ];
}
