import { SAMPLE_FOOD } from '@tarelka/dev-fakes/sampleRecords/diary';
import { describe, expect, test } from 'vitest';
import { context, parseFoodRow, parseRows } from '../../../test/diary/reviewContext';
import { createGramAmount } from '../../food/foods/amount';
import {
  addEdit,
  addRefinements,
  addSlotOverrides,
  applyChanges,
  createAddedRow,
  createReviewEntries,
  findCommonSection,
  NO_CHANGES,
} from './mealReview';
import { createRefinements, listDoubtfulRows } from './refinements';
import {
  createRowDraft,
  listAmountAnswers,
  scaleRow,
  selectRowFood,
  setRowAmount,
  unscaleRow,
  type FoodRow,
} from './reviewRows';

const amount = { quantity: 2, unit: { key: 'serving', grams: 30 } } as const;
const markedRow: FoodRow = {
  kind: 'food',
  id: 'granola',
  text: '2 servings of keto granola',
  phrase: 'keto granola',
  food: SAMPLE_FOOD,
  amount,
  statedAmount: amount,
  origin: 'parser',
  needsReview: true,
  alternatives: [],
};
const match = {
  phraseIndex: 0,
  food: { ...SAMPLE_FOOD, id: 'match' },
  amount: createGramAmount(45),
  isAmountStated: false,
  needsReview: false,
  alternatives: [],
};

describe('replacing a food', () => {
  test('keeps the count when the new food has the same unit', () => {
    const unit = { key: 'serving', grams: 45 } as const;
    expect(selectRowFood(markedRow, { food: { ...SAMPLE_FOOD, units: [unit] } })).toMatchObject({
      amount: { quantity: 2, unit },
      needsReview: false,
    });
  });

  test.each([
    ['lacks the unit', { key: 'cup', grams: 120 }],
    ['would exceed 3,000 g', { key: 'serving', grams: 2000 }],
  ] as const)('keeps the mass when the new food %s', (_, unit) => {
    expect(selectRowFood(markedRow, { food: { ...SAMPLE_FOOD, units: [unit] } }).amount).toEqual(
      createGramAmount(60),
    );
  });

  test('uses the default portion when no amount was stated', () => {
    expect(
      selectRowFood({ ...markedRow, statedAmount: null }, { food: SAMPLE_FOOD }).amount,
    ).toEqual(SAMPLE_FOOD.defaultAmount);
  });

  test('keeps an edited amount when an alternative is chosen', () => {
    expect(selectRowFood(setRowAmount(markedRow, createGramAmount(80)), match).amount).toEqual(
      createGramAmount(80),
    );
  });
});

test.each([
  ['300 г зорблакса', createGramAmount(300)],
  ['2 zorblaxes', amount],
  ['5 kg of zorblax', SAMPLE_FOOD.defaultAmount],
  ['', SAMPLE_FOOD.defaultAmount],
])('a food picked for "%s" gets the stated amount when it is valid', (text, expectedAmount) => {
  expect(selectRowFood({ ...createAddedRow([]), text }, { food: SAMPLE_FOOD }).amount).toEqual(
    expectedAmount,
  );
});

test("a marked row is logged as an estimate under the user's words until it is confirmed", () => {
  expect(createRowDraft(markedRow)).toMatchObject({
    name: { en: 'Keto granola' },
    isEstimate: true,
  });
  expect(createRowDraft(selectRowFood(markedRow, markedRow))).toMatchObject({
    name: SAMPLE_FOOD.name,
    isEstimate: false,
  });
});

test('entries go to their stated section and omit removed and unresolved rows', () => {
  const rows = [
    markedRow,
    { ...markedRow, meal: 'dinner', dayOffset: -1 } as const,
    { ...markedRow, isRemoved: true },
    createAddedRow([]),
  ];
  expect(createReviewEntries(rows, context, 'voice')).toMatchObject([
    {
      date: '2026-06-12',
      meal: 'lunch',
      inputMethod: 'voice',
      content: { nutrients: { kcal: 240 } },
    },
    { date: '2026-06-11', meal: 'dinner' },
  ]);
});

test('edits survive added text, and yield to a newly stated amount', () => {
  const banana = parseFoodRow('a banana');
  const changes = [
    setRowAmount(banana, { ...banana.amount, quantity: 3 }),
    selectRowFood(createAddedRow([banana]), { food: SAMPLE_FOOD }),
  ].reduce(addEdit, NO_CHANGES);
  expect(applyChanges(parseRows('a banana, and tea'), changes)).toMatchObject([
    { amount: { quantity: 3 } },
    { phrase: 'tea' },
    { food: SAMPLE_FOOD },
  ]);
  expect(applyChanges(parseRows('2 bananas'), changes)[0]).toMatchObject({
    amount: { quantity: 2 },
  });
});

describe('a slot override', () => {
  const text = 'yesterday for breakfast 2 eggs';
  const rows = parseRows(text);
  const addedRow = selectRowFood(createAddedRow(rows), { food: SAMPLE_FOOD });
  const changes = addSlotOverrides(addEdit(NO_CHANGES, addedRow), rows);

  test('moves the parsed and added rows to the destination', () => {
    expect(findCommonSection(rows, context)).toEqual({ date: '2026-06-11', meal: 'breakfast' });
    expect(findCommonSection(applyChanges(rows, changes), context)).toEqual(context.section);
  });

  test('does not apply to another meal that the text states later', () => {
    const extendedRows = applyChanges(parseRows(`${text}. dinner: an apple`), changes);
    expect(extendedRows.map(({ meal }) => meal)).toEqual([undefined, 'dinner', undefined]);
    expect(findCommonSection(extendedRows, context)).toBeNull();
  });
});

describe('an amount question', () => {
  const questionRow = { ...markedRow, isFoodCertain: true };

  test.each([
    [amount, [1, 2, 3, 4]],
    [createGramAmount(15), [8, 15, 23, 30]],
    [createGramAmount(1), [1, 2]],
    [createGramAmount(2000), [1000, 2000, 3000]],
  ])('offers distinct valid amounts for %j', (rowAmount, expectedQuantities) => {
    expect(listAmountAnswers({ ...questionRow, amount: rowAmount })).toMatchObject(
      expectedQuantities.map((quantity) => ({ amount: { quantity }, needsReview: false })),
    );
  });

  test('is not sent to the server', () => {
    expect(listDoubtfulRows([questionRow, markedRow])).toEqual([markedRow]);
  });
});

test('a share scales the amount within the valid range, and an edit under it is exact', () => {
  const createRow = (grams: number) => setRowAmount(markedRow, createGramAmount(grams));
  expect(scaleRow(createRow(150), 0.25)).toEqual(createRow(37.5));
  expect(scaleRow(createRow(2), 0.25)).toEqual(createRow(1));
  expect(scaleRow(unscaleRow(createRow(2900), 0.75), 0.75)).toEqual(createRow(2900));
});

describe('a refinement', () => {
  test("keeps a stated mass and offers the device's guess as an alternative", () => {
    const mass = createGramAmount(70);
    const rows = [{ ...markedRow, amount: mass, statedAmount: mass, meal: 'dinner' } as const];
    const changes = addRefinements(NO_CHANGES, createRefinements(rows, [match], 'model'));
    expect(applyChanges(rows, changes)).toMatchObject([
      { food: match.food, amount: mass, meal: 'dinner', alternatives: [{ food: SAMPLE_FOOD }] },
    ]);
  });

  test('does not replace a row that was edited during the request', () => {
    const editedRow = selectRowFood(markedRow, markedRow);
    const refinements = createRefinements([markedRow], [match, match], 'model');
    const changes = addRefinements(addEdit(NO_CHANGES, editedRow), refinements);
    expect(applyChanges([markedRow], changes)).toEqual([editedRow]);
  });

  test('counts no part of the text twice', () => {
    const rows = [markedRow, { ...createAddedRow([]), id: 'word', text: 'keto' }];
    const changes = addRefinements(NO_CHANGES, createRefinements(rows, [match], 'product'));
    expect(applyChanges(rows, changes)).toMatchObject([{ food: match.food }]);
    const comboRows = parseRows('big mac meal').map((row) => ({
      ...row,
      needsReview: true,
      isFoodCertain: false,
    }));
    expect(listDoubtfulRows(comboRows)).toMatchObject([{ text: 'big mac' }]);
  });
});
