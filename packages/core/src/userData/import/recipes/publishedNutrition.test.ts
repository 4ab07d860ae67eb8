import { expect, test } from 'vitest';
import { parseMealieRecipe } from './mealie';
import { parsePaprikaRecipe } from './paprika';

const FIGURES = { kcal: 310, protein: 21, fat: 9, carbs: 35 };

test.each([
  ['Calories: 310\nSaturated Fat: 2 g\nFat: 9 g\nCarbohydrates: 35 g\nProtein: 21 g', FIGURES],
  ['310 calories; 9 g total fat; 35 g carbs; 21 g protein', FIGURES],
  ['Per 100 g: 120 kcal', undefined],
  ['', undefined],
])('Paprika nutrition %j gives %j', (text, expected) => {
  expect(parsePaprikaRecipe({ nutritional_info: text }).nutrition).toEqual(expected);
});

test.each([
  [
    { calories: '310', protein_content: '21', fat_content: 9, carbohydrate_content: '35 g' },
    FIGURES,
  ],
  [
    { calories: '310 kcal', proteinContent: '21', fatContent: '9', carbohydrateContent: 35 },
    FIGURES,
  ],
  [{ calories: {} }, undefined],
  [null, undefined],
])('Mealie nutrition %j gives %j', (nutrition, expected) => {
  expect(parseMealieRecipe({ nutrition }).nutrition).toEqual(expected);
});
