import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { expect, test } from 'vitest';
import { createGramAmount } from '../../food/foods/amount';
import { createFoodDraft } from '../entries/entry';
import { summarizeMicronutrients } from './micronutrients';
import { getReferenceIntakes } from './referenceIntakes';

const catalog = loadCatalog();
const createEntry = (id, grams) => ({
  ...createFoodDraft(catalog.getFood(id), createGramAmount(grams)),
  date: '2026-03-01',
});

test('food without data lowers the coverage and adds no amount', () => {
  const { loggedDayCount, averages } = summarizeMicronutrients(
    [createEntry('orange', 200), createQuickEntry('2026-03-02', { kcal: 282 })],
    catalog,
  );
  expect(loggedDayCount).toBe(2);
  expect(averages.vitaminC).toEqual({ amount: expect.closeTo(53.2), coverage: 0.25 });
  expect(
    summarizeMicronutrients([createQuickEntry('2026-03-02', { kcal: 282 })], catalog).averages
      .sodium.amount,
  ).toBeNull();
});

test('a dish is summed from its ingredients', () => {
  const { amount, coverage } = summarizeMicronutrients([createEntry('borscht', 300)], catalog)
    .averages.potassium;
  expect(amount / catalog.getFood('borscht').per100g.potassium).toBeCloseTo(3, 1);
  expect(coverage).toBe(1);
});

test.each([
  ['female', 1990, { iron: 18, calcium: 1000, magnesium: 320, saturatedFat: 22 }],
  ['female', 1975, { iron: 8, calcium: 1200 }],
  ['male', 2010, { iron: 11, calcium: 1300, potassium: 3000 }],
  ['male', 1950, { vitaminD: 20, vitaminC: 90, sodium: 2300 }],
])('reference intakes of a %s born in %i', (sex, birthYear, expectedIntakes) => {
  expect(getReferenceIntakes({ sex, birthYear }, 2026, 2000)).toMatchObject(expectedIntakes);
});
