import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { recipeIdSchema } from '@tarelka/core/cooking/recipes/recipe';
import { mealSchema } from '@tarelka/core/diary/entries/meals';
import { localizedNameSchema, type LocalizedText } from '@tarelka/core/platform/common/language';
import { parse } from 'yaml';
import { z } from 'zod';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../data/recipes');

/** The title on the first line, then one step per line. */
const textSchema = z.string().transform((text) => {
  const [title = '', ...steps] = text.trim().split('\n');
  return { title, steps };
});

const definitionSchema = z.strictObject({
  servings: z.int().positive(),
  minutes: z.int().positive(),
  /** Empty for a side dish. */
  meals: z.array(mealSchema),
  /** Keys of tags.yaml. */
  tags: z.array(z.string()),
  /** See `CoverDefinition.dish`. */
  cover: z.tuple([z.string()], z.string()),
  /** `[quantity [unit]] key`, with a key of ingredients.psv. */
  ingredients: z.array(z.string()).min(1),
  en: textSchema,
  ru: textSchema,
});
export type RecipeDefinition = z.infer<typeof definitionSchema> & { id: string };

export function readRecipeDataFile<Data>(fileName: string, schema: z.ZodType<Data>): Data {
  const result = schema.safeParse(parse(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8')));
  if (!result.success) throw new Error(`recipes/${fileName}: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Takes one recipe from each file in turn, so that an unfiltered list starts with every kind. */
export function readRecipeDefinitions(): RecipeDefinition[] {
  return readdirSync(path.join(DATA_DIRECTORY, 'dishes'))
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .flatMap((fileName) =>
      Object.entries(
        readRecipeDataFile(`dishes/${fileName}`, z.record(recipeIdSchema, definitionSchema)),
      ).map(([id, definition], index) => ({ index, definition: { ...definition, id } })),
    )
    .sort((first, second) => first.index - second.index)
    .map(({ definition }) => definition);
}

export function readTagNames(): Record<string, LocalizedText> {
  return readRecipeDataFile('tags.yaml', z.record(z.string(), localizedNameSchema));
}
