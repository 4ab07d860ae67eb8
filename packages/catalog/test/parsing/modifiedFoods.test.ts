import { expect, test } from 'vitest';
import { computeMealTotals } from '../../src/mealTotals';
import { parseText, testSummaries } from './mealSummaries';

test.each([
  ['skim mocha', 'mocha', 'milk-skim'],
  ['almond milk mocha', 'mocha', 'almond-milk'],
  ['мокко на соевом молоке', 'мокко', 'soy-milk'],
  ['turkey lagman', 'lagman', 'turkey-raw'],
  ['лагман из индейки', 'лагман', 'turkey-raw'],
])('"%s" is "%s" made with %s, under the words of the user', (text, dishText, ingredientId) => {
  const { items } = parseText(text);
  const [dish] = parseText(dishText).items;
  expect(items).toMatchObject([{ food: { id: dish.food.id }, needsReview: false }]);
  expect(items[0].food.name.en.toLowerCase()).toBe(text);
  expect(items[0].food.ingredients.map(({ foodId }) => foodId)).toContain(ingredientId);
  expect(items[0].food.ingredients).toHaveLength(dish.food.ingredients.length);
});

testSummaries('keeps a later modifier or category with its food', [
  ['котлеты 2 шт куриные', 'chicken-kotleta 2 piece'],
  ['коровка 2 конфеты', 'milk-fudge-candy 2 piece'],
  ['эпика с манго', 'epica-fruit-yogurt'],
  ['молоко 1.5', 'milk-1-5'],
  ['almonds, like 20 of them', 'almonds 20 piece'],
  ['a crisp apple', 'apple 1 medium'],
  ['pork chop green beans', 'pork-chop, green-beans'],
  ['kids had pizza i had an apple', 'apple 1 medium'],
]);

test('rice beside a curry is a whole portion', () => {
  expect(parseText('green curry with rice').items[1].amount).toEqual(
    parseText('rice').items[0].amount,
  );
});

test.each([
  ['half a 600 calorie muffin', 300],
  ['половина пиццы, в целой 1400 ккал', 700],
  ['half a muffin 300 kcal', 300],
  ['2 slices 45 calorie bread', 90],
  ['100 calorie pack of almonds x2', 200],
  ['bag of chips 160 per serving, 3 servings', 480],
  ['гранола 50 г, в 100 г 430 ккал', 215],
  ['1 200 ккал за ужин', 1200],
  ['полторы тысячи калорий', 1500],
  ['breakfast 350 lunch 600', 950],
  ['add 80 kcal for cooking oil', 80],
  ['bag says 130 per serving had two servings', 260],
  ['в 100 г 240 ккал, съел 150 г', 360],
  ['три конфеты, каждая 55 ккал', 165],
  ['two hundred calories of chips', 200],
  ['запиши тысячу двести калорий', 1200],
  ['P30 C45 F10', 390],
  ['белки 25 жиры 10 углеводы 40', 350],
  ['just log 1200 for dinner', 1200],
  ['cereal is 150 a cup and i had 2 cups', 300],
  ['zorblax, паста 520 ккал', 520],
])('the figures of "%s" give %i kcal', (text, kcal) => {
  expect(computeMealTotals(parseText(text)).kcal).toBeCloseTo(kcal);
});

test.each([
  ['most of a large fries', true],
  ['1000 eggs', true],
  ['keto pizza', false],
  ['50 g rice', false],
  ['откусила пиццу', false],
])('the mark of "%s" asks only for the amount: %s', (text, isFoodCertain) => {
  expect(parseText(text).items).toMatchObject([{ needsReview: true, isFoodCertain }]);
});

test.each([
  ['Jan 3 dinner: 2 eggs', -8],
  ['2 eggs on the 9th of January', -2],
  ['31 декабря 2 яйца', -11],
])('"%s" is %i days from January 11', (text, dayOffset) => {
  const { items, unrecognized } = parseText(text, { today: '2027-01-11' });
  expect(items).toMatchObject([{ amount: { quantity: 2 }, dayOffset, needsReview: false }]);
  expect(unrecognized).toEqual([]);
});

test('a share of one food leaves the others', () => {
  const { items } = parseText('a hamburger and fries but I only ate half the fries');
  expect(items.map(({ amount }) => amount.quantity)).toEqual([1, 0.5]);
});

testSummaries('reads the amount or the omission of a whole dish', [
  ['240 g protein shake', 'protein-shake 240 g'],
  ['4 chicken nuggets off my plate', 'chicken-nuggets 4 piece'],
  ['авокадо целое', 'avocado'],
  ['пирог с капустой не ела, только яблоко', 'apple'],
  ['a banana and none of the fries', 'banana 1 medium'],
]);

test('a second meat beside the named one is no substitution', () => {
  expect(computeMealTotals(parseText('lamb and chicken soup')).needsReview).toBe(true);
});
