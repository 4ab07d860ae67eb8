import { groupBy } from '../../platform/common/collections';
import type { LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import { computeMean } from '../../platform/common/statistics';
import { summarizeNights, type SleepNight } from '../scores/sleep';
import type { Activity } from '../workouts/activity';
import { mergeSessions, type TrainingSession } from '../workouts/sessions';
import { sumBucketKcal } from './energyBuckets';
import { isValidSample, type HealthDataType, type HealthSample, type HrvMethod } from './samples';

/** The sample types whose values enter a score. */
export const SCORED_TYPES = ['sleep', 'hrv', 'restingHr', 'exercise', 'activeKcal'] as const;

/** The score inputs of a date that has any health sample or activity. */
export interface HealthDay {
  date: LocalDate;
  sleep: SleepNight | null;
  rmssd: number | null;
  sdnn: number | null;
  restingHr: number | null;
  activeKcal: number | null;
  sessions: TrainingSession[];
  /** The device's active energy during each of `sessions`; null with only a daily total. */
  sessionDeviceKcal: number[] | null;
}

function getLatestValue(samples: readonly HealthSample[]): number | null {
  return [...samples].sort((first, second) => second.endMs - first.endMs)[0]?.value ?? null;
}

/** Lists the data days in date order. `otherDataDates` are dates with samples that were not loaded. */
export function buildHealthDays(
  samples: readonly HealthSample[],
  activities: readonly Activity[] = [],
  otherDataDates: readonly LocalDate[] = [],
): HealthDay[] {
  const validSamples = samples.filter(isValidSample);
  const samplesByDate = groupBy(validSamples, (sample) => sample.date);
  const sessionsByDate = groupBy(
    mergeSessions(
      activities,
      validSamples.filter(({ type }) => type === 'exercise'),
    ),
    (session) => session.date,
  );
  const nightsByDate = summarizeNights(validSamples.filter(({ type }) => type === 'sleep'));
  const dates = [
    ...new Set([...samplesByDate.keys(), ...sessionsByDate.keys(), ...otherDataDates]),
  ].sort();

  function listSamples(type: HealthDataType, date: LocalDate = ''): HealthSample[] {
    return samplesByDate.get(date)?.filter((sample) => sample.type === type) ?? [];
  }

  return dates.map((date, index) => {
    const sleep = nightsByDate.get(date) ?? null;
    const sessions = sessionsByDate.get(date) ?? [];
    const energySamples = listSamples('activeKcal', date);
    // A session can run past midnight.
    const sumDeviceKcal = (session: TrainingSession): number =>
      sumBy([...energySamples, ...listSamples('activeKcal', dates[index + 1])], (sample) =>
        sumBucketKcal(sample, session),
      );
    function computeHrv(method: HrvMethod): number | null {
      const listReadings = (readingDate?: LocalDate): HealthSample[] =>
        listSamples('hrv', readingDate).filter(({ hrvMethod = 'rmssd' }) => hrvMethod === method);
      const dateReadings = listReadings(date);
      // Readings taken before midnight carry the previous date.
      const sleepReadings = sleep
        ? [...listReadings(dates[index - 1]), ...dateReadings].filter(
            ({ endMs }) => endMs >= sleep.startMs && endMs <= sleep.endMs,
          )
        : [];
      return computeMean(
        (sleepReadings.length > 0 ? sleepReadings : dateReadings).map(({ value }) => value),
      );
    }

    return {
      date,
      sleep,
      rmssd: computeHrv('rmssd'),
      sdnn: computeHrv('sdnn'),
      restingHr: getLatestValue(listSamples('restingHr', date)),
      activeKcal: getLatestValue(energySamples),
      sessions,
      sessionDeviceKcal: energySamples.some(({ bucketKcal }) => bucketKcal?.length)
        ? sessions.map(sumDeviceKcal)
        : null,
    };
  });
}
