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
  expect(averages.vitaminCMg).toEqual({ amount: expect.closeTo(53.2), coverage: 0.25 });
  expect(
    summarizeMicronutrients([createQuickEntry('2026-03-02', { kcal: 282 })], catalog).averages
      .sodiumMg.amount,
  ).toBeNull();
});

test('a dish is summed from its ingredients', () => {
  const { amount, coverage } = summarizeMicronutrients([createEntry('borscht', 300)], catalog)
    .averages.potassiumMg;
  expect(amount / catalog.getMicronutrients('borscht').potassiumMg).toBeCloseTo(3, 1);
  expect(coverage).toBe(1);
});

test.each([
  ['female', 1990, { ironMg: 18, calciumMg: 1000, magnesiumMg: 320, saturatedFatG: 22 }],
  ['female', 1975, { ironMg: 8, calciumMg: 1200 }],
  ['male', 2010, { ironMg: 11, calciumMg: 1300, potassiumMg: 3000 }],
  ['male', 1950, { vitaminDMcg: 20, vitaminCMg: 90, sodiumMg: 2300 }],
])('reference intakes of a %s born in %i', (sex, birthYear, expectedIntakes) => {
  expect(getReferenceIntakes({ sex, birthYear }, 2026, 2000)).toMatchObject(expectedIntakes);
});
