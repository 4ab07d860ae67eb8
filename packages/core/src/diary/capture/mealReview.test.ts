import { SAMPLE_FOOD } from '@tarelka/dev-fakes/sampleRecords/diary';
import { describe, expect, test } from 'vitest';
import { createGramAmount } from '../../food/foods/amount';
import {
  addReviewFood,
  createReviewDrafts,
  replaceItemFood,
  updateReviewItem,
  type ReviewItem,
} from './mealReview';

const item: ReviewItem = {
  text: '2 servings of granola',
  food: SAMPLE_FOOD,
  amount: { quantity: 2, unit: { key: 'serving', grams: 30 } },
  isAmountStated: true,
  confidence: 'low',
};

describe('replacing a food', () => {
  test('keeps the count when the new food has the same unit', () => {
    const unit = { key: 'serving', grams: 45 } as const;
    expect(replaceItemFood(item, { ...SAMPLE_FOOD, units: [unit] })).toMatchObject({
      amount: { quantity: 2, unit },
      confidence: 'high',
    });
  });

  test.each([
    ['lacks the unit', { key: 'cup', grams: 120 }],
    ['would exceed 3,000 g', { key: 'serving', grams: 2000 }],
  ] as const)('keeps the mass when the new food %s', (_, unit) => {
    expect(replaceItemFood(item, { ...SAMPLE_FOOD, units: [unit] }).amount).toEqual(
      createGramAmount(60),
    );
  });

  test('uses the default portion when no amount was stated', () => {
    expect(replaceItemFood({ ...item, isAmountStated: false }, SAMPLE_FOOD).amount).toEqual(
      SAMPLE_FOOD.defaultAmount,
    );
  });
});

test('picking a food resolves one occurrence of its phrase', () => {
  const review = addReviewFood(
    { items: [], unrecognized: ['blorp', 'zib', 'blorp'] },
    SAMPLE_FOOD,
    'blorp',
  );
  expect(review).toMatchObject({ items: [{ food: SAMPLE_FOOD }], unrecognized: ['zib', 'blorp'] });
});

test('drafts are estimates, keep the photo and omit removed items', () => {
  const review = updateReviewItem({ items: [item, item], unrecognized: [] }, 0, {
    isRemoved: true,
  });
  expect(createReviewDrafts(review, 'photo', 'media-id')).toMatchObject([
    {
      isEstimate: true,
      inputMethod: 'photo',
      photoMediaId: 'media-id',
      content: { nutrients: { kcal: 240 } },
    },
  ]);
});

test.each([
  ['300 г зорблакса', createGramAmount(300)],
  ['5 kg of zorblax', SAMPLE_FOOD.defaultAmount],
  ['', SAMPLE_FOOD.defaultAmount],
])('a food picked for "%s" gets the stated mass when it is valid', (phrase, amount) => {
  expect(addReviewFood({ items: [], unrecognized: [] }, SAMPLE_FOOD, phrase).items).toMatchObject([
    { amount },
  ]);
});
