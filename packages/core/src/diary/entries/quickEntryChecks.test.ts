import { expect, test } from 'vitest';
import { buildNutrients } from '../../food/nutrition/nutrients';
import { findQuickEntryWarning } from './quickEntryChecks';

test.each([
  [{ kcal: 10, protein: 3000 }, 'macrosTooHigh'],
  [{ kcal: 50, sugar: 100 }, 'macrosTooHigh'],
  [{ kcal: 4500, protein: 30, carbs: 40, fat: 20 }, 'macrosTooLow'],
  [{ kcal: 6500 }, 'kcalTooHigh'],
  [{ kcal: 1800 }, null],
  [{ kcal: 900, protein: 20 }, null],
  [{ kcal: 400, protein: 30, carbs: 50, fat: 20 }, null],
  [{ kcal: 450, protein: 0, carbs: 0, fat: 0 }, null],
])('%j gives the warning %s', (amounts, expected) => {
  expect(findQuickEntryWarning(buildNutrients((key) => amounts[key] ?? null))).toBe(expected);
});
