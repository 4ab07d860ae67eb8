import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { computeLineGrams } from '../../food/parsing/parseIngredientLine';
import { LANGUAGES } from '../../platform/common/language';
import { matchIngredientLines } from './ingredientLines';
import { proposeLighterChanges } from './lightenRecipe';
import { createEmptyContent, recipeContentSchema } from './recipe';
import { computeSavedKcal, createLighterContent } from './recipeChanges';
import { SUBSTITUTION_RULES } from './substitutionRules';

const catalog = loadCatalog();
const options = { catalog, isFoodAvoided: () => false };

function proposeLines(lines, steps = []) {
  const recipe = {
    ...createEmptyContent('en'),
    steps,
    ingredients: matchIngredientLines(lines, { catalog, language: 'en' }),
  };
  return proposeLighterChanges(recipe, options).map(({ ingredient }) => ingredient.line);
}

test('every rule names catalog foods', () => {
  const ids = SUBSTITUTION_RULES.flatMap(({ foodIds, replacementIds = foodIds }) =>
    `${foodIds} ${replacementIds}`.split(' '),
  );
  expect(ids.filter((id) => !catalog.getFood(id))).toEqual([]);
});

test('a dough keeps more of its fat than a pan dish', () => {
  expect(proposeLines(['100 g butter', '500 g mushrooms'])).toEqual(['50 g butter']);
  expect(proposeLines(['100 g butter', '200 g flour'])).toEqual(['75 g butter']);
});

test('cream is replaced unless it is whipped', () => {
  expect(proposeLines(['200 g heavy cream'])).toEqual([
    '200 g half-and-half (replaces heavy cream)',
  ]);
  expect(proposeLines(['200 g heavy cream'], ['Whip to soft peaks.'])).toEqual([]);
});

test.each(LANGUAGES)(
  'changes to the bundled recipes in %s save energy and give valid copies',
  (language) => {
    for (const recipe of loadBundledRecipes(language)) {
      const changes = proposeLighterChanges(recipe, options);
      expect(
        recipeContentSchema.safeParse(createLighterContent(recipe, changes)).error,
      ).toBeUndefined();
      for (const change of changes) {
        const { line, quantity, unit } = change.ingredient;
        const food = options.catalog.getFood(change.ingredient.food.id);
        const expectedGrams = computeLineGrams(`${quantity} ${unit ?? ''}`, food, catalog);
        expect(computeSavedKcal(recipe, change), line).toBeGreaterThanOrEqual(10);
        expect(
          Math.abs(computeLineGrams(line, food, catalog) / expectedGrams - 1),
          line,
        ).toBeLessThan(0.15);
      }
    }
  },
);
