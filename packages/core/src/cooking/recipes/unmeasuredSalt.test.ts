import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { getEntryNutrients } from '../../diary/entries/entryNutrients';
import { replaceIngredients } from '../../food/foods/entryContent';
import { createServingsDraft } from './recipeEntry';

const catalog = loadCatalog();

function createSaltedDraft(saltGrams) {
  const ingredients = [
    { food: catalog.getFood('orange'), grams: 200 },
    { food: catalog.getFood('salt'), grams: saltGrams },
  ];
  return createServingsDraft({ id: 'salad', servings: 1, cookedGrams: null, ingredients }, 1);
}

test.each([0, null])(
  'salt with a mass of %s makes only sodium unknown, also after an edit',
  (saltGrams) => {
    const draft = createSaltedDraft(saltGrams);
    const { portion } = draft.content;
    expect(getEntryNutrients(draft, catalog)).not.toHaveProperty('sodium');
    expect(getEntryNutrients(draft, catalog).vitaminC).toBeCloseTo(106.4);
    expect(replaceIngredients(portion, portion.ingredients).per100g).not.toHaveProperty('sodium');
  },
);

test('weighed salt is counted', () => {
  expect(getEntryNutrients(createSaltedDraft(1), catalog).sodium).toBeCloseTo(387.6, 0);
});
