import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { computeFindingRate } from '@tarelka/dev-fakes/simulatedDays';
import { expect, test } from 'vitest';
import { listDates } from '../../platform/common/dates';
import { computePValue } from './compareGroups';
import { convertEntryRows } from './entryRows';
import { answerQuestions } from './findings';
import { buildObservedDays } from './observedDays';

function createEntry(date, meal, loggedAt, overrides = {}) {
  const createdAt = new Date(loggedAt).toISOString();
  return { date, meal, createdAt, kcal: 900, alcoholG: 0, caffeineMg: 0, ...overrides };
}

test.each([
  [12.706, 1, 0.05],
  [2.776, 4, 0.05],
  [4.032, 5, 0.01],
  [-2.66, 60, 0.01],
  [0, 9, 1],
])(
  't = %f with %i degrees of freedom has the p-value %f',
  (tStatistic, degreesOfFreedom, expected) => {
    expect(computePValue(tStatistic, degreesOfFreedom)).toBeCloseTo(expected, 4);
  },
);

test.each([false, true])(
  'at most 5%% of users without an effect get a finding (skewed: %s)',
  (isSkewed) => {
    expect(computeFindingRate({ userCount: 3000, dayCount: 60, isSkewed })).toBeLessThanOrEqual(5);
  },
);

test('a 40-minute effect on half of 60 days is found for at least 70% of users', () => {
  const simulation = { userCount: 3000, dayCount: 60, effectMinutes: 40 };
  expect(computeFindingRate(simulation, 'lateMeal')).toBeGreaterThanOrEqual(70);
});

test.each([
  ['2026-06-12', 0],
  ['2026-06-11', 3],
])(
  'a drink at 01:00, dated %s with a day start of %i, precedes that night',
  (date, dayStartHour) => {
    const entries = [
      createEntry('2026-06-11', 'lunch', '2026-06-11T14:30', { caffeineMg: 80 }),
      createEntry('2026-06-11', 'breakfast', '2026-06-11T22:00', { caffeineMg: 90 }),
      createEntry(date, 'snack', '2026-06-12T01:00', { kcal: 200, alcoholG: 14 }),
    ];
    expect(
      buildObservedDays(entries, [{ date: '2026-06-12', value: 380 }], dayStartHour),
    ).toMatchObject([
      {
        date: '2026-06-11',
        lateKcal: 200,
        alcoholG: 14,
        lateCaffeineMg: 80,
        sleepAfterMinutes: 380,
      },
    ]);
  },
);

test('a dinner logged on another day says nothing about late meals', () => {
  const dates = listDates('2026-06-01', 21);
  const entries = dates.map((date) => createEntry(date, 'dinner', '2026-07-01T22:00'));
  const sleepValues = dates.map((date) => ({ date, value: 420 }));
  expect(answerQuestions(buildObservedDays(entries, sleepValues, 0))).toMatchObject([
    { name: 'lateMeal', exposedDayCount: 0, unexposedDayCount: 0 },
    { name: 'alcohol', unexposedDayCount: 20, hasEnoughDays: false },
    {},
    {},
    { name: 'weekend', exposedDayCount: 6, hasEnoughDays: true, finding: null },
  ]);
});

test('an entry without alcohol in its snapshot takes it from the catalog', () => {
  const row = ['2026-06-11', 'dinner', null, '2026-06-11T19:00:00Z', 'beer', 500, 215, null, null];
  expect(convertEntryRows([row], loadCatalog())[0].alcoholG).toBeCloseTo(19.5, 0);
});
