import { expect, test } from 'vitest';
import { rewriteRows } from '../../src/foods/vocabularyTables';
import { computeMealTotals } from '../../src/mealTotals';
import { parseText } from './mealSummaries';

function testFoodIds(
  title: string,
  cases: [text: string, expectedIds: string][],
  region?: string,
): void {
  test.each(cases)(`${title}: "%s"`, (text, expectedIds) => {
    const meal = parseText(text, { language: /[а-я]/.test(text) ? 'ru' : 'en', region });

    expect(meal.items.map(({ food }) => food.id).join(' ')).toBe(expectedIds);
    expect(computeMealTotals(meal).needsReview).toBe(false);
  });
}

testFoodIds('supplies an implied noun', [
  ['2 over easy', 'egg-fried'],
  ['3 scrambled with cheddar', 'scrambled-eggs cheddar'],
  ['everything with cream cheese', 'bagel cream-cheese'],
  ['large pepperoni, ate 3 slices', 'pepperoni-pizza'],
  ['a slice of pumpkin', 'pumpkin-pie'],
  ['footlong veggie', 'veggie-sub'],
  ['10 boneless', 'boneless-wings'],
  ['beans on 2 toast', 'baked-beans toast'],
  ['queso and chips', 'queso-dip tortilla-chips'],
  ['bowl of cereal', 'breakfast-cereal milk'],
  ['bowl of broccoli cheddar', 'broccoli-cheddar-soup'],
  ['salad with italian', 'green-salad italian-dressing'],
  ['tall dark roast', 'coffee'],
  ['an english with butter', 'english-muffin butter'],
  ['baked with sour cream', 'potato-baked sour-cream'],
  ['2 chocolate chip', 'chocolate-chip-cookie'],
  ['turkey sand on ww', 'turkey-sandwich'],
  ['3 pints', 'beer'],
  ['2 вареных вкрутую', 'egg-boiled'],
  ['два ломтика российского', 'russian-cheese'],
  ['стакан топленого', 'baked-milk'],
  ['ложка оливкового', 'olive-oil'],
  ['тарелка рисовой', 'rice-porridge'],
  ['bowl of lentil', 'lentil-soup'],
]);

testFoodIds(
  'supplies an implied British noun',
  [
    ['egg and chips', 'egg french-fries'],
    ['chilli and rice', 'chili-con-carne rice-boiled'],
    ['a brew', 'tea-with-milk'],
    ['tea was fish fingers', 'fish-sticks'],
  ],
  'GB',
);

testFoodIds('keeps the literal sense outside the context of an implied noun', [
  ['bowl of dry cereal', 'breakfast-cereal'],
  ['bowl of cereal, no milk', 'breakfast-cereal'],
  ['bowl of cereal with almond milk', 'breakfast-cereal almond-milk'],
  ['20 slices of pepperoni', 'pepperoni'],
  ['tripe', 'tripe'],
  ['bowl of lentils', 'lentils-boiled'],
  ['тарелка риса', 'rice-boiled'],
  ['30 г оливок', 'green-olives'],
  ['стакан вишни', 'sour-cherries'],
]);

testFoodIds('adds no food for a word in another sense', [
  ['at the taco stand I had a banana', 'banana'],
  ['at the sushi bar I had miso soup', 'miso-soup'],
  ['on a date I had a steak', 'steak'],
  ['to wrap up the day I had a banana', 'banana'],
  ['to hit my protein goal I had 2 eggs', 'egg'],
  ['a banana, the regular kind', 'banana'],
  ['a crisp apple', 'apple'],
  ['old fashioned cocktail', 'old-fashioned'],
  ['bagel and jam preworkout', 'bagel jam'],
  ['2 eggs, since I am skipping bread', 'egg'],
  ['on this frosty morning I had oatmeal', 'oatmeal'],
  ['a kiwi added a pop of color', 'kiwi'],
  ['at the bbq I had a hot dog', 'hot-dog'],
  ['a truly delicious banana', 'banana'],
  ['on a summer day I had a banana', 'banana'],
  ['on my trip I had a banana', 'banana'],
  ['when I was done I had a banana', 'banana'],
  ['кальмар к пиву', 'squid'],
  ['для белка съел 2 яйца', 'egg'],
]);

testFoodIds('reads a flavor or a sauce as one food', [
  ['salad with avocado lime ranch', 'green-salad ranch-dressing'],
  ['cookies and cream protein bar', 'protein-bar'],
  ['salt and vinegar chips', 'potato-chips'],
  ['blood orange sparkling water', 'sparkling-water'],
  ['beer battered cod', 'battered-fish'],
  ['эпика с манго', 'epica-fruit-yogurt'],
]);

testFoodIds('excludes no food after an idiomatic negation', [
  ["I couldn't say no to a brownie", 'brownie'],
  ['a no-fuss omelet', 'omelette'],
  ['not gonna lie a banana', 'banana'],
]);

testFoodIds('logs only what was eaten', [
  ['toast, forgot the butter', 'toast'],
  ["I don't eat meat so 2 eggs", 'egg'],
  ['dropped the donut, had an apple', 'apple'],
  ['almost bought a donut, got a banana', 'banana'],
  ['had a pear, gonna have lasagna later', 'pear'],
  ['swapped fries for an apple', 'apple'],
  ['picked a banana over the muffin', 'banana'],
  ['neither cake nor ice cream, just an apple', 'apple'],
  ['gave the cookie away and ate the apple', 'apple'],
  ["bought a muffin but haven't eaten it, had an apple", 'apple'],
  ['3 eggs, tossed the yolks', 'egg-white'],
  ['мясо не ем, поэтому 2 яйца', 'egg'],
  ['устояла перед тортом, съела яблоко', 'apple'],
  ['заменила конфеты на яблоко', 'apple'],
  ['съела грушу, вечером буду суши', 'pear'],
]);

testFoodIds('keeps an eaten food beside a verb of intent', [
  ['chose salmon over rice', 'salmon-cooked rice-boiled'],
  ['dropped the kids off and had a latte', 'latte'],
  ['I hate that I ate a donut', 'doughnut'],
]);

testFoodIds('ignores prose', [
  ['On a weeknight my aunt simply handed me a banana', 'banana'],
  ['A dense, fuzzy peach kept me company at the ballpark', 'peach'],
  ['tues: a hunk of bread', 'white-bread'],
  ['натощак до тренировки съела банан', 'banana'],
  ['had a banana with Jessica', 'banana'],
  ['с Димой съели по банану', 'banana'],
  ['второй завтрак: яблоко', 'apple'],
]);

test.each([
  'bought a muffin but only ate the top',
  'pizza, picked the cheese off',
  'a good amount of pasta',
  'salmon plate',
  'subbed an apple for the fries',
  'having pasta tonight',
  'shrimp basket',
  'наелся пельменей до отвала',
])('marks "%s" for review', (text) => {
  expect(computeMealTotals(parseText(text)).needsReview).toBe(true);
});

test('no two rewrite files define a list of the same name', () => {
  const listNames = rewriteRows.flatMap(({ pattern }) => (/^@\w+$/.test(pattern) ? pattern : []));

  expect(listNames).toEqual([...new Set(listNames)]);
});
