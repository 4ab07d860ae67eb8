import { createSampleEntry, SAMPLE_FOOD } from '@tarelka/dev-fakes/sampleRecords/diary';
import { expect, test } from 'vitest';
import { createSnapshotFood, rankRecentFoods } from './recentFoods';

const NOW = '2026-06-20T12:00:00.000Z';
const ENTRIES = [
  createSampleEntry({ foodId: 'soup', meal: 'lunch', date: '2026-06-19' }),
  createSampleEntry({ foodId: 'toast', meal: 'breakfast', date: '2026-06-19' }),
  createSampleEntry({ foodId: 'oats', meal: 'breakfast', date: '2026-06-18' }),
  createSampleEntry({ foodId: 'oats', meal: 'breakfast', date: '2026-06-17' }),
];

function listRankedIds(entries, meal) {
  return rankRecentFoods(entries, meal, Date.parse(NOW)).map(({ foodId }) => foodId);
}

test('foods usually eaten at a meal rank first for it', () => {
  expect(listRankedIds(ENTRIES, 'breakfast')).toEqual(['oats', 'toast', 'soup']);
  expect(listRankedIds(ENTRIES, 'lunch')[0]).toBe('soup');
});

test('logging a recent food does not reorder the list', () => {
  const repeatedEntry = createSampleEntry({ foodId: 'toast', meal: 'breakfast', createdAt: NOW });
  expect(listRankedIds([repeatedEntry, ...ENTRIES], 'breakfast')).toEqual(
    listRankedIds(ENTRIES, 'breakfast'),
  );
});

test('an entry rebuilds its food with the unit that was logged', () => {
  expect(createSnapshotFood(createSampleEntry())).toEqual(SAMPLE_FOOD);
});
