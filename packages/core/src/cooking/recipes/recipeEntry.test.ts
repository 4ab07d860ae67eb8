import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { createFoodDraft } from '../../diary/entries/entry';
import { entryContentSchema } from '../../food/foods/entryContent';
import { sumBy } from '../../platform/common/numbers';
import { createMealContent } from './mealRecipe';
import { recipeDraftSchema } from './recipe';
import { createCookedWeightDraft, createServingsDraft } from './recipeEntry';
import { computeRecipeNutrition } from './recipeNutrition';

const borscht = loadBundledRecipes('en').find(({ id }) => id === 'borscht');
const servingKcal = computeRecipeNutrition(borscht).perServing.kcal;

test.each([0.5, 1, 6])('%d servings log that multiple of the energy', (servingCount) => {
  const { content } = createServingsDraft(borscht, servingCount);
  expect(entryContentSchema.safeParse(content).error).toBeUndefined();
  expect(content.nutrients.kcal).toBeCloseTo(servingKcal * servingCount, 0);
});

test('a cooked weight logs its share of the whole dish', () => {
  const { content } = createCookedWeightDraft(borscht, 400, 3200);
  expect(content.portion.amount.quantity).toBe(400);
  expect(content.nutrients.kcal).toBeCloseTo((servingKcal * borscht.servings) / 8, 0);
});

test('a recipe made from a diary meal has the energy of that meal', () => {
  const quickAdd = {
    name: { en: 'Office cake', ru: 'Office cake' },
    content: {
      portion: null,
      nutrients: { kcal: 300, protein: null, fat: null, carbs: null, sugar: null, fiber: null },
    },
  };
  const banana = createFoodDraft(loadCatalog().getFood('banana'));
  const lunch = [banana, createServingsDraft(borscht, 1), quickAdd].map((draft, index) => ({
    ...draft,
    id: `${index}`,
    meal: 'lunch',
  }));
  const content = createMealContent(
    [...lunch, { ...banana, id: 'other', meal: 'dinner' }],
    'lunch',
    'en',
  );
  expect(recipeDraftSchema.safeParse(content).error).toBeUndefined();
  expect(content.ingredients[0].line).toBe('118 g banana');
  expect(computeRecipeNutrition(content).perServing.kcal).toBeCloseTo(
    sumBy(lunch, (entry) => entry.content.nutrients.kcal),
    0,
  );
});

test('the entry of a recipe does not refer to the catalog dish with the same id', () => {
  expect(loadCatalog().getFood(borscht.id)).toBeDefined();
  expect(loadCatalog().getFood(createServingsDraft(borscht, 1).foodId)).toBeUndefined();
});
