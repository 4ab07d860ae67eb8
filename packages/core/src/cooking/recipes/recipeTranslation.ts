import { z } from 'zod';
import { MAX_INGREDIENT_COUNT } from '../../food/foods/food';
import { isExactUnit } from '../../food/parsing/measureUnits';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import { nameSchema, type Language } from '../../platform/common/language';
import { ingredientLineSchema, recipeContentSchema, type RecipeContent } from './recipe';
import { appendTags } from './recipeTags';

/** The parts of a recipe that a translation replaces. */
export const recipeTextSchema = recipeContentSchema
  .pick({ title: true, steps: true, tags: true })
  .extend({
    lines: z.array(ingredientLineSchema).max(MAX_INGREDIENT_COUNT),
    sections: z.array(nameSchema).max(MAX_INGREDIENT_COUNT),
  });
type RecipeText = z.infer<typeof recipeTextSchema>;

export function extractRecipeText({ title, steps, tags, ingredients }: RecipeContent): RecipeText {
  return {
    title,
    steps,
    tags,
    lines: ingredients.map(({ line }) => line),
    sections: [...new Set(ingredients.flatMap(({ section }) => section ?? []))],
  };
}

/** Equal for "1½" and "1 1/2", and for "1.5" and "1,5". */
function listDigitGroups(text: string): string[] {
  return (
    text
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKD')
      .match(/\d+/g) ?? []
  );
}

function hasAllOriginalNumbers(original: string, translated: string): boolean {
  const digitGroups = listDigitGroups(translated);
  return listDigitGroups(original).every((digitGroup) => digitGroups.includes(digitGroup));
}

function hasSameAmount(originalLine: string, translatedLine: string): boolean {
  const [original, translated] = [
    parseIngredientLine(originalLine),
    parseIngredientLine(translatedLine),
  ];
  const hasFixedUnit = [original.unit, translated.unit].some(
    (unit) => isExactUnit(unit) || unit === 'tbsp' || unit === 'tsp',
  );
  // A value that the parser reads in only one of the languages is not a difference.
  const isQuantityChanged =
    original.quantity && translated.quantity && original.quantity !== translated.quantity;
  const isUnitChanged =
    hasFixedUnit && original.unit && translated.unit && original.unit !== translated.unit;
  return (
    hasAllOriginalNumbers(originalLine, translatedLine) && !isQuantityChanged && !isUnitChanged
  );
}

/** True when `translated` has the lines, steps, numbers and units of `original`. */
export function isTranslationConsistent(original: RecipeText, translated: RecipeText): boolean {
  return (
    (['lines', 'sections', 'steps'] as const).every(
      (key) => original[key].length === translated[key].length,
    ) &&
    original.lines.every((line, index) => hasSameAmount(line, translated.lines[index] ?? '')) &&
    original.steps.every((step, index) =>
      hasAllOriginalNumbers(step, translated.steps[index] ?? ''),
    )
  );
}

/** Replaces only text, so quantities, matches and nutrition stay those of `recipe`. */
export function applyTranslation(
  recipe: RecipeContent,
  translated: RecipeText,
  language: Language,
): RecipeContent {
  const { sections } = extractRecipeText(recipe);
  return {
    ...recipe,
    language,
    title: translated.title,
    steps: translated.steps,
    tags: appendTags([], translated.tags.join()).slice(0, recipe.tags.length),
    ingredients: recipe.ingredients.map((ingredient, index) => ({
      ...ingredient,
      line: translated.lines[index] ?? ingredient.line,
      section:
        ingredient.section && (translated.sections[sections.indexOf(ingredient.section)] ?? null),
    })),
  };
}
