import {
  computeLineGrams,
  parseIngredientLine,
} from '@tarelka/core/food/parsing/parseIngredientLine';
import { expect, test } from 'vitest';
import { loadCatalog } from '../../src/loadCatalog';

const catalog = loadCatalog();
const parseLine = (line: string) => parseIngredientLine(line, { catalog, language: 'en' });

test.each([
  ['Мука 200 г', 'flour', 200],
  ['200 г муки', 'flour', 200],
  ['1 (14 oz) can tomatoes', 'canned-tomatoes', 397],
  ['2 cups all-purpose flour, plus more for dusting', 'flour', 250],
  ['1 (15 oz) can black beans, drained', 'black-beans-boiled', 255],
  ['pepper, to taste', 'black-pepper', 0],
  ['1 cup plus 2 tbsp sugar', 'sugar', 225],
  ['1 cup sugar, plus 2 tbsp', 'sugar', 225],
  ['1 cup minus 2 tbsp sugar', 'sugar', 175],
  ['1 cup sugar, less 2 tbsp', 'sugar', 175],
  ['1 cup less sodium chicken broth', 'chicken-broth', 240],
  ['1 cup (130 g) flour', 'flour', 130],
  ['1 stick unsalted butter', 'butter', 113],
  ['3 garlic cloves, minced', 'garlic', 9],
  ['Яйцо С1 — 2 шт.', 'egg', 100],
  ['1 bunch coriander', 'cilantro', 50],
  ['250 g fresh tagliatelle', 'fresh-pasta', 250],
  ['Juice of 1 lemon', 'lemon-juice', 47],
  ['1 pound cake flour', 'cake-flour', 454],
  ['Salt and freshly ground black pepper', 'salt', 0],
  ['яйца — 3 шт.', 'egg', 150],
  ['масло сливочное — 50 г', 'butter', 50],
  ['сливки 33% — 100 г', 'heavy-cream', 100],
])('matches "%s" to %s, %d g', (line, foodId, grams) => {
  expect(parseLine(line)).toMatchObject({ food: { id: foodId }, grams });
});

test.each([
  ['200 g rice', 'rice-dry'],
  ['200 g cooked rice', 'rice-boiled'],
  ['8 oz spaghetti, cooked and drained', 'spaghetti-dry'],
  ['2 chicken breasts', 'chicken-breast-raw'],
  ['4 skinless chicken legs', 'chicken-leg-raw'],
  ['1 cup gluten-free macaroni', 'gluten-free-pasta-dry'],
  ['300 g mashed potatoes', 'mashed-potatoes'],
  ['1 can black beans', 'black-beans-boiled'],
  ['гречка — 1 стакан', 'buckwheat-dry'],
  ['картофель отварной — 3 шт.', 'potato-boiled'],
])('takes the raw or dry form unless the name says otherwise: "%s"', (line, foodId) => {
  expect(parseLine(line).food?.id).toBe(foodId);
});

test.each([
  ['2 cups chicken or vegetable stock', 'chicken-broth'],
  ['2 tbsp butter or olive oil', 'butter'],
  ['1 cup half-and-half', 'cream-10'],
  ['4 oz semi-sweet chocolate', 'chocolate-chips'],
  ['1 tsp pepper', 'black-pepper'],
  ['2 peppers', 'bell-pepper'],
  ['перец — 2 шт.', 'bell-pepper'],
  ['2 chilies', 'chili-pepper'],
  ['4 cloves', 'cloves'],
])('resolves the alternatives or the ambiguous name in "%s"', (line, foodId) => {
  expect(parseLine(line).food?.id).toBe(foodId);
});

test('keeps the stated mass of an unknown ingredient and matches no food', () => {
  expect(parseLine('150 g zorblax')).toMatchObject({
    name: 'zorblax',
    food: null,
    grams: 150,
    confidence: null,
  });
  expect(parseLine('1 tbsp zorblax powder')).toMatchObject({ food: null, grams: null });
});

test('computes the mass of a line for a food that the user chose', () => {
  expect(computeLineGrams('2 cups zorblax', catalog.getFood('sugar')!, catalog)).toBe(400);
});
