import { describe, expect, test } from 'vitest';
import { readFoodDefinitions } from '../src/foods/foodDefinitions';
import { computeMealTotals } from '../src/mealTotals';
import { parseText } from './parsing/mealSummaries';

type EnergyCase = [text: string, expectedKcal: number, region?: string];

const ENERGY_TOLERANCE = 0.05;

function testEnergy(title: string, cases: EnergyCase[]): void {
  describe(title, () => {
    test.each(cases)('"%s" has %i kcal and no review mark', (text, expectedKcal, region = 'US') => {
      const { kcal, needsReview } = computeMealTotals(parseText(text, { region }));
      expect(Math.abs(kcal - expectedKcal)).toBeLessThanOrEqual(ENERGY_TOLERANCE * expectedKcal);
      expect(needsReview).toBe(false);
    });
  });
}

testEnergy('a short name selects the plain product, not a variant', [
  ['popeyes 3 tenders', 445],
  ['6 nuggets and a small fry from mcds', 475],
  ['a bag of peanut m&ms', 250],
  ['2 jimmy dean sausage patties', 280],
  ['4 slices oscar mayer turkey', 50],
  ['a can of coke', 140],
  ['coke zero', 0],
]);

testEnergy('a variant or size selects its own product', [
  ['subway footlong spicy italian', 940],
  ['footlong subway steak and cheese', 740],
  ['arbys double beef n cheddar', 630],
  ['pizza hut personal pan pepperoni', 620],
  ['mcdonalds bacon egg and cheese mcgriddle', 430],
  ['dunkin medium iced coffee black', 5],
  ['mini can of coke', 90],
  ['12 peanut m&ms', 141],
  ['non alcoholic heineken', 69],
  ['fairlife 30g shake', 150],
  ['mcds sausage mcmuffin with egg', 480],
  ['subway 12 inch turkey', 540],
  ['dunkin large iced latte', 227],
  ['chipotle bowl with steak, white rice, black beans and cheese', 735],
]);

testEnergy("a chain's items are found apart from its name", [
  ['nandos half chicken, spicy rice and macho peas', 960, 'GB'],
  ['panda teriyaki chicken and super greens', 380],
  ['cfa 8 grilled nuggets, fruit cup', 200],
  ['6 mcnuggets and a medium strawberry milkshake', 606, 'GB'],
  ['popeyes leg and thigh', 440],
  ['wendys chili, and fries from five guys', 1193],
]);

testEnergy('a flavor is no further food', [
  ['quest bar cookies and cream', 190],
  ['quest chips nacho cheese', 140],
  ['larabar apple pie', 220],
  ['grenade oreo bar', 225, 'GB'],
  ['mccoys salt and vinegar', 237, 'GB'],
]);

testEnergy('a word inside a name has no other meaning', [
  ['mountain dew code red', 170],
  ['milky way bar', 240],
  ['yasso bar', 100],
  ['twix bar', 250],
  ['dq chicken strip basket', 1020],
  ['jersey mikes #13', 940],
]);

testEnergy("a store's plain food is the everyday food", [['kirkland almonds 1 oz', 164]]);

test.each([
  'trader joes turkey',
  'trader joes lasagna',
  'panera ham sandwich',
  'kfc 2 piece meal',
  'wendys biggie bag',
])('"%s" fits no one product and has a review mark', (text) => {
  expect(computeMealTotals(parseText(text)).needsReview).toBe(true);
});

test.each([
  'rhubarb crumble',
  'chili, cornbread',
  'green chilies, rice',
  'chili cheeseburger',
  'cava, olives',
  'bananas foster',
  'jack and coke',
  'kettle chips',
  'pb 2 tbsp',
  'fried oreos',
  'vodka coke',
  'crumble',
  'чуду с мясом',
  'пиво крафтовое',
  'my protein shake',
  'долма',
])('"%s" names no brand', (text) => {
  const { items, unrecognized } = parseText(text);
  expect(items.map(({ food }) => food)).not.toContainEqual(
    expect.objectContaining({ kind: 'branded' }),
  );
  expect(items.length + unrecognized.length).toBe(text.split(',').length);
});

test('the display name of each American and British product selects it', () => {
  const misreadIds = readFoodDefinitions().flatMap(({ id, en, product }) => {
    const [region = 'RU'] = product?.regions ?? [];
    if (region === 'RU') return [];
    const { items } = parseText(en[0].replace(/ \(U[KS]\)|,/g, ''), { region });
    return items.length === 1 && items[0]?.food.id === id ? [] : id;
  });
  // This row repeats cadbury-crunchie and stays for the entries that store its id.
  expect(misreadIds).toEqual(['cadbury-crunchie-bar']);
});
