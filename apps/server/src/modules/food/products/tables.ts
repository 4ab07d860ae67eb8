import type { FoodUnit } from '@tarelka/core/food/foods/amount';
import type { DetailNutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { PURE_FAT_KCAL_PER_100G, type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import type { Allergen } from '@tarelka/core/food/products/allergens';
import { PRODUCT_DATASETS } from '@tarelka/core/food/products/product';
import type { ProductLabel } from '@tarelka/core/food/products/sharingEndpoints';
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
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn, createRangeCheck } from '../../../database/columns';
import { orderColumns, userColumn } from '../../platform/sessions/columns';

/** The upper bound is the energy of pure animal fat. */
export const KCAL_RANGE_PER_100G = { min: 0, max: PURE_FAT_KCAL_PER_100G };

/** Predicates of the partial indexes. The last two digits of an id select a uniform 5% sample. */
export const POPULAR_PREDICATE = 'scan_count >= 10';
export const GENERIC_PREDICATE = 'barcode is null';
export const SAMPLE_PREDICATE = `right(id, 2) < '05'`;

/** Users' labels give the first two. A moderator gives the others, which no import overwrites. */
const REVIEW_STATUSES = ['unconfirmed', 'confirmed', 'approved', 'removed'] as const;
const SUBMISSION_KINDS = ['offer', 'report'] as const;
const SUBMISSION_STATUSES = ['open', 'accepted', 'rejected'] as const;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
/** Whole words and stems. The `russian` configuration stems Latin words as English. */
const SEARCH_VECTOR = sql`strip(to_tsvector('simple', search_text) || to_tsvector('russian', search_text))`;

/** Imported and shared foods. Nutrients are per 100 g, or per 100 ml when `isLiquid`. */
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
    allergens: text('allergens').array().$type<Allergen[]>().notNull().default([]),
    traces: text('traces').array().$type<Allergen[]>().notNull().default([]),
    /** ISO 3166-1 codes of the countries of sale; empty when the source names none. */
    countries: text('countries').array().notNull().default([]),
    /** Null for a row as its dataset has it. */
    reviewStatus: text('review_status', { enum: REVIEW_STATUSES }),
    /** The case-folded words of `name`, a tab, then those of the translations and the brand. */
    searchText: text('search_text').notNull(),
    searchVector: tsvector('search_vector').generatedAlwaysAs(SEARCH_VECTOR),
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
    index('products_generic_word_index')
      .using('gin', table.searchVector)
      .where(sql.raw(GENERIC_PREDICATE)),
    createEnumCheck(table.dataset, PRODUCT_DATASETS),
    createEnumCheck(table.reviewStatus, REVIEW_STATUSES),
    createRangeCheck(table.kcal, KCAL_RANGE_PER_100G),
  ],
);

export type ProductRow = Omit<typeof products.$inferSelect, 'searchText' | 'searchVector'>;

/** Offered labels and "Wrong figures" reports. */
export const productSubmissions = pgTable(
  'product_submissions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    ...orderColumns,
    ...userColumn,
    barcode: text('barcode').notNull(),
    kind: text('kind', { enum: SUBMISSION_KINDS }).notNull(),
    status: text('status', { enum: SUBMISSION_STATUSES }).notNull().default('open'),
    label: jsonb('label').$type<ProductLabel>(),
    photoMediaId: uuid('photo_media_id'),
    note: text('note').notNull().default(''),
  },
  (table) => [
    unique().on(table.barcode, table.userId, table.kind),
    index().on(table.userId),
    index().on(table.status, table.position),
    createEnumCheck(table.kind, SUBMISSION_KINDS),
    createEnumCheck(table.status, SUBMISSION_STATUSES),
  ],
);

export const menuItems = pgTable(
  'menu_items',
  {
    /** `menu:<hash of the restaurant and the name>`, so that it survives a new release. */
    id: text('id').primaryKey(),
    restaurantId: text('restaurant_id').notNull(),
    restaurantName: text('restaurant_name').notNull(),
    name: text('name').notNull(),
    category: text('category'),
    year: integer('year').notNull(),
    servingSize: real('serving_size'),
    isLiquid: boolean('is_liquid').notNull(),
    perServing: jsonb('per_serving').$type<Nutrients>().notNull(),
    /** The case-folded words of `name` and `restaurantName`. */
    searchText: text('search_text').notNull(),
    searchVector: tsvector('search_vector').generatedAlwaysAs(SEARCH_VECTOR),
  },
  (table) => [
    index().on(table.restaurantId, table.name),
    index('menu_items_word_index').using('gin', table.searchVector),
  ],
);

/** The words of the products and menus, rebuilt after an import; spelling correction reads it. */
export const searchWords = pgTable(
  'search_words',
  {
    word: text('word').primaryKey(),
    phoneticKey: text('phonetic_key').notNull(),
    occurrenceCount: integer('occurrence_count').notNull(),
  },
  (table) => [index().on(table.phoneticKey.op('text_pattern_ops'))],
);

/** The newest release of each source that `foods:update` has loaded completely. */
export const foodReleases = pgTable('food_releases', {
  source: text('source').primaryKey(),
  version: text('version').notNull(),
  loadedAt: createInstantColumn('loaded_at').notNull(),
});

/** How far the interrupted import of a downloaded file has come. */
export const foodImportCheckpoints = pgTable('food_import_checkpoints', {
  source: text('source').primaryKey(),
  fileName: text('file_name').notNull(),
  recordCount: integer('record_count').notNull(),
});
