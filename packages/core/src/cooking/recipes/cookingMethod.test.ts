import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { describe, expect, test } from 'vitest';
import { applyCookingMethod } from './cookingMethod';
import { assignIngredientFood, matchIngredientLine, matchIngredientLines } from './ingredientLines';
import { reviewRecipeNutrition } from './nutritionReview';
import { createEmptyContent } from './recipe';
import { createServingsDraft } from './recipeEntry';
import { computeRecipeNutrition } from './recipeNutrition';

const catalog = loadCatalog();

function createRecipe(lines, steps = [], servings = 1) {
  const ingredients = matchIngredientLines(lines, { catalog, language: 'en' });
  return {
    ...createEmptyContent('en'),
    servings,
    steps,
    ingredients: applyCookingMethod({ ingredients, steps }, catalog),
  };
}

test.each([
  ['3 eggs + 1 yolk', 167],
  ['2 яйца и 2 желтка', 134],
  ['thumb-sized piece of ginger', 15],
  ['1 sheet puff pastry', 245],
  ['1 лист слоёного теста', 245],
  ['Сахар — 100 г + 20 г', 120],
  ['1.000 g flour', 1000],
  ['1.250 kg flour', 1250],
  ['2-inch piece ginger', 15],
  ['имбирь 5 см', 14.8],
  ['9-inch pie crust', 200],
  ['4 (6-inch) flour tortillas', 104],
  ['4 (1 lb) chicken breasts', 454],
  ['4 (6 oz) chicken breasts', 680],
])('"%s" weighs %d g', (line, expectedGrams) => {
  expect(matchIngredientLine(line, { catalog, language: 'en' }).grams).toBe(expectedGrams);
});

test.each([
  ['3 eggs + 1 yolk', { '3 eggs': 150, '1 yolk': 17 }],
  ['1 carrot and 1 parsnip, diced', { '1 carrot': 70, '1 parsnip, diced': 120 }],
  ['Морковь — 1 шт, лук — 2 шт', { 'Морковь — 1 шт': 70, 'Лук — 2 шт': 220 }],
  ['1 and 1/2 cups flour', { '1 and 1/2 cups flour': 188 }],
  ['2 onions, 1 sliced and 1 diced', { '2 onions, 1 sliced and 1 diced': 220 }],
  ['50 g honey or 30 g sugar + 20 g water', { '50 g honey or 30 g sugar + 20 g water': 50 }],
])('"%s" gives the lines %j', (text, expectedGrams) => {
  const { ingredients } = createRecipe([text]);
  expect(ingredients.map(({ line, grams }) => [line, grams])).toEqual(
    Object.entries(expectedGrams),
  );
});

test('a line that offers a substitute for its neighbor is not counted', () => {
  expect(computeRecipeNutrition(createRecipe(['100 g butter', 'or 80 g lard']))).toEqual(
    computeRecipeNutrition(createRecipe(['100 g butter'])),
  );
});

test.each([
  [['500 г картофеля', 'Масло для жарки'], 'Обжарьте картофель.', 25],
  [['2 kg potatoes', 'oil'], 'Deep-fry the potatoes in the oil.', 100],
  [['2 kg potatoes', 'oil, for frying'], 'Fry the potatoes.', 42],
  [['2 kg potatoes', 'oil, for greasing'], 'Heat the oven and oil the tray.', 0],
])('unmeasured oil in %j with "%s" adds %d g of fat', (lines, step, expectedGrams) => {
  const [withOil, withoutOil] = [lines, lines.slice(0, 1)].map((recipeLines) =>
    computeRecipeNutrition(createRecipe(recipeLines, [step])),
  );
  expect(withOil.perServing.fat - withoutOil.perServing.fat).toBeCloseTo(expectedGrams, 0);
  expect(withOil.unmatchedCount).toBe(0);
});

test.each([
  ['12 corn husks', true],
  ['Рукав для запекания', true],
  ['8 wooden skewers', true],
  ['parchment paper', true],
  ['12 paper muffin cases', true],
  ['Деревянные шпажки — 8 шт.', true],
  ['Бумага для выпечки', true],
  ['4 chicken skewers', false],
  ['8 sheets rice paper', false],
  ['1 tbsp butter, for the parchment', false],
])('"%s" is equipment: %s', (line, isEquipment) => {
  const recipe = createRecipe([line]);
  expect(recipe.ingredients[0].food === null).toBe(isEquipment);
  expect(computeRecipeNutrition(recipe).unmatchedCount).toBe(0);
});

describe('the eaten part of the last line', () => {
  test.each([
    [['500 g potatoes', '1 quart oil, for frying'], '', 'frying', 0.029],
    [['500 g potatoes', '500 g oil'], 'Deep-fry the potatoes.', 'frying', 0.05],
    [['500 г картофеля', '400 г растительного масла'], 'Обжарьте во фритюре.', 'frying', 0.063],
    [
      ['200 g flour', '1 kg oil'],
      'Knead the flour. Heat the oil in a wok to 350F.',
      'frying',
      0.05,
    ],
    [['1 kg potatoes, peeled'], '', 'refuse', 0.75],
    [['Картофель — 1 кг'], 'Почистите картофель.', 'refuse', 0.75],
    [['Курица — 1,5 кг'], '', 'refuse', 0.68],
    [['Карп — 1 кг'], '', 'refuse', 0.55],
    [['3 lb bone-in chicken thighs'], '', 'refuse', 0.73],
    [['2 lb mussels in shells'], '', 'refuse', 0.35],
    [['Куриные крылья — 1 кг'], '', 'refuse', 0.62],
    [['1 kg pork', 'Brine:', '100 g sugar'], '', 'marinade', 0.1],
    [
      ['1 kg pork', '100 g honey'],
      'Marinate the pork in the honey. Discard the marinade.',
      'marinade',
      0.25,
    ],
    [['500 g cod', '200 g flour'], 'Dredge the cod in the flour.', 'coating', 0.2],
    [['200 g pasta', '2 l water'], 'Boil the water. Add the pasta, then drain.', 'discarded', 0],
    [['2 l water', '20 g salt'], 'Boil the water with the salt. Drain.', 'discarded', 0.1],
    [['600 g duck breast', '1 kg duck fat'], 'Submerge the duck in the fat.', 'frying', 0.012],
    [
      ['1 kg pork', '1 l water', '100 g sugar'],
      'Dissolve the sugar. Submerge the pork and chill overnight. Rinse it.',
      'marinade',
      0.1,
    ],
    [
      ['Свинина — 1 кг', 'Кефир — 1 л'],
      'Залейте мясо кефиром и оставьте на ночь. Жарьте на мангале.',
      'marinade',
      0.25,
    ],
    [
      ['500 g cucumbers', '400 g vinegar', '100 g sugar'],
      'Pour the brine into the jar.',
      'marinade',
      0.5,
    ],
    [
      ['4 pears', '400 g sugar'],
      'Poach the pears with the sugar. Discard the syrup.',
      'marinade',
      0.25,
    ],
    [['Кабачок — 500 г', 'Мука — 200 г'], 'Обваляйте кабачок в муке.', 'coating', 0.2],
    [['1 egg, for brushing'], '', 'coating', 0.5],
    [['2 kg leg of lamb'], '', 'refuse', 0.79],
    [['Креветки — 500 г'], 'Очистите креветки.', 'refuse', 0.87],
    [['2 kg watermelon'], '', 'refuse', 0.51],
    [
      ['3 l water', '1 kg chicken wings'],
      'Simmer. Strain and discard the solids.',
      'discarded',
      0.1,
    ],
    [['Лук — 1 шт'], 'Варите с луковицей час. Луковицу выбросьте.', 'discarded', 0.1],
    [['4 slices bacon'], 'Top the buns with the bacon.', 'rendered', 0.4],
    [['1 lb ground beef'], 'Cook the meat until no longer pink; drain.', 'rendered', 0.6],
    [['2 kg beef brisket, trimmed of fat'], '', 'rendered', 0.6],
    [['1 cup white wine'], 'Add the wine and boil until reduced.', 'evaporated', 0.4],
    [['Пиво — 500 мл'], 'Влейте пиво. Тушите 2 часа.', 'evaporated', 0.1],
  ])('of %j with "%s" is %s', (lines, step, reason, share) => {
    expect(createRecipe(lines, [step]).ingredients.at(-1).eaten).toEqual({ reason, share });
  });

  test.each([
    [['300 g flour', '1 cup oil'], 'Preheat the oven. Mix the oil and flour. Cool on a wire rack.'],
    [['2 eggs', '1 tbsp oil, for frying'], 'Fry the eggs.'],
    [['2 lb boneless chicken thighs'], ''],
    [['4 chicken drumsticks'], ''],
    [['1 kg peeled potatoes'], ''],
    [['Филе судака — 1 кг'], ''],
    [['1 kg pork', 'Marinade:', '100 g honey'], 'Marinate. Add the marinade to the pan.'],
    [['500 г творога', '150 г муки'], 'Замесите тесто с мукой. Обваляйте в муке.'],
    [['500 g potatoes', '2 l water'], 'Simmer the potatoes in the water and blend.'],
    [['250 g flour, plus extra for dusting'], ''],
    [['Мука — 300 г + немного для подпыла'], ''],
    [['2 eggplants', '1/2 cup olive oil, plus more for frying'], ''],
    [
      ['Рис — 1 кг', 'Масло растительное — 400 мл'],
      'Раскалите масло и обжарьте лук. Засыпьте рис и томите.',
    ],
    [
      ['1 kg beef', '80 ml oil, for frying'],
      'Brown the beef in the oil. Add the stock and simmer.',
    ],
    [['1 lb sausage', '2 cups flour'], 'Mix the flour with butter and press into a tin.'],
    [
      ['1 lb chicken breast', '1/2 cup mayonnaise'],
      'Season the mayonnaise for the sauce. Marinate the chicken. Grill.',
    ],
    [['1 kg boneless beef'], 'Simmer the beef. Strain the sauce and discard the solids.'],
    [['1 lb ground beef'], 'Brown the beef. Drain and rinse the beans.'],
    [['4 slices bacon'], 'Fry the bacon. Add the onion.'],
    [['1 cup vodka'], 'Simmer the syrup, cool it and add the vodka.'],
    [['3 eggs, plus 1 for brushing'], ''],
  ])('of %j with "%s" is all of it', (lines, step) => {
    expect(createRecipe(lines, [step]).ingredients.at(-1).eaten).toBeUndefined();
  });

  test('of meat whose fat is drained keeps its protein', () => {
    const [whole, drained] = ['Brown the beef.', 'Brown the beef and drain off the fat.'].map(
      (step) => computeRecipeNutrition(createRecipe(['100 g ground beef'], [step])).perServing,
    );
    expect(drained).toMatchObject({ protein: whole.protein, fat: 9 });
    expect(whole.kcal - drained.kcal).toBeCloseTo(54, 0);
  });

  test('of simmered wine keeps its carbohydrate', () => {
    const [whole, simmered] = ['Chill the wine.', 'Simmer the wine for 2 hours.'].map(
      (step) => computeRecipeNutrition(createRecipe(['100 g red wine'], [step])).perServing,
    );
    expect(simmered.carbs).toBe(whole.carbs);
    expect(whole.kcal - simmered.kcal).toBeCloseTo(0.9 * 10.6 * 6.93, 0);
  });

  test("of a chicken that is taken off the bones is within 10% of SR28's meat alone", () => {
    const recipe = createRecipe(['1 whole chicken (2 kg)'], ['Pull the meat from the bones.']);
    const expectedKcal = 2000 * (1 - 0.52) * 1.19;
    expect(
      Math.abs(computeRecipeNutrition(recipe).perServing.kcal / expectedKcal - 1),
    ).toBeLessThan(0.1);
  });

  test('follows edited steps, unless the user set it', () => {
    const recipe = createRecipe(['500 g potatoes', '500 g oil'], ['Deep-fry the potatoes.']);
    expect(applyCookingMethod(recipe, catalog)).toStrictEqual(recipe.ingredients);
    expect(applyCookingMethod({ ...recipe, steps: [] }, catalog)[1].eaten).toBeUndefined();
    recipe.ingredients[1].eaten = { share: 0.2, reason: 'manual' };
    expect(applyCookingMethod(recipe, catalog)[1].eaten.share).toBe(0.2);
  });
});

describe('pulses', () => {
  test.each([
    ['2 cups chickpeas', 'Toss the chickpeas with the dressing.', 'chickpeas-boiled'],
    ['2 cups chickpeas', 'Add the chickpeas and simmer for 10 minutes.', 'chickpeas-boiled'],
    ['2 cups chickpeas', 'Soak the chickpeas overnight.', 'chickpeas-dry'],
    ['2 cups dried chickpeas', 'Grind.', 'chickpeas-dry'],
    ['200 г фасоли', 'Фасоль отварить до мягкости.', 'kidney-beans-dry'],
    ['1 cup lentils', 'Add the lentils. Simmer for 25 minutes.', 'lentils-dry'],
  ])('"%s" with "%s" is %s', (line, step, expectedId) => {
    expect(createRecipe([line], [step]).ingredients[0].food.id).toBe(expectedId);
  });

  test('keep the form that the user picked', () => {
    const [cooked] = createRecipe(['2 cups chickpeas']).ingredients;
    const ingredients = [assignIngredientFood(cooked, catalog.getFood('chickpeas-dry'), catalog)];
    expect(applyCookingMethod({ ingredients, steps: [] }, catalog)).toEqual(ingredients);
  });
});

describe('review', () => {
  const published = {
    kcal: 100,
    protein: 2,
    fat: null,
    carbs: null,
    servings: 4,
    isSelected: null,
  };
  const recipe = createRecipe(['500 g apples', '200 g sugar'], [], 4);

  test.each([
    [['1 kg butter'], 'implausible'],
    [['100 g rice', '2 tbsp zorblax'], 'partial'],
    [['500 g potatoes', '1 quart oil, for frying'], 'uncertain'],
    [['100 g rice', 'fresh dill'], null],
    [['100 g rice'], null],
    [['500 g tomatoes', '100 g mayonnaise'], 'fatContent'],
    [['Творог — 400 г', '1 яйцо'], 'fatContent'],
    [['Творог 5% — 400 г', '1 яйцо'], null],
  ])('marks %j as %s', (lines, expectedDoubt) => {
    expect(reviewRecipeNutrition(createRecipe(lines, [], 2)).doubt).toBe(expectedDoubt);
  });

  test('names only the lines whose fat content is in doubt', () => {
    const stew = createRecipe(['200 g rice', '800 g ground beef'], [], 4);
    expect(reviewRecipeNutrition(stew)).toMatchObject({
      doubt: 'fatContent',
      doubtfulIndexes: [1],
    });
    expect(reviewRecipeNutrition({ ...stew, collection: 'bundled' }).doubt).toBeNull();
  });

  test('reports a published figure only when it differs by over 25%', () => {
    expect(reviewRecipeNutrition({ ...recipe, publishedNutrition: published })).toEqual({
      computedKcal: 258.5,
      publishedKcal: 100,
      doubt: 'disputed',
      doubtfulIndexes: [1, 0],
    });
    expect(
      reviewRecipeNutrition({ ...recipe, publishedNutrition: { ...published, kcal: 230 } }),
    ).toMatchObject({ publishedKcal: null, doubt: null });
  });

  test('selected published figures are logged, converted to the current servings', () => {
    const selected = {
      ...recipe,
      servings: 2,
      publishedNutrition: { ...published, isSelected: true },
    };
    expect(createServingsDraft(selected, 1.5)).toMatchObject({
      isEstimate: false,
      content: { nutrients: { kcal: 300, protein: 6 } },
    });
  });
});
