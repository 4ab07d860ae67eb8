import { getProductId } from '@tarelka/core/food/products/product';
import type { Database } from '@tarelka/server/database/connection';
import { saveProducts } from '@tarelka/server/modules/food/products/repository';
import type { ProductRow } from '@tarelka/server/modules/food/products/tables';
import { seedMenus } from './seedMenus';

type SampleProduct = ProductRow & { barcode: string };

export function createSampleProduct(
  values: Partial<SampleProduct> & Pick<SampleProduct, 'barcode' | 'name' | 'kcal'>,
): SampleProduct {
  return {
    id: getProductId(values.barcode),
    dataset: null,
    revision: 0,
    nameEn: null,
    nameRu: null,
    brand: null,
    protein: null,
    fat: null,
    carbs: null,
    sugar: null,
    fiber: null,
    detailNutrients: {},
    isLiquid: false,
    units: [],
    scanCount: 0,
    allergens: [],
    traces: [],
    countries: [],
    reviewStatus: null,
    ...values,
  };
}

/** Invented products. GS1 prefix 2 is for in-store codes, so none collides with a real brand's. */
export const SAMPLE_PRODUCTS = {
  granola: createSampleProduct({
    barcode: '2000000000015',
    name: 'Honey granola',
    nameRu: 'Гранола с мёдом',
    brand: 'Polyanka',
    kcal: 440,
    protein: 10,
    fat: 16,
    carbs: 67,
    sugar: 18,
    fiber: 7,
    allergens: ['gluten', 'treeNuts'],
    traces: ['peanuts'],
    units: [
      { key: 'serving', grams: 45 },
      { key: 'package', grams: 350 },
    ],
  }),
  lemonade: createSampleProduct({
    barcode: '2000000000022',
    name: 'Pear lemonade',
    nameRu: 'Лимонад грушевый',
    brand: 'Rodnichok',
    kcal: 42,
    protein: 0,
    fat: 0,
    carbs: 10.5,
    sugar: 10.5,
    fiber: 0,
    isLiquid: true,
    units: [{ key: 'serving', grams: 330 }],
  }),
  yogurt: createSampleProduct({
    barcode: '2000000000039',
    name: 'Blueberry yogurt 2.5%',
    nameRu: 'Йогурт с черникой 2,5%',
    brand: 'Polyanka',
    kcal: 88,
    protein: 3.4,
    fat: 2.5,
    carbs: 13,
    sugar: 12,
    allergens: ['milk'],
    units: [{ key: 'serving', grams: 125 }],
  }),
  crispbread: createSampleProduct({
    barcode: '20000042',
    name: 'Wholegrain rye crispbread with beetroot, pumpkin seeds and sea salt',
    nameRu: 'Хлебцы ржаные цельнозерновые со свёклой, тыквенными семечками и морской солью',
    brand: 'Zernovik',
    kcal: 360,
    protein: 13,
    fat: 8,
    carbs: 67,
    sugar: 3,
    fiber: 16,
    units: [
      { key: 'serving', grams: 30 },
      { key: 'package', grams: 150 },
    ],
  }),
};

export async function seedProducts(database: Database): Promise<void> {
  await saveProducts(database, Object.values(SAMPLE_PRODUCTS));
  await seedMenus(database);
}
