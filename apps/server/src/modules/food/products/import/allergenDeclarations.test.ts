import { expect, test } from 'vitest';
import { parseAllergenLists, parseIngredientAllergens } from './allergenDeclarations';

test.each([
  [
    'SUGAR, COCOA BUTTER, SKIM MILK, SOY LECITHIN. MAY CONTAIN PEANUTS AND MILK.',
    ['milk', 'soy'],
    ['peanuts'],
  ],
  ['Peanut butter, coconut milk, cream of tartar, nutmeg, eggplant, buckwheat', ['peanuts'], []],
  ['Gluten-free oats, almond butter, cage free eggs', ['treeNuts', 'egg'], []],
  ['Corn, oil (may contain one or more of: canola, soybean)', ['soy'], []],
  [
    'Shrimp, sodium metabisulfite. Made in a facility that processes wheat.',
    ['shellfish', 'sulfites'],
    ['gluten'],
  ],
  ['Butternut squash, oyster mushrooms, butter beans', [], []],
])('the ingredients %j declare %j and traces of %j', (ingredients, allergens, traces) => {
  expect(parseIngredientAllergens(ingredients)).toEqual({ allergens, traces });
});

test('reads Open Food Facts tags', () => {
  expect(
    parseAllergenLists(
      'en:soybeans,en:sesame-seeds,en:molluscs,en:sulphur-dioxide-and-sulphites',
      'en:nuts,en:none',
    ),
  ).toEqual({ allergens: ['soy', 'shellfish', 'sesame', 'sulfites'], traces: ['treeNuts'] });
});
