import { expect, test } from 'vitest';
import { computeMealTotals } from '../../src/mealTotals';
import { parseText, summarizeMeal, testSummaries } from './mealSummaries';

testSummaries('replaces a dish by the parts that follow it', [
  ['ham sandwich. 2 slices rye, 60 g ham', 'rye-bread 2 slice, ham 60 g'],
  [
    'chicken salad: 150g chicken breast, 2 cups lettuce',
    'chicken-breast-cooked 150 g, lettuce 2 cup',
  ],
  ['smoothie - 1 banana, 1 cup milk', 'banana 1 medium, milk 1 cup'],
  ['yogurt bowl (200g greek yogurt, 30g granola)', 'greek-yogurt 200 g, granola 30 g'],
  ['омлет. 2 яйца, 50 мл молока', 'egg 2 piece, milk-2-5 50 ml'],
]);

testSummaries('keeps a food that its list only adds to', [
  ['toast (10 g butter, 20 g jam)', 'toast, butter 10 g, jam 20 g'],
  ['toast with butter and 1 tbsp peanut butter', 'toast, butter, peanut-butter 1 tbsp'],
  ['burger - fries and coke', 'hamburger, french-fries, coca-cola-classic'],
  ['салат, оливье', 'cucumber-and-tomato-salad, olivier-salad'],
  ['суп. 2 куска хлеба, 1 картошка', 'vegetable-soup, white-bread 2 slice, potato-boiled 1 medium'],
  ['omelet, 2 slices of toast', 'omelette, toast 2 slice'],
  ['salad. 2 eggs, 1 apple', 'green-salad, egg 2 piece, apple 1 medium'],
  ['toast with butter weighing 10 g', 'toast, butter 10 g'],
  ['cereal with milk and a glass of milk', 'breakfast-cereal, milk, milk 1 glass'],
  ['chicken salad and chicken wrap', 'chicken-salad, chicken-wrap'],
  ['cake with crisps', 'cake, potato-chips'],
  ['сок 100 г мороженого', 'fruit-juice, ice-cream 100 g'],
  ['eggs for breakfast, 2 eggs for lunch', 'egg, egg 2 piece'],
]);

testSummaries('gives a later amount or kind to its food', [
  ['творог с бананом. творога 180 г', 'tvorog 180 g, banana'],
  ['had a muffin. it was blueberry', 'blueberry-muffin 1 medium'],
  ['2 slices from a large pizza', 'pizza 2 slice'],
  ['cola, pepsi', 'pepsi-cola'],
  ['даниссимо с шоколадом', 'danissimo-tvorog-dessert'],
  ['cheese, cheddar, 30g', 'cheddar 30 g'],
  [
    'salmon and potatoes: salmon 140g cooked, potatoes 200g boiled',
    'salmon-cooked 140 g, potato-boiled 200 g',
  ],
  [
    'salmon and rice: salmon 140g cooked, rice 200g boiled',
    'salmon-cooked 140 g, rice-boiled 200 g',
  ],
  ['salmon and rice, about 200g each', 'salmon-cooked 200 g, rice-boiled 200 g'],
  ['30 g each of cheddar and ham', 'cheddar 30 g, ham 30 g'],
]);

test.each([
  ['got 6 wings and fries but only ate the wings', 'chicken-wings 6 piece', 'fries'],
  ['взял бургер и картошку, съел только бургер', 'hamburger', 'картошку'],
  ['cooked bacon for everyone but only ate eggs', 'egg', 'bacon'],
  ["a hot dog and chips, didn't touch the chips", 'hot-dog 1 piece', 'chips'],
])('"%s" logs only what was eaten', (text, expected, skippedText) => {
  expect(summarizeMeal(text)).toBe(expected);
  expect(parseText(text).skipped).toEqual([expect.stringContaining(skippedText)]);
});

test.each([
  ['Биг хит и средняя картошка', 820, 900],
  ['додо пепперони 25 см', 950, 1150],
  ['додо сырная 25 см половина', 400, 520],
  ['2 slices bread 70 cal a slice', 140, 140],
  ['30p 40c 10f', 370, 370],
  ['пиво 0.5 х3', 600, 700],
  ['спрайт без сахара', 0, 10],
])('"%s" has %d to %d kcal and no mark', (text, minKcal, maxKcal) => {
  const { kcal, needsReview } = computeMealTotals(parseText(text, { language: 'ru' }));
  expect(kcal).toBeGreaterThanOrEqual(minKcal);
  expect(kcal).toBeLessThanOrEqual(maxKcal);
  expect(needsReview).toBe(false);
});

testSummaries('applies an amount without a noun to the last dish', [
  ['pizza for dinner. 3 slices', 'pizza 3 slice'],
  ['rice cakes. had 4', 'rice-cake 4 piece'],
  ['had some milk, like 2 cups of 2%', 'milk-2 2 cup'],
  ['had almonds, about 20', 'almonds 20 piece'],
  ['rice with dinner, 1.5 cups', 'rice-boiled 1.5 cup'],
  ['творог 70 г и добавка 50 г', 'tvorog 70 g, tvorog 50 g'],
  ['4 out of 6 mozzarella sticks', 'mozzarella-sticks 4 piece'],
  ['rather than soda i drank sparkling water', 'sparkling-water'],
  ['100g grapes sorry 200g', 'grapes 200 g'],
  ['клубника 200 г, точнее 300', 'strawberries 300 g'],
  ['ordered 3 bananas but only ate one', 'banana 1 medium'],
  ['a banana, then two more', 'banana 1 medium, banana 2 medium'],
  ['a banana at lunch and another at dinner', 'banana 1 medium, banana 1 medium'],
  ['стакан кефира и потом ещё стакан', 'kefir 1 glass, kefir 1 glass'],
  ['грецкие орехи, орехов 20 г', 'walnuts 20 g'],
  ['творог со сметаной: творог 150 г, сметана 30 г', 'tvorog 150 g, sour-cream 30 g'],
]);

testSummaries('counts no food by a time or a distance', [
  ['a banana at mile 8', 'banana 1 medium'],
  ['после 18 только огурец', 'cucumber'],
  ['ужин в 23:00 стакан кефира', 'kefir 1 glass'],
]);
