import { expect, test } from 'vitest';
import { buildNutrients } from '../nutrition/nutrients';
import { createGramAmount } from './amount';
import {
  createPortionContent,
  isValidEntryAmount,
  replaceIngredients,
  resizePortion,
} from './entryContent';

function createIngredient(grams, kcal) {
  return {
    foodId: null,
    name: { en: 'x', ru: 'x' },
    grams,
    per100g: buildNutrients((key) => (key === 'kcal' ? kcal : null)),
  };
}

const RICE = createIngredient(100, 360);
const PORTION = {
  amount: createGramAmount(300),
  per100g: createIngredient(100, 120).per100g,
  ingredients: [RICE],
};

test('halving a portion halves its nutrients and ingredients', () => {
  const content = createPortionContent(resizePortion(PORTION, createGramAmount(150)));
  expect([content.nutrients.kcal, content.portion.ingredients[0].grams]).toEqual([180, 50]);
});

test('an ingredient of 0.6 g at 900 kcal per 100 g adds 5.4 kcal', () => {
  expect(
    createPortionContent(replaceIngredients(PORTION, [RICE, createIngredient(0.6, 900)])).nutrients
      .kcal,
  ).toBe(365.4);
});

test('an entry weighs 1 to 3,000 g', () => {
  expect(
    [0.9, 1, 3000, 3000.1].map((grams) => isValidEntryAmount(createGramAmount(grams))),
  ).toEqual([false, true, true, false]);
});
