import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { createPhraseKey } from '@tarelka/core/food/parsing/phraseKey';
import { describe, expect, test } from 'vitest';
import { loadCatalog } from '../../src/loadCatalog';
import { computeMealTotals } from '../../src/mealTotals';
import { parseText, summarizeMeal, testSummaries } from './mealSummaries';

const catalog = loadCatalog();

test.each([
  ['monster zero', 5, 15],
  ['93/7 ground beef 200g raw', 300, 308],
  ['сникерс мини 3 шт', 130, 230],
  ['2 tbsp pb2', 50, 65],
  ['chick fil a sandwich', 400, 460],
  ['subway 6 inch turkey', 250, 320],
  ['додо пепперони', 330, 420],
  ['протеин 1 скуп на молоке', 240, 280],
  ['protein bar 200 cal 20g protein', 200, 200],
  ['салат цезарь 350 ккал', 350, 350],
  ['chicken and rice 600 kcal', 600, 600],
  ['a banana and a 210 cal protein bar', 310, 320],
  ['2 cookies 140 cal each', 280, 280],
  ['2 батончика по 150 ккал', 300, 300],
  ['zorb 200 g, 150 kcal per 100 g', 300, 300],
  ['40g protein 50g carbs 10g fat', 450, 450],
  ['dinner out ~1,200 cal', 1200, 1200],
  ['a bagel but only ate half', 130, 150],
  ['ordered a large pizza and ate 3 slices', 800, 900],
  ['a few fries', 20, 80],
  ['3 яйца без желтков', 45, 60],
  ['poke no rice', 200, 400],
  ['ужин где-то 500-600 ккал', 550, 550],
  ['steak 12oz ribeye', 850, 1050],
  ['turkey and swiss on rye', 300, 400],
  ['чипсы принглс 40 г', 200, 220],
])('"%s" has %d to %d kcal and no mark', (text, minKcal, maxKcal) => {
  const { kcal, needsReview } = computeMealTotals(
    parseText(text, { language: /[а-я]/.test(text) ? 'ru' : 'en' }),
  );
  expect(kcal).toBeGreaterThanOrEqual(minKcal);
  expect(kcal).toBeLessThanOrEqual(maxKcal);
  expect(needsReview).toBe(false);
});

testSummaries('supplies the implied noun', [
  ['glass of red and some cheese', 'red-wine 1 glass, cheese'],
  ['2 weetabix with semi skimmed', 'weetabix-original 2 piece, milk-2'],
  ['бокал красного', 'red-wine 1 glass'],
  ['big mac meal', 'mcdonalds-big-mac, mcdonalds-french-fries 1 medium, cola 1 medium'],
  [
    'whopper meal with a diet coke',
    'burger-king-whopper, burger-king-french-fries 1 medium, coca-cola-diet-coke 1 can',
  ],
  ['beer and a shot', 'beer, vodka 1 shot'],
  ['огурцы с маслом', 'cucumber, vegetable-oil'],
]);

testSummaries('tells a brand from other uses of its words', [
  ['monkey bread', 'monkey-bread'],
  ['активиа питьевая', 'activia-drinking-yogurt'],
  ['oreo milkshake', 'cookies-and-cream-milkshake'],
  ['chipotle mayo', 'spicy-mayo'],
  ['some kind of soup', 'vegetable-soup'],
  ['балтика 7 две банки', 'baltika-7-export 2 can'],
  ['корень сельдерея', 'celeriac'],
  ['mcdonalds: cheeseburger and fries', 'mcdonalds-cheeseburger, mcdonalds-french-fries'],
]);

test('a lean ratio is not a fraction of the amount', () => {
  expect(getAmountGrams(parseText('8 oz 93/7 ground beef').items[0].amount)).toBeCloseTo(227, 0);
});

test.each([
  'a zorb latte',
  'keto pizza',
  'greek salad from chick fil a',
  'pasta at olive garden',
  'kfc',
  'pizza no crust',
  'sandwich 450',
  'I wanted pizza',
  'shared a plate of nachos',
  'those little cheese things',
  'coffee with a lot of sugar',
])('marks the guess for "%s" and offers other foods', (text) => {
  const [item] = parseText(text).items;
  expect(item.needsReview).toBe(true);
  expect(item.alternatives.length).toBeGreaterThan(0);
  expect(item.alternatives.map(({ food }) => food.id)).not.toContain(item.food.id);
});

test('keeps the words of the user and the stated mass in the alternatives', () => {
  const [item] = parseText('I had 250 g of Zorb pizza').items;
  expect(item.phrase).toBe('Zorb pizza');
  expect(item.alternatives.map(({ amount }) => getAmountGrams(amount))).toEqual([
    250, 250, 250, 250,
  ]);
});

test('stated figures give a quick item without a mass, and a food with one', () => {
  expect(parseText('protein bar 200 cal 20g protein')).toMatchObject({
    items: [],
    quickItems: [{ phrase: 'protein bar', nutrients: { kcal: 200, protein: 20 } }],
  });
  expect(parseText('500 kcal lunch').quickItems).toMatchObject([
    { phrase: '', meal: 'lunch', nutrients: { kcal: 500, protein: null } },
  ]);
  expect(parseText('кбжу 450/30/15/48').quickItems).toMatchObject([
    { nutrients: { kcal: 450, protein: 30, fat: 15, carbs: 48 } },
  ]);
  expect(parseText('yogurt 150 g, 120 kcal').items).toMatchObject([
    { amount: { quantity: 150 }, food: { per100g: { kcal: 80 } } },
  ]);
  expect(parseText('yogurt 10 g, 500 kcal').quickItems).toMatchObject([{ needsReview: true }]);
  expect(parseText('breakfast 300 kcal, lunch 600 kcal').quickItems).toMatchObject([
    { meal: 'breakfast' },
    { meal: 'lunch' },
  ]);
  expect(parseText('burned 300 calories then had a banana')).toMatchObject({
    quickItems: [],
    unrecognized: ['300 calories'],
  });
  expect(summarizeMeal('30 g protein powder')).toBe('protein-powder 30 g');
});

test.each([
  ['wanted pizza but had a salad', 'green-salad', 'wanted pizza'],
  ['фри не брал, только чизбургер', 'cheeseburger', 'фри'],
  ['хотела торт съела яблоко', 'apple', 'хотела торт'],
  ['they were out of bagels so I got a muffin', 'muffin', 'they were out of bagels'],
  ['my wife had pizza, I had a banana', 'banana', 'my wife had pizza'],
  ['от торта отказалась, выпила чай', 'tea', 'от торта отказалась'],
])('logs only what was eaten in "%s"', (text, id, skippedText) => {
  expect(parseText(text)).toMatchObject({
    items: [{ food: { id }, needsReview: false }],
    skipped: [skippedText],
    unrecognized: [],
  });
});

test('later amounts resize the ingredients of their dish', () => {
  const { items } = parseText(
    'turkey sandwich. the turkey was about 90g and the bread was 2 slices of wheat',
  );
  expect(items).toHaveLength(1);
  const { food, amount } = items[0];
  const actual = food.ingredients.map(({ foodId, grams }) => [
    foodId,
    Math.round((grams * getAmountGrams(amount)) / 100),
  ]);
  expect(Object.fromEntries(actual)).toMatchObject({
    'deli-turkey': 90,
    'wheat-bread': 60,
    mayonnaise: 13,
  });
  expect(summarizeMeal('гречка с котлетой, гречки было 150 г')).toBe(
    'buckwheat-boiled 150 g, kotleta',
  );
});

test.each([
  ['breakfast: eggs, toast. lunch: breakfast burrito', 'breakfast, breakfast, lunch'],
  ['breakfast eggs lunch soup', 'breakfast, lunch'],
  ['eggs for breakfast, soup and bread for lunch', 'breakfast, lunch, lunch'],
  ['for breakfast oatmeal and a banana for a snack', 'breakfast, snack'],
  ['yesterday for dinner pizza and a beer', 'dinner -1, dinner -1'],
  ['позавчера на обед борщ', 'lunch -2'],
  ['on Monday I had tacos', '-4'],
  ['pizza from last night after lunch', ''],
  ['вчерашний борщ', ''],
  ['last night I had pizza', 'dinner -1'],
  ['this morning oatmeal, at lunch soup, tonight steak', 'breakfast, lunch, dinner'],
  ['morning snack: an apple', 'snack'],
  ["last night's pizza", ''],
  ['утром каша, днём борщ', 'breakfast, lunch'],
  ['за день выпила литр кефира', ''],
])('assigns meals and dates in "%s"', (text, expected) => {
  const { items } = parseText(text, { today: '2027-01-08' });
  expect(
    items.map(({ meal, dayOffset }) => [meal, dayOffset].filter(Boolean).join(' ')).join(', '),
  ).toBe(expected);
});

test.each([
  ['same as yesterday', { sourceDayOffset: -1 }],
  ["same as yesterday's lunch", { sourceDayOffset: -1, sourceMeal: 'lunch' }],
  ['на ужин то же, что вчера', { sourceDayOffset: -1, sourceMeal: 'dinner', meal: 'dinner' }],
  ['dinner was the same as lunch', { sourceDayOffset: 0, sourceMeal: 'lunch', meal: 'dinner' }],
])('reads "%s" as a copy request', (text, expected) => {
  const { copies, unrecognized } = parseText(text);
  expect({ copies, unrecognized }).toEqual({ copies: [{ text, ...expected }], unrecognized: [] });
});

test.each([
  ['chips', 'potato-chips', 'french-fries'],
  ['a biscuit', 'buttermilk-biscuit 1 piece', 'digestive-biscuit 1 piece'],
  ['a pint of milk', 'milk 16 flOz', 'milk 568 ml'],
  ['fish and chips', 'fish-and-chips', 'fish-and-chips'],
])('"%s" follows the region', (text, expectedInUs, expectedInGb) => {
  expect(summarizeMeal(text, { region: 'US' })).toBe(expectedInUs);
  expect(summarizeMeal(text, { region: 'GB' })).toBe(expectedInGb);
});

test.each([
  'monster zero',
  'chips',
  'pb2',
  'chick fil a sandwich',
  'сникерс мини',
  '93/7 ground beef raw',
  'peppers',
])('search lists the food that the parser logs for "%s" first', (text) => {
  for (const region of ['US', 'GB', 'RU'])
    expect(catalog.searchFoods(text, { language: 'en', region })[0]).toEqual(
      parseText(text, { region }).items[0].food,
    );
});

describe('corrections', () => {
  const food = catalog.getFood('banana');
  const correction = { food, amount: { ...food.defaultAmount, quantity: 3 } };
  const corrections = new Map(
    ['a zorb', 'apple'].map((phrase) => [createPhraseKey(phrase), correction]),
  );

  test.each([
    ['a zorb', 3],
    ['2 Zorbs', 2],
    ['apples', 3],
  ])('resolve "%s" first, keeping a stated amount', (text, quantity) => {
    expect(parseText(text, { corrections })).toMatchObject({
      items: [{ food, amount: { quantity }, needsReview: false }],
      unrecognized: [],
    });
  });

  test('do not apply to other phrases with the same word', () => {
    expect(summarizeMeal('apple pie', { corrections })).toBe('apple-pie');
    expect(createPhraseKey('tea without sugar')).not.toBe(createPhraseKey('tea with sugar'));
  });
});
