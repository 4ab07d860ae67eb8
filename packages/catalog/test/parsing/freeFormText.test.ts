import { createFoodContent } from '@tarelka/core/food/foods/entryContent';
import { describe, expect, test } from 'vitest';
import { parseText, testSummaries } from './mealSummaries';

function computeKcal(text: string): number {
  const { food, amount } = parseText(text).items[0]!;
  return createFoodContent(food, amount).nutrients.kcal;
}

testSummaries('counts a restated food once', [
  ['a stack of three waffles', 'waffle 3 piece'],
  ['a cold drink of 200 g of grape juice', 'grape-juice 200 g'],
  ['a salad of 80 g of kale and 40 g of feta', 'kale 80 g, feta 40 g'],
  ['the yolk of an egg', 'egg-yolk 1 piece'],
  ['a smoothie by blending a pear and 200 ml of kefir', 'pear 1 medium, kefir 200 ml'],
  ['some fruit: a pear and a peach', 'pear 1 medium, peach 1 medium'],
  ['40 g of Fritos, which are corn chips', 'fritos-original 40 g'],
  ['a brownie made from a mix (60 g)', 'brownie 60 g'],
  ['60 g of bread and 40 g of ham, making a sandwich', 'white-bread 60 g, ham 40 g'],
  ['a 50 g hot dog in a 40 g hot dog bun', 'frankfurter 50 g, hot-dog-bun 40 g'],
  ['tacos with 50 g of corn tortillas and 90 g of pork', 'corn-tortilla 50 g, pork-cooked 90 g'],
]);

testSummaries('keeps a further food that resembles a restatement', [
  ['2 eggs and 30 g of ham, then I went for a burger', 'egg 2 piece, ham 30 g, hamburger 1 piece'],
  ['a doughnut with a sausage patty', 'doughnut 1 piece, sausage-patty 1 piece'],
  ['a milkshake with a bagel and an egg', 'milkshake 1 glass, bagel 1 piece, egg 1 piece'],
  [
    'a Greek salad with 90 g of tuna and 2 tbsp of hummus',
    'greek-salad 1 serving, tuna-canned 90 g, hummus 2 tbsp',
  ],
  ['Breakfast: fruit. Snack: a pear', 'mixed-fruit, pear 1 medium'],
]);

testSummaries('gives components to the nearest dish', [
  ['a pear with a hot dog on a white bun', 'pear 1 medium, hot-dog 1 piece'],
  [
    '200 g of grits made with water and risotto made with butter (250 g)',
    'grits 200 g, risotto 250 g',
  ],
  [
    'a burrito filled with beans and rice, a slice of bread',
    'rice-and-bean-burrito 1 piece, white-bread 1 slice',
  ],
  [
    'meatloaf made with beef weighing 150 g, 2 eggs, 30 g of feta',
    'meatloaf 150 g, egg 2 piece, feta 30 g',
  ],
  ['a smoothie made with whole fruit and dairy (400 g)', 'fruit-smoothie 400 g'],
  ['a two-egg omelet with ham', 'omelette 140 g, ham'],
  ['a hot dog bun and a corn dog', 'hot-dog-bun 1 piece, corn-dog 1 piece'],
]);

testSummaries('applies corrections and substitutions', [
  ['a pear, no wait, a peach', 'peach 1 medium'],
  ['200 g rice, I mean pasta', 'pasta-boiled 200 g'],
  ['tea instead of coffee', 'tea'],
  ['instead of lunch I had a pear', 'pear 1 medium'],
  ['вместо риса гречка', 'buckwheat-boiled'],
  ['борщ, котлету не ела', 'borscht'],
  ['chicken wings, skin not eaten', 'chicken-wings-skinless'],
]);

testSummaries('reads no food in restaurant names and idioms', [
  ['Burger King fries', 'burger-king-french-fries'],
  ['an Olive Garden breadstick', 'olive-garden-breadstick 1 piece'],
  ['A pear on a chilly day. It hit the spot!', 'pear 1 medium'],
]);

testSummaries('keeps or reports the words after a preposition', [
  ['chicken in zorblax', 'chicken-cooked, ?zorblax'],
  ['курица в хрюмзеле', 'chicken-cooked, ?хрюмзеле'],
  ['yogurt in bed and a pear in Zorblax', 'yogurt, pear 1 medium'],
  ['после тренировки творог', 'tvorog'],
  ['after zumba kefir', 'kefir'],
]);

testSummaries('applies trailing words to their food', [
  ['rice 70 g dry', 'rice-dry 70 g'],
  ['zorblax 150 g honey 1 tsp', 'honey 1 tsp, ?zorblax 150 g'],
  ['a slice of bread, whole wheat', 'whole-wheat-bread 1 slice'],
  ['Greek yogurt in vanilla flavor', 'greek-yogurt-vanilla'],
  ['рис с курицей и овощами 300 г', 'rice-boiled 180 g, chicken-cooked, mixed-vegetables'],
]);

testSummaries('sizes an item by its length', [
  ['two 10-inch tortillas', 'flour-tortilla 144 g'],
  ['a 5" tortilla', 'flour-tortilla 18 g'],
  ['a footlong tuna sub', 'tuna-sub 2 piece'],
  ['пицца 25 см', 'pizza 4 slice'],
  ['a slice of a 16-inch pizza', 'pizza 1 slice'],
]);

testSummaries('distinguishes pieces, portions and whole items', [
  ['12 fries', 'french-fries 12 piece'],
  ['a Greek salad', 'greek-salad 1 serving'],
  ['a California roll', 'california-roll 1 serving'],
  ['a chicken kebab', 'chicken-shashlik 1 serving'],
  ['a piece of French bread', 'baguette 1 slice'],
  ['a wedge of watermelon', 'watermelon 1 slice'],
  ['a pudding cup', 'vanilla-pudding 1 package'],
  ['a double espresso', 'espresso 2 shot'],
  ['двойная порция плова', 'plov 2 serving'],
  ['полшоколадки и четверть дыни', 'milk-chocolate 0.5 bar, cantaloupe 200 g'],
]);

testSummaries('reads slang and abbreviations', [
  ['choc milk and a cheese sarnie', 'chocolate-milk, cheese-sandwich 1 piece'],
  ['бутер с сыром и маслом', 'open-butter-and-cheese-sandwich'],
]);

describe('"without" on a food with no ingredient list', () => {
  test('subtracts a usual filling from each piece', () => {
    expect(computeKcal('2 cheeseburgers without cheese')).toBeCloseTo(
      computeKcal('2 cheeseburgers') - 2 * computeKcal('cheese'),
      0,
    );
  });

  test.each([
    ['пицца без сыра', 'low'],
    ['granola without honey', 'low'],
    ['a hamburger without cheese', 'high'],
    ['coffee without sugar', 'high'],
  ])('"%s" has %s confidence', (text, confidence) => {
    expect(parseText(text).items).toMatchObject([{ text, confidence }]);
  });
});

test('a dish that lacks its named filling has low confidence', () => {
  expect(parseText('rabbit pie').items).toMatchObject([{ confidence: 'low' }]);
});

test('an underspecified noun is reported instead of matched', () => {
  expect(parseText('a purple drink')).toMatchObject({
    items: [],
    unrecognized: ['a purple drink'],
  });
});
