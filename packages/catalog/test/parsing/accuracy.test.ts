import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { computeMealTotals, isWithinLabel } from '../../src/mealTotals';
import { parseText } from './mealSummaries';

const CASES_URL = new URL('../../../../benchmarks/evaluation/cases/', import.meta.url);

test.each([
  { name: 'hard', minRight: 0.93, maxSilentlyWrong: 0.055, maxNeedlesslyMarked: 0.06 },
  { name: 'hard-2', minRight: 0.78, maxSilentlyWrong: 0.1, maxNeedlesslyMarked: 0.13 },
  { name: 'hard-3', minRight: 0.86, maxSilentlyWrong: 0.1, maxNeedlesslyMarked: 0.1 },
  { name: 'hard-4', minRight: 0.84, maxSilentlyWrong: 0.07, maxNeedlesslyMarked: 0.16 },
  { name: 'prose', minRight: 0.9, maxSilentlyWrong: 0.04, maxNeedlesslyMarked: 0.35 },
  { name: 'free-form-en', minRight: 0.9, maxSilentlyWrong: 0.04, maxNeedlesslyMarked: 0.15 },
  { name: 'free-form-ru', minRight: 0.96, maxSilentlyWrong: 0.04, maxNeedlesslyMarked: 0.11 },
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
