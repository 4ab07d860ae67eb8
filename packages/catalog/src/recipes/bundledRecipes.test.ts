import { recipeContentSchema } from '@tarelka/core/cooking/recipes/recipe';
import { findCover, renderCoverSvg } from '@tarelka/core/cooking/recipes/recipeCover';
import { computeRecipeNutrition } from '@tarelka/core/cooking/recipes/recipeNutrition';
import { scaleIngredient } from '@tarelka/core/cooking/recipes/scaleIngredient';
import { findStepDurations } from '@tarelka/core/cooking/recipes/durations';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import { getUnitKind, MEASURE_UNITS } from '@tarelka/core/food/parsing/measureUnits';
import { parseIngredientLine } from '@tarelka/core/food/parsing/parseIngredientLine';
import { LANGUAGES } from '@tarelka/core/platform/common/language';
import { describe, expect, test } from 'vitest';
import { loadBundledRecipes } from '../loadBundledRecipes';
import { loadCatalog } from '../loadCatalog';
import { readGeneratedFile } from '../readGeneratedFile';
import { createIngredientResolver } from './bundledIngredients';
import { readTagNames } from './recipeDefinitions';

const KCAL_RANGES = {
  breakfast: [350, 500],
  lunch: [450, 700],
  dinner: [450, 700],
  snack: [120, 280],
};
const SIDE_KCAL_RANGE = [80, 280];
const MAIN_WITHOUT_SIDE_KCAL_RANGE = [270, 450];
const EXCLUDED_GROUPS =
  'peanuts treeNuts milk egg gluten soy fish shellfish sesame meat honey'.split(' ');

const catalog = loadCatalog();
const recipes = loadBundledRecipes('en');
const tagNames = readTagNames();

function listGroups(recipe) {
  return recipe.ingredients.flatMap(({ food }) => catalog.getFood(food.id).groups);
}

function hasTag(recipe, tagKey) {
  return recipe.tags.includes(tagNames[tagKey].en);
}

function listKcalRanges(recipe) {
  if (hasTag(recipe, 'side')) return [SIDE_KCAL_RANGE];
  if (hasTag(recipe, 'needsSide')) return [MAIN_WITHOUT_SIDE_KCAL_RANGE];
  return recipe.meals.map((meal) => KCAL_RANGES[meal]);
}

describe.each(LANGUAGES)('bundled recipes in %s', (language) => {
  const localizedRecipes = loadBundledRecipes(language);

  test('are valid content with every ingredient matched', () => {
    expect(localizedRecipes.length).toBeGreaterThanOrEqual(305);
    expect(new Set(localizedRecipes.map(({ title }) => title)).size).toBe(localizedRecipes.length);
    for (const recipe of localizedRecipes) {
      expect(recipeContentSchema.safeParse(recipe).error, recipe.id).toBeUndefined();
      expect(computeRecipeNutrition(recipe).unmatchedCount, recipe.id).toBe(0);
      expect(recipe.steps.length, recipe.id).toBeGreaterThanOrEqual(2);
    }
  });

  test('have lines that state the stored amount, also after scaling', () => {
    const ingredients = new Map(
      localizedRecipes.flatMap((recipe) => recipe.ingredients.map((item) => [item.line, item])),
    );
    const getUnitSize = (unit) =>
      MEASURE_UNITS[unit]?.milliliters ?? MEASURE_UNITS[unit]?.grams ?? 1;
    const mismatches = [...ingredients.values()]
      .flatMap((ingredient) => [ingredient, scaleIngredient(ingredient, 3, language)])
      .filter(({ line, quantity, unit }) => {
        // Scaling converts to the nearest kitchen measure, as from 18 tbsp to 1 cup + 2 tbsp.
        const terms = line.split(' + ').map((term) => parseIngredientLine(term));
        const size = terms.reduce((sum, term) => sum + term.quantity * getUnitSize(term.unit), 0);
        const tolerance = (terms[0].unit ?? 'piece') === (unit ?? 'piece') ? 1e-6 : 0.06;
        return (
          terms.some((term) => getUnitKind(term.unit) !== getUnitKind(unit)) ||
          Math.abs(size / (quantity * getUnitSize(unit)) - 1) > tolerance
        );
      });
    expect(mismatches.map(({ line }) => line)).toEqual([]);
  });
});

test('both languages name the same durations in each step', () => {
  const listDurations = (language) =>
    Object.fromEntries(
      loadBundledRecipes(language).map(({ id, steps }) => [
        id,
        steps.map(findStepDurations).join(' | '),
      ]),
    );
  expect(listDurations('ru')).toEqual(listDurations('en'));
});

test('every recipe takes 10 to 60 minutes and has a serving that suits its meals', () => {
  const outliers = recipes.filter((recipe) => {
    const { kcal } = computeRecipeNutrition(recipe).perServing;
    const isSuitable = listKcalRanges(recipe).every(([min, max]) => kcal >= min && kcal <= max);
    return !isSuitable || recipe.minutes < 10 || recipe.minutes > 60;
  });
  expect(outliers.map(({ id }) => id)).toEqual([]);
});

test('side dishes, and no other recipes, have no meals', () => {
  const sideDishes = recipes.filter((recipe) => hasTag(recipe, 'side'));
  expect(sideDishes.length).toBeGreaterThanOrEqual(25);
  expect(recipes.filter(({ meals }) => meals.length === 0)).toEqual(sideDishes);
});

test.each([
  ['breakfast', 6, 60],
  ['lunch', 7, 60],
  ['dinner', 9, 20],
  ['snack', 6, 60],
])(
  '%s has %i vegan recipes within %i minutes that are free of every major allergen',
  (meal, minCount, maxMinutes) => {
    const candidates = recipes.filter(
      (recipe) =>
        recipe.meals.includes(meal) &&
        recipe.minutes <= maxMinutes &&
        !listGroups(recipe).some((group) => EXCLUDED_GROUPS.includes(group)),
    );
    expect(candidates.length).toBeGreaterThanOrEqual(minCount);
  },
);

test.each([
  [
    'red-lentil-dal',
    [
      'Indian',
      'Budget',
      'Batch cooking',
      'Quick',
      'Vegetarian',
      'Vegan',
      'Gluten-free',
      'Dairy-free',
    ],
  ],
  [
    'teriyaki-salmon',
    ['Asian', 'Kid-friendly', 'Quick', 'Fish and seafood', 'Dairy-free', 'High protein'],
  ],
  ['blini', ['Russian', 'Kid-friendly', 'Vegetarian']],
])('the diet tags of %s follow from its ingredients', (recipeId, expectedTags) => {
  expect(recipes.find(({ id }) => id === recipeId).tags).toEqual(expectedTags);
});

test('every recipe has its own cover, and other recipes get the cover of their meal', () => {
  const bundle = JSON.parse(readGeneratedFile('recipes.catalog'));
  for (const recipe of recipes) {
    expect(findCover(bundle, recipe)).toBe(bundle.covers[recipe.id]);
    expect(bundle.covers[recipe.id].dishLayers.length, recipe.id).toBeGreaterThan(1);
    expect(renderCoverSvg(bundle, findCover(bundle, recipe), true)).not.toContain('undefined');
  }
  const foodLayers = recipes.map(({ id }) => JSON.stringify(bundle.covers[id].dishLayers.slice(1)));
  expect(
    recipes.filter((_, index) => foodLayers.indexOf(foodLayers[index]) < index).map(({ id }) => id),
  ).toEqual([]);
  for (const meal of MEALS)
    expect(findCover(bundle, { illustration: 'constructor', meals: [meal] })).toHaveProperty(
      'dishLayers',
    );
});

test.each([
  ['2 unknown-key', /names no key/],
  ['2 tbsp rice', /no mass for unit "tbsp"/],
])('the reference "%s" fails the build', (reference, expectedError) => {
  expect(() => createIngredientResolver()(reference)).toThrow(expectedError);
});
