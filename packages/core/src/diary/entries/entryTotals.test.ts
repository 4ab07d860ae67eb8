import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { expect, test } from 'vitest';
import { sumEntryNutrients } from './entryTotals';

test('entries shown as 166 and 155 kcal total 321', () => {
  const entries = [166.4, 155.4].map((kcal) => createQuickEntry('2026-03-01', { kcal, fat: 1.4 }));
  expect(sumEntryNutrients(entries)).toMatchObject({ kcal: 321, fat: 2.8, protein: null });
});
