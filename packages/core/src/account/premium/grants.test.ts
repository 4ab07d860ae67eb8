import { expect, test } from 'vitest';
import { computePremiumUntil } from './grants';

const createMonthGrant = (start, months) => ({
  startsAt: new Date(start),
  months,
  endsAt: null,
  purchaseId: null,
});
const createPeriod = (start, end, purchaseId = 'first') => ({
  startsAt: new Date(start),
  months: null,
  endsAt: new Date(end),
  purchaseId,
});

test.each([
  [
    'a month ends on the last day of a shorter month',
    [createMonthGrant('2026-01-31', 1)],
    '2026-02-28',
  ],
  [
    'overlapping grants stack',
    [createMonthGrant('2026-03-01', 1), createMonthGrant('2026-03-20', 3)],
    '2026-07-01',
  ],
  [
    'a grant after a lapse starts on its own date',
    [createMonthGrant('2026-01-01', 1), createMonthGrant('2026-06-10', 1)],
    '2026-07-10',
  ],
  [
    'a renewal keeps a gifted month after the paid period',
    [
      createPeriod('2026-06-01', '2026-07-01'),
      createMonthGrant('2026-06-15', 1),
      createPeriod('2026-07-01', '2026-08-01'),
    ],
    '2026-09-01',
  ],
  [
    'overlapping periods of one subscription count once',
    [createPeriod('2026-06-01', '2026-07-08'), createPeriod('2026-07-01', '2026-08-01')],
    '2026-08-01',
  ],
  [
    'two subscriptions stack',
    [createPeriod('2026-06-01', '2026-06-11'), createPeriod('2026-06-05', '2026-06-15', 'second')],
    '2026-06-21',
  ],
])('%s', (_title, grants, expectedDate) => {
  expect(computePremiumUntil(grants)).toEqual(new Date(expectedDate));
  expect(computePremiumUntil([...grants].reverse())).toEqual(new Date(expectedDate));
});

test('an account without grants has no Premium', () => {
  expect(computePremiumUntil([])).toBeNull();
});
