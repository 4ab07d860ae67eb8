import { SAMPLE_FOOD } from '@tarelka/dev-fakes/sampleRecords/diary';
import { expect, test } from 'vitest';
import { parseFoodRow, parseRows } from '../../../test/diary/reviewContext';
import { createGramAmount, getAmountGrams } from '../../food/foods/amount';
import { CUSTOM_FOOD_ID_PREFIX } from '../../food/foods/customFood';
import { indexCorrections, listLearnedCorrections } from './learnedCorrections';
import { listAmountAnswers, selectRowFood, setRowAmount, type FoodRow } from './reviewRows';

function parseAfterCorrection(text: string, editedRow: FoodRow) {
  return parseFoodRow(text, {
    corrections: indexCorrections(listLearnedCorrections([editedRow]), []),
  });
}

test.each([
  ['cheese', '50 g of Cheese'],
  ['a zorb', '50 g zorbs'],
  ['каша', '50 г каши'],
])('a food chosen for "%s" applies to "%s"', (text, laterText) => {
  const row = parseAfterCorrection(
    laterText,
    selectRowFood(parseFoodRow(text), { food: SAMPLE_FOOD }),
  );
  expect(row).toMatchObject({
    food: { id: SAMPLE_FOOD.id },
    origin: 'correction',
    needsReview: false,
  });
  expect(getAmountGrams(row.amount)).toBe(50);
});

test.each([
  ['latte', 'a latte', 410],
  ['a latte', 'latte', 410],
  ['rice', '100 g rice', 100],
  ['a bowl of borscht', '2 bowls of borscht', 820],
])('after "%s" is set to 410 g, "%s" is %d g', (text, laterText, expectedGrams) => {
  const row = parseAfterCorrection(
    laterText,
    setRowAmount(parseFoodRow(text), createGramAmount(410)),
  );
  expect(getAmountGrams(row.amount)).toBe(expectedGrams);
});

test.each(['2 eggs', '100 g rice'])('a quantity that contradicts "%s" is not learned', (text) => {
  const row = parseFoodRow(text);
  expect(listLearnedCorrections([setRowAmount(row, { ...row.amount, quantity: 3 })])).toEqual([]);
});

test.each(['lots of pasta', 'пачка пельменей'])(
  'an amount chip answers "%s" for one meal',
  (text) => {
    const row = parseFoodRow(text);
    const answers = listAmountAnswers(row);
    expect(answers.map(({ amount }) => amount.quantity / row.amount.quantity)).toEqual([
      0.5, 1, 1.5, 2,
    ]);
    expect(answers).toMatchObject(Array(4).fill({ food: row.food, needsReview: false }));
    expect(listLearnedCorrections(answers)).toEqual([]);
  },
);

test('unchanged rows, removed rows and the parts of a combo give no correction', () => {
  const row = parseFoodRow('cheese');
  const removedRow = { ...selectRowFood(row, { food: SAMPLE_FOOD }), isRemoved: true };
  const sideRow = selectRowFood(parseRows('big mac meal').at(-1) as FoodRow, { food: SAMPLE_FOOD });
  expect(listLearnedCorrections([row, removedRow, sideRow])).toEqual([]);
});

test('a correction follows the edits and the deletion of its custom food', () => {
  const food = { ...SAMPLE_FOOD, id: `${CUSTOM_FOOD_ID_PREFIX}1` };
  const corrections = [{ phrase: 'cereal', result: { food, amount: null } }];
  const editedFood = { ...food, per100g: { ...food.per100g, kcal: 380 } };
  expect([...indexCorrections(corrections, [editedFood]).values()]).toEqual([
    { food: editedFood, amount: null },
  ]);
  expect(indexCorrections(corrections, []).size).toBe(0);
});
