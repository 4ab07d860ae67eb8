import { expect, test } from 'vitest';
import type { Catalog } from '../../food/catalog/catalogTypes';
import { convertLabelToNutrition, createCustomFood } from '../../food/foods/customFood';
import { buildNutrients } from '../../food/nutrition/nutrients';
import { createUntranslatedText } from '../../platform/common/language';
import { createFoodDraft } from '../entries/entry';
import { buildUserFoodIndex, refreshCustomDrafts } from './userFoods';

function createBar(servingSize: number) {
  const values = buildNutrients((key) => (key === 'kcal' ? 190 : null));
  const nutrition = convertLabelToNutrition({
    basis: 'perServing',
    servingSize,
    energyUnit: 'kcal',
    isFiberSeparate: false,
    values,
  });
  return createCustomFood({ id: 'bar', name: createUntranslatedText('Bar'), nutrition });
}

const entries = [createFoodDraft(createBar(45))];

test('repeats of a custom food follow its changed serving', () => {
  const customFoods = [createBar(60)];
  const amount = { quantity: 1, unit: { key: 'serving', grams: 60 } };
  expect(refreshCustomDrafts(entries, customFoods)).toMatchObject([
    { content: { nutrients: { kcal: 190 }, portion: { amount } } },
  ]);
  const { lastAmounts } = buildUserFoodIndex(
    { customFoods, favoriteFoods: [], entries },
    {} as Catalog,
  );
  expect(lastAmounts.get('custom:bar')).toEqual(amount);
});

test('a deleted custom food is not repeated', () => {
  expect(refreshCustomDrafts(entries, [])).toEqual([]);
});
