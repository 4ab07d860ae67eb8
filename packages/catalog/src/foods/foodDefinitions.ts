import { AISLES, FOOD_GROUPS, type CatalogFood } from '@tarelka/core/food/catalog/catalogTypes';
import { REGIONS } from '@tarelka/core/food/catalog/vocabularyTypes';
import { DETAIL_NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { nutrientsSchema, scaleNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { z } from 'zod';
import { readDataTables } from './dataTables';
import { portionDefinitionSchema } from './portions';

export function createListSchema<Item>(
  itemSchema: z.ZodType<Item, string>,
): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text) => (text ? text.split(';').map((item) => item.trim()) : []))
    .pipe(z.array(itemSchema));
}

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const optionalIdSchema = z
  .string()
  .transform((id) => id || null)
  .pipe(idSchema.nullable());
/** The display name, then its synonyms. */
const namesSchema = createListSchema(z.string().min(1)).pipe(z.tuple([z.string()], z.string()));

/** `01123`, or `~01123` for the nearest equivalent of a food that SR28 lacks. */
const usdaSourceSchema = z
  .string()
  .regex(/^~?\d{5}$/)
  .transform((text) => ({ type: 'usda' as const, ndbNumber: text.slice(-5) }));

const detailsSchema = z.array(z.tuple([z.enum(DETAIL_NUTRIENT_KEYS), z.coerce.number()]));

/** `typical kcal/protein/fat/carbs/sugar/fiber` per 100 g or `per <grams>`, then any `<nutrient>=<amount>`; `?` is unknown. */
const typicalSourceSchema = z
  .string()
  .regex(/^typical [\d.]+(\/([\d.]+|\?)){5}( per [\d.]+)?( \w+=[\d.]+)*$/)
  .transform((text) => {
    const [basisText = '', basisGrams = 100] = / per (\S+)/.exec(text) ?? [];
    const [, mainText = '', ...detailTexts] = text.replace(basisText, '').split(' ');
    const details = Object.fromEntries(
      detailsSchema.parse(detailTexts.map((pair) => pair.split('='))),
    );
    const [kcal, protein, fat, carbs, sugar, fiber] = mainText
      .split('/')
      .map((value) => (value === '?' ? null : Number(value)));
    return {
      type: 'typical' as const,
      per100g: scaleNutrients(
        nutrientsSchema.parse({ kcal, protein, fat, carbs, sugar, fiber, ...details }),
        100 / Number(basisGrams),
        2,
      ),
    };
  });

/** `id grams, id grams > yield grams`. */
const recipeSourceSchema = z
  .string()
  .regex(/^[a-z0-9-]+ [\d.]+(, [a-z0-9-]+ [\d.]+)* > [\d.]+$/)
  .transform((text) => {
    const [components = '', yieldGrams] = text.split(' > ');
    return {
      type: 'recipe' as const,
      yieldGrams: Number(yieldGrams),
      components: components.split(', ').map((component) => {
        const [foodId = '', grams] = component.split(' ');
        return { foodId, grams: Number(grams) };
      }),
    };
  });
export type RecipeSource = z.infer<typeof recipeSourceSchema>;

const foodRowSchema = z.object({
  id: idSchema,
  en: namesSchema,
  ru: namesSchema,
  portions: createListSchema(portionDefinitionSchema),
  rank: z.enum(['', 'staple']),
  aisle: z.enum(AISLES).default('other'),
  groups: createListSchema(z.enum(FOOD_GROUPS)).default([]),
  raw: optionalIdSchema.default(null),
  cooked: optionalIdSchema.default(null),
  source: z.union([usdaSourceSchema, typicalSourceSchema, recipeSourceSchema]),
  /** Repeats the SR28 description, so that a wrong NDB number fails the build. */
  usdaDescription: z.string().default(''),
});

const productRowSchema = foodRowSchema
  .extend({
    brand: z.string().min(1),
    regions: createListSchema(z.enum(REGIONS)),
    generic: optionalIdSchema,
  })
  .transform(({ brand, regions, generic, ...row }) => ({
    ...row,
    kind: 'branded' as const,
    product: { brand, regions, genericFoodId: generic },
  }));

export type FoodDefinition = z.infer<typeof foodRowSchema> & Pick<CatalogFood, 'kind' | 'product'>;

export function readFoodDefinitions(): FoodDefinition[] {
  const dishRowSchema = foodRowSchema.extend({ source: recipeSourceSchema });
  return [
    ...readDataTables('foods', foodRowSchema).map((row) => ({ ...row, kind: 'everyday' as const })),
    ...readDataTables('dishes', dishRowSchema).map((row) => ({ ...row, kind: 'dish' as const })),
    ...readDataTables('products', productRowSchema),
  ];
}
