import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { expect, test } from 'vitest';
import { createMealCard, mealCardSchema } from './cards';
import { createSummaryCard } from './summaryCard';

test('a meal card totals every entry of its meal, also those that it does not list', () => {
  const entries = [...Array(15).fill(createSampleEntry()), createSampleEntry({ meal: 'lunch' })];
  const card = mealCardSchema.parse(createMealCard(entries, 'breakfast'));
  expect(card).toMatchObject({ omittedCount: 3, totals: { kcal: 1800, protein: 45 } });
  expect(card.items[0]).toMatchObject({ grams: 30, kcal: 120 });
  expect(createMealCard(entries, 'dinner')).toBeNull();
});

test('a summary card holds only the chosen metrics that have data', () => {
  const values = { loggedDays: 6, activeMinutes: null, weightChangeKg: -0.8 };
  expect(createSummaryCard(7, values, ['loggedDays', 'activeMinutes']).values).toEqual({
    loggedDays: 6,
  });
  expect(createSummaryCard(7, values, ['activeMinutes'])).toBeNull();
});
