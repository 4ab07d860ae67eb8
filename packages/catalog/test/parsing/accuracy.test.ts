import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { computeMealTotals, isWithinLabel } from '../../src/mealTotals';
import { parseText } from './mealSummaries';

const CASES_URL = new URL('../../../../benchmarks/evaluation/cases/', import.meta.url);

test.each([
  { name: 'hard', minRight: 0.95, maxSilentlyWrong: 0.03, maxNeedlesslyMarked: 0.06 },
  { name: 'unseen-hard', minRight: 0.835, maxSilentlyWrong: 0.09, maxNeedlesslyMarked: 0.075 },
  { name: 'prose', minRight: 0.935, maxSilentlyWrong: 0.045, maxNeedlesslyMarked: 0.06 },
  { name: 'unseen-prose', minRight: 0.8, maxSilentlyWrong: 0.175, maxNeedlesslyMarked: 0.165 },
  { name: 'free-form-en', minRight: 0.96, maxSilentlyWrong: 0.02, maxNeedlesslyMarked: 0.08 },
  { name: 'free-form-ru', minRight: 0.97, maxSilentlyWrong: 0.03, maxNeedlesslyMarked: 0.055 },
])('accuracy on the $name sentences does not fall', ({ name, ...limits }) => {
  const results = readFileSync(new URL(`meal-text.${name}.jsonl`, CASES_URL), 'utf8')
    .trim()
    .split('\n')
    .map((line) => {
      const { input, expected } = JSON.parse(line);
      const actual = computeMealTotals(parseText(input.text, input));
      return { isRight: isWithinLabel(actual, expected), isMarked: actual.needsReview };
    });
  const computeShare = (predicate) => results.filter(predicate).length / results.length;

  expect(computeShare(({ isRight }) => isRight)).toBeGreaterThanOrEqual(limits.minRight);
  expect(computeShare(({ isRight, isMarked }) => !isRight && !isMarked)).toBeLessThanOrEqual(
    limits.maxSilentlyWrong,
  );
  expect(computeShare(({ isRight, isMarked }) => isRight && isMarked)).toBeLessThanOrEqual(
    limits.maxNeedlesslyMarked,
  );
});
