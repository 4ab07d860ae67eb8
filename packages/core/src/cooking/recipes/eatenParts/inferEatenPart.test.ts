import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { describe, expect, test } from 'vitest';
import { createRecipe } from '../../../../test/cooking/createRecipe';
import { applyCookingMethod } from '../cookingMethod';
import { computeRecipeNutrition } from '../recipeNutrition';

const catalog = loadCatalog();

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
    [['2 lb (900 g) beef bones, with marrow'], '', 'refuse', 0.1],
    [['1 kg pork ribs (about 8 bones)'], '', 'refuse', 0.7],
    [
      ['4 tomatoes', '1 kg chicken wings'],
      'Blanch the tomatoes and remove the skin.',
      'refuse',
      0.62,
    ],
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
    [['1 egg (for the dough and for brushing)'], ''],
    [['500 g salmon, bones picked out'], ''],
    [['Филе без кожи и костей — 500 г'], ''],
    [['1 kg potatoes'], 'Wash the potatoes, but do not peel them.'],
    [['Картофель — 1 кг'], 'Картофель не чистить, запечь.'],
    [['1 lemon', '1 kg apples'], 'Add the apples and the lemon peel.'],
    [['50 ml whiskey'], 'Pour the whiskey into a glass. Top with boiled water.'],
    [['Коньяк — 50 мл'], 'Сварите кофе и добавьте коньяк.'],
    [['100 ml rum'], 'Brush the cake with the rum. Meanwhile, boil the cream.'],
    [['100 ml marsala'], 'Dip the biscuits in the marsala until absorbed.'],
    [['Лук — 2 шт'], 'Добавьте лук, варите 10 минут, лавровый лист выбросьте.'],
    [['2 leeks'], 'Discard the dark green leek parts and slice the rest.'],
    [['2 carrots'], 'Strain the stock and discard the solids. Add the vegetables.'],
    [['200 g bacon'], 'Cut the bacon into strips. Fry until crisp.'],
    [['1 cabbage', '1 kg pork shoulder'], 'Stew the pork. Shred the cabbage.'],
    [['500 g ground pork'], 'Wrap the pork. Cook the dumplings, then drain.'],
    [
      ['Курица — 500 г', 'Рис — 200 г', 'Майонез — 100 г'],
      'Замаринуйте курицу в майонезе. Промойте рис.',
    ],
    [
      ['Курица — 500 г', 'Масло сливочное — 150 г'],
      'Замесите тесто с маслом и оставьте. Промойте курицу и залейте сметаной.',
    ],
    [
      ['1 can peaches', '150 g sugar'],
      'Beat in the sugar. Drain the peaches and discard the syrup.',
    ],
    [['Масло топлёное — 300 г'], 'Смешайте масло с мукой и конфитюром.'],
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
