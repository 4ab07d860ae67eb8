import { describe, expect, test } from 'vitest';
import { parseIngredientLine } from './parseIngredientLine';

describe('quantities', () => {
  test.each([
    ['¼ tsp salt', 0.25],
    ['1/2 tsp salt', 0.5],
    ['1 1/2 tsp salt', 1.5],
    ['1½ tsp salt', 1.5],
    ['1-1/2 tsp salt', 1.5],
    ['1 and 1/2 tsp salt', 1.5],
    ['.5 tsp salt', 0.5],
    ['0.75 tsp salt', 0.75],
    ['12.5 g salt', 12.5],
    ['12,5 g salt', 12.5],
    ['12,5 г соли', 12.5],
    ['12.5 г соли', 12.5],
    ['1,500 g flour', 1500],
    ['1 000 мл воды', 1000],
    ['1,500 кг муки', 1.5],
    ['two thirds of a cup of milk', 2 / 3],
    ['one and a half cups milk', 1.5],
    ['a cup and a half of milk', 1.5],
    ['half a dozen eggs', 6],
    ['two hundred and fifty grams of flour', 250],
    ['twenty-five almonds', 25],
    ['полстакана молока', 0.5],
    ['полторы ложки сахара', 1.5],
    ['два с половиной стакана воды', 2.5],
    ['сто двадцать пять граммов масла', 125],
    ['масло грамм двести', 200],
  ])('reads "%s" as %d', (line, expected) => {
    expect(parseIngredientLine(line).quantity).toBeCloseTo(expected);
  });

  test.each([
    ['2-3 apples', 2, 3],
    ['2 to 3 apples', 2, 3],
    ['two or three apples', 2, 3],
    ['1/2–3/4 cup milk', 0.5, 0.75],
    ['сливки — 50-70 мл', 50, 70],
  ])('reads both bounds of "%s"', (line, quantity, maxQuantity) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, maxQuantity });
  });

  test.each(['1/0 cup milk', '0 g salt', '999999999 eggs', 'salt', 'сливки 33%', ''])(
    'gives no quantity for "%s"',
    (line) => {
      expect(parseIngredientLine(line).quantity).toBeNull();
    },
  );
});

test.each([
  ['Мука 200 г', 200, 'g', 'Мука', null],
  ['200 г муки', 200, 'g', 'муки', null],
  ['молоко 3,2% (тёплое) — 2 ст. л.', 2, 'tbsp', 'молоко 3,2%', 'тёплое'],
  ['сахар: 1 ст.', 1, 'glass', 'сахар', null],
  ['листья мяты — 6 шт.', 6, 'piece', 'листья мяты', null],
  ['соль по вкусу', null, null, 'соль', 'по вкусу'],
  ['2 T butter, softened', 2, 'tbsp', 'butter', 'softened'],
  ['2 t sugar', 2, 'tsp', 'sugar', null],
  ['8 fl. oz. milk', 8, 'flOz', 'milk', null],
  ['1 heaping tablespoon of cocoa', 1, 'tbsp', 'cocoa', null],
  ['pinch of nutmeg', null, 'pinch', 'nutmeg', null],
  ['3 garlic cloves, minced', 3, 'clove', 'garlic cloves', 'minced'],
  ['4 whole cloves', 4, null, 'whole cloves', null],
  [
    '2 boneless, skinless thighs, cut into 1-inch cubes',
    2,
    null,
    'boneless, skinless thighs',
    'cut into 1-inch cubes',
  ],
  ['500g/1lb 2oz potatoes', 500, 'g', 'potatoes', null],
  ['1 (2-inch) piece ginger', 1, 'piece', 'ginger', null],
  ['6 1/2-inch-thick slices bread', 6, 'slice', 'bread', null],
])('divides "%s" into quantity, unit, name and note', (line, quantity, unit, name, note) => {
  expect(parseIngredientLine(line)).toMatchObject({ quantity, unit, name, note });
});

test.each([
  ['1 (14 oz) can tomatoes', 397],
  ['1 can (14 oz) tomatoes', 397],
  ['14-oz can tomatoes', 397],
  ['2 x 400g tins tomatoes', 800],
  ['2 - 15 oz cans pumpkin', 850],
  ['2 steaks (200 g each)', 400],
  ['2 steaks, about 500 g', 500],
  ['1 lb 2 oz beef', 510],
  ['1,5 кг говядины', 1500],
  ['2 cups flour', null],
])('computes the mass of "%s" without a catalog', (line, expected) => {
  expect(parseIngredientLine(line).grams).toBe(expected);
});
