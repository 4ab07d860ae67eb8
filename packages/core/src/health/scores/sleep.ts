import { MINUTE_MS } from '../../platform/common/clock';
import { groupBy } from '../../platform/common/collections';
import type { LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import type { HealthSample, SleepStage, SleepStageInterval } from '../metrics/samples';

export const MAX_SLEEP_GAP_MS = 90 * MINUTE_MS;

/** Sessions that are at most `MAX_SLEEP_GAP_MS` apart. `date` is that of the last one to end. */
interface SleepPeriod {
  date: LocalDate;
  startMs: number;
  endMs: number;
  sessions: HealthSample[];
}

/** The longest period that ends on a date. */
export interface SleepNight {
  startMs: number;
  endMs: number;
  stages: SleepStageInterval[];
  asleepMinutes: number;
  /** Fraction of the period spent asleep. */
  efficiency: number;
  /** Sleep in the date's other periods; scores ignore it. */
  napMinutes: number;
}

export function sumStageMinutes(stages: readonly SleepStageInterval[], stage: SleepStage): number {
  return (
    sumBy(stages, (interval) =>
      interval.stage === stage ? interval.endMs - interval.startMs : 0,
    ) / MINUTE_MS
  );
}

function getAsleepMinutes({ value, stages = [] }: HealthSample): number {
  return value - sumStageMinutes(stages, 'awake');
}

function groupIntoPeriods(sessions: readonly HealthSample[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  for (const session of [...sessions].sort((first, second) => first.startMs - second.startMs)) {
    const { date, startMs, endMs } = session;
    const period = periods.at(-1);
    if (!period || startMs - period.endMs > MAX_SLEEP_GAP_MS) {
      periods.push({ date, startMs, endMs, sessions: [session] });
      continue;
    }
    period.sessions.push(session);
    if (endMs > period.endMs) Object.assign(period, { date, endMs });
  }
  return periods;
}

/** Returns the parts of `intervals` that lie outside every one of `sessions`. */
function subtractSessions(
  intervals: SleepStageInterval[],
  sessions: readonly HealthSample[],
): SleepStageInterval[] {
  return sessions.reduce(
    (remaining, session) =>
      remaining
        .flatMap((interval) => [
          { ...interval, endMs: Math.min(interval.endMs, session.startMs) },
          { ...interval, startMs: Math.max(interval.startMs, session.endMs) },
        ])
        .filter(({ startMs, endMs }) => endMs > startMs),
    intervals,
  );
}

function hasStages({ stages = [] }: HealthSample): boolean {
  return stages.length > 0;
}

/** Gaps are `awake`. In an overlap, a session with stages takes precedence, then the longer one. */
function mergeStages({ startMs, endMs, sessions }: SleepPeriod): SleepStageInterval[] {
  const rankedSessions = [...sessions].sort(
    (first, second) =>
      Number(hasStages(second)) - Number(hasStages(first)) || second.value - first.value,
  );
  return [
    ...rankedSessions.flatMap((session, index) =>
      subtractSessions(
        session.stages?.length
          ? session.stages
          : [{ stage: 'asleep', startMs: session.startMs, endMs: session.endMs }],
        rankedSessions.slice(0, index),
      ),
    ),
    ...subtractSessions([{ stage: 'awake', startMs, endMs }], sessions),
  ].sort((first, second) => first.startMs - second.startMs);
}

function summarizePeriod(period: SleepPeriod): Omit<SleepNight, 'napMinutes'> {
  const { startMs, endMs, sessions } = period;
  const stages = sessions.length === 1 ? (sessions[0]?.stages ?? []) : mergeStages(period);
  const periodMinutes = (endMs - startMs) / MINUTE_MS;
  const asleepMinutes = periodMinutes - sumStageMinutes(stages, 'awake');
  return {
    startMs,
    endMs,
    stages: sessions.some(hasStages) ? stages : [],
    asleepMinutes,
    efficiency: asleepMinutes / periodMinutes,
  };
}

/** Maps each date on which a period of `sessions` ends to its night. */
export function summarizeNights(sessions: readonly HealthSample[]): Map<LocalDate, SleepNight> {
  const periods = groupIntoPeriods(
    sessions.filter((session) => getAsleepMinutes(session) > 0),
  ).sort((first, second) => second.endMs - second.startMs - (first.endMs - first.startMs));
  const nightsByDate = new Map<LocalDate, SleepNight>();
  for (const [date, datePeriods] of groupBy(periods, (period) => period.date)) {
    const [night, ...naps] = datePeriods.map(summarizePeriod);
    if (night)
      nightsByDate.set(date, { ...night, napMinutes: sumBy(naps, (nap) => nap.asleepMinutes) });
  }
  return nightsByDate;
}
