import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { expect, test } from 'vitest';
import { createPortionContent, replaceIngredients } from '../../food/foods/entryContent';
import { listIngredientEdits } from './ingredientEdits';
import { createSnapshotFood, rankRecentFoods } from './recentFoods';

const createPart = (name, grams, kcal) => ({
  foodId: name,
  name: { en: name, ru: name },
  grams,
  per100g: { kcal, protein: 0, fat: 0, carbs: 0, sugar: 0, fiber: 0 },
});
const [bread, cheese, ham] = [
  createPart('bread', 30, 260),
  createPart('cheese', 20, 400),
  createPart('ham', 20, 150),
];
const slice = {
  amount: { quantity: 1, unit: { key: 'slice', grams: 30 } },
  per100g: bread.per100g,
  ingredients: [],
};

test.each([slice, undefined])(
  'a recent food repeats without an added ingredient (%#)',
  (basePortion) => {
    const content = {
      ...createPortionContent(replaceIngredients(slice, [bread, cheese])),
      basePortion,
    };
    const entry = createSampleEntry({ name: bread.name, foodId: bread.foodId, content });
    expect(content.nutrients.kcal).toBe(158);
    expect(rankRecentFoods([entry], 'breakfast', 0)[0].content.nutrients.kcal).toBe(78);
    expect(createSnapshotFood(entry)).toMatchObject({ per100g: { kcal: 260 }, ingredients: [] });
    expect(listIngredientEdits(entry)).toEqual({ added: [cheese.name], removed: [] });
  },
);

test('a dish lists its edits, and an unedited one lists none', () => {
  const basePortion = replaceIngredients(slice, [bread, ham]);
  const content = createPortionContent(replaceIngredients(basePortion, [bread, cheese]));
  expect(listIngredientEdits(createSampleEntry({ content: { ...content, basePortion } }))).toEqual({
    added: [cheese.name],
    removed: [ham.name],
  });
  expect(listIngredientEdits(createSampleEntry({ content }))).toEqual({ added: [], removed: [] });
});
