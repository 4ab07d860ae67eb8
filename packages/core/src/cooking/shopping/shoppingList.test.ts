import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { createFamilyRecipe } from '@tarelka/dev-server/samplePlans';
import { expect, test } from 'vitest';
import { roundTo } from '../../platform/common/numbers';
import {
  checkItem,
  clearCheckedItems,
  dismissItem,
  overrideAmount,
  uncheckItem,
} from './editItems';
import {
  convertEditedCount,
  findScaledUnit,
  getDisplayedAmount,
  listEditableUnits,
} from './purchaseAmounts';
import { createSentRecipe } from './requirements';
import { buildShoppingList } from './shoppingList';
import { parseTypedItems } from './typedItems';

const catalog = loadCatalog();

function createSource(id, lines, servings = 2) {
  return {
    id,
    content: {
      kind: 'recipe',
      recipe: createSentRecipe(createFamilyRecipe(id, lines), servings, catalog),
    },
  };
}

const createTypedSources = (text) =>
  parseTypedItems(text, catalog).map((content, index) => ({ id: String(index), content }));
const listItems = (sources, marks = []) =>
  buildShoppingList({ sources, marks, productSettings: [] }, catalog, 'en');

function listRows(sources, marks) {
  return listItems(sources, marks).map(({ product, amounts, isChecked }) => {
    const amount = amounts
      .map(getDisplayedAmount)
      .map(({ count, key }) => `${roundTo(count, 2)} ${key}`)
      .join(' + ');
    return `${isChecked ? '✓ ' : ''}${product.name.en}: ${amount}`;
  });
}

test.each([
  [['2 onions', '4 onions'], 'Onion: 6 piece'],
  [['2 onions', '4 луковицы'], 'Onion: 6 piece'],
  [['200 g flour', '1 cup of flour'], 'Flour: 325 g'],
  [['200 g xyzzy', '1 cup xyzzy'], 'Xyzzy: 200 g + 1 cup'],
  [['2 slices banana bread', '1 cup banana bread'], 'Banana bread: 2 slice + 1 cup'],
  [['1 l milk', '500 мл молока'], expect.stringMatching(/^Milk.*: 1500 ml$/)],
  [['1 kg xyzzy', '200 g Xyzzy'], 'Xyzzy: 1200 g'],
])('%j merge into one row, from recipes and when typed', (lines, expectedRow) => {
  expect(listRows(lines.map((line) => createSource(line, [line])))).toEqual([expectedRow]);
  expect(listRows(createTypedSources(lines.join(', ')))).toEqual([expectedRow]);
});

test.each([
  ['300 g eggs', /^Egg: 6 piece$/],
  ['5620 g potatoes', /^Potato: 5700 g$/],
  ['1/2 onion', /^Onion: 1 piece$/],
  ['3 cloves garlic', /^Garlic: 1 head$/],
  ['400 g broccoli', /^Broccoli: 1 head$/],
  ['6 tbsp lemon juice', /^Lemon: 2 piece$/],
  ['2 tbsp lime juice', /^Lime: 1 piece$/],
  ['2 celery stalks', /^Celery: 2 stalk$/],
  ['30 slices whole-wheat bread', /^Whole-wheat bread: \d+ g$/],
  ['123 g mushrooms', /: 125 g$/],
  ['5 kg potatoes', /^Potato: 5000 g$/],
  ['560 g cooked rice', /^Rice.*: 200 g$/],
  ['salt to taste', /^Salt: $/],
])('"%s" is listed in an amount that people buy', (line, expectedRow) => {
  expect(listRows([createSource('Dish', [line, '1 l water'])])).toEqual([
    expect.stringMatching(expectedRow),
  ]);
});

test('the parts of a food are bought as the fewest whole ones that yield them', () => {
  const lines = ['3 egg yolks', '2 egg whites', '1 egg', 'zest of 1 lemon', 'juice of 2 lemons'];
  expect(listRows([createSource('Pie', lines)])).toEqual(['Lemon: 2 piece', 'Egg: 4 piece']);
});

test('rows are ordered by aisle and name their recipes', () => {
  const items = listItems([
    createSource('Soup', ['2 eggs', '1 carrot', '1 tsp salt']),
    createSource('Salad', ['1 carrot']),
  ]);
  expect(
    items.map((item) => [item.aisle, item.recipeNames.map(({ en }) => en), item.isInPantry]),
  ).toEqual([
    ['produce', ['Soup', 'Salad'], false],
    ['dairy', ['Soup'], false],
    ['spices', ['Soup'], true],
  ]);
});

test('typed text keeps its words and accepts the separators and decimal marks that people use', () => {
  expect(
    listRows(createTypedSources('- 1,5 kg Apples;\n\n• dish soap,7up, 2 packs of baby wipes')),
  ).toEqual(['Apple: 1500 g', '7up: ', 'Baby wipes: 2 package', 'Dish soap: ']);
  expect(() => parseTypedItems('a'.repeat(4001), catalog)).toThrow('exceeds');
});

test('two onions checked and four more needed leaves four to buy, also after clearing', () => {
  const sources = [createSource('Soup', ['2 onions'])];
  const marks = checkItem(listItems(sources)[0]);
  expect(listRows(sources, marks)).toEqual(['✓ Onion: 2 piece']);
  expect(listRows(sources, uncheckItem(listItems(sources, marks)[0]))).toEqual(['Onion: 2 piece']);

  const largerSources = [createSource('Soup', ['2 onions'], 6)];
  expect(listRows(largerSources, marks)).toEqual(['Onion: 4 piece']);
  const clearedMarks = clearCheckedItems(listItems(sources, marks));
  expect(listRows(sources, clearedMarks)).toEqual([]);
  expect(listRows(largerSources, clearedMarks)).toEqual(['Onion: 4 piece']);
});

test('a checked item stays checked when it is no longer needed or its surplus covers the increase', () => {
  const marks = checkItem(listItems([createSource('Soup', ['1/2 onion'])])[0]);
  expect(listRows([createSource('Soup', [])], marks)).toEqual(['✓ Onion: 1 piece']);
  expect(listRows([createSource('Soup', ['1 onion'])], marks)).toEqual(['✓ Onion: 1 piece']);
});

test('a deleted item returns only for a new source', () => {
  const sources = [createSource('Soup', ['2 onions'])];
  const marks = dismissItem(listItems(sources)[0]);
  expect(listRows(sources, marks)).toEqual([]);
  expect(listRows([...sources, createSource('Stew', ['1 onion'])], marks)).toEqual([
    'Onion: 1 piece',
  ]);
});

test('an edited amount holds in any unit and still follows its source', () => {
  const sources = [createSource('Soup', ['2 onions']), createSource('Stew', ['1 onion'])];
  const [item] = listItems(sources);
  const [amount] = item.amounts;
  const marks = overrideAmount(item, { ...amount, quantity: 10 * amount.unit.grams });
  expect(listRows(sources, marks)).toEqual(['Onion: 10 piece']);
  expect(listRows([createSource('Soup', ['3 onions']), sources[1]], marks)).toEqual([
    'Onion: 11 piece',
  ]);
  expect(
    listRows(sources, overrideAmount(item, { measure: 'package', quantity: 1, unit: null })),
  ).toEqual(['Onion: 1 package']);
});

test.each([
  ['корм для кота 2 кг', 'Корм для кота', 'other'],
  ['зубная паста', 'Зубная паста', 'other'],
  ['coffee filters', 'Coffee filters', 'other'],
  ['hand cream', 'Hand cream', 'other'],
  ['яйца С1 10 шт', 'Egg', 'dairy'],
])('the typed item "%s" is listed as "%s" under %s', (text, name, aisle) => {
  expect(listItems(createTypedSources(text))).toMatchObject([
    { product: { name: { en: name } }, aisle },
  ]);
});

test.each([
  ['metric', 5700, 1000],
  ['metric', 900, 1],
  ['imperial', 900, 453.6],
] as const)(
  'in %s units, %i g is edited in units of %d g',
  (unitSystem, quantity, expectedGrams) => {
    const amount = { measure: 'g', quantity, unit: null } as const;
    const [unit] = listEditableUnits(amount, findScaledUnit(amount, unitSystem));
    expect(unit.quantity).toBeCloseTo(expectedGrams, 1);
  },
);

const listNames = (lines) =>
  listItems([createSource('Dish', lines)]).map(({ product }) => product.name.en);

test.each([
  ['400 g plant-based mince', '400 g beef mince', 'Plant-based mince'],
  ['2 tbsp gluten-free soy sauce', '2 tbsp soy sauce', 'Gluten-free soy sauce'],
  ['2 tbsp soy sauce (gluten-free)', '2 tbsp soy sauce', 'Soy sauce, gluten-free'],
  ['100 g vegan cheese', '100 g cheese', 'Vegan cheese'],
  ['200 ml oat cream', '200 ml cream', 'Oat cream'],
  ['200 g spicy tofu crumbles', '200 g apple crisp', 'Spicy tofu crumbles'],
  ['1 tsp green cardamom seeds', '1 tsp mixed seeds', 'Green cardamom seeds'],
  ['1 chicken stock cube', '500 ml chicken stock', 'Chicken stock cube'],
  ['500 g boneless chicken', '1 whole chicken', 'Boneless chicken'],
  ['400 g canned black beans', '200 g dried black beans', 'Canned black beans'],
  ['1 can black beans, drained', '200 g dried black beans', 'Canned black beans'],
  ['1 vanilla bean', '1 tsp vanilla extract', 'Vanilla bean'],
  ['1 box macaroni and cheese', '200 g macaroni', 'Macaroni and cheese'],
  ['Кусочек имбиря 3 см', '1 tsp ground ginger', 'Ginger'],
  ['200 g orzo', '200 g penne', 'Orzo'],
  ['1 tsp ras el hanout', '1 tsp garam masala', 'Ras el hanout'],
  ['2 tbsp red curry paste', '2 tbsp green curry paste', 'Red curry paste'],
])('"%s" keeps its words and does not merge with "%s"', (line, otherLine, expectedName) => {
  const names = listNames([line, otherLine]);
  expect(names).toHaveLength(2);
  expect(names).toContain(expectedName);
});

test.each([
  ['3 scallions, sliced', '2 green onions'],
  ['1 large ripe tomato', '2 помидора'],
  ['2 garlic cloves, minced', '3 зубчика чеснока'],
  ['1 tsp ground cumin', '1 tsp cumin'],
  ['1 cup Thai basil', 'Базилик тайский — 10 г'],
  ['1 can garbanzo beans', '400 g tin chickpeas'],
  ['zest and juice of 1 orange', '2 oranges'],
  ['2 tbsp gluten-free soy sauce', 'Соевый соус без глютена — 2 ст. л.'],
  ['2 boneless skinless chicken breasts', '300 г куриной грудки'],
  ['500 ml chicken or vegetable stock', '500 ml chicken broth'],
])('"%s" and "%s" are one product', (...lines) => {
  expect(listItems(lines.map((line) => createSource(line, [line])))).toHaveLength(1);
});

test.each([
  ['or 80 g lard', []],
  ['1 carrot and 1 parsnip', ['Carrot', 'Parsnip']],
  ['1 морковь и 2 луковицы', ['Carrot', 'Onion']],
  ['salt and pepper, to taste', ['Black pepper', 'Salt']],
  ['1 onion, peeled and chopped', ['Onion']],
  ['1 and 1/2 cups flour', ['Flour']],
  ['200 g peas and carrots', [expect.stringMatching(/^Peas and carrots/)]],
])('"%s" lists %j', (line, expectedNames) => {
  expect(listNames([line])).toEqual(expectedNames);
});

test('the nutrient food that a user picked does not change the product', () => {
  const recipe = createFamilyRecipe('Dish', ['2 shallots']);
  recipe.ingredients[0].food = catalog.getFood('leek');
  expect(createSentRecipe(recipe, 2, catalog).requirements).toMatchObject([
    { product: { foodId: 'shallot' } },
  ]);
});

test('a typed variant merges with the same variant of a recipe', () => {
  const sources = [
    createSource('Dish', ['2 tbsp gluten-free soy sauce']),
    ...createTypedSources('gluten free soy sauce'),
  ];
  expect(listItems(sources)).toMatchObject([{ key: 'soy-sauce+glutenFree' }]);
});

test('a bundled recipe asks for its own foods, and equally in both languages', () => {
  const [english, russian] = (['en', 'ru'] as const).map((language) =>
    loadBundledRecipes(language).map((recipe) => createSentRecipe(recipe, 2, catalog)),
  );
  expect(russian).toEqual(english);
  const listedIds = new Set(
    english.flatMap(({ requirements }) => requirements.map(({ product }) => product.foodId)),
  );
  const foodIds = loadBundledRecipes('en').flatMap(({ ingredients }) =>
    ingredients.map(({ food }) => food.id),
  );
  expect(new Set(foodIds.filter((id) => !listedIds.has(id)))).toEqual(
    new Set(['water', 'lemon-juice', 'lime-juice']),
  );
});

test('a row keeps the lines that it came from', () => {
  const [item] = listItems([
    createSource('Soup', ['2 onions, sliced'], 4),
    createSource('Щи', ['1 луковица']),
  ]);
  expect(item.origins).toMatchObject([
    { recipeName: { en: 'Soup' }, line: { en: '2 onions, sliced' }, quantity: 440 },
    { line: { ru: '1 луковица' }, quantity: 110 },
  ]);
});

test('an item typed without an amount shows as more than the recipes need', () => {
  const source = createSource('Dish', ['150 g cheese']);
  expect(listItems([source])).toMatchObject([{ hasUnmeasuredExtra: false }]);
  expect(listItems([source, ...createTypedSources('cheese')])).toMatchObject([
    { amounts: [{ quantity: 150 }], hasUnmeasuredExtra: true },
  ]);
});

test.each([
  [1.1, false, 'g', 1100],
  [1.5, true, 'g', 1500],
  [800, true, 'g', 800],
  [1.1, false, 'package', 1],
  [2, true, 'package', 2],
] as const)('%d kg (typed: %s) changed to %s is %d', (count, isTyped, measure, expectedCount) => {
  const amount = { measure: 'g', quantity: 1100, unit: null } as const;
  const edited = { count, isTyped, unit: { ...amount, quantity: 1000 } };
  expect(convertEditedCount(edited, { measure, quantity: 1, unit: null }, amount)).toBe(
    expectedCount,
  );
});
