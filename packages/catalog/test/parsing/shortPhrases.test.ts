import { expect, test } from 'vitest';
import { computeMealTotals } from '../../src/mealTotals';
import { parseText, testSummaries } from './mealSummaries';

test.each([
  ['thin bagel', 100, 130],
  ['1 cup of fat free cottage cheese', 150, 180],
  ['8 pc spicy tuna', 260, 380],
  ['bagel w cc', 340, 420],
  ['chiken nugets', 250, 320],
  ['a cup of chicken fried rice', 310, 390],
  ['155 grams of sweet watermelon', 40, 55],
  ['me and my wife had pizza', 450, 650],
  ['my sister had nachos and I had a coke', 130, 160],
  ['mini coke', 85, 105],
  ['100 g of ice cream, straight from the tub', 190, 220],
  ['2 кружка колбасы', 90, 160],
  ['булка с маком', 270, 380],
  ['горбушка', 60, 110],
  ['пакетик сока', 80, 110],
  ['творог 9 пачка', 280, 330],
  ['молоко 2.5 стакан', 130, 150],
  ['творог 5 200г', 230, 250],
  ['сотка водки', 210, 240],
  ['омлет из 3 яиц с молоком', 260, 340],
  ['ничего кроме кофе', 1, 5],
  ['пили чай с папой', 1, 5],
])('reads "%s" as %i-%i kcal without a review mark', (text, minKcal, maxKcal) => {
  const { kcal, needsReview } = computeMealTotals(parseText(text));

  expect(kcal).toBeGreaterThanOrEqual(minKcal);
  expect(kcal).toBeLessThanOrEqual(maxKcal);
  expect(needsReview).toBe(false);
});

test.each([
  'my coworker had a donut',
  'forgot to eat my apple',
  'need to buy milk',
  'кот съел сосиску',
  'съела бы пиццу',
  'не притронулась к картошке',
])('skips "%s" as not eaten', (text) => {
  expect(parseText(text)).toMatchObject({ items: [], skipped: [text] });
});

test.each(['spilled my latte', "didn't finish my fries", 'bought a dozen eggs', 'сет роллов'])(
  'marks the amount of "%s" for review',
  (text) => {
    expect(parseText(text).items).toMatchObject([{ needsReview: true }]);
  },
);

testSummaries('reads an emoji as a food unless it decorates a word', [
  ['2 🥚 and toast', 'egg 2 piece, toast'],
  ['☕️ и 🥐', 'coffee, croissant'],
  ['🍔🍟', 'cheeseburger, french-fries'],
  ['🍚 200g', 'rice-boiled 200 g'],
  ['had pizza for lunch 🍕', 'pizza'],
  ['🥚 2 eggs', 'egg 2 piece'],
]);

testSummaries('reads a name whose head noun comes first', [
  ['pie pumpkin', 'pumpkin-pie'],
  ['cookie peanut butter', 'peanut-butter-cookie'],
  ['bread butter', 'white-bread, butter'],
]);

testSummaries('applies a number to the right unit', [
  ['shrimp 12', 'shrimp 12 piece'],
  ['330 ml beer x 3', 'beer 990 ml'],
  ['750ml wine, half', 'wine 375 ml'],
  ['cheese on crackers x6', 'cheese, crackers 6 piece'],
  ['масло 10', 'butter 10 g'],
  ['арбуз кг', 'watermelon 1000 g'],
  ['a couple of fries', 'french-fries 3 piece'],
  ['rum and diet coke x2', 'rum 2 shot, coca-cola-diet-coke 2 can'],
  ['a slice of two-layer cake', 'cake 1 slice'],
]);

testSummaries('counts a dish once', [
  ['stir fry. 200g shrimp, 150g broccoli', 'shrimp 200 g, broccoli 150 g'],
  ['General Mills Cheerios cereal', 'cheerios-original'],
  ['an orange popsicle', 'popsicle 1 piece'],
  ['a tub of Greek yogurt', 'greek-yogurt 1 package'],
  ['sloppy joe on a bun', 'sloppy-joe'],
  ['чипсы с сыром и пиво', 'potato-chips, beer'],
]);

test.each([
  ['omelette, 50g spinach, 3 eggs', true],
  ['stir fry, 200g shrimp, 150g broccoli', true],
  ['салат, 100 г тунца, 150 г огурцов', true],
  ['apple, 50g spinach, 3 eggs', false],
])('"%s" is marked as a possible double count: %s', (text, needsReview) => {
  expect(computeMealTotals(parseText(text))).toMatchObject({ needsReview });
});

testSummaries('keeps adjacent foods apart', [
  ['jam on toast', 'jam, toast'],
  ['toast peanut butter banana', 'toast, peanut-butter, banana'],
]);

test.each([
  ['butter pecan ice cream', 'treeNuts'],
  ['banana nut bread', 'treeNuts'],
  ['egg bagel', 'egg'],
  ['asiago bagel', 'milk'],
  ['malted milkshake', 'gluten'],
])('"%s" matches a food in the group %s', (text, group) => {
  expect(parseText(text).items).toMatchObject([
    { food: { groups: expect.arrayContaining([group]) } },
  ]);
});
