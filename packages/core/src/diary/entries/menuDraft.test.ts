import { expect, test } from 'vitest';
import { createMenuDraft } from './menuDraft';

const BURGER = {
  id: 'menu:1',
  restaurantId: 'diner',
  restaurantName: 'Diner',
  name: 'Burger',
  category: null,
  year: 2018,
  servingSize: null,
  isLiquid: false,
  perServing: { kcal: 540, protein: 25, carbs: 46, fat: 28, sugar: null, fiber: 3, sodium: 950 },
};

test('an item without a mass is logged per serving', () => {
  expect(createMenuDraft(BURGER, 1.5)).toMatchObject({
    name: { en: 'Burger (Diner) × 1.5', ru: 'Burger (Diner) × 1,5' },
    content: { portion: null, nutrients: { kcal: 810, sugar: null, sodium: 1425 } },
  });
});

test('an item with a mass keeps the published figures and gets an amount', () => {
  expect(createMenuDraft({ ...BURGER, servingSize: 213 }, 2)).toMatchObject({
    name: { en: 'Burger (Diner)' },
    content: {
      portion: { amount: { quantity: 2, unit: { key: 'serving', grams: 213 } } },
      nutrients: { kcal: 1080, protein: 50 },
    },
  });
});
