import { AISLES } from '@tarelka/core/food/catalog/catalogTypes';
import { expect, test } from 'vitest';
import { modifierRows } from '../src/foods/vocabularyTables';
import { loadCatalog } from '../src/loadCatalog';
import { computeMealTotals } from '../src/mealTotals';
import { parseText } from './parsing/mealSummaries';

function expectUnmarkedEnergy(text: string, minKcal: number, maxKcal: number, options = {}): void {
  const { kcal, needsReview } = computeMealTotals(parseText(text, options));
  expect(kcal).toBeGreaterThanOrEqual(minKcal);
  expect(kcal).toBeLessThanOrEqual(maxKcal);
  expect(needsReview).toBe(false);
}

test('modifier rows refer only to existing foods and categories', () => {
  const categories: string[] = [...AISLES, 'dish', 'branded'];
  const unknownIds = modifierRows
    .flatMap((row) => [...row.categories, ...(row.food ? [row.food] : [])])
    .filter((id) => !categories.includes(id) && !loadCatalog().getFood(id));
  expect(unknownIds).toEqual([]);
});

test.each([
  ['reduced fat sharp cheddar', 'cheddar-reduced-fat'],
  ['light strawberry ice cream', 'light-ice-cream'],
  ['sugar free tapioca pudding', 'pudding-sugar-free'],
  ['fat free buttermilk dressing', 'ranch-dressing-fat-free'],
  ['nonfat peach greek yoghurt', 'fruit-greek-yogurt-nonfat'],
  ['turkey bratwurst', 'turkey-sausage'],
  ['steamed courgette', 'zucchini-cooked'],
  ['sauteed shrimp', 'shrimp-sauteed'],
  ['bing cherries', 'cherries'],
  ['gluten free pretzels', 'pretzels'],
])('"%s" is %s, without a review mark', (text, expectedId) => {
  expect(parseText(text).items).toMatchObject([{ food: { id: expectedId }, needsReview: false }]);
});

test('a variant keeps the review mark of another unexplained word', () => {
  expect(parseText('keto light strawberry ice cream').items).toMatchObject([
    { food: { id: 'light-ice-cream' }, needsReview: true },
  ]);
});

test.each([
  ['whey isolate', 0, 6],
  ['chicken sausage', 0, 5],
  ['cottage cheese with fruit', 8, 14],
  ['meat ravioli', 19, 30],
  ['fried cod', 8, 14],
  ['strawberry yogurt', 13, 17],
  ['hot cross bun', 50, 58],
])('100 g of %s has %d to %d g of carbohydrate', (name, minGrams, maxGrams) => {
  const { carbs } = computeMealTotals(parseText(`100 g of ${name}`));
  expect(carbs).toBeGreaterThanOrEqual(minGrams);
  expect(carbs).toBeLessThanOrEqual(maxGrams);
});

test.each([
  ['100 g of hummus', 210, 280],
  ['1 oz of beef jerky', 70, 100],
  ['a glass of cashew milk', 25, 60],
  ['a mince pie', 200, 270],
  ['a crab cake', 150, 260],
  ['a chocolate bar', 200, 260],
  ['cheerios', 130, 180],
  ['some ice cream', 200, 300],
  ['a cheeseburger', 400, 560],
  ['onion', 5, 20],
  ['a scoop of peanut butter', 170, 210],
  ['a medium bag of tortilla chips', 250, 300],
  ['a bottle of beer', 140, 165],
  ['a bowl of nuts', 400, 600],
  ['a plate of fries', 500, 700],
  ['14 walnut halves', 170, 200],
  ['2 slices of sprouted bread', 150, 170],
  ['100 g of pistachios in the shell', 270, 330],
])('"%s" has %d to %d kcal', (text, minKcal, maxKcal) => {
  expectUnmarkedEnergy(text, minKcal, maxKcal);
});

test('a Russian cheeseburger is the small fast-food one', () => {
  expectUnmarkedEnergy('чизбургер', 280, 340, { language: 'ru' });
});

test.each([
  ['a big red apple', 'apple'],
  ['toast at uni', 'toast'],
])('no synonym made of common words captures "%s"', (text, expectedId) => {
  expect(parseText(text).items.map(({ food }) => food.id)).toEqual([expectedId]);
});
