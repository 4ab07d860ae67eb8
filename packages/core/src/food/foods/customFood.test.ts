import { expect, test } from 'vitest';
import { buildNutrients } from '../nutrition/nutrients';
import { convertLabelToNutrition, convertNutritionToLabel, findLabelFault } from './customFood';
import { createFoodContent } from './entryContent';
import { listFoodUnits } from './foodUnits';

function createLabel(values, overrides = {}) {
  return {
    basis: 'per100g',
    servingSize: null,
    energyUnit: 'kcal',
    isFiberSeparate: false,
    values: buildNutrients((key) => values[key] ?? null),
    ...overrides,
  };
}

function computeEntryNutrients(label, amount) {
  const nutrition = convertLabelToNutrition(label);
  return createFoodContent({ ...nutrition, ingredients: [] }, amount ?? nutrition.defaultAmount)
    .nutrients;
}

test('1,500 kJ is 358.5 kcal, and omitted nutrients stay unknown', () => {
  expect(computeEntryNutrients(createLabel({ kcal: 1500 }, { energyUnit: 'kj' }))).toMatchObject({
    kcal: 358.5,
    protein: null,
  });
});

test('one serving gives back the values per serving', () => {
  const label = createLabel({ kcal: 113, fat: 3.3 }, { basis: 'perServing', servingSize: 27 });
  expect(computeEntryNutrients(label)).toMatchObject({ kcal: 113, fat: 3.3 });
});

test('330 ml of a drink with 42 kcal per 100 ml has 138.6 kcal', () => {
  const label = createLabel({ kcal: 42 }, { basis: 'per100ml' });
  const unit = listFoodUnits(convertLabelToNutrition(label)).find(({ key }) => key === 'ml');
  expect(computeEntryNutrients(label, { quantity: 330, unit }).kcal).toBe(138.6);
});

test('fiber that a label lists separately is added to carbs', () => {
  expect(
    computeEntryNutrients(
      createLabel({ kcal: 100, carbs: 10, fiber: 3 }, { isFiberSeparate: true }),
    ).carbs,
  ).toBe(13);
});

test.each([
  ['servingMissing', createLabel({ kcal: 100 }, { basis: 'perServing' })],
  ['energyTooHigh', createLabel({ kcal: 1500 })],
  [
    'macrosTooHigh',
    createLabel({ kcal: 100, carbs: 60 }, { basis: 'perServing', servingSize: 30 }),
  ],
  ['sugarOverCarbs', createLabel({ kcal: 100, carbs: 5, sugar: 20 })],
  [null, createLabel({ kcal: 130, fat: 14 }, { basis: 'perServing', servingSize: 13.5 })],
])('findLabelFault reports %s', (expected, label) => {
  expect(findLabelFault(label)).toBe(expected);
});

test.each([
  { basis: 'perServing', servingUnit: 'g', energyUnit: 'kcal', isFiberSeparate: false },
  { basis: 'perServing', servingUnit: 'ml', energyUnit: 'kj', isFiberSeparate: true },
  { basis: 'per100ml', servingUnit: 'ml', energyUnit: 'kj', isFiberSeparate: false },
] as const)('a label reopens as it was entered: %j', (format) => {
  const values = { kcal: 520, protein: 21.3, carbs: 47, fat: 9.9, sugar: null, fiber: 3.1 };
  const label = { ...format, servingSize: 370, values };
  expect(convertNutritionToLabel(convertLabelToNutrition(label))).toEqual(label);
});
