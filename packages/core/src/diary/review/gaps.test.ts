import { expect, test } from 'vitest';
import { findGaps, isGapTimeReached } from './gaps';
import { findRecentGaps } from './recentGaps';

const targets = {
  kcal: 2000,
  proteinG: 100,
  carbsG: 250,
  fatG: 60,
  sugarMaxG: 90,
  fiberG: 30,
  waterMl: 2000,
};
const EVENING_MS = new Date('2026-06-12T18:00').getTime();

function createDay(nutrients = {}, waterMl = 2000, date = '2026-06-12') {
  return {
    date,
    targets,
    waterMl,
    nutrients: {
      kcal: 2000,
      protein: 100,
      carbs: 250,
      fat: 60,
      sugar: 90,
      fiber: 30,
      ...nutrients,
    },
  };
}

test('a nutrient is a gap below 70% of its target, not at 70%', () => {
  expect(findGaps(createDay({ protein: 69.9, fiber: 21 }, 1399), targets, EVENING_MS)).toEqual([
    { nutrient: 'protein', consumed: 69.9, target: 100 },
    { nutrient: 'water', consumed: 1399, target: 2000 },
  ]);
});

test('before 18:00 only sugar over its maximum is flagged', () => {
  expect(findGaps(createDay({ protein: 0, sugar: 91 }), targets, EVENING_MS - 1)).toEqual([
    { nutrient: 'sugar', consumed: 91, target: 90 },
  ]);
});

test('past dates count at any hour and future dates never', () => {
  expect(isGapTimeReached('2026-06-11', EVENING_MS - 1)).toBe(true);
  expect(isGapTimeReached('2026-06-13', EVENING_MS)).toBe(false);
});

test('an unknown amount is not a gap', () => {
  expect(findGaps(createDay({ fiber: null }), targets, EVENING_MS)).toEqual([]);
});

test('a recent gap occurs on at least half of the logged days', () => {
  const days = [
    createDay({ protein: 40, fiber: 5 }, 2000, '2026-06-09'),
    createDay({ protein: 60 }, 2000, '2026-06-10'),
    createDay({}, 2000, '2026-06-11'),
  ];
  expect(findRecentGaps(days, EVENING_MS)).toEqual([
    { nutrient: 'protein', consumed: 50, target: 100 },
  ]);
  expect(findRecentGaps([], EVENING_MS)).toEqual([]);
});
