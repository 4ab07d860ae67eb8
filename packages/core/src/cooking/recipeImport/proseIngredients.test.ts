import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { extractProseIngredients } from './proseIngredients';

test.each([
  [
    'Add 800 g tomatoes, season with salt and simmer until the sauce thickens. Serve with rice.',
    ['800 g tomatoes', 'salt', 'rice'],
  ],
  [
    'Обжарьте 500 г фарша с луком. Посолить, добавить зелень. Тушите мясо и подавайте со сметаной.',
    ['500 г фарша', 'лук', 'соль', 'зелень', 'сметана'],
  ],
  [
    'Butter a cake tin. Cream 100 g margarine with 100 g sugar and 2 eggs. Bake the cake and top with walnuts.',
    ['100 g margarine', '100 g sugar', '2 eggs', 'walnuts'],
  ],
  [
    'Boil 200 g spaghetti. Meanwhile fry the garlic in olive oil. Drain the pasta and toss it with the oil.',
    ['200 g spaghetti', 'garlic', 'olive oil'],
  ],
  [
    'Добавьте 100 мл молока и размешайте до консистенции сметаны. Тесто делайте без сахара.',
    ['100 мл молока'],
  ],
  ['Нарежьте 500 г куриного филе. Обжарьте курицу. Сыр не добавляйте.', ['500 г куриного филе']],
  [
    'Bake 500 g salmon, or swap it for cod or chicken. Do not add milk or butter. Top with dill.',
    ['500 g salmon', 'dill'],
  ],
])('the step "%s" has the ingredients %j', (step, expectedLines) => {
  const ingredients = extractProseIngredients([step], { catalog: loadCatalog(), language: 'en' });
  expect(ingredients.map(({ line }) => line)).toEqual(expectedLines);
});
