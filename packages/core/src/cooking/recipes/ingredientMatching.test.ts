import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { applyCookingMethod } from './cookingMethod';
import {
  matchIngredientLine,
  reviseIngredientLine,
  splitRevisedIngredient,
} from './ingredientLines';
import { splitLineFoods } from './lineParts';
import { computeIngredientKcal } from './recipeNutrition';

const catalog = loadCatalog();
const matchLine = (line) => matchIngredientLine(line, { catalog, language: 'en' });

test.each([
  ['3 cups shredded chicken', 'chicken-cooked', 420],
  ['200 g leftover rice', 'rice-boiled', 200],
  ['2 cups quinoa (measured after cooking)', 'quinoa-boiled', 370],
  ['2 pears (or 4 canned pear halves)', 'pear', 356],
  ['100 g sour cream (reduced fat)', 'sour-cream-light', 100],
  ['100 g sour cream (or low fat)', 'sour-cream', 100],
  ['500 g ground beef (15% fat)', 'ground-beef-raw', 500],
  ['500 g 5% fat ground beef', 'ground-beef-95-lean-raw', 500],
  ['500 g 20% fat beef mince', 'ground-beef-80-lean-raw', 500],
  ['100 g butter (82% fat)', 'butter', 100],
  ['100 g cottage cheese (4%)', 'cottage-cheese', 100],
  ['500 g ground beef (lean, 90%)', 'ground-beef-90-lean-raw', 500],
  ['100 g bacon (fat reserved)', 'bacon-raw', 100],
  ['8 small tortillas flour or corn', 'flour-tortilla', 240],
  ['1 kg beef short ribs', 'beef-short-ribs-raw', 1000],
  ['500 g goat meat', 'goat-meat-raw', 500],
  ['500 g chuck steak', 'beef-chuck-raw', 500],
  ['100 g white chocolate bar', 'white-chocolate', 100],
  ['80 g steel cut oats', 'steel-cut-oats', 80],
  ['1 cup sliced almonds', 'sliced-almonds', 92],
  ['1 cup almonds', 'almonds', 143],
  ['10 pearl onions', 'pearl-onions', 150],
  ['10 chiles de arbol', 'arbol-chili', 5],
  ['400 g fresh rice noodles', 'fresh-rice-noodles', 400],
  ['400 g rice noodles', 'rice-noodles-dry', 400],
  ['1 container ricotta', 'ricotta', 425],
  ['1 kg pork loin roast', 'pork-loin-raw', 1000],
  ['2 poblano chilies', 'poblano-pepper', 130],
  ['100 g smoky tofu crumbles', 'tofu', 100],
  ['10 cardamom seeds', 'cardamom', 2],
  ['200 g mussel meat', 'mussels-raw', 200],
  ['2 cups pork or beef stock', 'beef-broth', 480],
  ['30 g pistachio or walnut oil', 'walnut-oil', 30],
  ['30 g butter or walnut oil', 'butter', 30],
  ['2 beef stock cubes', 'bouillon-cube', 20],
  ['500 g boneless chicken', 'chicken-thigh-raw', 500],
  ['200 g dried red kidney beans', 'kidney-beans-dry', 200],
  ['500 g swordfish', 'swordfish-raw', 500],
  ['200 g plain biscuits, crushed', 'digestive-biscuit', 200],
  ['500 g frozen french fries', 'oven-fries', 500],
  ['50 g sun-dried tomatoes, drained', 'sun-dried-tomatoes-in-oil', 50],
  ['100 g vegan mozzarella', 'dairy-free-slices', 100],
  ['100 g dairy-free milk', 'soy-milk', 100],
  ['4 lettuce leaves', 'lettuce', 40],
  ['1 onion (small, diced)', 'onion', 70],
  ['Масло для фритюра — 500 г', 'vegetable-oil', 500],
  ['Масло — 50 г', 'butter', 50],
  ['Дрожжи (свежие) — 25 г', 'fresh-yeast', 25],
  ['6 листов лазаньи', 'lasagna-sheets', 120],
])('"%s" is %s, %d g', (line, id, grams) => {
  const ingredient = matchLine(line);
  expect([ingredient.food.id, ingredient.grams]).toEqual([id, grams]);
});

test.each([
  ['1-2 pounds ground beef', true],
  ['200 g walnuts (optional)', true],
  ['200 g vegan cheddar', true],
  ['1 batch buttermilk biscuits', true],
  ['1 package bulk sausage', true],
  ['4 naan', true],
  ['2-3 garlic cloves', undefined],
  ['1 tsp sugar (optional)', undefined],
  ['200 g vegan sausages', undefined],
])('isUncertain of "%s" is %s', (line, expected) => {
  expect(matchLine(line).isUncertain).toBe(expected);
});

test.each([
  ['4 slices bacon', 'Fry the bacon until crisp and set aside.', 0.4],
  ['500 g ground beef', 'Shape into patties and cook on the grill.', 0.6],
  ['1 whole chicken', 'Roast the chicken for an hour.', 0.6],
  ['1 whole chicken', 'Poach the chicken, then remove the skin.', 0.25],
  ['2 kg pork shoulder', 'Braise for 4 hours and shred.', 0.6],
  ['1 whole chicken', 'Simmer the chicken in the soup.', undefined],
])('"%s" with the step "%s" has the eaten share %s', (line, step, expectedShare) => {
  const [{ eaten }] = applyCookingMethod(
    { ingredients: [matchLine(line)], steps: [step] },
    catalog,
  );
  expect(eaten?.share).toBe(expectedShare);
});

test('a roasted bird loses both its bones and its rendered fat', () => {
  const ingredients = [matchLine('1 whole duck (2 kg)')];
  const [duck] = applyCookingMethod({ ingredients, steps: ['Roast for 2 hours.'] }, catalog);
  expect(duck.eaten).toEqual({ reason: 'refuse', share: 0.72, fatShare: 0.6 });
  expect(computeIngredientKcal(duck)).toBeCloseTo(3780, -2);
});

test.each([
  ['2 crisp eating apples', 'apple', 364],
  ['1 lb veal sweetbreads', 'sweetbreads-raw', 454],
  ['20 guajillo chiles dried', 'dried-chili', 120],
  ['8 large grinder rolls', 'hoagie-roll', 920],
  ['250g lean tuna', 'tuna-raw', 250],
  ['1 punnet of strawberries', 'strawberries', 250],
  ['1 ball of mozzarella, torn', 'fresh-mozzarella', 125],
  ['1 bunch collard greens', 'collard-greens-raw', 280],
  ['6 cornichons', 'pickle', 48],
  ['2 bunches broccolini', 'broccoli', 400],
  ['1/2 cup whole-egg mayonnaise', 'mayonnaise', 110],
  ['1 cup toor dal', 'pigeon-peas-dry', 205],
  ['200 g thick curd', 'yogurt', 200],
  ['10 curry leaves', 'curry-leaves', 1],
  ['Маргарин — 1 пачка', 'margarine', 225],
  ['Язык говяжий — 1 шт.', 'beef-tongue-raw', 1200],
])('the regional name or item "%s" is %s of %d g', (line, foodId, grams) => {
  expect(matchLine(line)).toMatchObject({ food: { id: foodId }, grams });
});

test.each(['1 tsp lobster paste', '2 cups carrot tops', '4 cups coconut rice', '1 tub Cool Whip'])(
  'an ignored head noun, a dish or a generic package is uncertain: "%s"',
  (line) => {
    expect(matchLine(line).isUncertain).toBe(true);
  },
);

test.each([
  ['1/4 cup each walnuts and raisins', ['1/4 cup walnuts', '1/4 cup raisins']],
  ['По 1 ч. л. соли и сахара', ['1 ч. л. соли', '1 ч. л. сахара']],
  ['Лук и морковь — по 1 шт.', ['Лук — 1 шт.', 'Морковь — 1 шт.']],
  ['1 red and 1 green bell pepper', ['1 red bell pepper', '1 green bell pepper']],
  ['sour cream, salsa and guacamole, for serving', ['sour cream', 'salsa', 'guacamole']],
  ['Соль, перец — по вкусу', ['Соль', 'Перец']],
  ['sweet and sour sauce', ['sweet and sour sauce']],
  ['2 carrots, or you can use a parsnip', ['2 carrots, or you can use a parsnip']],
])('"%s" has the parts %j', (line, expectedTexts) => {
  expect(splitLineFoods(line, { catalog, language: 'en' })).toEqual(expectedTexts);
});

test('a line that is edited into two foods is marked, and then split', () => {
  const options = { catalog, language: 'en' } as const;
  const carrot = { ...matchLine('1 carrot'), section: 'Stock' };
  const revised = reviseIngredientLine(carrot, '1 carrot and 1 parsnip', options);
  expect(revised.isUncertain).toBe(true);
  expect(splitRevisedIngredient(revised, options)).toMatchObject([
    { line: '1 carrot', section: 'Stock' },
    { line: '1 parsnip', section: 'Stock' },
  ]);
  const corrected = { ...revised, grams: 200, isUncertain: false };
  expect(splitRevisedIngredient(corrected, options)).toEqual([corrected]);
});

test.each([
  ['3 cups rice', 'Add the cold rice to the wok.', 'rice-boiled'],
  ['3 cups rice', 'Serve over the rice.', 'rice-dry'],
  ['200 g leftover rice', 'Add the rice.', 'rice-boiled'],
  ['1 cup moong dal', 'Add the dal.', 'mung-beans-dry'],
])('"%s" with the step "%s" is %s', (line, step, foodId) => {
  const recipe = { ingredients: [matchLine(line)], steps: [step] };
  expect(applyCookingMethod(recipe, catalog)[0]?.food?.id).toBe(foodId);
});
