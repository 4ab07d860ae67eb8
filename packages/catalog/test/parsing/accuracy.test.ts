import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { computeMealTotals, isWithinLabel } from '../../src/mealTotals';
import { parseText } from './mealSummaries';

const CASES_URL = new URL('../../../../benchmarks/evaluation/cases/', import.meta.url);

test.each([
  { name: 'hard', minRight: 0.915, maxSilentlyWrong: 0.047, maxNeedlesslyMarked: 0.062 },
  { name: 'unseen-hard', minRight: 0.855, maxSilentlyWrong: 0.08, maxNeedlesslyMarked: 0.115 },
  { name: 'prose', minRight: 0.915, maxSilentlyWrong: 0.05, maxNeedlesslyMarked: 0.08 },
  { name: 'unseen-prose', minRight: 0.9, maxSilentlyWrong: 0.085, maxNeedlesslyMarked: 0.1 },
  { name: 'free-form-en', minRight: 0.93, maxSilentlyWrong: 0.04, maxNeedlesslyMarked: 0.09 },
  { name: 'free-form-ru', minRight: 0.96, maxSilentlyWrong: 0.04, maxNeedlesslyMarked: 0.055 },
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
