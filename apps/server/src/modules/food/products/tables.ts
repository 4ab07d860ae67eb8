import type { FoodUnit } from '@tarelka/core/food/foods/amount';
import type { DetailNutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { PURE_FAT_KCAL_PER_100G, type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import { PRODUCT_DATASETS } from '@tarelka/core/food/products/product';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
} from 'drizzle-orm/pg-core';
import { createEnumCheck, createRangeCheck } from '../../../database/columns';

/** The upper bound is the energy of pure animal fat. */
export const KCAL_RANGE_PER_100G = { min: 0, max: PURE_FAT_KCAL_PER_100G };

/** Predicates of the partial indexes. The last two digits of an id select a uniform 5% sample. */
export const POPULAR_PREDICATE = 'scan_count >= 10';
export const SAMPLE_PREDICATE = `right(id, 2) < '05'`;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Imported foods. Nutrients are per 100 g, or per 100 ml when `isLiquid`. */
export const products = pgTable(
  'products',
  {
    /** `product:<barcode>`, `fndds:<food code>` or `fdc:<FoodData Central id>`. */
    id: text('id').primaryKey(),
    barcode: text('barcode'),
    dataset: text('dataset', { enum: PRODUCT_DATASETS }),
    /** Orders the versions of a product within its dataset; the highest wins. */
    revision: bigint('revision', { mode: 'number' }).notNull(),
    name: text('name').notNull(),
    nameEn: text('name_en'),
    nameRu: text('name_ru'),
    brand: text('brand'),
    kcal: real('kcal').notNull(),
    protein: real('protein'),
    fat: real('fat'),
    carbs: real('carbs'),
    sugar: real('sugar'),
    fiber: real('fiber'),
    detailNutrients: jsonb('detail_nutrients')
      .$type<Pick<Nutrients, DetailNutrientKey>>()
      .notNull()
      .default({}),
    isLiquid: boolean('is_liquid').notNull(),
    units: jsonb('units').$type<FoodUnit[]>().notNull(),
    scanCount: integer('scan_count').notNull(),
    /** The case-folded words of `name`, a tab, then those of the translations and the brand. */
    searchText: text('search_text').notNull(),
    /** Whole words and stems. The `russian` configuration stems Latin words as English. */
    searchVector: tsvector('search_vector').generatedAlwaysAs(
      sql`strip(to_tsvector('simple', search_text) || to_tsvector('russian', search_text))`,
    ),
  },
  (table) => [
    index('products_name_index').on(table.searchText.op('text_pattern_ops')),
    index('products_word_index').using('gin', table.searchVector),
    index('products_popular_word_index')
      .using('gin', table.searchVector)
      .where(sql.raw(POPULAR_PREDICATE)),
    index('products_sample_word_index')
      .using('gin', table.searchVector)
      .where(sql.raw(SAMPLE_PREDICATE)),
    createEnumCheck(table.dataset, PRODUCT_DATASETS),
    createRangeCheck(table.kcal, KCAL_RANGE_PER_100G),
  ],
);

export type ProductRow = Omit<typeof products.$inferSelect, 'searchText' | 'searchVector'>;
