import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { createFoodContent } from '@tarelka/core/food/foods/entryContent';
import type { Food } from '@tarelka/core/food/foods/food';
import { LANGUAGES } from '@tarelka/core/platform/common/language';
import { describe, expect, test } from 'vitest';
import { loadCatalog } from '../../src/loadCatalog';
import { parseText, summarizeMeal, testSummaries } from './mealSummaries';

const catalog = loadCatalog();

testSummaries('lists several foods', [
  ['2 eggs, toast with butter and a latte', 'egg 2 piece, toast, butter, latte 1 medium'],
  ['chicken 150g, rice 200', 'chicken-cooked 150 g, rice-boiled 200 g'],
  ['тарелка борща со сметаной', 'borscht 1 plate, sour-cream'],
  ['1. banana\n2. 30 g almonds', 'banana, almonds 30 g'],
  ['latte и два сырника', 'latte, syrniki 2 piece'],
]);

testSummaries('keeps the unit that was said', [
  ['2 slices of bread and 330 ml cola', 'white-bread 2 slice, cola 330 ml'],
  ['a 12 fl oz can of cola', 'cola 12 flOz'],
  ['two 12-ounce bottles of beer', 'beer 24 flOz'],
  ['half a pound of shrimp', 'shrimp 8 oz'],
  ['a large apple and small fries', 'apple 1 large, french-fries 1 small'],
  ['2-3 cookies', 'cookie 2.5 medium'],
  ['eggs x3', 'egg 3 piece'],
  ['12,5 g butter', 'butter 12.5 g'],
  ['12.5 г масла', 'butter 12.5 g'],
  ['30 almonds', 'almonds 30 piece'],
  ['3 mango chunks and a piece of pineapple', 'mango 45 g, pineapple 1 slice'],
  ['half a pizza', 'pizza 3 slice'],
  ['a banana (130 g)', 'banana 130 g'],
  ['2 сосиски по 60 г', 'milk-sausage 120 g'],
  ['полбанана и пол-литра кваса', 'banana 0.5 medium, kvass 500 ml'],
  ['кола 0,33', 'cola 330 ml'],
  ['штук десять пельменей', 'pelmeni 10 piece'],
  ['чай с двумя ложками сахара', 'tea, sugar 2 tsp'],
]);

testSummaries('takes the cooked form unless told otherwise', [
  ['100 g rice', 'rice-boiled 100 g'],
  ['100 g uncooked rice', 'rice-dry 100 g'],
  ['50 g oats', 'rolled-oats 50 g'],
  ['100 g carrots, steamed', 'carrot-boiled 100 g'],
  ['60 г сухой гречки', 'buckwheat-dry 60 g'],
  ['100 г сырой моркови и 50 г сыра', 'carrot 100 g, cheese 50 g'],
]);

testSummaries('tells dish names from lists', [
  ['mac and cheese', 'mac-and-cheese'],
  ['coffee with 2 tbsp half and half', 'coffee, cream-10 2 tbsp'],
  ['a ham and cheese sandwich', 'ham-and-cheese-sandwich 1 piece'],
  ['pizza with pepperoni', 'pepperoni-pizza'],
  ['a slice of pound cake', 'pound-cake 1 slice'],
  ['7up', '7up-lemon-lime'],
  ['селёдка под шубой', 'herring-under-a-fur-coat'],
  ['chicken and salad', 'chicken-cooked, green-salad'],
  ['cake with coffee', 'cake, coffee'],
  ['coffee with almond milk', 'coffee, almond-milk'],
  ['печенье и шоколад', 'cookie, milk-chocolate'],
  ['котлета с овощами', 'kotleta, mixed-vegetables'],
]);

testSummaries('splits dictated text without punctuation', [
  ['two eggs toast orange juice', 'egg 2 piece, toast, orange-juice'],
  ['chicken 200 grams rice 150 grams', 'chicken-cooked 200 g, rice-boiled 150 g'],
  ['гречка 200 курица 150 огурец', 'buckwheat-boiled 200 g, chicken-cooked 150 g, cucumber'],
  ['чай двести грамм творога', 'tea, tvorog 200 g'],
]);

testSummaries('ignores prose', [
  ['This morning I devoured a large, juicy peach at 8:30 before heading to work.', 'peach 1 large'],
  ['I was at Taco Bell with friends and got 3 tacos', 'taco-bell-crunchy-taco 3 piece'],
  ['240 g of coffee, with 8 g of sugar in my coffee', 'coffee 240 g, sugar 8 g'],
  ['28 g of tortilla chips (Doritos) as a light snack', 'tortilla-chips 28 g'],
  ['ну в 8 утра на работе я съела яблочко и куриный супчик', 'apple, chicken-soup'],
]);

testSummaries('gives a trailing weight to the food that it fits', [
  ['холодец с хреном 200 г', 'kholodets 200 g, horseradish'],
  ['овсянка с маслом 10 г', 'oatmeal, butter 10 g'],
  ['a cheeseburger on a bun weighing 165 g', 'cheeseburger 165 g'],
]);

testSummaries('counts the parts of a dish once', [
  ['a hot dog on a bun', 'hot-dog 1 piece'],
  ['a ham sandwich with lettuce and avocado', 'ham-sandwich 1 piece, avocado'],
  ['a sandwich made with 2 slices of bread and 50 g of ham', 'white-bread 2 slice, ham 50 g'],
  ['pad thai with beef', 'pad-thai'],
  ['a brownie with walnuts and icing', 'brownie 1 piece'],
  ['30 g of cheese from the pizza', 'cheese 30 g'],
  ['a burger with fries', 'hamburger 1 piece, french-fries'],
  ['яичница из трёх яиц', 'egg-fried 3 piece'],
  ['200 г пельменей со сметаной', 'pelmeni 200 g, sour-cream'],
]);

testSummaries('reports what it does not know', [
  ['2 zorblaxes and an apple', 'apple 1 medium, ?2 zorblaxes'],
  ['toast with zorblax', 'toast, ?zorblax'],
  ['борщ хрюмзель хлеб', 'borscht, white-bread, ?хрюмзель'],
  ['200 g', '?200 g'],
  ['nothing for breakfast', '?nothing for breakfast'],
  ['  ', ''],
]);

describe('components', () => {
  test.each([
    ['caesar salad without croutons', 'caesar-salad', 'croutons'],
    ['a ham sandwich, no mayo', 'ham-sandwich', 'mayonnaise'],
    ['греческий салат без маслин', 'greek-salad', 'olives'],
  ])('"%s" removes the ingredient and its energy', (text, dishId, ingredientId) => {
    const dish = catalog.getFood(dishId)!;
    const { items } = parseText(text);
    expect(items).toMatchObject([{ text, food: { id: dishId } }]);
    const original = createFoodContent(dish, dish.defaultAmount);
    const actual = createFoodContent(items[0]!.food, items[0]!.amount);
    const removed = original.portion!.ingredients.find(({ foodId }) =>
      foodId?.includes(ingredientId),
    )!;
    expect(actual.portion!.ingredients).toHaveLength(dish.ingredients.length - 1);
    expect(actual.nutrients.kcal).toBeCloseTo(
      original.nutrients.kcal - (removed.grams * removed.per100g.kcal) / 100,
      0,
    );
  });

  test('"without" adds nothing to a plain food and ends at the next food', () => {
    expect(summarizeMeal('кофе без молока и сахара')).toBe('coffee');
    expect(summarizeMeal('tea without sugar and toast')).toBe('tea, toast');
  });

  test('milk in a drink is a splash, but a glass on cereal', () => {
    expect(parseText('green tea with oat milk').items[1]?.amount).toMatchObject({
      quantity: 30,
      unit: { key: 'ml' },
    });
    expect(parseText('cereal with oat milk').items[1]?.amount.unit.key).toBe('glass');
  });

  test.each(['a 3-egg omelet', 'an omelet from three eggs', 'омлет из 3 яиц'])(
    '"%s" holds three eggs',
    (text) => {
      const { items } = parseText(text);
      expect(items).toHaveLength(1);
      const { ingredients } = createFoodContent(items[0]!.food, items[0]!.amount).portion!;
      expect(ingredients.find(({ foodId }) => foodId === 'egg')?.grams).toBeCloseTo(150, 0);
    },
  );

  test('the parts of a mixture add up to its stated mass', () => {
    const { items } = parseText('300 g of quinoa with shrimp');
    expect(items.map(({ amount }) => getAmountGrams(amount))).toEqual([225, 75]);
  });
});

test.each([
  ['a ripe banana', 'banana', 'high'],
  ['Acme yogurt', 'yogurt', 'medium'],
  ['a handful of cheddar', 'cheddar', 'medium'],
  ['сливки 25%', 'cream-20', 'medium'],
  ['филе форели', 'trout', 'high'],
  ['brocoli', 'broccoli', 'low'],
  ['blueberry muffn', 'blueberry-muffin', 'high'],
  ['морквоь', 'carrot', 'low'],
  ['diet orange soda', 'diet-soft-drink', 'high'],
  ['canned papaya', 'fruit-cocktail', 'low'],
  ['50 kg of rice', 'rice-boiled', 'low'],
])('rates "%s" as %s with %s confidence', (text, id, confidence) => {
  expect(parseText(text).items).toMatchObject([{ text, food: { id }, confidence }]);
});

describe('user data', () => {
  const createUserFood = (id: string, name: string): Food => {
    const { per100g, units, defaultAmount } = catalog.getFood('apple-pie')!;
    return {
      id,
      name: { en: name, ru: name },
      source: 'user',
      per100g,
      units,
      defaultAmount,
      densityGPerMl: null,
      ingredients: [],
    };
  };

  test('matches custom foods in any inflection, ahead of a catalog food of the same name', () => {
    const userFoods = [
      createUserFood('pie', 'Бабушкин пирог'),
      createUserFood('own-granola', 'Granola'),
    ];
    expect(summarizeMeal('2 куска бабушкиного пирога, granola, apple', { userFoods })).toBe(
      'pie 2 slice, own-granola, apple',
    );
  });

  test('prefers the most logged of equally good names, but not over an exact name', () => {
    const usageCounts = new Map([
      ['chocolate-ice-cream', 50],
      ['strawberry-ice-cream', 2],
    ]);
    expect(summarizeMeal('strawberry chocolate flavored ice cream', { usageCounts })).toContain(
      'chocolate-ice-cream',
    );
    expect(summarizeMeal('ice cream', { usageCounts })).toBe('ice-cream');
  });
});

test.each(LANGUAGES)('parses nearly all %s names and synonyms back to their food', (language) => {
  const names = catalog
    .listCuratedFoods()
    .flatMap((food) =>
      [food.name[language], ...food.synonyms[language]].map((text) => ({ food, text })),
    );
  const mismatches = names.filter(({ food, text }) => {
    const actualIds = parseText(text, { language })
      .items.map((item) => catalog.getFood(item.food.id)?.product?.genericFoodId ?? item.food.id)
      .join();
    return actualIds !== food.id && actualIds !== food.cookedFoodId;
  });
  expect(
    mismatches.length / names.length,
    mismatches.map(({ text }) => text).join('; '),
  ).toBeLessThan(0.01);
});
