import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { buildUserFoodIndex } from '../../diary/addFood/userFoods';
import { createFoodDraft } from '../../diary/entries/entry';
import { MEALS } from '../../diary/entries/meals';
import { createGramAmount } from '../../food/foods/amount';
import { entryContentSchema } from '../../food/foods/entryContent';
import { buildMainNutrients } from '../../food/nutrition/nutrients';
import { createSeededRandom } from '../../platform/common/random';
import { createAvoidMatcher } from '../household/avoidMatcher';
import { listFoodCandidates, listRecipeCandidates } from './candidates';
import { STAPLE_FOOD_IDS } from './stapleFoods';
import {
  composeSuggestions,
  createPortionDraft,
  findNextMeal,
  selectSuggestions,
} from './suggestions';

const catalog = loadCatalog();
const recipes = loadBundledRecipes('en');
const targets = {
  kcal: 2000,
  proteinG: 110,
  carbsG: 240,
  fatG: 66,
  sugarMaxG: 90,
  fiberG: 28,
  waterMl: 2000,
};
const FULL_TOTALS = { kcal: 2000, protein: 110, carbs: 240, fat: 66, sugar: 90, fiber: 28 };
const EVENING_TOTALS = { kcal: 1500, protein: 100, carbs: 200, fat: 55, sugar: 40, fiber: 25 };
const emptyMatcher = createAvoidMatcher([], catalog);

function suggestFoods(totals, eatenIds = [], matcher = emptyMatcher, meal = 'dinner') {
  const entries = eatenIds.map((id) => createFoodDraft(catalog.getFood(id), createGramAmount(140)));
  const index = buildUserFoodIndex({ customFoods: [], favoriteFoods: [], entries }, catalog);
  const context = {
    meal,
    targets,
    totals: { ...EVENING_TOTALS, ...totals },
    usageCounts: index.usageCounts,
  };
  return selectSuggestions(listFoodCandidates(index, catalog, matcher), context, 3);
}

test('every staple is a candidate', () => {
  const index = { userFoods: [], lastAmounts: new Map() };
  expect(listFoodCandidates(index, catalog, emptyMatcher).map(({ id }) => id)).toEqual(
    STAPLE_FOOD_IDS,
  );
});

test.each([
  ['protein', 50, 77],
  ['fiber', 12, 19.6],
  ['fat', 30, 46.2],
  ['carbs', 130, 168],
])('the first suggestion closes a %s gap', (nutrient, consumed, threshold) => {
  const [{ portion, suppliedNutrients }] = suggestFoods({ [nutrient]: consumed });
  expect(suppliedNutrients[0]).toBe(nutrient);
  expect(consumed + portion.nutrients[nutrient]).toBeGreaterThanOrEqual(threshold);
});

test('a food that closes two gaps ranks first', () => {
  expect(suggestFoods({ protein: 62, fiber: 12 })[0].closedGapCount).toBe(2);
});

test('a food that the user often eats ranks first, in the usual amount', () => {
  expect(suggestFoods({ protein: 50 }, Array(4).fill('trout'))[0]).toMatchObject({
    id: 'trout',
    origin: 'usual',
    portion: { amount: { quantity: 140 } },
  });
});

test('sweets, pure fats and alcohol are not candidates, however often they are logged', () => {
  const ids = ['butter', 'dark-chocolate', 'beer', 'olive-oil'];
  const lastAmounts = new Map(ids.map((id) => [id, catalog.getFood(id).defaultAmount]));
  expect(listFoodCandidates({ userFoods: [], lastAmounts }, catalog, emptyMatcher)).toHaveLength(
    STAPLE_FOOD_IDS.length,
  );
});

test('nothing is suggested once the targets are met', () => {
  expect(suggestFoods({ ...FULL_TOTALS, kcal: 1700 })).toEqual([]);
  expect(suggestFoods({ kcal: 2000, protein: 10 })).toEqual([]);
});

test('a planned recipe comes first, in its planned portion', () => {
  const recipe = recipes.find(({ meals }) => !meals.includes('dinner'));
  const candidates = listRecipeCandidates(
    recipes,
    [{ meal: 'dinner', recipe, portion: 1.25 }],
    'dinner',
    emptyMatcher,
  );
  const totals = buildMainNutrients((key) => FULL_TOTALS[key] / 4);
  expect(composeSuggestions([], candidates, { meal: 'dinner', targets, totals })).toMatchObject([
    { id: recipe.id, origin: 'planned', portion: { servingCount: 1.25 } },
    { origin: null },
  ]);
});

test.each(MEALS)(
  'on random days, suggestions for %s fit the remaining energy and the avoid list',
  (meal) => {
    const getRandom = createSeededRandom(meal.length);
    const matcher = createAvoidMatcher(
      [{ preset: 'vegetarian' }, { preset: 'treeNuts' }, { text: 'чечевица' }],
      catalog,
    );
    const recipeCandidates = listRecipeCandidates(recipes, [], meal, matcher);
    for (let dayIndex = 0; dayIndex < 50; dayIndex += 1) {
      const totals = buildMainNutrients((key) => FULL_TOTALS[key] * getRandom() * 0.9);
      const suggestions = [
        ...suggestFoods(totals, [], matcher, meal),
        ...selectSuggestions(recipeCandidates, { meal, targets, totals }, 2),
      ];
      expect(suggestions.length).toBeGreaterThan(0);
      for (const { portion } of suggestions) {
        const { content } = createPortionDraft(portion);
        expect(entryContentSchema.parse(content).nutrients.kcal).toBeCloseTo(
          portion.nutrients.kcal,
          0,
        );
        expect(totals.kcal + portion.nutrients.kcal).toBeLessThanOrEqual(targets.kcal);
        const foodIds = [
          portion.food?.id,
          ...content.portion.ingredients.map((ingredient) => ingredient.foodId),
        ];
        expect(foodIds.flatMap((id) => catalog.getFood(id)?.groups ?? []).join()).not.toMatch(
          /meat|fish|treeNuts/,
        );
        expect(foodIds.join()).not.toContain('lentil');
      }
    }
  },
);

test.each([
  [[], 'lunch', 'lunch'],
  [['lunch'], 'lunch', 'dinner'],
  [['dinner', 'snack'], 'dinner', 'snack'],
])('with %j logged at %s time, the next meal is %s', (loggedMeals, currentMeal, expectedMeal) => {
  expect(
    findNextMeal(
      loggedMeals.map((meal) => ({ meal })),
      currentMeal,
    ),
  ).toBe(expectedMeal);
});
