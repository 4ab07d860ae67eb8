import { FOOD_GROUPS } from '@tarelka/core/food/catalog/catalogTypes';
import {
  BRAND_TRAITS,
  CUES,
  INGREDIENT_TRAITS,
  NOUN_CLASSES,
  REGIONS,
  WORD_LISTS,
} from '@tarelka/core/food/catalog/vocabularyTypes';
import { NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { MEASURE_UNITS, type MeasureUnit } from '@tarelka/core/food/parsing/measureUnits';
import { z } from 'zod';
import { readDataTables } from './dataTables';
import { createListSchema } from './foodDefinitions';

function createOptionalSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return z.preprocess((text) => (text === '' ? undefined : text), schema.optional());
}

const textsSchema = createListSchema(z.string().min(1));

/** `6 in long` or `10 in round=72 g`: a round food grows with the square of its length. */
const lengthSchema = z
  .string()
  .regex(/^[\d.]+ in (round|long)(=\d+ g)?$/)
  .transform((text) => ({
    inches: parseFloat(text),
    grams: parseFloat(text.split('=')[1] ?? '') || undefined,
    exponent: text.includes('round') ? 2 : 1,
  }));

const nounClassSchema = z
  .string()
  .transform((name) => `is${name.charAt(0).toUpperCase()}${name.slice(1)}`)
  .pipe(z.enum(NOUN_CLASSES));

export const nounRows = readDataTables(
  'nouns',
  z.object({
    noun: z.string().min(1),
    aliases: textsSchema,
    classes: createListSchema(nounClassSchema),
    wholeGrams: createOptionalSchema(z.coerce.number().positive()),
    length: createOptionalSchema(lengthSchema),
    group: createOptionalSchema(z.enum(FOOD_GROUPS)),
    filling: createOptionalSchema(z.string()),
    counted: createOptionalSchema(z.string()),
  }),
);

export const senseRows = readDataTables(
  'senses',
  z.object({
    words: textsSchema,
    after: textsSchema,
    region: createOptionalSchema(z.enum(REGIONS)),
    meaning: z.string().min(1),
  }),
);

export const wordRows = readDataTables(
  'words',
  z.object({ list: z.enum([...WORD_LISTS, 'idiom']), words: textsSchema }),
);

export const substituteRows = readDataTables(
  'substitutes',
  z.object({ words: textsSchema, substitutes: textsSchema }),
);

/** `fat>10` or `sugar<1.5`, per 100 g. */
const rangeSchema = z
  .string()
  .transform((text): unknown => text.split(/([<>])/))
  .pipe(z.tuple([z.enum(NUTRIENT_KEYS), z.string(), z.coerce.number()]))
  .transform(([nutrient, sign, limit]): [typeof nutrient, number, number] =>
    sign === '<' ? [nutrient, 0, limit] : [nutrient, limit, Number.MAX_SAFE_INTEGER],
  );

export const modifierRows = readDataTables(
  'modifiers',
  z.object({
    modifiers: textsSchema,
    categories: createListSchema(z.string().min(1)),
    conditions: createListSchema(rangeSchema),
    food: createOptionalSchema(z.string()),
    review: z.enum(['', 'yes']),
  }),
);

export const rewriteRows = readDataTables(
  'rewrites',
  z.object({
    pattern: z.string().min(1),
    replacement: z.string(),
    region: createOptionalSchema(z.enum(REGIONS)),
  }),
);

/** `300 g` or `0.5 piece`. */
const unitAmountSchema = z
  .string()
  .transform((text): unknown => text.split(' '))
  .pipe(
    z.tuple([z.coerce.number().positive(), z.enum(Object.keys(MEASURE_UNITS) as MeasureUnit[])]),
  )
  .transform(([quantity, unit]) => ({ quantity, unit }));

export const ingredientRuleRows = readDataTables(
  'ingredient-rules',
  z.object({
    name: z.string(),
    line: z.string(),
    unit: z.string(),
    food: z.string(),
    meaning: createOptionalSchema(z.string()),
    amount: createOptionalSchema(unitAmountSchema),
    traits: createListSchema(z.enum(INGREDIENT_TRAITS)),
  }),
);

export const cueRows = readDataTables(
  'cues',
  z.object({ cue: z.enum(CUES), phrases: textsSchema }),
);

export const brandRows = readDataTables(
  'brands',
  z.object({
    brand: z.string().min(1),
    aliases: textsSchema,
    traits: createListSchema(z.enum(BRAND_TRAITS)),
  }),
);
