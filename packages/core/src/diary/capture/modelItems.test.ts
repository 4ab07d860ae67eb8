import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { resolveModelItem } from './modelItems';

function resolveFood(
  nameEn: string,
  nameRu: string,
  kcal: number,
  protein: number,
  fat: number,
  carbs: number,
) {
  const per100g = { kcal, protein, fat, carbs, sugar: 0, fiber: 0 };
  return resolveModelItem(loadCatalog(), {
    nameEn,
    nameRu,
    grams: 250,
    confidence: 'high',
    per100g,
  }).food;
}

test.each([
  ['Oats', 'Овсянка', 70, 2.5, 1.5, 12, /oatmeal|porridge/i],
  ['Oats', 'Овсяные хлопья', 70, 2.5, 1.5, 12, /oatmeal|porridge/i],
  ['Oats', 'Овсянка', 380, 13, 7, 68, /oats/i],
  ['Chips', 'Картофель фри', 312, 3.4, 15, 41, /fries/i],
  ['Chips', 'Чипсы', 536, 7, 34, 53, /chips|crisps/i],
  ['Buckwheat', 'Гречневая крупа', 100, 4, 1, 20, /buckwheat/i],
  ['Milk', 'Молоко', 35, 3.4, 0.1, 5, /skim|1%/i],
  ['Biscuit', 'Печенье', 480, 6, 20, 68, /cookie|digestive/i],
  ['Cottage cheese', 'Творог', 160, 17, 9, 2, /9%/],
  ['Black coffee', 'Чёрный кофе', 0, 0, 0, 0, /coffee/i],
])(
  '%s (%s) at %d kcal is the catalog food that agrees',
  (nameEn, nameRu, kcal, protein, fat, carbs, expectedName) => {
    const food = resolveFood(nameEn, nameRu, kcal, protein, fat, carbs);
    expect(food).toMatchObject({ source: 'db', name: { en: expect.stringMatching(expectedName) } });
    expect(Math.abs(food.per100g.kcal - kcal)).toBeLessThanOrEqual(Math.max(5, kcal * 0.3));
  },
);

test("an exact name whose energy disagrees keeps the model's figures", () => {
  expect(resolveFood('Cucumber', 'Огурец', 150, 1, 14, 5)).toMatchObject({
    source: 'ai',
    per100g: { kcal: 150 },
  });
});
