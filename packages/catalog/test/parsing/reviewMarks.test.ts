import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { expect, test } from 'vitest';
import { modifierRows } from '../../src/foods/vocabularyTables';
import { loadCatalog } from '../../src/loadCatalog';
import { parseText, testSummaries } from './mealSummaries';

function hasMarkedItem(text: string): boolean {
  return parseText(text).items.some(({ needsReview }) => needsReview);
}

test.each([
  ['an unexplained diet word', 'кето пирог с кроликом', 'пирог с яблоками'],
  ['a dropped food word', 'пицца на курином тесте', 'пицца на работе'],
  ['an unknown verb', 'откусила пиццу', 'поужинала пиццей'],
  ['a name split into foods', 'falafel pita', 'eggs toast coffee'],
  ['a dish made of another food', 'котлета из нута', 'котлета с гречкой'],
  ['a dish of no stated kind', 'a sandwich', 'a ham sandwich'],
  ['an omitted sauce that the recipe lacks', 'tuna melt no ketchup', 'caesar salad no croutons'],
  ['the item of another chain', 'a double double at wendys', 'in n out double double'],
  ['a package of several servings', 'пачка пельменей', 'a can of cola'],
  ['a zero after a name', 'yogurt 0 with honey', 'yogurt with honey'],
  ['an assumed noun', 'one bar', 'one granola bar'],
  ['the weight of a part', 'pasta with pesto, the pasta was 100 g', 'pasta with pesto, 100 g'],
  ['a product without its sauce', 'wendys cobb salad no dressing', 'wendys cobb salad'],
  ['a name in index order', 'pie pumpkin', 'pumpkin pie'],
  ['a part of a dish without a recipe', 'fish sandwich, the fish was 90 g', 'fish sandwich'],
  ['a vague amount', 'most of a large fries', 'a large fries'],
  ['a grain weight that may be dry', 'rice 60 g', 'cooked rice 60 g'],
  ['a unit that suits another sense', 'a bowl of cava', 'a glass of cava'],
])('%s is marked: "%s", unlike "%s"', (_reason, doubtfulText, certainText) => {
  expect(hasMarkedItem(doubtfulText)).toBe(true);
  expect(hasMarkedItem(certainText)).toBe(false);
});

testSummaries('reads additions and preparations', [
  ['cheeseburger extra bacon', 'bacon-cheeseburger'],
  ['брокколи на пару', 'broccoli-boiled'],
  ['rice (70 g dry)', 'rice-dry 70 g'],
  ['30 g of plain (Fritos) corn chips', 'fritos-original 30 g'],
  ['chicken or turkey sausage', 'chicken-sausage'],
  ['90 g of english muffin with raisins', 'english-muffin 90 g'],
  ['200 g of quince drink', 'fruit-punch 200 g'],
  ['oatmeal made with butter, and an orange', 'oatmeal, butter, orange 1 medium'],
  ['2 bagels with 1 tbsp of jam each', 'bagel 2 piece, jam 2 tbsp'],
  ['orange juice from 3 oranges', 'orange-juice'],
  ['грудка индейки 180 г в сыром виде', 'turkey-breast-raw 180 g'],
  ['scrambled eggs with cheese, 3 eggs', 'scrambled-eggs 3 piece, cheese'],
  ["an apple around three o'clock", 'apple 1 medium'],
  ['omelet 3 eggs', 'omelette 210 g'],
  ['an apple dipped in 30 g of honey', 'apple 1 medium, honey 30 g'],
  ['a bagel of 90 grams with 7 grams of butter', 'bagel 90 g, butter 7 g'],
]);

testSummaries('skips food that was bought or made for later or for others', [
  ['made a cake for my coworkers but only had an apple', 'apple 1 medium'],
  ['купила торт, но не ела. съела грушу', 'pear'],
  ['все ели пиццу, а я яблоко', 'apple'],
]);

test('a topping grows with the amount of its main food', () => {
  const getToppingGrams = (text: string) => getAmountGrams(parseText(text).items[1].amount);
  expect(getToppingGrams('3 bagels with jam')).toBe(3 * getToppingGrams('a bagel with jam'));
});

test.each([
  ['eggs', 100],
  ['hash browns', 110],
  ['milk in my coffee', 31],
])('"%s" starts with a default portion of %d g', (text, expected) => {
  expect(getAmountGrams(parseText(text).items[0].amount)).toBeCloseTo(expected, 0);
});

test('a grande drink of a chain weighs its volume', () => {
  const [{ amount }] = parseText('grande starbucks latte').items;
  expect(getAmountGrams(amount)).toBeCloseTo(475, -1);
});

test.each([
  ['500 kcal lunch', { meal: 'lunch', nutrients: { kcal: 500 } }],
  ['burrito 310 calories x2', { nutrients: { kcal: 620 } }],
  ['dinner 850', { meal: 'dinner', nutrients: { kcal: 850 } }],
  ['muffin (label said 420)', { nutrients: { kcal: 420 } }],
  ['перекус калорий на 200', { meal: 'snack', nutrients: { kcal: 200 } }],
])('"%s" states energy', (text, expected) => {
  expect(parseText(text)).toMatchObject({ items: [], quickItems: [expected] });
});

test.each(modifierRows.filter(({ food }) => food))(
  'the generic food $food is in the catalog',
  ({ food }) => {
    expect(loadCatalog().getFood(food)).toBeDefined();
  },
);
