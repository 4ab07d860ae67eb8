import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { describe, expect, test } from 'vitest';
import {
  assignIngredientFood,
  matchIngredientLine,
  matchIngredientLines,
  reviseIngredientLine,
} from './ingredientLines';
import { recipeIngredientSchema } from './recipe';
import { computeRecipeNutrition } from './recipeNutrition';
import { scaleIngredient } from './scaleIngredient';

const options = { catalog: loadCatalog(), language: 'en' } as const;

describe('matchIngredientLines', () => {
  test.each([
    ['¼ tsp salt', { quantity: 0.25, unit: 'tsp' }],
    ['1/2 cup milk', { quantity: 0.5, unit: 'cup' }],
    ['1 1/2 cups flour', { quantity: 1.5, food: { id: 'flour' } }],
    ['Мука 200 г', { grams: 200, food: { id: 'flour' } }],
    ['200 г муки', { grams: 200, food: { id: 'flour' } }],
    ['1 (14 oz) can tomatoes', { grams: 397, food: { id: 'canned-tomatoes' } }],
    ['Salt, to taste', { grams: 0, food: { id: 'salt' } }],
  ])('keeps "%s" beside its amount and match', (line, expected) => {
    expect(matchIngredientLines([line], options)).toMatchObject([{ line, ...expected }]);
  });

  test('drops bullets and empty lines, and turns headings into sections', () => {
    expect(
      matchIngredientLines(['- 2 eggs\r', ' ', 'For the sauce:', '• 100 g yogurt'], options),
    ).toMatchObject([
      { line: '2 eggs', section: null },
      { line: '100 g yogurt', section: 'For the sauce' },
    ]);
  });

  test.each(['999999999 kg flour', '0 g sugar', '1/0 cup milk', '🥕'])(
    'gives a storable ingredient for "%s"',
    (line) => {
      const revised = reviseIngredientLine(
        matchIngredientLine('1 kg flour', options),
        line,
        options,
      );
      expect(recipeIngredientSchema.safeParse(revised).error).toBeUndefined();
    },
  );
});

describe('corrections', () => {
  test('nutrition is partial until the user picks a food for the unmatched line', () => {
    const [sugar, unknown] = matchIngredientLines(['100 g sugar', '2 tbsp zorblax'], options);
    expect(computeRecipeNutrition({ ingredients: [sugar, unknown], servings: 2 })).toMatchObject({
      perServing: { kcal: 193.5 },
      unmatchedCount: 1,
    });
    const corrected = assignIngredientFood(
      unknown,
      options.catalog.getFood('honey'),
      options.catalog,
    );
    expect(corrected).toMatchObject({ line: '2 tbsp zorblax', grams: 42 });
    expect(computeRecipeNutrition({ ingredients: [sugar, corrected], servings: 2 })).toMatchObject({
      perServing: { kcal: 257.3 },
      unmatchedCount: 0,
    });
  });

  test('a corrected food and mass survive a new quantity but not a new name', () => {
    const onion = matchIngredientLine('2 onions', options);
    const corrected = {
      ...assignIngredientFood(onion, options.catalog.getFood('shallot'), options.catalog),
      grams: 50,
    };
    expect(reviseIngredientLine(corrected, '3 onions, sliced', options)).toMatchObject({
      grams: 75,
      food: { id: 'shallot' },
    });
    expect(reviseIngredientLine(corrected, '100 g carrots', options)).toMatchObject({
      grams: 100,
      food: { id: 'carrot' },
    });
  });

  test('a new package size or an excessive quantity is not scaled from the previous mass', () => {
    const can = matchIngredientLine('1 (14 oz) can tomatoes', options);
    expect(reviseIngredientLine(can, '1 (28 oz) can tomatoes', options).grams).toBe(794);
    expect(
      reviseIngredientLine({ ...can, grams: 240 }, '9000 (14 oz) can tomatoes', options).grams,
    ).toBeNull();
  });
});

describe('scaleIngredient', () => {
  test.each([
    ['150 g rice', 2, '300 g rice'],
    ['100g rice', 1 / 3, '33g rice'],
    ['1 1/2 cups flour', 0.5, '¾ cup flour'],
    ['1 cup (120 g) flour', 2, '2 cups (240 g) flour'],
    ['1 (14 oz) can tomatoes', 2, '2 (14 oz) cans tomatoes'],
    ['2-3 cloves garlic', 2, '4–6 cloves garlic'],
    ['1 large onion, cut into 2 cm cubes', 3, '3 large onions, cut into 2 cm cubes'],
    ['1 egg yolk', 2, '2 egg yolks'],
    ['2 egg whites', 2, '4 egg whites'],
    ['1 tsp black pepper', 2, '2 tsp black pepper'],
    ['1 cup flour minus 1 tbsp', 2, '2 cups flour minus 2 tbsp'],
    ['1 cup plus 2 tbsp 2% milk', 2, '2 cups plus 4 tbsp 2% milk'],
    ['a handful of spinach', 2, '2 handfuls of spinach'],
    ['1/8 tsp cayenne', 0.5, '1 pinch cayenne'],
    ['3/4 cup milk', 0.5, '6 tbsp milk'],
    ['1 tablespoon oil', 1 / 3, '1 tsp oil'],
    ['2 tsp cumin', 3, '2 tbsp cumin'],
    ['6 tbsp (3/4 stick) butter', 3, '1 cup + 2 tbsp (2¼ sticks) butter'],
    ['400g tin chickpeas', 2, '2 × 400g tin chickpeas'],
    ['1 cup butter (cold, 2 sticks)', 1.5, '1½ cups butter (cold, 3 sticks)'],
    ['1 lb beef', 1 / 8, '2 oz beef'],
    ['3 eggs + 1 yolk', 2, '6 eggs + 2 yolks'],
    ['2 tbsp lemon juice (from 1 lemon)', 2, '4 tbsp lemon juice (from 2 lemons)'],
    ['1 tbsp thyme or 1 tsp dried', 2, '2 tbsp thyme or 2 tsp dried'],
    ['2 x 400 g / 14 oz cans tomatoes', 2, '4 x 400 g / 14 oz cans tomatoes'],
    ['1 lemon, cut into 8 wedges', 2, '2 lemons, cut into 8 wedges'],
    ['6 tbsp butter', 5, '1¾ cups + 2 tbsp butter'],
    ['1 lb potatoes (about 4)', 2, '2 lb potatoes (about 8)'],
    ['2 x 400g tins tomatoes', 0.5, '1 x 400g tin tomatoes'],
    ['an onion', 3, '3 onions'],
    ['Salt, to taste', 2, 'Salt, to taste'],
  ])('scales "%s" by %d', (line, factor, expected) => {
    expect(scaleIngredient(matchIngredientLine(line, options), factor, 'en').line).toBe(expected);
  });

  test.each([
    ['Молоко 3,2% — 0,5 л', 3, 'Молоко 3,2% — 1,5 л'],
    ['1 яйцо', 5, '5 яиц'],
    ['Чеснок — 2 зубчика', 0.5, 'Чеснок — 1 зубчик'],
    ['1 столовая ложка сахара', 2, '2 столовые ложки сахара'],
    ['1 крупная луковица', 2, '2 крупные луковицы'],
    ['1 средняя луковица', 5, '5 средних луковиц'],
    ['1 крупная красная луковица', 0.5, '½ крупной красной луковицы'],
    ['2 больших свежих огурца', 0.5, '1 большой свежий огурец'],
    ['2 куриных яйца', 0.5, '1 куриное яйцо'],
    ['Мука — 0,5 кг', 1 / 3, 'Мука — 167 г'],
    ['Масло — 1 ст. л.', 1 / 3, 'Масло — 1 ч. л.'],
    ['полстакана муки', 4, '2 стакана муки'],
  ])('scales "%s" by %d', (line, factor, expected) => {
    expect(scaleIngredient(matchIngredientLine(line, options), factor, 'ru').line).toBe(expected);
  });
});
