import type { CatalogFood } from '@tarelka/core/food/catalog/catalogTypes';
import { parseCatalog } from '@tarelka/core/food/catalog/parseCatalog';
import { computeDishPer100g, isValidEntryAmount } from '@tarelka/core/food/foods/entryContent';
import { foodSchema } from '@tarelka/core/food/foods/food';
import { describe, expect, test } from 'vitest';
import { loadCatalog } from '../loadCatalog';
import { readGeneratedFile } from '../readGeneratedFile';
import { readFoodDefinitions } from './foodDefinitions';
import { readUsdaFoods } from './usdaFoods';

const catalog = loadCatalog();
const getFood = (id: string) => catalog.getFood(id)!;
const curatedFoods = catalog.listCuratedFoods();
const referenceFoods = [...readUsdaFoods().keys()].map((ndbNumber) => getFood(`usda:${ndbNumber}`));
const brandedFoods = readFoodDefinitions().flatMap(({ id, product }) =>
  product ? getFood(id) : [],
);
const allFoods = [...curatedFoods, ...brandedFoods, ...referenceFoods];

function listIds(foods: readonly CatalogFood[], predicate: (food: CatalogFood) => boolean) {
  return foods.filter(predicate).map(({ id }) => id);
}

test('holds all of SR28, 1,500 everyday foods, 1,500 dishes and 500 products', () => {
  expect(listIds(allFoods, ({ kind }) => kind === 'reference')).toHaveLength(8789);
  expect(listIds(allFoods, ({ kind }) => kind === 'everyday').length).toBeGreaterThanOrEqual(1500);
  expect(listIds(allFoods, ({ kind }) => kind === 'dish').length).toBeGreaterThanOrEqual(1500);
  expect(listIds(allFoods, ({ kind }) => kind === 'branded').length).toBeGreaterThanOrEqual(500);
});

test('every food can be logged at its default amount', () => {
  expect(
    listIds(
      allFoods,
      (food) => !foodSchema.safeParse(food).success || !isValidEntryAmount(food.defaultAmount),
    ),
  ).toEqual([]);
});

test('every curated food has a short name in each language', () => {
  const hasValidNames = ({ name }: CatalogFood) =>
    !/[а-я]/i.test(name.en) &&
    /[а-я]/i.test(name.ru) &&
    Math.max(name.en.length, name.ru.length) <= 40;
  expect(listIds(curatedFoods, (food) => !hasValidNames(food))).toEqual([]);
});

test('densities are plausible, and present for drinks and condiments', () => {
  const hasValidDensity = ({ densityGPerMl, aisle }: CatalogFood) =>
    densityGPerMl === null
      ? !['drinks', 'condiments'].includes(aisle)
      : densityGPerMl >= 0.03 && densityGPerMl <= 1.5;
  expect(listIds(curatedFoods, (food) => !hasValidDensity(food))).toEqual([]);
});

test('reads SR28 nutrients and SR24 portions', () => {
  const apple = getFood('usda:09003');
  expect(apple.per100g).toMatchObject({
    kcal: 52,
    protein: 0.26,
    fat: 0.17,
    carbs: 13.81,
    sugar: 10.39,
    fiber: 2.4,
  });
  expect(apple.defaultAmount).toEqual({
    quantity: 1,
    unit: { key: 'medium', grams: 182, label: 'medium (3" dia)' },
  });
  expect(getFood('apple').units).toContainEqual({ key: 'large', grams: 223 });
  expect(catalog.getFood('egg').per100g).toMatchObject({
    sodium: 142,
    saturatedFat: 3.126,
    calcium: 56,
    iron: 1.75,
    magnesium: 12,
    potassium: 138,
    zinc: 1.29,
    vitaminA: 160,
    vitaminC: 0,
    vitaminD: 2,
    vitaminB12: 0.89,
    folate: 47,
  });
});

test('keeps unknown nutrients unknown', () => {
  expect(getFood('quince').per100g.sugar).toBeNull();
  expect(catalog.getFood('tvorog').per100g.calcium).toBeUndefined();
  expect(catalog.getFood('syrniki').per100g.calcium).toBeUndefined();
  expect(catalog.getFood('borscht').per100g.sodium).toBeGreaterThan(200);
});

test('a dish has the nutrients of its ingredients', () => {
  const isInconsistent = ({ kind, ingredients, per100g }: CatalogFood) =>
    kind === 'dish' && Math.abs(computeDishPer100g(ingredients, 100).kcal - per100g.kcal) > 0.01;
  expect(listIds(curatedFoods, isInconsistent)).toEqual([]);
});

test('the cooked form of a food links back to it', () => {
  expect(getFood('rice-dry').cookedFoodId).toBe('rice-boiled');
  expect(
    listIds(
      curatedFoods,
      ({ id, cookedFoodId }) => cookedFoodId !== null && getFood(cookedFoodId).rawFoodId !== id,
    ),
  ).toEqual([]);
});

test('a truncated catalog file is rejected', () => {
  expect(() => parseCatalog(readGeneratedFile('foods.catalog').slice(0, -5000))).toThrow(
    /rows, expected/,
  );
});

describe('energy against macros', () => {
  const EXCEPTION_IDS = {
    aceticAcid:
      'vinegar apple-cider-vinegar wine-vinegar balsamic-vinegar rice-vinegar 02048 02053 02068 02069',
    alcoholOutsideItsFoodGroup: '02050 02051 14250 14252',
    leaveningSaltsCountedAsCarbs: 'baking-powder 18369 18370 18371',
    lowUsdaEnergyFactors: 'oat-bran cocoa-powder 11667 19165 19166 20033',
    sweetenersAndBulkingAgents:
      'stevia sugar-free-gum 14409 19175 19916 19918 42055 43028 43060 43345',
    inconsistentInSr28: `taco-seasoning 02075 03302 06236 07018 21348 42179 28377 28378 28380 28382 28383
      28384 28385 28386 28387 28388 28389 28390 28391 28392 28394 28395 28396`,
  };

  /** General Atwater factors. Fiber may yield 0-4 kcal/g; spirits are up to 43% ethanol by mass. */
  function hasConsistentEnergy({ per100g, groups, name }: CatalogFood) {
    const macroKcal =
      4 * (per100g.protein ?? 0) + 9 * (per100g.fat ?? 0) + 4 * (per100g.carbs ?? 0);
    const hasAlcohol = groups ? groups.includes('alcohol') : /^alcoholic/i.test(name.en);
    const minKcal = 0.85 * (macroKcal - 4 * (per100g.fiber ?? 0)) - 8;
    const maxKcal = 1.1 * macroKcal + 8 + (hasAlcohol ? 7 * 43 : 0);
    return per100g.kcal >= minKcal && per100g.kcal <= maxKcal;
  }

  test('agrees in every row but the listed exceptions', () => {
    const expected = Object.values(EXCEPTION_IDS)
      .flatMap((ids) => ids.split(/\s+/))
      .map((id) => id.replace(/^\d{5}$/, 'usda:$&'));
    expect(listIds(allFoods, (food) => !hasConsistentEnergy(food)).sort()).toEqual(expected.sort());
  });
});

describe('allergen groups', () => {
  test.each([
    ['soy-sauce', ['gluten', 'soy']],
    ['mayonnaise', ['egg', 'mustard']],
    ['pesto', ['treeNuts', 'milk']],
    ['worcestershire-sauce', ['fish']],
    ['hummus', ['sesame']],
    ['marzipan', ['treeNuts']],
    ['mixed-nuts', ['peanuts']],
    ['cashew-chicken', ['treeNuts']],
    ['peanut-butter-chips', ['peanuts']],
    ['coconut-milk-drink', ['treeNuts']],
    ['bouillabaisse', ['shellfish']],
    ['crab-sticks', ['fish', 'egg']],
    ['marshmallows', ['meat', 'pork']],
    ['chicken-satay', ['peanuts', 'poultry', 'meat']],
    ['caesar-salad', ['fish', 'egg', 'milk', 'gluten']],
    ['lasagna', ['celery', 'beef', 'milk', 'gluten']],
  ])('%s has %j', (id, expected) => {
    expect(getFood(id).groups).toEqual(expect.arrayContaining(expected));
  });

  test.each(['eggplant', 'nutmeg', 'buckwheat-dry', 'butternut-squash', 'water-chestnuts'])(
    '%s has none',
    (id) => {
      expect(getFood(id).groups).toEqual([]);
    },
  );

  test.each([
    ['peanuts', /peanut|арахис/],
    ['treeNuts', /almond|walnut|cashew|pecan|hazelnut|pistachio|миндал/],
    ['milk', /(?<!head )cheese|kefir|tvorog|(?<!soy |almond |coconut )yogurt|сметан|сливочн/],
    ['egg', /\beggs?\b|omelet|яйц|яичн/],
    ['gluten', /\bwheat|barley|\brye\b|pizza$|sandwich|пшени/],
    ['soy', /\bsoy|tofu|соев/],
    ['fish', /\bfish|salmon|tuna|herring|рыб[^к]/],
    ['shellfish', /shrimp|\bcrab\b|squid|\bclam|креветк/],
    ['sesame', /sesame|tahini|кунжут/],
    ['mushrooms', /mushroom|гриб/],
    ['pork', /pork|\bham\b|свин/],
    ['beef', /beef|говя/],
    ['poultry', /chicken|turkey/],
  ] as const)('every food whose name implies %s has that group', (group, pattern) => {
    const isMissingGroup = ({ name, groups }: CatalogFood) =>
      [name.en, name.ru].some((text) => pattern.test(text.toLowerCase())) &&
      !groups?.includes(group);
    expect(listIds(curatedFoods, isMissingGroup)).toEqual([]);
  });
});
