import { expect, test } from 'vitest';
import { computeStreak } from './streak';

/** Each character of `days` is a logged (x) or empty (.) day; the last one is today. */
function parseRuns(days) {
  return [...days.matchAll(/x+/g)].map(({ 0: run, index }) => ({
    startOffset: index + 1 - days.length,
    endOffset: index + run.length - days.length,
  }));
}

test.each([
  ['.', 0, 0],
  ['xxx', 3, 3],
  ['xxx.', 3, 3],
  ['xxx..', 3, 3],
  ['xxx...', 0, 3],
  ['xxx.x', 4, 4],
  ['xxx..x', 1, 3],
  ['xxx.xxxxxx.x', 10, 10],
  ['xxx.xxxxx.x', 6, 8],
  ['xxx.xx..', 2, 5],
  ['x.x.x.x', 2, 2],
])(
  '%s has a current streak of %i and a longest of %i',
  (days, currentDayCount, longestDayCount) => {
    expect(computeStreak(parseRuns(days))).toEqual({ currentDayCount, longestDayCount });
  },
);
