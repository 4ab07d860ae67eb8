import { MINUTE_MS } from '../../platform/common/clock';
import { sumBy } from '../../platform/common/numbers';
import type { HealthSample, SleepStage, SleepStageInterval } from '../metrics/samples';

/** The longest session that ends on a date. */
export interface SleepNight {
  startMs: number;
  endMs: number;
  stages: SleepStageInterval[];
  asleepMinutes: number;
  /** Fraction of the session spent asleep. */
  efficiency: number;
  /** Sleep in the date's other sessions; scores ignore it. */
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

/** A session that overlaps a longer one is another device's record of the same sleep. */
function removeDuplicateSessions(sessions: readonly HealthSample[]): HealthSample[] {
  const distinctSessions: HealthSample[] = [];
  const countStages = (session: HealthSample): number => session.stages?.length ?? 0;
  for (const session of [...sessions].sort(
    (first, second) => second.value - first.value || countStages(second) - countStages(first),
  )) {
    if (
      !distinctSessions.some(
        ({ startMs, endMs }) => startMs < session.endMs && endMs > session.startMs,
      )
    )
      distinctSessions.push(session);
  }
  return distinctSessions;
}

/** Summarizes the sleep sessions that end on one date; null if they contain no sleep. */
export function summarizeSleep(sessions: readonly HealthSample[]): SleepNight | null {
  const [night, ...naps] = removeDuplicateSessions(
    sessions.filter((session) => getAsleepMinutes(session) > 0),
  );
  if (!night) return null;
  const asleepMinutes = getAsleepMinutes(night);
  return {
    startMs: night.startMs,
    endMs: night.endMs,
    stages: night.stages ?? [],
    asleepMinutes,
    efficiency: asleepMinutes / night.value,
    napMinutes: sumBy(naps, getAsleepMinutes),
  };
}
