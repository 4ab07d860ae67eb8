import { expect, test } from 'vitest';
import { listDates } from '../../platform/common/dates';
import { computeRecovery } from '../scores/recovery';
import { mergeSessions } from '../workouts/sessions';
import { buildHealthDays } from './healthDays';
import { createMeasurements } from './samples';

const start = '2026-03-02T10:00:00.000Z';
const startMs = Date.parse(start);
const measurements = createMeasurements(5012.4, 148.6, 0);
const importedRun = {
  id: 'run',
  type: 'exercise',
  date: '2026-03-02',
  startMs,
  endMs: startMs + 1_800_000,
  value: 30,
  measurements,
};

test('an imported session has its measurements, with null for a missing one', () => {
  expect(mergeSessions([], [importedRun])[0].measurements).toEqual({
    distanceMeters: 5012,
    averageHeartRate: 149,
    maxHeartRate: null,
  });
});

test.each([
  [32, measurements],
  [120, undefined],
])(
  'a logged session of %i minutes that covers the import has measurements %j',
  (minutes, expected) => {
    const sessions = mergeSessions(
      [{ id: 'logged', date: '2026-03-02', start, minutes }],
      [importedRun],
    );
    expect(sessions.map((session) => [session.id, session.measurements])).toEqual([
      ['logged', expected],
    ]);
  },
);

test('SDNN and RMSSD readings never share a baseline', () => {
  const dates = listDates('2026-03-01', 7);
  const days = buildHealthDays(
    dates.map((date, index) => ({
      id: date,
      type: 'hrv',
      date,
      startMs: 0,
      endMs: 0,
      ...(index < 4 ? { value: 30 } : { value: 70, hrvMethod: 'sdnn' }),
    })),
  );
  expect(computeRecovery(days, dates[4])).toBeNull();
  expect(computeRecovery(days, dates[6])).toMatchObject({
    score: 60,
    components: [{ usualValue: expect.closeTo(70) }],
  });
});
